from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base, TabletForeignKey

MediaForeignKey = Annotated[
    str, mapped_column(ForeignKey("media.key", ondelete="CASCADE"), index=True)
]


class MediaKind(StrEnum):
    IMAGE = auto()
    VIDEO = auto()
    AUDIO = auto()


class Media(Base):
    """A stored file. It is deleted once no foreign key refers to it."""

    __tablename__ = "media"

    key: Mapped[str] = mapped_column(primary_key=True)
    tablet_id: Mapped[TabletForeignKey] = mapped_column(index=True)
    # None when the tablet's own device uploaded the file.
    uploaded_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_s: Mapped[float | None]
    created_at: Mapped[datetime]


class MediaUsage(Base):
    """The total `size_bytes` of a tablet's media, written with each insert and deletion."""

    __tablename__ = "media_usage"

    tablet_id: Mapped[TabletForeignKey] = mapped_column(primary_key=True)
    used_bytes: Mapped[int] = mapped_column(BigInteger)


class PendingDeletion(Base):
    """A directory whose rows are deleted. It is recorded so that a crash cannot orphan it."""

    __tablename__ = "pending_deletions"

    # Relative to MEDIA_DIRECTORY.
    path: Mapped[str] = mapped_column(primary_key=True)
