import asyncio

import pytest

from kinlight.alerts.models import Alert, AlertKind
from kinlight.reminders import jobs
from kinlight.tablets.models import Tablet
from tests.alerts.support import deliver_notifications, fetch_alerts, list_subjects, store_alerts
from tests.reminders.support import TODAY, TOMORROW, ReminderApi, build_report, to_instant

ALERT_SUBJECT = "A reminder for Ruth needs your attention"


async def list_alert_titles(reminder_api):
    return [alert.title for alert in await reminder_api.list_alerts()]


@pytest.mark.parametrize(
    ("local_time", "expected_state"), [("10:15:09", "pending"), ("10:15:10", "not_confirmed")]
)
async def test_server_waits_10_seconds_for_a_report(reminder_api, dose, local_time, expected_state):
    await reminder_api.run_jobs_at(local_time)

    assert await reminder_api.list_states() == [expected_state]


async def test_silent_tablet_reads_not_confirmed(reminder_api, dose):
    await reminder_api.run_jobs_at("10:16")

    [alert] = await reminder_api.list_alerts()
    assert alert.body.startswith(
        "Pill, due Jan 11 at 10:00 AM EST. Not confirmed: the tablet was offline."
    )


@pytest.mark.parametrize(("kind", "has_warning"), [("medication", True), ("routine", False)])
async def test_medication_alert_warns_against_a_second_dose(reminder_api, kind, has_warning):
    await reminder_api.create_reminder(kind=kind)

    await reminder_api.run_jobs_at("10:16")

    [alert] = await reminder_api.list_alerts()
    assert ("check before another dose" in alert.body) is has_warning


async def test_alert_raised_after_midnight_has_the_date_of_its_dose(reminder_api):
    await reminder_api.create_reminder(time_local="23:55")

    await reminder_api.run_jobs_at("00:11", TOMORROW)

    [alert] = await fetch_alerts(reminder_api.client, reminder_api.family.owner)
    assert alert["local_date"] == TODAY


async def test_reported_miss_reads_missed_and_is_pushed(reminder_api, dose, runtime, push_sender):
    await reminder_api.run_jobs_at("10:15")

    await reminder_api.send_reports(build_report(dose, "missed"))
    await deliver_notifications(runtime)

    assert await list_alert_titles(reminder_api) == ["Pill missed"]
    assert len(push_sender.pushes) == 1


async def test_snooze_moves_the_deadline(reminder_api, dose):
    await reminder_api.run_jobs_at("10:00")
    await reminder_api.send_reports(build_report(dose, "snoozed", snooze_count=1))

    await reminder_api.run_jobs_at("10:25")

    assert await reminder_api.list_states() == ["snoozed"]


async def test_wrong_tablet_clock_cannot_postpone_the_alert(reminder_api, dose):
    await reminder_api.run_jobs_at("10:00")
    report = build_report(dose, "snoozed", 1) | {"deadline_at": "2028-01-01T00:00:00Z"}
    await reminder_api.send_reports(report)

    await reminder_api.run_jobs_at("10:27")

    assert await list_alert_titles(reminder_api) == ["Pill not confirmed"]


async def test_three_reminders_due_together_make_one_alert(reminder_api):
    for title in ("Aspirin", "Insulin", "Statin"):
        await reminder_api.create_reminder(title=title)

    await reminder_api.run_jobs_at("10:16")

    assert await list_alert_titles(reminder_api) == ["3 reminders not confirmed"]


async def test_late_miss_updates_the_alert_without_more_mail(reminder_api, dose, runtime, mailer):
    await reminder_api.run_jobs_at("10:16")
    await deliver_notifications(runtime)

    await reminder_api.send_reports(build_report(dose, "missed"))
    await deliver_notifications(runtime)

    assert await list_alert_titles(reminder_api) == ["Pill missed"]
    assert list_subjects(mailer, reminder_api.family.owner) == [ALERT_SUBJECT]


async def test_offline_done_resolves_the_alert_and_tells(reminder_api, dose, runtime, mailer):
    await reminder_api.run_jobs_at("10:30")
    await deliver_notifications(runtime)

    await reminder_api.send_reports(build_report(dose, "done", acted_at=to_instant("10:02")))
    await deliver_notifications(runtime)

    [alert] = await reminder_api.list_alerts()
    assert alert.resolution == "Ruth marked Pill done on Jan 11 at 10:02 AM EST."
    last_subject = list_subjects(mailer, reminder_api.family.owner)[-1]
    assert last_subject == "Resolved: Ruth's reminder was marked done"


async def test_late_done_of_one_dose_in_a_group_is_mailed_once(reminder_api, dose, runtime, mailer):
    await reminder_api.create_reminder(title="Insulin")
    await reminder_api.run_jobs_at("10:30")
    await deliver_notifications(runtime)

    for _ in range(2):
        await reminder_api.send_reports(build_report(dose, "done", acted_at=to_instant("10:02")))
        await deliver_notifications(runtime)

    subjects = list_subjects(mailer, reminder_api.family.owner)
    assert subjects == [ALERT_SUBJECT, f"Update: {ALERT_SUBJECT}"]
    assert "Ruth marked Pill done on Jan 11 at 10:02 AM EST." in mailer.sent[-1].body


