"""Records what happened to an occurrence, from the tablet's reports or from a caregiver."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Date, Uuid, func, literal, select, tuple_

from kinlight.access.service import TabletAccess
from kinlight.database import match_ids
from kinlight.errors import ConflictError, NotFoundError
from kinlight.reminders.alerts import announce_late_answers, update_alerts
from kinlight.reminders.models import (
    OPEN_STATES,
    REPORT_TIMEOUT,
    RESPONSE_TIMEOUT,
    SNOOZE_DURATION,
    EventState,
    MissedReason,
    Reminder,
    ReminderEvent,
    ReminderSource,
)
from kinlight.reminders.recurrence import Occurrence
from kinlight.reminders.schedule import (
    TabletSchedule,
    lock_schedule,
    lock_schedules,
    publish_event_changes,
    publish_revision,
)
from kinlight.reminders.schemas import OccurrenceReport, OccurrenceReportsCreate
from kinlight.reminders.service import get_reminder
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

CLOCK_TOLERANCE = timedelta(minutes=1)
# A wrong tablet clock must not postpone an alert beyond one snooze from now.
MAX_DEADLINE_DELAY = SNOOZE_DURATION + RESPONSE_TIMEOUT + CLOCK_TOLERANCE


# A reminder's ID and a local date.
EventKey = tuple[UUID, date]


@dataclass(frozen=True)
class ReportUpload:
    tablet_id: UUID
    body: OccurrenceReportsCreate


async def record_uploads(transaction: Transaction, uploads: Sequence[ReportUpload]) -> None:
    """Accepts every report, so that a stale one cannot block those behind it on the tablet."""
    tablets = await transaction.session.scalars(
        select(Tablet).where(match_ids(Tablet.id, {upload.tablet_id for upload in uploads}))
    )
    schedules = await lock_schedules(transaction, tablets.all())
    uploads = [upload for upload in uploads if upload.tablet_id in schedules]
    for upload in uploads:
        acknowledge_revision(schedules[upload.tablet_id], upload.body.schedule_revision)

    reminders, reports = await load_reported_reminders(transaction, uploads)
    events = await load_reported_events(transaction, reports)
    open_keys = {key for key, event in events.items() if event.state in OPEN_STATES}
    undone_events = [event for event in events.values() if event.state is not EventState.DONE]
    for report in reports:
        key = (report.reminder_id, report.local_date)
        if key not in events:
            reminder = reminders[report.reminder_id]
            if not is_recordable(reminder, report, transaction.now):
                continue
            occurrence = Occurrence(report.local_date, report.due_at)
            locked = schedules[reminder.tablet_id]
            events[key] = add_event(transaction, locked, reminder, occurrence)
            open_keys.add(key)
        merge_report(events[key], report, transaction.now)

    await close_withdrawn_events(transaction, schedules, reminders, events.values())
    missed_events = [events[key] for key in open_keys if events[key].state is EventState.MISSED]
    await update_alerts(transaction, schedules, missed_events, list(events.values()))
    done_events = [event for event in undone_events if event.state is EventState.DONE]
    await announce_late_answers(transaction, done_events)
    await publish_event_changes(transaction, schedules.keys())


def acknowledge_revision(locked: TabletSchedule, revision: int | None) -> None:
    schedule = locked.schedule
    if revision is not None and schedule.acknowledged_revision < revision <= schedule.revision:
        schedule.acknowledged_revision = revision


async def close_withdrawn_events(
    transaction: Transaction,
    schedules: dict[UUID, TabletSchedule],
    reminders: dict[UUID, Reminder],
    events: Iterable[ReminderEvent],
) -> None:
    """Applies a pause or a deletion to an event that a late report of a snooze has reopened."""
    for event in events:
        if event.state not in OPEN_STATES or event.deadline_at <= transaction.now:
            continue
        locked = schedules[event.tablet_id]
        is_paused = locked.schedule.is_paused(event.local_date)
        if is_paused or not reminders[event.reminder_id].enabled:
            event.state = EventState.PAUSED if is_paused else EventState.CANCELED
            await publish_revision(transaction, locked)


async def load_reported_reminders(
    transaction: Transaction, uploads: Sequence[ReportUpload]
) -> tuple[dict[UUID, Reminder], list[OccurrenceReport]]:
    """Returns the reminders, and those reports whose reminder belongs to the reporting tablet."""
    reminder_ids = {report.reminder_id for upload in uploads for report in upload.body.reports}
    if not reminder_ids:
        return {}, []
    rows = await transaction.session.scalars(
        select(Reminder).where(match_ids(Reminder.id, reminder_ids))
    )
    reminders = {reminder.id: reminder for reminder in rows}
    reports = [
        report
        for upload in uploads
        for report in upload.body.reports
        if (reminder := reminders.get(report.reminder_id))
        and reminder.tablet_id == upload.tablet_id
    ]
    return reminders, reports


async def load_reported_events(
    transaction: Transaction, reports: Sequence[OccurrenceReport]
) -> dict[EventKey, ReminderEvent]:
    if not reports:
        return {}
    keys = select(
        func.unnest(literal([report.reminder_id for report in reports], ARRAY(Uuid))),
        func.unnest(literal([report.local_date for report in reports], ARRAY(Date))),
    )
    events = await transaction.session.scalars(
        select(ReminderEvent).where(
            tuple_(ReminderEvent.reminder_id, ReminderEvent.local_date).in_(keys)
        )
    )
    return {(event.reminder_id, event.local_date): event for event in events}


def is_recordable(reminder: Reminder, report: OccurrenceReport, now: datetime) -> bool:
    """Whether a report creates its event. Done always does, even from an outdated schedule."""
    if report.state == "done":
        return True
    # A prompt that a fast tablet clock showed too early must not use up the occurrence.
    if report.due_at > now + CLOCK_TOLERANCE:
        return False
    is_offline_voice_occurrence = (
        reminder.source is ReminderSource.VOICE
        and reminder.enabled
        and report.local_date == reminder.start_date
    )
    return report.local_date == reminder.next_local_date or is_offline_voice_occurrence


def add_event(
    transaction: Transaction, locked: TabletSchedule, reminder: Reminder, occurrence: Occurrence
) -> ReminderEvent:
    event = ReminderEvent(**locked.build_event_values(reminder, occurrence))
    transaction.session.add(event)
    if occurrence.local_date == reminder.next_local_date:
        series = reminder.get_series(locked.tablet.timezone)
        later = series.iterate_occurrences(occurrence.local_date + timedelta(days=1))
        reminder.set_next_occurrence(next(later, None))
    return event


def merge_report(event: ReminderEvent, report: OccurrenceReport, now: datetime) -> None:
    """Gives the same event for any order or repetition of the same reports."""
    previous_snooze_count = event.snooze_count
    event.snooze_count = max(event.snooze_count, report.snooze_count)
    event.deadline_at = max(event.deadline_at, min(report.deadline_at, now + MAX_DEADLINE_DELAY))
    if event.state is EventState.DONE:
        return
    if report.state == "done":
        set_done(event, min(report.acted_at or now, now))
    elif event.state in (EventState.PAUSED, EventState.CANCELED):
        return
    elif report.state == "missed":
        event.state, event.missed_reason = EventState.MISSED, MissedReason.NO_ANSWER
    elif event.state is EventState.MISSED:
        is_still_prompting = now < event.deadline_at + REPORT_TIMEOUT
        if event.missed_reason is MissedReason.NOT_CONFIRMED and is_still_prompting:
            event.state, event.missed_reason = EventState(report.state), None
    elif report.snooze_count > previous_snooze_count or (
        # At one snooze count, "shown" follows "snoozed".
        report.snooze_count == previous_snooze_count and report.state == "shown"
    ):
        event.state = EventState(report.state)


def set_done(event: ReminderEvent, acted_at: datetime) -> None:
    event.state, event.missed_reason, event.acted_at = EventState.DONE, None, acted_at


async def mark_occurrence_done(
    transaction: Transaction, access: TabletAccess, reminder_id: UUID, local_date: date
) -> None:
    locked = await lock_schedule(transaction, access.tablet)
    reminder = await get_reminder(transaction, access.tablet, reminder_id, includes_deleted=True)
    event = await transaction.session.scalar(
        select(ReminderEvent).filter_by(reminder_id=reminder.id, local_date=local_date)
    )
    if event is None:
        occurrence = locked.find_remaining(reminder, local_date)
        if occurrence is None:
            raise NotFoundError("Occurrence")
        if local_date > locked.get_local_date(transaction.now):
            raise ConflictError("occurrence_not_due", f"local_date {local_date} is in the future")
        event = add_event(transaction, locked, reminder, occurrence)
    if event.state is EventState.DONE:
        return
    set_done(event, transaction.now)
    event.is_done_by_caregiver, event.done_by = True, access.require_account().id
    await update_alerts(transaction, {access.tablet.id: locked}, changed_events=[event])
    await publish_revision(transaction, locked)
