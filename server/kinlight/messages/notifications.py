from kinlight.access.rules import Action
from kinlight.alerts.call_requests import raise_call_request_alert
from kinlight.messages.models import Message
from kinlight.realtime.emit import publish_account_change, publish_change
from kinlight.tablets.models import MemberRole, Tablet, TabletMember
from kinlight.transaction import Transaction

RESOURCE = "messages"


async def find_participant(transaction: Transaction, message: Message) -> TabletMember | None:
    """Return the member who sent `message` or whom it answers, unless they have been removed."""
    account_id = message.sender_id or message.addressee_id
    if account_id is None:
        return None
    return await transaction.session.get(TabletMember, (message.tablet_id, account_id))


async def publish_message_change(transaction: Transaction, message: Message) -> None:
    await publish_change(transaction, RESOURCE, message.tablet_id, Action.VIEW_ALL_MESSAGES)
    member = await find_participant(transaction, message)
    if member is not None and member.role is MemberRole.CALLER:
        publish_account_change(transaction, RESOURCE, [member.account_id], message.tablet_id)


async def request_call(transaction: Transaction, tablet: Tablet, reply: Message) -> None:
    """A reply in the thread would go unnoticed while the addressee's app is closed."""
    if member := await find_participant(transaction, reply):
        await raise_call_request_alert(transaction, tablet, member.account_id)
