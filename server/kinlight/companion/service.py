from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from kinlight.access.rules import Action
from kinlight.companion.models import FamilyAnswer
from kinlight.companion.schemas import FamilyAnswerUpdate
from kinlight.errors import ConflictError, NotFoundError
from kinlight.realtime.emit import publish_change
from kinlight.tablets.locking import lock_tablet
from kinlight.tablets.models import Tablet
from kinlight.transaction import Transaction

RESOURCE = "companion"
MAX_ANSWER_COUNT = 50


async def list_family_answers(transaction: Transaction, tablet: Tablet) -> Sequence[FamilyAnswer]:
    answers = await transaction.session.scalars(
        select(FamilyAnswer)
        .where(FamilyAnswer.tablet_id == tablet.id)
        .order_by(FamilyAnswer.created_at.desc(), FamilyAnswer.id)
    )
    return answers.all()


async def save_family_answer(
    transaction: Transaction, tablet: Tablet, answer_id: UUID, body: FamilyAnswerUpdate
) -> FamilyAnswer:
    session = transaction.session
    # The tablet's row lock serializes concurrent saves, for the limit and for a retried request.
    await lock_tablet(transaction, tablet.id)
    answer = await session.get(FamilyAnswer, answer_id)
    if answer is None:
        if len(await list_family_answers(transaction, tablet)) >= MAX_ANSWER_COUNT:
            raise ConflictError(
                "family_answer_limit", f"A tablet holds at most {MAX_ANSWER_COUNT} family answers"
            )
        answer = FamilyAnswer(id=answer_id, tablet_id=tablet.id, created_at=transaction.now)
        session.add(answer)
    elif answer.tablet_id != tablet.id:
        raise NotFoundError("Family answer")
    answer.question = body.question
    answer.answer = body.answer
    answer.ends_on = body.ends_on
    await publish_change(transaction, RESOURCE, tablet.id, Action.VIEW_FAMILY_ANSWERS)
    return answer


async def delete_family_answer(transaction: Transaction, tablet: Tablet, answer_id: UUID) -> None:
    deleted_id = await transaction.session.scalar(
        delete(FamilyAnswer)
        .where(FamilyAnswer.id == answer_id, FamilyAnswer.tablet_id == tablet.id)
        .returning(FamilyAnswer.id)
    )
    if deleted_id is None:
        raise NotFoundError("Family answer")
    await publish_change(transaction, RESOURCE, tablet.id, Action.VIEW_FAMILY_ANSWERS)
