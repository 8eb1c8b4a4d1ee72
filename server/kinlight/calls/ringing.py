"""The start of a call, in either direction."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from kinlight.access.rules import Action, Feature, Role
from kinlight.access.service import Principal, TabletAccess, authorize
from kinlight.calls.models import Call, CallDirection, CallEndReason, CallState
from kinlight.calls.parties import CallParty, is_approved_caller
from kinlight.calls.schemas import CallRing, IncomingRing, RingReply, build_call_status
from kinlight.calls.service import end_call, find_live_call, publish_call_log_change
from kinlight.calls.turn import create_ice_servers
from kinlight.errors import ConflictError, ForbiddenError, InvalidFieldsError, RateLimitedError
from kinlight.tablets.locking import lock_tablet
from kinlight.transaction import Transaction

MAX_UNANSWERED_RING_COUNT = 5
UNANSWERED_RING_WINDOW = timedelta(minutes=10)


async def start_call(transaction: Transaction, principal: Principal, ring: CallRing) -> RingReply:
    """Store the call and ring the other party. A busy or offline tablet ends it at once."""
    access, caller_id = await authorize_ring(transaction, principal, ring)
    tablet = access.tablet
    # Serializes the rings of one tablet across processes.
    await lock_tablet(transaction, tablet.id)
    if await transaction.session.get(Call, ring.call_id):
        raise ConflictError("conflict", f"call_id {ring.call_id} is already in use")

    # A caregiver is never limited, because their call may be the answer to a request for help.
    if access.role is Role.CALLER:
        await enforce_ring_limit(transaction, tablet.id, caller_id)

    refusal_reason = await find_refusal_reason(transaction, access)
    call = Call(
        id=ring.call_id,
        tablet_id=tablet.id,
        caller_id=caller_id,
        direction=CallDirection.TO_TABLET if access.account else CallDirection.FROM_TABLET,
        state=CallState.RINGING,
        started_at=transaction.now,
        ended_at=transaction.now if refusal_reason else None,
        tablet_reported_at=transaction.now,
    )
    transaction.session.add(call)
    if refusal_reason:
        await end_call(transaction, call, refusal_reason)
        return RingReply(**dict(build_call_status(call)), ice_servers=[])

    ice_servers = create_ice_servers(transaction.config, call.id, transaction.now)
    incoming_ring = IncomingRing(
        call_id=call.id,
        tablet_id=tablet.id,
        caller_name=access.account.display_name if access.account else tablet.recipient_name,
        ice_servers=ice_servers,
    )
    CallParty(call, access).emit_to_peer(transaction, "call:ring", incoming_ring)
    await publish_call_log_change(transaction, call)
    return RingReply(**dict(build_call_status(call)), ice_servers=ice_servers)


async def authorize_ring(
    transaction: Transaction, principal: Principal, ring: CallRing
) -> tuple[TabletAccess, UUID]:
    """Return the sender's access and the account ID of the member on the phone."""
    tablet_id = principal.tablet.id if principal.tablet else ring.tablet_id
    caller_id = principal.account.id if principal.account else ring.account_id
    if tablet_id is None or caller_id is None:
        missing_field = "tablet_id" if tablet_id is None else "account_id"
        raise InvalidFieldsError({missing_field: "Choose who to call."})
    action = Action.CALL_FAMILY if principal.tablet else Action.CALL_TABLET
    access = await authorize(transaction, principal.credential, tablet_id, action, Feature.CALLS)
    if not await is_approved_caller(transaction, tablet_id, caller_id):
        raise ForbiddenError(f"Account {caller_id} is not a member with auto_answer on")
    return access, caller_id


async def enforce_ring_limit(transaction: Transaction, tablet_id: UUID, caller_id: UUID) -> None:
    """Count the rings that were declined or canceled; a busy or offline tablet disturbs nobody."""
    result = await transaction.session.execute(
        select(func.count()).where(
            Call.tablet_id == tablet_id,
            Call.started_at > transaction.now - UNANSWERED_RING_WINDOW,
            Call.caller_id == caller_id,
            Call.direction == CallDirection.TO_TABLET,
            Call.answered_at.is_(None),
            Call.end_reason.in_([CallEndReason.DECLINED, CallEndReason.HUNG_UP]),
        )
    )
    if result.scalar_one() >= MAX_UNANSWERED_RING_COUNT:
        raise RateLimitedError("unanswered_rings", int(UNANSWERED_RING_WINDOW.total_seconds()))


async def find_refusal_reason(
    transaction: Transaction, access: TabletAccess
) -> CallEndReason | None:
    if access.account and not access.tablet.is_online(transaction.now):
        return CallEndReason.UNREACHABLE
    live_call = await find_live_call(transaction, access.tablet.id)
    if live_call is None:
        return None
    if access.account is None or live_call.caller_id != access.account.id:
        return CallEndReason.BUSY
    # A member who redials after their app crashed replaces their own call.
    await end_call(transaction, live_call, CallEndReason.HUNG_UP)
    await transaction.session.flush()
    return None
