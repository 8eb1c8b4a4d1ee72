import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from kinlight.runtime import Runtime

logger = logging.getLogger(__name__)

Effect = Callable[[], Awaitable[object]]


class Transaction:
    """The unit of work of one request, socket event or job run."""

    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.runtime = runtime
        self.config = runtime.config
        self.services = runtime.services
        self.session = session
        self.now = runtime.services.clock.now()
        # The tablets whose sync revision the next commit replaces.
        self.changed_tablet_ids: set[UUID] = set()
        self._final_writes: list[Effect] = []
        self._effects: list[Effect] = []

    def run_before_commit(self, write: Effect) -> None:
        """Queue `write` to follow every other statement. Its failure is raised."""
        self._final_writes.append(write)

    def run_after_commit(self, effect: Effect) -> None:
        """Queue `effect`. A rollback discards it; its failure is logged and not raised."""
        self._effects.append(effect)

    async def commit(self) -> None:
        """Commit, release the connection and run the queued effects.

        `open_transaction` calls this. Call it earlier only to keep a write that must survive an
        error, or to release the connection before slow I/O.
        """
        while self._final_writes:
            await self._final_writes.pop(0)()
        await self.session.commit()
        effects, self._effects = self._effects, []
        for effect in effects:
            try:
                await effect()
            except Exception:
                logger.exception("After-commit effect failed")


@asynccontextmanager
async def open_transaction(runtime: Runtime) -> AsyncIterator[Transaction]:
    """Commit when the block completes; roll back when it raises."""
    async with runtime.create_session() as session:
        transaction = Transaction(runtime, session)
        yield transaction
        await transaction.commit()


async def provide_transaction(request: Request) -> AsyncIterator[Transaction]:
    async with open_transaction(request.app.state.runtime) as transaction:
        yield transaction


# scope="function" commits before the response is sent, so a 2xx always means a durable write.
RequestTransaction = Annotated[Transaction, Depends(provide_transaction, scope="function")]
