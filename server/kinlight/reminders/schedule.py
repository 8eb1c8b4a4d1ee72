"""Turns due occurrences into events, under the lock of each tablet's schedule."""

from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from kinlight.access.rules import Action, Feature, has_feature
from kinlight.database import match_ids
from kinlight.errors import NotFoundError
from kinlight.realtime.emit import publish_change, publish_changes
from kinlight.reminders.models import (
    RESPONSE_TIMEOUT,
    EventState,
    Reminder,
    ReminderEvent,
    ReminderKind,
    ReminderSchedule,
)
from kinlight.reminders.recurrence import Occurrence, to_local_date
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

REMINDERS_RESOURCE = "reminders"
SCHEDULE_RESOURCE = "reminder-schedule"


@dataclass(frozen=True)
class TabletSchedule:
    tablet: Tablet
    schedule: ReminderSchedule

    def get_local_date(self, instant: datetime) -> date:
        return to_local_date(instant, self.tablet.timezone)

    def iterate_remaining(
        self, reminder: Reminder, last_date: date = date.max
    ) -> Iterator[Occurrence]:
        """Yields the reminder's next occurrence and those after it, through `last_date`."""
        first = reminder.get_next_occurrence()
        if first and first.local_date <= last_date:
            yield first
            series = reminder.get_series(self.tablet.timezone)
            yield from series.iterate_occurrences(first.local_date + timedelta(days=1), last_date)

    def find_remaining(self, reminder: Reminder, local_date: date) -> Occurrence | None:
        first = reminder.get_next_occurrence()
        if first is None or local_date < first.local_date:
            return None
        if local_date == first.local_date:
            return first
        series = reminder.get_series(self.tablet.timezone)
        return next(series.iterate_occurrences(local_date, local_date), None)

    def build_event_values(self, reminder: Reminder, occurrence: Occurrence) -> dict[str, Any]:
        is_paused = self.schedule.is_paused(occurrence.local_date)
        return {
            "reminder_id": reminder.id,
            "tablet_id": reminder.tablet_id,
            "local_date": occurrence.local_date,
            "due_at": occurrence.due_at,
            "deadline_at": occurrence.due_at + RESPONSE_TIMEOUT,
            "state": EventState.PAUSED if is_paused else EventState.PENDING,
            "snooze_count": 0,
            "is_tablet_unlinked": False,
            **get_reminder_content(reminder),
        }


def is_in_tier(tablet: Tablet, kind: ReminderKind, at: datetime) -> bool:
    return kind is not ReminderKind.CHECKIN or has_feature(tablet, Feature.CHECK_INS, at)


def get_reminder_content(reminder: Reminder) -> dict[str, Any]:
    return {name: getattr(reminder, name) for name in ("kind", "title", "speak_text", "questions")}


async def load_schedule(transaction: Transaction, tablet: Tablet) -> TabletSchedule:
    schedule = await transaction.session.get(ReminderSchedule, tablet.id)
    empty_schedule = ReminderSchedule(tablet_id=tablet.id, revision=0, acknowledged_revision=0)
    return TabletSchedule(tablet, schedule or empty_schedule)


async def lock_schedule(transaction: Transaction, tablet: Tablet) -> TabletSchedule:
    if locked := (await lock_schedules(transaction, [tablet])).get(tablet.id):
        return locked
    raise NotFoundError("Tablet")


async def lock_schedules(
    transaction: Transaction, tablets: Iterable[Tablet]
) -> dict[UUID, TabletSchedule]:
    """Locks each schedule and records what is already due, so that no change rewrites the past.

    Leaves out a tablet that has been deleted. The fixed order keeps two calls from deadlocking.
    """
    tablets_by_id = {tablet.id: tablet for tablet in tablets}
    await transaction.session.execute(
        insert(ReminderSchedule)
        .from_select(
            ["tablet_id"],
            select(Tablet.id).where(match_ids(Tablet.id, tablets_by_id)).order_by(Tablet.id),
        )
        .on_conflict_do_nothing()
    )
    rows = await transaction.session.scalars(
        select(ReminderSchedule)
        .where(match_ids(ReminderSchedule.tablet_id, tablets_by_id))
        .order_by(ReminderSchedule.tablet_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    schedules = {row.tablet_id: TabletSchedule(tablets_by_id[row.tablet_id], row) for row in rows}
    await create_due_events(transaction, schedules)
    return schedules


async def claim_schedules(
    transaction: Transaction, tablet_ids: Select[UUID], limit: int
) -> dict[UUID, TabletSchedule]:
    """Locks up to `limit` of the schedules that no other transaction holds."""
    rows = await transaction.session.execute(
        select(Tablet, ReminderSchedule)
        .join(ReminderSchedule)
        .where(ReminderSchedule.tablet_id.in_(tablet_ids))
        .limit(limit)
        .with_for_update(of=ReminderSchedule, skip_locked=True)
    )
    return {tablet.id: TabletSchedule(tablet, schedule) for tablet, schedule in rows}


async def create_due_events(
    transaction: Transaction, schedules: dict[UUID, TabletSchedule]
) -> None:
    reminders = await transaction.session.scalars(
        select(Reminder).where(
            match_ids(Reminder.tablet_id, schedules), Reminder.next_due_at <= transaction.now
        )
    )
    event_values = []
    for reminder in reminders:
        locked = schedules[reminder.tablet_id]
        next_occurrence = None
        for occurrence in locked.iterate_remaining(reminder):
            if occurrence.due_at > transaction.now:
                next_occurrence = occurrence
                break
            if is_in_tier(locked.tablet, reminder.kind, occurrence.due_at):
                event_values.append(locked.build_event_values(reminder, occurrence))
        reminder.set_next_occurrence(next_occurrence)
    if event_values:
        await transaction.session.execute(
            insert(ReminderEvent).on_conflict_do_nothing(), event_values
        )
        await publish_event_changes(transaction, {values["tablet_id"] for values in event_values})


async def publish_event_changes(transaction: Transaction, tablet_ids: Collection[UUID]) -> None:
    await publish_changes(transaction, REMINDERS_RESOURCE, tablet_ids, Action.VIEW_HISTORY)


async def publish_revision(transaction: Transaction, locked: TabletSchedule) -> None:
    """Starts a new revision, which the tablet fetches and then acknowledges."""
    locked.schedule.revision += 1
    await publish_change(transaction, SCHEDULE_RESOURCE, locked.tablet.id, Action.REPORT_REMINDERS)
    await publish_event_changes(transaction, [locked.tablet.id])
