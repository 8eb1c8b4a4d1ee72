import asyncio
from dataclasses import replace

import pytest

from dev.weather import FixedWeatherProvider
from kinlight.settings.models import TabletSettings, TemperatureUnit
from kinlight.weather.cache import CachingWeatherProvider
from kinlight.weather.provider import WeatherUnavailableError


class RecordingProvider(FixedWeatherProvider):
    request_count = 0
    is_available = True

    async def fetch_forecast(self, http_client, city, timezone):
        self.request_count += 1
        await asyncio.sleep(0)  # Yields, so that concurrent requests overlap.
        if not self.is_available:
            raise WeatherUnavailableError("is_available is False")
        if city == "Atlantis":
            return None
        return await super().fetch_forecast(http_client, city, timezone)


@pytest.fixture
def source(clock):
    return RecordingProvider(clock)


@pytest.fixture
def services(services, source, clock):
    return replace(services, weather_provider=CachingWeatherProvider(source, clock))


async def get_report(client, family):
    return (await client.get(f"{family.url}/weather", headers=family.tablet.headers)).json()


async def test_temperatures_default_to_fahrenheit(client, family):
    weather = (await get_report(client, family))["weather"]
    assert (weather["temperature"], weather["days"][0]["high"]) == (54, 57)


async def test_temperatures_follow_the_unit_setting(client, family, builder):
    await builder.update_rows(TabletSettings, temperature_unit=TemperatureUnit.CELSIUS)
    assert (await get_report(client, family))["weather"]["temperature"] == 12


async def test_tablets_in_one_city_share_one_request(client, builder, source):
    families = [await builder.create_family(weather_city=city) for city in ("Boston", "boston")]
    await asyncio.gather(*(get_report(client, family) for family in families))
    assert source.request_count == 1


async def test_forecast_is_refreshed_after_15_minutes(client, family, source, clock):
    await get_report(client, family)
    clock.advance(minutes=15)
    await get_report(client, family)
    assert source.request_count == 2


@pytest.mark.parametrize(
    ("outage_minutes", "expected_status"), [(60, "available"), (121, "unavailable")]
)
async def test_last_forecast_is_served_for_two_hours_of_an_outage(
    client, family, source, clock, outage_minutes, expected_status
):
    await get_report(client, family)
    source.is_available = False
    clock.advance(minutes=outage_minutes)
    assert (await get_report(client, family))["status"] == expected_status


async def test_outage_with_nothing_cached_gives_no_weather(client, family, source):
    source.is_available = False
    assert await get_report(client, family) == {"status": "unavailable", "weather": None}


async def test_failed_request_is_not_repeated_at_once(client, family, source):
    source.is_available = False
    await get_report(client, family)
    await get_report(client, family)
    assert source.request_count == 1


async def test_unknown_city_is_reported(client, builder):
    family = await builder.create_family(weather_city="Atlantis")
    assert await get_report(client, family) == {"status": "unknown_city", "weather": None}


class TestWithoutProvider:
    @pytest.fixture
    def services(self, services):
        return replace(services, weather_provider=None)

    async def test_reports_not_configured(self, client, family):
        assert await get_report(client, family) == {"status": "not_configured", "weather": None}
