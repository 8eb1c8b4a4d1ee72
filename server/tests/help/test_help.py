from uuid import uuid4

import pytest

from kinlight.tablets.models import Tier
from tests.alerts.support import (
    acknowledge_newest_alert,
    deliver_notifications,
    fetch_alerts,
    list_subjects,
)

REQUEST_ID = uuid4()
REQUESTED_AT = "2027-01-11T13:40:00Z"
ENDED_AT = "2027-01-11T13:45:00Z"


@pytest.fixture
async def family(builder):
    return await builder.create_family(tier=Tier.FREE)


@pytest.fixture
def report_help(client, family):
    async def report_help(actor=family.tablet, **fields):
        url = f"{family.url}/help-requests/{REQUEST_ID}"
        body = {"requested_at": REQUESTED_AT} | fields
        return await client.put(url, headers=actor.headers, json=body)

    return report_help


@pytest.fixture
def run_minutes(runtime, clock):
    async def run_minutes(minute_count):
        for _ in range(minute_count):
            await deliver_notifications(runtime)
            clock.advance(minutes=1)

    return run_minutes


async def test_retried_request_raises_one_alert_with_its_own_time(report_help, client, family):
    await report_help()
    await report_help()

    [alert] = await fetch_alerts(client, family.owner)
    assert alert["body"] == "Asked from the tablet on Jan 11 at 8:40 AM EST."


async def test_reply_names_nobody_before_an_acknowledgement(report_help):
    assert (await report_help()).json() == {"acknowledged_by_name": None}


async def test_reply_names_who_acknowledged(report_help, client, family):
    await report_help()

    await acknowledge_newest_alert(client, family.caregiver)

    assert (await report_help()).json() == {"acknowledged_by_name": "Marcus"}


async def test_tablet_is_told_of_an_acknowledgement_live(
    report_help, client, family, connect_socket
):
    socket = await connect_socket(family.tablet.token)
    await report_help()

    await acknowledge_newest_alert(client, family.owner)

    assert await socket.wait_for_event("resource:changed", resource="help")


async def test_alert_repeats_every_2_minutes_for_30(report_help, run_minutes, family, mailer):
    await report_help()

    await run_minutes(40)

    subject = "Ruth is asking for help"
    assert list_subjects(mailer, family.owner) == [subject] + [f"Still waiting: {subject}"] * 15


async def test_acknowledgement_stops_the_repeats(report_help, run_minutes, client, family, mailer):
    await report_help()
    await run_minutes(3)

    await acknowledge_newest_alert(client, family.caregiver)
    await run_minutes(6)

    assert len(list_subjects(mailer, family.owner)) == 2


async def test_ending_tells_the_family_once(report_help, run_minutes, family, mailer):
    await report_help()
    await run_minutes(1)

    await report_help(ended_at=ENDED_AT)
    await run_minutes(5)

    assert list_subjects(mailer, family.owner)[1:] == ['Ruth asked for help, then said "I\'m OK"']


async def test_request_that_ended_offline_is_still_reported(report_help, client, family):
    await report_help(ended_at=ENDED_AT)

    [alert] = await fetch_alerts(client, family.owner)
    assert alert["resolution"] == 'Ruth said "I\'m OK" at 8:45 AM EST.'


async def test_delayed_start_does_not_reopen_an_ended_request(report_help, client, family):
    await report_help(ended_at=ENDED_AT)

    await report_help()

    assert await fetch_alerts(client, family.owner, is_open=True) == []


async def test_caregiver_cannot_report_for_the_tablet(report_help, family):
    assert (await report_help(family.owner)).status_code == 403
