"""`kinlight`, without the 30 seconds for which a started server marks no reminder missed."""

from datetime import timedelta

from kinlight.cli import cli
from kinlight.reminders import jobs

jobs.STARTUP_GRACE_PERIOD = timedelta()
cli()
