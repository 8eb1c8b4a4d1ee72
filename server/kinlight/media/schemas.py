from typing import Annotated

from pydantic import Field

from kinlight.media.models import MediaKind
from kinlight.schemas import ApiModel

MEDIA_KEY_PATTERN = r"^[0-9a-f]{32}$"

MediaKey = Annotated[str, Field(pattern=MEDIA_KEY_PATTERN)]

# The route parses its form itself, after authentication, so FastAPI cannot derive this.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["tablet_id", "file"],
                "properties": {
                    "tablet_id": {"type": "string", "format": "uuid"},
                    "file": {"type": "string", "format": "binary"},
                },
            }
        }
    },
}


class MediaRead(ApiModel):
    media_key: str = Field(validation_alias="key")
    kind: MediaKind
    size_bytes: int
    width: int | None
    height: int | None
    duration_s: float | None


class MediaUsageRead(ApiModel):
    used_bytes: int
    quota_bytes: int
