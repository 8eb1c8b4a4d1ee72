"""Stores the part of an audio file that decodes, so that a truncated one plays to its cut."""

from collections.abc import Iterator
from pathlib import Path

import av
from av.audio.stream import AudioStream
from av.container import InputContainer

from kinlight.media.errors import CorruptMediaError
from kinlight.media.limits import MIN_AUDIO_DURATION_S
from kinlight.media.models import MediaKind
from kinlight.media.processing.formats import FileFormat
from kinlight.media.processing.result import ProcessedMedia
from kinlight.media.processing.streams import select_audio_stream, write_packets
from kinlight.media.storage import MediaFiles

CONTENT_TYPES = {
    FileFormat.MP4: "audio/mp4",
    FileFormat.MP3: "audio/mpeg",
    FileFormat.WAV: "audio/wav",
    FileFormat.FLAC: "audio/flac",
}
# RFC 9639, section 8.2: these 8 bytes end in the sample count, and the samples' MD5 follows them.
FLAC_SAMPLE_COUNT_OFFSET = 18
FLAC_SAMPLE_COUNT_BITS = 36
FLAC_UNKNOWN_MD5 = bytes(16)


def process_audio(
    container: InputContainer, file_format: FileFormat, output: MediaFiles
) -> ProcessedMedia:
    stream = select_audio_stream(container, file_format)
    sample_count = 0

    def iterate_decodable_packets() -> Iterator[av.Packet[AudioStream]]:
        nonlocal sample_count
        for packet in container.demux(stream):
            try:
                sample_count += sum(frame.samples for frame in stream.decode(packet))
            except av.InvalidDataError:
                continue
            yield packet

    write_packets([stream], iterate_decodable_packets(), file_format, output.content_path)
    if not sample_count or sample_count < MIN_AUDIO_DURATION_S * stream.codec_context.rate:
        raise CorruptMediaError
    if file_format is FileFormat.FLAC:
        write_flac_sample_count(output.content_path, sample_count)
    duration_s = sample_count / stream.codec_context.rate
    return ProcessedMedia(MediaKind.AUDIO, CONTENT_TYPES[file_format], duration_s=duration_s)


def write_flac_sample_count(path: Path, sample_count: int) -> None:
    """FFmpeg copies the source's header, from which players take the duration."""
    with path.open("r+b") as file:
        file.seek(FLAC_SAMPLE_COUNT_OFFSET)
        format_bits = int.from_bytes(file.read(8)) >> FLAC_SAMPLE_COUNT_BITS
        file.seek(FLAC_SAMPLE_COUNT_OFFSET)
        file.write((format_bits << FLAC_SAMPLE_COUNT_BITS | sample_count).to_bytes(8))
        file.write(FLAC_UNKNOWN_MD5)
