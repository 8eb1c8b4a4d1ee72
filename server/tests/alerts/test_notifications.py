from datetime import UTC, datetime

import pytest

from kinlight.alerts.models import AlertKind
from kinlight.alerts.wording import SUBJECTS, format_local_time
from tests.alerts.support import (
    acknowledge_newest_alert,
    deliver_notifications,
    list_subjects,
    store_alerts,
    store_resolution,
)

SUBJECT = "A reminder for Ruth needs your attention"


async def mute_kinds(client, account, *kinds):
    body = {"muted_email_kinds": kinds}
    return await client.put("/alert-preferences", headers=account.headers, json=body)


async def test_only_owner_and_caregiver_are_mailed(runtime, family, mailer):
    await store_alerts(runtime, family.tablet)

    await deliver_notifications(runtime)

    expected_addresses = sorted([family.owner.row.email, family.caregiver.row.email])
    assert sorted(mail.to for mail in mailer.sent) == expected_addresses


async def test_medication_is_named_in_the_body_but_not_the_subject(runtime, family, mailer):
    await store_alerts(runtime, family.tablet)

    await deliver_notifications(runtime)

    assert mailer.sent[0].subject == SUBJECT
    assert "Heart pill" in mailer.sent[0].body


async def test_alert_is_pushed_once_without_health_data(runtime, family, push_sender):
    await store_alerts(runtime, family.tablet)

    await deliver_notifications(runtime)
    await deliver_notifications(runtime)

    [push] = push_sender.pushes
    assert (push.tablet_id, push.kind) == (family.tablet.id, "reminder_missed")
    assert "Heart pill" not in str(push.payload)


async def test_failing_push_does_not_stop_the_mail(runtime, family, mailer, push_sender):
    async def fail_to_send(*_):
        raise ConnectionError

    push_sender.send = fail_to_send
    await store_alerts(runtime, family.tablet)

    await deliver_notifications(runtime)

    assert list_subjects(mailer, family.owner) == [SUBJECT]


async def test_delayed_mail_says_when_it_was_true(runtime, family, mailer, clock):
    mailer.is_available = False
    await store_alerts(runtime, family.tablet)
    await deliver_notifications(runtime)
    clock.advance(hours=2)

    mailer.is_available = True
    await deliver_notifications(runtime)

    assert "how things stood on Jan 11 at 9:00 AM EST" in mailer.sent[0].body


async def test_resolution_is_mailed_to_those_who_were_alerted(runtime, family, mailer):
    await store_alerts(runtime, family.tablet)
    await deliver_notifications(runtime)

    await store_resolution(runtime, family.tablet)
    await deliver_notifications(runtime)

    assert list_subjects(mailer, family.caregiver) == [
        SUBJECT,
        "Resolved: Ruth's reminder was marked done",
    ]


async def test_acknowledgement_does_not_cancel_the_first_mail(runtime, client, family, mailer):
    await store_alerts(runtime, family.tablet)
    await acknowledge_newest_alert(client, family.owner)

    await deliver_notifications(runtime)

    assert list_subjects(mailer, family.caregiver) == [SUBJECT]


async def test_muting_a_kind_affects_only_that_account(runtime, client, family, mailer):
    await mute_kinds(client, family.owner, "reminder_missed")
    await store_alerts(runtime, family.tablet)

    await deliver_notifications(runtime)

    assert [mail.to for mail in mailer.sent] == [family.caregiver.row.email]


async def test_muting_a_kind_leaves_the_others_on(runtime, client, family, mailer):
    await mute_kinds(client, family.owner, "battery_low")
    await store_alerts(runtime, family.tablet)

    await deliver_notifications(runtime)

    assert list_subjects(mailer, family.owner) == [SUBJECT]


async def test_preferences_are_replaced(client, family):
    await mute_kinds(client, family.owner, "battery_low")
    await mute_kinds(client, family.owner, "plus_ending", "plus_ending")

    response = await client.get("/alert-preferences", headers=family.owner.headers)

    assert response.json() == {"muted_email_kinds": ["plus_ending"]}


async def test_help_cannot_be_muted(client, family):
    assert (await mute_kinds(client, family.owner, "help")).status_code == 422


def test_every_kind_has_a_subject():
    assert set(SUBJECTS) == set(AlertKind)


@pytest.mark.parametrize(
    ("timezone", "expected_text"),
    [("America/New_York", "12:05 PM EST"), ("Asia/Dubai", "9:05 PM UTC+04")],
)
def test_times_name_the_zone(timezone, expected_text):
    assert format_local_time(datetime(2027, 1, 11, 17, 5, tzinfo=UTC), timezone) == expected_text
