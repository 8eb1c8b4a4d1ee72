from kinlight.calls import service
from kinlight.jobs import JobRegistry
from kinlight.transaction import Transaction

jobs = JobRegistry()


@jobs.register(interval_s=10)
async def close_orphaned_calls(transaction: Transaction) -> None:
    await service.close_orphaned_calls(transaction)
