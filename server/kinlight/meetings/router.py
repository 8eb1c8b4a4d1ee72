from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinlight.access.dependencies import require_access
from kinlight.access.rules import Action, Feature
from kinlight.access.service import TabletAccess
from kinlight.meetings import service
from kinlight.meetings.schemas import (
    MeetingRead,
    MeetingReportCreate,
    MeetingScheduleRead,
    MeetingUpdate,
)
from kinlight.transaction import RequestTransaction

router = APIRouter(prefix="/tablets/{tablet_id}/meetings", tags=[service.RESOURCE])

ViewAccess = Annotated[TabletAccess, require_access(Action.VIEW_MEETINGS, Feature.MEETINGS)]
ManageAccess = Annotated[TabletAccess, require_access(Action.MANAGE_MEETINGS, Feature.MEETINGS)]
ReportAccess = Annotated[TabletAccess, require_access(Action.REPORT_MEETING, Feature.MEETINGS)]


@router.get("")
async def get_meeting_schedule(
    transaction: RequestTransaction, access: ViewAccess
) -> MeetingScheduleRead:
    """Upcoming meetings and those of the last seven days, by start."""
    return await service.get_schedule(transaction, access)


@router.put("/{id}")
async def save_meeting(
    transaction: RequestTransaction, access: ManageAccess, id: UUID, body: MeetingUpdate
) -> MeetingRead:
    """Create or replace the meeting with this client-made ID."""
    meeting = await service.save_meeting(transaction, access, id, body)
    return service.build_meeting_read(transaction.config, access, meeting, is_suspended=False)


@router.delete("/{id}", status_code=204)
async def delete_meeting(transaction: RequestTransaction, access: ManageAccess, id: UUID) -> None:
    await service.delete_meeting(transaction, access.tablet, id)


@router.post("/{id}/reports", status_code=204)
async def report_meeting(
    transaction: RequestTransaction, access: ReportAccess, id: UUID, body: MeetingReportCreate
) -> None:
    await service.record_report(transaction, access.tablet, id, body)
