import pytest


@pytest.fixture
async def scenario(create_scenario):
    return await create_scenario()


async def fetch_statuses(client, scenario, actor):
    media_key = await scenario.fill_placeholders("{photo_key}")
    urls = [f"{scenario.family.url}/settings", f"/media/{media_key}"]
    return [(await client.get(url, headers=actor.headers)).status_code for url in urls]


async def remove_caregiver(scenario):
    family = scenario.family
    await scenario.send_request(family.owner, "DELETE", f"/contacts/{family.caregiver.id}")


async def test_removed_member_loses_http_and_media_access(client, scenario):
    assert await fetch_statuses(client, scenario, scenario.family.caregiver) == [200, 200]

    await remove_caregiver(scenario)

    assert await fetch_statuses(client, scenario, scenario.family.caregiver) == [404, 404]


async def test_removed_member_loses_their_own_uploads(client, scenario):
    scenario.set_uploader(scenario.family.caregiver)
    url = f"/media/{await scenario.fill_placeholders('{image_key}')}"

    await remove_caregiver(scenario)

    assert (await client.get(url, headers=scenario.family.caregiver.headers)).status_code == 404


async def test_removed_member_is_told_and_then_hears_nothing(scenario, connect_socket):
    socket = await connect_socket(scenario.family.caregiver.token)
    await remove_caregiver(scenario)
    await socket.wait_for_event("resource:changed", resource="tablets")
    await socket.list_payloads("resource:changed")
    socket.events.clear()

    await scenario.fill_placeholders(["{reminder_id}", "{alert_id}", "{message_id}"])

    assert await socket.list_payloads("resource:changed") == []


async def test_removed_member_cannot_ring_on_an_open_socket(scenario, connect_socket):
    socket = await connect_socket(scenario.family.caregiver.token)
    ring = await scenario.fill_placeholders({"call_id": "{new_id}", "tablet_id": "{tablet_id}"})

    await remove_caregiver(scenario)

    assert (await socket.call("call:ring", ring))["code"] == "not_found"


async def test_unlinked_tablet_loses_http_and_media_access(client, scenario):
    assert await fetch_statuses(client, scenario, scenario.family.tablet) == [200, 200]

    await scenario.send_request(scenario.family.owner, "DELETE", "/device")

    assert await fetch_statuses(client, scenario, scenario.family.tablet) == [401, 401]


async def test_unlinked_tablets_socket_is_closed(scenario, connect_socket):
    socket = await connect_socket(scenario.family.tablet.token)

    await scenario.send_request(scenario.family.owner, "DELETE", "/device")

    await socket.wait_for_event("session:revoked")
    assert await socket.wait_for_event("disconnect") == {"reason": "server disconnect"}
