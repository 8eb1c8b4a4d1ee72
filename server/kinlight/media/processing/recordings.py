"""Video and audio. Streams are copied into a new container, never re-encoded."""

from pathlib import Path
from typing import BinaryIO, NamedTuple

import av
from av.audio.stream import AudioStream
from av.container import InputContainer
from av.stream import Disposition
from av.video.stream import VideoStream

from kinlight.media.errors import CorruptMediaError, UnsupportedMediaError, VideoTooLongError
from kinlight.media.limits import MAX_VIDEO_DURATION_S, VIDEO_DURATION_TOLERANCE_S
from kinlight.media.models import MediaKind
from kinlight.media.processing.formats import FileFormat
from kinlight.media.processing.images import save_thumbnail
from kinlight.media.processing.result import ProcessedMedia
from kinlight.media.storage import MediaFiles, is_disk_full


class AudioFormat(NamedTuple):
    content_type: str
    codec_names: tuple[str, ...]


# The codecs that both iPadOS and Android can play.
VIDEO_CODEC_NAMES = ("h264", "hevc")
AUDIO_FORMATS = {
    FileFormat.MP4: AudioFormat("audio/mp4", ("aac",)),
    FileFormat.MP3: AudioFormat("audio/mpeg", ("mp3",)),
    FileFormat.WAV: AudioFormat("audio/wav", ("pcm_u8", "pcm_s16le", "pcm_s24le")),
    FileFormat.FLAC: AudioFormat("audio/flac", ("flac",)),
}


def process_recording(
    file: BinaryIO, file_format: FileFormat, output: MediaFiles
) -> ProcessedMedia:
    try:
        with av.open(file, "r", format=file_format) as container:
            if not container.duration:
                raise CorruptMediaError
            duration_s = container.duration / av.time_base
            video_streams = [
                stream
                for stream in container.streams.video
                if Disposition.attached_pic not in stream.disposition
            ]
            if video_streams:
                return process_video(container, video_streams[0], duration_s, output)
            return process_audio(container, file_format, duration_s, output)
    except av.FFmpegError as error:
        if is_disk_full(error):
            raise
        raise CorruptMediaError from error


def process_video(
    container: InputContainer, stream: VideoStream, duration_s: float, output: MediaFiles
) -> ProcessedMedia:
    if duration_s > MAX_VIDEO_DURATION_S + VIDEO_DURATION_TOLERANCE_S:
        raise VideoTooLongError(duration_s)
    if get_codec_name(stream) not in VIDEO_CODEC_NAMES:
        raise UnsupportedMediaError
    streams: list[VideoStream | AudioStream] = [stream]
    if container.streams.audio:
        streams.append(select_audio_stream(container, FileFormat.MP4))
    copy_streams(container, streams, FileFormat.MP4, output.content_path)
    width, height = save_poster(output)
    return ProcessedMedia(MediaKind.VIDEO, "video/mp4", width, height, duration_s)


def process_audio(
    container: InputContainer, file_format: FileFormat, duration_s: float, output: MediaFiles
) -> ProcessedMedia:
    stream = select_audio_stream(container, file_format)
    copy_streams(container, [stream], file_format, output.content_path)
    content_type = AUDIO_FORMATS[file_format].content_type
    return ProcessedMedia(MediaKind.AUDIO, content_type, duration_s=duration_s)


def get_codec_name(stream: VideoStream | AudioStream) -> str | None:
    return stream.codec_context.codec.canonical_name if stream.codec_context else None


def select_audio_stream(container: InputContainer, file_format: FileFormat) -> AudioStream:
    for stream in container.streams.audio:
        if get_codec_name(stream) in AUDIO_FORMATS[file_format].codec_names:
            return stream
    raise UnsupportedMediaError


def copy_streams(
    source: InputContainer,
    streams: list[VideoStream | AudioStream],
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
        for packet in source.demux(tuple(streams)):
            if packet.is_corrupt and file_format is FileFormat.MP4:
                raise CorruptMediaError
            if packet.size > 0 and packet.stream is not None:
                packet.stream = output_streams[packet.stream.index]
                output.mux(packet)


def save_poster(output: MediaFiles) -> tuple[int, int]:
    """Save the first frame as the thumbnail, and return the upright size of the video."""
    with av.open(output.content_path, format=FileFormat.MP4) as container:
        frame = next(container.decode(video=0), None)
        if frame is None:
            raise CorruptMediaError
        poster = frame.to_image().rotate(frame.rotation, expand=True)
    save_thumbnail(poster, output.thumbnail_path)
    return poster.size
