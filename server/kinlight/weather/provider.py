"""The interface to a weather source. Temperatures are in degrees Celsius."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Protocol

import httpx


class WeatherCondition(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    DRIZZLE = "drizzle"
    RAIN = "rain"
    FREEZING_RAIN = "freezing_rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


@dataclass(frozen=True)
class DailyForecast:
    date: date
    condition: WeatherCondition
    high_celsius: float
    low_celsius: float
    precipitation_probability: int | None


@dataclass(frozen=True)
class Forecast:
    location_name: str
    observed_at: datetime
    temperature_celsius: float
    condition: WeatherCondition
    is_day: bool
    days: list[DailyForecast]


class WeatherUnavailableError(Exception):
    """The weather source did not answer, or answered with unusable data."""


class WeatherProvider(Protocol):
    async def fetch_forecast(
        self, http_client: httpx.AsyncClient, city: str, timezone: str
    ) -> Forecast | None:
        """Return the forecast with dates in `timezone`, or None when `city` is unknown.

        Raises WeatherUnavailableError when the source fails.
        """
