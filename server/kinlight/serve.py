import logging

import uvicorn
from starlette.types import ASGIApp

from kinlight.logs import configure_logging
from kinlight.realtime.server import MAX_MESSAGE_BYTES

SHUTDOWN_TIMEOUT_S = 5
KEEP_ALIVE_TIMEOUT_S = 75


def create_http_server(app: ASGIApp, host: str, port: int) -> uvicorn.Server:
    configure_logging()
    return uvicorn.Server(
        uvicorn.Config(
            app,
            host=host,
            port=port,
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
