from dev.seed.family import SeededFamily
from kinlight.transaction import Transaction


async def seed_messages(transaction: Transaction, family: SeededFamily) -> None:
    pass
