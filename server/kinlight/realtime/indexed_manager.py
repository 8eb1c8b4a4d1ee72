from collections import defaultdict

import socketio


class IndexedManager(socketio.AsyncManager):  # type: ignore[misc]
    """Records each socket's rooms, so that a disconnect takes constant time.

    The base class scans every room on each disconnect. With a room per tablet, that makes a mass
    disconnect (a proxy restart) quadratic in the number of sockets.
    """

    def __init__(self) -> None:
        super().__init__()
        self.rooms_by_socket: defaultdict[str, set[str | None]] = defaultdict(set)

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid=eio_sid)
        self.rooms_by_socket[sid].add(room)

    def basic_disconnect(self, sid: str, namespace: str, **options: object) -> None:
        for room in self.rooms_by_socket.pop(sid, ()):
            self.basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for pending_sockets in (self.pending_connect, self.pending_disconnect):
            if sid in pending_sockets.get(namespace, ()):
                pending_sockets[namespace].remove(sid)
                if not pending_sockets[namespace]:
                    del pending_sockets[namespace]
