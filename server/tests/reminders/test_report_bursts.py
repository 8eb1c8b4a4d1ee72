import asyncio

import pytest

from kinlight.reminders import report_queue
from kinlight.reminders.answers import ReportUpload, record_uploads
from kinlight.reminders.models import ReportBacklog
from kinlight.reminders.schemas import OccurrenceReportsCreate
from kinlight.tablets.models import Tablet
from kinlight.transaction import open_transaction
from tests.reminders.support import ReminderApi, build_report, to_instant


@pytest.fixture
async def other_api(client, runtime, builder):
    return ReminderApi(client, await builder.create_family(), runtime, builder)


@pytest.fixture
def cause_backlog(other_api, clock, monkeypatch):
    monkeypatch.setattr(report_queue, "BACKLOG_BATCH_SIZE", 1)

    async def cause_backlog(local_time):
        clock.set_time(to_instant(local_time))
        await other_api.send_reports()

    return cause_backlog


def build_upload(reminder_api, *reports):
    return ReportUpload(reminder_api.family.tablet.id, OccurrenceReportsCreate(reports=reports))


async def record_batch(runtime, *uploads):
    async with open_transaction(runtime) as transaction:
        await record_uploads(transaction, uploads)


async def test_concurrent_reports_each_reach_their_own_tablet(reminder_api, other_api, dose, clock):
    other_dose = await other_api.create_reminder()
    clock.set_time(to_instant("10:15"))

    await asyncio.gather(
        reminder_api.send_reports(build_report(dose, "done")),
        other_api.send_reports(build_report(other_dose, "missed")),
    )

    assert await reminder_api.list_states() + await other_api.list_states() == ["done", "no_answer"]


async def test_query_count_does_not_grow_with_the_batch(
    client, runtime, builder, executed_statements
):
    uploads = []
    for _ in range(4):
        api = ReminderApi(client, await builder.create_family(), runtime, builder)
        uploads.append(build_upload(api, build_report(await api.create_reminder(), "missed")))
    await api.run_jobs_at("10:15")

    query_counts = []
    for batch in (uploads[:1], uploads[1:]):
        executed_statements.clear()
        await record_batch(runtime, *batch)
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]


async def test_report_cannot_answer_for_another_tablet_in_its_batch(
    reminder_api, other_api, dose, runtime, clock
):
    clock.set_time(to_instant("10:01"))

    await record_batch(
        runtime,
        build_upload(reminder_api, build_report(dose, "shown")),
        build_upload(other_api, build_report(dose, "done")),
    )

    assert await reminder_api.list_states() == ["shown"]


@pytest.mark.parametrize(
    ("backlog_time", "local_time", "expected_state"),
    [
        ("10:15:00", "10:15:59", "pending"),
        ("10:15:00", "10:16:00", "not_confirmed"),
        ("10:19:59", "10:19:59", "pending"),
        ("10:20:00", "10:20:00", "not_confirmed"),
    ],
)
async def test_connected_tablet_is_awaited_during_a_backlog_for_at_most_5_minutes(
    reminder_api, dose, builder, cause_backlog, backlog_time, local_time, expected_state
):
    await cause_backlog(backlog_time)
    await builder.update_rows(Tablet, last_seen_at=to_instant(local_time))

    await reminder_api.run_jobs_at(local_time)

    assert await reminder_api.list_states() == [expected_state]


async def test_uploads_of_one_tablet_are_no_backlog(reminder_api, runtime, builder):
    uploads = [build_upload(reminder_api)] * report_queue.BACKLOG_BATCH_SIZE

    async with open_transaction(runtime) as transaction:
        await report_queue.store_batch(transaction, uploads)

    assert await builder.list_rows(ReportBacklog) == []


async def test_offline_tablet_is_not_awaited_during_a_backlog(reminder_api, dose, cause_backlog):
    await cause_backlog("10:15:10")

    await reminder_api.run_jobs()

    assert await reminder_api.list_states() == ["not_confirmed"]
