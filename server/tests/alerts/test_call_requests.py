import pytest

from kinlight.alerts.call_requests import raise_call_request_alert, resolve_call_request_alerts
from kinlight.transaction import open_transaction
from tests.alerts.support import deliver_notifications, fetch_alerts


@pytest.fixture
def request_call(runtime, family):
    async def request_call():
        async with open_transaction(runtime) as transaction:
            await raise_call_request_alert(transaction, family.tablet.row, family.caller.id)
        await deliver_notifications(runtime)

    return request_call


async def test_only_the_requested_caller_is_mailed(request_call, family, mailer):
    await request_call()

    assert [mail.to for mail in mailer.sent] == [family.caller.row.email]


async def test_only_the_requested_caller_sees_it(request_call, client, family):
    await request_call()

    assert len(await fetch_alerts(client, family.caller)) == 1
    assert await fetch_alerts(client, family.owner) == []


@pytest.mark.parametrize(("minutes", "expected_count"), [(29, 1), (30, 2)])
async def test_repeats_within_30_minutes_merge(
    request_call, mailer, clock, minutes, expected_count
):
    await request_call()
    clock.advance(minutes=minutes)

    await request_call()

    assert len(mailer.sent) == expected_count


async def test_connected_call_closes_the_request(request_call, runtime, client, family):
    await request_call()

    async with open_transaction(runtime) as transaction:
        await resolve_call_request_alerts(transaction, family.tablet.id, family.caller.id)

    assert await fetch_alerts(client, family.caller, is_open=True) == []
