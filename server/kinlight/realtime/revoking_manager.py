from typing import Any

from kinlight.realtime.indexed_manager import IndexedManager

REVOKED_EVENT = "session:revoked"


class RevokingManager(IndexedManager):
    """Disconnects every local socket to which it delivers `REVOKED_EVENT`.

    python-socketio disconnects by socket ID only, and no process knows another's socket IDs.
    """

    async def emit(
        self, event: str, data: object, namespace: str, room: object = None, **options: Any
    ) -> None:
        await super().emit(event, data, namespace, room=room, **options)
        if event == REVOKED_EVENT:
            await self.disconnect_local_sockets(namespace, room)

    async def disconnect_local_sockets(self, namespace: str, room: object = None) -> None:
        """A `room` of None holds every socket."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            if not self.is_pre_connected(socket_id, namespace):
                await self.server.disconnect(socket_id, namespace, ignore_queue=True)
            elif not self.is_pre_disconnected(socket_id, namespace):
                # `disconnect` ignores a socket that is authenticating; the gateway refuses it.
                self.pre_disconnect(socket_id, namespace)
