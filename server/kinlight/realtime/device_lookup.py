"""Authenticates the devices that connect at about the same time in one query.

With a transaction each, a fleet that reconnects after a restart exhausts the database pool.
"""

import asyncio
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, literal, select

from kinlight.runtime import Runtime
from kinlight.tablets.models import Tablet
from kinlight.transaction import open_transaction

BATCH_WINDOW_S = 0.01


class DeviceLookup:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._token_hashes: list[str] = []
        self._batch: asyncio.Task[dict[str, UUID]] | None = None

    async def find_tablet_id(self, token_hash: str) -> UUID | None:
        """Return None for an unknown token, and for a first use, which `authenticate` records."""
        self._token_hashes.append(token_hash)
        self._batch = self._batch or asyncio.create_task(self._load_batch())
        return (await asyncio.shield(self._batch)).get(token_hash)

    async def _load_batch(self) -> dict[str, UUID]:
        await asyncio.sleep(BATCH_WINDOW_S)
        token_hashes, self._token_hashes, self._batch = self._token_hashes, [], None
        async with open_transaction(self._runtime) as transaction:
            rows = await transaction.session.execute(
                select(Tablet.device_token, Tablet.id).where(
                    Tablet.device_token == any_(literal(token_hashes, ARRAY(Text()))),
                    Tablet.pairing_secret.is_(None),
                )
            )
            return {str(token_hash): tablet_id for token_hash, tablet_id in rows}
