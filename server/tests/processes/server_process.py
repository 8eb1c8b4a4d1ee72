import asyncio
import os
import sys
from pathlib import Path

import httpx

from tests.polling import TIMEOUT_S, wait_until
from tests.ports import find_free_port

KINLIGHT_COMMAND = [Path(sys.executable).with_name("kinlight")]
NO_GRACE_PERIOD_COMMAND = [
    sys.executable,
    Path(__file__).with_name("serve_without_grace_period.py"),
]


class ServerProcess:
    """`kinlight serve` in a process of its own, with the environment of the test process."""

    async def start(self, command):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.client = httpx.AsyncClient(base_url=self.url, timeout=TIMEOUT_S, trust_env=False)
        self._process = await asyncio.create_subprocess_exec(
            *command, "serve", "--port", str(port), env=os.environ
        )
        await wait_until(self.is_healthy)

    async def is_healthy(self):
        assert self._process.returncode is None, "The server process has exited"
        try:
            return (await self.client.get("/health")).status_code == 200
        except httpx.TransportError:
            return False

    async def kill(self):
        if self._process.returncode is None:
            self._process.kill()
            await self._process.wait()
