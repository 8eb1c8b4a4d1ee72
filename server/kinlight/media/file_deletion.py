"""Deletes stored files once the deletion of their rows has been committed."""

from pathlib import Path

from anyio import to_thread
from sqlalchemy import ARRAY, ColumnElement, Text, any_, delete, literal
from sqlalchemy.dialects.postgresql import insert

from kinlight.media.models import PendingDeletion
from kinlight.media.storage import delete_directories
from kinlight.transaction import Transaction, open_transaction


async def delete_directories_after_commit(
    transaction: Transaction, directories: list[Path]
) -> None:
    if not directories:
        return
    root_directory = transaction.config.media_directory
    paths = [str(directory.relative_to(root_directory)) for directory in directories]
    await transaction.session.execute(
        insert(PendingDeletion).on_conflict_do_nothing(), [{"path": path} for path in paths]
    )

    async def delete_paths() -> None:
        async with open_transaction(transaction.runtime) as next_transaction:
            is_listed = PendingDeletion.path == any_(literal(paths, ARRAY(Text)))
            await complete_pending_deletions(next_transaction, is_listed)

    transaction.run_after_commit(delete_paths)


async def complete_pending_deletions(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> None:
    """A failure rolls `transaction` back, which leaves the deletions pending."""
    paths = await transaction.session.scalars(
        delete(PendingDeletion).where(*conditions).returning(PendingDeletion.path)
    )
    directories = [transaction.config.media_directory / path for path in paths]
    await to_thread.run_sync(delete_directories, directories)
