"""Two server processes that share only PostgreSQL, Redis and MEDIA_DIRECTORY."""

import asyncio

import pytest

from kinlight.alerts.models import Alert, AlertKind
from tests.calls.protocol import OFFER, ring_tablet, send_event
from tests.redis_server import serve_redis


@pytest.fixture
async def redis():
    async with serve_redis() as server:
        yield server


@pytest.fixture
async def servers(start_server, redis):
    return await asyncio.gather(*(start_server(REDIS_URL=redis.url) for _ in range(2)))


@pytest.fixture
async def sockets(servers, redis, family, connect_socket):
    """The tablet's socket on the first server, and the owner's on the second."""
    tablet_socket = await connect_socket(family.tablet.token, servers[0].url)
    phone_socket = await connect_socket(family.owner.token, servers[1].url)
    await redis.wait_for_subscribers(2)
    return tablet_socket, phone_socket


async def test_call_runs_across_servers(sockets, family):
    tablet_socket, phone_socket = sockets
    call_id = (await ring_tablet(phone_socket, family))["data"]["call_id"]

    await tablet_socket.wait_for_event("call:ring", call_id=call_id)
    await send_event(phone_socket, "call:signal", call_id, signal=OFFER)
    await tablet_socket.wait_for_event("call:signal", signal=OFFER)
    await send_event(tablet_socket, "call:answer", call_id)
    await phone_socket.wait_for_event("call:answer", is_answered=True)
    await send_event(phone_socket, "call:end", call_id, reason="hung_up")

    assert await tablet_socket.wait_for_event("call:end", end_reason="hung_up")


async def test_change_reaches_a_tablet_on_the_other_server(servers, sockets, family):
    url = f"{family.url}/settings"

    await servers[1].client.patch(url, json={"volume": 10}, headers=family.owner.headers)

    assert await sockets[0].wait_for_event("resource:changed", resource="settings")


async def test_each_missed_dose_is_alerted_and_mailed_once(
    servers, builder, create_overdue_dose, wait_for_recipients
):
    families = [await builder.create_family() for _ in range(15)]
    for family in families:
        await create_overdue_dose(family)

    recipients = await wait_for_recipients("A reminder", 30)

    assert len(recipients) == len(set(recipients)) == 30
    assert len(await builder.list_rows(Alert, Alert.kind == AlertKind.REMINDER_MISSED)) == 15


async def test_rate_limit_holds_across_servers(servers):
    body = {"email": "dana@example.com"}

    responses = await asyncio.gather(
        *(server.client.post("/auth/code", json=body) for server in servers * 4)
    )

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3
