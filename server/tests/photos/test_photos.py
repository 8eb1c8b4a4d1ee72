import asyncio
from uuid import uuid4

import pytest

from kinlight.photos import service
from kinlight.tablets.models import Tier
from tests.media.files import add_photo, create_video, list_stored_files, upload_file


@pytest.fixture
def post_photo(client, family):
    async def post_photo(**body):
        return await client.post(f"{family.url}/photos", json=body, headers=family.owner.headers)

    return post_photo


@pytest.fixture
def patch_photo(client, family):
    async def patch_photo(photo, **body):
        url = f"{family.url}/photos/{photo['id']}"
        return await client.patch(url, json=body, headers=family.owner.headers)

    return patch_photo


@pytest.fixture
def delete_photos(client, family):
    async def delete_photos(*photos, actor=family.owner):
        body = {"photo_ids": [photo["id"] for photo in photos]}
        return await client.post(f"{family.url}/photos/delete", json=body, headers=actor.headers)

    return delete_photos


@pytest.fixture
async def photos(client, family, clock):
    """Four photos, by caption. Their order is "abcd", and "a" is the newest."""
    photos = {}
    for caption in "dcba":
        clock.advance(seconds=1)
        photos[caption] = await add_photo(client, family, caption=caption)
    return photos


async def fetch_photos(client, family, suffix=""):
    return (await client.get(f"{family.url}/photos{suffix}", headers=family.tablet.headers)).json()


async def fetch_captions(client, family, suffix=""):
    page = await fetch_photos(client, family, suffix)
    return "".join(photo["caption"] for photo in page["items"])


async def test_new_photo_goes_first(client, family, photos):
    assert await fetch_captions(client, family) == "abcd"


async def test_cursor_continues_after_the_previous_page(client, family, photos):
    cursor = (await fetch_photos(client, family, "?limit=2"))["next_cursor"]

    page = await fetch_photos(client, family, f"?limit=2&cursor={cursor}")

    assert page == {"items": [photos["c"], photos["d"]], "next_cursor": None, "total_count": 4}


async def test_recent_photos_are_the_newest_in_slideshow_order(
    client, family, photos, patch_photo, monkeypatch
):
    monkeypatch.setattr(service, "RECENT_PHOTO_COUNT", 2)
    await patch_photo(photos["a"], position=photos["d"]["position"])

    assert await fetch_captions(client, family, "/recent") == "ba"


@pytest.mark.parametrize(
    ("moved", "destination", "expected_order"),
    [("a", "c", "bcad"), ("d", "a", "dabc"), ("b", "b", "abcd")],
)
async def test_moved_photo_takes_the_position_of_its_destination(
    client, family, photos, patch_photo, moved, destination, expected_order
):
    await patch_photo(photos[moved], position=photos[destination]["position"])

    assert await fetch_captions(client, family) == expected_order


async def test_repeating_a_move_changes_nothing(client, family, photos, patch_photo):
    for _ in range(2):
        await patch_photo(photos["a"], position=photos["c"]["position"])

    assert await fetch_captions(client, family) == "bcad"


async def test_position_beyond_the_start_is_clamped(photos, patch_photo):
    response = await patch_photo(photos["d"], position=-(2**31))

    assert response.json()["position"] == photos["a"]["position"]


async def test_concurrent_additions_get_distinct_positions(client, family):
    photos = await asyncio.gather(*(add_photo(client, family) for _ in range(4)))

    assert len({photo["position"] for photo in photos}) == 4


async def test_repeated_creation_adds_one_photo(client, family, post_photo):
    body = {"id": str(uuid4()), "media_key": await upload_file(client, family)}

    responses = await asyncio.gather(post_photo(**body), post_photo(**body))

    assert responses[0].json() == responses[1].json()
    assert (await fetch_photos(client, family))["total_count"] == 1


async def test_free_tablet_accepts_photos(client, builder):
    family = await builder.create_family(tier=Tier.FREE)

    await add_photo(client, family, caption="a")

    assert await fetch_captions(client, family) == "a"


async def test_video_cannot_become_a_photo(client, family, post_photo):
    response = await post_photo(media_key=await upload_file(client, family, create_video()))

    assert response.json()["code"] == "media_not_found"


async def test_upload_of_another_member_cannot_be_attached(client, family, post_photo):
    response = await post_photo(media_key=await upload_file(client, family, actor=family.caller))

    assert response.json()["code"] == "media_not_found"


async def test_caption_is_trimmed_to_one_line(photos, patch_photo):
    response = await patch_photo(photos["a"], caption=" Sam,\n your grandson ")

    assert response.json()["caption"] == "Sam, your grandson"


async def test_caption_over_100_characters_is_refused(photos, patch_photo):
    response = await patch_photo(photos["a"], caption="a" * 101)

    assert response.json()["fields"] == {"caption": "Use 100 characters or fewer."}


async def test_deletion_removes_the_files(config, photos, delete_photos):
    await delete_photos(photos["a"], photos["b"], photos["d"])

    assert {path.parent.name for path in list_stored_files(config)} == {photos["c"]["media_key"]}


async def test_deletion_keeps_a_file_that_another_photo_uses(
    client, family, post_photo, delete_photos
):
    photo = await add_photo(client, family)
    await post_photo(media_key=photo["media_key"])

    await delete_photos(photo)

    response = await client.get(f"/media/{photo['media_key']}", headers=family.tablet.headers)
    assert response.status_code == 200


async def test_photo_of_another_family_cannot_be_deleted(client, builder, delete_photos):
    other_family = await builder.create_family()

    await delete_photos(await add_photo(client, other_family, caption="a"))

    assert await fetch_captions(client, other_family) == "a"


async def test_photo_of_another_family_cannot_be_edited(client, builder, patch_photo):
    photo = await add_photo(client, await builder.create_family())

    assert (await patch_photo(photo, caption="a")).status_code == 404


@pytest.mark.parametrize("role", ["caller", "tablet"])
async def test_only_caregivers_delete_photos(family, photos, delete_photos, role):
    assert (await delete_photos(photos["a"], actor=getattr(family, role))).status_code == 403


async def test_tablet_is_told_of_a_new_photo(client, family, connect_socket):
    socket = await connect_socket(family.tablet.token)

    await add_photo(client, family)

    event = await socket.wait_for_event("resource:changed", resource="photos")
    assert event["tablet_id"] == str(family.tablet.id)
