from dataclasses import dataclass

from kinlight.alerts.push import PushSender
from kinlight.clock import Clock, SystemClock
from kinlight.config import Config
from kinlight.mail.mailer import Mailer, SmtpMailer
from kinlight.weather.open_meteo import create_weather_provider
from kinlight.weather.provider import WeatherProvider


@dataclass(frozen=True)
class Services:
    """The dependencies that an entry point hands to `create_app`."""

    clock: Clock
    mailer: Mailer
    push_sender: PushSender | None = None
    weather_provider: WeatherProvider | None = None


def create_production_services(config: Config) -> Services:
    return Services(
        clock=SystemClock(),
        mailer=SmtpMailer(config.smtp_url, config.mail_from),
        weather_provider=create_weather_provider(config),
    )
