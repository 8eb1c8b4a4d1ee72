import datetime as dt
from typing import Annotated

from pydantic import Field

from kinlight.reminders.models import CheckInQuestion
from kinlight.schemas import ApiModel, Instant, Line


class CheckInUpdate(ApiModel):
    """Every answer so far. It replaces whatever is stored for the date."""

    meds_taken: bool | None = None
    meals: Annotated[int, Field(ge=0, le=5)] | None = None
    mood: Annotated[int, Field(ge=1, le=5)] | None = None
    pain: Annotated[int, Field(ge=0, le=10)] | None = None
    activity: Annotated[Line, Field(min_length=1, max_length=80)] | None = None
    unsure_questions: list[CheckInQuestion] = Field(default_factory=list, max_length=5)
    started_at: Instant
    answered_at: Instant


class CheckInRead(ApiModel):
    date: dt.date
    meds_taken: bool | None
    meals: int | None
    mood: int | None
    pain: int | None
    activity: str | None
    unsure_questions: list[CheckInQuestion]
    answered_at: dt.datetime
