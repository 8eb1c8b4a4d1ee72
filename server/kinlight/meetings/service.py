from datetime import timedelta
from urllib.parse import quote
from uuid import UUID

from sqlalchemy import func, select

from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.alerts.models import AlertKind
from kinlight.alerts.service import AlertDraft, raise_alert, resolve_alert
from kinlight.alerts.wording import format_local_time
from kinlight.config import Config
from kinlight.errors import ConflictError, InvalidFieldsError, NotFoundError
from kinlight.meetings.models import IS_SUSPENDED, Meeting, MeetingState
from kinlight.meetings.schemas import (
    MeetingRead,
    MeetingReportCreate,
    MeetingScheduleRead,
    MeetingUpdate,
)
from kinlight.realtime.emit import publish_change
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

RESOURCE = "meetings"
OPEN_LEAD_TIME = timedelta(minutes=1)
JOIN_TIMEOUT = timedelta(minutes=2)
LISTED_HISTORY = timedelta(days=7)
MAX_LISTED_MEETING_COUNT = 200


def build_meeting_read(
    config: Config, access: TabletAccess, meeting: Meeting, is_suspended: bool
) -> MeetingRead:
    meeting_read = MeetingRead.model_validate(meeting)
    meeting_read.is_suspended = is_suspended
    if not access.is_allowed(Action.JOIN_MEETING):
        meeting_read.meeting_id, meeting_read.passcode = "", None
    elif config.meeting_url_template and not is_suspended:
        meeting_read.join_url = config.meeting_url_template.replace(
            "{meeting_id}", quote(meeting.meeting_id, safe="")
        ).replace("{passcode}", quote(meeting.passcode or "", safe=""))
    return meeting_read


async def get_schedule(transaction: Transaction, access: TabletAccess) -> MeetingScheduleRead:
    rows = await transaction.session.execute(
        select(Meeting, IS_SUSPENDED)
        .where(
            Meeting.tablet_id == access.tablet.id,
            Meeting.starts_at > transaction.now - LISTED_HISTORY,
        )
        .order_by(Meeting.starts_at, Meeting.id)
    )
    return MeetingScheduleRead(
        meetings=[
            build_meeting_read(transaction.config, access, meeting, is_suspended)
            for meeting, is_suspended in rows
        ],
        is_meeting_service_configured=transaction.config.meeting_url_template is not None,
        classes_url=transaction.config.classes_url,
    )


async def find_meeting(transaction: Transaction, tablet: Tablet, id_: UUID) -> Meeting | None:
    meeting = await transaction.session.get(Meeting, id_, with_for_update=True)
    if meeting is not None and meeting.tablet_id != tablet.id:
        raise NotFoundError("Meeting")
    return meeting


async def require_meeting_capacity(transaction: Transaction, tablet: Tablet) -> None:
    result = await transaction.session.execute(
        select(func.count()).where(
            Meeting.tablet_id == tablet.id, Meeting.starts_at > transaction.now - LISTED_HISTORY
        )
    )
    if result.scalar_one() >= MAX_LISTED_MEETING_COUNT:
        raise ConflictError(
            "too_many_meetings", f"A tablet lists at most {MAX_LISTED_MEETING_COUNT} meetings"
        )


async def save_meeting(
    transaction: Transaction, access: TabletAccess, id_: UUID, body: MeetingUpdate
) -> Meeting:
    tablet = access.tablet
    meeting = await find_meeting(transaction, tablet, id_)
    if meeting is None:
        await require_meeting_capacity(transaction, tablet)
        meeting = Meeting(id=id_, tablet_id=tablet.id, revision=0)
        transaction.session.add(meeting)
    meeting.saved_by = access.require_account().id
    meeting.title = body.title
    meeting.duration_minutes = body.duration_minutes

    join_details = (body.starts_at, body.meeting_id, body.passcode or None)
    if join_details != (meeting.starts_at, meeting.meeting_id, meeting.passcode):
        meeting.starts_at, meeting.meeting_id, meeting.passcode = join_details
        if meeting.ends_at <= transaction.now:
            raise InvalidFieldsError({"starts_at": "That meeting would already be over."})
        opens_at = max(meeting.starts_at - OPEN_LEAD_TIME, transaction.now)
        meeting.join_deadline_at = opens_at + JOIN_TIMEOUT
        meeting.state = MeetingState.SCHEDULED
        meeting.revision += 1
    await publish_change(transaction, RESOURCE, tablet.id, Action.VIEW_MEETINGS)
    return meeting


async def delete_meeting(transaction: Transaction, tablet: Tablet, id_: UUID) -> None:
    if meeting := await find_meeting(transaction, tablet, id_):
        await transaction.session.delete(meeting)
        await publish_change(transaction, RESOURCE, tablet.id, Action.VIEW_MEETINGS)


def build_alert_key(meeting: Meeting) -> str:
    return f"{meeting.id}/{meeting.starts_at.isoformat()}"


def describe_failure_cause(tablet: Tablet, is_suspended: bool) -> str:
    if tablet.paired_at is None:
        return "No tablet is linked."
    if is_suspended:
        return (
            "It's on hold, because the person who planned it can no longer call the tablet. "
            "To let the tablet join, open it in Meetings and save it."
        )
    return "Check the meeting ID and passcode, and that the tablet is online."


async def mark_meeting_failed(
    transaction: Transaction, tablet: Tablet, meeting: Meeting, is_suspended: bool = False
) -> None:
    meeting.state = MeetingState.FAILED
    start_time = format_local_time(meeting.starts_at, tablet.timezone)
    draft = AlertDraft(
        tablet_id=tablet.id,
        kind=AlertKind.MEETING_FAILED,
        key=build_alert_key(meeting),
        title="Meeting could not start",
        body=(
            f"{tablet.recipient_name}'s tablet could not join {meeting.title} at {start_time}. "
            f"{describe_failure_cause(tablet, is_suspended)}"
        ),
    )
    await raise_alert(transaction, draft)


async def record_report(
    transaction: Transaction, tablet: Tablet, id_: UUID, report: MeetingReportCreate
) -> None:
    """Joined is final, so repeated and reordered reports give the same result."""
    meeting = await find_meeting(transaction, tablet, id_)
    if meeting is None:
        raise NotFoundError("Meeting")
    if report.revision != meeting.revision or meeting.state is MeetingState.JOINED:
        return
    if report.outcome == "failed":
        await mark_meeting_failed(transaction, tablet, meeting)
    else:
        meeting.state = MeetingState.JOINED
        resolution = f"{tablet.recipient_name}'s tablet joined {meeting.title}."
        await resolve_alert(
            transaction, tablet.id, AlertKind.MEETING_FAILED, build_alert_key(meeting), resolution
        )
    await publish_change(transaction, RESOURCE, tablet.id, Action.VIEW_MEETINGS)
