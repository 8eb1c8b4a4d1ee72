from kinlight.clock import Clock


class FixedWeatherProvider:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
