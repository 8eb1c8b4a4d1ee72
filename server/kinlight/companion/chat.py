from datetime import timedelta

from kinlight.accounts.models import Account
from kinlight.companion.chat_model import request_completion
from kinlight.companion.reply_filter import MAX_WORD_COUNT, filter_reply
from kinlight.companion.schemas import ChatTurn
from kinlight.errors import ForbiddenError
from kinlight.rate_limits.service import RateLimit, enforce_rate_limit
from kinlight.settings.service import get_settings
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

CHAT_RATE_LIMIT = RateLimit("chat", 120, timedelta(hours=1))

SYSTEM_PROMPT = f"""\
You are Sunny, a computer companion on the tablet of an older adult or an adult with an \
intellectual disability. Speak warmly, in plain US English, as one adult to another. Your reply is \
read aloud: use at most {MAX_WORD_COUNT} words, no lists or emoji, and at most one question. Never \
claim to be a person. Never ask "do you remember", test their memory or correct them harshly. Give \
no medical, dosing, legal or financial advice; suggest asking their caregiver. If they may be in \
danger, tell them to tap the Help button. You cannot set reminders, place calls or look anything \
up, and you know nothing about their family, schedule, medicines, the date or the weather, so \
never state or promise any of those."""


async def create_chat_reply(
    transaction: Transaction, tablet: Tablet, turns: list[ChatTurn]
) -> str | None:
    settings = await get_settings(transaction, tablet.id)
    if not settings.companion_enabled:
        raise ForbiddenError("companion_enabled is false for this tablet")
    if transaction.config.chat_model_url is None:
        return None
    owner = await transaction.session.get_one(Account, tablet.owner_id)
    caregiver_name = owner.display_name or "your caregiver"
    # This commits, so no database connection is held while the model runs.
    await enforce_rate_limit(transaction, CHAT_RATE_LIMIT, tablet.id)
    completion = await request_completion(transaction.runtime, SYSTEM_PROMPT, turns)
    return None if completion is None else filter_reply(completion, caregiver_name)
