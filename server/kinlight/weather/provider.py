from typing import Protocol


class WeatherProvider(Protocol): ...
