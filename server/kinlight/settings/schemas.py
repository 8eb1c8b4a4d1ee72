import re
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kinlight.schemas import (
    ApiModel,
    Line,
    LocalDate,
    LocalTime,
    Text,
    UpdateModel,
    make_optional,
)
from kinlight.settings.models import TemperatureUnit


def validate_phone_number(value: str) -> str:
    if not re.fullmatch(r"\+?[0-9(][0-9 ().-]*[0-9]", value):
        raise ValueError("Enter a phone number, such as 911.")
    return value


PhoneNumber = Annotated[Line, Field(max_length=20), AfterValidator(validate_phone_number)]


class SettingsRead(ApiModel):
    tablet_id: UUID
    home_message: str
    home_message_author_name: str | None
    home_message_ends_on: date | None = Field(description="The last local date it is shown.")
    slide_interval_s: int
    shuffle: bool
    show_clock: bool
    idle_delay_s: int
    night_start: LocalTime
    night_end: LocalTime
    volume: int
    wake_enabled: bool
    companion_enabled: bool
    emergency_number: str
    temperature_unit: TemperatureUnit


class SettingsUpdate(UpdateModel):
    home_message: Annotated[Text, Field(max_length=200)] = make_optional()
    home_message_ends_on: LocalDate | None = make_optional()
    slide_interval_s: Annotated[int, Field(ge=5, le=60)] = make_optional()
    shuffle: bool = make_optional()
    show_clock: bool = make_optional()
    idle_delay_s: Annotated[int, Field(ge=30, le=600)] = make_optional()
    night_start: LocalTime = make_optional()
    night_end: LocalTime = make_optional()
    volume: Annotated[int, Field(ge=0, le=100)] = make_optional()
    wake_enabled: bool = make_optional()
    companion_enabled: bool = make_optional()
    emergency_number: PhoneNumber = make_optional()
    temperature_unit: TemperatureUnit = make_optional()
