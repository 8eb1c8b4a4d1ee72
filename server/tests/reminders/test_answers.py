from datetime import datetime

from sqlalchemy import delete

from kinlight.accounts.models import Account
from kinlight.transaction import open_transaction
from tests.reminders.support import TODAY, TOMORROW, ReminderApi, build_report, to_instant


async def test_dose_at_2355_confirmed_at_0005_belongs_to_its_own_date(reminder_api):
    dose = await reminder_api.create_reminder(time_local="23:55")
    await reminder_api.run_jobs_at("00:05", TOMORROW)

    await reminder_api.send_reports(build_report(dose, "done"))

    assert await reminder_api.list_states(TODAY) == ["done"]
    assert await reminder_api.list_states(TOMORROW) == ["pending"]


async def test_late_done_keeps_the_time_of_the_tap(reminder_api, dose):
    await reminder_api.run_jobs_at("12:00")

    await reminder_api.send_reports(build_report(dose, "done", acted_at=to_instant("10:02")))

    [occurrence] = await reminder_api.list_occurrences()
    assert datetime.fromisoformat(occurrence["acted_at"]) == to_instant("10:02")


async def test_done_is_final(reminder_api, dose):
    await reminder_api.run_jobs_at("10:01")

    await reminder_api.send_reports(build_report(dose, "done"), build_report(dose, "missed"))

    assert await reminder_api.list_states() == ["done"]


async def test_miss_reported_before_the_due_time_is_ignored(reminder_api, dose):
    await reminder_api.send_reports(build_report(dose, "missed"))

    assert await reminder_api.list_states() == ["pending"]


async def test_miss_at_the_time_before_an_offline_edit_is_recorded(reminder_api, dose):
    await reminder_api.update_reminder(dose, time_local="12:00")
    await reminder_api.run_jobs_at("11:00")

    await reminder_api.send_reports(build_report(dose, "missed"))

    assert await reminder_api.list_states() == ["no_answer"]


async def test_done_on_a_reminder_deleted_while_offline_is_recorded(reminder_api, dose):
    await reminder_api.delete_reminder(dose)
    await reminder_api.run_jobs_at("11:00")

    await reminder_api.send_reports(build_report(dose, "done"))

    assert await reminder_api.list_states() == ["done"]


async def test_miss_on_a_reminder_deleted_while_offline_raises_no_alert(reminder_api, dose):
    await reminder_api.delete_reminder(dose)
    await reminder_api.run_jobs_at("11:00")

    await reminder_api.send_reports(build_report(dose, "missed"))

    assert await reminder_api.list_states() == await reminder_api.list_alerts() == []


async def test_deletion_cancels_an_occurrence_that_is_prompting(reminder_api, dose):
    await reminder_api.run_jobs_at("10:01")

    await reminder_api.delete_reminder(dose)
    await reminder_api.run_jobs_at("11:00")

    assert await reminder_api.list_states() == ["canceled"]


async def test_report_from_another_tablet_is_ignored(reminder_api, dose, client, builder, runtime):
    other_api = ReminderApi(client, await builder.create_family(), runtime, builder)
    await reminder_api.run_jobs_at("10:01")

    await other_api.send_reports(build_report(dose, "done"))

    assert await reminder_api.list_states() == ["pending"]


async def test_dose_marked_done_from_the_phone_names_the_caregiver(reminder_api, dose, family):
    await reminder_api.mark_done(dose, family.caregiver)

    [event] = (await reminder_api.get_schedule())["events"]
    assert (event["state"], event["done_by_name"]) == ("done", "Marcus")
    assert (await reminder_api.list_scheduled_times())[0] == to_instant("10:00", TOMORROW)


async def test_deleted_caregiver_is_not_mistaken_for_the_tablet(
    reminder_api, dose, family, runtime
):
    await reminder_api.mark_done(dose, family.caregiver)

    async with open_transaction(runtime) as transaction:
        await transaction.session.execute(delete(Account).filter_by(id=family.caregiver.id))

    assert (await reminder_api.list_occurrences())[0]["done_by_name"] == "A caregiver"


async def test_dose_of_a_later_day_cannot_be_marked_done(reminder_api, dose):
    response = await reminder_api.mark_done(dose, local_date=TOMORROW)

    assert response.json()["code"] == "occurrence_not_due"


async def is_tablet_synced(reminder_api):
    return (await reminder_api.request_json("GET", "/reminder-status"))["is_tablet_synced"]


async def test_tablet_is_synced_once_it_acknowledges_the_revision(reminder_api, dose):
    revision = (await reminder_api.get_schedule())["revision"]
    was_synced = await is_tablet_synced(reminder_api)

    await reminder_api.send_reports(schedule_revision=revision)

    assert (was_synced, await is_tablet_synced(reminder_api)) == (False, True)


async def test_acknowledging_an_older_revision_leaves_the_tablet_unsynced(reminder_api, dose):
    revision = (await reminder_api.get_schedule())["revision"]
    await reminder_api.mark_done(dose)

    await reminder_api.send_reports(schedule_revision=revision)

    assert not await is_tablet_synced(reminder_api)


async def test_paused_days_are_left_out_of_the_schedule(reminder_api, dose):
    await reminder_api.pause_until("2027-01-14")

    assert (await reminder_api.list_scheduled_times())[0] == to_instant("10:00", "2027-01-14")


async def test_paused_occurrence_raises_no_alert_even_when_reported(reminder_api, dose):
    await reminder_api.pause_until(TOMORROW)
    await reminder_api.run_jobs_at("11:00")

    await reminder_api.send_reports(build_report(dose, "missed"))

    assert await reminder_api.list_states() == ["paused"]
    assert await reminder_api.list_alerts() == []


async def test_paused_occurrence_is_not_shown_after_an_early_resume(reminder_api, dose, clock):
    await reminder_api.pause_until(TOMORROW)
    clock.set_time(to_instant("10:05"))

    await reminder_api.pause_until(None)

    assert await reminder_api.list_states() == ["paused"]


async def test_pause_must_end_after_today(reminder_api):
    assert list((await reminder_api.pause_until(TODAY)).json()["fields"]) == ["resume_date"]
