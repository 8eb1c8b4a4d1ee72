import logging
from collections.abc import Awaitable, Callable, Iterable
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from kinlight.runtime import Runtime
from kinlight.transaction import Transaction, open_transaction

# A job that handles one batch returns True while more rows are due.
Job = Callable[[Transaction], Awaitable[bool | None]]


class JobRegistry:
    """One feature's scheduled jobs. Each must be idempotent and safe in concurrent processes."""

    def __init__(self) -> None:
        self.intervals_s: dict[Job, float] = {}

    def register(self, interval_s: float) -> Callable[[Job], Job]:
        def add_job(job: Job) -> Job:
            self.intervals_s[job] = interval_s
            return job

        return add_job


async def run_job(runtime: Runtime, job: Job) -> None:
    has_more: bool | None = True
    while has_more:
        async with open_transaction(runtime) as transaction:
            has_more = await job(transaction)


def create_scheduler(runtime: Runtime, registries: Iterable[JobRegistry]) -> AsyncIOScheduler:
    # APScheduler logs every run at INFO and every overlapping run that it skips at WARNING.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for registry in registries:
        for job, interval_s in registry.intervals_s.items():
            scheduler.add_job(
                run_job, "interval", (runtime, job), seconds=interval_s, name=job.__name__
            )
    return scheduler
