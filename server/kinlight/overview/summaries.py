"""Each tablet's alerts, reminders and last check-in, in a fixed number of queries."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import distinct_on

from kinlight.accounts.models import Account
from kinlight.alerts.inbox import URGENCY_RANK, select_visible_alerts
from kinlight.alerts.models import IS_OPEN, Alert
from kinlight.checkins.models import CheckIn
from kinlight.database import match_ids
from kinlight.overview.schemas import LastCheckInRead, TabletSummaryRead, TopAlertRead
from kinlight.reminders.summary import summarize_reminders
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

Summaries = dict[UUID, TabletSummaryRead]


async def summarize_tablets(
    transaction: Transaction, account: Account, tablets: Sequence[Tablet]
) -> Summaries:
    summaries = {tablet.id: TabletSummaryRead() for tablet in tablets}
    if tablets:
        await add_alerts(transaction, summaries, account)
        await add_reminders(transaction, summaries, tablets)
        await add_check_ins(transaction, summaries)
    return summaries


async def add_alerts(transaction: Transaction, summaries: Summaries, account: Account) -> None:
    open_count = func.count().over(partition_by=Alert.tablet_id)
    rows = await transaction.session.execute(
        select_visible_alerts(account)
        .with_only_columns(Alert.tablet_id, Alert.kind, Alert.title, Alert.raised_at, open_count)
        .where(IS_OPEN, match_ids(Alert.tablet_id, summaries))
        .ext(distinct_on(Alert.tablet_id))
        .order_by(Alert.tablet_id, URGENCY_RANK, Alert.raised_at.desc())
    )
    for tablet_id, kind, title, raised_at, count in rows:
        summaries[tablet_id].top_alert = TopAlertRead(kind=kind, title=title, raised_at=raised_at)
        summaries[tablet_id].open_alert_count = count


async def add_reminders(
    transaction: Transaction, summaries: Summaries, tablets: Sequence[Tablet]
) -> None:
    for reminders in await summarize_reminders(transaction, tablets):
        summary = summaries[reminders.tablet_id]
        summary.done_count = reminders.done_count
        summary.due_count = reminders.due_count
        summary.next_reminder_at = reminders.next_due_at
        summary.are_reminders_paused = reminders.is_paused


async def add_check_ins(transaction: Transaction, summaries: Summaries) -> None:
    latest = (
        select(CheckIn.answered_at, CheckIn.mood)
        .where(CheckIn.tablet_id == Tablet.id)
        .order_by(CheckIn.date.desc())
        .limit(1)
        .lateral()
    )
    rows = await transaction.session.execute(
        select(Tablet.id, latest.c.answered_at, latest.c.mood)
        .select_from(Tablet)
        .join(latest, true())
        .where(match_ids(Tablet.id, summaries))
    )
    for tablet_id, answered_at, mood in rows:
        summaries[tablet_id].last_check_in = LastCheckInRead(answered_at=answered_at, mood=mood)
