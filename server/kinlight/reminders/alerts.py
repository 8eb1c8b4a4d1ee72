"""Keeps one alert for the missed reminders of one tablet and due time."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update

from kinlight.alerts.models import AlertKind
from kinlight.alerts.service import (
    AlertDraft,
    find_offline_tablet_ids,
    raise_alerts,
    resolve_alert,
    send_alert_update,
)
from kinlight.database import match_ids
from kinlight.reminders.models import EventState, ReminderEvent, ReminderKind
from kinlight.reminders.schedule import TabletSchedule
from kinlight.reminders.wording import describe_done, describe_undone, format_title
from kinlight.transaction import Transaction

# A tablet's ID and a due time.
GroupKey = tuple[UUID, datetime]


async def update_alerts(
    transaction: Transaction,
    schedules: dict[UUID, TabletSchedule],
    missed_events: Sequence[ReminderEvent] = (),
    changed_events: Sequence[ReminderEvent] = (),
) -> None:
    """Raises alerts for `missed_events`, and rewrites or resolves those of `changed_events`."""
    new_events = await flag_alerted_events(transaction, schedules, missed_events)
    new_group_keys = {get_group_key(event) for event in new_events}
    alerted_events = [event for event in (*missed_events, *changed_events) if event.is_alerted]
    groups = await load_groups(transaction, [*new_events, *alerted_events])
    drafts = []
    for group_key, events in groups.items():
        tablet_id, due_at = group_key
        tablet = schedules[tablet_id].tablet
        kind, key = AlertKind.REMINDER_MISSED, due_at.isoformat()
        done_sentences = [
            describe_done(tablet, event) for event in events if event.state is EventState.DONE
        ]
        undone_events = [event for event in events if event.state is not EventState.DONE]
        if not undone_events:
            await resolve_alert(transaction, tablet_id, kind, key, " ".join(done_sentences))
            continue
        title = format_title(undone_events)
        body = " ".join([*describe_undone(tablet, undone_events), *done_sentences])
        drafts.append(
            AlertDraft(
                tablet_id,
                kind,
                key,
                title,
                body,
                local_date=events[0].local_date,
                notify_again=group_key in new_group_keys,
            )
        )
    if drafts:
        await raise_alerts(transaction, drafts)


async def announce_late_answers(
    transaction: Transaction, done_events: Sequence[ReminderEvent]
) -> None:
    """Tells caregivers of `done_events` even when another dose keeps their alert unresolved."""
    for tablet_id, due_at in {get_group_key(event) for event in done_events if event.is_alerted}:
        key = due_at.isoformat()
        await send_alert_update(transaction, tablet_id, AlertKind.REMINDER_MISSED, key)


def get_group_key(event: ReminderEvent) -> GroupKey:
    return event.tablet_id, event.due_at


async def flag_alerted_events(
    transaction: Transaction,
    schedules: dict[UUID, TabletSchedule],
    missed_events: Sequence[ReminderEvent],
) -> list[ReminderEvent]:
    """Returns the events that caregivers must now be told of."""
    candidates = [event for event in missed_events if not event.is_alerted]
    if not candidates:
        return []
    offline_ids = await find_offline_tablet_ids(
        transaction, {item.tablet_id for item in candidates}
    )
    # An unlinked tablet has no offline alert, but is just as silent.
    offline_ids |= {id_ for id_, locked in schedules.items() if locked.tablet.paired_at is None}
    events = [
        event
        for event in candidates
        if event.kind is ReminderKind.MEDICATION or event.tablet_id not in offline_ids
    ]
    await transaction.session.flush()
    await transaction.session.execute(
        update(ReminderEvent)
        .where(match_ids(ReminderEvent.id, [event.id for event in events]))
        .values(is_alerted=True)
        .execution_options(synchronize_session=False)
    )
    return events


async def load_groups(
    transaction: Transaction, events: Sequence[ReminderEvent]
) -> dict[GroupKey, list[ReminderEvent]]:
    """Returns every alerted event that shares an alert with one of `events`."""
    if not events:
        return {}
    group_keys = {get_group_key(event) for event in events}
    candidates = await transaction.session.scalars(
        select(ReminderEvent)
        .where(
            match_ids(ReminderEvent.tablet_id, {event.tablet_id for event in events}),
            ReminderEvent.local_date.in_({event.local_date for event in events}),
            ReminderEvent.is_alerted,
        )
        .order_by(ReminderEvent.title)
    )
    groups = defaultdict(list)
    for event in candidates:
        if get_group_key(event) in group_keys:
            groups[get_group_key(event)].append(event)
    return groups
