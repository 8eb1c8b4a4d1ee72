from datetime import timedelta
from zoneinfo import ZoneInfo

import httpx

from kinlight.clock import Clock
from kinlight.weather.provider import DailyForecast, Forecast, WeatherCondition

# Condition, high and low in Celsius, and precipitation probability, from today on.
FIXED_DAYS = [
    (WeatherCondition.CLOUDY, 14, 6, 10),
    (WeatherCondition.RAIN, 11, 7, 80),
    (WeatherCondition.CLEAR, 16, 5, 0),
    (WeatherCondition.PARTLY_CLOUDY, 15, 6, 10),
    (WeatherCondition.DRIZZLE, 10, 4, 55),
    (WeatherCondition.SNOW, 1, -4, 70),
    (WeatherCondition.CLEAR, 6, -2, 0),
]


class FixedWeatherProvider:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    async def fetch_forecast(
        self, http_client: httpx.AsyncClient, city: str, timezone: str
    ) -> Forecast:
        local_now = self._clock.now().astimezone(ZoneInfo(timezone))
        return Forecast(
            location_name=city,
            observed_at=local_now,
            temperature_celsius=12.2,
            condition=WeatherCondition.CLOUDY,
            is_day=7 <= local_now.hour < 19,
            days=[
                DailyForecast(local_now.date() + timedelta(days=offset), *values)
                for offset, values in enumerate(FIXED_DAYS)
            ],
        )
