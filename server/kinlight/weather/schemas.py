from datetime import date
from enum import StrEnum, auto

from kinlight.schemas import ApiModel, Instant
from kinlight.settings.models import TemperatureUnit
from kinlight.weather.provider import WeatherCondition


class WeatherStatus(StrEnum):
    AVAILABLE = auto()
    NOT_CONFIGURED = auto()
    UNKNOWN_CITY = auto()
    UNAVAILABLE = auto()


class WeatherDayRead(ApiModel):
    date: date
    condition: WeatherCondition
    high: int
    low: int
    precipitation_probability: int | None


class WeatherRead(ApiModel):
    """Temperatures are whole degrees in `unit`; dates are in the tablet's zone."""

    city: str
    unit: TemperatureUnit
    observed_at: Instant
    temperature: int
    condition: WeatherCondition
    is_day: bool
    days: list[WeatherDayRead]


class WeatherReportRead(ApiModel):
    status: WeatherStatus
    weather: WeatherRead | None = None
