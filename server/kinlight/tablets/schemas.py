from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kinlight.access.rules import Feature, Role
from kinlight.presence.schemas import DevicePermissions
from kinlight.schemas import (
    ApiModel,
    Line,
    LocalTime,
    PersonName,
    TimezoneName,
    UpdateModel,
    make_optional,
)
from kinlight.tablets.models import MemberRole, Tier, VoiceMode

CityName = Annotated[Line, Field(max_length=100)]


class TabletCreate(ApiModel):
    recipient_name: PersonName
    timezone: TimezoneName
    weather_city: CityName


class TabletUpdate(UpdateModel):
    recipient_name: PersonName = make_optional()
    timezone: TimezoneName = make_optional()
    weather_city: CityName = make_optional()


class TransferCreate(ApiModel):
    account_id: UUID = Field(description="A member of the tablet.")


class DeviceStatusRead(ApiModel):
    """What the device last reported. Null means unknown."""

    battery_level: int | None
    is_charging: bool | None
    permissions: DevicePermissions
    voice_mode: VoiceMode | None


class TabletProfileRead(ApiModel):
    id: UUID
    recipient_name: str
    timezone: str
    weather_city: str
    tier: Tier = Field(description="Already `free` once `plus_expires_at` has passed.")
    plus_expires_at: datetime | None
    features: list[Feature]
    paired_at: datetime | None = Field(description="Null while no device is linked.")


class TabletRead(TabletProfileRead):
    owner_id: UUID
    role: Role = Field(description="The requester's role.")
    auto_answer: bool = Field(description="Whether the requester may call.")
    is_online: bool
    last_seen_at: datetime
    night_start: LocalTime
    night_end: LocalTime
    device_status: DeviceStatusRead | None = Field(description="Null for a caller.")


class DeviceContactRead(ApiModel):
    account_id: UUID
    display_name: str
    role: MemberRole
    auto_answer: bool


class DeviceRead(TabletProfileRead):
    free_features: list[Feature] = Field(description="What remains after `plus_expires_at`.")
    contacts: list[DeviceContactRead] = Field(description="The owner, caregivers, then callers.")
