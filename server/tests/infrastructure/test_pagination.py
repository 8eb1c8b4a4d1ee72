import pytest
from sqlalchemy import select

from kinlight.accounts.models import Account
from kinlight.errors import InvalidFieldsError
from kinlight.pagination import PageRequest, decode_cursor, fetch_page
from kinlight.transaction import open_transaction


async def test_pages_cover_rows_with_equal_times_exactly_once(builder, runtime):
    expected_ids = sorted([(await builder.create_account()).id for _ in range(6)], reverse=True)
    pages, cursor = [], None

    async with open_transaction(runtime) as transaction:
        for _ in range(3):
            page = PageRequest(cursor, limit=2)
            rows, cursor = await fetch_page(
                transaction.session, select(Account), page, Account.created_at, Account.id
            )
            pages += [row.id for row in rows]

    assert (pages, cursor) == (expected_ids, None)


@pytest.mark.parametrize("cursor", ["x", "é", "W10=", "\x00"])
def test_malformed_cursor_is_refused(cursor):
    with pytest.raises(InvalidFieldsError):
        decode_cursor(cursor)
