import logging
import random

import engineio
import socketio

from kinlight.realtime.redis_manager import RedisManager
from kinlight.realtime.revoking_manager import RevokingManager

MAX_MESSAGE_BYTES = 128 * 1024
PING_INTERVAL_RANGE_S = (20, 30)
# Exceeds the width of that range: a timeout and the ping that it awaits use different intervals.
PING_TIMEOUT_S = 25


class JitteredPingServer(engineio.AsyncServer):  # type: ignore[misc]
    """With a fixed interval, a fleet that reconnects together is pinged together ever after."""

    @property
    def ping_interval(self) -> float:
        return random.uniform(*PING_INTERVAL_RANGE_S)

    @ping_interval.setter
    def ping_interval(self, interval_s: float) -> None:
        """Ignore the fixed interval that the base class assigns."""


class SocketServer(socketio.AsyncServer):  # type: ignore[misc]
    def __init__(self, redis_url: str | None) -> None:
        # By default the libraries add a handler of their own, which bypasses `RedactingFormatter`.
        library_logger = logging.getLogger("socketio")
        library_logger.setLevel(logging.ERROR)
        super().__init__(
            async_mode="asgi",
            client_manager=RedisManager(redis_url) if redis_url else RevokingManager(),
            transports=["websocket"],
            # The monitor wakes once per socket in each ping timeout. A WebSocket's reader already
            # closes it after the ping interval plus the ping timeout without a packet.
            monitor_clients=False,
            ping_timeout=PING_TIMEOUT_S,
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            # Sockets authenticate by token, never by cookie, so the Origin header proves nothing.
            cors_allowed_origins="*",
            logger=library_logger,
            engineio_logger=library_logger,
        )
        self._unauthenticated_ids: set[str] = set()

    def _engineio_server_class(self) -> type[JitteredPingServer]:
        return JitteredPingServer

    async def close_unauthenticated_transports(self) -> None:
        """Close each transport that has no authenticated socket, now and at the previous call.

        Engine.IO keeps a transport open for as long as its client answers pings.
        """
        previous_ids = self._unauthenticated_ids
        self._unauthenticated_ids = {
            transport_id
            for transport_id in self.eio.sockets
            if self.manager.sid_from_eio_sid(transport_id, "/") is None
        }
        for transport_id in previous_ids & self._unauthenticated_ids:
            if transport := self.eio.sockets.pop(transport_id, None):
                await transport.close(wait=False)
                # None ends the transport's writer, which closes the WebSocket from our side.
                transport.queue.put_nowait(None)

    async def shutdown(self) -> None:
        await super().shutdown()
        if isinstance(self.manager, RedisManager):
            await self.manager.close()
