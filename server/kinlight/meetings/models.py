from datetime import datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import Index, exists, text
from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base, OptionalAccountForeignKey, PrimaryKey, TabletForeignKey
from kinlight.tablets.models import MemberRole, TabletMember


class MeetingState(StrEnum):
    SCHEDULED = auto()
    JOINED = auto()
    FAILED = auto()
    # The tablet was not expected to join: it lacked Plus, or no meeting service was configured.
    SKIPPED = auto()


class Meeting(Base):
    __tablename__ = "meetings"
    __table_args__ = (
        Index(None, "tablet_id", "starts_at"),
        Index(None, "join_deadline_at", postgresql_where=text("state = 'scheduled'")),
    )

    id: Mapped[PrimaryKey]
    tablet_id: Mapped[TabletForeignKey]
    title: Mapped[str]
    starts_at: Mapped[datetime]
    duration_minutes: Mapped[int]
    meeting_id: Mapped[str]
    passcode: Mapped[str | None]
    state: Mapped[MeetingState] = mapped_column(default=MeetingState.SCHEDULED)
    # Increases when the start, ID or passcode changes, after which the tablet joins afresh.
    revision: Mapped[int] = mapped_column(default=1)
    join_deadline_at: Mapped[datetime]
    # The member who last saved it.
    saved_by: Mapped[OptionalAccountForeignKey]

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + timedelta(minutes=self.duration_minutes)


# A meeting opens the camera, so the tablet joins only while the member who saved it is approved.
IS_SUSPENDED = ~exists().where(
    TabletMember.tablet_id == Meeting.tablet_id,
    TabletMember.account_id == Meeting.saved_by,
    TabletMember.auto_answer | (TabletMember.role == MemberRole.OWNER),
)
