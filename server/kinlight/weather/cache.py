import asyncio
import logging
from dataclasses import dataclass, field
from datetime import datetime, timedelta

import httpx

from kinlight.clock import Clock
from kinlight.weather.provider import Forecast, WeatherProvider, WeatherUnavailableError

logger = logging.getLogger(__name__)

CACHE_DURATION = timedelta(minutes=15)
RETRY_DELAY = timedelta(minutes=1)
EVICTION_DELAY = timedelta(hours=2)


@dataclass
class CacheEntry:
    expires_at: datetime
    forecast: Forecast | None = None
    has_failed: bool = False
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)


class CachingWeatherProvider:
    """Makes one request per city and zone at a time, and keeps the last forecast in an outage."""

    def __init__(self, source: WeatherProvider, clock: Clock) -> None:
        self._source = source
        self._clock = clock
        self._entries: dict[tuple[str, str], CacheEntry] = {}

    async def fetch_forecast(
        self, http_client: httpx.AsyncClient, city: str, timezone: str
    ) -> Forecast | None:
        entry = self._get_entry((city.casefold(), timezone))
        async with entry.lock:
            if entry.expires_at <= self._clock.now():
                try:
                    entry.forecast = await self._source.fetch_forecast(http_client, city, timezone)
                    entry.has_failed = False
                except WeatherUnavailableError as error:
                    logger.warning("Weather request failed: %s", error)
                    entry.has_failed = True
                duration = RETRY_DELAY if entry.has_failed else CACHE_DURATION
                entry.expires_at = self._clock.now() + duration
        if entry.has_failed and entry.forecast is None:
            raise WeatherUnavailableError("The last request failed and no forecast is cached")
        return entry.forecast

    def _get_entry(self, key: tuple[str, str]) -> CacheEntry:
        if key not in self._entries:
            now = self._clock.now()
            self._entries = {
                other_key: entry
                for other_key, entry in self._entries.items()
                if now - entry.expires_at < EVICTION_DELAY
            }
            self._entries[key] = CacheEntry(expires_at=now)
        return self._entries[key]
