import asyncio
import inspect

POLL_INTERVAL_S = 0.05
# Generous, since it covers the start of a process on a busy machine and only a failure reaches it.
TIMEOUT_S = 60


async def wait_until(get_value):
    """Return the first truthy result of `get_value`, which may be a coroutine function."""
    async with asyncio.timeout(TIMEOUT_S):
        while True:
            value = get_value()
            if value := await value if inspect.isawaitable(value) else value:
                return value
            await asyncio.sleep(POLL_INTERVAL_S)
