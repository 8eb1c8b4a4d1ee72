"""Authenticates the devices that connect or report at about the same time in one query."""

from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, select

from kinlight.batch_queue import BatchQueue
from kinlight.runtime import Runtime
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

BATCH_INTERVAL_S = 0.01
SELECT_TABLET_IDS = select(Tablet.device_token, Tablet.id).where(
    Tablet.device_token == any_(bindparam("token_hashes", type_=ARRAY(Text))),
    Tablet.pairing_secret.is_(None),
)


async def find_tablet_ids(transaction: Transaction, token_hashes: list[str]) -> list[UUID | None]:
    rows = await transaction.session.execute(SELECT_TABLET_IDS, {"token_hashes": token_hashes})
    tablet_ids = dict(rows.all())
    return [tablet_ids.get(token_hash) for token_hash in token_hashes]


class DeviceLookup:
    def __init__(self, runtime: Runtime) -> None:
        self._queue = BatchQueue(runtime, find_tablet_ids, BATCH_INTERVAL_S)

    async def find_tablet_id(self, token_hash: str) -> UUID | None:
        """Return None for an unknown token, and for a first use, which `authenticate` records."""
        return await self._queue.process_item(token_hash)
