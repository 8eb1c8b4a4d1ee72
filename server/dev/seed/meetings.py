from dev.seed.family import SeededFamily
from kinlight.transaction import Transaction


async def seed_meetings(transaction: Transaction, family: SeededFamily) -> None:
    pass
