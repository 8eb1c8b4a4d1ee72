from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kinlight.clock import Clock
from kinlight.error_handlers import create_error_response
from kinlight.errors import ApiError

SERVER_TIME_HEADER = "X-Server-Time"


class ResponseHeadersMiddleware:
    """Adds the server time (epoch milliseconds), from which tablets correct their clocks."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers[SERVER_TIME_HEADER] = str(int(self.clock.now().timestamp() * 1000))
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_headers if scope["type"] == "http" else send)


class BodyTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_with_error_shape(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = "json" not in MutableHeaders(scope=message).get("content-type", "")
                if is_replaced:
                    error = ApiError(413, "body_too_large", "The request body exceeds the limit")
                    await create_error_response(error)(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_with_error_shape if scope["type"] == "http" else send)
