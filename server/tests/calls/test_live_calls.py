import pytest

from kinlight.calls.jobs import close_orphaned_calls
from kinlight.calls.service import end_member_calls
from kinlight.tablets.models import Tablet, TabletMember, Tier
from kinlight.transaction import open_transaction
from tests.calls.protocol import OFFER, confirm_connection, get_call_log, ring_tablet, send_event


async def test_signal_reaches_only_the_other_party(
    family, connect_socket, tablet_socket, phone_socket, ringing_call_id
):
    owner_socket = await connect_socket(family.owner.token)
    await send_event(tablet_socket, "call:signal", ringing_call_id, signal=OFFER)
    assert (await phone_socket.wait_for_event("call:signal"))["signal"] == OFFER
    assert await owner_socket.list_payloads("call:signal") == []
    assert await tablet_socket.list_payloads("call:signal") == []


@pytest.mark.parametrize(
    "event", ["call:ringing", "call:answer", "call:signal", "call:sync", "call:end"]
)
async def test_only_the_two_parties_can_send_events(
    builder, family, connect_socket, ringing_call_id, event
):
    other_family = await builder.create_family()
    fields = {"signal": OFFER, "is_connected": True, "reason": "hung_up"}
    for actor in (family.owner, other_family.tablet):
        socket = await connect_socket(actor.token)
        assert (await send_event(socket, event, ringing_call_id, **fields))["code"] == "not_found"


async def test_oversized_signal_is_refused(phone_socket, ringing_call_id):
    signal = OFFER | {"sdp": "a" * 64_001}
    reply = await send_event(phone_socket, "call:signal", ringing_call_id, signal=signal)
    assert reply["code"] == "invalid_input"


async def test_no_signal_is_relayed_after_the_end(tablet_socket, phone_socket, ringing_call_id):
    await send_event(tablet_socket, "call:end", ringing_call_id, reason="declined")
    await send_event(phone_socket, "call:signal", ringing_call_id, signal=OFFER)
    assert await tablet_socket.list_payloads("call:signal") == []


async def test_answered_call_without_media_is_logged_as_failed(
    client, family, tablet_socket, ringing_call_id
):
    await send_event(tablet_socket, "call:answer", ringing_call_id)
    await send_event(tablet_socket, "call:end", ringing_call_id, reason="connection_failed")
    assert (await get_call_log(client, family))[0]["state"] == "failed"


async def test_ending_a_members_calls_tells_both_parties(
    runtime, family, tablet_socket, phone_socket, connected_call_id
):
    async with open_transaction(runtime) as transaction:
        await end_member_calls(transaction, family.tablet.id, family.caller.id)
    for socket in (tablet_socket, phone_socket):
        assert await socket.wait_for_event("call:end", end_reason="access_revoked")


async def test_ending_another_members_calls_leaves_the_call(
    client, runtime, family, connected_call_id
):
    async with open_transaction(runtime) as transaction:
        await end_member_calls(transaction, family.tablet.id, family.caregiver.id)
    assert (await get_call_log(client, family))[0]["state"] == "connected"


async def test_auto_answer_is_checked_again_at_the_answer(builder, tablet_socket, ringing_call_id):
    await builder.update_rows(TabletMember, auto_answer=False)
    status = (await send_event(tablet_socket, "call:answer", ringing_call_id))["data"]
    assert (status["is_answered"], status["end_reason"]) == (False, "access_revoked")


async def test_tier_is_checked_again_at_the_answer(builder, tablet_socket, ringing_call_id):
    await builder.update_rows(Tablet, tier=Tier.FREE)
    reply = await send_event(tablet_socket, "call:answer", ringing_call_id)
    assert reply["data"]["is_answered"] is False


async def test_end_of_plus_does_not_cut_a_live_call(builder, tablet_socket, connected_call_id):
    await builder.update_rows(Tablet, tier=Tier.FREE)
    assert (await confirm_connection(tablet_socket, connected_call_id))["data"][
        "end_reason"
    ] is None


async def test_call_is_closed_when_its_tablet_stops_reporting(
    client, clock, family, run_job, phone_socket, connected_call_id
):
    clock.advance(seconds=31)
    await confirm_connection(phone_socket, connected_call_id)
    await run_job(close_orphaned_calls)
    [call] = await get_call_log(client, family)
    assert (call["state"], call["ended_at"]) == ("ended", call["connected_at"])


async def test_call_stays_open_while_its_tablet_reports(
    client, clock, family, run_job, tablet_socket, connected_call_id
):
    clock.advance(seconds=31)
    await confirm_connection(tablet_socket, connected_call_id)
    await run_job(close_orphaned_calls)
    assert (await get_call_log(client, family))[0]["state"] == "connected"


async def test_orphaned_ring_no_longer_makes_the_tablet_busy(
    clock, family, run_job, connect_socket, ringing_call_id
):
    clock.advance(seconds=31)
    await run_job(close_orphaned_calls)
    reply = await ring_tablet(await connect_socket(family.owner.token), family)
    assert reply["data"]["end_reason"] is None


async def test_call_that_outlived_a_server_outage_reopens(
    client, clock, family, run_job, tablet_socket, phone_socket, connected_call_id
):
    clock.advance(minutes=10)
    await run_job(close_orphaned_calls)
    for socket in (phone_socket, tablet_socket):
        assert (await confirm_connection(socket, connected_call_id))["data"]["end_reason"] is None
    assert (await get_call_log(client, family))[0]["state"] == "connected"
