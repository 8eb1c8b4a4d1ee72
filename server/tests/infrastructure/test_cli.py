import asyncio
from uuid import uuid4

from alembic import command
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from kinlight.cli import cli
from kinlight.config import DatabaseConfig
from kinlight.migrate import create_alembic_config
from kinlight.tablets.models import Tablet, Tier


def run_command(*arguments):
    """Commands start their own event loop, so they run in a thread."""
    return asyncio.to_thread(CliRunner().invoke, cli, [str(argument) for argument in arguments])


async def test_migrations_produce_the_schema_of_the_models(database_url, set_environment):
    async with create_temporary_database(database_url) as empty_url:
        set_environment(DATABASE_URL=empty_url)

        results = [await run_command("migrate") for _ in range(2)]

        assert [result.exit_code for result in results] == [0, 0]
        alembic_config = create_alembic_config(DatabaseConfig(database_url=empty_url))
        await asyncio.to_thread(command.check, alembic_config)


async def test_unreachable_database_gets_one_sentence(set_environment):
    set_environment(DATABASE_URL="postgresql://user:hunter2@127.0.0.1:1/kinlight")

    result = await run_command("migrate")

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot use PostgreSQL at postgresql://user:***@127.0.0.1:1/kinlight")
    assert result.exit_code == 1


async def test_serve_names_each_missing_setting(set_environment):
    set_environment(SMTP_URL="", MAIL_FROM="")

    result = await run_command("serve")

    assert result.stderr.splitlines()[1:] == ["  SMTP_URL: not set", "  MAIL_FROM: not set"]


async def test_serve_refuses_a_database_that_is_not_migrated(database_url, set_environment):
    async with create_temporary_database(database_url) as empty_url:
        set_environment(DATABASE_URL=empty_url)

        result = await run_command("serve")

    assert "run `kinlight migrate`" in result.stderr


async def test_grant_plus_upgrades_the_tablet(builder, set_environment):
    family = await builder.create_family(tier=Tier.FREE)
    set_environment()

    await run_command("grant-plus", family.tablet.id, "--days", 30)

    [tablet] = await builder.list_rows(Tablet)
    assert tablet.tier is Tier.PLUS


async def test_grant_plus_reports_an_unknown_tablet(set_environment):
    tablet_id = uuid4()
    set_environment()

    result = await run_command("grant-plus", tablet_id, "--days", 30)

    assert (result.exit_code, result.stderr) == (1, f"Tablet {tablet_id} not found.\n")
