from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import insert

from kinlight.mail.mailer import Mail
from kinlight.mail.models import OutboxMail
from kinlight.transaction import Transaction


@dataclass(frozen=True)
class QueuedMail(Mail):
    # Deleting this tablet discards the mail if it has not been sent.
    tablet_id: UUID | None = None
    # Urgent mail is sent before any backlog.
    is_urgent: bool = False


async def enqueue_mails(transaction: Transaction, mails: Sequence[QueuedMail]) -> None:
    """Store `mails` in the current transaction; a job delivers them with retries."""
    rows = [
        {
            "tablet_id": mail.tablet_id,
            "recipient": mail.to,
            "subject": mail.subject,
            "body": mail.body,
            "is_urgent": mail.is_urgent,
            "created_at": transaction.now,
            "next_attempt_at": transaction.now,
        }
        for mail in mails
    ]
    if rows:
        await transaction.session.execute(insert(OutboxMail), rows)
