"""A row that a job cannot process, here a time zone that no longer exists, holds up nobody else."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from kinlight.alerts.device_health import check_device_health
from kinlight.alerts.models import Alert
from kinlight.alerts.notifications import send_alert_notifications
from kinlight.mail.models import OutboxMail
from kinlight.meetings.jobs import mark_overdue_meetings_failed
from kinlight.reminders.models import Reminder
from kinlight.tablets.models import Tablet
from tests.access.scenario import MEETING, NOW
from tests.reminders.support import ReminderApi


@pytest.fixture
def config_overrides():
    return {"meeting_url_template": "https://meet.example/{meeting_id}"}


@pytest.fixture
async def families(builder):
    """The second is the one that each test damages."""
    return [await builder.create_family() for _ in range(3)]


@pytest.fixture
def set_timezone(builder, families):
    def set_timezone(timezone="Removed/Zone"):
        return builder.update_rows(Tablet, Tablet.id == families[1].tablet.id, timezone=timezone)

    return set_timezone


@pytest.fixture
def list_served_indexes(builder, families):
    async def list_served_indexes(model):
        tablet_ids = {row.tablet_id for row in await builder.list_rows(model)}
        return [index for index, family in enumerate(families) if family.tablet.id in tablet_ids]

    return list_served_indexes


@pytest.fixture
async def reminder_api(client, runtime, builder, families):
    for family in families:
        api = ReminderApi(client, family, runtime, builder)
        await api.create_reminder()
    return api


async def test_others_missed_doses_are_alerted(reminder_api, set_timezone, list_served_indexes):
    await reminder_api.run_jobs_at("10:01")
    await set_timezone()

    await reminder_api.run_jobs_at("10:20")

    assert await list_served_indexes(Alert) == [0, 2]


async def test_others_doses_come_due_beside_a_malformed_rule(
    reminder_api, builder, families, list_served_indexes
):
    await builder.update_rows(Reminder, Reminder.tablet_id == families[1].tablet.id, rrule="?")

    await reminder_api.run_jobs_at("10:20")

    assert await list_served_indexes(Alert) == [0, 2]


async def test_skipped_alert_is_raised_once_the_row_is_repaired(
    reminder_api, set_timezone, list_served_indexes
):
    await set_timezone()
    await reminder_api.run_jobs_at("10:20")
    await set_timezone("America/New_York")

    await reminder_api.run_jobs()

    assert await list_served_indexes(Alert) == [0, 1, 2]


async def test_log_names_the_failing_tablet(reminder_api, set_timezone, families, caplog):
    await set_timezone()

    await reminder_api.run_jobs_at("10:01")

    tablet_id = families[1].tablet.id
    assert caplog.messages == [f"Job record_due_occurrences failed for tablet {tablet_id}"]


async def test_others_help_requests_are_mailed(
    client, families, run_job, set_timezone, list_served_indexes
):
    for family in families:
        url = f"{family.url}/help-requests/{uuid4()}"
        await client.put(url, json={"requested_at": NOW}, headers=family.tablet.headers)
    await set_timezone()

    await run_job(send_alert_notifications)

    assert await list_served_indexes(OutboxMail) == [0, 2]


async def test_others_low_batteries_are_alerted(
    builder, run_job, set_timezone, list_served_indexes
):
    await builder.update_rows(Tablet, battery_level=5, is_charging=False)
    await set_timezone()

    await run_job(check_device_health)

    assert await list_served_indexes(Alert) == [0, 2]


async def test_others_failed_meetings_are_alerted(
    client, clock, families, run_job, set_timezone, list_served_indexes
):
    for family in families:
        url = f"{family.url}/meetings/{uuid4()}"
        await client.put(url, json=MEETING, headers=family.owner.headers)
    await set_timezone()
    clock.advance(minutes=5)

    await run_job(mark_overdue_meetings_failed)

    assert await list_served_indexes(Alert) == [0, 2]


async def test_job_that_always_fails_is_not_run_for_each_tablet(families, run_job):
    runs = []

    async def divide_by_zero(transaction):
        runs.append(transaction)
        await transaction.session.execute(text("SELECT 1 / 0"))

    with pytest.raises(Exception, match="division by zero"):
        await run_job(divide_by_zero)

    assert len(runs) == 2
