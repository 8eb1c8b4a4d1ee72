from sqlalchemy import delete

from kinlight.contacts.models import Invitation
from kinlight.jobs import JobRegistry
from kinlight.transaction import Transaction

jobs = JobRegistry()


@jobs.register(interval_s=600)
async def delete_expired_invitations(transaction: Transaction) -> None:
    await transaction.session.execute(
        delete(Invitation).where(Invitation.expires_at <= transaction.now)
    )
