from datetime import time, timedelta

from dev.seed.family import SeededFamily
from kinlight.accounts.models import Account
from kinlight.reminders.answers import set_done
from kinlight.reminders.definition import apply_definition
from kinlight.reminders.models import (
    EventState,
    MissedReason,
    Reminder,
    ReminderEvent,
    ReminderKind,
    ReminderSource,
)
from kinlight.reminders.schedule import lock_schedule
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

HISTORY_DAY_COUNT = 14
DAILY = "FREQ=DAILY"

# Kind, title, spoken text, time and rule.
Definition = tuple[ReminderKind, str, str, time, str]

RUTH_REMINDERS: list[Definition] = [
    (ReminderKind.MEDICATION, "Blood pressure pill", "The small white one.", time(9), DAILY),
    (ReminderKind.CHECKIN, "Daily check-in", "", time(9, 15), DAILY),
    (ReminderKind.ROUTINE, "Morning walk", "Take your cane and your keys.", time(11), DAILY),
    (
        ReminderKind.APPOINTMENT,
        "Physical therapy",
        "Marcus will pick you up at three.",
        time(14, 30),
        "FREQ=WEEKLY;BYDAY=MO,TH",
    ),
    (ReminderKind.ROUTINE, "Water the plants", "", time(16), "FREQ=DAILY;INTERVAL=2"),
    (ReminderKind.MEDICATION, "Evening pills", "They are in the blue box.", time(19), DAILY),
]
SAM_REMINDERS: list[Definition] = [
    (ReminderKind.MEDICATION, "Heart pill", "Take it with breakfast.", time(8), DAILY),
    (ReminderKind.ROUTINE, "Feed Biscuit", "One scoop, and fresh water.", time(17, 30), DAILY),
]
VOICE_TITLE = "Water the plants"
# By title and age in days.
MISSED_REASONS = {
    ("Evening pills", 2): MissedReason.NO_ANSWER,
    ("Morning walk", 4): MissedReason.NO_ANSWER,
    ("Heart pill", 3): MissedReason.NOT_CONFIRMED,
}
DONE_BY_OWNER = ("Evening pills", 1)


async def seed_reminders(transaction: Transaction, family: SeededFamily) -> None:
    for definition in RUTH_REMINDERS:
        await seed_reminder(transaction, family.plus_tablet, family.owner, definition)
    for definition in SAM_REMINDERS:
        await seed_reminder(transaction, family.free_tablet, family.owner, definition)


async def seed_reminder(
    transaction: Transaction, tablet: Tablet, owner: Account, definition: Definition
) -> None:
    kind, title, speak_text, time_local, rule = definition
    locked = await lock_schedule(transaction, tablet)
    today = locked.get_local_date(transaction.now)
    reminder = Reminder(
        tablet_id=tablet.id,
        kind=kind,
        title=title,
        speak_text=speak_text,
        time_local=time_local,
        start_date=today - timedelta(days=HISTORY_DAY_COUNT),
        rrule=rule,
        enabled=True,
        created_by=None if title == VOICE_TITLE else owner.id,
        source=ReminderSource.VOICE if title == VOICE_TITLE else ReminderSource.CAREGIVER,
    )
    await apply_definition(transaction, locked, reminder)
    transaction.session.add(reminder)
    await transaction.session.flush()

    series = reminder.get_series(tablet.timezone)
    for occurrence in series.iterate_occurrences(reminder.start_date, today):
        if occurrence.due_at > transaction.now:
            break
        age_days = (today - occurrence.local_date).days
        event = ReminderEvent(**locked.build_event_values(reminder, occurrence))
        if reason := MISSED_REASONS.get((title, age_days)):
            event.state, event.missed_reason = EventState.MISSED, reason
        else:
            delay = timedelta(minutes=(age_days * 3 + 2) % 7)
            set_done(event, min(occurrence.due_at + delay, transaction.now))
        if (title, age_days) == DONE_BY_OWNER:
            event.is_done_by_caregiver, event.done_by = True, owner.id
        transaction.session.add(event)
