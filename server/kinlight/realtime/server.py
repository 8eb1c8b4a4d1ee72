import asyncio
import logging
from contextlib import suppress
from time import monotonic
from typing import Any

import socketio

from kinlight.realtime.indexed_manager import IndexedManager

logger = logging.getLogger(__name__)

REVOKED_EVENT = "session:revoked"
MAX_MESSAGE_BYTES = 128 * 1024
PUBLISH_TIMEOUT_S = 2
PUBLISH_PAUSE_S = 5


class RevokingManager(IndexedManager):
    """Disconnects every local socket to which it delivers `REVOKED_EVENT`.

    python-socketio disconnects by socket ID only, and no process knows another's socket IDs.
    """

    async def emit(
        self, event: str, data: object, namespace: str, room: object = None, **options: Any
    ) -> None:
        await super().emit(event, data, namespace, room=room, **options)
        if event == REVOKED_EVENT:
            for socket_id, _ in list(self.get_participants(namespace, room)):
                await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class RevokingRedisManager(socketio.AsyncRedisManager, RevokingManager):  # type: ignore[misc]
    """Each process delivers a published event through `RevokingManager.emit`."""

    def __init__(self, redis_url: str) -> None:
        socketio.AsyncRedisManager.__init__(self, redis_url)
        self._paused_until_s = 0.0

    async def _publish(self, data: object) -> None:
        """Pause after a failure, so that a Redis outage does not delay every request and job."""
        if monotonic() < self._paused_until_s:
            return
        with suppress(TimeoutError):
            async with asyncio.timeout(PUBLISH_TIMEOUT_S):
                # The base class returns the subscriber count, or None if it gave up.
                if await super()._publish(data) is not None:
                    return
        self._paused_until_s = monotonic() + PUBLISH_PAUSE_S
        logger.warning("Redis is unavailable; events stay local for %d s", PUBLISH_PAUSE_S)


def create_socket_server(redis_url: str | None) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=RevokingRedisManager(redis_url) if redis_url else RevokingManager(),
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Sockets authenticate by token, never by cookie, so the Origin header proves nothing.
        cors_allowed_origins="*",
    )
