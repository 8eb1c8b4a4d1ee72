from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinlight.access.dependencies import require_access
from kinlight.access.rules import Action, Feature
from kinlight.access.service import TabletAccess
from kinlight.companion import chat, service
from kinlight.companion.schemas import (
    ChatReplyCreate,
    ChatReplyRead,
    FamilyAnswerRead,
    FamilyAnswerUpdate,
)
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=[service.RESOURCE])


@router.get("/tablets/{tablet_id}/family-answers")
async def list_family_answers(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.VIEW_FAMILY_ANSWERS)],
) -> list[FamilyAnswerRead]:
    answers = await service.list_family_answers(transaction, access.tablet)
    return [FamilyAnswerRead.model_validate(answer) for answer in answers]


@router.put("/tablets/{tablet_id}/family-answers/{answer_id}")
async def save_family_answer(
    transaction: RequestTransaction,
    access: Annotated[
        TabletAccess, require_access(Action.MANAGE_FAMILY_ANSWERS, Feature.COMPANION)
    ],
    answer_id: UUID,
    body: FamilyAnswerUpdate,
) -> FamilyAnswerRead:
    """Create or replace the answer. The client makes `answer_id`, so a retry adds nothing."""
    answer = await service.save_family_answer(transaction, access.tablet, answer_id, body)
    return FamilyAnswerRead.model_validate(answer)


@router.delete("/tablets/{tablet_id}/family-answers/{answer_id}", status_code=204)
async def delete_family_answer(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.MANAGE_FAMILY_ANSWERS)],
    answer_id: UUID,
) -> None:
    await service.delete_family_answer(transaction, access.tablet, answer_id)


@router.post("/tablets/{tablet_id}/chat-replies")
async def create_chat_reply(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.CHAT_WITH_COMPANION, Feature.COMPANION)],
    body: ChatReplyCreate,
) -> ChatReplyRead:
    """Reply to the last turn. The server stores neither the turns nor the reply."""
    return ChatReplyRead(reply=await chat.create_chat_reply(transaction, access.tablet, body.turns))
