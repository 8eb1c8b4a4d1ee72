import hashlib
import hmac

from kinlight.config import Config


def hash_token(token: str) -> str:
    """Hash a 256-bit random token. Unkeyed, so rotating SECRET_KEY unpairs no tablet."""
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def hash_with_secret_key(config: Config, value: str) -> str:
    """Hash a low-entropy value, which an unkeyed hash would expose to enumeration."""
    key = config.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), hashlib.sha256).hexdigest()
