"""Keeps a report that waits behind others from being taken for an offline tablet."""

from datetime import timedelta

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert

from kinlight.reminders.models import ReminderEvent, ReportBacklog
from kinlight.tablets.models import PRESENCE_TIMEOUT, Tablet
from kinlight.transaction import Transaction

# Longer than the app's request timeout plus its longest retry delay.
BACKLOG_RECOVERY_PERIOD = timedelta(minutes=1)
# Counted from an event's deadline, so that a lasting overload cannot suppress its alert.
MAX_BACKLOG_DELAY = timedelta(minutes=5)


async def record_backlog(transaction: Transaction) -> None:
    await transaction.session.flush()
    await transaction.session.execute(
        insert(ReportBacklog)
        .values(id=1, observed_at=transaction.now)
        .on_conflict_do_update(
            index_elements=[ReportBacklog.id], set_={"observed_at": transaction.now}
        )
    )


def match_awaited_events(transaction: Transaction) -> ColumnElement[bool]:
    """Match the events of connected tablets while any process has had a recent backlog."""
    now = transaction.now
    has_backlog = exists().where(ReportBacklog.observed_at > now - BACKLOG_RECOVERY_PERIOD)
    is_connected = (
        select(Tablet.id)
        .where(
            Tablet.id == ReminderEvent.tablet_id,
            Tablet.socket_id.is_not(None),
            Tablet.last_seen_at > now - PRESENCE_TIMEOUT,
        )
        .correlate(ReminderEvent)
        .exists()
    )
    return has_backlog & (ReminderEvent.deadline_at > now - MAX_BACKLOG_DELAY) & is_connected
