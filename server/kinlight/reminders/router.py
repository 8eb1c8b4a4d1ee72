from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kinlight.access.dependencies import CurrentAccount, get_principal, require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.reminders import answers, export, queries, service
from kinlight.reminders.models import Reminder
from kinlight.reminders.report_queue import AuthorizedReportQueue
from kinlight.reminders.schedule import REMINDERS_RESOURCE, SCHEDULE_RESOURCE
from kinlight.reminders.schemas import (
    OccurrenceRead,
    OccurrenceReportsCreate,
    ReminderCreate,
    ReminderPauseUpdate,
    ReminderPreviewCreate,
    ReminderPreviewRead,
    ReminderRead,
    ReminderScheduleRead,
    ReminderStatusRead,
    ReminderUpdate,
)
from kinlight.schemas import LocalDate
from kinlight.transaction import RequestTransaction

ViewAccess = Annotated[TabletAccess, require_access(Action.VIEW_REMINDERS)]
CreateAccess = Annotated[TabletAccess, require_access(Action.CREATE_REMINDER)]
ManageAccess = Annotated[TabletAccess, require_access(Action.MANAGE_REMINDERS)]
HistoryAccess = Annotated[TabletAccess, require_access(Action.VIEW_HISTORY)]
DayCount = Annotated[int, Query(ge=1, le=export.MAX_DAY_COUNT, description="Ending today.")]

reminders_router = APIRouter(tags=[REMINDERS_RESOURCE])
# A separate resource, so that a tablet's own reports do not make it fetch its schedule again.
schedule_router = APIRouter(tags=[SCHEDULE_RESOURCE])


@reminders_router.post("/reminders/preview", dependencies=[Depends(get_principal)])
def preview_reminder(body: ReminderPreviewCreate) -> ReminderPreviewRead:
    return service.preview_reminder(body)


@reminders_router.get("/tablets/{tablet_id}/reminders", response_model=list[ReminderRead])
async def list_reminders(transaction: RequestTransaction, access: ViewAccess) -> Sequence[Reminder]:
    return await queries.list_reminders(transaction, access.tablet)


@reminders_router.post(
    "/tablets/{tablet_id}/reminders", status_code=201, response_model=ReminderRead
)
async def create_reminder(
    transaction: RequestTransaction, access: CreateAccess, body: ReminderCreate
) -> Reminder:
    return await service.create_reminder(transaction, access, body)


@reminders_router.patch("/tablets/{tablet_id}/reminders/{reminder_id}", response_model=ReminderRead)
async def update_reminder(
    transaction: RequestTransaction, access: ManageAccess, reminder_id: UUID, body: ReminderUpdate
) -> Reminder:
    return await service.update_reminder(transaction, access, reminder_id, body)


@reminders_router.delete("/tablets/{tablet_id}/reminders/{reminder_id}", status_code=204)
async def delete_reminder(
    transaction: RequestTransaction, access: ManageAccess, reminder_id: UUID
) -> None:
    await service.delete_reminder(transaction, access.tablet, reminder_id)


@reminders_router.get("/tablets/{tablet_id}/reminder-occurrences")
async def list_occurrences(
    transaction: RequestTransaction, access: HistoryAccess, local_date: LocalDate
) -> list[OccurrenceRead]:
    return await queries.list_day_occurrences(transaction, access.tablet, local_date)


@reminders_router.put(
    "/tablets/{tablet_id}/reminders/{reminder_id}/occurrences/{local_date}/done", status_code=204
)
async def mark_occurrence_done(
    transaction: RequestTransaction, access: ManageAccess, reminder_id: UUID, local_date: LocalDate
) -> None:
    await answers.mark_occurrence_done(transaction, access, reminder_id, local_date)


@reminders_router.get("/tablets/{tablet_id}/reminder-status")
async def get_reminder_status(
    transaction: RequestTransaction, access: ViewAccess
) -> ReminderStatusRead:
    return await queries.get_status(transaction, access.tablet)


@reminders_router.get("/tablets/{tablet_id}/history-export", response_class=export.CsvResponse)
async def export_tablet_history(
    transaction: RequestTransaction, access: HistoryAccess, day_count: DayCount = 30
) -> str:
    return await export.export_history(transaction, [access.tablet], day_count)


@reminders_router.get("/history-export", response_class=export.CsvResponse)
async def export_account_history(
    transaction: RequestTransaction, account: CurrentAccount, day_count: DayCount = 30
) -> str:
    tablets = await export.list_history_tablets(transaction, account)
    return await export.export_history(transaction, tablets, day_count)


@reminders_router.put("/tablets/{tablet_id}/reminder-pause", status_code=204)
async def update_reminder_pause(
    transaction: RequestTransaction, access: ManageAccess, body: ReminderPauseUpdate
) -> None:
    await service.update_pause(transaction, access.tablet, body.resume_date)


@schedule_router.get("/tablets/{tablet_id}/reminder-schedule")
async def get_reminder_schedule(
    transaction: RequestTransaction, access: ViewAccess
) -> ReminderScheduleRead:
    return await queries.get_schedule(transaction, access.tablet)


@schedule_router.post("/tablets/{tablet_id}/reminder-reports", status_code=204)
async def report_occurrences(
    queue: AuthorizedReportQueue, tablet_id: UUID, body: OccurrenceReportsCreate
) -> None:
    await queue.store_upload(answers.ReportUpload(tablet_id, body))


router = APIRouter()
router.include_router(reminders_router)
router.include_router(schedule_router)
