from dataclasses import asdict
from typing import BinaryIO
from uuid import UUID, uuid4

from anyio import CancelScope, CapacityLimiter, to_thread
from sqlalchemy import ARRAY, ColumnElement, Text, any_, delete, exists, literal, select

from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.database import Base
from kinlight.media.errors import MediaNotAttachableError, MislabeledMediaError, QuotaExceededError
from kinlight.media.file_deletion import delete_directories_after_commit
from kinlight.media.limits import BYTES_PER_MB
from kinlight.media.models import Media, MediaKind
from kinlight.media.processing.pipeline import process_file
from kinlight.media.storage import MediaFiles, MediaStorage, delete_directories
from kinlight.media.usage import add_used_bytes, subtract_used_bytes
from kinlight.realtime.emit import publish_changes
from kinlight.tablets.locking import lock_tablet
from kinlight.transaction import Transaction

# Decoding one large PNG takes several hundred megabytes.
processing_limiter = CapacityLimiter(2)


def get_storage(transaction: Transaction) -> MediaStorage:
    return MediaStorage(transaction.config.media_directory)


def get_stored_files(transaction: Transaction, media: Media) -> MediaFiles:
    return get_storage(transaction).get_stored_files(media.tablet_id, media.key)


def get_uploader_id(access: TabletAccess) -> UUID | None:
    return access.account.id if access.account else None


async def import_media(
    transaction: Transaction,
    tablet_id: UUID,
    uploaded_by: UUID | None,
    file: BinaryIO,
    declared_kind: MediaKind | None = None,
) -> Media:
    """Validate and store `file`. Commits, both before the slow processing and after it.

    The row is committed before the files are moved to their final path. A crash in between leaves
    an unused row and an incoming directory, and the clean-up jobs delete both.
    """
    await transaction.commit()
    key = uuid4().hex
    incoming = get_storage(transaction).get_incoming_files(key, transaction.now)
    try:
        processed = await to_thread.run_sync(
            process_file, file, incoming, limiter=processing_limiter
        )
        if declared_kind and declared_kind is not processed.kind:
            raise MislabeledMediaError(declared_kind, processed.kind)
        media = Media(
            key=key,
            tablet_id=tablet_id,
            uploaded_by=uploaded_by,
            size_bytes=incoming.content_path.stat().st_size,
            created_at=transaction.now,
            **asdict(processed),
        )
        await insert_within_quota(transaction, media)
        await transaction.commit()
        await to_thread.run_sync(incoming.move_to, get_stored_files(transaction, media))
        return media
    finally:
        with CancelScope(shield=True):
            await to_thread.run_sync(delete_directories, [incoming.directory])


async def insert_within_quota(transaction: Transaction, media: Media) -> None:
    await lock_tablet(transaction, media.tablet_id)
    quota_mb = transaction.config.media_quota_mb
    used_bytes = await add_used_bytes(transaction, media.tablet_id, media.size_bytes)
    if used_bytes > quota_mb * BYTES_PER_MB:
        raise QuotaExceededError(quota_mb)
    transaction.session.add(media)


async def get_attachable_media(
    transaction: Transaction, access: TabletAccess, key: str, kind: MediaKind
) -> Media:
    """Return the client's own upload, locked against clean-up until the transaction ends."""
    statement = select(Media).where(
        Media.key == key,
        Media.tablet_id == access.tablet.id,
        Media.uploaded_by == get_uploader_id(access),
        Media.kind == kind,
    )
    media = await transaction.session.scalar(statement.with_for_update(read=True, key_share=True))
    if media is None:
        raise MediaNotAttachableError(kind)
    return media


def build_unused_conditions() -> list[ColumnElement[bool]]:
    """Build one NOT EXISTS for each foreign key to `media`, so that no feature can be missed."""
    return [
        ~exists().where(foreign_key.parent == Media.key)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]


async def delete_unused_media(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Delete the media that matches `condition` and that no row refers to."""
    conditions = [condition, *build_unused_conditions()]
    # Locking first skips media that is being attached. The DELETE then takes a new snapshot,
    # which shows any reference committed before the lock.
    locked_keys = await transaction.session.scalars(
        select(Media.key).where(*conditions).with_for_update(skip_locked=True)
    )
    await delete_media(
        transaction, Media.key == any_(literal(list(locked_keys), ARRAY(Text))), *conditions
    )


async def delete_media(transaction: Transaction, *conditions: ColumnElement[bool]) -> list[Media]:
    statement = delete(Media).where(*conditions).returning(Media)
    deleted_media = list(await transaction.session.scalars(statement))
    await subtract_used_bytes(transaction, deleted_media)
    directories = [get_stored_files(transaction, media).directory for media in deleted_media]
    await delete_directories_after_commit(transaction, directories)
    return deleted_media


async def delete_tablet_media(transaction: Transaction, tablet_id: UUID) -> None:
    """Delete the tablet's files after the commit. Called before the tablet's row is deleted."""
    directory = get_storage(transaction).get_tablet_directory(tablet_id)
    await delete_directories_after_commit(transaction, [directory])


async def delete_account_media(transaction: Transaction, account_id: UUID) -> None:
    """Delete the account's uploads. Called before the account's row is deleted."""
    deleted_media = await delete_media(transaction, Media.uploaded_by == account_id)
    tablet_ids = {media.tablet_id for media in deleted_media}
    await publish_changes(transaction, "photos", tablet_ids, Action.VIEW_PHOTOS)
    await publish_changes(transaction, "music", tablet_ids, Action.VIEW_MUSIC)
