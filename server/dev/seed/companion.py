from dev.seed.family import SeededFamily
from kinlight.companion.models import FamilyAnswer
from kinlight.transaction import Transaction

ANSWERS_BY_QUESTION = {
    "When is Dana coming?": "Dana comes every Sunday at noon, and she calls on Wednesday evenings.",
    "Where are my glasses?": "They are usually in the blue dish on the table beside your chair.",
    "Who is feeding the cat?": "Marcus feeds Biscuit every morning. She is doing just fine.",
}


async def seed_companion(transaction: Transaction, family: SeededFamily) -> None:
    transaction.session.add_all(
        FamilyAnswer(
            tablet_id=family.plus_tablet.id,
            question=question,
            answer=answer,
            created_at=transaction.now,
        )
        for question, answer in ANSWERS_BY_QUESTION.items()
    )
