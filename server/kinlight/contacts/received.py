"""The invitee's side of invitations. Those made by one request are listed and answered together."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from kinlight.accounts.models import Account
from kinlight.contacts.invitations import list_invitations, withdraw_invitations
from kinlight.contacts.mails import compose_acceptance_mail
from kinlight.contacts.members import publish_member_changes
from kinlight.contacts.models import Invitation
from kinlight.contacts.schemas import ReceivedInvitationRead
from kinlight.errors import NotFoundError
from kinlight.mail.outbox import enqueue_mails
from kinlight.realtime.emit import publish_account_change
from kinlight.tablets.models import TabletMember
from kinlight.transaction import Transaction


async def list_batches(transaction: Transaction, account: Account) -> list[list[Invitation]]:
    batches: defaultdict[object, list[Invitation]] = defaultdict(list)
    for invitation in await list_invitations(transaction, Invitation.email == account.email):
        batches[invitation.inviter_id, invitation.role, invitation.expires_at].append(invitation)
    return list(batches.values())


async def list_received_invitations(
    transaction: Transaction, account: Account
) -> list[ReceivedInvitationRead]:
    return [
        ReceivedInvitationRead(
            id=batch[0].id,
            inviter_name=batch[0].inviter.display_name,
            role=batch[0].role,
            recipient_names=sorted(invitation.recipient_name for invitation in batch),
        )
        for batch in await list_batches(transaction, account)
    ]


async def consume_batch(
    transaction: Transaction, account: Account, invitation_id: UUID
) -> list[Invitation]:
    """Delete and return the account's pending invitations that were made with `invitation_id`."""
    # The lock makes a concurrent withdrawal or second answer wait for this transaction.
    await transaction.session.execute(
        select(Invitation.id).filter_by(email=account.email).with_for_update()
    )
    for batch in await list_batches(transaction, account):
        if any(invitation.id == invitation_id for invitation in batch):
            tablet_ids = [invitation.tablet_id for invitation in batch]
            await withdraw_invitations(transaction, account.email, tablet_ids)
            return batch
    raise NotFoundError("Invitation")


async def accept_batch(transaction: Transaction, account: Account, invitation_id: UUID) -> None:
    batch = await consume_batch(transaction, account, invitation_id)
    # auto_answer starts off: a mistyped address must not be able to open the tablet's camera.
    transaction.session.add_all(
        TabletMember(
            tablet_id=invitation.tablet_id,
            account_id=account.id,
            role=invitation.role,
            auto_answer=False,
            created_at=transaction.now,
        )
        for invitation in batch
    )
    await enqueue_mails(transaction, [compose_acceptance_mail(batch, account)])
    await publish_member_changes(transaction, [invitation.tablet_id for invitation in batch])
    publish_account_change(transaction, "alerts", [account.id])
