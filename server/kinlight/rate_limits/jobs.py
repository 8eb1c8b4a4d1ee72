from sqlalchemy import delete

from kinlight.jobs import JobRegistry
from kinlight.rate_limits.models import RateLimitCounter
from kinlight.transaction import Transaction

jobs = JobRegistry()


@jobs.register(interval_s=600)
async def delete_expired_counters(transaction: Transaction) -> None:
    await transaction.session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= transaction.now)
    )
