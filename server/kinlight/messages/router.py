from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinlight.access.dependencies import require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.messages import inbox, service
from kinlight.messages.schemas import MessageCreate, MessagePage, MessageRead
from kinlight.pagination import PageQuery
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["messages"])

ThreadAccess = Annotated[TabletAccess, require_access(Action.VIEW_OWN_MESSAGES)]
InboxAccess = Annotated[TabletAccess, require_access(Action.ANSWER_MESSAGE)]


@router.get("/tablets/{tablet_id}/messages")
async def list_messages(
    transaction: RequestTransaction, access: ThreadAccess, page: PageQuery
) -> MessagePage:
    messages, next_cursor = await service.list_messages(transaction, access, page)
    items = [MessageRead.from_row(message, access.tablet) for message in messages]
    return MessagePage(items=items, next_cursor=next_cursor)


@router.post("/tablets/{tablet_id}/messages", status_code=201)
async def create_message(
    transaction: RequestTransaction, access: ThreadAccess, body: MessageCreate
) -> MessageRead:
    """Repeating a request with the same `id` returns the stored message."""
    message = await service.create_message(transaction, access, body)
    return MessageRead.from_row(message, access.tablet)


@router.delete("/tablets/{tablet_id}/messages/{message_id}", status_code=204)
async def delete_message(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.SEND_MESSAGE)],
    message_id: UUID,
) -> None:
    await service.delete_message(transaction, access, message_id)


@router.get("/tablets/{tablet_id}/inbox")
async def list_inbox_messages(
    transaction: RequestTransaction, access: InboxAccess
) -> list[MessageRead]:
    """The unseen messages, the latest messages and the latest videos, newest first."""
    messages = await inbox.list_inbox_messages(transaction, access)
    return [MessageRead.from_row(message, access.tablet) for message in messages]


@router.put("/tablets/{tablet_id}/messages/{message_id}/seen", status_code=204)
async def mark_message_seen(
    transaction: RequestTransaction, access: InboxAccess, message_id: UUID
) -> None:
    await service.mark_message_seen(transaction, access, message_id)
