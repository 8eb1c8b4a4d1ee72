from datetime import datetime, timedelta
from uuid import UUID

from kinlight.access.rules import Action
from kinlight.realtime.emit import publish_change
from kinlight.reminders import service as reminders_service
from kinlight.tablets.locking import lock_tablet
from kinlight.tablets.models import Tablet, Tier
from kinlight.transaction import Transaction


async def set_tier(
    transaction: Transaction, tablet: Tablet, tier: Tier, plus_expires_at: datetime | None
) -> None:
    tablet.tier = tier
    tablet.plus_expires_at = plus_expires_at
    await reminders_service.reschedule_tablet_reminders(transaction, tablet)
    await publish_change(transaction, "tablets", tablet.id, Action.VIEW_TABLET)
    await publish_change(transaction, "meetings", tablet.id, Action.VIEW_MEETINGS)


async def grant_plus(transaction: Transaction, tablet_id: UUID, duration: timedelta) -> datetime:
    """Add `duration` to the Plus time that remains, and return the new expiry."""
    tablet = await lock_tablet(transaction, tablet_id)
    starts_at = transaction.now
    if tablet.get_effective_tier(starts_at) is Tier.PLUS and tablet.plus_expires_at is not None:
        starts_at = tablet.plus_expires_at
    await set_tier(transaction, tablet, Tier.PLUS, starts_at + duration)
    return starts_at + duration
