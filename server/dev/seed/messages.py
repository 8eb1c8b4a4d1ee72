from datetime import timedelta
from functools import partial

from dev.seed.family import SeededFamily
from dev.seed.pictures import draw_lighthouse, encode_jpeg
from kinlight.accounts.models import Account
from kinlight.media.service import import_media
from kinlight.messages.models import Message, MessageKind, QuickReply
from kinlight.messages.service import QUICK_REPLY_BODIES
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

SEEN_DELAY = timedelta(minutes=2)


def add_exchange(
    transaction: Transaction,
    tablet: Tablet,
    sender: Account,
    age_hours: float,
    body: str,
    reply: QuickReply | None = None,
    media_key: str | None = None,
) -> None:
    """Add a message that has been seen, so that the tablet starts on Home, and its reply."""
    sent_at = transaction.now - timedelta(hours=age_hours)
    seen_at = sent_at + SEEN_DELAY
    transaction.session.add(
        Message(
            tablet_id=tablet.id,
            sender_id=sender.id,
            kind=MessageKind.PHOTO if media_key else MessageKind.TEXT,
            body=body,
            media_key=media_key,
            created_at=sent_at,
            seen_at=seen_at,
        )
    )
    if reply is not None:
        transaction.session.add(
            Message(
                tablet_id=tablet.id,
                addressee_id=sender.id,
                kind=MessageKind.TEXT,
                body=QUICK_REPLY_BODIES[reply],
                quick_reply=reply,
                created_at=seen_at,
            )
        )


async def seed_messages(transaction: Transaction, family: SeededFamily) -> None:
    dana, marcus, lily = family.owner, family.caregiver, family.caller
    photo = await import_media(
        transaction, family.plus_tablet.id, lily.id, encode_jpeg(draw_lighthouse())
    )
    add_for_ruth = partial(add_exchange, transaction, family.plus_tablet)
    add_for_ruth(
        dana, 74, "Your new glasses are ready. I'll bring them over.", QuickReply.THANK_YOU
    )
    add_for_ruth(marcus, 50.5, "The porch light is fixed, Mom. It comes on by itself at dusk now.")
    add_for_ruth(lily, 27, "We made it to your lighthouse, Grandma!", QuickReply.HEART, photo.key)
    add_for_ruth(dana, 24.2, "The soup is in the fridge, in the blue pot.", QuickReply.THANK_YOU)
    add_for_ruth(dana, 0.6, "Thinking of you, Mom. I'll call after work.", QuickReply.HEART)

    add_for_sam = partial(add_exchange, transaction, family.free_tablet)
    add_for_sam(
        dana, 29, "Bowling is on Thursday this week. Bring your lucky shirt!", QuickReply.HEART
    )
    add_for_sam(dana, 3, "Great job at work yesterday, Sam.")
