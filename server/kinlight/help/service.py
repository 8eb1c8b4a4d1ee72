"""A Help request is stored as its alert, whose key is the ID that the tablet made."""

from uuid import UUID

from kinlight.alerts.models import AlertKind
from kinlight.alerts.service import AlertDraft, lock_alert, raise_alert, resolve_alert
from kinlight.alerts.wording import format_local_datetime, format_local_time
from kinlight.help.schemas import HelpRequestRead, HelpRequestUpdate
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction


async def report_help_request(
    transaction: Transaction, tablet: Tablet, request_id: UUID, report: HelpRequestUpdate
) -> HelpRequestRead:
    name = tablet.recipient_name
    key = str(request_id)
    alert = await lock_alert(transaction, tablet.id, AlertKind.HELP, key)
    if alert is None:
        asked = format_local_datetime(min(report.requested_at, transaction.now), tablet.timezone)
        body = f"Asked from the tablet on {asked}."
        draft = AlertDraft(tablet.id, AlertKind.HELP, key, f"{name} asked for help", body)
        await raise_alert(transaction, draft)
    if report.ended_at is not None:
        ended = format_local_time(min(report.ended_at, transaction.now), tablet.timezone)
        resolution = f'{name} said "I\'m OK" at {ended}.'
        await resolve_alert(transaction, tablet.id, AlertKind.HELP, key, resolution)
    return HelpRequestRead(acknowledged_by_name=alert.acknowledged_by_name if alert else None)
