from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from kinlight.alerts.models import Alert, AlertKind
from kinlight.alerts.service import AlertDraft, raise_alert, resolve_alerts
from kinlight.alerts.wording import format_local_time
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

MERGE_PERIOD = timedelta(minutes=30)


def select_unresolved_requests(tablet_id: UUID, account_id: UUID) -> Select[Alert]:
    return (
        select(Alert)
        .where(
            Alert.tablet_id == tablet_id,
            Alert.kind == AlertKind.CALL_REQUEST,
            Alert.target_account_id == account_id,
            Alert.resolved_at.is_(None),
        )
        .with_for_update(of=Alert)
    )


async def raise_call_request_alert(
    transaction: Transaction, tablet: Tablet, account_id: UUID
) -> None:
    """Tell one member that the recipient wants to talk. A repeat updates the recent alert."""
    recent_alert = await transaction.session.scalar(
        select_unresolved_requests(tablet.id, account_id).where(
            Alert.raised_at > transaction.now - MERGE_PERIOD
        )
    )
    name = tablet.recipient_name
    repetition = " more than once, most recently" if recent_alert else ""
    time = format_local_time(transaction.now, tablet.timezone)
    draft = AlertDraft(
        tablet.id,
        AlertKind.CALL_REQUEST,
        key=recent_alert.key if recent_alert else f"{account_id}/{transaction.now.isoformat()}",
        title=f"{name} would like to talk",
        body=f"{name} tried to reach you{repetition} at {time}.",
        target_account_id=account_id,
    )
    await raise_alert(transaction, draft)


async def resolve_call_request_alerts(
    transaction: Transaction, tablet_id: UUID, account_id: UUID
) -> None:
    """Close the member's call requests once their call has connected."""
    alerts = list(
        await transaction.session.scalars(select_unresolved_requests(tablet_id, account_id))
    )
    resolutions = {
        alert: f"You talked at {format_local_time(transaction.now, alert.tablet.timezone)}."
        for alert in alerts
    }
    await resolve_alerts(transaction, resolutions)
    for alert in alerts:
        # The only recipient is on the call, so an e-mail would tell them nothing.
        alert.notify_at = None
