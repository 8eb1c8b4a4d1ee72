"""What only a tablet's owner can do: transfer it and delete it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select

from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.accounts.models import Account
from kinlight.calls import service as calls_service
from kinlight.contacts.members import list_members, lock_member, publish_member_changes
from kinlight.database import match_ids
from kinlight.errors import ForbiddenError
from kinlight.mail.outbox import QueuedMail, enqueue_mails
from kinlight.media import service as media_service
from kinlight.realtime.emit import close_sockets, publish_account_change, publish_changes
from kinlight.realtime.rooms import get_device_room
from kinlight.tablets.models import MemberRole, Tablet
from kinlight.transaction import Transaction


def compose_transfer_mail(tablet: Tablet, new_owner: Account) -> QueuedMail:
    return QueuedMail(
        to=new_owner.email,
        subject="You now own a Kinlight tablet",
        body=(
            f"You are now the owner of {tablet.recipient_name}'s tablet. Its reminders, photos "
            "and contacts are unchanged. Only you can transfer or delete it.\n"
        ),
        tablet_id=tablet.id,
    )


def compose_deletion_mail(email: str) -> QueuedMail:
    # It names nobody, since it stays in the outbox after the tablet's data has been deleted.
    return QueuedMail(
        to=email,
        subject="A Kinlight tablet was deleted",
        body=(
            "A tablet that you helped look after was deleted by its owner. It no longer shows "
            "reminders, and you will get no more alerts from it.\n\n"
            "Open Kinlight to see the tablets you still have.\n"
        ),
    )


async def transfer_tablet(transaction: Transaction, access: TabletAccess, account_id: UUID) -> None:
    """Make the member `account_id` the owner. The previous owner becomes a caregiver."""
    tablet = access.tablet
    old_owner = await lock_member(transaction, tablet.id, access.require_account().id)
    if old_owner.role is not MemberRole.OWNER:
        raise ForbiddenError("Ownership was transferred by a concurrent request")
    new_owner = await lock_member(transaction, tablet.id, account_id)
    if new_owner is old_owner:
        return
    old_owner.role = MemberRole.CAREGIVER
    new_owner.role = MemberRole.OWNER
    new_owner.auto_answer = True
    tablet.owner_id = account_id
    account = await transaction.session.get_one(Account, account_id)
    await enqueue_mails(transaction, [compose_transfer_mail(tablet, account)])
    await publish_member_changes(transaction, [tablet.id])
    publish_account_change(transaction, "alerts", [account_id])


async def delete_owned_tablets(
    transaction: Transaction, owner: Account, tablet_ids: Collection[UUID] | None = None
) -> None:
    """Delete `tablet_ids`, or all that `owner` owns, with every row and file that they have."""
    statement = select(Tablet.id).filter_by(owner_id=owner.id).order_by(Tablet.id)
    if tablet_ids is not None:
        statement = statement.where(match_ids(Tablet.id, tablet_ids))
    # The lock blocks inserts that reference these tablets, so that no upload is left behind.
    owned_ids = list(await transaction.session.scalars(statement.with_for_update()))
    for tablet_id in owned_ids:
        await calls_service.end_member_calls(transaction, tablet_id)
        await media_service.delete_tablet_media(transaction, tablet_id)

    members = await list_members(transaction, owned_ids)
    caregiver_emails = {
        account.email for member, account in members if member.role is MemberRole.CAREGIVER
    }
    await enqueue_mails(transaction, [compose_deletion_mail(email) for email in caregiver_emails])
    await publish_changes(transaction, "tablets", owned_ids, Action.CALL_TABLET)
    publish_account_change(transaction, "alerts", {account.id for _, account in members})
    close_sockets(transaction, [get_device_room(tablet_id) for tablet_id in owned_ids])
    await transaction.session.execute(delete(Tablet).where(match_ids(Tablet.id, owned_ids)))
