from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kinlight.access.rules import Action
from kinlight.accounts.models import Account
from kinlight.contacts.members import publish_member_changes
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
    tablet_ids = list(
        await transaction.session.scalars(
            select(TabletMember.tablet_id).filter_by(account_id=account.id)
        )
    )
    await publish_member_changes(transaction, tablet_ids)
    await publish_changes(transaction, "settings", tablet_ids, Action.VIEW_SETTINGS)
    await publish_changes(transaction, "messages", tablet_ids, Action.VIEW_OWN_MESSAGES)
