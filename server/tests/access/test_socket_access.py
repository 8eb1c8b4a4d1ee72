import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.access.cases import ALLOWED
from tests.access.table import SOCKET_CASES


@pytest.fixture
def send_event(connect_socket):
    async def send_event(token, event, payload):
        try:
            socket = await connect_socket(token)
        except SocketConnectionError:
            return "unauthorized"
        acknowledgement = await socket.call(event, payload)
        return ALLOWED if acknowledgement["ok"] else acknowledgement["code"]

    return send_event


def test_every_socket_event_is_in_the_table(app, runtime):
    events = set(runtime.socket_server.handlers["/"]) - {"connect", "disconnect"}

    assert {case.operation_id for case in SOCKET_CASES} == events


@pytest.mark.parametrize("tier", ["plus", "free"])
@pytest.mark.parametrize("case", SOCKET_CASES, ids=lambda case: case.name)
async def test_event_admits_exactly_its_actors(create_scenario, send_event, case, tier):
    expected_outcomes = case.get_outcomes(tier)
    outcomes, scenario = {}, None

    for name in expected_outcomes:
        if scenario is None:
            scenario = await create_scenario()
            if case.name not in ("heartbeat", "call:ring"):
                ring = await scenario.fill_placeholders(
                    {"call_id": "{new_id}", "tablet_id": "{tablet_id}"}
                )
                assert await send_event(scenario.family.caller.token, "call:ring", ring) == ALLOWED
            await scenario.set_tier(tier)
        token = None if name == "anonymous" else scenario.actors[name].token
        outcomes[name] = await send_event(
            token, case.name, await scenario.fill_placeholders(case.body)
        )
        if outcomes[name] == ALLOWED:
            scenario = None

    assert outcomes == expected_outcomes


@pytest.mark.parametrize("case", SOCKET_CASES, ids=lambda case: case.name)
async def test_unpaired_tablet_can_send_no_event(client, create_scenario, send_event, case):
    secret = (await client.post("/pairings")).json()["pairing_secret"]
    payload = await (await create_scenario()).fill_placeholders(case.body)

    assert await send_event(secret, case.name, payload) in ("forbidden", "unauthorized")


async def test_socket_is_limited_to_300_events_in_a_window(family, connect_socket, monkeypatch):
    monkeypatch.setattr("kinlight.realtime.gateway.monotonic", lambda: 100)
    socket = await connect_socket(family.owner.token)

    codes = [(await socket.call("heartbeat"))["code"] for _ in range(301)]

    assert codes == ["forbidden"] * 300 + ["rate_limited"]
