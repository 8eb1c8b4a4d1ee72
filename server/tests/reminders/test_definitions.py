from datetime import datetime
from uuid import uuid4

import pytest

from kinlight.reminders import definition
from kinlight.tablets.models import Tablet, Tier
from tests.reminders.support import TODAY, TOMORROW, build_report, to_instant


async def test_preview_lists_instants_across_a_daylight_saving_change(client, family):
    body = {
        "timezone": "America/New_York",
        "start_date": "2020-01-01",
        "time_local": "09:00",
        "rrule": "FREQ=DAILY",
        "occurrence_count": 2,
        "starts_after": "2027-03-13T00:00:00Z",
    }

    response = await client.post("/reminders/preview", headers=family.owner.headers, json=body)

    assert response.json() == {"occurrences": ["2027-03-13T14:00:00Z", "2027-03-14T13:00:00Z"]}


async def test_misspelled_time_and_date_are_answered_with_their_formats(reminder_api):
    response = await reminder_api.post_reminder(time_local="9 PM", start_date="1/2/2027")

    assert response.json()["fields"] == {
        "time_local": "Enter a 24-hour time like 09:00.",
        "start_date": "Enter a date like 2027-01-31.",
    }


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": "  "}, "title"),
        ({"title": "\N{ZERO WIDTH SPACE}"}, "title"),
        ({"title": "x" * 81}, "title"),
        ({"speak_text": "x" * 301}, "speak_text"),
        ({"time_local": "25:00"}, "time_local"),
        ({"rrule": "FREQ=HOURLY"}, "rrule"),
        ({"rrule": "FREQ=DAILY;COUNT=1", "time_local": "08:00"}, "time_local"),
        ({"kind": "checkin", "questions": []}, "questions"),
    ],
)
async def test_invalid_reminder_names_its_field(reminder_api, fields, expected_field):
    response = await reminder_api.post_reminder(**fields)

    assert list(response.json()["fields"]) == [expected_field]


async def test_reminder_created_after_its_time_starts_tomorrow(reminder_api):
    reminder = await reminder_api.create_reminder(time_local="08:59")

    assert reminder["next_local_date"] == TOMORROW


async def test_reminder_enabled_after_its_time_starts_tomorrow(reminder_api, dose):
    await reminder_api.update_reminder(dose, enabled=False)
    await reminder_api.run_jobs_at("10:05")

    reminder = await reminder_api.update_reminder(dose, enabled=True)

    assert reminder["next_local_date"] == TOMORROW


async def test_retried_creation_keeps_one_reminder_with_the_last_values(reminder_api):
    reminder_id = str(uuid4())
    await reminder_api.create_reminder(id=reminder_id)
    await reminder_api.create_reminder(id=reminder_id, time_local="11:00")

    reminders = await reminder_api.request_json("GET", "/reminders")

    assert [reminder["time_local"] for reminder in reminders] == ["11:00:00"]


async def test_reminder_over_the_limit_is_refused(reminder_api, dose, monkeypatch):
    monkeypatch.setattr(definition, "MAX_ACTIVE_REMINDER_COUNT", 1)

    response = await reminder_api.post_reminder()

    assert response.json()["code"] == "too_many_reminders"


async def test_reminder_of_another_tablet_is_not_found(client, builder, dose):
    other_family = await builder.create_family()

    response = await client.patch(
        f"{other_family.url}/reminders/{dose['id']}", headers=other_family.owner.headers, json={}
    )

    assert response.status_code == 404


async def test_time_moved_later_moves_today(reminder_api, dose):
    await reminder_api.update_reminder(dose, time_local="11:00")

    assert (await reminder_api.list_scheduled_times())[0] == to_instant("11:00")


async def test_time_moved_into_the_past_keeps_today_at_its_old_time(reminder_api, dose):
    await reminder_api.update_reminder(dose, time_local="08:00")
    await reminder_api.update_reminder(dose, time_local="07:00")

    times = await reminder_api.list_scheduled_times()

    assert times[:2] == [to_instant("10:00"), to_instant("07:00", TOMORROW)]


