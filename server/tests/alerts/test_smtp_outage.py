"""Runs the production mailer against a real SMTP server that refuses mail for a while."""

import pytest

from dev.smtp import Inbox, serve_smtp
from kinlight.mail.mailer import SmtpMailer
from tests.alerts.support import deliver_notifications, store_alerts


class UnreliableInbox(Inbox):
    is_available = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if not self.is_available:
            return "421 Service not available"
        return await super().handle_DATA(server, session, envelope)


@pytest.fixture
def inbox():
    return UnreliableInbox()


@pytest.fixture
async def mailer(inbox):
    async with serve_smtp(inbox) as smtp_url:
        yield SmtpMailer(smtp_url, "care@example.com")


async def test_mail_arrives_once_after_a_ten_minute_outage(runtime, family, inbox, clock):
    await store_alerts(runtime, family.tablet)

    for elapsed_s in range(0, 12 * 60, 30):
        inbox.is_available = elapsed_s >= 10 * 60
        await deliver_notifications(runtime)
        clock.advance(seconds=30)

    expected_addresses = sorted([family.owner.row.email, family.caregiver.row.email])
    assert sorted(mail.to for mail in inbox.mails) == expected_addresses


async def test_alert_is_pushed_during_the_outage(runtime, family, push_sender):
    await store_alerts(runtime, family.tablet)

    await deliver_notifications(runtime)

    assert len(push_sender.pushes) == 1
