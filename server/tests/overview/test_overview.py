from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from dev.rows import insert_tablet
from kinlight.alerts.models import AlertKind
from kinlight.alerts.service import AlertDraft, raise_alert
from kinlight.checkins.models import CheckIn
from kinlight.transaction import open_transaction
from tests.fakes import START_TIME


@pytest.fixture
def create_alert(runtime):
    async def create_alert(tablet, kind):
        async with open_transaction(runtime) as transaction:
            await raise_alert(transaction, AlertDraft(tablet.id, kind, "key", kind.name, "Body"))

    return create_alert


@pytest.fixture
def list_tablets(client, family):
    async def list_tablets(actor=family.owner, **query):
        return (await client.get("/tablets", params=query, headers=actor.headers)).json()

    return list_tablets


async def create_reminder(client, family, time_local):
    body = {"kind": "medication", "title": "Pill", "time_local": time_local, "rrule": "FREQ=DAILY"}
    response = await client.post(f"{family.url}/reminders", json=body, headers=family.owner.headers)
    return response.json()


def build_check_in(family, days_ago, mood):
    instant = START_TIME - timedelta(days=days_ago)
    times = {"date": instant.date(), "started_at": instant, "answered_at": instant}
    return CheckIn(tablet_id=family.tablet.id, mood=mood, **times)


async def test_tablets_are_sorted_by_who_needs_attention(
    builder, family, create_alert, list_tablets
):
    await builder.create_tablet(family.owner, recipient_name="alma")
    await builder.create_tablet(family.owner, recipient_name="Sam", socket_id=None)
    for name, kind in (("Tom", AlertKind.BATTERY_LOW), ("Zoe", AlertKind.HELP)):
        await create_alert(await builder.create_tablet(family.owner, recipient_name=name), kind)

    names = [tablet["recipient_name"] for tablet in await list_tablets()]

    assert names == ["Zoe", "Tom", "Sam", "alma", "Ruth"]


async def test_names_are_sorted_by_number_and_without_accents(builder, family, list_tablets):
    for name in ("Room 10", "Zoe", "Room 2", "Émile"):
        await builder.create_tablet(family.owner, recipient_name=name)

    names = [tablet["recipient_name"] for tablet in await list_tablets()]

    assert names == ["Émile", "Room 2", "Room 10", "Ruth", "Zoe"]


@pytest.mark.parametrize(("search", "expected_count"), [(" rU ", 1), ("%", 0), ("Sam", 0)])
async def test_search_matches_part_of_a_name(list_tablets, search, expected_count):
    assert len(await list_tablets(search=search)) == expected_count


async def test_summary_shows_the_most_urgent_alert(family, create_alert, list_tablets):
    await create_alert(family.tablet, AlertKind.REMINDER_MISSED)
    await create_alert(family.tablet, AlertKind.BATTERY_LOW)

    [tablet] = await list_tablets()

    assert tablet["summary"]["top_alert"]["kind"] == "reminder_missed"
    assert tablet["summary"]["open_alert_count"] == 2


async def test_summary_says_when_its_alert_was_raised(clock, family, create_alert, list_tablets):
    await create_alert(family.tablet, AlertKind.REMINDER_MISSED)

    [tablet] = await list_tablets()

    assert datetime.fromisoformat(tablet["summary"]["top_alert"]["raised_at"]) == clock.now()


async def test_summary_counts_the_reminders_of_the_tablets_day(client, clock, family, list_tablets):
    done_reminder = await create_reminder(client, family, "10:00")
    await create_reminder(client, family, "11:00")
    await create_reminder(client, family, "23:00")
    clock.advance(hours=12)
    await client.put(
        f"{family.url}/reminders/{done_reminder['id']}/occurrences/2027-01-11/done",
        headers=family.owner.headers,
    )

    summary = (await list_tablets())[0]["summary"]

    assert (summary["done_count"], summary["due_count"]) == (1, 2)
    assert summary["next_reminder_at"] == "2027-01-12T04:00:00Z"


async def test_paused_tablet_has_no_next_reminder(client, family, list_tablets):
    await create_reminder(client, family, "10:00")
    body = {"resume_date": "2027-01-15"}
    await client.put(f"{family.url}/reminder-pause", json=body, headers=family.owner.headers)

    summary = (await list_tablets())[0]["summary"]

    assert (summary["next_reminder_at"], summary["are_reminders_paused"]) == (None, True)


async def test_summary_shows_the_latest_check_in(builder, family, list_tablets):
    await builder.insert_rows(build_check_in(family, 1, mood=4), build_check_in(family, 2, mood=1))

    [tablet] = await list_tablets()

    assert tablet["summary"]["last_check_in"]["mood"] == 4


async def test_caller_gets_no_health_data(client, builder, family, create_alert, list_tablets):
    await builder.insert_rows(build_check_in(family, 0, mood=1))
    await create_alert(family.tablet, AlertKind.CHECK_IN_CONCERN)

    [tablet] = await list_tablets(family.caller)
    overview = (await client.get(f"{family.url}/overview", headers=family.caller.headers)).json()

    assert (tablet["summary"], overview["summary"]) == (None, None)


async def test_overview_counts_only_its_own_tablet(client, builder, family):
    await builder.create_family()

    overview = (await client.get(f"{family.url}/overview", headers=family.owner.headers)).json()

    assert overview["contact_count"] == 3


async def test_overview_shows_only_the_requesters_last_message(client, family):
    body = {"id": str(uuid4()), "kind": "text", "body": "Hello"}
    await client.post(f"{family.url}/messages", json=body, headers=family.owner.headers)

    last_messages = [
        (await client.get(f"{family.url}/overview", headers=actor.headers)).json()["last_message"]
        for actor in (family.owner, family.caller)
    ]

    assert last_messages == [{"created_at": "2027-01-11T14:00:00Z", "seen_at": None}, None]


async def test_query_count_is_the_same_at_40_and_400_tablets(
    family, runtime, list_tablets, executed_statements
):
    query_counts = {}
    for added_count in (39, 360):
        async with open_transaction(runtime) as transaction:
            for _ in range(added_count):
                await insert_tablet(transaction, family.owner.row)
        executed_statements.clear()
        tablets = await list_tablets()
        query_counts[len(tablets)] = len(executed_statements)

    assert query_counts == {40: 7, 400: 7}
