"""Raises and resolves alerts. `notifications` sends their e-mail and push from the stored rows."""

from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import Insert, insert

from kinlight.access.rules import Action
from kinlight.alerts.models import Alert, AlertKind
from kinlight.database import match_ids
from kinlight.realtime.emit import publish_account_change, publish_changes
from kinlight.transaction import Transaction

RESOURCE = "alerts"
TEXT_COLUMNS = ["title", "body"]
STATE_COLUMNS = [
    "raised_at",
    "notify_at",
    "notification_count",
    "acknowledged_at",
    "acknowledged_by_id",
    "resolved_at",
    "resolution",
]


@dataclass(frozen=True)
class AlertDraft:
    tablet_id: UUID
    kind: AlertKind
    key: str
    title: str
    body: str
    target_account_id: UUID | None = None
    local_date: date | None = None
    # Whether a change to an existing alert's text also reopens it and notifies again.
    notify_again: bool = False


def build_upsert(notify_again: bool) -> Insert:
    statement = insert(Alert)
    draft = statement.excluded
    column_names = TEXT_COLUMNS + STATE_COLUMNS if notify_again else TEXT_COLUMNS
    return statement.on_conflict_do_update(
        index_elements=[Alert.tablet_id, Alert.kind, Alert.key],
        # A bound parameter here would make SQLAlchemy send one statement per row.
        set_={name: draft[name] for name in column_names},
        where=tuple_(Alert.title, Alert.body) != tuple_(draft.title, draft.body),
    )


async def raise_alerts(transaction: Transaction, drafts: Iterable[AlertDraft]) -> None:
    """Store each draft, or update the text of the alert that has its tablet, kind and key."""
    drafts_by_key = {(draft.tablet_id, draft.kind, draft.key): draft for draft in drafts}
    # A fixed order keeps concurrent batches from deadlocking.
    sorted_drafts = [drafts_by_key[key] for key in sorted(drafts_by_key)]
    connection = await transaction.session.connection()
    for notify_again in {draft.notify_again for draft in sorted_drafts}:
        rows = [
            {
                "tablet_id": draft.tablet_id,
                "kind": draft.kind,
                "key": draft.key,
                "title": draft.title,
                "body": draft.body,
                "target_account_id": draft.target_account_id,
                "local_date": draft.local_date,
                "raised_at": transaction.now,
                "notify_at": transaction.now,
            }
            for draft in sorted_drafts
            if draft.notify_again == notify_again
        ]
        statement = build_upsert(notify_again).returning(Alert.tablet_id, Alert.target_account_id)
        changed_rows = await connection.execute(statement, rows)
        await publish_alert_changes(transaction, [(row[0], row[1]) for row in changed_rows])


async def raise_alert(transaction: Transaction, draft: AlertDraft) -> None:
    await raise_alerts(transaction, [draft])


async def lock_alert(
    transaction: Transaction, tablet_id: UUID, kind: AlertKind, key: str
) -> Alert | None:
    return await transaction.session.scalar(
        select(Alert)
        .where(Alert.tablet_id == tablet_id, Alert.kind == kind, Alert.key == key)
        .with_for_update(of=Alert)
        .execution_options(populate_existing=True)
    )


async def send_alert_update(
    transaction: Transaction, tablet_id: UUID, kind: AlertKind, key: str
) -> None:
    """Notify with the alert's current text, without reopening an acknowledged alert."""
    alert = await lock_alert(transaction, tablet_id, kind, key)
    if alert and alert.resolved_at is None:
        alert.notify_at = transaction.now


async def resolve_alerts(transaction: Transaction, resolutions: Mapping[Alert, str]) -> None:
    """Record why each alert's cause has ended, and tell those who were alerted."""
    alerts = [alert for alert in resolutions if alert.resolved_at is None]
    for alert in alerts:
        alert.resolution = resolutions[alert]
        alert.resolved_at = alert.notify_at = transaction.now
    await publish_alert_changes(
        transaction, [(alert.tablet_id, alert.target_account_id) for alert in alerts]
    )


async def resolve_alert(
    transaction: Transaction, tablet_id: UUID, kind: AlertKind, key: str, resolution: str
) -> None:
    """Does nothing when no such alert exists or it is already resolved."""
    if alert := await lock_alert(transaction, tablet_id, kind, key):
        await resolve_alerts(transaction, {alert: resolution})


async def find_offline_tablet_ids(
    transaction: Transaction, tablet_ids: Collection[UUID]
) -> set[UUID]:
    """Return those of `tablet_ids` that have an unresolved offline alert, acknowledged or not."""
    statement = select(Alert.tablet_id).where(
        match_ids(Alert.tablet_id, tablet_ids),
        Alert.kind == AlertKind.TABLET_OFFLINE,
        Alert.resolved_at.is_(None),
    )
    return set(await transaction.session.scalars(statement))


async def publish_alert_changes(
    transaction: Transaction, audiences: Collection[tuple[UUID, UUID | None]]
) -> None:
    """Each of `audiences` is an alert's `tablet_id` and `target_account_id`."""
    for tablet_id, account_id in audiences:
        if account_id is not None:
            publish_account_change(transaction, RESOURCE, [account_id], tablet_id)
    tablet_ids = {tablet_id for tablet_id, account_id in audiences if account_id is None}
    await publish_changes(transaction, RESOURCE, tablet_ids, Action.VIEW_ALERTS)
