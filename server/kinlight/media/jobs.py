from datetime import timedelta

from anyio import to_thread

from kinlight.jobs import JobRegistry
from kinlight.media import service
from kinlight.media.file_deletion import complete_pending_deletions
from kinlight.media.models import Media
from kinlight.transaction import Transaction

# The time that a client has to attach its upload to a photo, message or track.
UNUSED_MEDIA_RETENTION = timedelta(days=1)
INCOMING_FILE_RETENTION = timedelta(hours=1)

jobs = JobRegistry()


@jobs.register(interval_s=3600)
async def delete_expired_uploads(transaction: Transaction) -> None:
    created_before = transaction.now - UNUSED_MEDIA_RETENTION
    await service.delete_unused_media(transaction, Media.created_at < created_before)


@jobs.register(interval_s=3600)
async def delete_incoming_files(transaction: Transaction) -> None:
    """Delete what a process left behind when it was killed during an upload."""
    storage = service.get_storage(transaction)
    await to_thread.run_sync(
        storage.delete_incoming_files, transaction.now - INCOMING_FILE_RETENTION
    )


@jobs.register(interval_s=600)
async def delete_pending_files(transaction: Transaction) -> None:
    """Delete what a process left behind when it was killed after committing a deletion."""
    await complete_pending_deletions(transaction)
