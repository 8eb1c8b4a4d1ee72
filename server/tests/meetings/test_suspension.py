from datetime import timedelta
from uuid import uuid4

import pytest

from kinlight.alerts.models import Alert
from kinlight.meetings.jobs import mark_overdue_meetings_failed

JOIN_URL = "https://meet.example.com/123?pwd=garden"


@pytest.fixture
def config_overrides():
    return {"meeting_url_template": "https://meet.example.com/{meeting_id}?pwd={passcode}"}


@pytest.fixture
def save_meeting(client, family, clock):
    url = f"{family.url}/meetings/{uuid4()}"
    starts_at = (clock.now() + timedelta(minutes=10)).isoformat()
    body = {"title": "Catch-up", "starts_at": starts_at, "meeting_id": "123", "passcode": "garden"}

    async def save_meeting(actor):
        (await client.put(url, json=body, headers=actor.headers)).raise_for_status()

    return save_meeting


@pytest.fixture
def get_meeting(client, family):
    async def get_meeting(actor):
        response = await client.get(f"{family.url}/meetings", headers=actor.headers)
        return response.json()["meetings"][0]

    return get_meeting


@pytest.fixture
def set_auto_answer(client, family):
    async def set_auto_answer(actor, is_on):
        url, body = f"{family.url}/contacts/{actor.id}", {"auto_answer": is_on}
        (await client.patch(url, json=body, headers=family.owner.headers)).raise_for_status()

    return set_auto_answer


async def test_unapproved_caregiver_cannot_read_how_to_join(
    family, save_meeting, get_meeting, set_auto_answer
):
    await save_meeting(family.owner)
    await set_auto_answer(family.caregiver, False)

    meeting = await get_meeting(family.caregiver)

    assert (meeting["meeting_id"], meeting["passcode"], meeting["join_url"]) == ("", None, None)


async def test_turning_off_auto_answer_suspends_the_members_meetings(
    family, save_meeting, get_meeting, set_auto_answer
):
    await save_meeting(family.caregiver)

    await set_auto_answer(family.caregiver, False)

    meeting = await get_meeting(family.tablet)
    assert (meeting["is_suspended"], meeting["join_url"]) == (True, None)


@pytest.mark.parametrize("path", ["/account", "{tablet_url}/membership"])
async def test_leaving_suspends_the_members_meetings(
    client, family, save_meeting, get_meeting, path
):
    await save_meeting(family.caregiver)

    await client.delete(path.format(tablet_url=family.url), headers=family.caregiver.headers)

    assert (await get_meeting(family.tablet))["join_url"] is None


async def test_tablet_is_told_of_a_suspension(family, set_auto_answer, connect_socket):
    socket = await connect_socket(family.tablet.token)

    await set_auto_answer(family.caregiver, False)

    assert await socket.wait_for_event("resource:changed", resource="meetings")


async def test_owners_meeting_is_never_suspended(
    family, save_meeting, get_meeting, set_auto_answer
):
    await set_auto_answer(family.owner, False)

    await save_meeting(family.owner)

    assert (await get_meeting(family.tablet))["join_url"] == JOIN_URL


async def test_saving_a_suspended_meeting_resumes_it(
    family, save_meeting, get_meeting, set_auto_answer
):
    await save_meeting(family.caregiver)
    await set_auto_answer(family.caregiver, False)

    await save_meeting(family.owner)

    assert (await get_meeting(family.tablet))["join_url"] == JOIN_URL


async def test_alert_for_a_suspended_meeting_gives_the_cause(
    builder, family, clock, run_job, save_meeting, set_auto_answer
):
    await save_meeting(family.caregiver)
    await set_auto_answer(family.caregiver, False)
    clock.advance(minutes=12)

    await run_job(mark_overdue_meetings_failed)

    [alert] = await builder.list_rows(Alert)
    assert "the person who planned it can no longer call the tablet" in alert.body
