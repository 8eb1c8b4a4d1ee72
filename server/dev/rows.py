"""Inserts accounts and tablets without the sign-in and pairing flows, for seeds and tests."""

from typing import Any

from kinlight.accounts.models import Account
from kinlight.settings.models import TabletSettings
from kinlight.tablets.models import MemberRole, Tablet, TabletMember
from kinlight.transaction import Transaction


async def insert_account(transaction: Transaction, email: str, display_name: str) -> Account:
    account = Account(email=email, display_name=display_name, created_at=transaction.now)
    transaction.session.add(account)
    await transaction.session.flush()
    return account


async def insert_member(
    transaction: Transaction, tablet: Tablet, account: Account, role: MemberRole, auto_answer: bool
) -> None:
    transaction.session.add(
        TabletMember(
            tablet_id=tablet.id,
            account_id=account.id,
            role=role,
            auto_answer=auto_answer,
            created_at=transaction.now,
        )
    )
    await transaction.session.flush()


async def insert_tablet(transaction: Transaction, owner: Account, **columns: Any) -> Tablet:
    defaults = {
        "recipient_name": "Ruth",
        "timezone": "America/New_York",
        "weather_city": "Boston",
        "created_at": transaction.now,
        "paired_at": transaction.now,
        "last_seen_at": transaction.now,
    }
    tablet = Tablet(owner_id=owner.id, **(defaults | columns))
    transaction.session.add(tablet)
    await transaction.session.flush()
    transaction.session.add(TabletSettings(tablet_id=tablet.id))
    await insert_member(transaction, tablet, owner, MemberRole.OWNER, auto_answer=True)
    return tablet
