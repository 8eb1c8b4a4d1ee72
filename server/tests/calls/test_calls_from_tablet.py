import pytest

from kinlight.alerts.models import Alert, AlertKind
from tests.calls.protocol import ring_member, send_event


@pytest.fixture
async def call_id(family, tablet_socket, phone_socket):
    return (await ring_member(tablet_socket, family.caller))["data"]["call_id"]


async def test_ring_reaches_the_phone_with_the_recipients_name(family, phone_socket, call_id):
    ring = await phone_socket.wait_for_event("call:ring", call_id=call_id)
    assert ring["caller_name"] == family.tablet.row.recipient_name


@pytest.mark.parametrize("reason", ["no_answer", "unreachable"])
async def test_unanswered_call_sends_that_person_a_call_request(
    builder, family, tablet_socket, call_id, reason
):
    reply = await send_event(tablet_socket, "call:end", call_id, reason=reason)
    [alert] = await builder.list_rows(Alert)
    assert reply["data"]["is_call_request_sent"] is True
    assert (alert.kind, alert.target_account_id) == (AlertKind.CALL_REQUEST, family.caller.id)


async def test_declined_call_becomes_a_call_request(tablet_socket, phone_socket, call_id):
    await send_event(phone_socket, "call:end", call_id, reason="declined")
    assert await tablet_socket.wait_for_event("call:end", is_call_request_sent=True)


async def test_cancelled_call_sends_no_call_request(builder, tablet_socket, call_id):
    await send_event(tablet_socket, "call:end", call_id, reason="hung_up")
    assert await builder.list_rows(Alert) == []


async def test_only_one_phone_of_a_member_answers(family, connect_socket, phone_socket, call_id):
    second_socket = await connect_socket(family.caller.token)
    await send_event(phone_socket, "call:answer", call_id)
    assert await second_socket.wait_for_event("call:answer", call_id=call_id)
    reply = await send_event(second_socket, "call:answer", call_id)
    assert reply["code"] == "call_already_answered"


async def test_second_phone_cannot_decline_an_answered_call(
    family, connect_socket, phone_socket, call_id
):
    second_socket = await connect_socket(family.caller.token)
    await send_event(phone_socket, "call:answer", call_id)
    reply = await send_event(second_socket, "call:end", call_id, reason="declined")
    assert reply["data"]["end_reason"] is None
