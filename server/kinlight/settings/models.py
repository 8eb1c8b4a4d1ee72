from datetime import date, time
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinlight.accounts.models import Account
from kinlight.database import Base, OptionalAccountForeignKey, TabletForeignKey


class TemperatureUnit(StrEnum):
    FAHRENHEIT = auto()
    CELSIUS = auto()


class TabletSettings(Base):
    __tablename__ = "tablet_settings"

    tablet_id: Mapped[TabletForeignKey] = mapped_column(primary_key=True)
    home_message: Mapped[str] = mapped_column(default="")
    home_message_author_id: Mapped[OptionalAccountForeignKey]
    # The last local date on which the message is shown.
    home_message_ends_on: Mapped[date | None]
    slide_interval_s: Mapped[int] = mapped_column(default=10)
    shuffle: Mapped[bool] = mapped_column(default=True)
    show_clock: Mapped[bool] = mapped_column(default=True)
    idle_delay_s: Mapped[int] = mapped_column(default=120)
    night_start: Mapped[time] = mapped_column(default=time(21))
    night_end: Mapped[time] = mapped_column(default=time(7))
    volume: Mapped[int] = mapped_column(default=80)
    wake_enabled: Mapped[bool] = mapped_column(default=True)
    companion_enabled: Mapped[bool] = mapped_column(default=True)
    emergency_number: Mapped[str] = mapped_column(default="911")
    temperature_unit: Mapped[TemperatureUnit] = mapped_column(default=TemperatureUnit.FAHRENHEIT)

    home_message_author: Mapped[Account | None] = relationship(lazy="joined")

    @property
    def home_message_author_name(self) -> str | None:
        return self.home_message_author.display_name if self.home_message_author else None
