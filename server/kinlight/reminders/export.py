"""Reminder and check-in history as CSV, in each tablet's time zone."""

import asyncio
import csv
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from io import StringIO
from typing import Any
from uuid import UUID

from fastapi.responses import PlainTextResponse
from sqlalchemy import Row, Select, select
from sqlalchemy.orm import InstrumentedAttribute

from kinlight.access.rules import Action, list_member_roles
from kinlight.accounts.models import Account
from kinlight.checkins.models import CheckIn
from kinlight.database import match_ids
from kinlight.errors import InvalidFieldsError
from kinlight.reminders.models import CheckInQuestion, EventState, MissedReason, ReminderEvent
from kinlight.reminders.queries import get_caregiver_name
from kinlight.reminders.recurrence import to_local_date
from kinlight.reminders.wording import format_not_confirmed
from kinlight.tablets.models import Tablet, TabletMember
from kinlight.transaction import Transaction

MAX_DAY_COUNT = 3660
# Bounds the file, which the phone holds in memory: a year of 100 tablets, or 90 days of 400.
MAX_TABLET_DAY_COUNT = 36_600
# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n", "\uff1d", "\uff0b", "\uff0d", "\uff20")

QUESTION_COLUMNS = {
    CheckInQuestion.MEDICATION: "Medication taken",
    CheckInQuestion.MEALS: "Meals",
    CheckInQuestion.MOOD: "Mood (1-5)",
    CheckInQuestion.PAIN: "Pain (0-10)",
    CheckInQuestion.ACTIVITY: "Activity",
}
COLUMNS = (
    *("Person", "Date", "Time", "Time zone", "Type"),
    *("Reminder", "Status", "Done at", "Marked done by", "Snoozes"),
    *QUESTION_COLUMNS.values(),
)
STATUS_LABELS = {
    EventState.DONE: "Done",
    EventState.PAUSED: "Paused",
    EventState.CANCELED: "Canceled",
    MissedReason.NO_ANSWER: "Missed",
}

HISTORY_ROLES = list_member_roles(Action.VIEW_HISTORY)

# Columns, not entities: loading a facility's history as entities takes several times as long.
SELECT_EVENTS = (
    select(
        ReminderEvent.due_at,
        ReminderEvent.kind,
        ReminderEvent.title,
        ReminderEvent.state,
        ReminderEvent.missed_reason,
        ReminderEvent.is_tablet_unlinked,
        ReminderEvent.snooze_count,
        ReminderEvent.acted_at,
        ReminderEvent.is_done_by_caregiver,
        Account.display_name,
    )
    .outerjoin(Account, Account.id == ReminderEvent.done_by)
    .order_by(ReminderEvent.title)
)
SELECT_CHECK_INS = select(
    CheckIn.started_at,
    CheckIn.meds_taken,
    CheckIn.meals,
    CheckIn.mood,
    CheckIn.pain,
    CheckIn.activity,
    CheckIn.unsure_questions,
)

HistoryRow = Row[*tuple[Any, ...]]
RowsByTablet = defaultdict[UUID, list[HistoryRow]]
CsvRow = dict[str, object]


class CsvResponse(PlainTextResponse):
    media_type = "text/csv"


async def list_history_tablets(transaction: Transaction, account: Account) -> Sequence[Tablet]:
    tablets = await transaction.session.scalars(
        select(Tablet)
        .join(TabletMember)
        .where(TabletMember.account_id == account.id, TabletMember.role.in_(HISTORY_ROLES))
        .order_by(Tablet.recipient_name, Tablet.id)
    )
    return tablets.all()


