import asyncio

from kinlight.presence.jobs import mark_silent_tablets_offline
from kinlight.presence.writer import PresenceReport, PresenceWriter, apply_report
from kinlight.tablets.models import Tablet


async def test_heartbeat_stores_the_device_state(builder, family, connect_socket):
    device = await connect_socket(family.tablet.token)

    await device.call("heartbeat", {"battery_level": 41, "permissions": {"camera": "denied"}})

    [tablet] = await builder.list_rows(Tablet)
    assert (tablet.battery_level, tablet.camera_permission) == (41, "denied")


async def test_invalid_heartbeat_is_refused_with_its_field(family, connect_socket):
    device = await connect_socket(family.tablet.token)

    acknowledgement = await device.call("heartbeat", {"battery_level": 101})

    assert acknowledgement["fields"] == {"battery_level": "Use 100 or less."}


async def test_silent_tablet_is_announced_as_offline(clock, family, connect_socket, run_job):
    phone = await connect_socket(family.owner.token)
    clock.advance(seconds=75)

    await run_job(mark_silent_tablets_offline)

    assert await phone.list_payloads("resource:changed") == [
        {"resource": "tablets", "tablet_id": str(family.tablet.id)}
    ]


async def test_connecting_brings_a_tablet_online(client, builder, connect_socket):
    family = await builder.create_family(socket_id=None)

    await connect_socket(family.tablet.token)

    assert (await client.get(family.url, headers=family.owner.headers)).json()["is_online"]


async def test_disconnecting_takes_a_tablet_offline(client, family, connect_socket):
    device = await connect_socket(family.tablet.token)
    phone = await connect_socket(family.owner.token)

    await device.disconnect()

    await phone.wait_for_event("resource:changed", resource="tablets")
    assert not (await client.get(family.url, headers=family.owner.headers)).json()["is_online"]


def test_late_close_of_an_old_socket_leaves_the_tablet_online(clock):
    tablet = Tablet(socket_id="new", last_seen_at=clock.now())

    apply_report(tablet, PresenceReport("hash", "old", is_connected=False), clock.now())

    assert tablet.is_online(clock.now())


async def test_unchanged_heartbeat_emits_no_change(family, connect_socket):
    device = await connect_socket(family.tablet.token)
    await device.call("heartbeat", {"battery_level": 80})
    phone = await connect_socket(family.owner.token)

    await device.call("heartbeat", {"battery_level": 80})

    assert await phone.list_payloads("resource:changed") == []


async def test_simultaneous_reports_share_one_batch(builder, clock, runtime, executed_statements):
    owner = await builder.create_account()
    tablets = [await builder.create_tablet(owner) for _ in range(20)]
    writer = PresenceWriter(runtime)
    clock.advance(seconds=30)
    executed_statements.clear()

    await asyncio.gather(
        *(writer.write_report(PresenceReport(tablet.row.device_token, "id")) for tablet in tablets)
    )

    assert len(executed_statements) == 2


async def test_caller_sees_no_device_status(client, family):
    response = await client.get(family.url, headers=family.caller.headers)

    assert response.json()["device_status"] is None
