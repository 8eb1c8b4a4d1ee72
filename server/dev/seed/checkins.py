from datetime import datetime, time, timedelta

from dev.seed.family import SeededFamily
from kinlight.checkins.models import CheckIn
from kinlight.transaction import Transaction

CHECK_IN_TIME = time(9, 16)
PAINFUL_DAY_AGE = 9
# By age in days: meds_taken, meals, mood, pain, activity. Day 4 was left unfinished.
ANSWERS = {
    13: (True, 1, 3, 4, "Resting"),
    12: (True, 1, 4, 2, "A walk"),
    11: (True, 1, 4, 2, "A hobby"),
    10: (True, 0, 3, 6, "Resting"),
    PAINFUL_DAY_AGE: (True, 1, 2, 8, "Resting"),
    8: (True, 1, 3, 4, "A visit"),
    7: (None, 1, 4, 4, "A hobby"),
    6: (True, 1, 5, 2, "A visit"),
    5: (True, 1, 4, 0, "A walk"),
    4: (True, 1, None, None, None),
    3: (True, 1, 3, 4, "Resting"),
    2: (True, 1, 4, 2, "Exercise"),
    1: (True, 1, 4, 2, "A hobby"),
    0: (True, 1, 4, 2, "A walk"),
}


def get_check_in_time(transaction: Transaction, family: SeededFamily, age_days: int) -> datetime:
    zone = family.plus_tablet.zone
    local_date = transaction.now.astimezone(zone).date() - timedelta(days=age_days)
    return datetime.combine(local_date, CHECK_IN_TIME, zone)


async def seed_checkins(transaction: Transaction, family: SeededFamily) -> None:
    for age_days, (meds_taken, meals, mood, pain, activity) in ANSWERS.items():
        answered_at = get_check_in_time(transaction, family, age_days)
        if answered_at > transaction.now:
            continue
        check_in = CheckIn(
            tablet_id=family.plus_tablet.id,
            date=answered_at.date(),
            meds_taken=meds_taken,
            meals=meals,
            mood=mood,
            pain=pain,
            activity=activity,
            unsure_questions=["medication"] if meds_taken is None else [],
            started_at=answered_at,
            answered_at=answered_at,
        )
        transaction.session.add(check_in)
