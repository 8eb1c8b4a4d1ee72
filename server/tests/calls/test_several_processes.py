"""The phone and the tablet connect to two servers that share only PostgreSQL and Redis."""

import asyncio
import socket

import pytest
from redis.asyncio import Redis

from kinlight.main import assemble_app, create_api
from kinlight.runtime import Runtime
from tests.calls.protocol import OFFER, ring_tablet, send_event
from tests.sockets import TIMEOUT_S, serve_app


@pytest.fixture
async def redis_url():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    arguments = ["--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    process = await asyncio.create_subprocess_exec(
        "redis-server", *arguments, stdout=asyncio.subprocess.PIPE
    )
    await process.stdout.readuntil(b"Ready to accept connections")
    yield f"redis://127.0.0.1:{port}"
    process.kill()
    await process.communicate()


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
    # A server subscribes in the background after its first connection.
    async with Redis.from_url(redis_url) as redis, asyncio.timeout(TIMEOUT_S):
        while await redis.pubsub_numsub("socketio") != [(b"socketio", 2)]:
            pass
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
