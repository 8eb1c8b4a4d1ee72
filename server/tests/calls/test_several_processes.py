"""The phone and the tablet connect to two servers that share only PostgreSQL and Redis."""

import asyncio

import pytest

from kinlight.main import assemble_app, create_api
from kinlight.runtime import Runtime
from tests.calls.protocol import ring_tablet
from tests.redis_server import serve_redis
from tests.sockets import serve_app


@pytest.fixture
async def redis():
    async with serve_redis() as server:
        yield server


@pytest.fixture
def config_overrides(redis):
    return {"redis_url": redis.url}


@pytest.fixture
async def second_server_url(config, services):
    runtime = Runtime(config, services)
    async with serve_app(assemble_app(runtime, create_api())) as url:
        yield url
    await runtime.socket_server.shutdown()
    await runtime.close()


@pytest.fixture
async def phone_socket(family, redis, second_server_url, connect_socket, tablet_socket):
    phone_socket = await connect_socket(family.caller.token, second_server_url)
    await redis.wait_for_subscribers(2)
    return phone_socket


async def test_simultaneous_rings_on_two_servers_make_one_call(
    family, connect_socket, phone_socket
):
    sockets = (phone_socket, await connect_socket(family.owner.token))
    replies = await asyncio.gather(*(ring_tablet(sender, family) for sender in sockets))
    assert {reply["data"]["end_reason"] for reply in replies} == {None, "busy"}
