from datetime import datetime, timedelta

from sqlalchemy import select

from kinlight.alerts.models import Alert, AlertKind
from kinlight.alerts.service import AlertDraft, raise_alerts, resolve_alerts
from kinlight.alerts.wording import format_local_date, format_local_datetime
from kinlight.tablets.models import Tablet, Tier
from kinlight.transaction import Transaction

NOTICE_PERIODS = (timedelta(days=1), timedelta(days=7))


def build_plus_ending_alert(tablet: Tablet, expires_at: datetime, now: datetime) -> AlertDraft:
    notice_period = min(period for period in NOTICE_PERIODS if expires_at - now <= period)
    return AlertDraft(
        tablet.id,
        AlertKind.PLUS_ENDING,
        key=f"{expires_at.isoformat()}/{notice_period.days}",
        title=f"Plus ends {format_local_date(expires_at, tablet.timezone)}",
        body=(
            f"Plus ends for {tablet.recipient_name}'s tablet on "
            f"{format_local_datetime(expires_at, tablet.timezone)}. Calls, check-ins, meetings and "
            "Sunny stop then. Reminders, text messages, photos and Help keep working."
        ),
    )


def is_renewed(alert: Alert) -> bool:
    expires_at = alert.tablet.plus_expires_at
    return expires_at is None or expires_at > datetime.fromisoformat(alert.key.partition("/")[0])


async def check_plus_expiry(transaction: Transaction) -> None:
    now = transaction.now
    has_plus = (Tablet.tier == Tier.PLUS) & (
        Tablet.plus_expires_at.is_(None) | (Tablet.plus_expires_at > now)
    )
    alerts = await transaction.session.scalars(
        select(Alert)
        .join(Alert.tablet)
        .where(Alert.kind == AlertKind.PLUS_ENDING, Alert.resolved_at.is_(None), has_plus)
        .with_for_update(of=Alert, skip_locked=True)
    )
    await resolve_alerts(
        transaction, {alert: "Plus has been renewed." for alert in alerts if is_renewed(alert)}
    )
    tablets = await transaction.session.scalars(
        select(Tablet).where(has_plus, Tablet.plus_expires_at <= now + max(NOTICE_PERIODS))
    )
    drafts = [
        build_plus_ending_alert(tablet, tablet.plus_expires_at, now)
        for tablet in tablets
        if tablet.plus_expires_at is not None
    ]
    await raise_alerts(transaction, drafts)
