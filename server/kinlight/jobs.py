import logging
from collections.abc import Awaitable, Callable, Iterable, Sequence
from datetime import UTC
from uuid import UUID

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from asyncpg import CannotConnectNowError
from sqlalchemy import select

from kinlight.error_handlers import is_transient_error
from kinlight.job_isolation import restrict_to_tablets
from kinlight.logs import describe_exception, get_sqlstate
from kinlight.runtime import Runtime
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction, open_transaction

logger = logging.getLogger(__name__)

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


async def run_batches(runtime: Runtime, job: Job, tablet_ids: Sequence[UUID] | None = None) -> None:
    has_more: bool | None = True
    while has_more:
        async with open_transaction(runtime) as transaction:
            if tablet_ids is not None:
                restrict_to_tablets(transaction.session, tablet_ids)
            has_more = await job(transaction)


async def run_by_bisection(runtime: Runtime, job: Job, tablet_ids: Sequence[UUID]) -> None:
    """Run `job` for all of `tablet_ids` except those on which it fails, and log each of those."""
    try:
        await run_batches(runtime, job, tablet_ids)
    except Exception as error:
        if is_transient_error(error) or not tablet_ids:
            raise
        if len(tablet_ids) == 1:
            logger.exception("Job %s failed for tablet %s", job.__name__, tablet_ids[0])
            return
        middle_index = len(tablet_ids) // 2
        await run_by_bisection(runtime, job, tablet_ids[:middle_index])
        await run_by_bisection(runtime, job, tablet_ids[middle_index:])


def is_database_unreachable(error: Exception) -> bool:
    """Excludes a deadlock and a full pool, which can recur while requests are being served."""
    is_network_error = isinstance(error, OSError) and error.filename is None
    return is_network_error or get_sqlstate(error) == CannotConnectNowError.sqlstate


async def run_job(runtime: Runtime, job: Job) -> None:
    try:
        await run_batches(runtime, job)
    except Exception as error:
        if is_database_unreachable(error):
            runtime.available_since = runtime.services.clock.now()
        if is_transient_error(error):
            logger.warning("Job %s postponed: %s", job.__name__, describe_exception(error))
            return
        # A job that fails without any tablet's rows would fail for each, so it raises here.
        await run_batches(runtime, job, tablet_ids=[])
        async with open_transaction(runtime) as transaction:
            tablet_ids = list(await transaction.session.scalars(select(Tablet.id)))
        await run_by_bisection(runtime, job, tablet_ids)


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
