"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from kinlight.errors import InvalidFieldsError
from kinlight.schemas import ApiModel, Instant

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])

ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    """Subclass to name the schema: `class CallPage(Page[CallRead])`."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(parse_page_request)]


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldsError({"cursor": "Reload the list."}) from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    page: PageRequest,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
) -> tuple[list[ItemT], str | None]:
    """Return one page of `statement`'s entities and the cursor of the next page, if any."""
    if page.cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(page.cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(page.limit + 1)
    rows = list(await session.scalars(statement))
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    last_key = (getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return rows[: page.limit], urlsafe_b64encode(CURSOR_ADAPTER.dump_json(last_key)).decode()
