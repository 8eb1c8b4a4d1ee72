"""Receives the tablets' reports in batches. Thousands report a 9:00 reminder in the same second."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from kinlight.access.dependencies import BearerCredential
from kinlight.access.rules import Action
from kinlight.access.service import authorize
from kinlight.batch_queue import BatchQueue
from kinlight.realtime.device_lookup import DeviceLookup
from kinlight.reminders.answers import ReportUpload, record_uploads
from kinlight.reminders.backlog import record_backlog
from kinlight.runtime import Runtime
from kinlight.transaction import Transaction, open_transaction

BATCH_INTERVAL_S = 0.02
# A batch from this many tablets shows that requests are queueing, in or before this process.
BACKLOG_BATCH_SIZE = 25


async def store_batch(transaction: Transaction, uploads: list[ReportUpload]) -> list[None]:
    await record_uploads(transaction, uploads)
    if len({upload.tablet_id for upload in uploads}) >= BACKLOG_BATCH_SIZE:
        await record_backlog(transaction)
    return [None] * len(uploads)


class ReportQueue:
    def __init__(self, runtime: Runtime) -> None:
        self.device_lookup = DeviceLookup(runtime)
        self._uploads = BatchQueue(runtime, store_batch, BATCH_INTERVAL_S)

    async def store_upload(self, upload: ReportUpload) -> None:
        """Return once `upload` is committed."""
        await self._uploads.process_item(upload)


async def authorize_reports(
    request: Request, credential: BearerCredential, tablet_id: UUID
) -> ReportQueue:
    """`require_access` without a transaction for each request of the tablet's own device."""
    queue: ReportQueue = request.app.state.report_queue
    if await queue.device_lookup.find_tablet_id(credential.token_hash) != tablet_id:
        async with open_transaction(request.app.state.runtime) as transaction:
            await authorize(transaction, credential, tablet_id, Action.REPORT_REMINDERS)
    return queue


AuthorizedReportQueue = Annotated[ReportQueue, Depends(authorize_reports)]
