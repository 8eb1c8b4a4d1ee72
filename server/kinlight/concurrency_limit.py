import asyncio
from collections.abc import AsyncIterator

from kinlight.errors import RateLimitedError

RETRY_AFTER_S = 10


class ConcurrencyLimit:
    """Keeps a burst on one route from taking the whole database pool of this process."""

    def __init__(self, name: str, max_running_count: int, max_waiting_count: int) -> None:
        self._name = name
        self._semaphore = asyncio.Semaphore(max_running_count)
        self._max_request_count = max_running_count + max_waiting_count
        self._request_count = 0

    async def hold_slot(self) -> AsyncIterator[None]:
        """A route dependency. Raises 429 at once if `max_waiting_count` requests are waiting."""
        if self._request_count >= self._max_request_count:
            raise RateLimitedError(self._name, RETRY_AFTER_S)
        self._request_count += 1
        try:
            async with self._semaphore:
                yield
        finally:
            self._request_count -= 1
