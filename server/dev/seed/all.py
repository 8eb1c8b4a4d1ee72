from sqlalchemy import exists, select

from dev.seed.alerts import seed_alerts
from dev.seed.calls import seed_calls
from dev.seed.checkins import seed_checkins
from dev.seed.companion import seed_companion
from dev.seed.family import seed_family
from dev.seed.meetings import seed_meetings
from dev.seed.messages import seed_messages
from dev.seed.music import seed_music
from dev.seed.photos import seed_photos
from dev.seed.reminders import seed_reminders
from kinlight.accounts.models import Account
from kinlight.transaction import Transaction

FEATURE_SEEDS = (
    seed_reminders,
    seed_checkins,
    seed_alerts,
    seed_photos,
    seed_music,
    seed_messages,
    seed_calls,
    seed_meetings,
    seed_companion,
)


async def seed_database(transaction: Transaction) -> None:
    """Insert the sample family, unless the database already has an account."""
    if await transaction.session.scalar(select(exists(Account))):
        return
    family = await seed_family(transaction)
    for seed_feature in FEATURE_SEEDS:
        await seed_feature(transaction, family)
        await transaction.session.flush()
