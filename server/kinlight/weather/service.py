from datetime import timedelta

from kinlight.settings.models import TabletSettings, TemperatureUnit
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction
from kinlight.weather.provider import Forecast, WeatherUnavailableError
from kinlight.weather.schemas import WeatherDayRead, WeatherRead, WeatherReportRead, WeatherStatus

MAX_FORECAST_AGE = timedelta(hours=2)


async def get_weather_report(transaction: Transaction, tablet: Tablet) -> WeatherReportRead:
    provider = transaction.services.weather_provider
    if provider is None:
        return WeatherReportRead(status=WeatherStatus.NOT_CONFIGURED)
    if not tablet.weather_city:
        return WeatherReportRead(status=WeatherStatus.UNKNOWN_CITY)
    settings = await transaction.session.get_one(TabletSettings, tablet.id)
    # Releases the database connection while the weather server answers.
    await transaction.commit()
    try:
        forecast = await provider.fetch_forecast(
            transaction.runtime.http_client, tablet.weather_city, tablet.timezone
        )
    except WeatherUnavailableError:
        return WeatherReportRead(status=WeatherStatus.UNAVAILABLE)
    if forecast is None:
        return WeatherReportRead(status=WeatherStatus.UNKNOWN_CITY)
    if transaction.now - forecast.observed_at > MAX_FORECAST_AGE:
        return WeatherReportRead(status=WeatherStatus.UNAVAILABLE)
    weather = convert_forecast(forecast, settings.temperature_unit)
    return WeatherReportRead(status=WeatherStatus.AVAILABLE, weather=weather)


def convert_temperature(celsius: float, unit: TemperatureUnit) -> int:
    return round(celsius * 9 / 5 + 32 if unit is TemperatureUnit.FAHRENHEIT else celsius)


def convert_forecast(forecast: Forecast, unit: TemperatureUnit) -> WeatherRead:
    return WeatherRead(
        city=forecast.location_name,
        unit=unit,
        observed_at=forecast.observed_at,
        temperature=convert_temperature(forecast.temperature_celsius, unit),
        condition=forecast.condition,
        is_day=forecast.is_day,
        days=[
            WeatherDayRead(
                date=day.date,
                condition=day.condition,
                high=convert_temperature(day.high_celsius, unit),
                low=convert_temperature(day.low_celsius, unit),
                precipitation_probability=day.precipitation_probability,
            )
            for day in forecast.days
        ],
    )
