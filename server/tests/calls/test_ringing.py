import asyncio
from uuid import uuid4

from kinlight.tablets.models import Tablet, TabletMember, Tier
from tests.calls.protocol import get_call_log, ring_member, ring_tablet, send_event


async def test_ring_reaches_the_tablet_with_the_callers_name(tablet_socket, ringing_call_id):
    ring = await tablet_socket.wait_for_event("call:ring", call_id=ringing_call_id)
    assert ring["caller_name"] == "Lily"


async def test_no_ice_server_is_configured_by_default(tablet_socket, ringing_call_id):
    assert (await tablet_socket.wait_for_event("call:ring"))["ice_servers"] == []


async def test_member_without_auto_answer_cannot_ring(builder, family, tablet_socket, phone_socket):
    await builder.update_rows(TabletMember, auto_answer=False)
    assert (await ring_tablet(phone_socket, family))["code"] == "forbidden"
    assert await tablet_socket.list_payloads("call:ring") == []


async def test_another_family_cannot_ring(builder, family, connect_socket):
    other_family = await builder.create_family()
    socket = await connect_socket(other_family.owner.token)
    assert (await ring_tablet(socket, family))["code"] == "not_found"


async def test_free_tablet_cannot_be_called(builder, family, phone_socket):
    await builder.update_rows(Tablet, tier=Tier.FREE)
    assert (await ring_tablet(phone_socket, family))["code"] == "upgrade_required"


async def test_tablet_cannot_ring_an_account_outside_its_family(builder, tablet_socket):
    other_family = await builder.create_family()
    assert (await ring_member(tablet_socket, other_family.owner))["code"] == "forbidden"


async def test_ring_without_a_target_names_the_missing_field(phone_socket):
    reply = await send_event(phone_socket, "call:ring", str(uuid4()))
    assert list(reply["fields"]) == ["tablet_id"]


async def test_repeated_ring_does_not_ring_twice(
    family, tablet_socket, phone_socket, ringing_call_id
):
    await send_event(phone_socket, "call:ring", ringing_call_id, tablet_id=str(family.tablet.id))
    assert len(await tablet_socket.list_payloads("call:ring")) == 1


async def test_call_to_an_offline_tablet_is_logged_as_missed(client, clock, family, phone_socket):
    clock.advance(minutes=2)
    assert (await ring_tablet(phone_socket, family))["data"]["end_reason"] == "unreachable"
    assert [call["state"] for call in await get_call_log(client, family)] == ["missed"]


async def test_one_of_three_simultaneous_callers_rings(family, connect_socket, tablet_socket):
    members = (family.owner, family.caregiver, family.caller)
    sockets = [await connect_socket(member.token) for member in members]
    replies = await asyncio.gather(*(ring_tablet(socket, family) for socket in sockets))
    assert [reply["data"]["end_reason"] for reply in replies].count("busy") == 2
    assert len(await tablet_socket.list_payloads("call:ring")) == 1


async def test_redial_replaces_the_members_own_call(
    family, tablet_socket, phone_socket, connected_call_id
):
    reply = await ring_tablet(phone_socket, family)
    assert reply["data"]["end_reason"] is None
    assert await tablet_socket.wait_for_event("call:end", call_id=connected_call_id)


async def test_hanging_up_during_the_ring_prevents_the_answer(
    tablet_socket, phone_socket, ringing_call_id
):
    await send_event(phone_socket, "call:end", ringing_call_id, reason="hung_up")
    status = (await send_event(tablet_socket, "call:answer", ringing_call_id))["data"]
    assert (status["is_answered"], status["end_reason"]) == (False, "hung_up")


async def test_caller_cannot_answer_their_own_call(phone_socket, ringing_call_id):
    assert (await send_event(phone_socket, "call:answer", ringing_call_id))["code"] == "forbidden"


async def test_ring_confirmation_reaches_the_caller(tablet_socket, phone_socket, ringing_call_id):
    await send_event(tablet_socket, "call:ringing", ringing_call_id)
    assert await phone_socket.wait_for_event("call:ringing", call_id=ringing_call_id)


async def decline_rings(tablet_socket, phone_socket, family, ring_count):
    for _ in range(ring_count):
        call_id = (await ring_tablet(phone_socket, family))["data"]["call_id"]
        await send_event(tablet_socket, "call:end", call_id, reason="declined")


async def test_caller_is_refused_after_five_declined_rings(family, tablet_socket, phone_socket):
    await decline_rings(tablet_socket, phone_socket, family, 5)
    assert (await ring_tablet(phone_socket, family))["code"] == "rate_limited"


async def test_ring_limit_expires(clock, family, tablet_socket, phone_socket):
    await decline_rings(tablet_socket, phone_socket, family, 5)
    clock.advance(minutes=10)
    assert (await ring_tablet(phone_socket, family))["ok"]


async def test_caregiver_has_no_ring_limit(family, tablet_socket, connect_socket):
    caregiver_socket = await connect_socket(family.caregiver.token)
    await decline_rings(tablet_socket, caregiver_socket, family, 5)
    assert (await ring_tablet(caregiver_socket, family))["ok"]


async def test_calls_to_an_offline_tablet_are_not_limited(builder, family, phone_socket):
    await builder.update_rows(Tablet, socket_id=None)
    replies = [await ring_tablet(phone_socket, family) for _ in range(6)]
    assert replies[-1]["data"]["end_reason"] == "unreachable"
