from typing import Annotated

from fastapi import APIRouter

from kinlight.access.dependencies import CurrentAccount, CurrentDevice, require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.tablets import service, views
from kinlight.tablets.schemas import DeviceRead, TabletRead, TabletUpdate
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["tablets"])

ViewerAccess = Annotated[TabletAccess, require_access(Action.VIEW_TABLET)]
ManagerAccess = Annotated[TabletAccess, require_access(Action.MANAGE_TABLET)]


@router.get("/device")
async def get_device(transaction: RequestTransaction, tablet: CurrentDevice) -> DeviceRead:
    """The tablet that the device token belongs to."""
    return await views.build_device_read(transaction, tablet)


@router.get("/tablets")
async def list_tablets(
    transaction: RequestTransaction, account: CurrentAccount
) -> list[TabletRead]:
    return await views.list_tablets(transaction, account)


@router.get("/tablets/{tablet_id}")
async def get_tablet(access: ViewerAccess) -> TabletRead:
    return views.build_tablet_read(access)


@router.patch("/tablets/{tablet_id}")
async def update_tablet(
    transaction: RequestTransaction, access: ManagerAccess, body: TabletUpdate
) -> TabletRead:
    await service.update_tablet(transaction, access.tablet, body)
    return views.build_tablet_read(access)


@router.delete("/tablets/{tablet_id}/device", status_code=204)
async def unlink_device(transaction: RequestTransaction, access: ManagerAccess) -> None:
    await service.unlink_device(transaction, access.tablet)
