import gc
import logging
import socket

import uvicorn
from starlette.types import ASGIApp

from kinlight.logs import configure_logging
from kinlight.realtime.server import MAX_MESSAGE_BYTES

SHUTDOWN_TIMEOUT_S = 5
KEEP_ALIVE_TIMEOUT_S = 75
LISTENER_COUNT = 64
LISTEN_BACKLOG = 4096
# A full collection stops the process for as long as it takes to visit every socket's objects, so it
# is made rare. The young collections stay small and frequent.
GC_THRESHOLDS = (700, 1, 20_000)


class HttpServer(uvicorn.Server):
    """Listens through `LISTENER_COUNT` descriptors of one socket.

    uvloop accepts one connection per descriptor in each iteration of the event loop. With a single
    one, a busy process accepts a few a second, by which time their clients have given up.
    """

    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        with self.config.bind_socket() as listener:
            await super().startup([listener.dup() for _ in range(LISTENER_COUNT)])


def configure_garbage_collector() -> None:
    """Call it once the app is built: its objects are then left out of every collection."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)


def create_http_server(app: ASGIApp, host: str, port: int) -> uvicorn.Server:
    configure_logging()
    return HttpServer(
        uvicorn.Config(
            app,
            host=host,
            port=port,
            backlog=LISTEN_BACKLOG,
            log_config=None,
            log_level=logging.WARNING,
            access_log=False,
            server_header=False,
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
            ws_max_size=MAX_MESSAGE_BYTES,
            # Socket.IO sends its own pings, and a compressor costs more memory than a socket.
            ws_ping_interval=None,
            ws_per_message_deflate=False,
        )
    )