async def export_history(
    transaction: Transaction, tablets: Sequence[Tablet], day_count: int
) -> str:
    if len(tablets) * day_count > MAX_TABLET_DAY_COUNT:
        raise InvalidFieldsError({"day_count": "That's too much for one file. Choose fewer days."})
    start_dates = {
        tablet.id: to_local_date(transaction.now, tablet.timezone) - timedelta(days=day_count - 1)
        for tablet in tablets
    }
    events = await load_rows(
        transaction, SELECT_EVENTS, ReminderEvent.tablet_id, ReminderEvent.local_date, start_dates
    )
    check_ins = await load_rows(
        transaction, SELECT_CHECK_INS, CheckIn.tablet_id, CheckIn.date, start_dates
    )
    # Formatting a large export takes seconds, which would hold the event loop.
    return await asyncio.to_thread(format_csv, tablets, events, check_ins)


async def load_rows(
    transaction: Transaction,
    statement: Select[*tuple[Any, ...]],
    tablet_column: InstrumentedAttribute[UUID],
    date_column: InstrumentedAttribute[date],
    start_dates: dict[UUID, date],
) -> RowsByTablet:
    """Return each tablet's rows from its own start date, in one query."""
    rows = await transaction.session.execute(
        statement.add_columns(tablet_column, date_column.label("local_date")).where(
            match_ids(tablet_column, start_dates),
            date_column >= min(start_dates.values(), default=date.max),
        )
    )
    rows_by_tablet: RowsByTablet = defaultdict(list)
    for row in rows:
        if row.local_date >= start_dates[row.tablet_id]:
            rows_by_tablet[row.tablet_id].append(row)
    return rows_by_tablet


def format_csv(tablets: Sequence[Tablet], events: RowsByTablet, check_ins: RowsByTablet) -> str:
    output = StringIO()
    writer = csv.DictWriter(output, COLUMNS)
    writer.writeheader()
    for tablet in tablets:
        rows = [build_event_row(tablet, event) for event in events[tablet.id]]
        rows += [build_check_in_row(tablet, check_in) for check_in in check_ins[tablet.id]]
        for row in sorted(rows, key=lambda row: (row["Date"], row["Time"])):
            writer.writerow({column: escape_formula(value) for column, value in row.items()})
    return BYTE_ORDER_MARK + output.getvalue()


def escape_formula(value: object) -> object:
    """A leading apostrophe makes a spreadsheet treat the cell as text."""
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value


def build_base_row(tablet: Tablet, instant: datetime) -> CsvRow:
    local_time = instant.astimezone(tablet.zone)
    return {
        "Person": tablet.recipient_name,
        "Date": f"{local_time:%Y-%m-%d}",
        "Time": f"{local_time:%H:%M}",
        "Time zone": tablet.timezone,
    }


def format_status(event: HistoryRow) -> str:
    if event.missed_reason is MissedReason.NOT_CONFIRMED:
        return format_not_confirmed(event.is_tablet_unlinked)
    return STATUS_LABELS.get(event.missed_reason or event.state, "No answer yet")


def build_event_row(tablet: Tablet, event: HistoryRow) -> CsvRow:
    row = build_base_row(tablet, event.due_at) | {
        "Type": event.kind.capitalize().replace("Checkin", "Check-in"),
        "Reminder": event.title,
        "Status": format_status(event),
        "Snoozes": event.snooze_count,
    }
    if event.acted_at:
        row["Done at"] = f"{event.acted_at.astimezone(tablet.zone):%Y-%m-%d %H:%M}"
        is_remote = event.is_done_by_caregiver
        row["Marked done by"] = get_caregiver_name(event.display_name) if is_remote else "Tablet"
    return row


def build_check_in_row(tablet: Tablet, check_in: HistoryRow) -> CsvRow:
    answers = {
        CheckInQuestion.MEDICATION: {True: "Yes", False: "No", None: None}[check_in.meds_taken],
        CheckInQuestion.MEALS: check_in.meals,
        CheckInQuestion.MOOD: check_in.mood,
        CheckInQuestion.PAIN: check_in.pain,
        CheckInQuestion.ACTIVITY: check_in.activity,
    }
    row = build_base_row(tablet, check_in.started_at) | {"Type": "Check-in answers"}
    for question, column in QUESTION_COLUMNS.items():
        row[column] = "Not sure" if question in check_in.unsure_questions else answers[question]
    return row
