"""Builds the representations of a tablet for each kind of client."""

from datetime import datetime

from kinlight.access.rules import Action, list_features
from kinlight.access.service import TabletAccess
from kinlight.contacts.members import list_members
from kinlight.presence.schemas import DevicePermissions
from kinlight.settings.models import TabletSettings
from kinlight.settings.service import get_settings
from kinlight.tablets.models import Tablet, Tier
from kinlight.tablets.schemas import (
    DeviceContactRead,
    DeviceRead,
    DeviceStatusRead,
    TabletProfileRead,
    TabletRead,
)
from kinlight.transaction import Transaction


def build_profile(tablet: Tablet, now: datetime) -> TabletProfileRead:
    return TabletProfileRead(
        id=tablet.id,
        recipient_name=tablet.recipient_name,
        timezone=tablet.timezone,
        weather_city=tablet.weather_city,
        tier=tablet.get_effective_tier(now),
        plus_expires_at=tablet.plus_expires_at,
        features=list_features(tablet.get_effective_tier(now)),
        paired_at=tablet.paired_at,
    )


def build_device_status(tablet: Tablet) -> DeviceStatusRead:
    return DeviceStatusRead(
        battery_level=tablet.battery_level,
        is_charging=tablet.is_charging,
        permissions=DevicePermissions(
            camera=tablet.camera_permission,
            microphone=tablet.microphone_permission,
            notifications=tablet.notifications_permission,
        ),
        voice_mode=tablet.voice_mode,
    )


def build_tablet_read(access: TabletAccess, settings: TabletSettings) -> TabletRead:
    tablet = access.tablet
    is_status_visible = access.is_allowed(Action.VIEW_DEVICE_STATUS)
    return TabletRead(
        **dict(build_profile(tablet, access.now)),
        owner_id=tablet.owner_id,
        role=access.role,
        auto_answer=access.member is not None and access.member.auto_answer,
        is_online=tablet.is_online(access.now),
        last_seen_at=tablet.last_seen_at,
        night_start=settings.night_start,
        night_end=settings.night_end,
        device_status=build_device_status(tablet) if is_status_visible else None,
    )


async def load_tablet_read(transaction: Transaction, access: TabletAccess) -> TabletRead:
    settings = access.settings or await get_settings(transaction, access.tablet.id)
    return build_tablet_read(access, settings)


async def load_device_read(transaction: Transaction, tablet: Tablet) -> DeviceRead:
    contacts = [
        DeviceContactRead(
            account_id=account.id,
            display_name=account.display_name,
            role=member.role,
            auto_answer=member.auto_answer,
        )
        for member, account in await list_members(transaction, [tablet.id])
    ]
    return DeviceRead(
        **dict(build_profile(tablet, transaction.now)),
        free_features=list_features(Tier.FREE),
        contacts=contacts,
    )
