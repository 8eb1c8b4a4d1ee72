from typing import Annotated

from pydantic import Field

from kinlight.schemas import ApiModel
from kinlight.tablets.models import PermissionStatus, VoiceMode


class DevicePermissions(ApiModel):
    camera: PermissionStatus | None = None
    microphone: PermissionStatus | None = None
    notifications: PermissionStatus | None = None


class Heartbeat(ApiModel):
    """The device's state, sent every 30 seconds. Null means unknown."""

    battery_level: Annotated[int, Field(ge=0, le=100)] | None = None
    is_charging: bool | None = None
    permissions: DevicePermissions = Field(default_factory=DevicePermissions)
    voice_mode: VoiceMode | None = None
