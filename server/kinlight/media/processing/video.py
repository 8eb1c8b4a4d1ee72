from collections.abc import Iterable, Iterator
from typing import Any

import av
from av.audio.stream import AudioStream
from av.container import InputContainer
from av.video.stream import VideoStream

from kinlight.media.errors import CorruptMediaError, UnsupportedMediaError, VideoTooLongError
from kinlight.media.limits import MAX_VIDEO_DURATION_S, VIDEO_DURATION_TOLERANCE_S
from kinlight.media.models import MediaKind
from kinlight.media.processing.formats import FileFormat
from kinlight.media.processing.images import save_thumbnail
from kinlight.media.processing.result import ProcessedMedia
from kinlight.media.processing.streams import get_codec_name, select_audio_stream, write_packets
from kinlight.media.storage import MediaFiles

# The codecs that both iPadOS and Android can play.
VIDEO_CODEC_NAMES = ("h264", "hevc")


def process_video(
    container: InputContainer, stream: VideoStream, output: MediaFiles
) -> ProcessedMedia:
    if not container.duration:
        raise CorruptMediaError
    duration_s = container.duration / av.time_base
    if duration_s > MAX_VIDEO_DURATION_S + VIDEO_DURATION_TOLERANCE_S:
        raise VideoTooLongError(duration_s)
    if get_codec_name(stream) not in VIDEO_CODEC_NAMES:
        raise UnsupportedMediaError
    streams: list[VideoStream | AudioStream] = [stream]
    if container.streams.audio:
        streams.append(select_audio_stream(container, FileFormat.MP4))
    packets = require_intact_packets(container.demux(tuple(streams)))
    write_packets(streams, packets, FileFormat.MP4, output.content_path)
    width, height = save_poster(output)
    return ProcessedMedia(MediaKind.VIDEO, "video/mp4", width, height, duration_s)


def require_intact_packets(packets: Iterable[av.Packet[Any]]) -> Iterator[av.Packet[Any]]:
    for packet in packets:
        if packet.is_corrupt:
            raise CorruptMediaError
        yield packet


def save_poster(output: MediaFiles) -> tuple[int, int]:
    """Save the first frame as the thumbnail, and return the upright size of the video."""
    with av.open(output.content_path, format=FileFormat.MP4) as container:
        frame = next(container.decode(video=0), None)
        if frame is None:
            raise CorruptMediaError
        poster = frame.to_image().rotate(frame.rotation, expand=True)
    save_thumbnail(poster, output.thumbnail_path)
    return poster.size
