import asyncio

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import DBAPIError

from kinlight import database
from kinlight.error_handlers import convert_exception
from kinlight.logs import RedactingFormatter
from kinlight.runtime import Runtime
from kinlight.tablets.locking import lock_tablet
from kinlight.tablets.models import Tablet
from kinlight.transaction import open_transaction
from tests.polling import TIMEOUT_S
from tests.ports import find_free_port
from tests.reminders.support import ReminderApi


async def capture_error(runtime, *statements):
    with pytest.raises(DBAPIError) as caught:  # noqa: PT012
        async with open_transaction(runtime) as transaction:
            for statement in statements:
                await transaction.session.execute(text(statement))
    return caught.value


async def test_deadlock_gets_a_status_that_clients_retry(runtime):
    barrier = asyncio.Barrier(2)

    async def acquire_locks(*lock_ids):
        async with open_transaction(runtime) as transaction:
            for lock_id in lock_ids:
                await transaction.session.execute(text(f"SELECT pg_advisory_xact_lock({lock_id})"))
                if lock_id == lock_ids[0]:
                    await barrier.wait()

    results = await asyncio.gather(acquire_locks(1, 2), acquire_locks(2, 1), return_exceptions=True)

    assert [convert_exception(error).status_code for error in results if error] == [503]


async def test_read_only_database_gets_a_status_that_clients_retry(runtime):
    error = await capture_error(runtime, "SET TRANSACTION READ ONLY", "DELETE FROM alerts")

    assert convert_exception(error).status_code == 503


async def test_log_omits_a_value_that_postgresql_quotes(runtime, caplog):
    medication = "Warfarin"
    error = await capture_error(runtime, f"SELECT CAST('{medication}' AS integer)")

    convert_exception(error)

    output = RedactingFormatter().format(caplog.records[0])
    assert "SQLSTATE 22P02" in output
    assert medication not in output


async def test_frozen_process_loses_its_row_locks(runtime, config, services, family, monkeypatch):
    monkeypatch.setattr(database, "IDLE_TRANSACTION_TIMEOUT_MS", 2000)
    frozen_runtime = Runtime(config, services)
    frozen_session = frozen_runtime.create_session()
    await frozen_session.execute(select(Tablet.id).with_for_update())

    async with asyncio.timeout(TIMEOUT_S), open_transaction(runtime) as transaction:
        assert await lock_tablet(transaction, family.tablet.id)

    await frozen_session.invalidate()
    await frozen_runtime.close()


@pytest.mark.parametrize(("local_time", "expected_count"), [("10:20:20", 0), ("10:20:30", 1)])
async def test_tablets_get_30_seconds_to_report_after_a_database_outage(
    client, family, runtime, builder, config, services, monkeypatch, local_time, expected_count
):
    reminder_api = ReminderApi(client, family, runtime, builder)
    await reminder_api.create_reminder()
    closed_url = f"postgresql://postgres@127.0.0.1:{find_free_port()}/kinlight"
    offline_runtime = Runtime(config.model_copy(update={"database_url": closed_url}), services)
    with monkeypatch.context() as outage:
        outage.setattr(runtime, "create_session", offline_runtime.create_session)
        await reminder_api.run_jobs_at("10:20:00")

    await reminder_api.run_jobs_at(local_time)

    assert len(await reminder_api.list_alerts()) == expected_count
