"""Clients that do not follow the Socket.IO protocol."""

import json

import aiohttp
import pytest

from kinlight.realtime.jobs import close_unauthenticated_transports
from kinlight.realtime.server import MAX_MESSAGE_BYTES
from tests.polling import wait_until
from tests.sockets import TIMEOUT_S

MALFORMED_FRAMES = [
    "4",
    "49",
    "42",
    "42{",
    "42[]",
    "42[null]",
    "42[[]]",
    '42["connect"]',
    '42["disconnect", "reason"]',
    '42/other,["heartbeat"]',
    '42["unknown"]',
    "42" + "9" * 500 + '["heartbeat"]',
    "42" + "[" * 50_000,
    "43999[]",
    '4599999-["heartbeat"]',
    b"\x00\xff",
]


@pytest.fixture
async def transport(server_url):
    """A WebSocket that has completed the Engine.IO handshake and nothing more."""
    url = f"{server_url}/socket.io/?EIO=4&transport=websocket"
    async with aiohttp.ClientSession() as session, session.ws_connect(url) as websocket:
        await websocket.receive(TIMEOUT_S)
        yield websocket


async def send_auth(transport, auth):
    await transport.send_str(f"40{json.dumps(auth)}")
    return await transport.receive_str(timeout=TIMEOUT_S)


async def wait_for_close(transport):
    while not transport.closed:
        await transport.receive(TIMEOUT_S)


@pytest.mark.parametrize("auth", [None, {"token": "session_unknown"}])
async def test_transport_that_never_authenticates_is_closed(transport, run_job, runtime, auth):
    if auth:
        await send_auth(transport, auth)

    for _ in range(2):
        await run_job(close_unauthenticated_transports)

    await wait_for_close(transport)
    assert runtime.socket_server.environ == {}


async def test_transport_has_one_interval_to_authenticate(transport, run_job, family):
    await run_job(close_unauthenticated_transports)

    assert (await send_auth(transport, {"token": family.owner.token})).startswith("40")


async def test_authenticated_socket_stays_open(family, connect_socket, run_job):
    socket = await connect_socket(family.tablet.token)

    for _ in range(2):
        await run_job(close_unauthenticated_transports)

    assert (await socket.call("heartbeat", {}))["ok"]


@pytest.mark.parametrize("token", [1, ["a"], {"a": 1}, "", "session_\x00", "device_\ud800"])
async def test_malformed_token_is_unauthorized(transport, token):
    assert await send_auth(transport, {"token": token}) == '44{"message":"unauthorized"}'


async def test_oversized_message_closes_the_transport(transport):
    await transport.send_str("4" * (MAX_MESSAGE_BYTES + 1))

    await wait_for_close(transport)

    assert transport.close_code is not None


@pytest.mark.parametrize("frame", MALFORMED_FRAMES, ids=lambda frame: repr(frame[:30]))
async def test_malformed_frame_leaks_no_socket(transport, family, runtime, frame):
    await send_auth(transport, {"token": family.owner.token})

    await (transport.send_bytes if isinstance(frame, bytes) else transport.send_str)(frame)
    await transport.close()

    await wait_until(lambda: not runtime.socket_server.manager.rooms_by_socket)
