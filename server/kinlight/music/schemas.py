from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from kinlight.media.schemas import MediaKey
from kinlight.schemas import ApiModel, Line

TrackTitle = Annotated[Line, Field(min_length=1, max_length=80)]


class TrackCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Send one to make a retry safe.")
    media_key: MediaKey
    title: TrackTitle


class TrackUpdate(ApiModel):
    title: TrackTitle


class TrackRead(ApiModel):
    id: UUID
    media_key: str
    title: str
    duration_s: float
