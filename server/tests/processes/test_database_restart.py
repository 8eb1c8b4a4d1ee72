import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from kinlight.config import DatabaseConfig
from kinlight.messages.models import Message
from kinlight.migrate import migrate_database
from tests.polling import wait_until
from tests.processes.postgres_cluster import serve_postgres


@pytest.fixture(scope="module")
async def cluster():
    async with serve_postgres() as cluster:
        await asyncio.to_thread(migrate_database, DatabaseConfig(database_url=cluster.url))
        yield cluster


@pytest.fixture
def database_url(cluster):
    return cluster.url


@pytest.fixture
async def server(start_server):
    return await start_server()


@pytest.fixture
def restart_database(cluster, runtime, server):
    async def restart_database(mode="immediate"):
        await cluster.stop(mode)
        assert (await server.client.get("/health")).status_code == 503
        await cluster.start()
        await runtime.engine.dispose()
        await wait_until(server.is_healthy)

    return restart_database


@pytest.mark.parametrize("mode", ["fast", "immediate"])
async def test_no_acknowledged_write_is_lost(server, family, builder, restart_database, mode):
    status_codes, is_stopped = {}, False

    async def send_messages():
        while not is_stopped:
            message_id = uuid4()
            body = {"id": str(message_id), "kind": "text", "body": "Hello"}
            response = await server.client.post(
                f"{family.url}/messages", json=body, headers=family.owner.headers
            )
            status_codes[message_id] = response.status_code

    def list_acknowledged_ids():
        return [message_id for message_id, code in status_codes.items() if code == 201]

    async with asyncio.TaskGroup() as senders:
        for _ in range(4):
            senders.create_task(send_messages())
        await wait_until(lambda: len(list_acknowledged_ids()) >= 10)
        await restart_database(mode)
        expected_count = len(list_acknowledged_ids()) + 10
        await wait_until(lambda: len(list_acknowledged_ids()) >= expected_count)
        is_stopped = True

    assert set(status_codes.values()) == {201, 503}
    assert set(list_acknowledged_ids()) <= {row.id for row in await builder.list_rows(Message)}


async def test_help_request_just_before_a_crash_is_mailed(server, family, inbox, restart_database):
    url = f"{family.url}/help-requests/{uuid4()}"
    body = {"requested_at": datetime.now(UTC).isoformat()}
    await server.client.put(url, json=body, headers=family.tablet.headers)

    await restart_database()

    assert await wait_until(lambda: family.owner.row.email in inbox.list_recipients("for help"))


async def test_socket_outlives_a_restart(server, family, connect_socket, restart_database):
    socket = await connect_socket(family.tablet.token, server.url)

    await restart_database()

    assert (await socket.call("heartbeat", {}))["ok"]
