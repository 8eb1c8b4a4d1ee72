import asyncio

import pytest

from dev.smtp import Inbox, serve_smtp
from kinlight.mail.jobs import deliver_outbox_mails
from kinlight.mail.mailer import Mail, MailDeliveryError, SmtpMailer
from kinlight.mail.models import OutboxMail
from kinlight.mail.outbox import QueuedMail, enqueue_mails
from kinlight.transaction import open_transaction

SENDER = "Kinlight <care@example.com>"
MAIL = Mail("dana@example.com", "José needs help", "Zoë said:\n.\nhello\n")


class RefusingInbox(Inbox):
    def __init__(self, reply):
        super().__init__()
        self._reply = reply

    async def handle_RCPT(self, *_):  # noqa: N802
        return self._reply


async def send_over_smtp(inbox, mail):
    async with serve_smtp(inbox) as smtp_url:
        await SmtpMailer(smtp_url, SENDER).send_mail(mail)
    return list(inbox.mails)


@pytest.fixture
def enqueue_subjects(runtime):
    async def enqueue_subjects(*subjects, is_urgent=False):
        mails = [QueuedMail(MAIL.to, subject, "Body", is_urgent=is_urgent) for subject in subjects]
        async with open_transaction(runtime) as transaction:
            await enqueue_mails(transaction, mails)

    return enqueue_subjects


async def test_mail_arrives_intact_over_smtp():
    assert await send_over_smtp(Inbox(), MAIL) == [MAIL]


async def test_line_break_in_a_subject_adds_no_header():
    [mail] = await send_over_smtp(Inbox(), Mail(MAIL.to, "Hi\r\nBcc: other@example.com", ""))

    assert mail.subject == "Hi Bcc: other@example.com"


async def test_encoded_word_in_a_subject_is_not_decoded():
    subject = "=?utf-8?q?Hi=0ABcc:_other@example.com?= invited you"

    [mail] = await send_over_smtp(Inbox(), Mail(MAIL.to, subject, ""))

    assert mail.subject == "= ?utf-8?q?Hi=0ABcc:_other@example.com?= invited you"


async def test_unexpected_failure_of_one_mail_does_not_repeat_the_others(
    mailer, monkeypatch, run_job, enqueue_subjects
):
    async def send_mail(mail):
        if mail.subject == "Malformed":
            raise ValueError("header cannot be serialized")
        mailer.sent.append(mail)

    monkeypatch.setattr(mailer, "send_mail", send_mail)
    await enqueue_subjects("Malformed", "Alert")

    for _ in range(2):
        await run_job(deliver_outbox_mails)

    assert [mail.subject for mail in mailer.sent] == ["Alert"]


@pytest.mark.parametrize(
    ("reply", "is_permanent"),
    [
        ("550 5.1.1 User unknown", True),
        ("450 Busy", False),
        ("530 Authentication required", False),
        ("554 5.7.1 Relay access denied", False),
        ("550 relay not permitted", False),
        ("550 5.7.1 Client host blocked", False),
    ],
)
async def test_only_a_bad_address_is_a_permanent_failure(reply, is_permanent):
    with pytest.raises(MailDeliveryError) as caught:
        await send_over_smtp(RefusingInbox(reply), MAIL)

    assert caught.value.is_permanent is is_permanent


async def test_unreachable_smtp_server_is_a_temporary_failure(config):
    with pytest.raises(MailDeliveryError) as caught:
        await SmtpMailer(config.smtp_url, SENDER).send_mail(MAIL)

    assert not caught.value.is_permanent


async def test_mail_is_sent_within_a_minute_of_an_outage_ending(
    clock, mailer, run_job, enqueue_subjects
):
    await enqueue_subjects("Alert")
    mailer.is_available = False
    for _ in range(10):
        await run_job(deliver_outbox_mails)
        clock.advance(minutes=1)
    mailer.is_available = True

    await run_job(deliver_outbox_mails)

    assert [mail.subject for mail in mailer.sent] == ["Alert"]


async def test_mail_is_dropped_after_three_days(builder, clock, mailer, run_job, enqueue_subjects):
    await enqueue_subjects("Alert")
    mailer.is_available = False
    clock.advance(days=3, seconds=1)

    await run_job(deliver_outbox_mails)

    assert await builder.list_rows(OutboxMail) == []


async def test_concurrent_jobs_send_each_mail_once(mailer, run_job, enqueue_subjects):
    subjects = [f"Alert {index:02}" for index in range(35)]
    await enqueue_subjects(*subjects)

    await asyncio.gather(*(run_job(deliver_outbox_mails) for _ in range(3)))

    assert sorted(mail.subject for mail in mailer.sent) == subjects


async def test_urgent_mail_precedes_a_backlog(clock, mailer, run_job, enqueue_subjects):
    await enqueue_subjects(*["Routine"] * 30)
    clock.advance(seconds=1)
    await enqueue_subjects("Help", is_urgent=True)

    await run_job(deliver_outbox_mails)

    assert mailer.sent[0].subject == "Help"
