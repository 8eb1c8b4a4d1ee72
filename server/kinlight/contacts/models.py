from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinlight.accounts.models import Account
from kinlight.database import AccountForeignKey, Base, PrimaryKey, TabletForeignKey
from kinlight.tablets.models import MemberRole, Tablet


class Invitation(Base):
    """A pending invitation. Accepting, declining or withdrawing it deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("tablet_id", "email"),)

    id: Mapped[PrimaryKey]
    tablet_id: Mapped[TabletForeignKey]
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[MemberRole]
    inviter_id: Mapped[AccountForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime]

    tablet: Mapped[Tablet] = relationship(lazy="joined", innerjoin=True)
    inviter: Mapped[Account] = relationship(lazy="joined", innerjoin=True)

    @property
    def recipient_name(self) -> str:
        return self.tablet.recipient_name
