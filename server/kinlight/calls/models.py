from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, relationship

from kinlight.accounts.models import Account
from kinlight.database import Base, OptionalAccountForeignKey, PrimaryKey, TabletForeignKey


class CallDirection(StrEnum):
    TO_TABLET = auto()
    FROM_TABLET = auto()


class CallState(StrEnum):
    RINGING = auto()
    CONNECTED = auto()
    ENDED = auto()
    MISSED = auto()
    FAILED = auto()


class CallEndReason(StrEnum):
    HUNG_UP = auto()
    DECLINED = auto()
    NO_ANSWER = auto()
    UNREACHABLE = auto()
    BUSY = auto()
    CONNECTION_FAILED = auto()
    PERMISSION_DENIED = auto()
    ACCESS_REVOKED = auto()


class Call(Base):
    __tablename__ = "calls"
    __table_args__ = (
        Index(None, "tablet_id", "started_at", "id"),
        Index(
            "uq_calls_live_tablet_id",
            "tablet_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    # Made by the client that starts the call.
    id: Mapped[PrimaryKey]
    tablet_id: Mapped[TabletForeignKey]
    # The member on the phone, in either direction.
    caller_id: Mapped[OptionalAccountForeignKey]
    direction: Mapped[CallDirection]
    state: Mapped[CallState]
    # None with `ended_at` set means that the tablet stopped reporting; media may still be flowing.
    end_reason: Mapped[CallEndReason | None]
    started_at: Mapped[datetime]
    answered_at: Mapped[datetime | None]
    # When a party first reported that media arrives.
    connected_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    tablet_reported_at: Mapped[datetime]

    caller: Mapped[Account | None] = relationship(lazy="raise")

    @property
    def is_call_request(self) -> bool:
        """Whether the recipient called, did not give up, and never got through."""
        return (
            self.direction is CallDirection.FROM_TABLET
            and self.connected_at is None
            and self.end_reason not in (None, CallEndReason.HUNG_UP, CallEndReason.ACCESS_REVOKED)
        )
