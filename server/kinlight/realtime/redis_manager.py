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


class RedisManager(AsyncPubSubManager, RevokingManager):  # type: ignore[misc]
    """Each process delivers a published event through `RevokingManager.emit`.

    python-socketio's own Redis manager loses the events of an outage without telling anyone.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__()
        self._redis = Redis.from_url(redis_url, socket_keepalive=True)
        self._backlog: deque[object] = deque(maxlen=MAX_BACKLOG_SIZE)
        self._backlog_task: asyncio.Task[None] | None = None

    async def close(self) -> None:
        for task in (self._backlog_task, getattr(self, "thread", None)):
            if task is not None:
                task.cancel()
                await asyncio.wait([task], timeout=PUBLISH_TIMEOUT_S)
        await self._redis.aclose()

    async def _publish(self, data: object) -> None:
        """After a failure, queue events, so that the outage delays no further request or job."""
        if self._backlog_task is None and await self._attempt_publish(data):
            return
        self._backlog.append(data)
        if self._backlog_task is None:
            logger.warning("Redis is unavailable; queueing events for other processes")
            self._backlog_task = asyncio.create_task(self._publish_backlog())

    async def _attempt_publish(self, data: object) -> bool:
        try:
            async with asyncio.timeout(PUBLISH_TIMEOUT_S):
                await self._redis.publish(self.channel, json.dumps(data))
        except (RedisError, OSError):
            return False
        return True

    async def _publish_backlog(self) -> None:
        while self._backlog:
            data = self._backlog.popleft()
            while not await self._attempt_publish(data):  # noqa: ASYNC110
                await asyncio.sleep(RETRY_DELAY_S)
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
