from dataclasses import dataclass

from kinlight.media.models import MediaKind


@dataclass(frozen=True)
class ProcessedMedia:
    kind: MediaKind
    content_type: str
    width: int | None = None
    height: int | None = None
    duration_s: float | None = None
