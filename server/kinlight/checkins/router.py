from typing import Annotated

from fastapi import APIRouter

from kinlight.access.dependencies import require_access
from kinlight.access.rules import Action, Feature
from kinlight.access.service import TabletAccess
from kinlight.checkins import service
from kinlight.checkins.schemas import CheckInRead, CheckInUpdate
from kinlight.schemas import LocalDate
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["check-ins"])


@router.get("/tablets/{tablet_id}/check-ins")
async def list_check_ins(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.VIEW_CHECK_INS, Feature.CHECK_INS)],
    start_date: LocalDate,
    end_date: LocalDate,
) -> list[CheckInRead]:
    """Both dates are inclusive and in the tablet's time zone. Oldest first."""
    check_ins = await service.list_check_ins(transaction, access.tablet, start_date, end_date)
    return [CheckInRead.model_validate(check_in) for check_in in check_ins]


@router.put("/tablets/{tablet_id}/check-ins/{date}", status_code=204)
async def submit_check_in(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.SUBMIT_CHECK_IN)],
    date: LocalDate,
    body: CheckInUpdate,
) -> None:
    await service.submit_check_in(transaction, access, date, body)
