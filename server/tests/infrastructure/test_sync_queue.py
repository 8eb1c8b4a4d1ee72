from contextlib import AsyncExitStack, asynccontextmanager
from unittest.mock import AsyncMock

import pytest

from kinlight.realtime.sync_queue import SYNC_EVENT, SyncQueue


@pytest.fixture
def emit(runtime, monkeypatch):
    monkeypatch.setattr(runtime.socket_server, "emit", AsyncMock())
    return runtime.socket_server.emit


@asynccontextmanager
async def occupy_pool(runtime):
    async with AsyncExitStack() as connections:
        for _ in range(runtime.config.database_pool_size):
            await connections.enter_async_context(runtime.engine.connect())
        yield


def list_socket_ids(emit):
    return [call.kwargs["to"] for call in emit.call_args_list]


@pytest.mark.parametrize("client_name", ["tablet", "owner"])
async def test_connected_client_is_told_to_sync(family, connect_socket, client_name):
    socket = await connect_socket(getattr(family, client_name).token)

    assert await socket.wait_for_event(SYNC_EVENT) == {}


async def test_urgent_socket_goes_first(runtime, emit):
    queue = SyncQueue(runtime)
    queue.enqueue_socket("tablet", is_urgent=False)
    queue.enqueue_socket("phone", is_urgent=True)

    await queue.notify_next_socket()

    assert list_socket_ids(emit) == ["phone"]


async def test_socket_waits_while_the_pool_is_busy(runtime, emit):
    queue = SyncQueue(runtime)

    async with occupy_pool(runtime):
        queue.enqueue_socket("tablet", is_urgent=False)
        await queue.notify_next_socket()

        assert list_socket_ids(emit) == []
