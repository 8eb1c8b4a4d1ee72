from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction


async def reschedule_tablet_reminders(transaction: Transaction, tablet: Tablet) -> None:
    """Recompute the schedule after a change to the tablet's time zone, tier or device."""
