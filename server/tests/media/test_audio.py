from io import BytesIO

import av
import pytest

from tests.media.files import create_audio, post_file

FORMATS = [("mp3", "mp3"), ("wav", "pcm_s16le"), ("flac", "flac")]


def cut_in_half(content):
    return content[: len(content) // 2]


@pytest.mark.parametrize(("container_format", "codec"), FORMATS)
async def test_truncated_file_reports_the_duration_that_remains(
    client, family, container_format, codec
):
    content = cut_in_half(create_audio(container_format, codec, duration_s=6))

    response = await post_file(client, family, content)

    assert response.json()["duration_s"] == pytest.approx(3, abs=0.2)


@pytest.mark.parametrize(("container_format", "codec"), FORMATS)
async def test_truncated_file_is_stored_to_play_as_long_as_its_header_says(
    client, family, container_format, codec
):
    content = cut_in_half(create_audio(container_format, codec, duration_s=6))
    key = (await post_file(client, family, content)).json()["media_key"]

    response = await client.get(f"/media/{key}", headers=family.owner.headers)

    with av.open(BytesIO(response.content)) as container:
        decoded_s = sum(frame.samples / frame.rate for frame in container.decode(audio=0))
        assert container.duration / av.time_base == pytest.approx(decoded_s, abs=0.1)


@pytest.mark.parametrize(("container_format", "codec"), FORMATS)
async def test_file_cut_off_at_its_start_is_refused(client, family, container_format, codec):
    content = create_audio(container_format, codec, duration_s=6)

    response = await post_file(client, family, content[: len(content) // 25])

    assert response.json()["code"] == "file_unreadable"


async def test_flac_behind_an_id3_tag_is_accepted(client, family):
    id3_tag = b"ID3\3\0\0" + bytes([0, 0, 1, 2]) + bytes(130)

    response = await post_file(client, family, id3_tag + create_audio("flac", "flac"))

    assert response.json()["duration_s"] == 1
