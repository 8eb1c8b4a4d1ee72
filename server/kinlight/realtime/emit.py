"""Outgoing socket events. Each is sent after the transaction commits."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from functools import partial
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select

from kinlight.access.rules import ROLES_BY_ACTION, Action, Role, list_member_roles
from kinlight.database import match_ids
from kinlight.realtime.revisions import replace_revisions
from kinlight.realtime.revoking_manager import REVOKED_EVENT
from kinlight.realtime.rooms import get_account_room, get_device_room
from kinlight.schemas import ApiModel
from kinlight.tablets.models import TabletMember
from kinlight.transaction import Transaction

CHANGE_EVENT = "resource:changed"
REVISION_EVENT = "sync:revision"


class ResourceChange(ApiModel):
    """`resource` is the OpenAPI tag of the routes whose responses are out of date."""

    resource: str
    tablet_id: UUID | None


def emit_to_rooms(
    transaction: Transaction, rooms: Sequence[str], event: str, payload: BaseModel | None = None
) -> None:
    """A socket ID is also a room, holding only that socket."""
    # python-socketio treats an empty room list as a broadcast.
    if rooms:
        data = payload.model_dump(mode="json") if payload else {}
        emit = transaction.runtime.socket_server.emit
        transaction.run_after_commit(partial(emit, event, data, to=list(rooms)))


def emit_to_account(
    transaction: Transaction, account_id: UUID, event: str, payload: BaseModel
) -> None:
    emit_to_rooms(transaction, [get_account_room(account_id)], event, payload)


def emit_to_device(
    transaction: Transaction, tablet_id: UUID, event: str, payload: BaseModel
) -> None:
    emit_to_rooms(transaction, [get_device_room(tablet_id)], event, payload)


def close_sockets(transaction: Transaction, rooms: Sequence[str]) -> None:
    emit_to_rooms(transaction, rooms, REVOKED_EVENT)


def publish_account_change(
    transaction: Transaction,
    resource: str,
    account_ids: Iterable[UUID],
    tablet_id: UUID | None = None,
) -> None:
    rooms = [get_account_room(account_id) for account_id in account_ids]
    change = ResourceChange(resource=resource, tablet_id=tablet_id)
    emit_to_rooms(transaction, rooms, CHANGE_EVENT, change)


async def publish_revisions(transaction: Transaction) -> None:
    """Runs just before the commit, so a device receives it after the changes that it covers."""
    tablet_ids, transaction.changed_tablet_ids = transaction.changed_tablet_ids, set()
    for tablet_id, change in (await replace_revisions(transaction, tablet_ids)).items():
        emit_to_device(transaction, tablet_id, REVISION_EVENT, change)


async def publish_change(
    transaction: Transaction, resource: str, tablet_id: UUID, audience: Action
) -> None:
    """Tell everyone whose role allows `audience` that the tablet's `resource` has changed."""
    await publish_changes(transaction, resource, [tablet_id], audience)


async def publish_changes(
    transaction: Transaction, resource: str, tablet_ids: Collection[UUID], audience: Action
) -> None:
    """`publish_change` for any number of tablets, in one query."""
    if not tablet_ids:
        return
    rooms_by_tablet: defaultdict[UUID, list[str]] = defaultdict(list)
    if Role.DEVICE in ROLES_BY_ACTION[audience]:
        rooms_by_tablet.update({id_: [get_device_room(id_)] for id_ in tablet_ids})
        if not transaction.changed_tablet_ids:
            transaction.run_before_commit(partial(publish_revisions, transaction))
        transaction.changed_tablet_ids.update(tablet_ids)
    members = await transaction.session.execute(
        select(TabletMember.tablet_id, TabletMember.account_id).where(
            match_ids(TabletMember.tablet_id, tablet_ids),
            TabletMember.role.in_(list_member_roles(audience)),
        )
    )
    for tablet_id, account_id in members:
        rooms_by_tablet[tablet_id].append(get_account_room(account_id))
    for tablet_id, rooms in rooms_by_tablet.items():
        change = ResourceChange(resource=resource, tablet_id=tablet_id)
        emit_to_rooms(transaction, rooms, CHANGE_EVENT, change)
