"""A client for the forecast and geocoding APIs of a self-hosted Open-Meteo server."""

from datetime import date, timedelta
from datetime import timezone as fixed_timezone
from typing import TypeVar

import httpx
from pydantic import BaseModel, NaiveDatetime, ValidationError

from kinlight.clock import SystemClock
from kinlight.config import Config
from kinlight.weather.cache import CachingWeatherProvider
from kinlight.weather.provider import (
    DailyForecast,
    Forecast,
    WeatherCondition,
    WeatherProvider,
    WeatherUnavailableError,
)

REQUEST_TIMEOUT_S = 3
FORECAST_DAY_COUNT = 7
LOCATION_CANDIDATE_COUNT = 20

# WMO weather interpretation codes, as listed in the forecast API's documentation.
WMO_CODES = {
    WeatherCondition.CLEAR: (0, 1),
    WeatherCondition.PARTLY_CLOUDY: (2,),
    WeatherCondition.CLOUDY: (3,),
    WeatherCondition.FOG: (45, 48),
    WeatherCondition.DRIZZLE: (51, 53, 55),
    WeatherCondition.RAIN: (61, 63, 65, 80, 81, 82),
    WeatherCondition.FREEZING_RAIN: (56, 57, 66, 67),
    WeatherCondition.SNOW: (71, 73, 75, 77, 85, 86),
    WeatherCondition.THUNDERSTORM: (95, 96, 99),
}
CONDITION_BY_CODE: dict[int | None, WeatherCondition] = {
    code: condition for condition, codes in WMO_CODES.items() for code in codes
}

ResponseT = TypeVar("ResponseT", bound=BaseModel)


class Location(BaseModel):
    """The API omits fields that hold a default value, a coordinate of zero included."""

    name: str
    latitude: float = 0
    longitude: float = 0
    admin1: str = ""
    timezone: str = ""


class SearchResponse(BaseModel):
    results: list[Location] = []


class CurrentValues(BaseModel):
    time: NaiveDatetime
    temperature_2m: float
    weather_code: int
    is_day: bool


class DailyValues(BaseModel):
    """Parallel arrays. A value is null where the server holds no model data."""

    time: list[date]
    weather_code: list[int | None]
    temperature_2m_max: list[float | None]
    temperature_2m_min: list[float | None]
    precipitation_probability_max: list[int | None]


class ForecastResponse(BaseModel):
    utc_offset_seconds: int
    current: CurrentValues
    daily: DailyValues


class OpenMeteoProvider:
    def __init__(self, forecast_url: str, geocoding_url: str) -> None:
        """`forecast_url` ends in /v1/forecast and `geocoding_url` in /v1/search."""
        self._forecast_url = forecast_url
        self._geocoding_url = geocoding_url

    async def fetch_forecast(
        self, http_client: httpx.AsyncClient, city: str, timezone: str
    ) -> Forecast | None:
        locations = await self._search_locations(http_client, city)
        if not locations and " " in city and "," not in city:
            # The API needs a comma before a state or country: "Portland, Maine".
            locations = await self._search_locations(
                http_client, ", ".join(city.rsplit(maxsplit=1))
            )
        if not locations:
            return None
        # Many cities share a name, so the best-ranked one in the tablet's zone is preferred.
        location = min(locations, key=lambda candidate: candidate.timezone != timezone)
        response = await request_json(
            http_client,
            self._forecast_url,
            ForecastResponse,
            latitude=location.latitude,
            longitude=location.longitude,
            timezone=timezone,
            forecast_days=FORECAST_DAY_COUNT,
            current="temperature_2m,weather_code,is_day",
            daily="weather_code,temperature_2m_max,temperature_2m_min,precipitation_probability_max",
        )
        return build_forecast(location, response)

    async def _search_locations(self, http_client: httpx.AsyncClient, name: str) -> list[Location]:
        response = await request_json(
            http_client,
            self._geocoding_url,
            SearchResponse,
            name=name,
            count=LOCATION_CANDIDATE_COUNT,
        )
        return response.results


def create_weather_provider(config: Config) -> WeatherProvider | None:
    if config.weather_forecast_url is None or config.weather_geocoding_url is None:
        return None
    provider = OpenMeteoProvider(
        str(config.weather_forecast_url), str(config.weather_geocoding_url)
    )
    return CachingWeatherProvider(provider, SystemClock())


async def request_json(
    http_client: httpx.AsyncClient, url: str, model: type[ResponseT], **params: str | float
) -> ResponseT:
    try:
        response = await http_client.get(url, params=params, timeout=REQUEST_TIMEOUT_S)
        response.raise_for_status()
        return model.model_validate_json(response.content)
    except (httpx.HTTPError, ValidationError) as error:
        # The error's own text holds the request URL, which names the recipient's city.
        raise WeatherUnavailableError(f"{model.__name__}: {type(error).__name__}") from None


def build_forecast(location: Location, response: ForecastResponse) -> Forecast:
    current = response.current
    if current.weather_code not in CONDITION_BY_CODE:
        raise WeatherUnavailableError(f"unknown weather_code {current.weather_code}")
    utc_offset = fixed_timezone(timedelta(seconds=response.utc_offset_seconds))
    return Forecast(
        location_name=", ".join(filter(None, [location.name, location.admin1])),
        observed_at=current.time.replace(tzinfo=utc_offset),
        temperature_celsius=current.temperature_2m,
        condition=CONDITION_BY_CODE[current.weather_code],
        is_day=current.is_day,
        days=build_days(response.daily),
    )


def build_days(daily: DailyValues) -> list[DailyForecast]:
    rows = zip(
        daily.time,
        daily.weather_code,
        daily.temperature_2m_max,
        daily.temperature_2m_min,
        daily.precipitation_probability_max,
        strict=False,
    )
    return [
        DailyForecast(day, CONDITION_BY_CODE[code], high, low, probability)
        for day, code, high, low, probability in rows
        if code in CONDITION_BY_CODE and high is not None and low is not None
    ]
