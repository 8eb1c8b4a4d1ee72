from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinlight.accounts.models import Account
from kinlight.database import Base, PrimaryKey, TabletForeignKey


class MessageKind(StrEnum):
    TEXT = auto()
    PHOTO = auto()
    VIDEO = auto()


class QuickReply(StrEnum):
    HEART = auto()
    THANK_YOU = auto()
    CALL_ME = auto()


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index("ix_messages_thread", "tablet_id", "created_at", "id"),
        Index(
            "ix_messages_unseen",
            "tablet_id",
            "created_at",
            postgresql_where=text("seen_at IS NULL AND sender_id IS NOT NULL"),
        ),
        Index(
            "ix_messages_videos", "tablet_id", "created_at", postgresql_where=text("kind = 'video'")
        ),
    )

    # Chosen by the client, so that a retried request stores nothing new.
    id: Mapped[PrimaryKey]
    tablet_id: Mapped[TabletForeignKey]
    # None when the recipient sent the message from the tablet.
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    # The sender of the message that a quick reply answers.
    addressee_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[MessageKind]
    body: Mapped[str | None]
    quick_reply: Mapped[QuickReply | None]
    media_key: Mapped[str | None] = mapped_column(
        ForeignKey("media.key", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
    seen_at: Mapped[datetime | None]

    sender: Mapped[Account | None] = relationship(foreign_keys=sender_id, lazy="joined")
    addressee: Mapped[Account | None] = relationship(foreign_keys=addressee_id, lazy="joined")
