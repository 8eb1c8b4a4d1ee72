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


async def test_connected_phone_is_told_to_sync(family, connect_socket):
    socket = await connect_socket(family.owner.token)

    assert await socket.wait_for_event(SYNC_EVENT) == {}


async def test_phone_goes_first(runtime, emit):
    queue = SyncQueue(runtime)
    queue.enqueue_device("tablet", "revision")
    queue.enqueue_phone("phone")

    await queue.notify_next_socket()

    assert list_socket_ids(emit) == ["phone"]


async def test_socket_waits_while_the_pool_is_busy(runtime, emit):
    queue = SyncQueue(runtime)

    async with occupy_pool(runtime):
        queue.enqueue_device("tablet", "revision")
        await queue.notify_next_socket()

        assert list_socket_ids(emit) == []
