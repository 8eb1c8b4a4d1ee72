from typing import BinaryIO

from kinlight.media.processing.formats import FileFormat, detect_format
from kinlight.media.processing.images import process_image
from kinlight.media.processing.recordings import process_recording
from kinlight.media.processing.result import ProcessedMedia
from kinlight.media.storage import MediaFiles


def process_file(source: BinaryIO, output: MediaFiles) -> ProcessedMedia:
    """Validate `source` by its content, and write its stored form durably to `output`."""
    file_format = detect_format(source)
    output.directory.mkdir(parents=True)
    if file_format is FileFormat.IMAGE:
        processed = process_image(source, output)
    else:
        processed = process_recording(source, file_format, output)
    output.sync_to_disk()
    return processed
