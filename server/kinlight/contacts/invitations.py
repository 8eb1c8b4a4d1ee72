"""The inviter's side of invitations."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from kinlight.access.rules import Action
from kinlight.accounts.models import Account
from kinlight.contacts.mails import compose_invitation_mail
from kinlight.contacts.models import Invitation
from kinlight.contacts.schemas import InvitationCreate
from kinlight.database import match_ids
from kinlight.errors import InvalidFieldsError, NotFoundError
from kinlight.mail.outbox import enqueue_mails
from kinlight.rate_limits.service import RateLimit, enforce_rate_limit
from kinlight.realtime.emit import publish_account_change, publish_changes
from kinlight.tablets.models import Tablet, TabletMember
from kinlight.transaction import Transaction

LIFETIME_DAYS = 14
INVITATIONS_PER_ACCOUNT = RateLimit("invitations_per_account", 200, timedelta(days=1))


async def list_invitations(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> Sequence[Invitation]:
    rows = await transaction.session.scalars(
        select(Invitation)
        .where(Invitation.expires_at > transaction.now, *conditions)
        .order_by(Invitation.expires_at.desc(), Invitation.id)
    )
    return rows.all()


async def publish_invitation_changes(
    transaction: Transaction, email: str, tablet_ids: Collection[UUID]
) -> None:
    invitee_ids = await transaction.session.scalars(select(Account.id).filter_by(email=email))
    publish_account_change(transaction, "contacts", invitee_ids)
    await publish_changes(transaction, "contacts", tablet_ids, Action.VIEW_CONTACTS)


async def invite_to_tablets(
    transaction: Transaction, inviter: Account, tablets: Sequence[Tablet], request: InvitationCreate
) -> int:
    """Create or renew an invitation wherever the invitee is not a member, with one e-mail."""
    await enforce_rate_limit(transaction, INVITATIONS_PER_ACCOUNT, inviter.id)
    joined_ids = set(
        await transaction.session.scalars(
            select(TabletMember.tablet_id).join(Account).where(Account.email == request.email)
        )
    )
    targets = [tablet for tablet in tablets if tablet.id not in joined_ids]
    if not targets:
        return 0
    values = {
        "role": request.role,
        "inviter_id": inviter.id,
        "expires_at": transaction.now + timedelta(days=LIFETIME_DAYS),
    }
    await transaction.session.execute(
        insert(Invitation)
        .values([{"tablet_id": tablet.id, "email": request.email, **values} for tablet in targets])
        .on_conflict_do_update(index_elements=["tablet_id", "email"], set_=values)
    )
    mail = compose_invitation_mail(inviter, targets, request.email, request.role, LIFETIME_DAYS)
    await enqueue_mails(transaction, [mail])
    await publish_invitation_changes(transaction, request.email, [tablet.id for tablet in targets])
    return len(targets)


async def invite_to_tablet(
    transaction: Transaction, inviter: Account, tablet: Tablet, request: InvitationCreate
) -> Invitation:
    if not await invite_to_tablets(transaction, inviter, [tablet], request):
        raise InvalidFieldsError({"email": "This person is already a contact."}, "already_member")
    [invitation] = await list_invitations(
        transaction, Invitation.tablet_id == tablet.id, Invitation.email == request.email
    )
    return invitation


async def withdraw_invitation(
    transaction: Transaction, tablet_id: UUID, invitation_id: UUID
) -> None:
    invitations = await list_invitations(
        transaction, Invitation.tablet_id == tablet_id, Invitation.id == invitation_id
    )
    if not invitations:
        raise NotFoundError("Invitation")
    await withdraw_invitations(transaction, invitations[0].email, [tablet_id])


async def withdraw_invitations(
    transaction: Transaction, email: str, tablet_ids: Collection[UUID]
) -> list[UUID]:
    """Withdraw the invitations of `email` to `tablet_ids`, and return their tablets' IDs."""
    withdrawn_ids = list(
        await transaction.session.scalars(
            delete(Invitation)
            .where(Invitation.email == email, match_ids(Invitation.tablet_id, tablet_ids))
            .returning(Invitation.tablet_id)
        )
    )
    await publish_invitation_changes(transaction, email, withdrawn_ids)
    return withdrawn_ids
