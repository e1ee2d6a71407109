import hashlib
import secrets


def generate_secret() -> str:
    return secrets.token_urlsafe(32)


def hash_secret(secret: str) -> str:
    """Return the stored form of `secret`. With 256 random bits it needs no salt or slow hash."""
    return hashlib.sha256(secret.encode(errors="surrogatepass")).hexdigest()
