"""The development server: `python -m dev --port 8000`."""

import asyncio
import os
import shutil
from contextlib import suppress
from datetime import datetime
from pathlib import Path

import typer
from pydantic import SecretStr
from sqlalchemy import make_url

from dev.app import create_dev_app, create_dev_runtime
from dev.databases import DEFAULT_DATABASE_URL, create_database_if_missing, drop_database
from dev.seed.all import seed_database
from dev.smtp import serve_smtp
from dev.tools import DevTools
from kinlight.cli import load_config, report_database_errors
from kinlight.config import Config, DatabaseConfig
from kinlight.migrate import migrate_database
from kinlight.serve import create_http_server
from kinlight.transaction import open_transaction

DATA_DIRECTORY = Path(__file__).parent.parent / ".dev-data"
DEV_SECRET_KEY = SecretStr("development-only-0123456789abcdef")
LOCAL_HOSTS = ("127.0.0.1", "0.0.0.0")


def prepare_storage(config: DatabaseConfig, should_reset: bool) -> Path:
    """Create and migrate the database, and return its media directory."""
    media_directory = DATA_DIRECTORY / str(make_url(config.database_url).database)
    with report_database_errors(config):
        if should_reset:
            asyncio.run(drop_database(config.database_url))
            shutil.rmtree(media_directory, ignore_errors=True)
        asyncio.run(create_database_if_missing(config.database_url))
        migrate_database(config)
    media_directory.mkdir(parents=True, exist_ok=True)
    return media_directory


async def serve_dev_app(
    host: str, port: int, media_directory: Path, dev_tools: DevTools, should_seed: bool
) -> None:
    base_url = f"http://{'localhost' if host in LOCAL_HOSTS else host}:{port}"
    os.environ.setdefault(
        "MEETING_URL_TEMPLATE",
        f"{base_url}/dev/meeting?id={{meeting_id}}&passcode={{passcode}}",
    )
    os.environ.setdefault("CLASSES_URL", f"{base_url}/dev/classes")
    async with serve_smtp(dev_tools.inbox) as smtp_url:
        config = Config(
            secret_key=DEV_SECRET_KEY,
            smtp_url=smtp_url,
            mail_from="Kinlight <care@kinlight.example>",
            media_directory=media_directory,
        )
        runtime = create_dev_runtime(config, dev_tools)
        if should_seed:
            async with open_transaction(runtime) as transaction:
                await seed_database(transaction)
        await create_http_server(create_dev_app(runtime, dev_tools), host, port).serve()


def run_dev_server(
    port: int = 8000,
    host: str = "127.0.0.1",
    app_url: str = "http://localhost:8081",
    seed: bool = True,
    reset: bool = False,
    start_time: str | None = None,
) -> None:
    """Serve the API with stand-ins and the /dev tools. --reset first deletes all its data.

    --start-time sets the clock before seeding, to an ISO 8601 instant with an offset.
    """
    os.environ.setdefault("DATABASE_URL", DEFAULT_DATABASE_URL)
    media_directory = prepare_storage(load_config(DatabaseConfig), reset)
    dev_tools = DevTools(app_url)
    if start_time:
        dev_tools.clock.set_time(datetime.fromisoformat(start_time))
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_dev_app(host, port, media_directory, dev_tools, seed))


if __name__ == "__main__":
    typer.run(run_dev_server)
