"""Read models: recorded events, joined with the occurrences that have none yet."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from kinlight.accounts.models import Account
from kinlight.reminders.models import Reminder, ReminderEvent
from kinlight.reminders.recurrence import to_local_date
from kinlight.reminders.schedule import get_reminder_content, is_in_tier, load_schedule
from kinlight.reminders.schemas import (
    OccurrenceRead,
    OccurrenceTimeRead,
    ReminderScheduleRead,
    ReminderStatusRead,
    ScheduledReminderRead,
)
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

SCHEDULE_LOOKBACK = timedelta(days=2)
SCHEDULE_LOOKAHEAD = timedelta(days=90)
ENDED_REMINDER_VISIBILITY = timedelta(days=30)


async def list_reminders(transaction: Transaction, tablet: Tablet) -> Sequence[Reminder]:
    today = to_local_date(transaction.now, tablet.timezone)
    reminders = await transaction.session.scalars(
        select(Reminder)
        .where(
            Reminder.tablet_id == tablet.id,
            Reminder.deleted_at.is_(None),
            or_(
                Reminder.next_due_at.is_not(None),
                Reminder.last_date >= today - ENDED_REMINDER_VISIBILITY,
            ),
        )
        .order_by(Reminder.time_local, Reminder.title, Reminder.id)
    )
    return reminders.all()


async def list_events(
    transaction: Transaction, tablet_id: UUID, *conditions: ColumnElement[bool]
) -> list[OccurrenceRead]:
    rows = await transaction.session.execute(
        select(ReminderEvent, Account.display_name)
        .outerjoin(Account, Account.id == ReminderEvent.done_by)
        .where(ReminderEvent.tablet_id == tablet_id, *conditions)
        .order_by(ReminderEvent.due_at, ReminderEvent.title)
    )
    return [convert_event(event, display_name) for event, display_name in rows]


def get_caregiver_name(display_name: str | None) -> str:
    """`display_name` is None once the account has been deleted."""
    return display_name or "A caregiver"


def convert_event(event: ReminderEvent, display_name: str | None) -> OccurrenceRead:
    occurrence = OccurrenceRead.model_validate(event)
    if event.is_done_by_caregiver:
        occurrence.done_by_name = get_caregiver_name(display_name)
    return occurrence


async def list_day_occurrences(
    transaction: Transaction, tablet: Tablet, local_date: date
) -> list[OccurrenceRead]:
    state = await load_schedule(transaction, tablet)
    # Reminders are read before events, so that one coming due in between is in at least one.
    reminders = await list_reminders(transaction, tablet)
    occurrences = await list_events(transaction, tablet.id, ReminderEvent.local_date == local_date)
    recorded_ids = {occurrence.reminder_id for occurrence in occurrences}
    for reminder in reminders:
        remaining = state.find_remaining(reminder, local_date)
        if reminder.id in recorded_ids or not remaining:
            continue
        if is_in_tier(tablet, reminder.kind, remaining.due_at):
            event = ReminderEvent(**state.build_event_values(reminder, remaining))
            occurrences.append(OccurrenceRead.model_validate(event))
    return sorted(occurrences, key=lambda occurrence: (occurrence.due_at, occurrence.title))


async def get_schedule(transaction: Transaction, tablet: Tablet) -> ReminderScheduleRead:
    # The revision is read first, so that it is never newer than the content it labels.
    state = await load_schedule(transaction, tablet)
    today = state.get_local_date(transaction.now)
    start_date = today - SCHEDULE_LOOKBACK
    reminders = await list_reminders(transaction, tablet)
    events = await list_events(transaction, tablet.id, ReminderEvent.local_date >= start_date)
    event_keys = {(event.reminder_id, event.local_date) for event in events}
    scheduled_reminders = [
        ScheduledReminderRead(
            id=reminder.id,
            occurrences=[
                OccurrenceTimeRead.model_validate(occurrence)
                for occurrence in state.iterate_remaining(reminder, today + SCHEDULE_LOOKAHEAD)
                if occurrence.local_date >= start_date
                and (reminder.id, occurrence.local_date) not in event_keys
                and not state.schedule.is_paused(occurrence.local_date)
                and is_in_tier(tablet, reminder.kind, occurrence.due_at)
            ],
            **get_reminder_content(reminder),
        )
        for reminder in reminders
        if reminder.next_due_at
    ]
    return ReminderScheduleRead(
        revision=state.schedule.revision,
        start_date=start_date,
        resume_date=state.schedule.resume_date,
        events=events,
        reminders=scheduled_reminders,
    )


async def get_status(transaction: Transaction, tablet: Tablet) -> ReminderStatusRead:
    state = await load_schedule(transaction, tablet)
    schedule = state.schedule
    is_paused = schedule.is_paused(state.get_local_date(transaction.now))
    return ReminderStatusRead(
        is_tablet_synced=tablet.paired_at is not None
        and schedule.acknowledged_revision == schedule.revision,
        resume_date=schedule.resume_date if is_paused else None,
    )
