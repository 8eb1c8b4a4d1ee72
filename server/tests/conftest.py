import os
from functools import partial

import httpx
import pytest
from sqlalchemy import event, text

from dev.databases import DEFAULT_DATABASE_URL, create_temporary_database
from dev.push import FakePushSender
from dev.weather import FixedWeatherProvider
from kinlight import jobs
from kinlight.config import Config, DatabaseConfig
from kinlight.database import create_engine
from kinlight.main import assemble_app, create_api
from kinlight.models import metadata
from kinlight.runtime import Runtime
from kinlight.services import Services
from tests.builders import Builder
from tests.fakes import FakeMailer, FixedClock
from tests.sockets import SocketClient, serve_app


@pytest.fixture(scope="session")
async def database_url():
    """A database of this test process alone, on the server that DATABASE_URL names."""
    server_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    async with create_temporary_database(server_url) as url:
        engine = create_engine(DatabaseConfig(database_url=url))
        async with engine.begin() as connection:
            await connection.run_sync(metadata.create_all)
        await engine.dispose()
        yield url


@pytest.fixture
def config_overrides():
    """Override this fixture in a test module to set optional configuration."""
    return {}


@pytest.fixture
def config(database_url, tmp_path, config_overrides):
    media_directory = tmp_path / "media"
    media_directory.mkdir()
    required_values = {
        "database_url": database_url,
        "database_pool_size": 4,
        "secret_key": "3f9c1b7e5a2d48c6903b7f1e6d5a4c28",
        "smtp_url": "smtp://127.0.0.1:1",
        "mail_from": "Kinlight <care@example.com>",
        "media_directory": media_directory,
    }
    # Explicit defaults keep optional settings in the developer's environment out of tests.
    defaults = {name: field.default for name, field in Config.model_fields.items()}
    return Config(**defaults | required_values | config_overrides)


@pytest.fixture
def clock():
    return FixedClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def services(clock, mailer, push_sender):
    return Services(clock, mailer, push_sender, FixedWeatherProvider(clock))


@pytest.fixture
async def runtime(config, services):
    runtime = Runtime(config, services)
    deletes = "".join(f"DELETE FROM {table.name};" for table in reversed(metadata.sorted_tables))
    async with runtime.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletes} END $$"))
    yield runtime
    await runtime.close()


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def app(runtime, api):
    return assemble_app(runtime, api)


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://server") as client:
        yield client


@pytest.fixture
def builder(runtime):
    return Builder(runtime)


@pytest.fixture
async def family(builder):
    return await builder.create_family()


@pytest.fixture
def run_job(runtime):
    return partial(jobs.run_job, runtime)


@pytest.fixture
def executed_statements(runtime):
    """The SQL statements executed so far. Clear the list before the action under test."""
    statements = []

    @event.listens_for(runtime.engine.sync_engine, "before_cursor_execute")
    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    return statements


@pytest.fixture
async def server_url(app, runtime):
    async with serve_app(app) as url:
        yield url
    await runtime.socket_server.shutdown()


@pytest.fixture
async def connect_socket(server_url):
    sockets = []

    async def connect_socket(token, url=server_url, **auth):
        socket = SocketClient()
        sockets.append(socket)
        await socket.connect(url, token, **auth)
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect()


@pytest.fixture
def set_environment(config, monkeypatch):
    """Sets the required environment variables, and clears the optional ones."""

    def set_environment(**overrides):
        for name in Config.model_fields:
            monkeypatch.delenv(name.upper(), raising=False)
        required_variables = {
            "DATABASE_URL": config.database_url,
            "SECRET_KEY": config.secret_key.get_secret_value(),
            "SMTP_URL": config.smtp_url,
            "MAIL_FROM": config.mail_from,
            "MEDIA_DIRECTORY": str(config.media_directory),
        }
        for name, value in (required_variables | overrides).items():
            monkeypatch.setenv(name, value)

    return set_environment
