from functools import cached_property

import httpx
from sqlalchemy.ext.asyncio import async_sessionmaker

from kinlight.config import Config
from kinlight.database import create_engine
from kinlight.realtime.server import SocketServer
from kinlight.services import Services


class Runtime:
    """The long-lived objects of one server process."""

    def __init__(self, config: Config, services: Services) -> None:
        self.config = config
        self.services = services
        # The start of the process, or the latest time that the database was unreachable.
        self.available_since = services.clock.now()
        self.engine = create_engine(config)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.socket_server = SocketServer(config.redis_url)

    @cached_property
    def http_client(self) -> httpx.AsyncClient:
        return httpx.AsyncClient()

    async def close(self) -> None:
        if "http_client" in vars(self):
            await self.http_client.aclose()
        await self.engine.dispose()
