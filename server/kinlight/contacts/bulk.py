"""Adds or removes one person on many tablets, in one transaction."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from kinlight.access.rules import Action, Role
from kinlight.access.service import TabletAccess
from kinlight.accounts.models import Account
from kinlight.contacts.invitations import invite_to_tablets, withdraw_invitations
from kinlight.contacts.members import remove_memberships
from kinlight.contacts.schemas import BulkInvitationCreate, BulkRemovalCreate, BulkResultRead
from kinlight.database import match_ids
from kinlight.errors import NotFoundError
from kinlight.tablets.models import Tablet, TabletMember
from kinlight.transaction import Transaction


async def authorize_tablets(
    transaction: Transaction, account: Account, tablet_ids: Collection[UUID]
) -> Sequence[Tablet]:
    """Return the tablets, or refuse them all if `account` may not manage one's contacts."""
    result = await transaction.session.execute(
        select(Tablet, TabletMember.role)
        .join(TabletMember)
        .where(TabletMember.account_id == account.id, match_ids(Tablet.id, tablet_ids))
    )
    rows = result.all()
    if len(rows) != len(set(tablet_ids)):
        raise NotFoundError("Tablet")
    for tablet, role in rows:
        TabletAccess(tablet, Role(role), transaction.now).require_action(Action.MANAGE_CONTACTS)
    return [tablet for tablet, _ in rows]


async def invite_person(
    transaction: Transaction, account: Account, request: BulkInvitationCreate
) -> BulkResultRead:
    tablets = await authorize_tablets(transaction, account, request.tablet_ids)
    changed_count = await invite_to_tablets(transaction, account, tablets, request)
    return BulkResultRead(changed_count=changed_count, unchanged_count=len(tablets) - changed_count)


async def remove_person(
    transaction: Transaction, account: Account, request: BulkRemovalCreate
) -> BulkResultRead:
    tablets = await authorize_tablets(transaction, account, request.tablet_ids)
    changed_ids = set(await withdraw_invitations(transaction, request.email, request.tablet_ids))
    if person := await transaction.session.scalar(select(Account).filter_by(email=request.email)):
        changed_ids.update(await remove_memberships(transaction, person, request.tablet_ids))
    changed_count = len(changed_ids)
    return BulkResultRead(changed_count=changed_count, unchanged_count=len(tablets) - changed_count)
