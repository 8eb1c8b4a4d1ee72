from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base, PrimaryKey


class OutboxMail(Base):
    """A mail awaiting delivery. The row is deleted once the SMTP server accepts it."""

    __tablename__ = "outbox_mails"

    id: Mapped[PrimaryKey]
    tablet_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tablets.id", ondelete="CASCADE"), index=True
    )
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    is_urgent: Mapped[bool]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
