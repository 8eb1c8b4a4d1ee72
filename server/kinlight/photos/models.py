from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import AccountForeignKey, Base, PrimaryKey, TabletForeignKey
from kinlight.media.models import MediaForeignKey


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        Index(None, "tablet_id", "position"),
        Index(None, "tablet_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    tablet_id: Mapped[TabletForeignKey]
    media_key: Mapped[MediaForeignKey]
    # Ascending and distinct within a tablet. It may be negative, and deletions leave gaps.
    position: Mapped[int]
    caption: Mapped[str] = mapped_column(default="")
    added_by: Mapped[AccountForeignKey] = mapped_column(index=True)
    created_at: Mapped[datetime]
