"""Parses and validates the RFC 5545 rules of daily or lower frequency."""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime
from enum import StrEnum

from dateutil.rrule import weekday

WEEKDAY_CODES = ("MO", "TU", "WE", "TH", "FR", "SA", "SU")
SUB_DAILY_FREQUENCIES = ("HOURLY", "MINUTELY", "SECONDLY")
TIME_PARTS = ("BYHOUR", "BYMINUTE", "BYSECOND")
MAX_INTERVAL = 1000
MAX_COUNT = 100_000
MAX_WEEKDAY_ORDINAL = 53
MAX_MONTHLY_WEEKDAY_ORDINAL = 5


class RecurrenceError(ValueError):
    """A refused rule. The message is a sentence for the person who entered it."""


class Frequency(StrEnum):
    DAILY = "DAILY"
    WEEKLY = "WEEKLY"
    MONTHLY = "MONTHLY"
    YEARLY = "YEARLY"


@dataclass(frozen=True)
class DayFilters:
    """The BY parts that select days; None is an absent part."""

    weekdays: tuple[weekday, ...] | None
    months: tuple[int, ...] | None
    month_days: tuple[int, ...] | None
    year_days: tuple[int, ...] | None
    week_numbers: tuple[int, ...] | None
    week_start: int


@dataclass(frozen=True)
class Rule:
    frequency: Frequency
    interval: int
    filters: DayFilters
    set_positions: tuple[int, ...] | None
    count: int | None
    until: date | datetime | None


def parse_rule(text: str) -> Rule:
    parts = _split_parts(text)
    frequency = _pop_frequency(parts)
    rule = Rule(
        frequency=frequency,
        interval=_pop_integer(parts, "INTERVAL", MAX_INTERVAL) or 1,
        filters=DayFilters(
            weekdays=_pop_weekdays(parts, frequency),
            months=_pop_integers(parts, "BYMONTH", 1, 12),
            month_days=_pop_integers(parts, "BYMONTHDAY", -31, 31),
            year_days=_pop_integers(parts, "BYYEARDAY", -366, 366),
            week_numbers=_pop_integers(parts, "BYWEEKNO", -53, 53),
            week_start=_parse_weekday("WKST", parts.pop("WKST", "MO")).weekday,
        ),
        set_positions=_pop_integers(parts, "BYSETPOS", -366, 366),
        count=_pop_integer(parts, "COUNT", MAX_COUNT),
        until=_pop_until(parts),
    )
    if parts:
        raise RecurrenceError(f"The repeat rule has an unknown part, {next(iter(parts))}.")
    if rule.count and rule.until:
        raise RecurrenceError("The repeat rule can have COUNT or UNTIL, but not both.")
    return rule


def _split_parts(text: str) -> dict[str, str]:
    parts: dict[str, str] = {}
    for part in "".join(text.upper().split()).removeprefix("RRULE:").strip(";").split(";"):
        name, _, value = part.partition("=")
        if not value or name in parts:
            raise RecurrenceError("The repeat rule must look like FREQ=WEEKLY;BYDAY=MO,TH.")
        parts[name] = value
    return parts


def _pop_frequency(parts: dict[str, str]) -> Frequency:
    # "COUNT=1" is a complete one-off rule at any frequency.
    value = parts.pop("FREQ", "DAILY" if parts == {"COUNT": "1"} else "")
    if value in SUB_DAILY_FREQUENCIES or any(name in parts for name in TIME_PARTS):
        raise RecurrenceError(
            "A reminder repeats at most once a day, at its own time. Add one for each time."
        )
    if value not in Frequency.__members__:
        raise RecurrenceError("The repeat rule needs FREQ=DAILY, WEEKLY, MONTHLY or YEARLY.")
    return Frequency(value)


def _build_value_error(name: str, value: str) -> RecurrenceError:
    return RecurrenceError(f"The repeat rule can't have {name}={value}.")


def _parse_integer(name: str, value: str, minimum: int, maximum: int) -> int:
    if not re.fullmatch(r"[+-]?0*[1-9][0-9]*", value) or not minimum <= int(value) <= maximum:
        raise _build_value_error(name, value)
    return int(value)


def _pop_integer(parts: dict[str, str], name: str, maximum: int) -> int | None:
    return _parse_integer(name, parts.pop(name), 1, maximum) if name in parts else None


def _pop_integers(
    parts: dict[str, str], name: str, minimum: int, maximum: int
) -> tuple[int, ...] | None:
    if name not in parts:
        return None
    values = parts.pop(name).split(",")
    return tuple(_parse_integer(name, value, minimum, maximum) for value in values)


def _parse_weekday(name: str, value: str, max_ordinal: int = 0) -> weekday:
    ordinal, code = value[:-2], value[-2:]
    if code not in WEEKDAY_CODES:
        raise _build_value_error(name, value)
    position = _parse_integer(name, ordinal, -max_ordinal, max_ordinal) if ordinal else None
    return weekday(WEEKDAY_CODES.index(code), position)


def _pop_weekdays(parts: dict[str, str], frequency: Frequency) -> tuple[weekday, ...] | None:
    if "BYDAY" not in parts:
        return None
    max_ordinal = {
        Frequency.MONTHLY: MAX_MONTHLY_WEEKDAY_ORDINAL,
        Frequency.YEARLY: MAX_MONTHLY_WEEKDAY_ORDINAL
        if "BYMONTH" in parts
        else MAX_WEEKDAY_ORDINAL,
    }.get(frequency, 0)
    text = parts.pop("BYDAY")
    return tuple(_parse_weekday("BYDAY", value, max_ordinal) for value in text.split(","))


def _pop_until(parts: dict[str, str]) -> date | datetime | None:
    if "UNTIL" not in parts:
        return None
    value = parts.pop("UNTIL")
    if not re.fullmatch(r"[0-9]{8}(T[0-9]{6}Z?)?", value):
        raise _build_value_error("UNTIL", value)
    try:
        until = datetime.fromisoformat(value.removesuffix("Z"))
    except ValueError as error:
        raise _build_value_error("UNTIL", value) from error
    if "T" not in value:
        return until.date()
    return until.replace(tzinfo=UTC) if value.endswith("Z") else until
