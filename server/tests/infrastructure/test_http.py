import asyncpg
import httpx
import pytest
from fastapi import Request

from kinlight.main import MAX_BODY_BYTES, create_app
from kinlight.rate_limits.service import get_client_address
from tests.fakes import START_TIME


async def test_health_is_ok_when_the_database_answers(client):
    response = await client.get("/health")

    assert response.status_code == 200


async def test_responses_carry_the_server_time(client):
    response = await client.get("/unknown")

    assert int(response.headers["X-Server-Time"]) == START_TIME.timestamp() * 1000


async def test_unknown_route_uses_the_error_shape(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "detail": "Not Found"}


async def test_oversized_body_is_refused(client):
    response = await client.post("/auth/code", json={"email": "x" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b"\xff\xfe\xfd",
        b"[]",
        b'{"email": "\\ud800@example.com"}',
        b"[" * 100_000,
        b"9" * 9000,
    ],
    ids=["truncated", "not_utf8", "array", "lone_surrogate", "deeply_nested", "huge_number"],
)
async def test_malformed_json_is_a_client_error(client, content):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/code", content=content, headers=headers)

    assert response.json()["code"] in ("invalid_input", "bad_request")


@pytest.mark.parametrize("config_overrides", [{"database_url": "postgresql://127.0.0.1:1/none"}])
async def test_unreachable_database_is_a_503_and_not_a_401(config, services):
    transport = httpx.ASGITransport(create_app(config, services))

    async with httpx.AsyncClient(transport=transport, base_url="http://server") as client:
        response = await client.get("/device", headers={"Authorization": "Bearer device_token"})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_server_recovers_after_its_connections_are_dropped(client, database_url, family):
    connection = await asyncpg.connect(database_url)
    await connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )
    await connection.close()

    responses = [await client.get("/device", headers=family.tablet.headers) for _ in range(2)]

    assert responses[0].status_code in (200, 503)
    assert responses[1].status_code == 200


async def test_settings_read_takes_one_query(client, family, executed_statements):
    executed_statements.clear()

    await client.get(f"{family.url}/settings", headers=family.owner.headers)

    assert len(executed_statements) == 1


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8::1234", "2001:db8::/64"),
    ],
)
async def test_rate_limits_group_clients_by_network(host, expected_address):
    request = Request({"type": "http", "client": (host, 1)})

    assert await get_client_address(request) == expected_address
