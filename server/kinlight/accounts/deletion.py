from collections import defaultdict
from uuid import UUID

from sqlalchemy import delete, or_, select, update

from kinlight.access.rules import Action
from kinlight.accounts.models import Account
from kinlight.accounts.schemas import DeletionPreviewRead, JoinedTabletRead, OwnedTabletRead
from kinlight.auth.models import SignInCode
from kinlight.contacts.members import build_contact, list_members, remove_memberships
from kinlight.contacts.models import Invitation
from kinlight.contacts.schemas import ContactRead
from kinlight.mail.models import OutboxMail
from kinlight.media import service as media_service
from kinlight.messages.models import Message
from kinlight.realtime.emit import close_sockets, publish_changes
from kinlight.realtime.rooms import get_account_room
from kinlight.settings.models import TabletSettings
from kinlight.tablets.models import Tablet, TabletMember
from kinlight.tablets.ownership import delete_owned_tablets
from kinlight.transaction import Transaction


async def list_joined_tablets(transaction: Transaction, account: Account) -> list[Tablet]:
    return list(
        await transaction.session.scalars(
            select(Tablet)
            .join(TabletMember)
            .where(TabletMember.account_id == account.id)
            .order_by(Tablet.recipient_name, Tablet.id)
        )
    )


async def preview_deletion(transaction: Transaction, account: Account) -> DeletionPreviewRead:
    tablets = await list_joined_tablets(transaction, account)
    owned_tablets = [tablet for tablet in tablets if tablet.owner_id == account.id]
    contacts_by_tablet: defaultdict[UUID, list[ContactRead]] = defaultdict(list)
    for member, other in await list_members(transaction, [tablet.id for tablet in owned_tablets]):
        if other.id != account.id:
            contacts_by_tablet[member.tablet_id].append(build_contact(member, other))
    return DeletionPreviewRead(
        owned_tablets=[
            OwnedTabletRead(
                id=tablet.id,
                recipient_name=tablet.recipient_name,
                other_members=contacts_by_tablet[tablet.id],
            )
            for tablet in owned_tablets
        ],
        joined_tablets=[
            JoinedTabletRead.model_validate(tablet)
            for tablet in tablets
            if tablet.owner_id != account.id
        ],
    )


async def delete_written_content(transaction: Transaction, account: Account) -> None:
    """Delete the account's messages and home messages, also on tablets that it has left."""
    message_tablet_ids = await transaction.session.scalars(
        delete(Message).filter_by(sender_id=account.id).returning(Message.tablet_id)
    )
    await publish_changes(
        transaction, "messages", set(message_tablet_ids), Action.VIEW_OWN_MESSAGES
    )
    settings_tablet_ids = await transaction.session.scalars(
        update(TabletSettings)
        .filter_by(home_message_author_id=account.id)
        .values(home_message="", home_message_ends_on=None)
        .returning(TabletSettings.tablet_id)
    )
    await publish_changes(transaction, "settings", set(settings_tablet_ids), Action.VIEW_SETTINGS)


async def delete_account(transaction: Transaction, account: Account) -> None:
    session = transaction.session
    # The lock blocks inserts that reference the account, so that no upload is left behind.
    await session.execute(select(Account.id).filter_by(id=account.id).with_for_update())
    await delete_owned_tablets(transaction, account)
    await media_service.delete_account_media(transaction, account.id)

    joined_ids = [tablet.id for tablet in await list_joined_tablets(transaction, account)]
    await remove_memberships(transaction, account, joined_ids)
    await delete_written_content(transaction, account)

    # These rows refer to the address, so no foreign key removes them.
    await session.execute(delete(SignInCode).filter_by(email=account.email))
    await session.execute(delete(Invitation).filter_by(email=account.email))
    await session.execute(
        delete(OutboxMail).where(
            or_(
                OutboxMail.recipient == account.email,
                OutboxMail.body.contains(f"({account.email})", autoescape=True),
            )
        )
    )
    await session.execute(delete(Account).filter_by(id=account.id))
    close_sockets(transaction, [get_account_room(account.id)])
