from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.routes import logins, meetings, tools
from dev.tools import DevTools
from dev.weather import FixedWeatherProvider
from kinlight.config import Config
from kinlight.mail.mailer import SmtpMailer
from kinlight.main import assemble_app, create_api
from kinlight.middleware import SERVER_TIME_HEADER
from kinlight.runtime import Runtime
from kinlight.services import Services

DEV_ROUTERS = (tools.router, logins.router, meetings.router)


def create_dev_runtime(config: Config, dev_tools: DevTools) -> Runtime:
    services = Services(
        clock=dev_tools.clock,
        mailer=SmtpMailer(config.smtp_url, config.mail_from),
        push_sender=dev_tools.push_sender,
        weather_provider=FixedWeatherProvider(dev_tools.clock),
    )
    return Runtime(config, services)


def create_dev_app(runtime: Runtime, dev_tools: DevTools) -> ASGIApp:
    """The production app, plus the /dev routes and CORS for the browser preview."""
    api = create_api()
    api.state.dev_tools = dev_tools
    for router in DEV_ROUTERS:
        api.include_router(router, include_in_schema=False)
    return CORSMiddleware(
        assemble_app(runtime, api),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER, "Content-Disposition", "Retry-After"],
    )
