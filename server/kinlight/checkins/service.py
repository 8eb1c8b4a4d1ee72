from dataclasses import replace
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kinlight.access.rules import Action, Feature
from kinlight.access.service import TabletAccess
from kinlight.alerts.service import lock_alert, raise_alert
from kinlight.checkins.concerns import build_concern_alert
from kinlight.checkins.models import CheckIn
from kinlight.checkins.schemas import CheckInUpdate
from kinlight.errors import InvalidFieldsError
from kinlight.realtime.emit import publish_change
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

MAX_RANGE = timedelta(days=366)
# A check-in that fell due just before Plus ended can still be on screen this much later.
PLUS_GRACE_PERIOD = timedelta(hours=2)


async def list_check_ins(
    transaction: Transaction, tablet: Tablet, start_date: date, end_date: date
) -> list[CheckIn]:
    if not timedelta(0) <= end_date - start_date <= MAX_RANGE:
        raise InvalidFieldsError({"end_date": "Choose an end within a year after the start."})
    statement = (
        select(CheckIn)
        .where(CheckIn.tablet_id == tablet.id, CheckIn.date.between(start_date, end_date))
        .order_by(CheckIn.date)
    )
    return list(await transaction.session.scalars(statement))


async def store_check_in(
    transaction: Transaction, tablet: Tablet, local_date: date, report: CheckInUpdate
) -> bool:
    """Returns False when a later report is already stored."""
    values = report.model_dump() | {"answered_at": min(report.answered_at, transaction.now)}
    stored_id = await transaction.session.scalar(
        insert(CheckIn)
        .values(tablet_id=tablet.id, date=local_date, **values)
        .on_conflict_do_update(
            index_elements=[CheckIn.tablet_id, CheckIn.date],
            set_=values,
            where=CheckIn.answered_at <= report.answered_at,
        )
        .returning(CheckIn.id)
    )
    return stored_id is not None


async def submit_check_in(
    transaction: Transaction, access: TabletAccess, local_date: date, report: CheckInUpdate
) -> None:
    tablet = access.tablet
    # Answers given offline arrive late, so the tier that counts is the one they were given under.
    started_at = min(report.started_at, transaction.now)
    replace(access, now=started_at - PLUS_GRACE_PERIOD).require_feature(Feature.CHECK_INS)
    if local_date > transaction.now.astimezone(tablet.zone).date() + timedelta(days=1):
        raise InvalidFieldsError({"date": "A check-in can't be for a future day."})

    is_latest = await store_check_in(transaction, tablet, local_date, report)
    if is_latest:
        await publish_change(transaction, "check-ins", tablet.id, Action.VIEW_CHECK_INS)
    # An overwritten report still raises its alert, but never rewrites one with fewer concerns.
    draft = build_concern_alert(tablet, local_date, report)
    if draft and (is_latest or not await lock_alert(transaction, tablet.id, draft.kind, draft.key)):
        await raise_alert(transaction, draft)
