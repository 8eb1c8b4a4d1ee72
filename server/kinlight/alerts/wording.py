"""Alert text is read in any time zone, so each time in it names the tablet's zone."""

from datetime import datetime
from zoneinfo import ZoneInfo

from kinlight.alerts.models import Alert, AlertKind

# A subject shows on lock screens and in mail logs, so it names no medication or health answer.
SUBJECTS = {
    AlertKind.HELP: "{name} is asking for help",
    AlertKind.REMINDER_MISSED: "A reminder for {name} needs your attention",
    AlertKind.CHECK_IN_CONCERN: "Please look at {name}'s check-in",
    AlertKind.TABLET_OFFLINE: "{name}'s tablet is offline",
    AlertKind.BATTERY_LOW: "{name}'s tablet needs charging",
    AlertKind.MEETING_FAILED: "{name}'s meeting could not start",
    AlertKind.CALL_REQUEST: "{name} would like to talk",
    AlertKind.PLUS_ENDING: "Plus is ending for {name}'s tablet",
    AlertKind.TEST: "Test alert for {name}'s tablet",
}
# The other kinds repeat their subject after "Resolved".
RESOLVED_SUBJECTS = {
    AlertKind.HELP: '{name} asked for help, then said "I\'m OK"',
    AlertKind.REMINDER_MISSED: "Resolved: {name}'s reminder was marked done",
    AlertKind.TABLET_OFFLINE: "Resolved: {name}'s tablet is back online",
    AlertKind.BATTERY_LOW: "Resolved: {name}'s tablet is back on power",
    AlertKind.PLUS_ENDING: "Resolved: Plus was renewed for {name}'s tablet",
}


def format_local_time(instant: datetime, timezone: str) -> str:
    """Format as "9:00 AM EST"."""
    local = instant.astimezone(ZoneInfo(timezone))
    zone_name = f"{local:%Z}"
    # Zones without an abbreviation report a bare offset such as "+04".
    zone_label = zone_name if zone_name.isalpha() else f"UTC{zone_name}"
    return f"{local.hour % 12 or 12}:{local:%M %p} {zone_label}"


def format_local_date(instant: datetime, timezone: str) -> str:
    """Format as "Jan 11"."""
    local = instant.astimezone(ZoneInfo(timezone))
    return f"{local:%b} {local.day}"


def format_local_datetime(instant: datetime, timezone: str) -> str:
    """Format as "Jan 11 at 9:00 AM EST"."""
    return f"{format_local_date(instant, timezone)} at {format_local_time(instant, timezone)}"


def format_subject(alert: Alert) -> str:
    template = SUBJECTS[alert.kind]
    if alert.resolved_at is not None:
        template = RESOLVED_SUBJECTS.get(alert.kind, f"Resolved: {template}")
    elif alert.notification_count > 0:
        prefix = "Still waiting" if alert.kind is AlertKind.HELP else "Update"
        template = f"{prefix}: {template}"
    return template.format(name=alert.tablet.recipient_name)


def format_mail_body(alert: Alert, now: datetime) -> str:
    paragraphs = [f"{alert.title}\n{alert.body}"]
    if alert.resolution is not None:
        paragraphs = [alert.resolution, "This follows the alert:", *paragraphs]
    elif alert.kind is AlertKind.HELP:
        paragraphs.append(
            f'Open Kinlight and tap "I\'m on it", and the tablet will tell '
            f"{alert.tablet.recipient_name} that you have seen this. "
            "Kinlight does not call emergency services."
        )
    # A mail can be delayed for hours and overtaken by a later one, so it says when it was true.
    paragraphs.append(
        f"This is how things stood on {format_local_datetime(now, alert.tablet.timezone)}. "
        "Open Alerts in Kinlight for the latest, or to choose which e-mails you get."
    )
    return "\n\n".join(paragraphs) + "\n"
