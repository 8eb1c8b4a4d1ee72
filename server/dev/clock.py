from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at the system clock's speed, from an adjustable offset."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, instant: datetime) -> None:
        self._offset = instant - datetime.now(UTC)
