import asyncio
from contextlib import asynccontextmanager

from redis.asyncio import Redis

from tests.polling import wait_until
from tests.ports import find_free_port


class RedisServer:
    """A private `redis-server` on a loopback port, which it keeps across restarts."""

    def __init__(self):
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}"

    async def start(self):
        arguments = ["--bind", "127.0.0.1", "--port", str(self._port), "--save", ""]
        self.process = await asyncio.create_subprocess_exec(
            "redis-server", *arguments, stdout=asyncio.subprocess.PIPE
        )
        await self.process.stdout.readuntil(b"Ready to accept connections")

    async def kill(self):
        if self.process.returncode is None:
            self.process.kill()
            await self.process.communicate()

    async def wait_for_subscribers(self, expected_count):
        """A server subscribes in the background, after its first socket has connected."""

        async def has_subscribers():
            return await redis.pubsub_numsub("socketio") == [(b"socketio", expected_count)]

        async with Redis.from_url(self.url) as redis:
            await wait_until(has_subscribers)


@asynccontextmanager
async def serve_redis():
    server = RedisServer()
    await server.start()
    try:
        yield server
    finally:
        await server.kill()
