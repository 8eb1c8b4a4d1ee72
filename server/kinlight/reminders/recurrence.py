"""Expands a rule into local dates and instants.

dateutil walks a rule from its start and searches to the year 9999 for a date that never comes.
This module jumps to the first period of the requested range and gives dateutil one month or year
at a time, so the cost depends only on the length of that range.
"""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import MAXYEAR, UTC, date, datetime, time, timedelta
from functools import lru_cache
from itertools import islice
from zoneinfo import ZoneInfo

from dateutil import rrule
from dateutil.relativedelta import relativedelta

from kinlight.reminders.rrule_parser import (
    DayFilters,
    Frequency,
    RecurrenceError,
    Rule,
    parse_rule,
)

MAX_SERIES_DURATION = relativedelta(years=200)
MAX_FIRST_OCCURRENCE_DELAY = relativedelta(years=12)
# An interval that ends dateutil's search after its first period.
SINGLE_PERIOD_INTERVAL = MAXYEAR * 12
ALL_WEEKDAYS = [rrule.weekday(index) for index in range(7)]


@dataclass(frozen=True)
class Occurrence:
    local_date: date
    due_at: datetime


@dataclass(frozen=True)
class Series:
    """A rule at a wall-clock time. `last_date` stands for its COUNT or UNTIL."""

    rule: Rule
    start_date: date
    last_date: date
    time_local: time
    timezone: str

    def iterate_dates(self, first_date: date, last_date: date = date.max) -> Iterator[date]:
        first_date, last_date = max(first_date, self.start_date), min(last_date, self.last_date)
        start_index = _get_period_index(self.rule, self.start_date)
        first_index = _get_period_index(self.rule, first_date)
        first_index += (start_index - first_index) % self.rule.interval
        last_index = _get_period_index(self.rule, last_date)
        for index in range(first_index, last_index + 1, self.rule.interval):
            days = _expand_period(self.rule, index)
            yield from (day for day in days if first_date <= day <= last_date)

    def iterate_occurrences(
        self, first_date: date, last_date: date = date.max
    ) -> Iterator[Occurrence]:
        for day in self.iterate_dates(first_date, last_date):
            yield Occurrence(day, to_instant(day, self.time_local, self.timezone))

    def iterate_after(self, instant: datetime) -> Iterator[Occurrence]:
        # A daylight saving gap can move the previous date's occurrence past midnight.
        first_date = to_local_date(instant, self.timezone) - timedelta(days=1)
        return (item for item in self.iterate_occurrences(first_date) if item.due_at > instant)


def to_instant(day: date, time_local: time, timezone: str) -> datetime:
    """A skipped local time moves forward by the gap; a repeated one takes its first instant."""
    return datetime.combine(day, time_local, ZoneInfo(timezone)).astimezone(UTC)


def to_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


@lru_cache(maxsize=4096)
def load_rule(text: str, start_date: date) -> Rule:
    """Parses `text` and fills in the BY parts that RFC 5545 derives from `start_date`."""
    rule = parse_rule(text)
    filters = rule.filters
    if filters.weekdays or filters.month_days or filters.year_days or filters.week_numbers:
        return rule
    match rule.frequency:
        case Frequency.WEEKLY:
            filters = replace(filters, weekdays=(rrule.weekday(start_date.weekday()),))
        case Frequency.MONTHLY:
            filters = replace(filters, month_days=(start_date.day,))
        case Frequency.YEARLY:
            months = filters.months or (start_date.month,)
            filters = replace(filters, months=months, month_days=(start_date.day,))
    return replace(rule, filters=filters)


def build_series(text: str, start_date: date, time_local: time, timezone: str) -> Series:
    """Raises RecurrenceError when the rule is malformed, sub-daily or never occurs."""
    rule = load_rule(text, start_date)
    series = Series(rule, start_date, start_date + MAX_SERIES_DURATION, time_local, timezone)
    series = replace(series, last_date=min(series.last_date, _get_until_date(series)))
    if not any(series.iterate_dates(start_date, start_date + MAX_FIRST_OCCURRENCE_DELAY)):
        raise RecurrenceError("This reminder would never occur. Check its repeat and its dates.")
    if rule.count:
        return replace(series, last_date=max(islice(series.iterate_dates(start_date), rule.count)))
    return series


def _get_until_date(series: Series) -> date:
    until = series.rule.until
    if not isinstance(until, datetime):
        return until or date.max
    if not series.start_date.year - 1 <= until.year <= series.last_date.year:
        return until.date()
    if until.tzinfo is None:
        until = until.replace(tzinfo=ZoneInfo(series.timezone))
    day = to_local_date(until, series.timezone)
    is_included = to_instant(day, series.time_local, series.timezone) <= until
    return day if is_included else day - timedelta(days=1)


def _get_period_index(rule: Rule, day: date) -> int:
    match rule.frequency:
        case Frequency.DAILY:
            return day.toordinal()
        case Frequency.WEEKLY:
            # Ordinal 1 is a Monday.
            return (day.toordinal() - 1 - rule.filters.week_start) // 7
        case Frequency.MONTHLY:
            return day.year * 12 + day.month - 1
        case Frequency.YEARLY:
            return day.year


def _expand_period(rule: Rule, index: int) -> list[date]:
    match rule.frequency:
        case Frequency.DAILY:
            days = _filter_days(rule.filters, index, 1)
        case Frequency.WEEKLY:
            days = _filter_days(rule.filters, index * 7 + 1 + rule.filters.week_start, 7)
        case Frequency.MONTHLY:
            days = sorted(_list_matching_days(rule.filters, index // 12, index % 12 + 1))
        case Frequency.YEARLY:
            days = sorted(_list_matching_days(rule.filters, index, None))
    if rule.set_positions is None:
        return days
    return [
        day
        for position, day in enumerate(days, start=1)
        if position in rule.set_positions or position - len(days) - 1 in rule.set_positions
    ]


def _filter_days(filters: DayFilters, first_ordinal: int, day_count: int) -> list[date]:
    days = map(date.fromordinal, range(first_ordinal, first_ordinal + day_count))
    return [day for day in days if day in _list_matching_days(filters, day.year, day.month)]


@lru_cache(maxsize=4096)
def _list_matching_days(filters: DayFilters, year: int, month: int | None) -> frozenset[date]:
    """Returns the days of one month, or of the whole year when `month` is None."""
    # dateutil intersects plain and numbered weekdays (MO,1FR), where RFC 5545 takes their union.
    plain_weekdays = [day for day in filters.weekdays or () if not day.n]
    numbered_weekdays = [day for day in filters.weekdays or () if day.n]
    weekday_groups = [group for group in (plain_weekdays, numbered_weekdays) if group]
    return frozenset(
        match.date()
        for weekdays in weekday_groups or [ALL_WEEKDAYS]
        for match in rrule.rrule(
            rrule.MONTHLY if month else rrule.YEARLY,
            dtstart=date(year, month or 1, 1),
            interval=SINGLE_PERIOD_INTERVAL,
            wkst=filters.week_start,
            byweekday=weekdays,
            bymonth=filters.months,
            bymonthday=filters.month_days,
            byyearday=filters.year_days,
            byweekno=filters.week_numbers,
        )
    )
