from datetime import datetime

from pydantic import Field

from kinlight.alerts.models import AlertKind
from kinlight.schemas import ApiModel
from kinlight.tablets.schemas import TabletRead


class TopAlertRead(ApiModel):
    kind: AlertKind
    title: str
    raised_at: datetime


class LastCheckInRead(ApiModel):
    answered_at: datetime
    mood: int | None


class LastMessageRead(ApiModel):
    created_at: datetime
    seen_at: datetime | None


class TabletSummaryRead(ApiModel):
    open_alert_count: int = 0
    top_alert: TopAlertRead | None = Field(default=None, description="The most urgent open alert.")
    done_count: int = 0
    due_count: int = Field(default=0, description="Today's reminders that are due or done.")
    next_reminder_at: datetime | None = Field(default=None, description="Null during a pause.")
    are_reminders_paused: bool = False
    last_check_in: LastCheckInRead | None = None


class TabletListItemRead(TabletRead):
    summary: TabletSummaryRead | None = Field(description="Null for a caller.")


class TabletOverviewRead(ApiModel):
    summary: TabletSummaryRead | None = Field(description="Null for a caller.")
    last_message: LastMessageRead | None = Field(description="The requester's latest message.")
    contact_count: int
    photo_count: int
    track_count: int
    next_meeting_at: datetime | None = Field(description="Null for a caller.")
