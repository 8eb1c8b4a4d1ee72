from typing import Annotated

from fastapi import APIRouter

from kinlight.access.dependencies import CurrentDevice, require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.tablets import ownership, service, views
from kinlight.tablets.schemas import DeviceRead, TabletRead, TabletUpdate, TransferCreate
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["tablets"])

ViewerAccess = Annotated[TabletAccess, require_access(Action.VIEW_TABLET, preloads_settings=True)]
ManagerAccess = Annotated[TabletAccess, require_access(Action.MANAGE_TABLET)]


@router.get("/device")
async def get_device(transaction: RequestTransaction, tablet: CurrentDevice) -> DeviceRead:
    """The tablet that the device token belongs to."""
    return await views.load_device_read(transaction, tablet)


@router.get("/tablets/{tablet_id}")
async def get_tablet(transaction: RequestTransaction, access: ViewerAccess) -> TabletRead:
    return await views.load_tablet_read(transaction, access)


@router.patch("/tablets/{tablet_id}")
async def update_tablet(
    transaction: RequestTransaction, access: ManagerAccess, body: TabletUpdate
) -> TabletRead:
    await service.update_tablet(transaction, access.tablet, body)
    return await views.load_tablet_read(transaction, access)


@router.delete("/tablets/{tablet_id}/device", status_code=204)
async def unlink_device(transaction: RequestTransaction, access: ManagerAccess) -> None:
    await service.unlink_device(transaction, access.tablet)


@router.post("/tablets/{tablet_id}/transfer", status_code=204)
async def transfer_tablet(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.TRANSFER_TABLET)],
    body: TransferCreate,
) -> None:
    await ownership.transfer_tablet(transaction, access, body.account_id)


@router.delete("/tablets/{tablet_id}", status_code=204)
async def delete_tablet(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.DELETE_TABLET)],
) -> None:
    await ownership.delete_owned_tablets(transaction, access.require_account(), [access.tablet.id])
