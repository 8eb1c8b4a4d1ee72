import pytest

from tests.access.cases import ALLOWED
from tests.access.table import HTTP_CASES
from tests.database_dump import find_rows

UPLOADER_NAMES = ("owner", "caregiver", "caller", "device")
NESTED_ID_CASE_NAMES = [
    "update_reminder",
    "delete_reminder",
    "mark_occurrence_done",
    "update_contact",
    "delete_contact",
    "transfer_tablet",
    "withdraw_invitation",
    "create_photo",
    "update_photo",
    "create_track",
    "update_track",
    "delete_track",
    "create_message photo",
    "create_message reply",
    "delete_message",
    "mark_message_seen",
    "save_meeting",
    "delete_meeting",
    "report_meeting",
    "save_family_answer",
    "delete_family_answer",
]
# A batch skips each ID that it does not know, so that one stale item cannot block the rest.
BATCH_CASE_NAMES = ["report_occurrences", "delete_photos"]


def get_outcome(response):
    return ALLOWED if response.is_success else response.json()["code"]


def test_every_route_is_in_the_table(operations):
    assert {case.operation_id for case in HTTP_CASES} == set(operations)


@pytest.mark.parametrize("tier", ["plus", "free"])
@pytest.mark.parametrize("case", HTTP_CASES, ids=lambda case: case.name)
async def test_route_admits_exactly_its_actors(client, create_scenario, build_request, case, tier):
    expected_outcomes = case.get_outcomes(tier)
    outcomes, scenario = {}, None

    for name in expected_outcomes:
        scenario = scenario or await create_scenario()
        if name in UPLOADER_NAMES:
            scenario.set_uploader(scenario.actors[name])
        await scenario.set_tier("plus")
        request = await build_request(case, scenario)
        await scenario.set_tier(tier)
        headers = {} if name == "anonymous" else scenario.actors[name].headers
        response = await client.request(**request, headers=headers)
        outcomes[name] = get_outcome(response)
        if response.is_success and request["method"] != "GET":
            scenario = None

    assert outcomes == expected_outcomes


@pytest.mark.parametrize("name", NESTED_ID_CASE_NAMES + BATCH_CASE_NAMES)
async def test_other_familys_id_is_unknown_under_ones_own_tablet(
    client, runtime, create_scenario, build_request, name
):
    [case] = [case for case in HTTP_CASES if case.name == name]
    scenario = await create_scenario()
    other_device = scenario.actors["other_device"]
    actor = scenario.actors["stranger"] if case.plus_outcomes["owner"] == ALLOWED else other_device
    request = await build_request(case, scenario, tablet_id=other_device.id)
    rows_before = await find_rows(runtime, scenario.family.tablet.id)

    response = await client.request(**request, headers=actor.headers)

    assert await find_rows(runtime, scenario.family.tablet.id) == rows_before
    expected_outcomes = [ALLOWED] if name in BATCH_CASE_NAMES else ["not_found", "media_not_found"]
    assert get_outcome(response) in expected_outcomes
