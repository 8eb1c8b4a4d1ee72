from datetime import date, datetime, time, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint, bindparam, text
from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base, OptionalAccountForeignKey, PrimaryKey, TabletForeignKey
from kinlight.reminders.recurrence import Occurrence, Series, load_rule

RESPONSE_TIMEOUT = timedelta(minutes=15)
SNOOZE_DURATION = timedelta(minutes=10)
MAX_SNOOZE_COUNT = 3
# How long after a deadline the server waits for the tablet's own report.
REPORT_TIMEOUT = timedelta(seconds=10)


class ReminderKind(StrEnum):
    MEDICATION = auto()
    APPOINTMENT = auto()
    ROUTINE = auto()
    CHECKIN = auto()


class ReminderSource(StrEnum):
    CAREGIVER = auto()
    VOICE = auto()


class CheckInQuestion(StrEnum):
    MEDICATION = auto()
    MEALS = auto()
    MOOD = auto()
    PAIN = auto()
    ACTIVITY = auto()


class EventState(StrEnum):
    PENDING = auto()
    SHOWN = auto()
    SNOOZED = auto()
    DONE = auto()
    MISSED = auto()
    PAUSED = auto()
    # Its reminder was deleted or turned off before anyone answered.
    CANCELED = auto()


class MissedReason(StrEnum):
    NO_ANSWER = auto()
    NOT_CONFIRMED = auto()


OPEN_STATES = (EventState.PENDING, EventState.SHOWN, EventState.SNOOZED)


class ReminderSchedule(Base):
    """A tablet's reminder state. Each write to its reminders or events holds this row's lock."""

    __tablename__ = "reminder_schedules"

    tablet_id: Mapped[TabletForeignKey] = mapped_column(primary_key=True)
    # Incremented by each change that the tablet must receive.
    revision: Mapped[int] = mapped_column(default=0)
    acknowledged_revision: Mapped[int] = mapped_column(default=0)
    # Occurrences on earlier local dates are paused.
    resume_date: Mapped[date | None]

    def is_paused(self, local_date: date) -> bool:
        return self.resume_date is not None and local_date < self.resume_date


class ReportBacklog(Base):
    """A single row: the latest time at which reports were queueing in some server process."""

    __tablename__ = "report_backlog"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    observed_at: Mapped[datetime]


class Reminder(Base):
    __tablename__ = "reminders"

    id: Mapped[PrimaryKey]
    tablet_id: Mapped[TabletForeignKey] = mapped_column(index=True)
    kind: Mapped[ReminderKind]
    title: Mapped[str]
    speak_text: Mapped[str] = mapped_column(default="")
    questions: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    time_local: Mapped[time]
    start_date: Mapped[date]
    rrule: Mapped[str]
    # COUNT or UNTIL resolved to a date, so that no expansion starts from `start_date`.
    last_date: Mapped[date]
    enabled: Mapped[bool] = mapped_column(default=True)
    created_by: Mapped[OptionalAccountForeignKey]
    source: Mapped[ReminderSource] = mapped_column(default=ReminderSource.CAREGIVER)
    # A deleted row stays, for its history and for answers from a tablet that was offline.
    deleted_at: Mapped[datetime | None]
    # The first occurrence that has no event. After an edit it can keep an earlier `time_local`.
    next_local_date: Mapped[date | None]
    next_due_at: Mapped[datetime | None] = mapped_column(index=True)

    def get_series(self, timezone: str) -> Series:
        rule = load_rule(self.rrule, self.start_date)
        return Series(rule, self.start_date, self.last_date, self.time_local, timezone)

    def get_next_occurrence(self) -> Occurrence | None:
        if self.next_local_date is None or self.next_due_at is None:
            return None
        return Occurrence(self.next_local_date, self.next_due_at)

    def set_next_occurrence(self, occurrence: Occurrence | None) -> None:
        self.next_local_date = occurrence.local_date if occurrence else None
        self.next_due_at = occurrence.due_at if occurrence else None


class ReminderEvent(Base):
    """An occurrence that has come due or was answered. It copies the reminder's text."""

    __tablename__ = "reminder_events"
    __table_args__ = (
        UniqueConstraint("reminder_id", "local_date"),
        Index(None, "tablet_id", "local_date"),
        Index(
            None, "deadline_at", postgresql_where=text("state IN ('pending', 'shown', 'snoozed')")
        ),
    )

    id: Mapped[PrimaryKey]
    reminder_id: Mapped[UUID] = mapped_column(ForeignKey("reminders.id", ondelete="CASCADE"))
    tablet_id: Mapped[TabletForeignKey]
    local_date: Mapped[date]
    kind: Mapped[ReminderKind]
    title: Mapped[str]
    speak_text: Mapped[str]
    questions: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    due_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    state: Mapped[EventState]
    snooze_count: Mapped[int] = mapped_column(default=0)
    acted_at: Mapped[datetime | None]
    missed_reason: Mapped[MissedReason | None]
    # Whether no device was linked when the server marked it not confirmed.
    is_tablet_unlinked: Mapped[bool] = mapped_column(server_default=text("false"))
    # Stays true after `done_by` is cleared by the deletion of that account.
    is_done_by_caregiver: Mapped[bool] = mapped_column(default=False)
    done_by: Mapped[OptionalAccountForeignKey]
    is_alerted: Mapped[bool] = mapped_column(default=False)


# The states are inlined, since PostgreSQL matches a partial index only against constants.
IS_EVENT_OPEN = ReminderEvent.state.in_(bindparam(None, OPEN_STATES, literal_execute=True))
