"""Tells video from audio, which can share a container format."""

from typing import BinaryIO

import av
from av.stream import Disposition

from kinlight.media.errors import CorruptMediaError
from kinlight.media.processing.audio import process_audio
from kinlight.media.processing.formats import FileFormat
from kinlight.media.processing.result import ProcessedMedia
from kinlight.media.processing.video import process_video
from kinlight.media.storage import MediaFiles, is_disk_full


def process_recording(
    file: BinaryIO, file_format: FileFormat, output: MediaFiles
) -> ProcessedMedia:
    try:
        with av.open(file, "r", format=file_format) as container:
            for stream in container.streams.video:
                if Disposition.attached_pic not in stream.disposition:
                    return process_video(container, stream, output)
            return process_audio(container, file_format, output)
    except av.FFmpegError as error:
        if is_disk_full(error):
            raise
        raise CorruptMediaError from error
