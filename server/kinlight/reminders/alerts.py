from collections.abc import Sequence
from uuid import UUID

from kinlight.reminders.models import ReminderEvent
from kinlight.reminders.schedule import TabletSchedule
from kinlight.transaction import Transaction


async def update_alerts(
    transaction: Transaction,
    schedules: dict[UUID, TabletSchedule],
    missed_events: Sequence[ReminderEvent] = (),
    changed_events: Sequence[ReminderEvent] = (),
) -> None:
    """Raises alerts for `missed_events`, and updates or resolves those of `changed_events`."""
