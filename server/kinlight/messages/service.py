from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kinlight.access.rules import Action, Feature
from kinlight.access.service import TabletAccess
from kinlight.errors import ConflictError, InvalidFieldsError, NotFoundError
from kinlight.media.models import Media, MediaKind
from kinlight.media.service import delete_unused_media, get_attachable_media
from kinlight.messages.models import Message, MessageKind, QuickReply
from kinlight.messages.notifications import publish_message_change, request_call
from kinlight.messages.schemas import MessageCreate
from kinlight.messages.visibility import build_message_filter
from kinlight.pagination import PageRequest, fetch_page
from kinlight.transaction import Transaction

MEDIA_KINDS = {MessageKind.PHOTO: MediaKind.IMAGE, MessageKind.VIDEO: MediaKind.VIDEO}
QUICK_REPLY_BODIES = {
    QuickReply.HEART: "Sending love",
    QuickReply.THANK_YOU: "Thank you",
    QuickReply.CALL_ME: "Call me",
}


async def list_messages(
    transaction: Transaction, access: TabletAccess, page: PageRequest
) -> tuple[list[Message], str | None]:
    statement = select(Message).where(build_message_filter(access))
    return await fetch_page(transaction.session, statement, page, Message.created_at, Message.id)


async def find_message(
    transaction: Transaction, access: TabletAccess, message_id: UUID | None
) -> Message | None:
    statement = select(Message).where(Message.id == message_id, build_message_filter(access))
    return await transaction.session.scalar(statement)


async def get_message(
    transaction: Transaction, access: TabletAccess, message_id: UUID | None
) -> Message:
    message = await find_message(transaction, access, message_id)
    if message is None:
        raise NotFoundError("Message")
    return message


async def create_message(
    transaction: Transaction, access: TabletAccess, body: MessageCreate
) -> Message:
    # Looked up first, so that a retry succeeds even if the tier has changed in between.
    message = await find_message(transaction, access, body.id)
    if message is None:
        message = await insert_message(transaction, access, body)
    if message is None or message.sender is not access.account:
        raise ConflictError("conflict", "id belongs to another sender's message")
    return message


async def insert_message(
    transaction: Transaction, access: TabletAccess, body: MessageCreate
) -> Message | None:
    """Return the message with `body.id`, which a concurrent request may have inserted first."""
    if body.quick_reply is None:
        columns = await build_content_columns(transaction, access, body)
    else:
        columns = await build_reply_columns(transaction, access, body.quick_reply, body.reply_to_id)
    statement = insert(Message).values(
        id=body.id,
        tablet_id=access.tablet.id,
        sender_id=access.account.id if access.account else None,
        created_at=transaction.now,
        **columns,
    )
    statement = statement.on_conflict_do_nothing()
    if await transaction.session.scalar(statement.returning(Message.id)) is None:
        return await find_message(transaction, access, body.id)
    message = await get_message(transaction, access, body.id)
    await publish_message_change(transaction, message)
    if message.quick_reply is QuickReply.CALL_ME:
        await request_call(transaction, access.tablet, message)
    return message


async def build_content_columns(
    transaction: Transaction, access: TabletAccess, body: MessageCreate
) -> dict[str, Any]:
    if body.kind is MessageKind.TEXT:
        access.require_action(Action.SEND_MESSAGE)
        if not body.body:
            raise InvalidFieldsError({"body": "Write a message."})
        if body.media_key is not None:
            raise InvalidFieldsError({"media_key": "A text message can't have an attachment."})
    else:
        access.require_feature(Feature.MEDIA_MESSAGES)
        if body.media_key is None:
            raise InvalidFieldsError({"media_key": f"Attach a {body.kind}."})
        await get_attachable_media(transaction, access, body.media_key, MEDIA_KINDS[body.kind])
    return {"kind": body.kind, "body": body.body or None, "media_key": body.media_key}


async def build_reply_columns(
    transaction: Transaction,
    access: TabletAccess,
    quick_reply: QuickReply,
    reply_to_id: UUID | None,
) -> dict[str, Any]:
    access.require_action(Action.ANSWER_MESSAGE)
    original = await get_message(transaction, access, reply_to_id)
    return {
        "kind": MessageKind.TEXT,
        "body": QUICK_REPLY_BODIES[quick_reply],
        "quick_reply": quick_reply,
        "addressee_id": original.sender_id,
    }


async def mark_message_seen(
    transaction: Transaction, access: TabletAccess, message_id: UUID
) -> None:
    message = await get_message(transaction, access, message_id)
    if message.seen_at is None:
        message.seen_at = transaction.now
        await publish_message_change(transaction, message)


async def delete_message(transaction: Transaction, access: TabletAccess, message_id: UUID) -> None:
    """A member deletes any message that they can see."""
    message = await get_message(transaction, access, message_id)
    await transaction.session.delete(message)
    await delete_unused_media(transaction, Media.key == message.media_key)
    await publish_message_change(transaction, message)
