"""Copies streams into a new container, without re-encoding them."""

from collections.abc import Iterable
from pathlib import Path
from typing import Any

import av
from av.audio.stream import AudioStream
from av.container import InputContainer
from av.video.stream import VideoStream

from kinlight.media.errors import UnsupportedMediaError
from kinlight.media.processing.formats import FileFormat

# The codecs that both iPadOS and Android can play.
AUDIO_CODEC_NAMES = {
    FileFormat.MP4: ("aac",),
    FileFormat.MP3: ("mp3",),
    FileFormat.WAV: ("pcm_u8", "pcm_s16le", "pcm_s24le"),
    FileFormat.FLAC: ("flac",),
}


def get_codec_name(stream: VideoStream | AudioStream) -> str | None:
    return stream.codec_context.codec.canonical_name if stream.codec_context else None


def select_audio_stream(container: InputContainer, file_format: FileFormat) -> AudioStream:
    for stream in container.streams.audio:
        if get_codec_name(stream) in AUDIO_CODEC_NAMES[file_format]:
            return stream
    raise UnsupportedMediaError


def write_packets(
    streams: list[VideoStream | AudioStream],
    packets: Iterable[av.Packet[Any]],
    file_format: FileFormat,
    output_path: Path,
) -> None:
    """Drop tags and data tracks (GPS), and put the MP4 index first so playback starts early."""
    options = {"movflags": "+faststart"} if file_format is FileFormat.MP4 else {}
    with av.open(output_path, "w", format=file_format, options=options) as output:
        output_streams = {}
        for stream in streams:
            output_stream = output.add_stream_from_template(stream)
            if get_codec_name(stream) == "hevc":
                # Apple's players refuse FFmpeg's default tag, hev1.
                output_stream.codec_context.codec_tag = "hvc1"
            output_streams[stream.index] = output_stream
        for packet in packets:
            if packet.size > 0 and packet.stream is not None:
                packet.stream = output_streams[packet.stream.index]
                output.mux(packet)
