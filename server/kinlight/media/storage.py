"""The layout of MEDIA_DIRECTORY. Everything that touches the disk here blocks.

TABLET_ID/KEY/{content,thumbnail}   a stored file
incoming/EPOCH_SECONDS-KEY/         a file being processed; one rename stores it
"""

import errno
import logging
import os
import shutil
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID

import av

from kinlight.media.errors import StorageFullError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MediaFiles:
    directory: Path

    @property
    def content_path(self) -> Path:
        return self.directory / "content"

    @property
    def thumbnail_path(self) -> Path:
        return self.directory / "thumbnail"

    def sync_to_disk(self) -> None:
        for path in (*self.directory.iterdir(), self.directory):
            sync_path(path)

    def move_to(self, destination: "MediaFiles") -> None:
        destination.directory.parent.mkdir(exist_ok=True)
        self.directory.rename(destination.directory)
        sync_path(destination.directory.parent)


@dataclass(frozen=True)
class MediaStorage:
    root_directory: Path

    def get_tablet_directory(self, tablet_id: UUID) -> Path:
        return self.root_directory / str(tablet_id)

    def get_stored_files(self, tablet_id: UUID, key: str) -> MediaFiles:
        return MediaFiles(self.get_tablet_directory(tablet_id) / key)

    def get_incoming_files(self, key: str, now: datetime) -> MediaFiles:
        return MediaFiles(self.root_directory / "incoming" / f"{int(now.timestamp())}-{key}")

    def delete_incoming_files(self, created_before: datetime) -> None:
        delete_directories(
            directory
            for directory in self.root_directory.glob("incoming/[0-9]*-*")
            if int(directory.name.partition("-")[0]) < created_before.timestamp()
        )


def sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def delete_directories(directories: Iterable[Path]) -> None:
    for directory in directories:
        with suppress(FileNotFoundError):
            shutil.rmtree(directory)


def is_disk_full(error: OSError | av.FFmpegError) -> bool:
    return error.errno in (errno.ENOSPC, errno.EDQUOT)


@contextmanager
def convert_disk_full_error() -> Iterator[None]:
    try:
        yield
    except (OSError, av.FFmpegError) as error:
        if not is_disk_full(error):
            raise
        logger.error("No space left in MEDIA_DIRECTORY or the temporary directory")
        raise StorageFullError from error
