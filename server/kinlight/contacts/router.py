from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinlight.access.dependencies import CurrentAccount, require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.contacts import bulk, invitations, members, received
from kinlight.contacts.models import Invitation
from kinlight.contacts.schemas import (
    BulkContactCreate,
    BulkInvitationCreate,
    BulkResultRead,
    ContactListRead,
    ContactRead,
    ContactUpdate,
    InvitationCreate,
    InvitationRead,
    ReceivedInvitationRead,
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
    await invitations.withdraw_invitation(transaction, access.tablet.id, invitation_id)


@router.get("/invitations")
async def list_received_invitations(
    transaction: RequestTransaction, account: CurrentAccount
) -> list[ReceivedInvitationRead]:
    """An invitation to many tablets is one item."""
    return await received.list_received_invitations(transaction, account)


@router.post("/invitations/{invitation_id}/acceptance", status_code=204)
async def accept_invitation(
    transaction: RequestTransaction, account: CurrentAccount, invitation_id: UUID
) -> None:
    await received.accept_batch(transaction, account, invitation_id)


@router.delete("/invitations/{invitation_id}", status_code=204)
async def decline_invitation(
    transaction: RequestTransaction, account: CurrentAccount, invitation_id: UUID
) -> None:
    await received.consume_batch(transaction, account, invitation_id)


@router.post("/contacts/bulk-invitations")
async def invite_to_tablets(
    transaction: RequestTransaction, account: CurrentAccount, body: BulkInvitationCreate
) -> BulkResultRead:
    return await bulk.invite_person(transaction, account, body)


@router.post("/contacts/bulk-approvals")
async def approve_on_tablets(
    transaction: RequestTransaction, account: CurrentAccount, body: BulkContactCreate
) -> BulkResultRead:
    """Turns on `auto_answer` on those of the tablets that the person has joined."""
    return await bulk.approve_person(transaction, account, body)


@router.post("/contacts/bulk-removals")
async def remove_from_tablets(
    transaction: RequestTransaction, account: CurrentAccount, body: BulkContactCreate
) -> BulkResultRead:
    """Removes memberships and withdraws pending invitations."""
    return await bulk.remove_person(transaction, account, body)
