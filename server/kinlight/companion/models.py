from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base, PrimaryKey, TabletForeignKey


class FamilyAnswer(Base):
    """A caregiver's answer to a question that the recipient asks repeatedly."""

    __tablename__ = "family_answers"

    id: Mapped[PrimaryKey]
    tablet_id: Mapped[TabletForeignKey] = mapped_column(index=True)
    question: Mapped[str]
    answer: Mapped[str]
    # The last local date on which the answer is given.
    ends_on: Mapped[date | None]
    created_at: Mapped[datetime]
