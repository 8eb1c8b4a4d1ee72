"""The call record's queries and its endings."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from kinlight.access.rules import Action
from kinlight.alerts.call_requests import raise_call_request_alert
from kinlight.calls.models import Call, CallEndReason, CallState
from kinlight.calls.schemas import CallPage, build_call_status
from kinlight.pagination import PageRequest, fetch_page
from kinlight.realtime.emit import emit_to_rooms, publish_change
from kinlight.realtime.rooms import get_account_room, get_device_room
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

# A tablet in a call reports every 5 seconds.
ORPHAN_TIMEOUT = timedelta(seconds=30)
FAILURE_REASONS = (CallEndReason.CONNECTION_FAILED, CallEndReason.PERMISSION_DENIED)


async def list_calls(transaction: Transaction, tablet_id: UUID, page: PageRequest) -> CallPage:
    statement = select(Call).where(Call.tablet_id == tablet_id).options(joinedload(Call.caller))
    calls, cursor = await fetch_page(transaction.session, statement, page, Call.started_at, Call.id)
    return CallPage.model_validate({"items": calls, "next_cursor": cursor})


async def find_live_call(transaction: Transaction, tablet_id: UUID) -> Call | None:
    return await transaction.session.scalar(
        select(Call).where(Call.tablet_id == tablet_id, Call.ended_at.is_(None)).with_for_update()
    )


async def publish_call_log_change(transaction: Transaction, call: Call) -> None:
    await publish_change(transaction, "calls", call.tablet_id, Action.VIEW_CALL_LOG)


def select_final_state(call: Call, reason: CallEndReason) -> CallState:
    if call.connected_at is not None:
        return CallState.ENDED
    return CallState.FAILED if reason in FAILURE_REASONS else CallState.MISSED


async def end_call(transaction: Transaction, call: Call, reason: CallEndReason) -> None:
    """End `call` and tell both parties. The first reason is final."""
    if call.end_reason is not None:
        return
    call.end_reason = reason
    call.state = select_final_state(call, reason)
    call.ended_at = call.ended_at or transaction.now
    rooms = [get_device_room(call.tablet_id)]
    if call.caller_id is not None:
        rooms.append(get_account_room(call.caller_id))
        if call.is_call_request:
            tablet = await transaction.session.get_one(Tablet, call.tablet_id)
            await raise_call_request_alert(transaction, tablet, call.caller_id)
    emit_to_rooms(transaction, rooms, "call:end", build_call_status(call))
    await publish_call_log_change(transaction, call)


async def end_member_calls(
    transaction: Transaction, tablet_id: UUID, account_id: UUID | None = None
) -> None:
    """End the live calls of `account_id` with the tablet, or all of them if it is None."""
    statement = select(Call).where(Call.tablet_id == tablet_id, Call.end_reason.is_(None))
    if account_id is not None:
        statement = statement.where(Call.caller_id == account_id)
    for call in (await transaction.session.scalars(statement.with_for_update())).all():
        await end_call(transaction, call, CallEndReason.ACCESS_REVOKED)


async def close_orphaned_calls(transaction: Transaction) -> None:
    """Close the calls whose tablet stopped reporting, so that the tablet is no longer busy."""
    calls = await transaction.session.scalars(
        select(Call)
        .where(Call.ended_at.is_(None), Call.tablet_reported_at < transaction.now - ORPHAN_TIMEOUT)
        .with_for_update(skip_locked=True)
    )
    for call in calls.all():
        if call.connected_at is None:
            await end_call(transaction, call, CallEndReason.CONNECTION_FAILED)
            continue
        # Media is peer to peer and outlives a server outage, so the parties are not told to stop.
        call.state = CallState.ENDED
        call.ended_at = call.tablet_reported_at
        await publish_call_log_change(transaction, call)
