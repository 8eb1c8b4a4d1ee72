from contextlib import suppress

from dev.rows import insert_account
from kinlight.accounts.models import Account
from kinlight.transaction import open_transaction


async def test_effect_sees_the_committed_rows(builder, runtime):
    visible_rows = []

    async def read_accounts():
        visible_rows.extend(await builder.list_rows(Account))

    async with open_transaction(runtime) as transaction:
        transaction.run_after_commit(read_accounts)
        await insert_account(transaction, "dana@example.com", "Dana")

    assert len(visible_rows) == 1


async def test_error_discards_writes_and_effects(builder, mailer, runtime):
    with suppress(LookupError):
        async with open_transaction(runtime) as transaction:
            await insert_account(transaction, "dana@example.com", "Dana")
            transaction.run_after_commit(lambda: mailer.send_mail("mail"))
            raise LookupError

    assert (await builder.list_rows(Account), mailer.sent) == ([], [])


async def test_failed_effect_does_not_stop_the_next(mailer, runtime):
    async def raise_error():
        raise LookupError

    async with open_transaction(runtime) as transaction:
        transaction.run_after_commit(raise_error)
        transaction.run_after_commit(lambda: mailer.send_mail("mail"))

    assert mailer.sent == ["mail"]
