from datetime import timedelta
from uuid import uuid4

import pytest

from kinlight.alerts.models import Alert
from kinlight.meetings.jobs import mark_overdue_meetings_failed
from kinlight.tablets.models import Tablet


@pytest.fixture
def config_overrides():
    return {"meeting_url_template": "https://meet.example.com/{meeting_id}?pwd={passcode}"}


@pytest.fixture
def meeting_url(family):
    return f"{family.url}/meetings/{uuid4()}"


@pytest.fixture
def save_meeting(client, family, clock, meeting_url):
    starts_at = clock.now() + timedelta(minutes=10)

    async def save_meeting(**fields):
        body = {"title": "Catch-up", "starts_at": starts_at.isoformat(), "meeting_id": "123"}
        return await client.put(meeting_url, json=body | fields, headers=family.owner.headers)

    return save_meeting


@pytest.fixture
def report_outcome(client, family, meeting_url):
    async def report_outcome(outcome, revision=1):
        body = {"outcome": outcome, "revision": revision}
        response = await client.post(
            f"{meeting_url}/reports", json=body, headers=family.tablet.headers
        )
        assert response.status_code == 204

    return report_outcome


@pytest.fixture
def list_meetings(client, family):
    async def list_meetings():
        response = await client.get(f"{family.url}/meetings", headers=family.tablet.headers)
        return response.json()["meetings"]

    return list_meetings


async def test_saving_twice_stores_one_meeting(save_meeting, list_meetings):
    await save_meeting()
    await save_meeting()

    assert [meeting["revision"] for meeting in await list_meetings()] == [1]


async def test_join_url_encodes_the_id_and_passcode(save_meeting):
    response = await save_meeting(meeting_id="a/b?c", passcode="x&y {z}")

    assert response.json()["join_url"] == "https://meet.example.com/a%2Fb%3Fc?pwd=x%26y%20%7Bz%7D"


async def test_grouped_digits_are_joined(save_meeting):
    response = await save_meeting(meeting_id=" 823 4567-8901 ")

    assert response.json()["meeting_id"] == "82345678901"


async def test_meeting_that_is_over_is_refused(save_meeting, clock):
    response = await save_meeting(starts_at=(clock.now() - timedelta(hours=2)).isoformat())

    assert list(response.json()["fields"]) == ["starts_at"]


async def test_another_family_cannot_replace_a_meeting(save_meeting, builder, client):
    meeting = (await save_meeting()).json()
    other_family = await builder.create_family()

    response = await client.put(
        f"{other_family.url}/meetings/{meeting['id']}",
        json=meeting,
        headers=other_family.owner.headers,
    )

    assert response.status_code == 404


async def test_deleted_meeting_is_not_listed(
    save_meeting, list_meetings, client, family, meeting_url
):
    await save_meeting()

    await client.delete(meeting_url, headers=family.owner.headers)

    assert await list_meetings() == []


async def test_repeated_failure_report_raises_one_alert(save_meeting, report_outcome, builder):
    await save_meeting()

    await report_outcome("failed")
    await report_outcome("failed")

    assert [alert.kind for alert in await builder.list_rows(Alert)] == ["meeting_failed"]


async def test_silent_tablet_raises_an_alert(save_meeting, clock, run_job, builder):
    await save_meeting()
    clock.advance(minutes=12)

    await run_job(mark_overdue_meetings_failed)

    assert len(await builder.list_rows(Alert)) == 1


async def test_joined_meeting_raises_no_alert(
    save_meeting, report_outcome, clock, run_job, builder
):
    await save_meeting()
    await report_outcome("joined")
    clock.advance(minutes=12)

    await run_job(mark_overdue_meetings_failed)

    assert await builder.list_rows(Alert) == []


async def test_late_join_resolves_the_alert(save_meeting, report_outcome, builder):
    await save_meeting()
    await report_outcome("failed")

    await report_outcome("joined")

    [alert] = await builder.list_rows(Alert)
    assert alert.resolved_at is not None


async def test_meeting_after_plus_ends_raises_no_alert(save_meeting, clock, run_job, builder):
    await save_meeting()
    await builder.update_rows(Tablet, plus_expires_at=clock.now() + timedelta(minutes=1))
    clock.advance(minutes=12)

    await run_job(mark_overdue_meetings_failed)

    assert await builder.list_rows(Alert) == []


async def test_report_for_an_earlier_revision_is_ignored(
    save_meeting, report_outcome, list_meetings
):
    await save_meeting()
    await save_meeting(passcode="corrected")

    await report_outcome("failed", revision=1)

    assert [meeting["state"] for meeting in await list_meetings()] == ["scheduled"]
