import asyncio

import pytest

from kinlight.main import assemble_app, create_api
from kinlight.realtime import server
from kinlight.realtime.emit import close_sockets
from kinlight.realtime.rooms import get_device_room
from kinlight.runtime import Runtime
from kinlight.transaction import open_transaction
from tests.redis_server import serve_redis, wait_for_subscribers
from tests.sockets import SocketClient, serve_app


@pytest.fixture
async def redis_url():
    async with serve_redis() as url:
        yield url


@pytest.fixture
async def unresponsive_redis_url(monkeypatch):
    """Accepts connections and never answers."""
    monkeypatch.setattr(server, "PUBLISH_TIMEOUT_S", 0.2)
    monkeypatch.setattr(server, "PUBLISH_PAUSE_S", 3600)
    writers = []
    listener = await asyncio.start_server(lambda _, writer: writers.append(writer), "127.0.0.1", 0)
    yield f"redis://127.0.0.1:{listener.sockets[0].getsockname()[1]}"
    listener.close()
    for writer in writers:
        writer.close()


async def test_revocation_closes_a_socket_on_another_process(config, services, family, redis_url):
    redis_config = config.model_copy(update={"redis_url": redis_url})
    runtimes = [Runtime(redis_config, services) for _ in range(2)]
    socket = SocketClient()
    async with serve_app(assemble_app(runtimes[0], create_api())) as url:
        await socket.connect(url, family.tablet.token)
        await wait_for_subscribers(redis_url, 1)

        async with open_transaction(runtimes[1]) as transaction:
            close_sockets(transaction, [get_device_room(family.tablet.id)])

        assert await socket.wait_for_event("disconnect") == {"reason": "server disconnect"}
        await socket.disconnect()
    for process_runtime in runtimes:
        await process_runtime.socket_server.shutdown()
        await process_runtime.close()


async def test_unresponsive_redis_is_not_retried_for_each_event(unresponsive_redis_url, caplog):
    socket_server = server.create_socket_server(unresponsive_redis_url)

    for _ in range(5):
        await socket_server.emit("event", {}, to="room")

    assert caplog.text.count("Redis is unavailable") == 1
