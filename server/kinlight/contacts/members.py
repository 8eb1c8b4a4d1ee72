from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select

from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.accounts.models import Account
from kinlight.calls import service as calls_service
from kinlight.contacts.models import Invitation
from kinlight.contacts.schemas import ContactRead, ContactUpdate
from kinlight.database import match_ids
from kinlight.errors import ConflictError, ForbiddenError, NotFoundError
from kinlight.mail.models import OutboxMail
from kinlight.realtime.emit import publish_account_change, publish_changes
from kinlight.tablets.models import MemberRole, TabletMember
from kinlight.transaction import Transaction

ROLE_ORDER = list(MemberRole)
# The resources of which a removed or demoted member's phone must drop its copy.
RESTRICTED_RESOURCES = (
    "alerts",
    "calls",
    "check-ins",
    "companion",
    "meetings",
    "messages",
    "music",
    "photos",
    "reminders",
    "settings",
)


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


def build_contact(member: TabletMember, account: Account) -> ContactRead:
    return ContactRead(
        account_id=account.id,
        email=account.email,
        display_name=account.display_name,
        role=member.role,
        auto_answer=member.auto_answer,
    )


async def lock_member(transaction: Transaction, tablet_id: UUID, account_id: UUID) -> TabletMember:
    member = await transaction.session.get(
        TabletMember, (tablet_id, account_id), with_for_update=True, populate_existing=True
    )
    if member is None:
        raise NotFoundError("Contact")
    return member


async def publish_member_changes(transaction: Transaction, tablet_ids: Collection[UUID]) -> None:
    await publish_changes(transaction, "tablets", tablet_ids, Action.VIEW_TABLET)
    await publish_changes(transaction, "contacts", tablet_ids, Action.VIEW_TABLET)
    # Membership decides which meetings are suspended, and who sees their passcodes.
    await publish_changes(transaction, "meetings", tablet_ids, Action.VIEW_MEETINGS)


async def revoke_caregiver_effects(
    transaction: Transaction, account: Account, tablet_ids: Collection[UUID]
) -> None:
    """Withdraw the account's pending invitations to others, and its unsent alert e-mails."""
    await transaction.session.execute(
        delete(Invitation).where(
            match_ids(Invitation.tablet_id, tablet_ids), Invitation.inviter_id == account.id
        )
    )
    await transaction.session.execute(
        delete(OutboxMail).where(
            match_ids(OutboxMail.tablet_id, tablet_ids), OutboxMail.recipient == account.email
        )
    )
    for resource in RESTRICTED_RESOURCES:
        publish_account_change(transaction, resource, [account.id])


async def update_member(
    transaction: Transaction, access: TabletAccess, account_id: UUID, changes: ContactUpdate
) -> ContactRead:
    member = await lock_member(transaction, access.tablet.id, account_id)
    account = await transaction.session.get_one(Account, account_id)
    if member.role is MemberRole.OWNER:
        if account is not access.account:
            raise ForbiddenError("Only the owner can change the owner's membership")
        if "role" in changes.model_fields_set:
            raise ConflictError("owner_required", "Transfer ownership to change the owner's role")

    old_role = member.role
    changes.apply_to(member)
    if not member.auto_answer:
        await calls_service.end_member_calls(transaction, member.tablet_id, account_id)
    if old_role is not member.role and member.role is MemberRole.CALLER:
        await revoke_caregiver_effects(transaction, account, [member.tablet_id])
    await publish_member_changes(transaction, [member.tablet_id])
    return build_contact(member, account)


async def remove_member(transaction: Transaction, tablet_id: UUID, account_id: UUID) -> None:
    member = await lock_member(transaction, tablet_id, account_id)
    if member.role is MemberRole.OWNER:
        raise ConflictError("owner_required", "Transfer ownership before removing the owner")
    account = await transaction.session.get_one(Account, account_id)
    await remove_memberships(transaction, account, [tablet_id])


async def remove_memberships(
    transaction: Transaction, account: Account, tablet_ids: Collection[UUID]
) -> list[UUID]:
    """Remove `account` from those of `tablet_ids` that it does not own, and return their IDs."""
    is_removable = (
        match_ids(TabletMember.tablet_id, tablet_ids)
        & (TabletMember.account_id == account.id)
        & (TabletMember.role != MemberRole.OWNER)
    )
    removed_ids = list(
        await transaction.session.scalars(
            select(TabletMember.tablet_id).where(is_removable).with_for_update()
        )
    )
    for tablet_id in removed_ids:
        await calls_service.end_member_calls(transaction, tablet_id, account.id)
    await revoke_caregiver_effects(transaction, account, removed_ids)
    # Published before the deletion, so that the removed member's phone is told too.
    await publish_member_changes(transaction, removed_ids)
    await transaction.session.execute(delete(TabletMember).where(is_removable))
    return removed_ids
