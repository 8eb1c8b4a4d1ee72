"""Turns due alerts into outbox mail and pushes, apart from the transaction that raised them."""

import asyncio
import logging
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import exists, select

from kinlight.accounts.models import Account
from kinlight.alerts.audience import IS_RECIPIENT
from kinlight.alerts.models import Alert, AlertKind, MutedAlertKind
from kinlight.alerts.push import PushSender
from kinlight.alerts.wording import format_mail_body, format_subject
from kinlight.database import match_ids
from kinlight.mail.outbox import QueuedMail, enqueue_mails
from kinlight.tablets.models import TabletMember
from kinlight.transaction import Transaction

logger = logging.getLogger(__name__)

BATCH_SIZE = 500
HELP_REPEAT_INTERVAL = timedelta(minutes=2)
HELP_REPEAT_DURATION = timedelta(minutes=30)
PUSH_TIMEOUT_S = 5


def get_next_notification_time(alert: Alert, now: datetime) -> datetime | None:
    is_open = alert.acknowledged_at is None and alert.resolved_at is None
    if alert.kind is not AlertKind.HELP or not is_open:
        return None
    # Counting from `raised_at` keeps the job's latency from accumulating over the repeats.
    delay = ((now - alert.raised_at) // HELP_REPEAT_INTERVAL + 1) * HELP_REPEAT_INTERVAL
    return alert.raised_at + delay if delay <= HELP_REPEAT_DURATION else None


async def enqueue_alert_mails(transaction: Transaction, alerts: list[Alert]) -> None:
    alerts_by_id = {alert.id: alert for alert in alerts}
    is_muted = exists().where(
        MutedAlertKind.account_id == Account.id, MutedAlertKind.kind == Alert.kind
    )
    recipients = await transaction.session.execute(
        select(Alert.id, Account.email)
        .join(TabletMember, IS_RECIPIENT)
        .join(Account, Account.id == TabletMember.account_id)
        .where(match_ids(Alert.id, alerts_by_id), ~is_muted)
    )
    mails = [
        build_mail(alerts_by_id[alert_id], email, transaction.now) for alert_id, email in recipients
    ]
    await enqueue_mails(transaction, mails)


def build_mail(alert: Alert, email: str, now: datetime) -> QueuedMail:
    return QueuedMail(
        to=email,
        subject=format_subject(alert),
        body=format_mail_body(alert, now),
        tablet_id=alert.tablet_id,
        is_urgent=alert.kind is AlertKind.HELP,
    )


def build_push_payload(alert: Alert) -> dict[str, str]:
    """A push passes through a third party, so it carries the subject and not the alert's text."""
    payload = {"alert_id": str(alert.id), "title": format_subject(alert)}
    if alert.target_account_id is not None:
        payload["account_id"] = str(alert.target_account_id)
    return payload


async def send_pushes(sender: PushSender, payloads: dict[Alert, dict[str, str]]) -> None:
    sends = [
        asyncio.wait_for(sender.send(alert.tablet_id, alert.kind, payload), PUSH_TIMEOUT_S)
        for alert, payload in payloads.items()
    ]
    results = await asyncio.gather(*sends, return_exceptions=True)
    if failure_count := sum(result is not None for result in results):
        logger.warning("%d of %d pushes failed", failure_count, len(results))


async def send_alert_notifications(transaction: Transaction) -> bool:
    alerts = list(
        await transaction.session.scalars(
            select(Alert)
            .where(Alert.notify_at <= transaction.now)
            .order_by(Alert.kind != AlertKind.HELP, Alert.notify_at)
            .limit(BATCH_SIZE)
            .with_for_update(of=Alert, skip_locked=True)
        )
    )
    if not alerts:
        return False
    await enqueue_alert_mails(transaction, alerts)
    if sender := transaction.services.push_sender:
        payloads = {alert: build_push_payload(alert) for alert in alerts}
        transaction.run_after_commit(partial(send_pushes, sender, payloads))
    for alert in alerts:
        alert.notification_count += 1
        alert.notify_at = get_next_notification_time(alert, transaction.now)
    return len(alerts) == BATCH_SIZE
