import pytest
import socketio

from kinlight.realtime.indexed_manager import IndexedManager


async def connect_and_disconnect(manager, is_connect_completed):
    """Return the manager's state after one of two sockets in a shared room has left."""
    server = socketio.AsyncServer(client_manager=manager, async_mode="asgi")
    server.eio.generate_id = iter(["staying", "leaving"]).__next__
    for transport_id in ("first", "second"):
        socket_id = await manager.pre_connect(transport_id, "/")
        await manager.enter_room(socket_id, "/", "shared")
        await manager.enter_room(socket_id, "/", f"own:{socket_id}")
        if is_connect_completed:
            await manager.connect(socket_id, "/")
    manager.pre_disconnect("leaving", "/")
    await manager.disconnect("leaving", "/")
    return {
        name: value
        for name, value in vars(manager).items()
        if isinstance(value, dict) and name != "rooms_by_socket"
    }


@pytest.mark.parametrize("is_connect_completed", [True, False])
async def test_disconnect_leaves_the_same_state_as_the_base_class(is_connect_completed):
    expected_state = await connect_and_disconnect(socketio.AsyncManager(), is_connect_completed)

    assert await connect_and_disconnect(IndexedManager(), is_connect_completed) == expected_state


async def test_disconnect_removes_the_socket_from_the_index():
    manager = IndexedManager()

    await connect_and_disconnect(manager, is_connect_completed=True)

    assert list(manager.rooms_by_socket) == ["staying"]
