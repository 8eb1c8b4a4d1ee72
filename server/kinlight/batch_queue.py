"""Lets concurrent requests share one transaction.

A fleet connects, sends heartbeats and reports a 9:00 reminder in the same seconds. With a
transaction each, it would exhaust the database pool, and Help requests would wait behind it.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from typing import Generic, TypeVar

from kinlight.error_handlers import is_transient_error
from kinlight.logs import describe_exception
from kinlight.runtime import Runtime
from kinlight.transaction import Transaction, open_transaction

logger = logging.getLogger(__name__)

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")

MAX_BATCH_SIZE = 1000


class BatchQueue(Generic[ItemT, ResultT]):
    """Runs one batch at a time, so it takes at most one pooled connection.

    `handle_batch` returns one result for each item, in order. An item that finds the queue idle is
    handled at once; `interval_s` is the pause after a batch that was not full.
    """

    def __init__(
        self,
        runtime: Runtime,
        handle_batch: Callable[[Transaction, list[ItemT]], Awaitable[Sequence[ResultT]]],
        interval_s: float,
    ) -> None:
        self._runtime = runtime
        self._handle_batch = handle_batch
        self._interval_s = interval_s
        self._entries: list[tuple[ItemT, asyncio.Future[ResultT] | None]] = []
        self._task: asyncio.Task[None] | None = None

    def enqueue_item(self, item: ItemT, future: asyncio.Future[ResultT] | None = None) -> None:
        self._entries.append((item, future))
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._drain_entries())

    async def process_item(self, item: ItemT) -> ResultT:
        """Return the item's result once its batch is committed."""
        future: asyncio.Future[ResultT] = asyncio.get_running_loop().create_future()
        self.enqueue_item(item, future)
        return await future

    async def _drain_entries(self) -> None:
        while self._entries:
            batch = self._entries[:MAX_BATCH_SIZE]
            del self._entries[:MAX_BATCH_SIZE]
            await self._run_batch(batch)
            if len(batch) < MAX_BATCH_SIZE:
                await asyncio.sleep(self._interval_s)

    async def _run_batch(self, batch: list[tuple[ItemT, asyncio.Future[ResultT] | None]]) -> None:
        """Bisect a failed batch, so that an item that cannot be handled fails no other."""
        try:
            async with open_transaction(self._runtime) as transaction:
                results = await self._handle_batch(transaction, [item for item, _ in batch])
        except Exception as error:
            if len(batch) > 1 and not is_transient_error(error):
                await self._run_batch(batch[: len(batch) // 2])
                await self._run_batch(batch[len(batch) // 2 :])
                return
            logger.warning("Batch of %d items failed: %s", len(batch), describe_exception(error))
            for _, future in batch:
                if future is not None and not future.cancelled():
                    future.set_exception(error)
        else:
            for (_, future), result in zip(batch, results, strict=True):
                if future is not None and not future.cancelled():
                    future.set_result(result)
