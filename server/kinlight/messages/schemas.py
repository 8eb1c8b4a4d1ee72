from typing import Annotated, Self
from uuid import UUID

from pydantic import Field

from kinlight.media.schemas import MediaKey
from kinlight.messages.models import Message, MessageKind, QuickReply
from kinlight.pagination import Page
from kinlight.schemas import ApiModel, Instant, Text
from kinlight.tablets.models import Tablet


class MessageCreate(ApiModel):
    """A member sends text, a photo or a video. The tablet sends a quick reply or a photo."""

    id: UUID
    kind: MessageKind
    body: Annotated[Text, Field(max_length=500)] | None = None
    media_key: MediaKey | None = None
    quick_reply: QuickReply | None = None
    reply_to_id: UUID | None = None


class MessageRead(ApiModel):
    id: UUID
    sender_id: UUID | None = Field(description="Null for a message from the recipient.")
    sender_name: str
    addressee_name: str | None = Field(description="The person whom a quick reply answers.")
    kind: MessageKind
    body: str | None
    quick_reply: QuickReply | None
    media_key: str | None
    created_at: Instant
    seen_at: Instant | None

    @classmethod
    def from_row(cls, message: Message, tablet: Tablet) -> Self:
        sender, addressee = message.sender, message.addressee
        return cls(
            id=message.id,
            sender_id=message.sender_id,
            sender_name=(sender.display_name or "Family") if sender else tablet.recipient_name,
            addressee_name=addressee.display_name if addressee else None,
            kind=message.kind,
            body=message.body,
            quick_reply=message.quick_reply,
            media_key=message.media_key,
            created_at=message.created_at,
            seen_at=message.seen_at,
        )


class MessagePage(Page[MessageRead]):
    pass
