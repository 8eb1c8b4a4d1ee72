"""A tablet's sync revision, by which a reconnecting device shows that it missed no change."""

from collections.abc import Collection
from hashlib import sha256
from uuid import UUID

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert

from kinlight.config import Config
from kinlight.database import match_ids
from kinlight.realtime.models import INITIAL_REVISION, SyncRevision
from kinlight.schemas import ApiModel
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction


class RevisionChange(ApiModel):
    """A device that does not hold `previous_revision` has lost an event, and refetches."""

    previous_revision: str
    revision: str


def format_revision(config: Config, revision: UUID) -> str:
    """Include the settings that appear in a device's responses, since a restart can change them."""
    text = f"{revision} {config.meeting_url_template} {config.classes_url}"
    return sha256(text.encode()).hexdigest()[:32]


async def load_revisions(transaction: Transaction, tablet_ids: list[UUID]) -> list[str]:
    rows = await transaction.session.execute(
        select(SyncRevision.tablet_id, SyncRevision.revision).where(
            match_ids(SyncRevision.tablet_id, tablet_ids)
        )
    )
    revisions = dict(rows.all())
    return [
        format_revision(transaction.config, revisions.get(tablet_id, INITIAL_REVISION))
        for tablet_id in tablet_ids
    ]


async def replace_revisions(
    transaction: Transaction, tablet_ids: Collection[UUID]
) -> dict[UUID, RevisionChange]:
    """Call it last in a transaction: these locks, taken last and in ID order, cannot deadlock."""
    await transaction.session.flush()
    statement = insert(SyncRevision).from_select(
        ["tablet_id", "revision", "previous_revision"],
        select(Tablet.id, func.gen_random_uuid(), literal(INITIAL_REVISION))
        .where(match_ids(Tablet.id, tablet_ids))
        .order_by(Tablet.id),
    )
    rows = await transaction.session.execute(
        statement.on_conflict_do_update(
            index_elements=[SyncRevision.tablet_id],
            set_={
                "revision": statement.excluded.revision,
                "previous_revision": SyncRevision.revision,
            },
        ).returning(SyncRevision.tablet_id, SyncRevision.previous_revision, SyncRevision.revision)
    )
    return {
        tablet_id: RevisionChange(
            previous_revision=format_revision(transaction.config, previous_revision),
            revision=format_revision(transaction.config, revision),
        )
        for tablet_id, previous_revision, revision in rows
    }
