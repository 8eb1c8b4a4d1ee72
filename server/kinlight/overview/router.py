"""Read models that span features.

Each route carries the tag of every resource that it summarizes, so that a change event for any of
them makes the app refetch it.
"""

from typing import Annotated

from fastapi import APIRouter, Query

from kinlight.access.dependencies import CurrentAccount, require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.overview import service
from kinlight.overview.schemas import TabletListItemRead, TabletOverviewRead
from kinlight.schemas import Line
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["tablets", "alerts", "reminders", "check-ins"])


@router.get("/tablets")
async def list_tablets(
    transaction: RequestTransaction,
    account: CurrentAccount,
    search: Annotated[Line, Query(max_length=100)] = "",
) -> list[TabletListItemRead]:
    """Sorted by most urgent open alert, then offline before online, then by name."""
    return await service.list_tablets(transaction, account, search)


@router.get("/tablets/{tablet_id}/overview", tags=["messages", "photos", "music", "meetings"])
async def get_tablet_overview(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.VIEW_TABLET)],
) -> TabletOverviewRead:
    return await service.get_overview(transaction, access)
