"""Today's progress on each of an account's tablets, in a fixed number of queries."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from kinlight.database import match_ids
from kinlight.reminders.models import EventState, Reminder, ReminderEvent, ReminderSchedule
from kinlight.reminders.recurrence import to_local_date
from kinlight.reminders.schedule import is_in_tier
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction


@dataclass(frozen=True)
class ReminderSummary:
    """The counts cover the tablet's own today. `next_due_at` is None while paused."""

    tablet_id: UUID
    done_count: int
    due_count: int
    next_due_at: datetime | None
    is_paused: bool


async def summarize_reminders(
    transaction: Transaction, tablets: Sequence[Tablet]
) -> list[ReminderSummary]:
    today_by_id = {tablet.id: to_local_date(transaction.now, tablet.timezone) for tablet in tablets}
    events = await transaction.session.execute(
        select(ReminderEvent.tablet_id, ReminderEvent.local_date, ReminderEvent.state).where(
            match_ids(ReminderEvent.tablet_id, today_by_id),
            ReminderEvent.local_date.in_(set(today_by_id.values())),
            ReminderEvent.state.not_in([EventState.PAUSED, EventState.CANCELED]),
        )
    )
    states = [(id_, state) for id_, local_date, state in events if local_date == today_by_id[id_]]
    due_counts = Counter(id_ for id_, _ in states)
    done_counts = Counter(id_ for id_, state in states if state is EventState.DONE)
    schedules = await transaction.session.scalars(
        select(ReminderSchedule).where(match_ids(ReminderSchedule.tablet_id, today_by_id))
    )
    paused_ids = {row.tablet_id for row in schedules if row.is_paused(today_by_id[row.tablet_id])}
    next_due_times = await find_next_due_times(transaction, tablets)
    return [
        ReminderSummary(
            tablet_id=tablet.id,
            done_count=done_counts[tablet.id],
            due_count=due_counts[tablet.id],
            next_due_at=None if tablet.id in paused_ids else next_due_times.get(tablet.id),
            is_paused=tablet.id in paused_ids,
        )
        for tablet in tablets
    ]


async def find_next_due_times(
    transaction: Transaction, tablets: Sequence[Tablet]
) -> dict[UUID, datetime]:
    tablets_by_id = {tablet.id: tablet for tablet in tablets}
    rows = await transaction.session.execute(
        select(Reminder.tablet_id, Reminder.kind, func.min(Reminder.next_due_at))
        .where(match_ids(Reminder.tablet_id, tablets_by_id))
        .group_by(Reminder.tablet_id, Reminder.kind)
    )
    next_due_times: dict[UUID, datetime] = {}
    for tablet_id, kind, due_at in rows:
        if due_at and is_in_tier(tablets_by_id[tablet_id], kind, due_at):
            next_due_times[tablet_id] = min(due_at, next_due_times.get(tablet_id, due_at))
    return next_due_times
