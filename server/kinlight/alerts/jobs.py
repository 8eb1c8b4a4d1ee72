from kinlight.alerts.device_health import check_device_health
from kinlight.alerts.notifications import send_alert_notifications
from kinlight.alerts.plus_ending import check_plus_expiry
from kinlight.jobs import JobRegistry

jobs = JobRegistry()

jobs.register(interval_s=1)(send_alert_notifications)
jobs.register(interval_s=5)(check_device_health)
jobs.register(interval_s=60)(check_plus_expiry)
