"""Shares socket events between processes, and repairs what a Redis outage interrupts."""

import asyncio
import json
import logging
from collections import deque
from collections.abc import AsyncIterator

from redis.asyncio import Redis
from redis.exceptions import RedisError
from socketio.async_pubsub_manager import AsyncPubSubManager

from kinlight.logs import describe_exception
from kinlight.realtime.revoking_manager import RevokingManager

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_S = 2
RETRY_DELAY_S = 1
MAX_BACKLOG_SIZE = 10_000
MAX_PIPELINE_SIZE = 1000


class RedisManager(AsyncPubSubManager, RevokingManager):  # type: ignore[misc]
    """Each process delivers a published event through `RevokingManager.emit`.

    python-socketio's own Redis manager loses the events of an outage without telling anyone.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__()
        self._redis = Redis.from_url(redis_url, socket_keepalive=True)
        self._backlog: deque[object] = deque(maxlen=MAX_BACKLOG_SIZE)
        self._backlog_task: asyncio.Task[None] | None = None
        self._is_available = True

    async def close(self) -> None:
        await self._wait_for_backlog()
        for task in (self._backlog_task, getattr(self, "thread", None)):
            if task is not None:
                task.cancel()
                await asyncio.wait([task], timeout=PUBLISH_TIMEOUT_S)
        await self._redis.aclose()

    async def _publish(self, data: object) -> None:
        """Queue `data`, so that a batch of events shares a round trip and an outage delays none."""
        self._backlog.append(data)
        if self._backlog_task is None:
            self._backlog_task = asyncio.create_task(self._publish_backlog())
        if len(self._backlog) >= MAX_PIPELINE_SIZE:
            await self._wait_for_backlog()

    async def _wait_for_backlog(self) -> None:
        if self._backlog_task is not None and self._is_available:
            await asyncio.wait([self._backlog_task], timeout=PUBLISH_TIMEOUT_S)

    async def _attempt_publish(self, messages: list[object]) -> bool:
        try:
            async with (
                asyncio.timeout(PUBLISH_TIMEOUT_S),
                self._redis.pipeline(transaction=False) as pipeline,
            ):
                for data in messages:
                    pipeline.publish(self.channel, json.dumps(data))
                await pipeline.execute()
        except (RedisError, OSError):
            if self._is_available:
                logger.warning("Redis is unavailable; queueing events for other processes")
            self._is_available = False
        else:
            self._is_available = True
        return self._is_available

    async def _publish_backlog(self) -> None:
        try:
            while self._backlog:
                message_count = min(len(self._backlog), MAX_PIPELINE_SIZE)
                messages = [self._backlog.popleft() for _ in range(message_count)]
                while not await self._attempt_publish(messages):  # noqa: ASYNC110
                    await asyncio.sleep(RETRY_DELAY_S)
        finally:
            self._backlog_task = None

    async def _listen(self) -> AsyncIterator[bytes]:
        """After a gap in the subscription, disconnect the local sockets.

        They may have missed a change or a revocation. A client authenticates again and refetches
        everything when it reconnects.
        """
        is_first_subscription = True
        while True:
            try:
                async with self._redis.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    # redis-py can also subscribe again by itself, without raising.
                    async for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif not is_first_subscription:
                            await self.disconnect_local_sockets("/")
                        is_first_subscription = False
            except (RedisError, OSError) as error:
                logger.warning("Redis subscription failed: %s", describe_exception(error))
            is_first_subscription = False
            await asyncio.sleep(RETRY_DELAY_S)
