"""Writes to /dev/full fail with the kernel's own ENOSPC, inside Pillow and FFmpeg."""

from pathlib import Path

import pytest

from kinlight.media.models import Media
from kinlight.media.storage import MediaFiles
from tests.media.files import create_audio, create_image, create_video, post_file

FULL_DEVICE = Path("/dev/full")

pytestmark = pytest.mark.skipif(not FULL_DEVICE.exists(), reason="needs /dev/full")


@pytest.mark.parametrize("create_file", [create_image, create_video, create_audio])
async def test_upload_to_a_full_disk_is_refused_and_leaves_nothing(
    client, family, builder, config, tmp_path, monkeypatch, create_file
):
    link_path = tmp_path / "content"
    link_path.symlink_to(FULL_DEVICE)
    monkeypatch.setattr(MediaFiles, "content_path", link_path)

    response = await post_file(client, family, create_file())

    assert (response.status_code, response.json()["code"]) == (507, "server_storage_full")
    assert list(config.media_directory.glob("*/*")) == []
    assert await builder.list_rows(Media) == []
