from kinlight.config import Config
from kinlight.weather.provider import WeatherProvider


def create_weather_provider(config: Config) -> WeatherProvider | None:
    return None
