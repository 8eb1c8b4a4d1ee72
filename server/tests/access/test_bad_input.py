"""Each field of each request body and socket payload is replaced with malformed values in turn."""

import json

import pytest

from tests.access.table import HTTP_CASES, SOCKET_CASES

MALFORMED_VALUES = [
    None,
    10**30,
    -1,
    float("nan"),
    "",
    "a\x00b",
    "\ud800",
    "x" * 5000,
    "0001-01-01",
    "9999-12-31T23:59:59-23:00",
    [[]],
    {"a": 1},
]


def list_malformed_variants(payload):
    """Replace each field in turn, those of nested objects included."""
    return [
        payload | {name: variant}
        for name, value in payload.items()
        for variant in MALFORMED_VALUES
        + (list_malformed_variants(value) if isinstance(value, dict) else [])
    ]


def list_field_names(api, operation):
    content = operation.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    schema_name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return list(api.openapi()["components"]["schemas"][schema_name]["properties"])


@pytest.mark.parametrize(
    "case", [case for case in HTTP_CASES if case.body], ids=lambda case: case.name
)
async def test_malformed_field_is_no_server_error(
    api, client, operations, create_scenario, build_request, case
):
    scenario = await create_scenario()
    request = await build_request(case, scenario)
    headers = scenario.select_allowed_actor(case).headers | {"Content-Type": "application/json"}
    failures = []

    for name in list_field_names(api, operations[case.operation_id][2]):
        for value in MALFORMED_VALUES:
            content = json.dumps(request["json"] | {name: value})
            response = await client.request(
                request["method"], request["url"], content=content, headers=headers
            )
            if response.is_server_error:
                failures.append((name, value))

    assert failures == []


@pytest.mark.parametrize("case", SOCKET_CASES, ids=lambda case: case.name)
async def test_malformed_payload_is_no_server_error(create_scenario, connect_socket, case):
    scenario = await create_scenario()
    socket = await connect_socket(scenario.select_allowed_actor(case).token)
    payload = await scenario.fill_placeholders(case.body)
    if case.name not in ("heartbeat", "call:ring"):
        ring = payload | {"tablet_id": str(scenario.family.tablet.id)}
        phone_socket = await connect_socket(scenario.family.caller.token)
        assert (await phone_socket.call("call:ring", ring))["ok"]
    payloads = list_malformed_variants(payload)

    acknowledgements = [
        await socket.call(case.name, data) for data in [*payloads, *MALFORMED_VALUES, b"\x00"]
    ]

    assert "internal_error" not in {item.get("code") for item in acknowledgements}
