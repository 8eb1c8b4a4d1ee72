from sqlalchemy import select, update

from kinlight.access.rules import Action
from kinlight.jobs import JobRegistry
from kinlight.realtime.emit import publish_changes
from kinlight.tablets.models import PRESENCE_TIMEOUT, Tablet
from kinlight.transaction import Transaction

jobs = JobRegistry()


@jobs.register(interval_s=10)
async def mark_silent_tablets_offline(transaction: Transaction) -> None:
    silent_ids = (
        select(Tablet.id)
        .where(
            Tablet.socket_id.is_not(None),
            Tablet.last_seen_at <= transaction.now - PRESENCE_TIMEOUT,
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    tablet_ids = await transaction.session.scalars(
        update(Tablet).where(Tablet.id.in_(silent_ids)).values(socket_id=None).returning(Tablet.id)
    )
    await publish_changes(transaction, "tablets", list(tablet_ids), Action.CALL_TABLET)
