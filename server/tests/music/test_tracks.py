from uuid import uuid4

from kinlight.music import service
from kinlight.tablets.models import Tablet, Tier
from tests.media.files import create_audio, create_image, list_stored_files, upload_file


async def post_track(client, family, content=None, actor=None, **fields):
    actor = actor or family.owner
    media_key = await upload_file(client, family, content or create_audio(), actor)
    body = {"media_key": media_key, "title": "Moon River", **fields}
    return await client.post(f"{family.url}/tracks", json=body, headers=actor.headers)


async def fetch_titles(client, family):
    response = await client.get(f"{family.url}/tracks", headers=family.tablet.headers)
    return [track["title"] for track in response.json()]


async def test_tracks_are_listed_in_the_order_added(client, family, clock):
    for title in ("Second Hand Rose", "At Last"):
        clock.advance(seconds=1)
        await post_track(client, family, title=title)

    assert await fetch_titles(client, family) == ["Second Hand Rose", "At Last"]


async def test_tablet_can_download_a_track(client, family):
    track = (await post_track(client, family)).json()

    response = await client.get(f"/media/{track['media_key']}", headers=family.tablet.headers)

    assert (response.status_code, response.headers["content-type"]) == (200, "audio/wav")


async def test_repeated_creation_adds_one_track(client, family):
    track_id = str(uuid4())
    for _ in range(2):
        assert (await post_track(client, family, id=track_id)).status_code == 201

    assert await fetch_titles(client, family) == ["Moon River"]


async def test_adding_a_track_requires_plus(client, builder):
    family = await builder.create_family(tier=Tier.FREE)

    assert (await post_track(client, family)).json()["code"] == "upgrade_required"


async def test_caller_cannot_add_a_track(client, family):
    assert (await post_track(client, family, actor=family.caller)).status_code == 403


async def test_image_cannot_become_a_track(client, family):
    assert (await post_track(client, family, create_image())).json()["code"] == "media_not_found"


async def test_track_over_the_limit_is_refused(client, family, monkeypatch):
    monkeypatch.setattr(service, "MAX_TRACK_COUNT", 1)
    await post_track(client, family)

    assert (await post_track(client, family)).json()["code"] == "too_many_tracks"


async def test_track_can_be_renamed(client, family):
    url = f"{family.url}/tracks/{(await post_track(client, family)).json()['id']}"

    await client.patch(url, json={"title": "Our song"}, headers=family.caregiver.headers)

    assert await fetch_titles(client, family) == ["Our song"]


async def test_track_and_its_file_can_be_deleted_after_plus_ends(client, family, builder, config):
    track = (await post_track(client, family)).json()
    await builder.update_rows(Tablet, tier=Tier.FREE)

    await client.delete(f"{family.url}/tracks/{track['id']}", headers=family.owner.headers)

    assert (await fetch_titles(client, family), list_stored_files(config)) == ([], [])


async def test_track_of_another_family_cannot_be_deleted(client, family, builder):
    other_family = await builder.create_family()
    track = (await post_track(client, other_family)).json()

    url = f"{family.url}/tracks/{track['id']}"
    response = await client.delete(url, headers=family.owner.headers)

    assert response.status_code == 404
    assert await fetch_titles(client, other_family) == ["Moon River"]
