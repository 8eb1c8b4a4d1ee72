"""Validates a reminder's definition and finds its next occurrence."""

from datetime import date, time, timedelta

from anyio import to_thread
from sqlalchemy import exists, func, select

from kinlight.errors import ConflictError, InvalidFieldsError
from kinlight.reminders.models import (
    CheckInQuestion,
    Reminder,
    ReminderEvent,
    ReminderKind,
)
from kinlight.reminders.recurrence import Series, build_series
from kinlight.reminders.rrule_parser import RecurrenceError
from kinlight.reminders.schedule import (
    TabletSchedule,
)
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

# Keeps the tablet's 90-day schedule within one AsyncStorage value on Android.
MAX_ACTIVE_REMINDER_COUNT = 200


def validate_series(rule: str, start_date: date, time_local: time, timezone: str) -> Series:
    try:
        return build_series(rule, start_date, time_local, timezone)
    except RecurrenceError as error:
        raise InvalidFieldsError({"rrule": str(error)}) from error


async def apply_definition(
    transaction: Transaction, locked: TabletSchedule, reminder: Reminder
) -> None:
    """Validates the fields that a client set, and derives the other columns from them."""
    if reminder.kind is not ReminderKind.CHECKIN:
        reminder.questions = None
    elif reminder.questions == []:
        raise InvalidFieldsError({"questions": "Choose at least one question."})
    else:
        selected = reminder.questions or list(CheckInQuestion)
        reminder.questions = [question for question in CheckInQuestion if question in selected]
    # Resolving a large COUNT walks up to 200 years, which would stall every other request.
    series = await to_thread.run_sync(
        validate_series,
        reminder.rrule,
        reminder.start_date,
        reminder.time_local,
        locked.tablet.timezone,
    )
    reminder.last_date = series.last_date
    await reschedule_reminder(transaction, locked, reminder)


async def reschedule_reminder(
    transaction: Transaction, locked: TabletSchedule, reminder: Reminder
) -> None:
    """Sets the next occurrence. It never repeats a finished one or drops an awaited one."""
    if not reminder.enabled:
        reminder.set_next_occurrence(None)
        return
    series = reminder.get_series(locked.tablet.timezone)
    if awaited := reminder.get_next_occurrence():
        moved = next(series.iterate_occurrences(awaited.local_date, awaited.local_date), None)
        if moved and moved.due_at <= transaction.now:
            return
    yesterday = locked.get_local_date(transaction.now) - timedelta(days=1)
    event_dates = set(
        await transaction.session.scalars(
            select(ReminderEvent.local_date).where(
                ReminderEvent.reminder_id == reminder.id, ReminderEvent.local_date >= yesterday
            )
        )
    )
    upcoming = series.iterate_after(transaction.now)
    reminder.set_next_occurrence(
        next((item for item in upcoming if item.local_date not in event_dates), None)
    )


async def require_occurrence(transaction: Transaction, reminder: Reminder) -> None:
    """Refuses an enabled reminder that has neither occurred nor will."""
    if not reminder.enabled or reminder.next_due_at:
        return
    has_occurred = exists().where(
        ReminderEvent.reminder_id == reminder.id, ReminderEvent.local_date >= reminder.start_date
    )
    if not await transaction.session.scalar(select(has_occurred)):
        raise InvalidFieldsError(
            {"time_local": "That time has already passed. Choose a later one."}
        )


async def require_capacity(transaction: Transaction, tablet: Tablet) -> None:
    active_count = await transaction.session.scalar(
        select(func.count(Reminder.next_due_at)).where(Reminder.tablet_id == tablet.id)
    )
    if (active_count or 0) > MAX_ACTIVE_REMINDER_COUNT:
        raise ConflictError(
            "too_many_reminders",
            f"A tablet can have at most {MAX_ACTIVE_REMINDER_COUNT} active reminders",
        )
