"""Tells each newly connected client whether and when to refetch what it may have missed.

After a restart every tablet reconnects within seconds. If all refetched at once, their requests
would time out and be repeated, and Help requests would wait behind them.
"""

import asyncio
from collections import deque
from typing import cast

from sqlalchemy import QueuePool

from kinlight.runtime import Runtime

SYNC_EVENT = "sync:due"
CURRENT_EVENT = "sync:current"
SYNC_INTERVAL_S = 0.01


class SyncQueue:
    """Emits `SYNC_EVENT` to one socket per interval, unless most of the database pool is in use."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._entries: deque[tuple[str, dict[str, str]]] = deque()
        self._task: asyncio.Task[None] | None = None

    def enqueue_phone(self, socket_id: str) -> None:
        """A phone goes first, since someone is looking at it."""
        self._entries.appendleft((socket_id, {}))
        self._start_draining()

    def enqueue_device(self, socket_id: str, revision: str) -> None:
        self._entries.append((socket_id, {"revision": revision}))
        self._start_draining()

    async def notify_next_socket(self) -> None:
        pool = cast(QueuePool, self._runtime.engine.pool)
        if self._entries and pool.checkedout() <= pool.size() / 2:
            socket_id, payload = self._entries.popleft()
            emit = self._runtime.socket_server.emit
            await emit(SYNC_EVENT, payload, to=socket_id, ignore_queue=True)

    def _start_draining(self) -> None:
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._drain_queue())

    async def _drain_queue(self) -> None:
        while self._entries:
            await asyncio.sleep(SYNC_INTERVAL_S)
            await self.notify_next_socket()
