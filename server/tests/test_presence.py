from kinlight.presence.jobs import mark_silent_tablets_offline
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
