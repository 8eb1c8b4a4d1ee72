from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base, PrimaryKey, TabletForeignKey
from kinlight.media.models import MediaForeignKey


class Track(Base):
    __tablename__ = "tracks"

    id: Mapped[PrimaryKey]
    tablet_id: Mapped[TabletForeignKey] = mapped_column(index=True)
    media_key: Mapped[MediaForeignKey]
    title: Mapped[str]
    duration_s: Mapped[float]
    created_at: Mapped[datetime]
