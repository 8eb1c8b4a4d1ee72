from typing import Annotated

from fastapi import APIRouter

from kinlight.access.dependencies import require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.settings import service
from kinlight.settings.schemas import SettingsRead, SettingsUpdate
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["settings"])


@router.get("/tablets/{tablet_id}/settings")
async def get_tablet_settings(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.VIEW_SETTINGS, preloads_settings=True)],
) -> SettingsRead:
    settings = access.settings or await service.get_settings(transaction, access.tablet.id)
    return SettingsRead.model_validate(settings)


@router.patch("/tablets/{tablet_id}/settings")
async def update_tablet_settings(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.MANAGE_SETTINGS)],
    body: SettingsUpdate,
) -> SettingsRead:
    """A new `home_message` has no end date unless the same request sets one."""
    return SettingsRead.model_validate(await service.update_settings(transaction, access, body))
