from uuid import UUID

from kinlight.transaction import Transaction


async def delete_tablet_media(transaction: Transaction, tablet_id: UUID) -> None:
    """Delete the tablet's files after the commit. Called before the tablet's row is deleted."""


async def delete_account_media(transaction: Transaction, account_id: UUID) -> None:
    """Delete the account's uploads. Called before the account's row is deleted."""
