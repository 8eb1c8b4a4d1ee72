from datetime import datetime, timedelta

from sqlalchemy import delete

from kinlight.accounts.models import Account
from kinlight.transaction import open_transaction
from tests.calls.protocol import get_call_log, send_event


async def test_log_has_the_caller_and_the_connected_time(
    client, clock, family, phone_socket, connected_call_id
):
    clock.advance(minutes=7)
    await send_event(phone_socket, "call:end", connected_call_id, reason="hung_up")
    [call] = await get_call_log(client, family)
    duration = datetime.fromisoformat(call["ended_at"]) - datetime.fromisoformat(
        call["connected_at"]
    )
    assert (call["caller"]["display_name"], duration) == ("Lily", timedelta(minutes=7))


async def test_caller_cannot_read_the_log(client, family):
    response = await client.get(f"{family.url}/calls", headers=family.caller.headers)
    assert response.status_code == 403


async def test_log_has_no_call_of_another_tablet(builder, client, connected_call_id):
    assert await get_call_log(client, await builder.create_family()) == []


async def test_call_of_a_deleted_account_stays_without_a_name(
    client, runtime, family, connected_call_id
):
    async with open_transaction(runtime) as transaction:
        await transaction.session.execute(delete(Account).where(Account.id == family.caller.id))
    assert (await get_call_log(client, family))[0]["caller"] is None
