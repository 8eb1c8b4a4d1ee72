"""Tells each newly connected client when to refetch what it may have missed.

After a restart every tablet reconnects within seconds. If all refetched at once, their requests
would time out and be repeated, and Help requests would wait behind them.
"""

import asyncio
from collections import deque
from typing import cast

from sqlalchemy import QueuePool

from kinlight.runtime import Runtime

SYNC_EVENT = "sync:due"
SYNC_INTERVAL_S = 0.01


class SyncQueue:
    """Emits `SYNC_EVENT` to one socket per interval, unless most of the database pool is in use."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._socket_ids: deque[str] = deque()
        self._task: asyncio.Task[None] | None = None

    def enqueue_socket(self, socket_id: str, is_urgent: bool) -> None:
        if is_urgent:
            self._socket_ids.appendleft(socket_id)
        else:
            self._socket_ids.append(socket_id)
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._drain_queue())

    async def notify_next_socket(self) -> None:
        pool = cast(QueuePool, self._runtime.engine.pool)
        if self._socket_ids and pool.checkedout() <= pool.size() / 2:
            socket_id = self._socket_ids.popleft()
            await self._runtime.socket_server.emit(SYNC_EVENT, {}, to=socket_id, ignore_queue=True)

    async def _drain_queue(self) -> None:
        while self._socket_ids:
            await asyncio.sleep(SYNC_INTERVAL_S)
            await self.notify_next_socket()
