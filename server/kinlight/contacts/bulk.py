"""Adds, approves or removes one person on many tablets, in one transaction."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update

from kinlight.access.rules import Action, Role
from kinlight.access.service import TabletAccess
from kinlight.accounts.models import Account
from kinlight.contacts.invitations import invite_to_tablets, withdraw_invitations
from kinlight.contacts.members import publish_member_changes, remove_memberships
from kinlight.contacts.schemas import BulkContactCreate, BulkInvitationCreate, BulkResultRead
from kinlight.database import match_ids
from kinlight.errors import NotFoundError
from kinlight.tablets.models import MemberRole, Tablet, TabletMember
from kinlight.transaction import Transaction


async def authorize_tablets(
    transaction: Transaction, account: Account, tablet_ids: Collection[UUID]
) -> list[TabletAccess]:
    """Return the access to each tablet. Refuse all if `account` may not manage one's contacts."""
    result = await transaction.session.execute(
        select(Tablet, TabletMember)
        .join(TabletMember)
        .where(TabletMember.account_id == account.id, match_ids(Tablet.id, tablet_ids))
    )
    rows = result.all()
    if len(rows) != len(set(tablet_ids)):
        raise NotFoundError("Tablet")
    accesses = [
        TabletAccess(tablet, Role(member.role), transaction.now, account, member)
        for tablet, member in rows
    ]
    for access in accesses:
        access.require_action(Action.MANAGE_CONTACTS)
    return accesses


def build_result(accesses: list[TabletAccess], changed_count: int) -> BulkResultRead:
    return BulkResultRead(
        changed_count=changed_count, unchanged_count=len(accesses) - changed_count
    )


async def invite_person(
    transaction: Transaction, account: Account, request: BulkInvitationCreate
) -> BulkResultRead:
    accesses = await authorize_tablets(transaction, account, request.tablet_ids)
    tablets = [access.tablet for access in accesses]
    return build_result(accesses, await invite_to_tablets(transaction, account, tablets, request))


async def approve_person(
    transaction: Transaction, account: Account, request: BulkContactCreate
) -> BulkResultRead:
    accesses = await authorize_tablets(transaction, account, request.tablet_ids)
    result = await transaction.session.scalars(
        update(TabletMember)
        .where(
            match_ids(TabletMember.tablet_id, request.tablet_ids),
            TabletMember.account_id == Account.id,
            Account.email == request.email,
            TabletMember.role != MemberRole.OWNER,
            ~TabletMember.auto_answer,
        )
        .values(auto_answer=True)
        .returning(TabletMember.tablet_id)
    )
    changed_ids = result.all()
    await publish_member_changes(transaction, changed_ids)
    return build_result(accesses, len(changed_ids))


async def remove_person(
    transaction: Transaction, account: Account, request: BulkContactCreate
) -> BulkResultRead:
    accesses = await authorize_tablets(transaction, account, request.tablet_ids)
    changed_ids = set(await withdraw_invitations(transaction, request.email, request.tablet_ids))
    if person := await transaction.session.scalar(select(Account).filter_by(email=request.email)):
        changed_ids.update(await remove_memberships(transaction, person, request.tablet_ids))
    return build_result(accesses, len(changed_ids))
