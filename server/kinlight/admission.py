"""Bounds the tablets' background requests, which a whole fleet can send in the same second.

Without a bound, an overloaded process starts requests whose clients time out and repeat them, and
Help requests wait behind those. It runs before routing, so that a refusal costs next to nothing.
"""

import asyncio
from collections import deque

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kinlight.access.credentials import TokenKind
from kinlight.error_handlers import create_error_response
from kinlight.errors import RateLimitedError

# Half of the app's request timeout, which leaves the other half to handle the request.
MAX_WAIT_S = 5
RETRY_AFTER_S = 10
SYNCED_RESOURCES = (
    "device settings reminder-schedule inbox recent tracks meetings family-answers weather"
)
# By method and last path segment. The app repeats each of these after a refusal.
MAX_RUNNING_COUNTS = {
    ("POST", "reminder-reports"): 500,
    **{("GET", name): 4 for name in SYNCED_RESOURCES.split()},
}


async def buffer_body(receive: Receive, max_size_bytes: int) -> Receive:
    """Read the body, or just over `max_size_bytes` of it. Returns a `Receive` that replays it."""
    messages = deque([await receive()])
    size_bytes = len(messages[-1].get("body", b""))
    while messages[-1].get("more_body") and size_bytes <= max_size_bytes:
        messages.append(await receive())
        size_bytes += len(messages[-1].get("body", b""))

    async def replay_message() -> Message:
        return messages.popleft() if messages else await receive()

    return replay_message


class AdmissionMiddleware:
    """Queues a device's request over its route's limit, and answers 429 after `MAX_WAIT_S`."""

    def __init__(self, app: ASGIApp, max_body_bytes: int) -> None:
        self.app = app
        self._max_body_bytes = max_body_bytes
        self._semaphores = {
            route: asyncio.Semaphore(count) for route, count in MAX_RUNNING_COUNTS.items()
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        semaphore = self._find_semaphore(scope)
        if semaphore is None:
            await self.app(scope, receive, send)
            return
        # Read first, so that a slow upload holds no slot.
        receive = await buffer_body(receive, self._max_body_bytes)
        try:
            async with asyncio.timeout(MAX_WAIT_S):
                await semaphore.acquire()
        except TimeoutError:
            error = RateLimitedError("background_requests", RETRY_AFTER_S)
            await create_error_response(error)(scope, receive, send)
            return
        try:
            await self.app(scope, receive, send)
        finally:
            semaphore.release()

    def _find_semaphore(self, scope: Scope) -> asyncio.Semaphore | None:
        if scope["type"] != "http":
            return None
        semaphore = self._semaphores.get((scope["method"], scope["path"].rpartition("/")[2]))
        if semaphore is None:
            return None
        authorization = Headers(scope=scope).get("authorization", "")
        return semaphore if authorization.startswith(f"Bearer {TokenKind.DEVICE}") else None
