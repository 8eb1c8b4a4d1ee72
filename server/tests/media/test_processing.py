from io import BytesIO

import av
import pytest
from PIL import ExifTags, Image, ImageCms

from tests.media.files import (
    create_audio,
    create_image,
    create_video,
    encode_image,
    post_file,
    upload_file,
)


@pytest.fixture
def store_file(client, family):
    """Upload a file and return the bytes that the server then serves."""

    async def store_file(content, suffix=""):
        key = await upload_file(client, family, content)
        return (await client.get(f"/media/{key}{suffix}", headers=family.owner.headers)).content

    return store_file


@pytest.fixture
def store_image(store_file):
    async def store_image(content, suffix=""):
        return Image.open(BytesIO(await store_file(content, suffix)))

    return store_image


async def test_50_megapixel_image_is_reduced_to_2048_px(store_image):
    assert (await store_image(create_image((8192, 6144)))).size == (2048, 1536)


async def test_small_image_is_not_enlarged(store_image):
    assert (await store_image(create_image((64, 48)))).size == (64, 48)


async def test_thumbnail_is_at_most_512_px(store_image):
    assert (await store_image(create_image((1000, 2000)), "/thumbnail")).size == (256, 512)


async def test_exif_orientation_is_applied_to_the_pixels(store_image):
    source = Image.new("RGB", (64, 48), "black")
    source.paste("white", (0, 0, 32, 48))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await store_image(encode_image(source, exif=exif))

    assert image.size == (48, 64)
    assert image.getpixel((24, 8)) == (255, 255, 255)


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
async def test_image_metadata_is_removed(store_file, suffix):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"

    content = await store_file(create_image(exif=exif, comment="private", xmp=b"private"), suffix)

    assert b"private" not in content


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("I;16", 32896, "PNG", (128, 128, 128)),
        ("L", 40, "JPEG", (40, 40, 40)),
        ("RGB", (0, 0, 255), "GIF", (0, 0, 255)),
        ("RGB", (0, 0, 255), "WEBP", (0, 0, 255)),
    ],
)
async def test_image_becomes_an_rgb_jpeg(store_image, mode, color, image_format, expected_color):
    image = await store_image(create_image(mode=mode, color=color, image_format=image_format))

    assert (image.format, image.mode) == ("JPEG", "RGB")
    assert image.getpixel((8, 8)) == pytest.approx(expected_color, abs=3)


async def test_color_profile_is_applied_to_the_pixels(store_image):
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped = srgb.replace(b"rXYZ", b"----").replace(b"bXYZ", b"rXYZ")
    red_blue_swapped = red_blue_swapped.replace(b"----", b"bXYZ")

    image = await store_image(create_image(color="red", icc_profile=red_blue_swapped))

    assert image.getpixel((8, 8)) == pytest.approx((0, 0, 255), abs=8)


async def test_invalid_color_profile_is_ignored(store_image):
    image = await store_image(create_image(color="red", icc_profile=b"invalid"))

    assert image.getpixel((8, 8)) == pytest.approx((255, 0, 0), abs=3)


async def test_video_of_60_seconds_is_accepted(client, family):
    response = await post_file(client, family, create_video(duration_s=60))

    assert (response.json()["kind"], response.json()["duration_s"]) == ("video", 60)


async def test_video_location_is_removed(store_file):
    content = await store_file(create_video(metadata={"location": "+42.3601-071.0589/"}))

    assert "location" not in av.open(BytesIO(content)).metadata


async def test_video_index_precedes_its_data(store_file):
    content = await store_file(create_video())

    assert content.index(b"moov") < content.index(b"mdat")


async def test_video_keeps_its_rotation(store_file):
    content = await store_file(create_video(rotation=-90))

    assert next(av.open(BytesIO(content)).decode(video=0)).rotation == -90


async def test_video_thumbnail_is_upright(store_image):
    assert (await store_image(create_video(rotation=-90), "/thumbnail")).size == (48, 64)


async def test_hevc_video_gets_the_tag_that_apple_players_require(store_file):
    assert b"hvc1" in await store_file(create_video(codec="libx265"))


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("wav", "pcm_s16le"), ("mp3", "libmp3lame"), ("ipod", "aac"), ("flac", "flac")],
)
async def test_audio_keeps_its_duration(store_file, container_format, codec):
    content = await store_file(create_audio(container_format, codec))

    assert av.open(BytesIO(content)).duration / av.time_base == pytest.approx(1, abs=0.1)
