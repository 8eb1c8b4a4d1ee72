from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from kinlight.accounts.models import Account
from kinlight.database import match_ids
from kinlight.tablets.models import MemberRole, TabletMember
from kinlight.transaction import Transaction

ROLE_ORDER = list(MemberRole)


async def list_members(
    transaction: Transaction, tablet_ids: Collection[UUID]
) -> list[tuple[TabletMember, Account]]:
    """Return the owners, then the caregivers, then the callers, each group by name."""
    rows = await transaction.session.execute(
        select(TabletMember, Account)
        .join(Account)
        .where(match_ids(TabletMember.tablet_id, tablet_ids))
    )
    return sorted(
        ((member, account) for member, account in rows),
        key=lambda row: (ROLE_ORDER.index(row[0].role), row[1].display_name.casefold(), row[1].id),
    )
