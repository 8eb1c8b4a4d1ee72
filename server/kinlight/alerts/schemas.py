from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kinlight.alerts.models import AlertKind
from kinlight.pagination import Page
from kinlight.schemas import ApiModel


class AlertTabletRead(ApiModel):
    recipient_name: str
    timezone: str


class AlertRead(ApiModel):
    id: UUID
    tablet_id: UUID
    tablet: AlertTabletRead
    kind: AlertKind
    title: str
    body: str
    local_date: date | None = Field(None, description="The date of its dose or check-in.")
    raised_at: datetime
    acknowledged_at: datetime | None
    acknowledged_by_name: str | None
    resolved_at: datetime | None
    resolution: str | None


class AlertPage(Page[AlertRead]):
    pass


class AlertSummaryRead(ApiModel):
    open_count: int
    top_alerts: Annotated[
        list[AlertRead], Field(description="The most urgent open alert of each tablet.")
    ]


class TestAlertCreate(ApiModel):
    id: UUID


def validate_muted_kinds(kinds: list[AlertKind]) -> list[AlertKind]:
    if AlertKind.HELP in kinds or AlertKind.TEST in kinds:
        raise ValueError("E-mail for Help and test alerts can't be turned off.")
    return sorted(set(kinds))


class AlertPreferences(ApiModel):
    muted_email_kinds: Annotated[list[AlertKind], AfterValidator(validate_muted_kinds)]
