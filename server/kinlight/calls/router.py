from typing import Annotated

from fastapi import APIRouter

from kinlight.access.dependencies import require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.calls import service
from kinlight.calls.schemas import CallPage
from kinlight.pagination import PageQuery
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["calls"])


@router.get("/tablets/{tablet_id}/calls")
async def list_calls(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.VIEW_CALL_LOG)],
    page: PageQuery,
) -> CallPage:
    return await service.list_calls(transaction, access.tablet.id, page)
