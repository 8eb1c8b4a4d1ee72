from uuid import UUID

from kinlight.errors import NotFoundError
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction


async def lock_tablet(transaction: Transaction, tablet_id: UUID) -> Tablet:
    """Lock the row until the transaction ends, without blocking inserts that reference it."""
    tablet = await transaction.session.get(Tablet, tablet_id, with_for_update={"key_share": True})
    if tablet is None:
        raise NotFoundError(f"Tablet {tablet_id}")
    return tablet
