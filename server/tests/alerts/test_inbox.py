import asyncio
from uuid import uuid4

from kinlight.alerts.models import AlertKind
from kinlight.tablets.models import MemberRole, TabletMember
from tests.alerts.support import (
    acknowledge_newest_alert,
    deliver_notifications,
    fetch_alerts,
    store_alerts,
)


async def send_test_alert(client, family, account, request_id):
    body = {"id": str(request_id)}
    return await client.post(f"{family.url}/test-alerts", headers=account.headers, json=body)


async def test_caller_sees_no_health_alert(runtime, client, family):
    await store_alerts(runtime, family.tablet)

    assert await fetch_alerts(client, family.caller) == []


async def test_demoted_caregiver_no_longer_sees_alerts(runtime, client, builder, family):
    await store_alerts(runtime, family.tablet)

    is_caregiver = TabletMember.account_id == family.caregiver.id
    await builder.update_rows(TabletMember, is_caregiver, role=MemberRole.CALLER)

    assert await fetch_alerts(client, family.caregiver) == []


async def test_tablet_id_restricts_the_list_to_one_tablet(runtime, client, builder, family):
    await store_alerts(runtime, family.tablet, await builder.create_tablet(family.owner))

    alerts = await fetch_alerts(client, family.owner, tablet_id=str(family.tablet.id))

    assert [alert["tablet_id"] for alert in alerts] == [str(family.tablet.id)]


async def test_tablet_id_of_another_family_lists_nothing(runtime, client, builder, family):
    stranger = (await builder.create_family()).owner
    await store_alerts(runtime, family.tablet)

    assert await fetch_alerts(client, stranger, tablet_id=str(family.tablet.id)) == []


async def test_other_family_cannot_acknowledge(runtime, client, builder, family):
    stranger = (await builder.create_family()).owner
    await store_alerts(runtime, family.tablet)
    [alert] = await fetch_alerts(client, family.owner)

    response = await client.post(f"/alerts/{alert['id']}/acknowledgement", headers=stranger.headers)

    assert response.status_code == 404


async def test_other_caregivers_see_who_acknowledged(runtime, client, family):
    await store_alerts(runtime, family.tablet)

    await acknowledge_newest_alert(client, family.caregiver)

    [alert] = await fetch_alerts(client, family.owner, is_open=False)
    assert alert["acknowledged_by_name"] == "Marcus"


async def test_concurrent_acknowledgements_agree_on_one_name(runtime, client, family):
    await store_alerts(runtime, family.tablet)

    alerts = await asyncio.gather(
        acknowledge_newest_alert(client, family.owner),
        acknowledge_newest_alert(client, family.caregiver),
    )

    assert {alert["acknowledged_by_name"] for alert in alerts} in ({"Dana"}, {"Marcus"})


async def test_alerts_are_paged_newest_first(runtime, client, family, clock):
    for title in ("First", "Second", "Third"):
        clock.advance(minutes=1)
        await store_alerts(runtime, family.tablet, key=title, title=title)
    page = (await client.get("/alerts?limit=2", headers=family.owner.headers)).json()

    next_alerts = await fetch_alerts(client, family.owner, cursor=page["next_cursor"])

    assert [alert["title"] for alert in page["items"] + next_alerts] == ["Third", "Second", "First"]


async def test_summary_ranks_help_above_a_newer_alert(runtime, client, family, clock):
    await store_alerts(runtime, family.tablet, kind=AlertKind.HELP)
    clock.advance(minutes=1)
    await store_alerts(runtime, family.tablet)

    summary = (await client.get("/alerts/summary", headers=family.owner.headers)).json()

    assert summary["open_count"] == 2
    assert [alert["kind"] for alert in summary["top_alerts"]] == ["help"]


async def test_summary_leaves_out_acknowledged_alerts(runtime, client, family):
    await store_alerts(runtime, family.tablet)
    await acknowledge_newest_alert(client, family.caregiver)

    response = await client.get("/alerts/summary", headers=family.owner.headers)

    assert response.json() == {"open_count": 0, "top_alerts": []}


async def test_retried_test_alert_mails_only_its_sender_once(runtime, client, family, mailer):
    request_id = uuid4()
    await send_test_alert(client, family, family.caregiver, request_id)
    await send_test_alert(client, family, family.caregiver, request_id)

    await deliver_notifications(runtime)

    assert [mail.to for mail in mailer.sent] == [family.caregiver.row.email]


async def test_test_alerts_are_rate_limited(client, family):
    responses = [await send_test_alert(client, family, family.owner, uuid4()) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]
