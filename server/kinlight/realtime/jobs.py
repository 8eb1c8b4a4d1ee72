from kinlight.jobs import JobRegistry
from kinlight.transaction import Transaction

jobs = JobRegistry()


@jobs.register(interval_s=20)
async def close_unauthenticated_transports(transaction: Transaction) -> None:
    await transaction.runtime.socket_server.close_unauthenticated_transports()
