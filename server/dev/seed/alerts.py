from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from dev.seed.checkins import PAINFUL_DAY_AGE, get_check_in_time
from dev.seed.family import SeededFamily
from kinlight.alerts.models import Alert, AlertKind
from kinlight.alerts.wording import format_local_datetime, format_local_time
from kinlight.reminders.models import EventState, ReminderEvent
from kinlight.reminders.wording import describe_undone, format_title
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction


def build_alert(
    tablet: Tablet, kind: AlertKind, raised_at: datetime, title: str, body: str
) -> Alert:
    """`body` may name the time of the alert as `{when}`."""
    return Alert(
        tablet_id=tablet.id,
        kind=kind,
        key=raised_at.isoformat(),
        title=title,
        body=body.format(when=format_local_datetime(raised_at, tablet.timezone)),
        raised_at=raised_at,
        notification_count=1,
    )


async def seed_missed_reminder_alerts(transaction: Transaction, family: SeededFamily) -> None:
    """Ruth's have been acknowledged; Sam's still need attention."""
    events = await transaction.session.scalars(
        select(ReminderEvent).where(ReminderEvent.state == EventState.MISSED)
    )
    for event in list(events):
        tablet = await transaction.session.get_one(Tablet, event.tablet_id)
        title, body = format_title([event]), " ".join(describe_undone(tablet, [event]))
        alert = build_alert(tablet, AlertKind.REMINDER_MISSED, event.deadline_at, title, body)
        alert.key = event.due_at.astimezone(UTC).isoformat()
        event.is_alerted = True
        if tablet is family.plus_tablet:
            alert.acknowledged_at = alert.raised_at + timedelta(minutes=4)
            alert.acknowledged_by_id = family.owner.id
        transaction.session.add(alert)


async def seed_alerts(transaction: Transaction, family: SeededFamily) -> None:
    await seed_missed_reminder_alerts(transaction, family)
    tablet = family.plus_tablet
    concern = build_alert(
        tablet,
        AlertKind.CHECK_IN_CONCERN,
        get_check_in_time(transaction, family, PAINFUL_DAY_AGE),
        "Pain 8 of 10",
        "Ruth reported this in the check-in on {when}.",
    )
    concern.acknowledged_at = concern.raised_at + timedelta(minutes=6)
    concern.acknowledged_by_id = family.owner.id

    help_request = build_alert(
        tablet,
        AlertKind.HELP,
        get_check_in_time(transaction, family, 3) + timedelta(hours=7, minutes=26),
        "Ruth asked for help",
        "Asked from the tablet on {when}.",
    )
    help_request.acknowledged_at = help_request.raised_at + timedelta(minutes=1)
    help_request.acknowledged_by_id = family.caregiver.id
    help_request.resolved_at = help_request.raised_at + timedelta(minutes=9)
    ended = format_local_time(help_request.resolved_at, tablet.timezone)
    help_request.resolution = f'Ruth said "I\'m OK" at {ended}.'

    call_request = build_alert(
        tablet,
        AlertKind.CALL_REQUEST,
        transaction.now - timedelta(minutes=50),
        "Ruth would like to talk",
        "Ruth tried to reach you on {when}.",
    )
    call_request.target_account_id = family.owner.id
    transaction.session.add_all([concern, help_request, call_request])
