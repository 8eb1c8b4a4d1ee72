from dataclasses import dataclass
from datetime import timedelta

from dev.rows import insert_account, insert_member, insert_tablet
from kinlight.accounts.models import Account
from kinlight.settings.models import TabletSettings
from kinlight.tablets.models import MemberRole, Tablet, Tier
from kinlight.transaction import Transaction


@dataclass(frozen=True)
class SeededFamily:
    owner: Account  # Dana
    caregiver: Account  # Marcus
    caller: Account  # Lily
    plus_tablet: Tablet  # Ruth, with all three members
    free_tablet: Tablet  # Sam, with the owner only


async def seed_family(transaction: Transaction) -> SeededFamily:
    owner = await insert_account(transaction, "dana@example.com", "Dana")
    caregiver = await insert_account(transaction, "marcus@example.com", "Marcus")
    caller = await insert_account(transaction, "lily@example.com", "Lily")
    paired_at = transaction.now - timedelta(days=30)
    plus_tablet = await insert_tablet(
        transaction,
        owner,
        recipient_name="Ruth",
        tier=Tier.PLUS,
        plus_expires_at=transaction.now + timedelta(days=335),
        created_at=paired_at,
        paired_at=paired_at,
        battery_level=92,
        is_charging=True,
    )
    free_tablet = await insert_tablet(
        transaction,
        owner,
        recipient_name="Sam",
        timezone="America/Chicago",
        weather_city="Madison",
        created_at=paired_at,
        paired_at=paired_at,
        battery_level=64,
        is_charging=False,
    )
    await insert_member(transaction, plus_tablet, caregiver, MemberRole.CAREGIVER, auto_answer=True)
    await insert_member(transaction, plus_tablet, caller, MemberRole.CALLER, auto_answer=True)

    settings = await transaction.session.get_one(TabletSettings, plus_tablet.id)
    settings.home_message = "Lunch with Sam on Sunday. I'll pick you up at noon. Love you, Mom!"
    settings.home_message_author_id = owner.id
    return SeededFamily(owner, caregiver, caller, plus_tablet, free_tablet)
