from datetime import datetime, time, timedelta

from dev.seed.family import SeededFamily
from kinlight.calls.models import Call, CallDirection, CallEndReason
from kinlight.calls.service import select_final_state
from kinlight.transaction import Transaction

RING_DURATION = timedelta(seconds=3)


async def seed_calls(transaction: Transaction, family: SeededFamily) -> None:
    tablet = family.plus_tablet
    today = transaction.now.astimezone(tablet.zone).date()
    dana, marcus, lily = family.owner, family.caregiver, family.caller
    to_tablet, from_tablet = CallDirection.TO_TABLET, CallDirection.FROM_TABLET
    # Days ago, local time, member, direction, seconds connected, end reason.
    history = [
        (1, time(18, 32), dana, to_tablet, 1094, CallEndReason.HUNG_UP),
        (1, time(15, 5), dana, from_tablet, 0, CallEndReason.NO_ANSWER),
        (1, time(10, 14), lily, to_tablet, 447, CallEndReason.HUNG_UP),
        (2, time(19, 2), marcus, to_tablet, 731, CallEndReason.HUNG_UP),
        (2, time(13, 20), marcus, to_tablet, 0, CallEndReason.DECLINED),
        (3, time(16, 45), lily, from_tablet, 1388, CallEndReason.HUNG_UP),
        (4, time(18, 41), lily, to_tablet, 0, CallEndReason.BUSY),
        (4, time(18, 30), dana, to_tablet, 962, CallEndReason.HUNG_UP),
        (6, time(11, 12), dana, to_tablet, 1520, CallEndReason.HUNG_UP),
        (6, time(11, 6), dana, to_tablet, 254, CallEndReason.CONNECTION_FAILED),
    ]
    for day_count, local_time, account, direction, duration_s, reason in history:
        started_at = datetime.combine(today - timedelta(days=day_count), local_time, tablet.zone)
        connected_at = started_at + RING_DURATION if duration_s else None
        ended_at = started_at + RING_DURATION + timedelta(seconds=duration_s)
        call = Call(
            tablet_id=tablet.id,
            caller_id=account.id,
            direction=direction,
            end_reason=reason,
            started_at=started_at,
            answered_at=connected_at,
            connected_at=connected_at,
            ended_at=ended_at,
            tablet_reported_at=ended_at,
        )
        call.state = select_final_state(call, reason)
        transaction.session.add(call)
