import asyncio
import socket
from contextlib import asynccontextmanager

import socketio
import uvicorn

TIMEOUT_S = 10


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, without its scheduler, and yield the base URL."""
    config = uvicorn.Config(app, lifespan="off", log_config=None, access_log=False)
    config.load()
    server = uvicorn.Server(config)
    server.lifespan = config.lifespan_class(config)
    listener = socket.create_server(("127.0.0.1", 0))
    await server.startup([listener])
    try:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    finally:
        await server.shutdown([listener])


class SocketClient:
    """Records every event that it receives, including `disconnect`."""

    def __init__(self):
        self.events = []
        self._received = asyncio.Condition()
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("*", self._record_event)
        self._client.on("disconnect", self._record_disconnect)

    async def connect(self, url, token, **auth):
        await self._client.connect(
            url, auth={"token": token, **auth}, transports=["websocket"], wait_timeout=TIMEOUT_S
        )

    async def disconnect(self):
        await self._client.disconnect()

    async def call(self, event, payload=None):
        """Emit `event` and return its acknowledgement."""
        return await self._client.call(event, payload, timeout=TIMEOUT_S)

    async def wait_for_event(self, event, **expected_fields):
        """Remove and return the first payload of `event` that has `expected_fields`."""

        def find_entry():
            for name, payload in self.events:
                if name == event and expected_fields.items() <= payload.items():
                    return name, payload
            return None

        async with asyncio.timeout(TIMEOUT_S), self._received:
            entry = await self._received.wait_for(find_entry)
        self.events.remove(entry)
        return entry[1]

    async def list_payloads(self, event):
        """Return the payloads of `event`, after a round trip that flushes those in flight."""
        await self.call("heartbeat", "round trip")
        return [payload for name, payload in self.events if name == event]

    async def _record_event(self, event, payload):
        async with self._received:
            self.events.append((event, payload))
            self._received.notify_all()

    async def _record_disconnect(self, reason):
        await self._record_event("disconnect", {"reason": reason})
