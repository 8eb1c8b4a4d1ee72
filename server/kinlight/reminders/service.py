"""Changes to a tablet's reminders and to its pause."""

from datetime import date, timedelta
from itertools import islice
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update

from kinlight.access.rules import Feature
from kinlight.access.service import TabletAccess
from kinlight.errors import ForbiddenError, InvalidFieldsError, NotFoundError
from kinlight.reminders.definition import (
    apply_definition,
    require_capacity,
    require_occurrence,
    reschedule_reminder,
    validate_series,
)
from kinlight.reminders.models import (
    IS_EVENT_OPEN,
    EventState,
    Reminder,
    ReminderEvent,
    ReminderKind,
    ReminderSource,
)
from kinlight.reminders.schedule import (
    TabletSchedule,
    get_reminder_content,
    is_in_tier,
    lock_schedule,
    publish_revision,
)
from kinlight.reminders.schemas import (
    ReminderCreate,
    ReminderPreviewCreate,
    ReminderPreviewRead,
    ReminderUpdate,
)
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

MAX_PAUSE_DURATION = timedelta(days=366)


def preview_reminder(body: ReminderPreviewCreate) -> ReminderPreviewRead:
    series = validate_series(body.rrule, body.start_date, body.time_local, body.timezone)
    occurrences = (
        series.iterate_after(body.starts_after)
        if body.starts_after
        else series.iterate_occurrences(body.start_date)
    )
    instants = [item.due_at for item in islice(occurrences, body.occurrence_count)]
    return ReminderPreviewRead(occurrences=instants)


async def create_reminder(
    transaction: Transaction, access: TabletAccess, body: ReminderCreate
) -> Reminder:
    if access.account is None:
        access.require_feature(Feature.VOICE)
        if body.kind is not ReminderKind.ROUTINE:
            raise ForbiddenError(f"A device can create only kind routine, got {body.kind}")
    if body.kind is ReminderKind.CHECKIN:
        access.require_feature(Feature.CHECK_INS)
    locked = await lock_schedule(transaction, access.tablet)
    if body.id and (existing := await transaction.session.get(Reminder, body.id)):
        if existing.tablet_id != access.tablet.id:
            raise NotFoundError("Reminder")
        if access.account is None or existing.deleted_at:
            return existing
        # After a lost reply, the caregiver may have edited the form before saving it again.
        changes = ReminderUpdate(**body.model_dump(exclude={"id"}, exclude_none=True))
        return await update_reminder(transaction, access, existing.id, changes)

    reminder = Reminder(
        **body.model_dump(exclude={"id", "start_date"}),
        id=body.id or uuid4(),
        tablet_id=access.tablet.id,
        start_date=body.start_date or locked.get_local_date(transaction.now),
        created_by=access.account.id if access.account else None,
        source=ReminderSource.CAREGIVER if access.account else ReminderSource.VOICE,
    )
    await apply_definition(transaction, locked, reminder)
    # A voice reminder that was made offline can arrive after its only occurrence.
    if access.account:
        await require_occurrence(transaction, reminder)
    transaction.session.add(reminder)
    await require_capacity(transaction, access.tablet)
    await publish_revision(transaction, locked)
    return reminder


async def update_reminder(
    transaction: Transaction, access: TabletAccess, reminder_id: UUID, body: ReminderUpdate
) -> Reminder:
    locked = await lock_schedule(transaction, access.tablet)
    reminder = await get_reminder(transaction, access.tablet, reminder_id)
    if body.kind is ReminderKind.CHECKIN and reminder.kind is not ReminderKind.CHECKIN:
        access.require_feature(Feature.CHECK_INS)
    body.apply_to(reminder)
    await apply_definition(transaction, locked, reminder)
    await require_occurrence(transaction, reminder)
    await require_capacity(transaction, access.tablet)
    # An occurrence that is still prompting takes corrected instructions; a finished one does not.
    values = get_reminder_content(reminder) if reminder.enabled else {"state": EventState.CANCELED}
    await update_open_events(
        transaction, locked, ReminderEvent.reminder_id == reminder.id, **values
    )
    await publish_revision(transaction, locked)
    return reminder


async def delete_reminder(transaction: Transaction, tablet: Tablet, reminder_id: UUID) -> None:
    locked = await lock_schedule(transaction, tablet)
    reminder = await get_reminder(transaction, tablet, reminder_id, includes_deleted=True)
    if reminder.deleted_at:
        return
    reminder.deleted_at = transaction.now
    reminder.enabled = False
    reminder.set_next_occurrence(None)
    await update_open_events(
        transaction, locked, ReminderEvent.reminder_id == reminder.id, state=EventState.CANCELED
    )
    await publish_revision(transaction, locked)


async def update_pause(transaction: Transaction, tablet: Tablet, resume_date: date | None) -> None:
    locked = await lock_schedule(transaction, tablet)
    if resume_date:
        today = locked.get_local_date(transaction.now)
        if not today < resume_date <= today + MAX_PAUSE_DURATION:
            raise InvalidFieldsError({"resume_date": "Choose a date from tomorrow to a year away."})
        await update_open_events(transaction, locked, state=EventState.PAUSED)
    locked.schedule.resume_date = resume_date
    await publish_revision(transaction, locked)


async def reschedule_tablet_reminders(transaction: Transaction, tablet: Tablet) -> None:
    """Recompute the schedule after a change to the tablet's time zone, tier or device."""
    locked = await lock_schedule(transaction, tablet)
    reminders = await transaction.session.scalars(
        select(Reminder).where(Reminder.tablet_id == tablet.id, Reminder.next_due_at.is_not(None))
    )
    for reminder in reminders.all():
        await reschedule_reminder(transaction, locked, reminder)
    if not is_in_tier(tablet, ReminderKind.CHECKIN, transaction.now):
        is_check_in = ReminderEvent.kind == ReminderKind.CHECKIN
        await update_open_events(transaction, locked, is_check_in, state=EventState.CANCELED)
    await publish_revision(transaction, locked)


async def get_reminder(
    transaction: Transaction, tablet: Tablet, reminder_id: UUID, includes_deleted: bool = False
) -> Reminder:
    reminder = await transaction.session.get(Reminder, reminder_id)
    if not reminder or reminder.tablet_id != tablet.id:
        raise NotFoundError("Reminder")
    if reminder.deleted_at and not includes_deleted:
        raise NotFoundError("Reminder")
    return reminder


async def update_open_events(
    transaction: Transaction,
    locked: TabletSchedule,
    *conditions: ColumnElement[bool],
    **values: object,
) -> None:
    """Leaves out an event past its deadline, which the deadline job is about to mark missed."""
    await transaction.session.execute(
        update(ReminderEvent)
        .where(
            ReminderEvent.tablet_id == locked.tablet.id,
            ReminderEvent.deadline_at > transaction.now,
            IS_EVENT_OPEN,
            *conditions,
        )
        .values(**values)
    )
