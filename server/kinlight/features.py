"""Every feature's HTTP routes, socket events and scheduled jobs."""

from kinlight.accounts.router import router as accounts_router
from kinlight.alerts.jobs import jobs as alerts_jobs
from kinlight.alerts.router import router as alerts_router
from kinlight.auth.jobs import jobs as auth_jobs
from kinlight.auth.router import router as auth_router
from kinlight.calls.events import events as calls_events
from kinlight.calls.jobs import jobs as calls_jobs
from kinlight.calls.router import router as calls_router
from kinlight.checkins.router import router as checkins_router
from kinlight.companion.router import router as companion_router
from kinlight.contacts.jobs import jobs as contacts_jobs
from kinlight.contacts.router import router as contacts_router
from kinlight.health import router as health_router
from kinlight.help.router import router as help_router
from kinlight.mail.jobs import jobs as mail_jobs
from kinlight.media.jobs import jobs as media_jobs
from kinlight.media.router import router as media_router
from kinlight.meetings.jobs import jobs as meetings_jobs
from kinlight.meetings.router import router as meetings_router
from kinlight.messages.router import router as messages_router
from kinlight.music.router import router as music_router
from kinlight.overview.router import router as overview_router
from kinlight.pairing.jobs import jobs as pairing_jobs
from kinlight.pairing.router import router as pairing_router
from kinlight.photos.router import router as photos_router
from kinlight.presence.jobs import jobs as presence_jobs
from kinlight.rate_limits.jobs import jobs as rate_limits_jobs
from kinlight.realtime.jobs import jobs as realtime_jobs
from kinlight.reminders.jobs import jobs as reminders_jobs
from kinlight.reminders.router import router as reminders_router
from kinlight.settings.router import router as settings_router
from kinlight.tablets.router import router as tablets_router
from kinlight.timezones import router as timezones_router
from kinlight.weather.router import router as weather_router

# A request is matched against each router in turn, so the most requested come first.
ROUTERS = (
    tablets_router,
    settings_router,
    reminders_router,
    health_router,
    timezones_router,
    overview_router,
    accounts_router,
    alerts_router,
    auth_router,
    calls_router,
    checkins_router,
    companion_router,
    contacts_router,
    help_router,
    media_router,
    meetings_router,
    messages_router,
    music_router,
    pairing_router,
    photos_router,
    weather_router,
)

EVENT_ROUTERS = (calls_events,)

JOB_REGISTRIES = (
    alerts_jobs,
    auth_jobs,
    calls_jobs,
    contacts_jobs,
    mail_jobs,
    media_jobs,
    meetings_jobs,
    pairing_jobs,
    presence_jobs,
    rate_limits_jobs,
    realtime_jobs,
    reminders_jobs,
)
