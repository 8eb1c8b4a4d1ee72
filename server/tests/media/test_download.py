from uuid import uuid4

import pytest

from tests.media.files import add_photo, create_image, create_video, post_file, upload_file


async def fetch_status(client, key, actor):
    return (await client.get(f"/media/{key}", headers=actor.headers)).status_code


async def test_range_request_returns_the_requested_bytes(client, family):
    url = f"/media/{await upload_file(client, family, create_video())}"
    content = (await client.get(url, headers=family.owner.headers)).content

    response = await client.get(url, headers=family.owner.headers | {"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, content[10:20])


async def test_range_beyond_the_file_is_refused(client, family):
    headers = family.owner.headers | {"Range": "bytes=99999999-"}

    response = await client.get(f"/media/{await upload_file(client, family)}", headers=headers)

    assert response.status_code == 416


@pytest.mark.parametrize("role", ["caller", "tablet"])
async def test_uploader_can_read_an_unattached_file(client, family, role):
    actor = getattr(family, role)
    key = await upload_file(client, family, actor=actor)

    assert await fetch_status(client, key, actor) == 200


@pytest.mark.parametrize("role", ["caregiver", "tablet"])
async def test_others_cannot_read_an_unattached_file(client, family, role):
    key = await upload_file(client, family)

    assert await fetch_status(client, key, getattr(family, role)) == 404


@pytest.mark.parametrize(
    ("role", "expected_status"), [("caregiver", 200), ("tablet", 200), ("caller", 404)]
)
async def test_photo_file_is_visible_to_those_who_see_the_photo(
    client, family, role, expected_status
):
    photo = await add_photo(client, family)

    assert await fetch_status(client, photo["media_key"], getattr(family, role)) == expected_status


@pytest.mark.parametrize("role", ["owner", "tablet"])
async def test_another_family_cannot_read_a_photo_file(client, family, builder, role):
    photo = await add_photo(client, family)
    other_family = await builder.create_family()

    assert await fetch_status(client, photo["media_key"], getattr(other_family, role)) == 404


async def test_download_requires_a_token(client, family):
    assert (await client.get(f"/media/{await upload_file(client, family)}")).status_code == 401


async def test_unknown_key_is_not_found(client, family):
    assert await fetch_status(client, "unknown", family.owner) == 404


async def test_another_family_cannot_upload_to_the_tablet(client, family, builder):
    outsider = await builder.create_account()

    assert (await post_file(client, family, create_image(), outsider)).status_code == 404


@pytest.mark.parametrize(
    ("role", "expected_status"), [("caregiver", 200), ("tablet", 200), ("caller", 404)]
)
async def test_message_file_is_visible_to_those_who_see_the_message(
    client, family, role, expected_status
):
    key = await upload_file(client, family)
    body = {"id": str(uuid4()), "kind": "photo", "media_key": key}
    await client.post(f"{family.url}/messages", json=body, headers=family.owner.headers)

    assert await fetch_status(client, key, getattr(family, role)) == expected_status
