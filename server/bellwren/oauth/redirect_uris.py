import re
from urllib.parse import SplitResult, urlsplit

from bellwren.oauth.settings import get_oauth_settings

MAX_URI_LENGTH = 1024

# The characters of RFC 3986 without "#". Browsers and urlsplit() disagree about the host of a URI
# that has others, such as a backslash or a tab.
URI_PATTERN = re.compile(r"[\w\-.~:/?\[\]@!$&'()*+,;=%]+", re.ASCII)

# DNS labels or the IPv6 loopback, and a port. Werkzeug raises for other hosts in a Location header.
AUTHORITY_PATTERN = re.compile(r"([\w-]{1,63}(\.[\w-]{1,63})*|\[::1\])(:\d+)?")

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
        if not parts.scheme or parts.port == 0:
            return None
    except ValueError:
        return None
    if parts.netloc:
        return parts if AUTHORITY_PATTERN.fullmatch(parts.netloc) else None
    # Reassembling the URI would turn such a path into an authority.
    return None if parts.path.startswith("//") else parts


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


def is_loopback_uri(uri: str) -> bool:
    parts = urlsplit(uri)
    return parts.scheme == "http" and parts.hostname in LOOPBACK_HOSTS


def has_allowed_origin(uri: str) -> bool:
    parts = urlsplit(uri)
    return f"{parts.scheme}://{parts.netloc}" in get_oauth_settings().client_metadata_origins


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
