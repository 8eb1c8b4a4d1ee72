from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kinlight.access.rules import Action
from kinlight.accounts.models import Account
from kinlight.realtime.emit import publish_account_change, publish_changes
from kinlight.tablets.models import TabletMember
from kinlight.transaction import Transaction


async def get_or_create_account(transaction: Transaction, email: str) -> Account:
    await transaction.session.execute(
        insert(Account).values(email=email, created_at=transaction.now).on_conflict_do_nothing()
    )
    return (await transaction.session.scalars(select(Account).filter_by(email=email))).one()


async def rename_account(transaction: Transaction, account: Account, display_name: str) -> None:
    account.display_name = display_name
    publish_account_change(transaction, "accounts", [account.id])
    await publish_name_changes(transaction, account)


async def publish_name_changes(transaction: Transaction, account: Account) -> None:
    """Invalidate the resources that show the account's name, on each of its tablets."""
    tablet_ids = list(
        await transaction.session.scalars(
            select(TabletMember.tablet_id).filter_by(account_id=account.id)
        )
    )
    await publish_changes(transaction, "tablets", tablet_ids, Action.VIEW_TABLET)
    await publish_changes(transaction, "contacts", tablet_ids, Action.VIEW_CONTACTS)
    await publish_changes(transaction, "settings", tablet_ids, Action.VIEW_SETTINGS)
