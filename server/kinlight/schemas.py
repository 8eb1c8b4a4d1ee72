"""Base models and constrained types shared by every feature's schemas.

A `ValueError` raised in a validator reaches the user as the field's error, so it is written as a
sentence for the user.
"""

import re
import unicodedata
from datetime import UTC, date, datetime, time
from functools import cache
from typing import Annotated, Any
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    WithJsonSchema,
)

MIN_YEAR = 1970
MAX_YEAR = 2200
INVALID_EMAIL_SENTENCE = "Enter an e-mail address like name@example.com."
# Control characters other than tab and line breaks, and lone surrogates.
UNSUPPORTED_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class UpdateModel(ApiModel):
    """A PATCH body. Declare each field with `= make_optional()`."""

    def apply_to(self, row: object) -> None:
        for name in self.model_fields_set:
            setattr(row, name, getattr(self, name))


def make_optional() -> Any:
    """Declare a field that may be omitted, but may be null only if its type allows it."""
    return Field(default_factory=lambda: None)


def normalize_identifier(value: str) -> str:
    """Fold full-width characters, and drop the invisible ones that come with copied text."""
    folded = unicodedata.normalize("NFKC", value)
    return "".join(char for char in folded if unicodedata.category(char) != "Cf").strip()


def clean_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if UNSUPPORTED_CHARACTERS.search(value):
        raise ValueError("Remove the unsupported characters.")
    # Text made only of invisible characters is empty.
    return value.strip() if normalize_identifier(value) else ""


def clean_line(value: object) -> object:
    cleaned = clean_text(value)
    return " ".join(cleaned.split()) if isinstance(cleaned, str) else cleaned


def remove_separators(code: str) -> str:
    """Drop the spaces and hyphens with which people group the characters of a code."""
    return re.sub(r"[\s\-\u2010-\u2015]", "", normalize_identifier(code))


def normalize_email(value: str) -> str:
    value = normalize_identifier(value)
    # A mail header would decode `=?...?=` (RFC 2047) into a different address.
    if "=?" in value:
        raise ValueError(INVALID_EMAIL_SENTENCE)
    try:
        result = validate_email(
            value, check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
    except EmailNotValidError as error:
        raise ValueError(INVALID_EMAIL_SENTENCE) from error
    return (result.ascii_email or result.normalized).lower()


@cache
def list_timezone_names() -> frozenset[str]:
    return frozenset(available_timezones() - {"localtime", "Factory"})


def validate_timezone(value: str) -> str:
    if value not in list_timezone_names():
        raise ValueError("Choose a time zone from the list.")
    return value


def validate_date(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value


def normalize_instant(value: datetime) -> datetime:
    validate_date(value)
    return value.astimezone(UTC)


def normalize_local_time(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError("Enter a time without a time zone.")
    return value.replace(microsecond=0)


# Give each use its length: `Annotated[Line, Field(min_length=1, max_length=80)]`.
Text = Annotated[str, BeforeValidator(clean_text)]
Line = Annotated[str, BeforeValidator(clean_line)]

PersonName = Annotated[Line, Field(min_length=1, max_length=60)]
Email = Annotated[Line, Field(max_length=254), AfterValidator(normalize_email)]
TimezoneName = Annotated[Line, Field(max_length=64), AfterValidator(validate_timezone)]
Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
LocalDate = Annotated[date, AfterValidator(validate_date)]
LocalTime = Annotated[
    time,
    AfterValidator(normalize_local_time),
    # JSON Schema's `time` format requires a UTC offset, which a wall-clock time lacks.
    WithJsonSchema({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$"}),
]
