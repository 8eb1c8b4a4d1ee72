from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kinlight.reminders.models import (
    MAX_SNOOZE_COUNT,
    CheckInQuestion,
    EventState,
    MissedReason,
    ReminderKind,
    ReminderSource,
)
from kinlight.schemas import (
    ApiModel,
    Instant,
    Line,
    LocalDate,
    LocalTime,
    Text,
    TimezoneName,
    UpdateModel,
    make_optional,
)

Title = Annotated[Line, Field(min_length=1, max_length=80)]
SpeakText = Annotated[Text, Field(max_length=300)]
RuleText = Annotated[Line, Field(min_length=1, max_length=500)]
Questions = Annotated[list[CheckInQuestion], Field(max_length=len(CheckInQuestion))]


class ReminderCreate(ApiModel):
    id: UUID | None = Field(None, description="Made by the client, so that a retry is safe.")
    kind: ReminderKind
    title: Title
    speak_text: SpeakText = ""
    time_local: LocalTime
    start_date: LocalDate | None = Field(None, description="Defaults to the tablet's today.")
    rrule: RuleText
    questions: Questions | None = Field(None, description="For a check-in; defaults to all.")
    enabled: bool = True


class ReminderUpdate(UpdateModel):
    kind: ReminderKind = make_optional()
    title: Title = make_optional()
    speak_text: SpeakText = make_optional()
    time_local: LocalTime = make_optional()
    start_date: LocalDate = make_optional()
    rrule: RuleText = make_optional()
    questions: Questions | None = make_optional()
    enabled: bool = make_optional()


class ReminderContent(ApiModel):
    kind: ReminderKind
    title: str
    speak_text: str
    questions: list[CheckInQuestion] | None


class ReminderRead(ReminderContent):
    id: UUID
    tablet_id: UUID
    time_local: LocalTime
    start_date: date
    rrule: str
    enabled: bool
    created_by: UUID | None
    source: ReminderSource
    next_local_date: date | None
    next_due_at: datetime | None


class ReminderPreviewCreate(ApiModel):
    timezone: TimezoneName
    start_date: LocalDate
    time_local: LocalTime
    rrule: RuleText
    occurrence_count: int = Field(3, ge=1, le=50)
    starts_after: Instant | None = None


class ReminderPreviewRead(ApiModel):
    occurrences: list[datetime]


class OccurrenceTimeRead(ApiModel):
    local_date: date
    due_at: datetime


class OccurrenceRead(ReminderContent, OccurrenceTimeRead):
    reminder_id: UUID
    deadline_at: datetime
    state: EventState
    snooze_count: int
    acted_at: datetime | None
    missed_reason: MissedReason | None
    is_tablet_unlinked: bool = Field(
        default=False, description="With `not_confirmed`: no device was linked at the deadline."
    )
    done_by_name: str | None = Field(None, description="Set when a caregiver marked it done.")


class ScheduledReminderRead(ReminderContent):
    id: UUID
    occurrences: list[OccurrenceTimeRead]


class ReminderScheduleRead(ApiModel):
    revision: int
    start_date: date = Field(description="The first local date that `events` covers.")
    resume_date: date | None
    events: list[OccurrenceRead]
    reminders: list[ScheduledReminderRead]


class ReminderStatusRead(ApiModel):
    is_tablet_synced: bool
    resume_date: date | None


class ReminderPauseUpdate(ApiModel):
    resume_date: LocalDate | None = Field(description="Null ends the pause.")


class OccurrenceReport(ApiModel):
    reminder_id: UUID
    local_date: LocalDate
    state: Literal["shown", "snoozed", "done", "missed"]
    snooze_count: int = Field(ge=0, le=MAX_SNOOZE_COUNT)
    due_at: Instant
    deadline_at: Instant
    acted_at: Instant | None = None


class OccurrenceReportsCreate(ApiModel):
    schedule_revision: int | None = Field(None, ge=0, description="The revision on disk.")
    reports: list[OccurrenceReport] = Field(max_length=500)
