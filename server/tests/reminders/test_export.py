import csv
from datetime import date
from io import StringIO

import pytest

from kinlight.checkins.models import CheckIn
from kinlight.reminders import export
from tests.reminders.support import TODAY, TOMORROW, ReminderApi, build_report, to_instant


def parse_rows(response):
    text = response.raise_for_status().content.decode("utf-8-sig")
    rows = csv.DictReader(StringIO(text, newline=""))
    return [{column: value for column, value in row.items() if value} for row in rows]


async def export_rows(reminder_api, **params):
    return parse_rows(await reminder_api.request("GET", "/history-export", params=params))


async def test_dose_is_exported_in_the_tablet_time_zone(reminder_api):
    dose = await reminder_api.create_reminder(time_local="23:55", title='Café "blue", 5 mg')
    await reminder_api.run_jobs_at("00:05", TOMORROW)
    await reminder_api.send_reports(build_report(dose, "done"))

    assert await export_rows(reminder_api) == [
        {
            "Person": "Ruth",
            "Date": TODAY,
            "Time": "23:55",
            "Time zone": "America/New_York",
            "Type": "Medication",
            "Reminder": 'Café "blue", 5 mg',
            "Status": "Done",
            "Done at": "2027-01-12 00:05",
            "Marked done by": "Tablet",
            "Snoozes": "0",
        }
    ]


async def test_missed_and_not_confirmed_stay_distinct(reminder_api, dose):
    await reminder_api.run_jobs_at("11:00", TOMORROW)
    await reminder_api.send_reports(build_report(dose, "missed"))

    statuses = [row["Status"] for row in await export_rows(reminder_api)]

    assert statuses == ["Missed", "Not confirmed: the tablet was offline"]


async def test_day_count_leaves_out_earlier_days(reminder_api, dose):
    await reminder_api.run_jobs_at("11:00", TOMORROW)

    assert [row["Date"] for row in await export_rows(reminder_api, day_count=1)] == [TOMORROW]


@pytest.mark.parametrize("title", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_title_that_looks_like_a_formula_stays_text(reminder_api, title):
    await reminder_api.create_reminder(title=title)
    await reminder_api.run_jobs_at("10:01")

    assert (await export_rows(reminder_api))[0]["Reminder"] == f"'{title}"


async def test_check_in_tells_zero_from_not_sure_and_not_asked(reminder_api, builder, family):
    await builder.insert_rows(
        CheckIn(
            tablet_id=family.tablet.id,
            date=date.fromisoformat(TODAY),
            pain=0,
            unsure_questions=["mood"],
            started_at=to_instant("08:00"),
            answered_at=to_instant("08:01"),
        )
    )

    [row] = await export_rows(reminder_api)

    assert (row["Pain (0-10)"], row["Mood (1-5)"], row.get("Meals")) == ("0", "Not sure", None)


async def test_account_export_leaves_out_tablets_it_only_calls(
    reminder_api, dose, client, builder, runtime, family
):
    other_family = await builder.create_family(recipient_name="Sam")
    await builder.add_member(other_family.tablet, family.owner, "caller")
    await ReminderApi(client, other_family, runtime, builder).create_reminder()
    await reminder_api.run_jobs_at("10:01")

    response = await client.get("/history-export", headers=family.owner.headers)

    assert [row["Person"] for row in parse_rows(response)] == ["Ruth"]


async def test_export_over_the_size_limit_is_refused(reminder_api, monkeypatch):
    monkeypatch.setattr(export, "MAX_TABLET_DAY_COUNT", 29)

    response = await reminder_api.request("GET", "/history-export")

    assert list(response.json()["fields"]) == ["day_count"]


async def test_account_export_has_the_same_query_count_for_more_tablets(
    client, builder, family, executed_statements
):
    async def count_export_queries():
        executed_statements.clear()
        await client.get("/history-export", headers=family.owner.headers)
        return len(executed_statements)

    expected_count = await count_export_queries()
    await builder.create_tablet(family.owner)

    assert await count_export_queries() == expected_count
