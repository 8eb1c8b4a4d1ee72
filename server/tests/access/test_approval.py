"""A caregiver whose `auto_answer` is off, as after a mistyped invitation, reaches no camera."""

import pytest

from kinlight.tablets.models import TabletMember
from tests.access.table import HTTP_CASES

RESTRICTED_CASE_NAMES = {
    "claim_tablet replacement",
    "update_contact",
    "delete_contact",
    "create_invitation",
    "withdraw_invitation",
    "invite_to_tablets",
    "approve_on_tablets",
    "remove_from_tablets",
    "save_meeting",
    "delete_meeting",
}


@pytest.mark.parametrize("case", HTTP_CASES, ids=lambda case: case.name)
async def test_exactly_the_restricted_routes_require_approval(
    client, builder, create_scenario, build_request, case
):
    scenario = await create_scenario()
    caregiver = scenario.family.caregiver
    request = await build_request(case, scenario)
    await builder.update_rows(
        TabletMember, TabletMember.account_id == caregiver.id, auto_answer=False
    )

    response = await client.request(**request, headers=caregiver.headers)

    is_refused = response.status_code == 403 and response.json()["code"] == "approver_required"
    assert is_refused == (case.name in RESTRICTED_CASE_NAMES)
