from datetime import datetime, timedelta

from kinlight.alerts.models import Alert, AlertKind
from kinlight.jobs import run_job
from kinlight.reminders.jobs import mark_overdue_events_missed, record_due_occurrences

TODAY = "2027-01-11"
TOMORROW = "2027-01-12"


def to_instant(local_time, local_date=TODAY):
    """A wall-clock time in New York, in winter."""
    return datetime.fromisoformat(f"{local_date}T{local_time}-05:00")


class ReminderApi:
    """Acts as one family's phone and tablet. The clock starts at 09:00, an hour before the dose."""

    def __init__(self, client, family, runtime, builder):
        self.client, self.family, self.runtime, self.builder = client, family, runtime, builder

    async def request(self, method, path, actor=None, **options):
        headers = (actor or self.family.owner).headers
        return await self.client.request(method, self.family.url + path, headers=headers, **options)

    async def request_json(self, method, path, actor=None, **options):
        response = (await self.request(method, path, actor, **options)).raise_for_status()
        return response.json() if response.content else None

    async def post_reminder(self, actor=None, **fields):
        body = {"kind": "medication", "title": "Pill", "time_local": "10:00", "rrule": "FREQ=DAILY"}
        return await self.request("POST", "/reminders", actor, json=body | fields)

    async def create_reminder(self, actor=None, **fields):
        return (await self.post_reminder(actor, **fields)).raise_for_status().json()

    async def update_reminder(self, reminder, **fields):
        return await self.request_json("PATCH", f"/reminders/{reminder['id']}", json=fields)

    async def delete_reminder(self, reminder):
        await self.request_json("DELETE", f"/reminders/{reminder['id']}")

    async def mark_done(self, reminder, actor=None, local_date=TODAY):
        path = f"/reminders/{reminder['id']}/occurrences/{local_date}/done"
        return await self.request("PUT", path, actor)

    async def pause_until(self, resume_date):
        return await self.request("PUT", "/reminder-pause", json={"resume_date": resume_date})

    async def send_reports(self, *reports, schedule_revision=None):
        body = {"reports": list(reports), "schedule_revision": schedule_revision}
        await self.request_json("POST", "/reminder-reports", self.family.tablet, json=body)

    async def get_schedule(self):
        return await self.request_json("GET", "/reminder-schedule", self.family.tablet)

    async def list_scheduled_times(self):
        reminders = (await self.get_schedule())["reminders"]
        return [
            datetime.fromisoformat(occurrence["due_at"])
            for reminder in reminders
            for occurrence in reminder["occurrences"]
        ]

    async def list_occurrences(self, local_date=TODAY):
        params = {"local_date": local_date}
        return await self.request_json("GET", "/reminder-occurrences", params=params)

    async def list_states(self, local_date=TODAY):
        occurrences = await self.list_occurrences(local_date)
        return [occurrence["missed_reason"] or occurrence["state"] for occurrence in occurrences]

    async def list_alerts(self):
        is_own_alert = Alert.tablet_id == self.family.tablet.id
        return await self.builder.list_rows(
            Alert, is_own_alert, Alert.kind == AlertKind.REMINDER_MISSED
        )

    async def run_jobs(self):
        await run_job(self.runtime, record_due_occurrences)
        await run_job(self.runtime, mark_overdue_events_missed)

    async def run_jobs_at(self, local_time, local_date=TODAY):
        self.runtime.services.clock.set_time(to_instant(local_time, local_date))
        await self.run_jobs()


def build_report(reminder, state, snooze_count=0, acted_at=None):
    """Reports the reminder's first occurrence, with each snooze taken as soon as it prompts."""
    due_at = datetime.fromisoformat(reminder["next_due_at"])
    return {
        "reminder_id": reminder["id"],
        "local_date": reminder["next_local_date"],
        "state": state,
        "snooze_count": snooze_count,
        "due_at": due_at.isoformat(),
        "deadline_at": (due_at + timedelta(minutes=15 + 10 * snooze_count)).isoformat(),
        "acted_at": acted_at and acted_at.isoformat(),
    }
