"""The phone and the tablet connect to two servers that share only PostgreSQL and Redis."""

import asyncio

import pytest

from kinlight.main import assemble_app, create_api
from kinlight.runtime import Runtime
from tests.calls.protocol import OFFER, ring_tablet, send_event
from tests.redis_server import serve_redis, wait_for_subscribers
from tests.sockets import serve_app


@pytest.fixture
async def redis_url():
    async with serve_redis() as url:
        yield url


@pytest.fixture
def config_overrides(redis_url):
    return {"redis_url": redis_url}


@pytest.fixture
async def second_server_url(config, services):
    runtime = Runtime(config, services)
    async with serve_app(assemble_app(runtime, create_api())) as url:
        yield url
    await runtime.socket_server.shutdown()
    await runtime.close()


@pytest.fixture
async def phone_socket(family, redis_url, second_server_url, connect_socket, tablet_socket):
    phone_socket = await connect_socket(family.caller.token, second_server_url)
    await wait_for_subscribers(redis_url, 2)
    return phone_socket


async def test_call_runs_across_two_servers(tablet_socket, phone_socket, ringing_call_id):
    await tablet_socket.wait_for_event("call:ring", call_id=ringing_call_id)
    await send_event(phone_socket, "call:signal", ringing_call_id, signal=OFFER)
    await tablet_socket.wait_for_event("call:signal", signal=OFFER)
    await send_event(tablet_socket, "call:answer", ringing_call_id)
    await phone_socket.wait_for_event("call:answer", is_answered=True)
    await send_event(phone_socket, "call:end", ringing_call_id, reason="hung_up")
    assert await tablet_socket.wait_for_event("call:end", end_reason="hung_up")


async def test_simultaneous_rings_on_two_servers_make_one_call(
    family, connect_socket, phone_socket
):
    sockets = (phone_socket, await connect_socket(family.owner.token))
    replies = await asyncio.gather(*(ring_tablet(sender, family) for sender in sockets))
    assert {reply["data"]["end_reason"] for reply in replies} == {None, "busy"}