async def test_second_outage_returns_the_alert_to_not_confirmed(reminder_api, dose):
    await reminder_api.run_jobs_at("10:16")
    await reminder_api.send_reports(build_report(dose, "snoozed", snooze_count=2))

    await reminder_api.run_jobs_at("10:36")

    [alert] = await reminder_api.list_alerts()
    assert "the tablet was offline" in alert.body


async def test_offline_snooze_does_not_revive_a_deleted_reminder(reminder_api, dose):
    await reminder_api.run_jobs_at("10:16")
    await reminder_api.delete_reminder(dose)
    revision = (await reminder_api.get_schedule())["revision"]

    await reminder_api.send_reports(build_report(dose, "snoozed", snooze_count=2))

    assert await reminder_api.list_states() == ["canceled"]
    assert (await reminder_api.get_schedule())["revision"] > revision


async def test_offline_snooze_does_not_revive_a_paused_reminder(reminder_api, dose):
    await reminder_api.run_jobs_at("10:16")
    await reminder_api.pause_until(TOMORROW)

    await reminder_api.send_reports(build_report(dose, "snoozed", snooze_count=2))

    assert await reminder_api.list_states() == ["paused"]


async def test_only_medication_alerts_while_no_tablet_is_linked(reminder_api, dose, builder):
    await reminder_api.create_reminder(kind="routine", title="Walk", time_local="09:30")
    await builder.update_rows(Tablet, paired_at=None, device_token=None)

    await reminder_api.run_jobs_at("10:16")

    assert await list_alert_titles(reminder_api) == ["Pill not confirmed"]


async def test_alert_stays_open_while_one_of_its_doses_is_not_done(reminder_api, dose):
    await reminder_api.create_reminder(title="Insulin")
    await reminder_api.run_jobs_at("10:30")

    await reminder_api.mark_done(dose)

    [alert] = await reminder_api.list_alerts()
    assert (alert.title, alert.resolved_at) == ("Insulin not confirmed", None)


async def test_snoozed_dose_reopens_the_resolved_alert_of_its_group(reminder_api, dose):
    insulin = await reminder_api.create_reminder(title="Insulin")
    await reminder_api.run_jobs_at("10:00")
    await reminder_api.send_reports(build_report(insulin, "snoozed", snooze_count=1))
    await reminder_api.run_jobs_at("10:16")
    await reminder_api.mark_done(dose)

    await reminder_api.run_jobs_at("10:26")

    [alert] = await reminder_api.list_alerts()
    assert (alert.title, alert.resolved_at) == ("Insulin not confirmed", None)


async def test_only_medication_alerts_while_the_tablet_is_offline(reminder_api, dose, runtime):
    await reminder_api.create_reminder(kind="routine", title="Walk", time_local="09:30")
    await store_alerts(runtime, reminder_api.family.tablet, kind=AlertKind.TABLET_OFFLINE)

    await reminder_api.run_jobs_at("10:16")

    assert await list_alert_titles(reminder_api) == ["Pill not confirmed"]


async def test_done_during_a_server_outage_raises_no_alert(reminder_api, dose, runtime):
    runtime.available_since = to_instant("11:00")
    await reminder_api.run_jobs_at("11:00:05")

    await reminder_api.send_reports(build_report(dose, "done"))
    await reminder_api.run_jobs_at("11:01")

    assert await reminder_api.list_alerts() == []


async def test_deadline_during_a_server_outage_alerts_after_it(reminder_api, dose, runtime):
    runtime.available_since = to_instant("11:00")

    await reminder_api.run_jobs_at("11:00:30")

    assert await list_alert_titles(reminder_api) == ["Pill not confirmed"]


async def test_missed_dose_is_mailed_after_an_smtp_outage(reminder_api, dose, runtime, mailer):
    mailer.is_available = False
    for minute in range(16, 27):
        await reminder_api.run_jobs_at(f"10:{minute}")
        await deliver_notifications(runtime)
    mailer.is_available = True

    await reminder_api.run_jobs_at("10:28")
    await deliver_notifications(runtime)

    assert list_subjects(mailer, reminder_api.family.owner) == [ALERT_SUBJECT]


async def create_doses(client, runtime, builder, tablet_count):
    for _ in range(tablet_count):
        await ReminderApi(client, await builder.create_family(), runtime, builder).create_reminder()


async def test_concurrent_jobs_alert_each_tablet_once(reminder_api, client, runtime, monkeypatch):
    monkeypatch.setattr(jobs, "DUE_BATCH_SIZE", 2)
    monkeypatch.setattr(jobs, "OVERDUE_BATCH_SIZE", 2)
    await create_doses(client, runtime, reminder_api.builder, 7)
    await reminder_api.run_jobs_at("10:00")

    await asyncio.gather(*(reminder_api.run_jobs_at("10:16") for _ in range(3)))

    assert len(await reminder_api.builder.list_rows(Alert)) == 7


async def test_job_statement_count_does_not_grow_with_the_tablets(
    reminder_api, client, runtime, executed_statements
):
    statement_counts = []
    for tablet_count, local_date in ((2, "2027-01-11"), (8, "2027-01-12")):
        await create_doses(client, runtime, reminder_api.builder, tablet_count)
        executed_statements.clear()
        await reminder_api.run_jobs_at("10:16", local_date)
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]
