"""Builds media files in memory, and uploads them."""

from io import BytesIO
from random import Random

import av
from PIL import Image


def create_image(size=(64, 48), mode="RGB", color="red", image_format="JPEG", **save_options):
    return encode_image(Image.new(mode, size, color), image_format, **save_options)


def encode_image(image, image_format="JPEG", **save_options):
    file = BytesIO()
    image.save(file, image_format, **save_options)
    return file.getvalue()


def create_video(duration_s=2, codec="libx264", rotation=0, metadata=None, is_index_first=False):
    """A 64x48 MP4 of noise at one frame per second."""
    file = BytesIO()
    options = {"movflags": "frag_keyframe+empty_moov"} if is_index_first else {}
    with av.open(file, "w", format="mp4", options=options) as container:
        container.metadata.update(metadata or {})
        stream = container.add_stream(codec, rate=1, width=64, height=48, pix_fmt="yuv420p")
        if rotation:
            stream.set_display_rotation(rotation)
        for _ in range(duration_s):
            frame = av.VideoFrame.from_image(Image.effect_noise((64, 48), 60).convert("RGB"))
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return file.getvalue()


def create_audio(container_format="wav", codec="pcm_s16le", duration_s=1):
    """Noise, which no codec compresses, so that the file's size is proportional to its length."""
    file = BytesIO()
    with av.open(file, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=44100, layout="mono")
        frame = av.AudioFrame(format="s16", layout="mono", samples=44100 * duration_s)
        frame.planes[0].update(Random(0).randbytes(frame.planes[0].buffer_size))
        frame.sample_rate = 44100
        container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return file.getvalue()


async def post_file(client, family, content, actor=None, content_type="application/octet-stream"):
    return await client.post(
        "/media",
        data={"tablet_id": str(family.tablet.id)},
        files={"file": ("upload", content, content_type)},
        headers=(actor or family.owner).headers,
    )


async def upload_file(client, family, content=None, actor=None):
    """Upload `content`, by default a small JPEG, and return its media key."""
    response = await post_file(client, family, content or create_image(), actor)
    assert response.status_code == 201, response.text
    return response.json()["media_key"]


async def add_photo(client, family, actor=None, **fields):
    actor = actor or family.owner
    body = {"media_key": await upload_file(client, family, actor=actor), **fields}
    response = await client.post(f"{family.url}/photos", json=body, headers=actor.headers)
    assert response.status_code == 201, response.text
    return response.json()


def list_stored_files(config):
    return [path for path in config.media_directory.rglob("*") if path.is_file()]
