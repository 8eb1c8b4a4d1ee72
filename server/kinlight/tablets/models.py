from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import AccountForeignKey, Base, PrimaryKey, TabletForeignKey

# Two missed 30-second heartbeats, plus a margin.
PRESENCE_TIMEOUT = timedelta(seconds=75)


class Tier(StrEnum):
    FREE = auto()
    PLUS = auto()


class MemberRole(StrEnum):
    OWNER = auto()
    CAREGIVER = auto()
    CALLER = auto()


class PermissionStatus(StrEnum):
    GRANTED = auto()
    DENIED = auto()
    UNDETERMINED = auto()


class VoiceMode(StrEnum):
    WAKE_PHRASE = auto()
    TAP_TO_TALK = auto()
    PERMISSION_DENIED = auto()
    LANGUAGE_MISSING = auto()
    UNSUPPORTED = auto()


class Tablet(Base):
    __tablename__ = "tablets"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    recipient_name: Mapped[str]
    timezone: Mapped[str]
    weather_city: Mapped[str]
    created_at: Mapped[datetime]
    # As granted. Read it through `get_effective_tier`, which applies the expiry.
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    plus_expires_at: Mapped[datetime | None]

    # None while no device is linked.
    paired_at: Mapped[datetime | None]
    # The next three hold hashes. `pairing_secret` is cleared when `device_token` is first used.
    pairing_code: Mapped[str | None] = mapped_column(unique=True)
    pairing_secret: Mapped[str | None] = mapped_column(unique=True)
    device_token: Mapped[str | None] = mapped_column(unique=True)
    push_token: Mapped[str | None]

    # Written by heartbeats. None of these is indexed, which keeps the updates heap-only.
    last_seen_at: Mapped[datetime]
    socket_id: Mapped[str | None]
    battery_level: Mapped[int | None]
    is_charging: Mapped[bool | None]
    camera_permission: Mapped[PermissionStatus | None]
    microphone_permission: Mapped[PermissionStatus | None]
    notifications_permission: Mapped[PermissionStatus | None]
    voice_mode: Mapped[VoiceMode | None]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def get_effective_tier(self, at: datetime) -> Tier:
        is_expired = self.plus_expires_at is not None and self.plus_expires_at <= at
        return Tier.FREE if is_expired else self.tier

    def is_online(self, at: datetime) -> bool:
        return self.socket_id is not None and at - self.last_seen_at < PRESENCE_TIMEOUT


class TabletMember(Base):
    __tablename__ = "tablet_members"

    tablet_id: Mapped[TabletForeignKey] = mapped_column(primary_key=True)
    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True, index=True)
    role: Mapped[MemberRole]
    auto_answer: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
