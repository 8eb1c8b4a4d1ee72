import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from kinlight.errors import RateLimitedError
from kinlight.hashing import hash_with_secret_key
from kinlight.rate_limits.models import RateLimitCounter
from kinlight.transaction import Transaction


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` requests in a fixed window that starts with the first request."""

    name: str
    max_count: int
    window: timedelta


async def enforce_rate_limit(
    transaction: Transaction, limit: RateLimit, subject: str | UUID
) -> None:
    """Count one request by `subject`, and raise a 429 if it exceeds `limit`.

    This commits, so that the count survives a later error. Call it before any other write.
    """
    window_end = transaction.now + limit.window
    is_expired = RateLimitCounter.expires_at <= transaction.now
    result = await transaction.session.execute(
        insert(RateLimitCounter)
        .values(
            key_hash=hash_with_secret_key(transaction.config, f"{limit.name}:{subject}"),
            request_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    await transaction.commit()
    if request_count > limit.max_count:
        retry_after_s = math.ceil((expires_at - transaction.now).total_seconds())
        raise RateLimitedError(limit.name, retry_after_s)


async def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address, or the /64 network of its IPv6 address."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host


ClientAddress = Annotated[str, Depends(get_client_address)]
