"""Batches connects, heartbeats and disconnects into one transaction per interval."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select

from kinlight.access.rules import Action
from kinlight.batch_queue import BatchQueue
from kinlight.presence.schemas import Heartbeat
from kinlight.realtime.emit import publish_changes
from kinlight.runtime import Runtime
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

BATCH_INTERVAL_S = 0.25
# Phones are told of a battery change only when the level crosses a multiple of this step.
BATTERY_STEP_PERCENT = 5


@dataclass(frozen=True)
class PresenceReport:
    token_hash: str
    socket_id: str
    is_connected: bool = True
    heartbeat: Heartbeat | None = None


def get_visible_state(tablet: Tablet, now: datetime) -> tuple[object, ...]:
    return (
        tablet.is_online(now),
        None if tablet.battery_level is None else tablet.battery_level // BATTERY_STEP_PERCENT,
        tablet.is_charging,
        tablet.camera_permission,
        tablet.microphone_permission,
        tablet.notifications_permission,
        tablet.voice_mode,
    )


def apply_report(tablet: Tablet, report: PresenceReport, now: datetime) -> None:
    if not report.is_connected:
        # The close of an old socket can be noticed after the device has opened a new one.
        if tablet.socket_id == report.socket_id:
            tablet.socket_id = None
        return
    tablet.socket_id = report.socket_id
    tablet.last_seen_at = now
    if heartbeat := report.heartbeat:
        tablet.battery_level = heartbeat.battery_level
        tablet.is_charging = heartbeat.is_charging
        tablet.camera_permission = heartbeat.permissions.camera
        tablet.microphone_permission = heartbeat.permissions.microphone
        tablet.notifications_permission = heartbeat.permissions.notifications
        tablet.voice_mode = heartbeat.voice_mode


async def store_reports(transaction: Transaction, reports: list[PresenceReport]) -> list[bool]:
    """Apply `reports` in order, and return for each whether its token belongs to a tablet."""
    now = transaction.now
    tablets = await transaction.session.scalars(
        select(Tablet)
        .where(Tablet.device_token.in_({report.token_hash for report in reports}))
        .order_by(Tablet.id)
        .with_for_update(key_share=True)
    )
    tablets_by_token = {str(tablet.device_token): tablet for tablet in tablets}
    old_states = {tablet: get_visible_state(tablet, now) for tablet in tablets_by_token.values()}
    for report in reports:
        if tablet := tablets_by_token.get(report.token_hash):
            apply_report(tablet, report, now)
    changed_ids = [
        tablet.id for tablet, state in old_states.items() if state != get_visible_state(tablet, now)
    ]
    await publish_changes(transaction, "tablets", changed_ids, Action.CALL_TABLET)
    return [report.token_hash in tablets_by_token for report in reports]


class PresenceWriter:
    def __init__(self, runtime: Runtime) -> None:
        self._queue = BatchQueue(runtime, store_reports, BATCH_INTERVAL_S)

    def enqueue_report(self, report: PresenceReport) -> None:
        self._queue.enqueue_item(report)

    async def write_report(self, report: PresenceReport) -> bool:
        """Wait until `report` is stored. Returns False if its token has been revoked."""
        return await self._queue.process_item(report)