async def test_time_edited_after_done_does_not_fire_again(reminder_api, dose):
    await reminder_api.run_jobs_at("10:01")
    await reminder_api.send_reports(build_report(dose, "done"))

    await reminder_api.update_reminder(dose, time_local="11:00")
    await reminder_api.run_jobs_at("12:00")

    assert await reminder_api.list_states() == ["done"]
    assert (await reminder_api.list_scheduled_times())[0] == to_instant("11:00", TOMORROW)


async def test_history_survives_an_edit_and_a_deletion(reminder_api, dose):
    await reminder_api.run_jobs_at("10:30")
    expected_history = await reminder_api.list_occurrences()

    await reminder_api.update_reminder(dose, title="Other pill", time_local="08:00")
    await reminder_api.delete_reminder(dose)

    assert await reminder_api.list_occurrences() == expected_history


async def test_corrected_text_reaches_an_occurrence_that_is_prompting(reminder_api, dose):
    await reminder_api.run_jobs_at("10:01")

    await reminder_api.update_reminder(dose, speak_text="Only one today.")

    assert (await reminder_api.get_schedule())["events"][0]["speak_text"] == "Only one today."


@pytest.mark.parametrize(
    ("timezone", "expected_times"),
    [
        ("America/Chicago", ["2027-01-11T16:00Z", "2027-01-12T16:00Z"]),
        # 10:00 has passed in London, so today's dose keeps its instant.
        ("Europe/London", ["2027-01-11T15:00Z", "2027-01-12T10:00Z"]),
    ],
)
async def test_zone_change_drops_no_dose(reminder_api, dose, timezone, expected_times):
    await reminder_api.request_json("PATCH", "", json={"timezone": timezone})

    times = await reminder_api.list_scheduled_times()

    assert times[:2] == [datetime.fromisoformat(text) for text in expected_times]


async def test_zone_change_does_not_repeat_a_done_dose(reminder_api, dose):
    await reminder_api.run_jobs_at("10:01")
    await reminder_api.send_reports(build_report(dose, "done"))

    await reminder_api.request_json("PATCH", "", json={"timezone": "America/Los_Angeles"})

    assert (await reminder_api.list_scheduled_times())[0] == to_instant("13:00", TOMORROW)


async def test_schedule_covers_today_and_the_next_90_days(reminder_api, dose):
    assert len(await reminder_api.list_scheduled_times()) == 91


async def test_check_in_needs_plus(reminder_api, builder):
    await builder.update_rows(Tablet, tier=Tier.FREE)

    response = await reminder_api.post_reminder(kind="checkin")

    assert response.json()["code"] == "upgrade_required"


async def test_check_ins_after_plus_expires_are_skipped_without_an_alert(reminder_api, builder):
    await reminder_api.create_reminder(kind="checkin")
    await builder.update_rows(Tablet, plus_expires_at=to_instant("09:30"))
    scheduled_times = await reminder_api.list_scheduled_times()

    await reminder_api.run_jobs_at("11:00")

    assert scheduled_times == await reminder_api.list_states() == []
    assert await reminder_api.list_alerts() == []


async def test_device_cannot_create_a_medication(reminder_api, family):
    assert (await reminder_api.post_reminder(family.tablet)).status_code == 403


async def test_voice_reminder_that_fired_offline_keeps_its_answer(reminder_api, family):
    reminder = await reminder_api.create_reminder(
        family.tablet, kind="routine", time_local="08:00", rrule="FREQ=DAILY;COUNT=1"
    )
    occurrence = {"next_local_date": TODAY, "next_due_at": to_instant("08:00").isoformat()}

    await reminder_api.send_reports(build_report(reminder | occurrence, "missed"))

    assert reminder["source"] == "voice"
    assert await reminder_api.list_states() == ["no_answer"]
