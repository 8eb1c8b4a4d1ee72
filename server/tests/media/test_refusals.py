import errno
import os
from uuid import uuid4

import pytest
from PIL import Image

from kinlight.media.limits import BYTES_PER_MB
from kinlight.media.models import Media
from tests.media.files import (
    create_audio,
    create_image,
    create_video,
    encode_image,
    list_stored_files,
    post_file,
    upload_file,
)

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


@pytest.fixture
def config_overrides():
    return {"media_quota_mb": 1}


def create_noise_image(size=(400, 300), image_format="JPEG"):
    return encode_image(Image.effect_noise(size, 80), image_format)


def truncate_file(content):
    return content[: len(content) * 2 // 3]


REFUSED_FILES = {
    "empty": (bytes, 415, "file_unsupported"),
    "text": (lambda: b"Dear Ruth,", 415, "file_unsupported"),
    "svg": (lambda: b'<svg xmlns="http://www.w3.org/2000/svg"/>', 415, "file_unsupported"),
    "heic": (lambda: b"\0\0\0\x18ftypheic" + bytes(64), 415, "file_unsupported"),
    "unplayable codec": (lambda: create_video(codec="mpeg4"), 415, "file_unsupported"),
    "truncated jpeg": (lambda: truncate_file(create_noise_image()), 422, "file_unreadable"),
    "truncated png": (
        lambda: truncate_file(create_noise_image(image_format="PNG")),
        422,
        "file_unreadable",
    ),
    "video without index": (lambda: truncate_file(create_video(10)), 422, "file_unreadable"),
    "video without its end": (
        lambda: truncate_file(create_video(10, is_index_first=True)),
        422,
        "file_unreadable",
    ),
    "audio tag only": (lambda: b"ID3" + bytes(200), 422, "file_unreadable"),
    "61 second video": (lambda: create_video(61), 422, "video_too_long"),
    "81 megapixels": (lambda: create_image((9000, 9000), "1", 0, "PNG"), 413, "image_too_large"),
    "over 50 MB": (lambda: bytes(50 * BYTES_PER_MB + 1), 413, "file_too_large"),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
async def test_bad_file_is_refused_and_leaves_nothing(client, family, builder, config, name):
    create_content, expected_status, expected_code = REFUSED_FILES[name]

    response = await post_file(client, family, create_content())

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert list_stored_files(config) == []
    assert await builder.list_rows(Media) == []


async def test_audio_labelled_as_an_image_is_refused(client, family, config):
    response = await post_file(client, family, create_audio(), content_type="image/jpeg")

    assert response.status_code == 415
    assert list_stored_files(config) == []


async def test_png_labelled_as_jpeg_is_accepted(client, family):
    content = create_image(image_format="PNG")

    assert (await post_file(client, family, content, content_type="image/jpeg")).status_code == 201


async def test_reading_stops_at_the_size_limit(client, family):
    sent_sizes_mb = []

    async def stream_body():
        yield FILE_PART_HEADER
        for size_mb in range(1, 200):
            sent_sizes_mb.append(size_mb)
            yield bytes(BYTES_PER_MB)

    headers = family.owner.headers | MULTIPART_HEADERS
    response = await client.post("/media", content=stream_body(), headers=headers)

    assert (response.status_code, sent_sizes_mb[-1]) == (413, 51)


async def test_body_is_not_read_without_a_valid_token(client):
    read_chunks = []

    async def stream_body():
        read_chunks.append(FILE_PART_HEADER)
        yield FILE_PART_HEADER

    headers = {"Authorization": "Bearer unknown"} | MULTIPART_HEADERS
    response = await client.post("/media", content=stream_body(), headers=headers)

    assert (response.status_code, read_chunks) == (401, [])


async def test_interrupted_upload_leaves_nothing(app, family, builder, config):
    body = FILE_PART_HEADER + bytes(2 * BYTES_PER_MB)
    events = [
        {"type": "http.request", "body": body, "more_body": True},
        {"type": "http.disconnect"},
    ]
    headers = family.owner.headers | MULTIPART_HEADERS
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/media",
        "query_string": b"",
        "headers": [(name.lower().encode(), value.encode()) for name, value in headers.items()],
    }
    sent_events = []

    async def receive_event():
        return events.pop(0)

    async def send_event(event):
        sent_events.append(event)

    await app(scope, receive_event, send_event)

    assert sent_events[0]["status"] == 400
    assert (list_stored_files(config), await builder.list_rows(Media)) == ([], [])


async def test_full_disk_is_reported_and_keeps_earlier_files(
    client, family, builder, config, monkeypatch
):
    await upload_file(client, family)
    expected_files = list_stored_files(config)

    def raise_disk_full(descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", raise_disk_full)
    response = await post_file(client, family, create_image())

    assert (response.status_code, response.json()["code"]) == (507, "server_storage_full")
    assert list_stored_files(config) == expected_files
    assert len(await builder.list_rows(Media)) == 1


async def test_upload_over_the_quota_is_refused(client, family, config):
    content = create_noise_image((1100, 1000))
    await upload_file(client, family, content)
    expected_files = list_stored_files(config)

    response = await post_file(client, family, content)

    assert (response.status_code, response.json()["code"]) == (413, "media_quota_exceeded")
    assert list_stored_files(config) == expected_files


async def test_usage_reports_the_stored_bytes_and_the_quota(client, family):
    size_bytes = (await post_file(client, family, create_image())).json()["size_bytes"]

    response = await client.get(f"{family.url}/media-usage", headers=family.owner.headers)

    assert response.json() == {"used_bytes": size_bytes, "quota_bytes": BYTES_PER_MB}


@pytest.mark.parametrize(
    ("fields", "expected_field"), [({}, "tablet_id"), ({"tablet_id": str(uuid4())}, "file")]
)
async def test_missing_form_field_is_named(client, family, fields, expected_field):
    response = await client.post("/media", data=fields, headers=family.owner.headers)

    assert list(response.json()["fields"]) == [expected_field]


async def test_malformed_multipart_body_is_refused(client, family):
    headers = family.owner.headers | MULTIPART_HEADERS

    assert (await client.post("/media", content=b"no parts", headers=headers)).status_code == 400
