from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    literal,
    make_url,
)
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from kinlight.config import DatabaseConfig

CONNECT_TIMEOUT_S = 5
POOL_TIMEOUT_S = 15
# Frees the row locks of a process that froze or lost its network, which jobs would skip for hours.
IDLE_TRANSACTION_TIMEOUT_MS = 60_000

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
TabletForeignKey = Annotated[UUID, mapped_column(ForeignKey("tablets.id", ondelete="CASCADE"))]
AccountForeignKey = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]
OptionalAccountForeignKey = Annotated[
    UUID | None, mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"), index=True)
]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        datetime: DateTime(timezone=True),
        # Stored as text, so that adding a member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
    }


def create_engine(config: DatabaseConfig) -> AsyncEngine:
    url = make_url(config.database_url).set(drivername="postgresql+asyncpg")
    if ssl_mode := url.query.get("sslmode"):
        # asyncpg names libpq's `sslmode` parameter `ssl`.
        url = url.difference_update_query(["sslmode"]).update_query_dict({"ssl": str(ssl_mode)})
    return create_async_engine(
        url,
        pool_size=config.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        hide_parameters=True,
        connect_args={
            "timeout": CONNECT_TIMEOUT_S,
            "server_settings": {
                "idle_in_transaction_session_timeout": str(IDLE_TRANSACTION_TIMEOUT_MS)
            },
        },
    )


def match_ids(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Build `column = ANY(ids)`: one bind parameter, where `IN` is limited to 32,767."""
    return column == any_(literal(list(ids), ARRAY(Uuid())))
