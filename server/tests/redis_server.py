import asyncio
import socket
from contextlib import asynccontextmanager

from redis.asyncio import Redis

from tests.sockets import TIMEOUT_S


@asynccontextmanager
async def serve_redis():
    """Run a private `redis-server` on a free loopback port, and yield its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    arguments = ["--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    process = await asyncio.create_subprocess_exec(
        "redis-server", *arguments, stdout=asyncio.subprocess.PIPE
    )
    try:
        await process.stdout.readuntil(b"Ready to accept connections")
        yield f"redis://127.0.0.1:{port}"
    finally:
        process.kill()
        await process.communicate()


async def wait_for_subscribers(redis_url, expected_count):
    """A server subscribes in the background, after its first socket has connected."""
    async with Redis.from_url(redis_url) as redis, asyncio.timeout(TIMEOUT_S):
        while await redis.pubsub_numsub("socketio") != [(b"socketio", expected_count)]:
            pass
