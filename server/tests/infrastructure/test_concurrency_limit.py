import asyncio
from contextlib import asynccontextmanager, suppress

import pytest

from kinlight.concurrency_limit import ConcurrencyLimit
from kinlight.errors import RateLimitedError
from kinlight.reminders.router import report_limit


def create_slot_context(max_waiting_count):
    return asynccontextmanager(ConcurrencyLimit("test", 1, max_waiting_count).hold_slot)


async def test_request_over_the_limit_is_refused():
    hold_slot = create_slot_context(max_waiting_count=0)

    async with hold_slot():
        with pytest.raises(RateLimitedError):
            await hold_slot().__aenter__()


async def test_waiting_request_runs_after_the_running_one():
    hold_slot, steps = create_slot_context(max_waiting_count=1), []

    async def run_request():
        async with hold_slot():
            steps.append("start")
            await asyncio.sleep(0)
            steps.append("end")

    await asyncio.gather(run_request(), run_request())

    assert steps == ["start", "end", "start", "end"]


async def test_failed_request_frees_its_slot():
    hold_slot = create_slot_context(max_waiting_count=0)
    with suppress(LookupError):
        async with hold_slot():
            raise LookupError

    async with hold_slot() as slot:
        assert slot is None


async def test_refused_report_runs_no_query(client, family, executed_statements, monkeypatch):
    monkeypatch.setattr(report_limit, "_max_request_count", 0)
    executed_statements.clear()

    response = await client.post(
        f"{family.url}/reminder-reports", json={"reports": []}, headers=family.tablet.headers
    )

    assert (response.status_code, executed_statements) == (429, [])
