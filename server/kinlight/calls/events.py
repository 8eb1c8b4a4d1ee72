from kinlight.access.service import Principal
from kinlight.calls import progress, ringing
from kinlight.calls.parties import load_party
from kinlight.calls.schemas import (
    CallEnd,
    CallReference,
    CallRing,
    CallSignal,
    CallStatus,
    CallSync,
    RingReply,
    build_call_status,
)
from kinlight.realtime.events import EventRouter
from kinlight.transaction import Transaction

events = EventRouter()


@events.register("call:ring", CallRing)
async def start_call(transaction: Transaction, principal: Principal, body: CallRing) -> RingReply:
    return await ringing.start_call(transaction, principal, body)


@events.register("call:ringing", CallReference)
async def confirm_ring(
    transaction: Transaction, principal: Principal, body: CallReference
) -> CallStatus:
    party = await load_party(transaction, principal, body.call_id)
    progress.confirm_ring(transaction, party)
    return build_call_status(party.call)


@events.register("call:answer", CallReference)
async def answer_call(
    transaction: Transaction, principal: Principal, body: CallReference
) -> CallStatus:
    party = await load_party(transaction, principal, body.call_id)
    progress.answer_call(transaction, party)
    return build_call_status(party.call)


@events.register("call:signal", CallSignal)
async def relay_signal(
    transaction: Transaction, principal: Principal, body: CallSignal
) -> CallStatus:
    party = await load_party(transaction, principal, body.call_id)
    progress.relay_signal(transaction, party, body)
    return build_call_status(party.call)


@events.register("call:sync", CallSync)
async def sync_call(transaction: Transaction, principal: Principal, body: CallSync) -> CallStatus:
    party = await load_party(transaction, principal, body.call_id)
    await progress.sync_call(transaction, party, body.is_connected)
    return build_call_status(party.call)


@events.register("call:end", CallEnd)
async def leave_call(transaction: Transaction, principal: Principal, body: CallEnd) -> CallStatus:
    party = await load_party(transaction, principal, body.call_id)
    await progress.leave_call(transaction, party, body.reason)
    return build_call_status(party.call)
