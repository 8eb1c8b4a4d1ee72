from sqlalchemy import delete

from kinlight.auth.models import SignInCode
from kinlight.jobs import JobRegistry
from kinlight.transaction import Transaction

jobs = JobRegistry()


@jobs.register(interval_s=600)
async def delete_expired_sign_in_codes(transaction: Transaction) -> None:
    await transaction.session.execute(
        delete(SignInCode).where(SignInCode.expires_at <= transaction.now)
    )
