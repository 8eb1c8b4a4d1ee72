"""What a party does in a call that has started. Each has no effect once the call has ended."""

from kinlight.alerts.call_requests import resolve_call_request_alerts
from kinlight.calls.models import CallEndReason, CallState
from kinlight.calls.parties import CallParty
from kinlight.calls.schemas import CallSignal, build_call_status
from kinlight.calls.service import end_call, find_live_call, publish_call_log_change
from kinlight.errors import ConflictError, ForbiddenError
from kinlight.realtime.emit import emit_to_account
from kinlight.transaction import Transaction

RING_END_REASONS = (
    CallEndReason.DECLINED,
    CallEndReason.NO_ANSWER,
    CallEndReason.BUSY,
    CallEndReason.PERMISSION_DENIED,
)


def require_callee(party: CallParty) -> None:
    if not party.is_callee:
        raise ForbiddenError(f"Only the called party of call {party.call.id} may send this event")


def confirm_ring(transaction: Transaction, party: CallParty) -> None:
    require_callee(party)
    if party.call.end_reason is None:
        party.emit_to_peer(transaction, "call:ringing", build_call_status(party.call))


def answer_call(transaction: Transaction, party: CallParty) -> None:
    require_callee(party)
    call = party.call
    if call.end_reason is not None:
        return
    if call.answered_at is not None:
        raise ConflictError("call_already_answered", f"Call {call.id} is already answered")
    call.answered_at = transaction.now
    status = build_call_status(call)
    party.emit_to_peer(transaction, "call:answer", status)
    if party.access.account is not None:
        # Stops the ring on the member's other phones.
        emit_to_account(transaction, party.access.account.id, "call:answer", status)


def relay_signal(transaction: Transaction, party: CallParty, signal: CallSignal) -> None:
    if party.call.end_reason is None:
        party.emit_to_peer(transaction, "call:signal", signal)


async def sync_call(transaction: Transaction, party: CallParty, is_connected: bool) -> None:
    call = party.call
    if call.end_reason is not None:
        return
    if party.is_tablet:
        call.tablet_reported_at = transaction.now
    if not is_connected or call.answered_at is None or call.state is CallState.CONNECTED:
        return
    # A call that was closed as orphaned reopens when its tablet reports that media still flows.
    if call.ended_at and (not party.is_tablet or await find_live_call(transaction, call.tablet_id)):
        return
    call.state = CallState.CONNECTED
    call.connected_at = call.connected_at or transaction.now
    call.ended_at = None
    if call.caller_id is not None:
        await resolve_call_request_alerts(transaction, call.tablet_id, call.caller_id)
    await publish_call_log_change(transaction, call)


async def leave_call(transaction: Transaction, party: CallParty, reason: CallEndReason) -> None:
    # A member's second phone must not end the call that their first phone has just answered.
    is_late_refusal = party.call.answered_at is not None and reason in RING_END_REASONS
    if party.is_tablet or not is_late_refusal:
        await end_call(transaction, party.call, reason)
