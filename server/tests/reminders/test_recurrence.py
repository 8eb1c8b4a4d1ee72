from datetime import UTC, date, datetime, time, timedelta
from itertools import islice

import pytest
from dateutil.rrule import rrulestr
from hypothesis import given, settings
from hypothesis import strategies as st

from kinlight.reminders import recurrence
from kinlight.reminders.recurrence import build_series
from kinlight.reminders.rrule_parser import WEEKDAY_CODES, RecurrenceError

START_DATE = date(2027, 1, 11)


def list_occurrences(rule, start_date=START_DATE, time_local=time(9), occurrence_count=3):
    series = build_series(rule, start_date, time_local, "America/New_York")
    return list(islice(series.iterate_occurrences(start_date), occurrence_count))


def list_dates(rule, **options):
    return [item.local_date.isoformat() for item in list_occurrences(rule, **options)]


def test_skipped_local_time_moves_forward_by_the_gap():
    occurrences = list_occurrences("FREQ=DAILY", date(2027, 3, 14), time(2, 30))

    assert occurrences[0].due_at == datetime.fromisoformat("2027-03-14T03:30-04:00")


def test_repeated_local_time_occurs_once_at_its_first_instant():
    occurrences = list_occurrences("FREQ=DAILY", date(2027, 11, 7), time(1, 30), 2)

    assert [item.due_at for item in occurrences] == [
        datetime.fromisoformat("2027-11-07T01:30-04:00"),
        datetime.fromisoformat("2027-11-08T01:30-05:00"),
    ]


@pytest.mark.parametrize(
    ("rule", "expected_dates"),
    [
        ("COUNT=1", ["2027-01-11"]),
        (" rrule:freq=daily; count=2; ", ["2027-01-11", "2027-01-12"]),
        ("FREQ=DAILY;UNTIL=20270112", ["2027-01-11", "2027-01-12"]),
        ("FREQ=DAILY;UNTIL=20270112T140000Z", ["2027-01-11", "2027-01-12"]),
        ("FREQ=DAILY;UNTIL=20270112T135959Z", ["2027-01-11"]),
        ("FREQ=DAILY;UNTIL=20270112T085959", ["2027-01-11"]),
        ("FREQ=DAILY;UNTIL=99991231T235959Z", ["2027-01-11", "2027-01-12", "2027-01-13"]),
        ("FREQ=MONTHLY;BYDAY=SU,3TU", ["2027-01-17", "2027-01-19", "2027-01-24"]),
        (
            "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
            ["2027-01-30", "2027-02-28", "2027-03-30"],
        ),
    ],
)
def test_rule_expands_to_its_dates(rule, expected_dates):
    assert list_dates(rule) == expected_dates


@pytest.mark.parametrize(
    ("rule", "expected_reason"),
    [
        ("FREQ=HOURLY", "at most once a day"),
        ("FREQ=DAILY;BYHOUR=8,20", "at most once a day"),
        ("FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", "never occur"),
        ("FREQ=DAILY;INTERVAL=7;BYDAY=TU", "never occur"),
        ("FREQ=DAILY;UNTIL=20270110", "never occur"),
        ("FREQ=DAILY;UNTIL=00010101T000000Z", "never occur"),
        ("FREQ=DAILY;INTERVAL=0", "INTERVAL=0"),
        ("FREQ=DAILY;COUNT=-1", "COUNT=-1"),
        ("FREQ=DAILY;UNTIL=20271345", "UNTIL=20271345"),
        ("FREQ=MONTHLY;BYDAY=9MO", "BYDAY=9"),
        ("FREQ=DAILY;COUNT=2;UNTIL=20280101", "not both"),
        ("FREQ=YEARLY;BYEASTER=0", "BYEASTER"),
        ("INTERVAL=2", "needs FREQ"),
        ("every day", "must look like"),
    ],
)
def test_unusable_rule_is_refused_with_the_reason(rule, expected_reason):
    with pytest.raises(RecurrenceError, match=expected_reason):
        list_occurrences(rule)


def test_old_series_expands_only_the_requested_periods(monkeypatch):
    series = build_series("FREQ=DAILY", date(1990, 1, 1), time(9), "UTC")
    expand_period, period_indexes = recurrence._expand_period, []
    monkeypatch.setattr(
        recurrence,
        "_expand_period",
        lambda rule, index: period_indexes.append(index) or expand_period(rule, index),
    )

    next(series.iterate_after(datetime(2027, 1, 11, tzinfo=UTC)))

    assert len(period_indexes) == 2


weekday_lists = st.lists(st.sampled_from(WEEKDAY_CODES), min_size=1, unique=True).map(",".join)
rules = st.builds(
    "{};INTERVAL={};WKST={}".format,
    st.one_of(
        st.sampled_from(["FREQ=DAILY", "FREQ=WEEKLY", "FREQ=MONTHLY", "FREQ=YEARLY"]),
        weekday_lists.map("FREQ=WEEKLY;BYDAY={}".format),
        weekday_lists.map("FREQ=MONTHLY;BYDAY={};BYSETPOS=2,-1".format),
        st.integers(-28, -1).map("FREQ=MONTHLY;BYMONTHDAY={}".format),
        st.integers(1, 52).map("FREQ=YEARLY;BYDAY=WE;BYWEEKNO={}".format),
    ),
    st.integers(1, 5),
    st.sampled_from(WEEKDAY_CODES),
)


@settings(derandomize=True, deadline=None)
@given(rules, st.dates(date(2020, 1, 1), date(2030, 1, 1)), st.integers(0, 2000))
def test_jump_to_a_later_range_matches_a_walk_from_the_start(rule, start_date, day_offset):
    first_date = start_date + timedelta(days=day_offset)
    last_date = first_date + timedelta(days=400)
    walked_rule = rrulestr(rule, dtstart=datetime.combine(start_date, time()))
    bounds = (datetime.combine(day, time()) for day in (first_date, last_date))
    expected_dates = [match.date() for match in walked_rule.between(*bounds, inc=True)]

    series = build_series(rule, start_date, time(9), "UTC")

    assert list(series.iterate_dates(first_date, last_date)) == expected_dates
