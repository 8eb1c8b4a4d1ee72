from datetime import datetime, time, timedelta
from uuid import uuid4

from dev.seed.family import SeededFamily
from kinlight.access.rules import Role
from kinlight.access.service import TabletAccess
from kinlight.meetings.schemas import MeetingUpdate
from kinlight.meetings.service import save_meeting
from kinlight.transaction import Transaction


async def seed_meetings(transaction: Transaction, family: SeededFamily) -> None:
    tablet = family.plus_tablet
    today = transaction.now.astimezone(tablet.zone).date()
    next_sunday = today + timedelta(days=7 - today.isoweekday() % 7)
    meeting = MeetingUpdate(
        title="Sunday family catch-up",
        starts_at=datetime.combine(next_sunday, time(15), tablet.zone),
        meeting_id="823 4567 8901",
        passcode="garden",
    )
    access = TabletAccess(tablet, Role.OWNER, transaction.now, family.owner)
    await save_meeting(transaction, access, uuid4(), meeting)
