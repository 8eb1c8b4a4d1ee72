"""The tools page, and the mail, pushes and clock that it shows."""

from datetime import datetime, timedelta
from functools import partial
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from dev.push import RecordedPush
from dev.tools import CurrentDevTools
from kinlight.alerts.device_health import RECONNECT_PERIOD
from kinlight.alerts.models import HeartbeatMonitor
from kinlight.mail.mailer import Mail
from kinlight.realtime.sync_queue import SYNC_EVENT
from kinlight.schemas import ApiModel, Instant
from kinlight.tablets.models import Tablet
from kinlight.transaction import RequestTransaction

router = APIRouter(prefix="/dev")

PAGE_DIRECTORY = Path(__file__).parent.parent / "page"


class ClockUpdate(ApiModel):
    now: Instant | None = None
    advance_s: float = 0


class DevStateRead(ApiModel):
    now: datetime
    app_url: str


@router.get("")
async def get_tools_page() -> FileResponse:
    return FileResponse(PAGE_DIRECTORY / "tools.html")


@router.get("/tools.js")
async def get_tools_script() -> FileResponse:
    return FileResponse(PAGE_DIRECTORY / "tools.js")


@router.get("/mail")
async def list_mails(tools: CurrentDevTools, to: str = "") -> list[Mail]:
    address = to.strip().lower()
    return [mail for mail in tools.inbox.mails if address in ("", mail.to)]


@router.get("/pushes")
async def list_pushes(tools: CurrentDevTools) -> list[RecordedPush]:
    return list(reversed(tools.push_sender.pushes))


@router.get("/clock")
async def get_clock(tools: CurrentDevTools) -> DevStateRead:
    return DevStateRead(now=tools.clock.now(), app_url=tools.app_url)


@router.post("/clock")
async def update_clock(
    transaction: RequestTransaction, tools: CurrentDevTools, body: ClockUpdate
) -> DevStateRead:
    now = (body.now or tools.clock.now()) + timedelta(seconds=body.advance_s)
    # Connected tablets would have kept sending heartbeats during the skipped time.
    await transaction.session.execute(
        update(Tablet).where(Tablet.socket_id.is_not(None)).values(last_seen_at=now)
    )
    # Nor is the skipped time a server outage, after which offline alerts are held back.
    uptime = {"running_since": now - RECONNECT_PERIOD, "checked_at": now}
    await transaction.session.execute(
        insert(HeartbeatMonitor)
        .values(id=1, **uptime)
        .on_conflict_do_update(index_elements=[HeartbeatMonitor.id], set_=uptime)
    )
    await transaction.commit()
    tools.clock.set_time(now)
    emit = transaction.runtime.socket_server.emit
    transaction.run_after_commit(partial(emit, SYNC_EVENT, {}))
    return DevStateRead(now=now, app_url=tools.app_url)
