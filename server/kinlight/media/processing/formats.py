"""Identifies a file from its first bytes, so that no decoder sees a format we do not accept."""

import re
from enum import StrEnum
from typing import BinaryIO

from kinlight.media.errors import UnsupportedMediaError

HEADER_SIZE = 16
ID3_HEADER_SIZE = 10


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
    FileFormat.MP3: rb"\xff[\xe2\xe3\xf2\xf3\xfa\xfb]",
    FileFormat.WAV: rb"RIFF....WAVE",
    FileFormat.FLAC: rb"fLaC",
}


def read_header(source: BinaryIO, offset: int) -> bytes:
    source.seek(offset)
    header = source.read(HEADER_SIZE)
    source.seek(0)
    return header


def get_id3_tag_size(header: bytes) -> int:
    """The last four bytes of an ID3v2 header give the size of the rest, in seven bits each."""
    size_bytes = reversed(header[ID3_HEADER_SIZE - 4 : ID3_HEADER_SIZE])
    return ID3_HEADER_SIZE + sum(byte << 7 * index for index, byte in enumerate(size_bytes))


def detect_format(source: BinaryIO) -> FileFormat:
    header = read_header(source, 0)
    # Some CD rippers put MP3's tag in front of FLAC too.
    if header.startswith(b"ID3"):
        is_flac = re.match(
            SIGNATURES[FileFormat.FLAC], read_header(source, get_id3_tag_size(header))
        )
        return FileFormat.FLAC if is_flac else FileFormat.MP3
    for file_format, signature in SIGNATURES.items():
        if re.match(signature, header, re.DOTALL):
            return file_format
    raise UnsupportedMediaError
