from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinlight.access.dependencies import require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.help import service
from kinlight.help.schemas import HelpRequestRead, HelpRequestUpdate
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["help"])


@router.put("/tablets/{tablet_id}/help-requests/{request_id}")
async def report_help_request(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.REQUEST_HELP)],
    request_id: UUID,
    body: HelpRequestUpdate,
) -> HelpRequestRead:
    """Start or end a request. The tablet repeats this until the reply names who has seen it."""
    return await service.report_help_request(transaction, access.tablet, request_id, body)
