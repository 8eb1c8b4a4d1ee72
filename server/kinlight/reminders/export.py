"""Reminder and check-in history as CSV, in each tablet's time zone."""

import csv
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from io import StringIO

from fastapi.responses import PlainTextResponse
from sqlalchemy import select

from kinlight.access.rules import Action, list_member_roles
from kinlight.accounts.models import Account
from kinlight.checkins.models import CheckIn
from kinlight.errors import InvalidFieldsError
from kinlight.reminders.models import CheckInQuestion, EventState, MissedReason, ReminderEvent
from kinlight.reminders.queries import get_caregiver_name
from kinlight.reminders.recurrence import to_local_date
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
    MissedReason.NOT_CONFIRMED: "Not confirmed: the tablet was offline",
}

HISTORY_ROLES = list_member_roles(Action.VIEW_HISTORY)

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
    output = StringIO()
    writer = csv.DictWriter(output, COLUMNS)
    writer.writeheader()
    # One tablet at a time, so that a large export does not hold the event loop.
    for tablet in tablets:
        start_date = to_local_date(transaction.now, tablet.timezone) - timedelta(days=day_count - 1)
        for row in await list_rows(transaction, tablet, start_date):
            writer.writerow({column: escape_formula(value) for column, value in row.items()})
    return BYTE_ORDER_MARK + output.getvalue()


def escape_formula(value: object) -> object:
    """A leading apostrophe makes a spreadsheet treat the cell as text."""
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value


async def list_rows(transaction: Transaction, tablet: Tablet, start_date: date) -> list[CsvRow]:
    events = await transaction.session.execute(
        select(ReminderEvent, Account.display_name)
        .outerjoin(Account, Account.id == ReminderEvent.done_by)
        .where(ReminderEvent.tablet_id == tablet.id, ReminderEvent.local_date >= start_date)
        .order_by(ReminderEvent.title)
    )
    check_ins = await transaction.session.scalars(
        select(CheckIn).where(CheckIn.tablet_id == tablet.id, CheckIn.date >= start_date)
    )
    rows = [build_event_row(tablet, event, display_name) for event, display_name in events]
    rows += [build_check_in_row(tablet, check_in) for check_in in check_ins]
    return sorted(rows, key=lambda row: (row["Date"], row["Time"]))


def build_base_row(tablet: Tablet, instant: datetime) -> CsvRow:
    local_time = instant.astimezone(tablet.zone)
    return {
        "Person": tablet.recipient_name,
        "Date": f"{local_time:%Y-%m-%d}",
        "Time": f"{local_time:%H:%M}",
        "Time zone": tablet.timezone,
    }


def build_event_row(tablet: Tablet, event: ReminderEvent, display_name: str | None) -> CsvRow:
    row = build_base_row(tablet, event.due_at) | {
        "Type": event.kind.capitalize().replace("Checkin", "Check-in"),
        "Reminder": event.title,
        "Status": STATUS_LABELS.get(event.missed_reason or event.state, "No answer yet"),
        "Snoozes": event.snooze_count,
    }
    if event.acted_at:
        row["Done at"] = f"{event.acted_at.astimezone(tablet.zone):%Y-%m-%d %H:%M}"
        is_remote = event.is_done_by_caregiver
        row["Marked done by"] = get_caregiver_name(display_name) if is_remote else "Tablet"
    return row


def build_check_in_row(tablet: Tablet, check_in: CheckIn) -> CsvRow:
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
