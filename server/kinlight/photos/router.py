from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kinlight.access.dependencies import require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.photos import service
from kinlight.photos.schemas import (
    PhotoCreate,
    PhotoDeletion,
    PhotoPage,
    PhotoPageQuery,
    PhotoRead,
    PhotoUpdate,
    RecentPhotosRead,
)
from kinlight.transaction import RequestTransaction

ViewerAccess = Annotated[TabletAccess, require_access(Action.VIEW_PHOTOS)]
ManagerAccess = Annotated[TabletAccess, require_access(Action.MANAGE_PHOTOS)]

router = APIRouter(prefix="/tablets/{tablet_id}/photos", tags=["photos"])


@router.get("")
async def list_photos(
    transaction: RequestTransaction, access: ViewerAccess, page: Annotated[PhotoPageQuery, Query()]
) -> PhotoPage:
    photos, next_cursor = await service.fetch_photo_page(transaction, access.tablet.id, page)
    return PhotoPage(
        items=[PhotoRead.model_validate(photo) for photo in photos],
        total_count=await service.count_photos(transaction, access.tablet.id),
        next_cursor=next_cursor,
    )


@router.get("/recent")
async def list_recent_photos(
    transaction: RequestTransaction, access: ViewerAccess
) -> RecentPhotosRead:
    """The 200 most recently added photos, in slideshow order."""
    photos = await service.list_recent_photos(transaction, access.tablet.id)
    return RecentPhotosRead(
        items=[PhotoRead.model_validate(photo) for photo in photos],
        total_count=await service.count_photos(transaction, access.tablet.id),
    )


@router.post("", status_code=201)
async def create_photo(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.ADD_PHOTO)],
    body: PhotoCreate,
) -> PhotoRead:
    return PhotoRead.model_validate(await service.create_photo(transaction, access, body))


@router.patch("/{photo_id}")
async def update_photo(
    transaction: RequestTransaction, access: ManagerAccess, photo_id: UUID, body: PhotoUpdate
) -> PhotoRead:
    """To move a photo, send the `position` of the photo that is at its destination."""
    photo = await service.update_photo(transaction, access.tablet.id, photo_id, body)
    return PhotoRead.model_validate(photo)


@router.post("/delete", status_code=204)
async def delete_photos(
    transaction: RequestTransaction, access: ManagerAccess, body: PhotoDeletion
) -> None:
    await service.delete_photos(transaction, access.tablet.id, body.photo_ids)
