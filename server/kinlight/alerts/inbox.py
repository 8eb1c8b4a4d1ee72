"""One account's view of alerts: what it can read, acknowledge and mute."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, case, delete, func, select
from sqlalchemy.dialects.postgresql import distinct_on, insert

from kinlight.access.rules import Action
from kinlight.accounts.models import Account
from kinlight.alerts.audience import IS_RECIPIENT
from kinlight.alerts.models import IS_OPEN, Alert, AlertKind, MutedAlertKind
from kinlight.alerts.schemas import AlertPage, AlertSummaryRead
from kinlight.alerts.service import AlertDraft, publish_alert_changes, raise_alert
from kinlight.errors import NotFoundError
from kinlight.pagination import PageRequest, fetch_page
from kinlight.rate_limits.service import RateLimit, enforce_rate_limit
from kinlight.realtime.emit import publish_account_change, publish_change
from kinlight.tablets.models import Tablet, TabletMember
from kinlight.transaction import Transaction

TEST_ALERT_LIMIT = RateLimit("test_alert", max_count=10, window=timedelta(hours=1))
# `AlertKind` is declared from most to least urgent.
URGENCY_RANK = case(*[(Alert.kind == kind, rank) for rank, kind in enumerate(AlertKind)])


def select_visible_alerts(account: Account) -> Select[Alert]:
    statement = select(Alert).join(TabletMember, IS_RECIPIENT)
    return statement.where(TabletMember.account_id == account.id)


async def list_alerts(
    transaction: Transaction,
    account: Account,
    is_open: bool | None,
    tablet_id: UUID | None,
    page: PageRequest,
) -> AlertPage:
    statement = select_visible_alerts(account)
    if is_open is not None:
        statement = statement.where(IS_OPEN if is_open else ~IS_OPEN)
    if tablet_id is not None:
        statement = statement.where(Alert.tablet_id == tablet_id)
    alerts, next_cursor = await fetch_page(
        transaction.session, statement, page, Alert.raised_at, Alert.id
    )
    return AlertPage.model_validate({"items": alerts, "next_cursor": next_cursor})


async def summarize_alerts(transaction: Transaction, account: Account) -> AlertSummaryRead:
    result = await transaction.session.execute(
        select_visible_alerts(account)
        .where(IS_OPEN)
        .add_columns(func.count().over())
        .ext(distinct_on(Alert.tablet_id))
        .order_by(Alert.tablet_id, URGENCY_RANK, Alert.raised_at.desc())
    )
    rows = result.all()
    return AlertSummaryRead.model_validate(
        {"open_count": rows[0][1] if rows else 0, "top_alerts": [row[0] for row in rows]}
    )


async def acknowledge_alert(transaction: Transaction, account: Account, alert_id: UUID) -> Alert:
    """The first acknowledgement stands; a later one only learns who made it."""
    alert = await transaction.session.scalar(
        select_visible_alerts(account).where(Alert.id == alert_id).with_for_update(of=Alert)
    )
    if alert is None:
        raise NotFoundError("Alert")
    if alert.acknowledged_at is not None:
        # The joined account was read before the lock was granted.
        await transaction.session.refresh(alert)
        return alert
    alert.acknowledged_at = transaction.now
    alert.acknowledged_by = account
    if alert.notification_count > 0 and alert.resolved_at is None:
        alert.notify_at = None
    await publish_alert_changes(transaction, [(alert.tablet_id, alert.target_account_id)])
    if alert.kind is AlertKind.HELP:
        await publish_change(transaction, "help", alert.tablet_id, Action.REQUEST_HELP)
    return alert


async def raise_test_alert(
    transaction: Transaction, tablet: Tablet, account: Account, request_id: UUID
) -> None:
    await enforce_rate_limit(transaction, TEST_ALERT_LIMIT, account.id)
    draft = AlertDraft(
        tablet.id,
        AlertKind.TEST,
        key=f"{account.id}/{request_id}",
        title="Test alert",
        body=f"This is how alerts about {tablet.recipient_name} reach you. Nobody else was told.",
        target_account_id=account.id,
    )
    await raise_alert(transaction, draft)


async def list_muted_kinds(transaction: Transaction, account: Account) -> list[AlertKind]:
    statement = select(MutedAlertKind.kind).where(MutedAlertKind.account_id == account.id)
    return list(await transaction.session.scalars(statement))


async def replace_muted_kinds(
    transaction: Transaction, account: Account, kinds: list[AlertKind]
) -> None:
    session = transaction.session
    await session.execute(delete(MutedAlertKind).where(MutedAlertKind.account_id == account.id))
    if kinds:
        rows = [{"account_id": account.id, "kind": kind} for kind in kinds]
        await session.execute(insert(MutedAlertKind).values(rows).on_conflict_do_nothing())
    publish_account_change(transaction, "alerts", [account.id])
