import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from kinlight.meetings.models import MeetingState
from kinlight.schemas import ApiModel, Instant, Line

GROUPED_DIGITS = re.compile(r"\d[\d -]*")


def normalize_meeting_id(value: str) -> str:
    """Services print numeric IDs in groups ("823 4567 8901") but accept only the digits."""
    return re.sub(r"[ -]", "", value) if GROUPED_DIGITS.fullmatch(value) else value


class MeetingUpdate(ApiModel):
    title: Annotated[Line, Field(min_length=1, max_length=80)]
    starts_at: Instant
    duration_minutes: Annotated[int, Field(ge=5, le=480)] = 60
    meeting_id: Annotated[
        Line, Field(min_length=1, max_length=200), AfterValidator(normalize_meeting_id)
    ]
    passcode: Annotated[Line, Field(max_length=100)] | None = None


class MeetingRead(ApiModel):
    id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime
    duration_minutes: int
    meeting_id: str = Field(description="Empty for a caregiver whose `auto_answer` is off.")
    passcode: str | None
    state: MeetingState
    revision: int
    join_url: str | None = None
    is_suspended: bool = Field(
        default=False,
        description="Whoever saved it has left or lost `auto_answer`, so it has no `join_url`.",
    )


class MeetingScheduleRead(ApiModel):
    """What the tablet's web view may open. An address that is not configured is null."""

    meetings: list[MeetingRead]
    is_meeting_service_configured: bool
    classes_url: str | None


class MeetingReportCreate(ApiModel):
    revision: Annotated[int, Field(ge=1, le=1_000_000)]
    outcome: Literal["joined", "failed"]
