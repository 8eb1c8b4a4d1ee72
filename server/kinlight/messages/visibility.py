from sqlalchemy import ColumnElement

from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.messages.models import Message


def build_message_filter(access: TabletAccess) -> ColumnElement[bool]:
    """A caller sees only their own messages and the replies to them."""
    is_in_thread = Message.tablet_id == access.tablet.id
    if access.is_allowed(Action.VIEW_ALL_MESSAGES):
        return is_in_thread
    account_id = access.require_account().id
    return is_in_thread & ((Message.sender_id == account_id) | (Message.addressee_id == account_id))
