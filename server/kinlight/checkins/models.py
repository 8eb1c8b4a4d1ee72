import datetime as dt

from sqlalchemy import ARRAY, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base, PrimaryKey, TabletForeignKey


class CheckIn(Base):
    __tablename__ = "check_ins"
    __table_args__ = (UniqueConstraint("tablet_id", "date"),)

    id: Mapped[PrimaryKey]
    tablet_id: Mapped[TabletForeignKey]
    # In the tablet's time zone.
    date: Mapped[dt.date]
    meds_taken: Mapped[bool | None]
    meals: Mapped[int | None]
    mood: Mapped[int | None]
    pain: Mapped[int | None]
    activity: Mapped[str | None]
    # Tells "Not sure" from a question that was not asked or not reached; both leave a null.
    unsure_questions: Mapped[list[str]] = mapped_column(ARRAY(Text()), default=list)
    # The first answer's time, which identifies one pass through the questions.
    started_at: Mapped[dt.datetime]
    answered_at: Mapped[dt.datetime]
