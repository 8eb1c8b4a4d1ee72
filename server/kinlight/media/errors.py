from kinlight.errors import ApiError
from kinlight.media.limits import MAX_FILE_SIZE_MB, MAX_IMAGE_MEGAPIXELS, MAX_VIDEO_DURATION_S


class UnsupportedMediaError(ApiError):
    def __init__(self) -> None:
        detail = (
            "file must be a JPEG, PNG, WebP or GIF image, an H.264 or HEVC video in MP4 or MOV, "
            "or MP3, AAC (M4A), WAV or FLAC audio"
        )
        super().__init__(415, "file_unsupported", detail)


class MislabeledMediaError(ApiError):
    def __init__(self, declared_kind: str, detected_kind: str) -> None:
        detail = f"file is declared as {declared_kind}, but its content is {detected_kind}"
        super().__init__(415, "file_unsupported", detail)


class CorruptMediaError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "file_unreadable", "file is truncated or corrupt")


class FileTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(413, "file_too_large", f"file must be at most {MAX_FILE_SIZE_MB} MB")


class ImageTooLargeError(ApiError):
    def __init__(self) -> None:
        detail = f"An image must have at most {MAX_IMAGE_MEGAPIXELS} megapixels"
        super().__init__(413, "image_too_large", detail)


class VideoTooLongError(ApiError):
    def __init__(self, duration_s: float) -> None:
        detail = f"A video must last at most {MAX_VIDEO_DURATION_S} s, got {duration_s:.1f} s"
        super().__init__(422, "video_too_long", detail)


class QuotaExceededError(ApiError):
    def __init__(self, quota_mb: int) -> None:
        detail = f"file would exceed the tablet's media quota of {quota_mb} MB"
        super().__init__(413, "media_quota_exceeded", detail)


class StorageFullError(ApiError):
    def __init__(self) -> None:
        super().__init__(507, "server_storage_full", "The server has no space left for media")


class MediaNotAttachableError(ApiError):
    def __init__(self, kind: str) -> None:
        detail = f"media_key must name this client's upload of kind {kind} for this tablet"
        super().__init__(422, "media_not_found", detail)
