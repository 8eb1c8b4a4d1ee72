from typing import Any

import socketio

REVOKED_EVENT = "session:revoked"
MAX_MESSAGE_BYTES = 128 * 1024
REDIS_CONNECT_TIMEOUT_S = 1


class RevokingManager(socketio.AsyncManager):  # type: ignore[misc]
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


def create_socket_server(redis_url: str | None) -> socketio.AsyncServer:
    redis_options = {"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_S}
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=(
            RevokingRedisManager(redis_url, redis_options=redis_options)
            if redis_url
            else RevokingManager()
        ),
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Sockets authenticate by token, never by cookie, so the Origin header proves nothing.
        cors_allowed_origins="*",
    )
