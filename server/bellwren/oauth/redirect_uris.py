import re
from urllib.parse import SplitResult, urlsplit

MAX_URI_LENGTH = 1024

# The characters of RFC 3986 without "#". Browsers and urlsplit() disagree about the host of a URI
# that has others, such as a backslash or a tab.
URI_PATTERN = re.compile(r"[\w\-.~:/?\[\]@!$&'()*+,;=%]+", re.ASCII)

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}

# A browser handles these itself instead of opening an app.
BROWSER_SCHEMES = {
    "about",
    "blob",
    "content",
    "data",
    "file",
    "filesystem",
    "ftp",
    "intent",
    "javascript",
    "vbscript",
    "view-source",
    "ws",
    "wss",
}


def parse_uri(uri: str) -> SplitResult | None:
    """Return None unless `uri` is absolute, well-formed, and has no user info or fragment."""
    if len(uri) > MAX_URI_LENGTH or not URI_PATTERN.fullmatch(uri):
        return None
    try:
        parts = urlsplit(uri)
        is_valid = parts.scheme and parts.port != 0 and "@" not in parts.netloc
    except ValueError:
        return None
    return parts if is_valid else None


def is_allowed_redirect_uri(uri: str) -> bool:
    """Accept HTTPS, HTTP on a loopback host, and app schemes (RFC 8252)."""
    parts = parse_uri(uri)
    if parts is None:
        return False
    if parts.scheme == "https":
        return bool(parts.hostname)
    if parts.scheme == "http":
        return parts.hostname in LOOPBACK_HOSTS
    return parts.scheme not in BROWSER_SCHEMES


def normalize_redirect_uri(uri: str) -> str:
    """Remove the port of a loopback URI, which a native client chooses for each sign-in."""
    parts = parse_uri(uri)
    if parts is None or parts.hostname not in LOOPBACK_HOSTS or parts.port is None:
        return uri
    return parts._replace(netloc=parts.netloc.rpartition(":")[0]).geturl()


def get_redirect_host(uri: str) -> str:
    """Return the destination to show the user."""
    parts = urlsplit(uri)
    hostname = parts.hostname or ""
    # Any app can register "app://claude.ai", so the host of an app URI proves nothing by itself.
    return hostname if parts.scheme in ("http", "https") else f"{parts.scheme}://{hostname}"
