from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinlight.access.dependencies import CurrentAccount, require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.contacts import bulk, invitations, members
from kinlight.contacts.models import Invitation
from kinlight.contacts.schemas import (
    BulkInvitationCreate,
    BulkRemovalCreate,
    BulkResultRead,
    ContactListRead,
    ContactRead,
    ContactUpdate,
    InvitationCreate,
    InvitationRead,
)
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["contacts"])

ManagerAccess = Annotated[TabletAccess, require_access(Action.MANAGE_CONTACTS)]


@router.get("/tablets/{tablet_id}/contacts")
async def list_contacts(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.VIEW_CONTACTS)],
) -> ContactListRead:
    rows = await members.list_members(transaction, [access.tablet.id])
    pending = await invitations.list_invitations(
        transaction, Invitation.tablet_id == access.tablet.id
    )
    return ContactListRead(
        members=[members.build_contact(member, account) for member, account in rows],
        invitations=[InvitationRead.model_validate(invitation) for invitation in pending],
    )


@router.patch("/tablets/{tablet_id}/contacts/{account_id}")
async def update_contact(
    transaction: RequestTransaction, access: ManagerAccess, account_id: UUID, body: ContactUpdate
) -> ContactRead:
    return await members.update_member(transaction, access, account_id, body)


@router.delete("/tablets/{tablet_id}/contacts/{account_id}", status_code=204)
async def delete_contact(
    transaction: RequestTransaction, access: ManagerAccess, account_id: UUID
) -> None:
    await members.remove_member(transaction, access.tablet.id, account_id)


@router.delete("/tablets/{tablet_id}/membership", status_code=204)
async def leave_tablet(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.LEAVE_TABLET)],
) -> None:
    await members.remove_member(transaction, access.tablet.id, access.require_account().id)


@router.post("/tablets/{tablet_id}/invitations", status_code=201)
async def create_invitation(
    transaction: RequestTransaction, access: ManagerAccess, body: InvitationCreate
) -> InvitationRead:
    """Inviting the same address again renews its invitation."""
    inviter = access.require_account()
    invitation = await invitations.invite_to_tablet(transaction, inviter, access.tablet, body)
    return InvitationRead.model_validate(invitation)


@router.delete("/tablets/{tablet_id}/invitations/{invitation_id}", status_code=204)
async def withdraw_invitation(
    transaction: RequestTransaction, access: ManagerAccess, invitation_id: UUID
) -> None:
    is_visible = Invitation.tablet_id == access.tablet.id
    await invitations.consume_invitation(transaction, invitation_id, is_visible)


@router.get("/invitations")
async def list_received_invitations(
    transaction: RequestTransaction, account: CurrentAccount
) -> list[InvitationRead]:
    pending = await invitations.list_invitations(transaction, Invitation.email == account.email)
    return [InvitationRead.model_validate(invitation) for invitation in pending]


@router.post("/invitations/{invitation_id}/acceptance", status_code=204)
async def accept_invitation(
    transaction: RequestTransaction, account: CurrentAccount, invitation_id: UUID
) -> None:
    await invitations.accept_invitation(transaction, account, invitation_id)


@router.delete("/invitations/{invitation_id}", status_code=204)
async def decline_invitation(
    transaction: RequestTransaction, account: CurrentAccount, invitation_id: UUID
) -> None:
    is_visible = Invitation.email == account.email
    await invitations.consume_invitation(transaction, invitation_id, is_visible)


@router.post("/contacts/bulk-invitations")
async def invite_to_tablets(
    transaction: RequestTransaction, account: CurrentAccount, body: BulkInvitationCreate
) -> BulkResultRead:
    return await bulk.invite_person(transaction, account, body)


@router.post("/contacts/bulk-removals")
async def remove_from_tablets(
    transaction: RequestTransaction, account: CurrentAccount, body: BulkRemovalCreate
) -> BulkResultRead:
    """Removes memberships and withdraws pending invitations."""
    return await bulk.remove_person(transaction, account, body)
