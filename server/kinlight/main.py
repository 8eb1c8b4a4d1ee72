from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.types import ASGIApp

from kinlight.admission import AdmissionMiddleware
from kinlight.config import Config
from kinlight.error_handlers import add_error_handlers
from kinlight.errors import ErrorRead
from kinlight.features import EVENT_ROUTERS, JOB_REGISTRIES, ROUTERS
from kinlight.jobs import create_scheduler
from kinlight.middleware import BodyTooLargeMiddleware, ResponseHeadersMiddleware
from kinlight.realtime.gateway import SocketGateway
from kinlight.reminders.report_queue import ReportQueue
from kinlight.runtime import Runtime
from kinlight.services import Services

MAX_BODY_BYTES = 256 * 1024


@asynccontextmanager
async def run_scheduler(api: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = api.state.runtime
    scheduler = create_scheduler(runtime, JOB_REGISTRIES)
    scheduler.start()
    yield
    scheduler.shutdown(wait=False)
    await runtime.socket_server.shutdown()
    await runtime.close()


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api() -> FastAPI:
    """Build the HTTP routes. They read their dependencies from `state.runtime`."""
    api = FastAPI(
        title="Kinlight API",
        version="1.0.0",
        lifespan=run_scheduler,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorRead, "description": "Refusal"}},
        max_body_size=MAX_BODY_BYTES,
        # The documentation pages load scripts from a third-party host.
        docs=None,
    )
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app(config: Config, services: Services) -> ASGIApp:
    return assemble_app(Runtime(config, services), create_api())


def assemble_app(runtime: Runtime, api: FastAPI) -> ASGIApp:
    """Bind `api` and the socket handlers to `runtime`, as one ASGI application."""
    api.state.runtime = runtime
    api.state.report_queue = ReportQueue(runtime)
    SocketGateway(runtime).register_handlers(EVENT_ROUTERS)
    admitted_app = AdmissionMiddleware(BodyTooLargeMiddleware(api), MAX_BODY_BYTES)
    http_app = ResponseHeadersMiddleware(admitted_app, runtime.services.clock)
    app: ASGIApp = socketio.ASGIApp(runtime.socket_server, http_app)
    return app
