from uuid import UUID

from sqlalchemy import bindparam, select

from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.errors import InvalidFieldsError, NotFoundError
from kinlight.realtime.emit import publish_change
from kinlight.settings.models import TabletSettings
from kinlight.settings.schemas import SettingsUpdate
from kinlight.transaction import Transaction

SELECT_SETTINGS = select(TabletSettings).where(TabletSettings.tablet_id == bindparam("tablet_id"))


async def get_settings(transaction: Transaction, tablet_id: UUID) -> TabletSettings:
    settings = await transaction.session.scalar(SELECT_SETTINGS, {"tablet_id": tablet_id})
    if settings is None:
        raise NotFoundError("Tablet")
    return settings


async def update_settings(
    transaction: Transaction, access: TabletAccess, changes: SettingsUpdate
) -> TabletSettings:
    settings = await get_settings(transaction, access.tablet.id)
    old_message, old_end_date = settings.home_message, settings.home_message_ends_on
    changes.apply_to(settings)

    is_new_message = settings.home_message != old_message
    if is_new_message:
        settings.home_message_author = access.account if settings.home_message else None
        if "home_message_ends_on" not in changes.model_fields_set or not settings.home_message:
            settings.home_message_ends_on = None

    end_date = settings.home_message_ends_on
    today = transaction.now.astimezone(access.tablet.zone).date()
    if end_date and end_date < today and (is_new_message or end_date != old_end_date):
        raise InvalidFieldsError({"home_message_ends_on": "Choose today or a later date."})

    if {"night_start", "night_end"} & changes.model_fields_set:
        await publish_change(transaction, "tablets", access.tablet.id, Action.CALL_TABLET)
    if "temperature_unit" in changes.model_fields_set:
        await publish_change(transaction, "weather", access.tablet.id, Action.VIEW_WEATHER)
    await publish_change(transaction, "settings", access.tablet.id, Action.VIEW_SETTINGS)
    return settings
