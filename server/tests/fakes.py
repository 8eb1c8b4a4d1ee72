from datetime import UTC, datetime, timedelta

from kinlight.mail.mailer import MailDeliveryError

# A Monday, 9:00 AM in America/New_York.
START_TIME = datetime(2027, 1, 11, 14, tzinfo=UTC)


class FixedClock:
    def __init__(self):
        self._now = START_TIME

    def now(self):
        return self._now

    def set_time(self, instant):
        self._now = instant.astimezone(UTC)

    def advance(self, **duration):
        self._now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.sent = []
        self.is_available = True

    async def send_mail(self, mail):
        if not self.is_available:
            raise MailDeliveryError("SMTP server is unavailable")
        self.sent.append(mail)
