"""The bounded part of a thread that the tablet keeps on disk."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, union_all

from kinlight.access.rules import Feature, has_feature
from kinlight.access.service import TabletAccess
from kinlight.messages.models import Message, MessageKind
from kinlight.transaction import Transaction

UNSEEN_LIMIT = 50
RECENT_LIMIT = 20
VIDEO_LIMIT = 10


async def list_inbox_messages(transaction: Transaction, access: TabletAccess) -> list[Message]:
    conditions = [Message.tablet_id == access.tablet.id, Message.sender_id.is_not(None)]
    if not has_feature(access.tablet, Feature.MEDIA_MESSAGES, transaction.now):
        conditions.append(Message.kind == MessageKind.TEXT)
    message_ids = union_all(
        select_latest_ids(RECENT_LIMIT, *conditions),
        select_latest_ids(UNSEEN_LIMIT, *conditions, Message.seen_at.is_(None)),
        select_latest_ids(VIDEO_LIMIT, *conditions, Message.kind == MessageKind.VIDEO),
    )
    statement = (
        select(Message)
        .where(Message.id.in_(message_ids))
        .order_by(Message.created_at.desc(), Message.id.desc())
    )
    return list(await transaction.session.scalars(statement))


def select_latest_ids(limit: int, *conditions: ColumnElement[bool]) -> Select[UUID]:
    return select(Message.id).where(*conditions).order_by(Message.created_at.desc()).limit(limit)
