import asyncio
import logging
from datetime import timedelta

from sqlalchemy import select

from kinlight.jobs import JobRegistry
from kinlight.mail.mailer import Mail, MailDeliveryError, Mailer
from kinlight.mail.models import OutboxMail
from kinlight.transaction import Transaction

logger = logging.getLogger(__name__)
jobs = JobRegistry()

BATCH_SIZE = 10
MAX_RETRY_DELAY_S = 60
RETRY_PERIOD = timedelta(days=3)


async def attempt_delivery(mailer: Mailer, row: OutboxMail) -> MailDeliveryError | None:
    try:
        await mailer.send_mail(Mail(row.recipient, row.subject, row.body))
    except MailDeliveryError as error:
        logger.warning("Outbox mail %s, attempt %d: %s", row.id, row.attempt_count + 1, error)
        return error
    except Exception as error:
        # Raising would roll back the batch, and so repeat the mails that were delivered.
        logger.exception("Outbox mail %s failed unexpectedly", row.id)
        return MailDeliveryError(type(error).__name__)
    return None


@jobs.register(interval_s=1)
async def deliver_outbox_mails(transaction: Transaction) -> bool:
    """Deliver at least once: a crash between the send and the commit repeats the batch."""
    rows = list(
        await transaction.session.scalars(
            select(OutboxMail)
            .where(OutboxMail.next_attempt_at <= transaction.now)
            .order_by(OutboxMail.is_urgent.desc(), OutboxMail.next_attempt_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
    )
    mailer = transaction.services.mailer
    errors = await asyncio.gather(*(attempt_delivery(mailer, row) for row in rows))
    for row, error in zip(rows, errors, strict=True):
        if error is None or error.is_permanent or transaction.now - row.created_at > RETRY_PERIOD:
            await transaction.session.delete(row)
        else:
            row.attempt_count += 1
            delay_s = min(2**row.attempt_count, MAX_RETRY_DELAY_S)
            row.next_attempt_at = transaction.now + timedelta(seconds=delay_s)
    return len(rows) == BATCH_SIZE and not all(errors)
