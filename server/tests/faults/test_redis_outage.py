"""The tablet's socket is on one server, and the caregiver's requests go to another."""

import asyncio
import signal
from datetime import timedelta

import httpx
import pytest

from kinlight.cli import commit_plus_grant
from kinlight.main import assemble_app, create_api
from kinlight.realtime import redis_manager
from kinlight.runtime import Runtime
from tests.polling import wait_until
from tests.redis_server import serve_redis


@pytest.fixture
async def redis(monkeypatch):
    monkeypatch.setattr(redis_manager, "RETRY_DELAY_S", 0.05)
    async with serve_redis() as server:
        yield server


@pytest.fixture
def config_overrides(redis):
    return {"redis_url": redis.url}


@pytest.fixture(scope="module")
def second_api():
    return create_api()


@pytest.fixture
async def second_client(config, services, family, second_api):
    runtime = Runtime(config, services)
    transport = httpx.ASGITransport(assemble_app(runtime, second_api))
    async with httpx.AsyncClient(
        transport=transport, base_url="http://server", headers=family.owner.headers
    ) as client:
        yield client
    await runtime.socket_server.shutdown()
    await runtime.close()


@pytest.fixture
async def tablet_socket(redis, family, connect_socket):
    socket = await connect_socket(family.tablet.token)
    await redis.wait_for_subscribers(1)
    return socket


async def test_revocation_closes_a_socket_on_the_other_server(family, second_client, tablet_socket):
    await second_client.delete(family.url)

    assert await tablet_socket.wait_for_event("disconnect") == {"reason": "server disconnect"}


async def test_write_is_stored_while_redis_is_down(redis, family, second_client):
    await redis.kill()

    await second_client.patch(f"{family.url}/settings", json={"volume": 10})

    assert (await second_client.get(f"{family.url}/settings")).json()["volume"] == 10


async def test_local_socket_is_notified_while_redis_is_down(redis, family, client, tablet_socket):
    await redis.kill()

    await client.patch(f"{family.url}/settings", json={"volume": 10}, headers=family.owner.headers)

    assert await tablet_socket.wait_for_event("resource:changed", resource="settings")


async def test_socket_that_may_have_missed_events_is_told_to_reconnect(redis, tablet_socket):
    await redis.kill()

    await redis.start()

    assert await tablet_socket.wait_for_event("disconnect") == {"reason": "server disconnect"}


async def test_event_is_delivered_after_redis_has_frozen(
    redis, family, second_client, tablet_socket, monkeypatch, caplog
):
    monkeypatch.setattr(redis_manager, "PUBLISH_TIMEOUT_S", 0.5)
    redis.process.send_signal(signal.SIGSTOP)
    for volume in (10, 20):
        await second_client.patch(f"{family.url}/settings", json={"volume": volume})
    await wait_until(lambda: "Redis is unavailable" in caplog.text)

    redis.process.send_signal(signal.SIGCONT)

    for _ in range(2):
        assert await tablet_socket.wait_for_event("resource:changed", resource="settings")


async def test_command_publishes_its_events_before_it_exits(config, family, tablet_socket):
    await asyncio.to_thread(
        asyncio.run, commit_plus_grant(config, family.tablet.id, timedelta(days=1))
    )

    assert await tablet_socket.wait_for_event("resource:changed", resource="tablets")
