from sqlalchemy import exists, select

from kinlight.pairing.models import Pairing
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction


async def is_pairing_secret_active(transaction: Transaction, secret_hash: str) -> bool:
    """Whether the secret awaits a claim, or has been claimed and can still yield a token."""
    is_pending = exists().where(
        Pairing.secret_hash == secret_hash, Pairing.expires_at > transaction.now
    )
    is_claimed = exists().where(Tablet.pairing_secret == secret_hash)
    return bool(await transaction.session.scalar(select(is_pending | is_claimed)))
