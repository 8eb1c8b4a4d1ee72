from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinlight.accounts.models import Account
from kinlight.database import (
    AccountForeignKey,
    Base,
    OptionalAccountForeignKey,
    PrimaryKey,
    TabletForeignKey,
)
from kinlight.tablets.models import Tablet


class AlertKind(StrEnum):
    """From most to least urgent."""

    HELP = auto()
    REMINDER_MISSED = auto()
    CHECK_IN_CONCERN = auto()
    TABLET_OFFLINE = auto()
    BATTERY_LOW = auto()
    MEETING_FAILED = auto()
    CALL_REQUEST = auto()
    PLUS_ENDING = auto()
    TEST = auto()


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint("tablet_id", "kind", "key"),
        Index(None, "tablet_id", "raised_at"),
        # The page order in full, since a group home's alerts are raised at the same instant.
        Index(None, "raised_at", "id"),
        Index("ix_alerts_unresolved", "kind", postgresql_where=text("resolved_at IS NULL")),
        Index(
            "ix_alerts_open",
            "tablet_id",
            postgresql_where=text("acknowledged_at IS NULL AND resolved_at IS NULL"),
        ),
        Index(None, "notify_at", postgresql_where=text("notify_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    tablet_id: Mapped[TabletForeignKey]
    kind: Mapped[AlertKind]
    # Identifies the cause within its tablet and kind, so that raising it twice stores one alert.
    key: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    # The tablet's date of the dose or check-in, which can be earlier than that of `raised_at`.
    local_date: Mapped[date | None]
    # None addresses every owner and caregiver; otherwise only this member, whatever their role.
    target_account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    raised_at: Mapped[datetime]

    acknowledged_at: Mapped[datetime | None]
    acknowledged_by_id: Mapped[OptionalAccountForeignKey]
    resolved_at: Mapped[datetime | None]
    resolution: Mapped[str | None]

    # When the next e-mail and push are due, or None when none is.
    notify_at: Mapped[datetime | None]
    notification_count: Mapped[int] = mapped_column(default=0)

    tablet: Mapped[Tablet] = relationship(lazy="joined", innerjoin=True)
    acknowledged_by: Mapped[Account | None] = relationship(
        lazy="joined", foreign_keys="Alert.acknowledged_by_id"
    )

    @property
    def acknowledged_by_name(self) -> str | None:
        if self.acknowledged_at is None:
            return None
        return (self.acknowledged_by and self.acknowledged_by.display_name) or "A caregiver"


# An open alert still needs a person: nobody has acknowledged it and its cause has not ended.
IS_OPEN = Alert.acknowledged_at.is_(None) & Alert.resolved_at.is_(None)


class MutedAlertKind(Base):
    """A kind of alert for which an account has turned e-mail off."""

    __tablename__ = "muted_alert_kinds"

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    kind: Mapped[AlertKind] = mapped_column(primary_key=True)


class HeartbeatMonitor(Base):
    """A single row: the period during which some server process has been receiving heartbeats."""

    __tablename__ = "heartbeat_monitor"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    running_since: Mapped[datetime]
    checked_at: Mapped[datetime]
