from uuid import UUID

from kinlight.transaction import Transaction


async def end_member_calls(
    transaction: Transaction, tablet_id: UUID, account_id: UUID | None = None
) -> None:
    """End the live calls of `account_id` with the tablet, or all of them if it is None."""
