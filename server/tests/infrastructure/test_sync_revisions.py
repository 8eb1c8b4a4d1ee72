import pytest

from kinlight.realtime.emit import REVISION_EVENT
from kinlight.realtime.sync_queue import CURRENT_EVENT, SYNC_EVENT


@pytest.fixture
async def revision(family, connect_socket):
    """The revision of a tablet that has synced and then disconnected."""
    socket = await connect_socket(family.tablet.token)
    payload = await socket.wait_for_event(SYNC_EVENT)
    await socket.disconnect()
    return payload["revision"]


@pytest.fixture
def patch_settings(client, family):
    async def patch_settings(**fields):
        url = f"{family.url}/settings"
        return await client.patch(url, json=fields, headers=family.owner.headers)

    return patch_settings


async def test_unchanged_tablet_is_current(family, connect_socket, revision):
    socket = await connect_socket(family.tablet.token, revision=revision)

    assert await socket.wait_for_event(CURRENT_EVENT) == {}


async def test_change_while_disconnected_causes_a_sync(
    family, connect_socket, revision, patch_settings
):
    await patch_settings(volume=10)

    socket = await connect_socket(family.tablet.token, revision=revision)

    assert (await socket.wait_for_event(SYNC_EVENT))["revision"] != revision


async def test_refused_change_keeps_the_revision(family, connect_socket, revision, patch_settings):
    await patch_settings(home_message="Hello", home_message_ends_on="2020-01-01")

    socket = await connect_socket(family.tablet.token, revision=revision)

    assert await socket.wait_for_event(CURRENT_EVENT) == {}


async def test_changed_configuration_causes_a_sync(
    family, config, connect_socket, revision, monkeypatch
):
    monkeypatch.setattr(config, "classes_url", "https://classes.example.com")

    socket = await connect_socket(family.tablet.token, revision=revision)

    assert (await socket.wait_for_event(SYNC_EVENT))["revision"] != revision


async def test_changes_received_while_connected_keep_the_tablet_current(
    family, connect_socket, revision, patch_settings
):
    socket = await connect_socket(family.tablet.token, revision=revision)
    for volume in (10, 20):
        await patch_settings(volume=volume)
        change = await socket.wait_for_event(REVISION_EVENT, previous_revision=revision)
        revision = change["revision"]

    new_socket = await connect_socket(family.tablet.token, revision=revision)

    assert await new_socket.wait_for_event(CURRENT_EVENT) == {}


async def test_revision_follows_every_change_of_its_transaction(
    family, connect_socket, revision, patch_settings
):
    socket = await connect_socket(family.tablet.token, revision=revision)
    await socket.wait_for_event(CURRENT_EVENT)

    await patch_settings(temperature_unit="celsius")

    await socket.list_payloads(REVISION_EVENT)
    event_names = [name for name, _ in socket.events]
    assert event_names == ["resource:changed", "resource:changed", REVISION_EVENT]
