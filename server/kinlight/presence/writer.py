"""Batches connects, heartbeats and disconnects into one transaction per interval."""

import asyncio
import logging
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select

from kinlight.access.rules import Action
from kinlight.logs import describe_exception
from kinlight.presence.schemas import Heartbeat
from kinlight.realtime.emit import publish_changes
from kinlight.runtime import Runtime
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction, open_transaction

logger = logging.getLogger(__name__)

BATCH_INTERVAL_S = 0.1
MAX_BATCH_SIZE = 1000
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


async def store_reports(transaction: Transaction, reports: list[PresenceReport]) -> set[str]:
    """Apply `reports` in order, and return the token hashes that belong to a tablet."""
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
    return set(tablets_by_token)


class PresenceWriter:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._queue: list[tuple[PresenceReport, asyncio.Future[bool] | None]] = []
        self._task: asyncio.Task[None] | None = None

    def enqueue_report(
        self, report: PresenceReport, result: asyncio.Future[bool] | None = None
    ) -> None:
        self._queue.append((report, result))
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._drain_queue())

    async def write_report(self, report: PresenceReport) -> bool:
        """Wait until `report` is stored. Returns False if its token has been revoked."""
        result: asyncio.Future[bool] = asyncio.get_running_loop().create_future()
        self.enqueue_report(report, result)
        return await asyncio.shield(result)

    async def _drain_queue(self) -> None:
        while self._queue:
            batch, self._queue = self._queue[:MAX_BATCH_SIZE], self._queue[MAX_BATCH_SIZE:]
            try:
                async with open_transaction(self._runtime) as transaction:
                    token_hashes = await store_reports(transaction, [entry[0] for entry in batch])
            except Exception as error:
                logger.warning(
                    "Batch of %d presence reports failed: %s", len(batch), describe_exception(error)
                )
                for _, result in batch:
                    if result is not None:
                        result.set_exception(error)
            else:
                for report, result in batch:
                    if result is not None:
                        result.set_result(report.token_hash in token_hashes)
            if len(self._queue) < MAX_BATCH_SIZE:
                await asyncio.sleep(BATCH_INTERVAL_S)
