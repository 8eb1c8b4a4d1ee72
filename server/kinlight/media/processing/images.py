from contextlib import suppress
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps

from kinlight.media.errors import CorruptMediaError, ImageTooLargeError
from kinlight.media.limits import MAX_IMAGE_EDGE_PX, MAX_IMAGE_MEGAPIXELS, THUMBNAIL_EDGE_PX
from kinlight.media.models import MediaKind
from kinlight.media.processing.result import ProcessedMedia
from kinlight.media.storage import MediaFiles

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
JPEG_QUALITY = 85


def process_image(file: BinaryIO, output: MediaFiles) -> ProcessedMedia:
    """Write an upright sRGB JPEG without metadata, and its thumbnail."""
    image = decode_image(file)
    save_jpeg(image, output.content_path)
    save_thumbnail(image, output.thumbnail_path)
    return ProcessedMedia(MediaKind.IMAGE, "image/jpeg", image.width, image.height)


def save_thumbnail(image: Image.Image, output_path: Path) -> None:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX), Image.Resampling.LANCZOS)
    save_jpeg(thumbnail, output_path)


def decode_image(file: BinaryIO) -> Image.Image:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
                raise ImageTooLargeError
            icc_profile = source.info.get("icc_profile")
            # A JPEG decodes directly at 1/2, 1/4 or 1/8 scale, which bounds time and memory.
            scale = min(1, MAX_IMAGE_EDGE_PX / max(source.size))
            source.draft(None, (int(source.width * scale) or 1, int(source.height * scale) or 1))
            ImageOps.exif_transpose(source, in_place=True)
            image = flatten_image(source)
            image.thumbnail((MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX), Image.Resampling.LANCZOS)
            return convert_to_srgb(image, icc_profile)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise CorruptMediaError from error


def flatten_image(image: Image.Image) -> Image.Image:
    """Return an opaque 8-bit image in mode RGB, CMYK or L."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        overlay = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(overlay, mask=overlay)
        return background
    return image if image.mode in ("RGB", "CMYK", "L") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Apply the embedded profile, since the output has none. An invalid profile is ignored."""
    if icc_profile:
        with suppress(ImageCms.PyCMSError, OSError):
            source_profile = ImageCms.ImageCmsProfile(BytesIO(icc_profile))
            srgb_profile = ImageCms.createProfile("sRGB")
            converted = ImageCms.profileToProfile(
                image, source_profile, srgb_profile, outputMode="RGB"
            )
            image = converted or image
    return image.convert("RGB")


def save_jpeg(image: Image.Image, output_path: Path) -> None:
    # Pillow copies the comment from `info` into its output.
    image.info.clear()
    image.save(output_path, "JPEG", quality=JPEG_QUALITY, optimize=True)
