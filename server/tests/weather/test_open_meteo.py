from datetime import UTC, date, datetime

import httpx
import pytest

from kinlight.weather.open_meteo import OpenMeteoProvider
from kinlight.weather.provider import DailyForecast, WeatherCondition, WeatherUnavailableError

OREGON = {
    "name": "Portland",
    "admin1": "Oregon",
    "latitude": 45.52,
    "longitude": -122.68,
    "timezone": "America/Los_Angeles",
}
MAINE = {
    "name": "Portland",
    "admin1": "Maine",
    "latitude": 43.66,
    "longitude": -70.26,
    "timezone": "America/New_York",
}
CURRENT = {
    "time": "2027-01-11T09:00",
    "interval": 900,
    "temperature_2m": -3.4,
    "weather_code": 73,
    "is_day": 1,
}
DAILY = {
    "time": ["2027-01-11", "2027-01-12", "2027-01-13"],
    "weather_code": [73, 61, None],
    "temperature_2m_max": [-1.0, 4.5, None],
    "temperature_2m_min": [-8.2, 0.1, None],
    "precipitation_probability_max": [90, None, None],
}


class StubServer:
    def __init__(self):
        self.requests = []
        self.locations_by_name = {"Portland": [OREGON, MAINE], "Portland, Oregon": [OREGON]}
        self.forecast_response = self.build_forecast_response()

    def build_forecast_response(self, **current):
        body = {"utc_offset_seconds": -18000, "current": CURRENT | current, "daily": DAILY}
        return httpx.Response(200, json=body)

    def handle_request(self, request):
        self.requests.append(request)
        if request.url.path == "/v1/forecast":
            return self.forecast_response
        locations = self.locations_by_name.get(request.url.params["name"])
        return httpx.Response(200, json={"results": locations} if locations else {})

    async def fetch_forecast(self, city="Portland", timezone="America/New_York"):
        provider = OpenMeteoProvider(
            "http://weather.test/v1/forecast", "http://weather.test/v1/search"
        )
        async with httpx.AsyncClient(transport=httpx.MockTransport(self.handle_request)) as client:
            return await provider.fetch_forecast(client, city, timezone)


@pytest.fixture
def server():
    return StubServer()


async def test_reads_current_conditions(server):
    forecast = await server.fetch_forecast()
    assert (forecast.temperature_celsius, forecast.condition) == (-3.4, WeatherCondition.SNOW)


async def test_converts_local_observation_time_to_an_instant(server):
    assert (await server.fetch_forecast()).observed_at == datetime(2027, 1, 11, 14, tzinfo=UTC)


async def test_omits_days_without_model_data(server):
    assert (await server.fetch_forecast()).days == [
        DailyForecast(date(2027, 1, 11), WeatherCondition.SNOW, -1.0, -8.2, 90),
        DailyForecast(date(2027, 1, 12), WeatherCondition.RAIN, 4.5, 0.1, None),
    ]


async def test_prefers_the_city_in_the_tablet_zone(server):
    forecast = await server.fetch_forecast()
    assert forecast.location_name == "Portland, Maine"
    assert server.requests[-1].url.params["latitude"] == "43.66"


async def test_falls_back_to_the_best_ranked_city(server):
    forecast = await server.fetch_forecast(timezone="America/Boise")
    assert forecast.location_name == "Portland, Oregon"


async def test_finds_a_city_and_state_typed_without_a_comma(server):
    assert (await server.fetch_forecast("Portland Oregon")).location_name == "Portland, Oregon"


async def test_unknown_city_has_no_forecast(server):
    assert await server.fetch_forecast("Atlantis") is None


async def test_city_is_sent_as_one_query_value(server):
    await server.fetch_forecast("A&count=1#")
    assert dict(server.requests[0].url.params) == {"name": "A&count=1#", "count": "20"}


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(400, json={"error": True, "reason": "No data is available"}),
        httpx.Response(200, text="<html>Proxy login</html>"),
    ],
)
async def test_error_response_is_unavailable(server, response):
    server.forecast_response = response
    with pytest.raises(WeatherUnavailableError):
        await server.fetch_forecast()


@pytest.mark.parametrize("current", [{"temperature_2m": None}, {"weather_code": 4}])
async def test_unusable_current_value_is_unavailable(server, current):
    server.forecast_response = server.build_forecast_response(**current)
    with pytest.raises(WeatherUnavailableError):
        await server.fetch_forecast()
