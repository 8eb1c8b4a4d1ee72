"""Identifies a file from its first bytes, so that no decoder sees a format we do not accept."""

import re
from enum import StrEnum
from typing import BinaryIO

from kinlight.media.errors import UnsupportedMediaError

HEADER_SIZE = 16


class FileFormat(StrEnum):
    """Apart from IMAGE, each value is the name of an FFmpeg demuxer."""

    IMAGE = "image"
    MP4 = "mp4"
    MP3 = "mp3"
    WAV = "wav"
    FLAC = "flac"


SIGNATURES = {
    FileFormat.IMAGE: rb"\xff\xd8\xff|\x89PNG|GIF8|RIFF....WEBP",
    # HEIC and AVIF images share the container of MP4 and differ only in the brand.
    FileFormat.MP4: rb"....(ftyp(?!hei|hev|mif1|msf1|avi)|moov|wide|mdat)",
    FileFormat.MP3: rb"ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb]",
    FileFormat.WAV: rb"RIFF....WAVE",
    FileFormat.FLAC: rb"fLaC",
}


def detect_format(source: BinaryIO) -> FileFormat:
    source.seek(0)
    header = source.read(HEADER_SIZE)
    source.seek(0)
    for file_format, signature in SIGNATURES.items():
        if re.match(signature, header, re.DOTALL):
            return file_format
    raise UnsupportedMediaError
