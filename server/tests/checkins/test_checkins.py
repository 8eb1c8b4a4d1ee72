from datetime import timedelta

import pytest

from kinlight.checkins.models import CheckIn
from kinlight.tablets.models import Tablet, Tier
from tests.alerts.support import deliver_notifications, fetch_alerts, list_subjects
from tests.fakes import START_TIME

TODAY = "2027-01-11"


@pytest.fixture
def submit_check_in(client, family):
    """`started` and `answered` are minutes before the clock's start time."""

    async def submit_check_in(started=10, answered=None, date=TODAY, **answers):
        body = answers | {
            "started_at": (START_TIME - timedelta(minutes=started)).isoformat(),
            "answered_at": (START_TIME - timedelta(minutes=answered or started)).isoformat(),
        }
        url = f"{family.url}/check-ins/{date}"
        return await client.put(url, headers=family.tablet.headers, json=body)

    return submit_check_in


@pytest.fixture
def get_check_ins(client, family):
    async def get_check_ins(account=family.owner, start_date=TODAY):
        params = {"start_date": start_date, "end_date": TODAY}
        return await client.get(f"{family.url}/check-ins", headers=account.headers, params=params)

    return get_check_ins


async def test_partial_answers_are_kept(submit_check_in, get_check_ins):
    await submit_check_in(mood=4, unsure_questions=["meals"])

    [check_in] = (await get_check_ins()).json()
    assert (check_in["mood"], check_in["pain"], check_in["unsure_questions"]) == (
        4,
        None,
        ["meals"],
    )


async def test_concern_reported_late_has_the_date_of_its_check_in(submit_check_in, client, family):
    await submit_check_in(started=24 * 60, date="2027-01-10", pain=8)

    [alert] = await fetch_alerts(client, family.owner)
    assert alert["local_date"] == "2027-01-10"


async def test_second_check_in_overwrites_the_first(submit_check_in, get_check_ins):
    await submit_check_in(started=60, mood=2, pain=4)

    await submit_check_in(started=5, mood=5)

    [check_in] = (await get_check_ins()).json()
    assert (check_in["mood"], check_in["pain"]) == (5, None)


async def test_delayed_report_does_not_replace_a_later_one(submit_check_in, get_check_ins):
    await submit_check_in(answered=9, mood=4, pain=2)

    await submit_check_in(answered=10, mood=4)

    assert (await get_check_ins()).json()[0]["pain"] == 2


async def test_list_holds_only_the_requested_dates(submit_check_in, get_check_ins):
    for date in (TODAY, "2027-01-09", "2027-01-10"):
        await submit_check_in(date=date, mood=3)

    check_ins = (await get_check_ins(start_date="2027-01-10")).json()

    assert [check_in["date"] for check_in in check_ins] == ["2027-01-10", TODAY]


@pytest.mark.parametrize(
    ("answers", "expected_titles"),
    [
        ({"pain": 7}, ["Pain 7 of 10"]),
        ({"mood": 1}, ["Feeling very sad"]),
        ({"meds_taken": False}, ["Medication not taken"]),
        ({"meds_taken": False, "pain": 10}, ["Pain 10 of 10, medication not taken"]),
        ({"meds_taken": True, "mood": 2, "pain": 6}, []),
        ({"unsure_questions": ["medication"]}, []),
    ],
)
async def test_concerning_answers_raise_one_alert(
    submit_check_in, client, family, answers, expected_titles
):
    await submit_check_in(**answers)

    assert [alert["title"] for alert in await fetch_alerts(client, family.owner)] == expected_titles


async def test_later_answer_without_a_concern_mails_nobody_again(
    submit_check_in, runtime, family, mailer
):
    await submit_check_in(meds_taken=False)
    await deliver_notifications(runtime)

    await submit_check_in(answered=9, meds_taken=False, mood=4)
    await deliver_notifications(runtime)

    assert list_subjects(mailer, family.owner) == ["Please look at Ruth's check-in"]


async def test_alert_outlives_the_overwritten_check_in(submit_check_in, client, family):
    await submit_check_in(started=60, pain=8)

    await submit_check_in(started=5, pain=0)

    assert len(await fetch_alerts(client, family.owner, is_open=True)) == 1


async def test_overwritten_check_in_that_arrives_last_still_alerts(submit_check_in, client, family):
    await submit_check_in(started=5, pain=0)

    await submit_check_in(started=60, pain=8)

    assert len(await fetch_alerts(client, family.owner)) == 1


async def test_delayed_report_removes_no_concern(submit_check_in, client, family):
    await submit_check_in(answered=9, mood=1, pain=8)

    await submit_check_in(answered=10, mood=1)

    [alert] = await fetch_alerts(client, family.owner)
    assert alert["title"] == "Pain 8 of 10, feeling very sad"


async def test_answers_given_before_plus_ended_are_kept(submit_check_in, builder, clock):
    await builder.update_rows(Tablet, plus_expires_at=clock.now())
    clock.advance(days=2)

    await submit_check_in(mood=3)

    assert len(await builder.list_rows(CheckIn)) == 1


async def test_free_tablet_cannot_submit(submit_check_in, builder):
    await builder.update_rows(Tablet, tier=Tier.FREE)

    assert (await submit_check_in(mood=3)).json()["code"] == "upgrade_required"


@pytest.mark.parametrize(
    "fields", [{"mood": 0}, {"pain": 11}, {"meals": 6}, {"date": "2027-01-13"}]
)
async def test_out_of_range_value_is_refused(submit_check_in, fields):
    assert list((await submit_check_in(**fields)).json()["fields"]) == list(fields)


async def test_caller_cannot_read_check_ins(get_check_ins, family):
    assert (await get_check_ins(family.caller)).status_code == 403


async def test_other_family_cannot_read_check_ins(get_check_ins, builder):
    stranger = (await builder.create_family()).owner

    assert (await get_check_ins(stranger)).status_code == 404


async def test_range_over_a_year_is_refused(get_check_ins):
    assert (await get_check_ins(start_date="2020-01-01")).status_code == 422
