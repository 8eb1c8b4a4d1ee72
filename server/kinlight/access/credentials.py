import secrets
from dataclasses import dataclass
from enum import StrEnum

from kinlight.errors import UnauthorizedError
from kinlight.hashing import hash_token


class TokenKind(StrEnum):
    """The value prefixes the token, so that authentication reads only one table."""

    SESSION = "session"
    DEVICE = "device"
    PAIRING = "pairing"


@dataclass(frozen=True)
class Credential:
    kind: TokenKind
    token_hash: str


def generate_token(kind: TokenKind) -> str:
    return f"{kind}_{secrets.token_urlsafe(32)}"


def parse_token(token: str) -> Credential:
    prefix, _, _ = token.partition("_")
    try:
        return Credential(TokenKind(prefix), hash_token(token))
    except ValueError:
        raise UnauthorizedError from None
