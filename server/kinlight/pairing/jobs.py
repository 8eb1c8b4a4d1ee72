from sqlalchemy import delete

from kinlight.jobs import JobRegistry
from kinlight.pairing.models import Pairing
from kinlight.transaction import Transaction

jobs = JobRegistry()


@jobs.register(interval_s=600)
async def delete_expired_pairings(transaction: Transaction) -> None:
    await transaction.session.execute(delete(Pairing).where(Pairing.expires_at <= transaction.now))
