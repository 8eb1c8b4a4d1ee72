"""Restricts a job to some tablets, so that a row on which it fails holds up no other tablet."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import ORMExecuteState, with_loader_criteria

from kinlight.database import Base, match_ids
from kinlight.tablets.models import Tablet


def restrict_to_tablets(session: AsyncSession, tablet_ids: Sequence[UUID]) -> None:
    """Make the session's ORM queries see only the rows of `tablet_ids`."""
    columns = {Tablet: Tablet.id} | {
        mapper.class_: mapper.class_.tablet_id
        for mapper in Base.registry.mappers
        if "tablet_id" in mapper.columns
    }
    options = [
        with_loader_criteria(model, match_ids(column, tablet_ids), propagate_to_loaders=False)
        for model, column in columns.items()
    ]

    @event.listens_for(session.sync_session, "do_orm_execute")
    def add_criteria(state: ORMExecuteState) -> None:
        if state.is_select:
            state.statement = state.statement.options(*options)
