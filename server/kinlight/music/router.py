from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinlight.access.dependencies import require_access
from kinlight.access.rules import Action, Feature
from kinlight.access.service import TabletAccess
from kinlight.music import service
from kinlight.music.schemas import TrackCreate, TrackRead, TrackUpdate
from kinlight.transaction import RequestTransaction

# Only adding a track needs Plus: after it ends, the family can still see and delete theirs.
ManagerAccess = Annotated[TabletAccess, require_access(Action.MANAGE_MUSIC)]

router = APIRouter(prefix="/tablets/{tablet_id}/tracks", tags=["music"])


@router.get("")
async def list_tracks(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.VIEW_MUSIC)],
) -> list[TrackRead]:
    tracks = await service.list_tracks(transaction, access.tablet.id)
    return [TrackRead.model_validate(track) for track in tracks]


@router.post("", status_code=201)
async def create_track(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.MANAGE_MUSIC, Feature.MUSIC)],
    body: TrackCreate,
) -> TrackRead:
    return TrackRead.model_validate(await service.create_track(transaction, access, body))


@router.patch("/{track_id}")
async def update_track(
    transaction: RequestTransaction, access: ManagerAccess, track_id: UUID, body: TrackUpdate
) -> TrackRead:
    track = await service.rename_track(transaction, access.tablet.id, track_id, body.title)
    return TrackRead.model_validate(track)


@router.delete("/{track_id}", status_code=204)
async def delete_track(
    transaction: RequestTransaction, access: ManagerAccess, track_id: UUID
) -> None:
    await service.delete_track(transaction, access.tablet.id, track_id)
