import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar
from uuid import UUID

import typer
from asyncpg import PostgresError
from pydantic import ValidationError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from kinlight.config import Config, DatabaseConfig
from kinlight.errors import NotFoundError
from kinlight.main import create_api, create_app
from kinlight.migrate import is_schema_current, migrate_database
from kinlight.runtime import Runtime
from kinlight.serve import configure_garbage_collector, create_http_server
from kinlight.services import create_production_services
from kinlight.subscription.service import grant_plus
from kinlight.transaction import open_transaction

ConfigT = TypeVar("ConfigT", bound=DatabaseConfig)

cli = typer.Typer(
    help="Kinlight server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_config(config_class: type[ConfigT]) -> ConfigT:
    try:
        return config_class()
    except ValidationError as error:
        lines = ["Invalid configuration:"]
        for issue in error.errors():
            name = f"{issue['loc'][0]}: ".upper() if issue["loc"] else ""
            reason = "not set" if issue["type"] == "missing" else issue["msg"]
            lines.append(f"  {name}{reason.removeprefix('Value error, ')}")
        exit_with_error("\n".join(lines))


@contextmanager
def report_database_errors(config: DatabaseConfig) -> Iterator[None]:
    try:
        yield
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(getattr(error, "orig", error)).splitlines() or ["timed out"]
        address = make_url(config.database_url).render_as_string(hide_password=True)
        exit_with_error(f"Cannot use PostgreSQL at {address} ({reason[0]}); check DATABASE_URL.")


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    config = load_config(DatabaseConfig)
    with report_database_errors(config):
        migrate_database(config)
    typer.echo("The database schema is up to date.")


@cli.command("serve")
def run_server(
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000, host: str = "127.0.0.1"
) -> None:
    """Serve the API and the sockets, and run the scheduled jobs."""
    config = load_config(Config)
    with report_database_errors(config):
        if not asyncio.run(is_schema_current(config)):
            exit_with_error("The database schema is not current; run `kinlight migrate`.")
    try:
        config.media_directory.mkdir(parents=True, exist_ok=True)
    except OSError as error:
        exit_with_error(f"Cannot create MEDIA_DIRECTORY: {error}")
    app = create_app(config, create_production_services(config))
    configure_garbage_collector()
    typer.echo(f"Serving on http://{host}:{port}")
    create_http_server(app, host, port).run()


async def commit_plus_grant(config: Config, tablet_id: UUID, duration: timedelta) -> datetime:
    runtime = Runtime(config, create_production_services(config))
    try:
        async with open_transaction(runtime) as transaction:
            return await grant_plus(transaction, tablet_id, duration)
    finally:
        await runtime.socket_server.shutdown()
        await runtime.close()


@cli.command("grant-plus")
def run_plus_grant(tablet_id: UUID, days: Annotated[int, typer.Option(min=1, max=3660)]) -> None:
    """Give a tablet Plus for --days more days."""
    config = load_config(Config)
    try:
        with report_database_errors(config):
            expires_at = asyncio.run(commit_plus_grant(config, tablet_id, timedelta(days=days)))
    except NotFoundError as error:
        exit_with_error(f"{error}.")
    typer.echo(f"Tablet {tablet_id} has Plus until {expires_at:%Y-%m-%d %H:%M} UTC.")


@cli.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document, from which the app's client is generated."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
