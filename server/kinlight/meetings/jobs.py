from datetime import timedelta

from sqlalchemy import select

from kinlight.access.rules import Action, Feature, has_feature
from kinlight.jobs import JobRegistry
from kinlight.meetings.models import IS_SUSPENDED, Meeting, MeetingState
from kinlight.meetings.service import RESOURCE, mark_meeting_failed
from kinlight.realtime.emit import publish_changes
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

BATCH_SIZE = 200
REPORT_GRACE_PERIOD = timedelta(seconds=30)

jobs = JobRegistry()


@jobs.register(interval_s=5)
async def mark_overdue_meetings_failed(transaction: Transaction) -> bool:
    """A tablet that is offline or switched off cannot report its own failure."""
    result = await transaction.session.execute(
        select(Meeting, Tablet, IS_SUSPENDED)
        .join(Tablet)
        .where(
            Meeting.state == MeetingState.SCHEDULED,
            Meeting.join_deadline_at <= transaction.now - REPORT_GRACE_PERIOD,
        )
        .limit(BATCH_SIZE)
        .with_for_update(of=Meeting, skip_locked=True)
    )
    rows = result.all()
    is_configured = transaction.config.meeting_url_template is not None
    for meeting, tablet, is_suspended in rows:
        if is_configured and has_feature(tablet, Feature.MEETINGS, meeting.join_deadline_at):
            await mark_meeting_failed(transaction, tablet, meeting, is_suspended)
        else:
            meeting.state = MeetingState.SKIPPED
    tablet_ids = {tablet.id for _, tablet, _ in rows}
    await publish_changes(transaction, RESOURCE, tablet_ids, Action.VIEW_MEETINGS)
    return len(rows) == BATCH_SIZE
