from datetime import date

from kinlight.alerts.models import AlertKind
from kinlight.alerts.service import AlertDraft
from kinlight.alerts.wording import format_local_datetime
from kinlight.checkins.schemas import CheckInUpdate
from kinlight.tablets.models import Tablet

CONCERNING_PAIN_SCORE = 7
CONCERNING_MOOD_SCORE = 1


def list_concerns(report: CheckInUpdate) -> list[str]:
    concerns = []
    if report.pain is not None and report.pain >= CONCERNING_PAIN_SCORE:
        concerns.append(f"pain {report.pain} of 10")
    if report.mood == CONCERNING_MOOD_SCORE:
        concerns.append("feeling very sad")
    if report.meds_taken is False:
        concerns.append("medication not taken")
    return concerns


def build_concern_alert(
    tablet: Tablet, local_date: date, report: CheckInUpdate
) -> AlertDraft | None:
    """One alert per check-in. A further concern in it notifies again; a repeat does not."""
    summary = ", ".join(list_concerns(report))
    if not summary:
        return None
    started = format_local_datetime(report.started_at, tablet.timezone)
    return AlertDraft(
        tablet.id,
        AlertKind.CHECK_IN_CONCERN,
        key=report.started_at.isoformat(),
        title=summary.capitalize(),
        body=f"{tablet.recipient_name} reported this in the check-in on {started}.",
        local_date=local_date,
        notify_again=True,
    )
