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
