"""Offline and battery alerts, derived from the heartbeats stored on each tablet."""

from datetime import timedelta

from sqlalchemy import ColumnElement, case, exists, select
from sqlalchemy.dialects.postgresql import insert

from kinlight.alerts.models import Alert, AlertKind, HeartbeatMonitor
from kinlight.alerts.service import AlertDraft, raise_alerts, resolve_alerts
from kinlight.alerts.wording import format_local_datetime, format_local_time
from kinlight.tablets.models import PRESENCE_TIMEOUT, Tablet
from kinlight.transaction import Transaction

OFFLINE_TIMEOUT = timedelta(minutes=15)
# A longer gap between two checks means that no process was running, or the database was down.
MAX_CHECK_GAP = timedelta(minutes=1)
# How long tablets get to reconnect after such a gap: several times their longest backoff.
RECONNECT_PERIOD = timedelta(minutes=1)
LOW_BATTERY_PERCENT = 20
# Higher than the threshold, so that a reading that wavers around it raises one alert.
RECOVERED_BATTERY_PERCENT = 25


async def record_check(transaction: Transaction) -> timedelta:
    """Return how long the server has been up. The row lock serializes concurrent processes."""
    now = transaction.now
    has_gap = HeartbeatMonitor.checked_at < now - MAX_CHECK_GAP
    result = await transaction.session.execute(
        insert(HeartbeatMonitor)
        .values(id=1, running_since=now, checked_at=now)
        .on_conflict_do_update(
            index_elements=[HeartbeatMonitor.id],
            set_={
                "running_since": case((has_gap, now), else_=HeartbeatMonitor.running_since),
                "checked_at": now,
            },
        )
        .returning(HeartbeatMonitor.running_since)
    )
    return abs(now - result.scalar_one())


async def list_unalerted_tablets(
    transaction: Transaction, kind: AlertKind, condition: ColumnElement[bool]
) -> list[Tablet]:
    is_alerted = exists().where(
        Alert.tablet_id == Tablet.id, Alert.kind == kind, Alert.resolved_at.is_(None)
    )
    statement = select(Tablet).where(Tablet.paired_at.is_not(None), condition, ~is_alerted)
    return list(await transaction.session.scalars(statement))


def build_offline_alert(tablet: Tablet) -> AlertDraft:
    last_seen = format_local_datetime(tablet.last_seen_at, tablet.timezone)
    return AlertDraft(
        tablet.id,
        AlertKind.TABLET_OFFLINE,
        key=tablet.last_seen_at.isoformat(),
        title="Tablet offline",
        body=(
            f"{tablet.recipient_name}'s tablet was last heard from on {last_seen}. Help and calls "
            "can't get through for now. Check its power and Wi-Fi, and that Kinlight is open."
        ),
    )


def build_battery_alert(tablet: Tablet) -> AlertDraft:
    reported = format_local_time(tablet.last_seen_at, tablet.timezone)
    return AlertDraft(
        tablet.id,
        AlertKind.BATTERY_LOW,
        key=tablet.last_seen_at.isoformat(),
        title="Battery low",
        body=(
            f"{tablet.recipient_name}'s tablet was at {tablet.battery_level}% and not charging at "
            f"{reported}. It needs to be plugged in."
        ),
    )


async def resolve_recovered_alerts(
    transaction: Transaction, kind: AlertKind, has_recovered: ColumnElement[bool], outcome: str
) -> None:
    alerts = await transaction.session.scalars(
        select(Alert)
        .join(Alert.tablet)
        .where(Alert.kind == kind, Alert.resolved_at.is_(None), has_recovered)
        .with_for_update(of=Alert)
    )
    resolutions = {
        alert: f"{alert.tablet.recipient_name}'s tablet was {outcome} by "
        f"{format_local_datetime(alert.tablet.last_seen_at, alert.tablet.timezone)}."
        for alert in alerts
    }
    await resolve_alerts(transaction, resolutions)


async def check_device_health(transaction: Transaction) -> None:
    uptime = await record_check(transaction)
    has_returned = Tablet.last_seen_at > Alert.raised_at - OFFLINE_TIMEOUT
    is_powered = Tablet.is_charging | (Tablet.battery_level >= RECOVERED_BATTERY_PERCENT)
    await resolve_recovered_alerts(
        transaction, AlertKind.TABLET_OFFLINE, has_returned, "back online"
    )
    await resolve_recovered_alerts(transaction, AlertKind.BATTERY_LOW, is_powered, "back on power")

    is_draining = (
        (Tablet.battery_level < LOW_BATTERY_PERCENT)
        & Tablet.is_charging.is_(False)
        & (Tablet.last_seen_at > transaction.now - PRESENCE_TIMEOUT)
    )
    tablets = await list_unalerted_tablets(transaction, AlertKind.BATTERY_LOW, is_draining)
    await raise_alerts(transaction, map(build_battery_alert, tablets))

    if uptime >= RECONNECT_PERIOD:
        is_silent = Tablet.last_seen_at <= transaction.now - OFFLINE_TIMEOUT
        tablets = await list_unalerted_tablets(transaction, AlertKind.TABLET_OFFLINE, is_silent)
        await raise_alerts(transaction, map(build_offline_alert, tablets))
