from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from kinlight.media.schemas import MediaKey
from kinlight.schemas import ApiModel, Line, UpdateModel, make_optional

MAX_PAGE_SIZE = 500
MAX_DELETION_COUNT = 5000

Caption = Annotated[Line, Field(max_length=100)]
Position = Annotated[int, Field(ge=-(2**31), le=2**31 - 1)]


class PhotoCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Send one to make a retry safe.")
    media_key: MediaKey
    caption: Caption = ""


class PhotoUpdate(UpdateModel):
    caption: Caption = make_optional()
    position: Position = make_optional()


class PhotoDeletion(ApiModel):
    photo_ids: list[UUID] = Field(min_length=1, max_length=MAX_DELETION_COUNT)


class PhotoPageQuery(ApiModel):
    cursor: Position | None = None
    limit: int = Field(default=100, ge=1, le=MAX_PAGE_SIZE)


class PhotoRead(ApiModel):
    id: UUID
    media_key: str
    position: int
    caption: str
    created_at: datetime


class RecentPhotosRead(ApiModel):
    items: list[PhotoRead]
    total_count: int


class PhotoPage(RecentPhotosRead):
    next_cursor: int | None
