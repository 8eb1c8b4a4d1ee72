import asyncio

import pytest

from kinlight.alerts.models import Alert
from tests.alerts.support import (
    acknowledge_newest_alert,
    deliver_notifications,
    fetch_alerts,
    list_subjects,
    store_alerts,
    store_resolution,
)


async def test_concurrent_raises_store_one_alert(runtime, builder, family):
    await asyncio.gather(*(store_alerts(runtime, family.tablet) for _ in range(3)))

    assert len(await builder.list_rows(Alert)) == 1


async def test_late_report_updates_the_text_without_another_mail(runtime, client, family, mailer):
    await store_alerts(runtime, family.tablet, title="Heart pill not confirmed")
    await deliver_notifications(runtime)

    await store_alerts(runtime, family.tablet, title="Heart pill missed")
    await deliver_notifications(runtime)

    assert (await fetch_alerts(client, family.owner))[0]["title"] == "Heart pill missed"
    assert len(list_subjects(mailer, family.owner)) == 1


async def test_new_cause_reopens_a_resolved_alert(runtime, client, family):
    await store_alerts(runtime, family.tablet)
    await store_resolution(runtime, family.tablet)

    await store_alerts(runtime, family.tablet, title="Eye drops missed", notify_again=True)

    assert len(await fetch_alerts(client, family.owner, is_open=True)) == 1


async def test_repeated_cause_does_not_reopen_an_acknowledged_alert(runtime, client, family):
    await store_alerts(runtime, family.tablet, notify_again=True)
    await acknowledge_newest_alert(client, family.owner)

    await store_alerts(runtime, family.tablet, notify_again=True)

    assert await fetch_alerts(client, family.owner, is_open=True) == []


async def test_first_resolution_stands(runtime, client, family):
    await store_alerts(runtime, family.tablet)
    await store_resolution(runtime, family.tablet, "First")

    await store_resolution(runtime, family.tablet, "Second")

    assert (await fetch_alerts(client, family.owner))[0]["resolution"] == "First"


@pytest.mark.parametrize("notify_again", [False, True])
async def test_statement_count_does_not_grow_with_the_batch(
    runtime, builder, family, executed_statements, notify_again
):
    tablets = [await builder.create_tablet(family.owner) for _ in range(20)]
    executed_statements.clear()
    await store_alerts(runtime, family.tablet)
    expected_count = len(executed_statements)
    executed_statements.clear()

    await store_alerts(runtime, *tablets, notify_again=notify_again)

    assert len(executed_statements) == expected_count


async def test_caregiver_is_told_live(runtime, family, connect_socket):
    socket = await connect_socket(family.caregiver.token)

    await store_alerts(runtime, family.tablet)

    change = await socket.wait_for_event("resource:changed", resource="alerts")
    assert change["tablet_id"] == str(family.tablet.id)


async def test_caller_is_not_told_live(runtime, family, connect_socket):
    socket = await connect_socket(family.caller.token)

    await store_alerts(runtime, family.tablet)

    assert await socket.list_payloads("resource:changed") == []
