"""The text that caregivers read about an occurrence, in alerts and in the export."""

from collections import defaultdict
from collections.abc import Sequence

from kinlight.alerts.wording import format_local_datetime
from kinlight.reminders.models import MissedReason, ReminderEvent, ReminderKind
from kinlight.tablets.models import Tablet


def format_not_confirmed(is_tablet_unlinked: bool) -> str:
    cause = "no tablet was linked" if is_tablet_unlinked else "the tablet was offline"
    return f"Not confirmed: {cause}"


def format_title(events: Sequence[ReminderEvent]) -> str:
    subject = events[0].title if len(events) == 1 else f"{len(events)} reminders"
    is_missed = all(event.missed_reason is MissedReason.NO_ANSWER for event in events)
    return f"{subject} missed" if is_missed else f"{subject} not confirmed"


def describe_outcome(tablet: Tablet, event: ReminderEvent) -> str:
    if event.missed_reason is MissedReason.NO_ANSWER:
        return f"Missed: nobody answered on {tablet.recipient_name}'s tablet."
    if event.missed_reason is MissedReason.NOT_CONFIRMED:
        return f"{format_not_confirmed(event.is_tablet_unlinked)}."
    return "The tablet is back online, and has had no answer yet."


def describe_undone(tablet: Tablet, events: Sequence[ReminderEvent]) -> list[str]:
    titles_by_outcome = defaultdict(list)
    for event in events:
        titles_by_outcome[describe_outcome(tablet, event)].append(event.title)
    due_time = format_local_datetime(events[0].due_at, tablet.timezone)
    sentences = [
        f"{', '.join(titles)}, due {due_time}. {outcome}"
        for outcome, titles in sorted(titles_by_outcome.items())
    ]
    if any(event.kind is ReminderKind.MEDICATION for event in events):
        sentences.append("The medication may still have been taken, so check before another dose.")
    return sentences


def describe_done(tablet: Tablet, event: ReminderEvent) -> str:
    # An alert's text outlives an account's deletion, so it names no caregiver.
    name = "A caregiver" if event.is_done_by_caregiver else tablet.recipient_name
    done_time = format_local_datetime(event.acted_at or event.due_at, tablet.timezone)
    return f"{name} marked {event.title} done on {done_time}."
