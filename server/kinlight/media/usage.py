from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from kinlight.media.models import Media, MediaUsage
from kinlight.transaction import Transaction


async def get_used_bytes(transaction: Transaction, tablet_id: UUID) -> int:
    statement = select(MediaUsage.used_bytes).where(MediaUsage.tablet_id == tablet_id)
    return await transaction.session.scalar(statement) or 0


async def add_used_bytes(transaction: Transaction, tablet_id: UUID, size_bytes: int) -> int:
    """Return the tablet's new total."""
    result = await transaction.session.execute(
        insert(MediaUsage)
        .values(tablet_id=tablet_id, used_bytes=size_bytes)
        .on_conflict_do_update(
            index_elements=[MediaUsage.tablet_id],
            set_={"used_bytes": MediaUsage.used_bytes + size_bytes},
        )
        .returning(MediaUsage.used_bytes)
    )
    return result.scalar_one()


async def subtract_used_bytes(transaction: Transaction, deleted_media: Iterable[Media]) -> None:
    freed_bytes: Counter[UUID] = Counter()
    for media in deleted_media:
        freed_bytes[media.tablet_id] += media.size_bytes
    # A fixed order keeps concurrent deletions from deadlocking.
    for tablet_id, size_bytes in sorted(freed_bytes.items()):
        await transaction.session.execute(
            update(MediaUsage)
            .where(MediaUsage.tablet_id == tablet_id)
            .values(used_bytes=MediaUsage.used_bytes - size_bytes)
        )
