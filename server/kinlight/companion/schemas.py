from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kinlight.schemas import ApiModel, Line, LocalDate


class FamilyAnswerUpdate(ApiModel):
    question: Annotated[Line, Field(min_length=1, max_length=120)]
    answer: Annotated[Line, Field(min_length=1, max_length=240)]
    ends_on: LocalDate | None = None


class FamilyAnswerRead(ApiModel):
    id: UUID
    question: str
    answer: str
    ends_on: date | None


class ChatTurn(ApiModel):
    role: Literal["user", "assistant"]
    content: Annotated[Line, Field(min_length=1, max_length=1000)]


class ChatReplyCreate(ApiModel):
    turns: Annotated[list[ChatTurn], Field(min_length=1, max_length=12)]


class ChatReplyRead(ApiModel):
    reply: str | None = Field(description="Null when no model is configured or it gave no reply.")
