from datetime import timedelta

from sqlalchemy import select, update

from kinlight.database import match_ids
from kinlight.jobs import JobRegistry
from kinlight.reminders.alerts import update_alerts
from kinlight.reminders.backlog import match_awaited_events
from kinlight.reminders.models import (
    IS_EVENT_OPEN,
    REPORT_TIMEOUT,
    EventState,
    MissedReason,
    Reminder,
    ReminderEvent,
)
from kinlight.reminders.schedule import claim_schedules, create_due_events, publish_event_changes
from kinlight.transaction import Transaction

# A batch holds the event loop and its tablets' locks, so this one is small: reports are arriving.
DUE_BATCH_SIZE = 500
# Large, since the e-mails of one batch's alerts compete with the next batch.
OVERDUE_BATCH_SIZE = 10_000
# After a restart, tablets need this long to reconnect and report what was answered meanwhile.
STARTUP_GRACE_PERIOD = timedelta(seconds=30)

jobs = JobRegistry()


@jobs.register(interval_s=1)
async def record_due_occurrences(transaction: Transaction) -> bool:
    tablet_ids = select(Reminder.tablet_id).where(Reminder.next_due_at <= transaction.now)
    schedules = await claim_schedules(transaction, tablet_ids, DUE_BATCH_SIZE)
    if schedules:
        await create_due_events(transaction, schedules)
    return len(schedules) == DUE_BATCH_SIZE


@jobs.register(interval_s=0.5)
async def mark_overdue_events_missed(transaction: Transaction) -> bool:
    if timedelta() <= transaction.now - transaction.runtime.available_since < STARTUP_GRACE_PERIOD:
        return False
    is_overdue = IS_EVENT_OPEN & (ReminderEvent.deadline_at <= transaction.now - REPORT_TIMEOUT)
    tablet_ids = select(ReminderEvent.tablet_id).where(
        is_overdue, ~match_awaited_events(transaction)
    )
    schedules = await claim_schedules(transaction, tablet_ids, OVERDUE_BATCH_SIZE)
    if not schedules:
        return False
    unlinked_ids = [id_ for id_, locked in schedules.items() if locked.tablet.paired_at is None]
    events = await transaction.session.scalars(
        update(ReminderEvent)
        .where(match_ids(ReminderEvent.tablet_id, schedules), is_overdue)
        .values(
            state=EventState.MISSED,
            missed_reason=MissedReason.NOT_CONFIRMED,
            is_tablet_unlinked=match_ids(ReminderEvent.tablet_id, unlinked_ids),
        )
        .returning(ReminderEvent)
    )
    await update_alerts(transaction, schedules, events.all())
    await publish_event_changes(transaction, schedules.keys())
    return len(schedules) == OVERDUE_BATCH_SIZE
