from uuid import UUID

from sqlalchemy import delete, func, select, update

from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.database import match_ids
from kinlight.errors import NotFoundError
from kinlight.media.models import Media, MediaKind
from kinlight.media.service import delete_unused_media, get_attachable_media
from kinlight.photos.models import Photo
from kinlight.photos.schemas import PhotoCreate, PhotoPageQuery, PhotoUpdate
from kinlight.realtime.emit import publish_change
from kinlight.tablets.locking import lock_tablet
from kinlight.transaction import Transaction

# The number of photos that a tablet keeps on disk.
RECENT_PHOTO_COUNT = 200


async def count_photos(transaction: Transaction, tablet_id: UUID) -> int:
    statement = select(func.count()).where(Photo.tablet_id == tablet_id)
    return await transaction.session.scalar(statement) or 0


async def fetch_photo_page(
    transaction: Transaction, tablet_id: UUID, page: PhotoPageQuery
) -> tuple[list[Photo], int | None]:
    """Return the photos after the position `page.cursor`, and the cursor of the next page."""
    statement = select(Photo).where(Photo.tablet_id == tablet_id).order_by(Photo.position)
    if page.cursor is not None:
        statement = statement.where(Photo.position > page.cursor)
    photos = list(await transaction.session.scalars(statement.limit(page.limit + 1)))
    next_cursor = photos[page.limit - 1].position if len(photos) > page.limit else None
    return photos[: page.limit], next_cursor


async def list_recent_photos(transaction: Transaction, tablet_id: UUID) -> list[Photo]:
    """Return the most recently added photos, in slideshow order."""
    photos = await transaction.session.scalars(
        select(Photo)
        .where(Photo.tablet_id == tablet_id)
        .order_by(Photo.created_at.desc(), Photo.id.desc())
        .limit(RECENT_PHOTO_COUNT)
    )
    return sorted(photos, key=lambda photo: photo.position)


async def find_photo(transaction: Transaction, tablet_id: UUID, photo_id: UUID) -> Photo | None:
    statement = select(Photo).where(Photo.tablet_id == tablet_id, Photo.id == photo_id)
    return await transaction.session.scalar(statement)


async def get_position_range(transaction: Transaction, tablet_id: UUID) -> tuple[int, int]:
    statement = select(func.min(Photo.position), func.max(Photo.position))
    result = await transaction.session.execute(statement.where(Photo.tablet_id == tablet_id))
    first_position, last_position = result.one()
    return first_position or 0, last_position or 0


async def create_photo(transaction: Transaction, access: TabletAccess, body: PhotoCreate) -> Photo:
    """Add a photo ahead of all others. Repeating a request returns the photo that it created."""
    tablet_id = access.tablet.id
    await lock_tablet(transaction, tablet_id)
    media = await get_attachable_media(transaction, access, body.media_key, MediaKind.IMAGE)
    existing_photo = await find_photo(transaction, tablet_id, body.id)
    if existing_photo and existing_photo.added_by == media.uploaded_by:
        return existing_photo
    first_position, _ = await get_position_range(transaction, tablet_id)
    photo = Photo(
        **body.model_dump(),
        tablet_id=tablet_id,
        position=first_position - 1,
        added_by=access.require_account().id,
        created_at=transaction.now,
    )
    transaction.session.add(photo)
    await publish_change(transaction, "photos", tablet_id, Action.VIEW_PHOTOS)
    return photo


async def update_photo(
    transaction: Transaction, tablet_id: UUID, photo_id: UUID, body: PhotoUpdate
) -> Photo:
    await lock_tablet(transaction, tablet_id)
    photo = await find_photo(transaction, tablet_id, photo_id)
    if photo is None:
        raise NotFoundError("Photo")
    if "caption" in body.model_fields_set:
        photo.caption = body.caption
    if "position" in body.model_fields_set:
        await move_photo(transaction, photo, body.position)
    await publish_change(transaction, "photos", tablet_id, Action.VIEW_PHOTOS)
    return photo


async def move_photo(transaction: Transaction, photo: Photo, requested_position: int) -> None:
    """Shift the photos in between by one. A position beyond either end means that end."""
    first_position, last_position = await get_position_range(transaction, photo.tablet_id)
    position = max(first_position, min(requested_position, last_position))
    await transaction.session.execute(
        update(Photo)
        .where(
            Photo.tablet_id == photo.tablet_id,
            Photo.id != photo.id,
            Photo.position.between(photo.position, position, symmetric=True),
        )
        .values(position=Photo.position + (1 if position < photo.position else -1))
    )
    photo.position = position


async def delete_photos(transaction: Transaction, tablet_id: UUID, photo_ids: list[UUID]) -> None:
    """IDs that are unknown, or of another tablet, are ignored."""
    await lock_tablet(transaction, tablet_id)
    media_keys = await transaction.session.scalars(
        delete(Photo)
        .where(Photo.tablet_id == tablet_id, match_ids(Photo.id, photo_ids))
        .returning(Photo.media_key)
    )
    await delete_unused_media(transaction, Media.key.in_(list(media_keys)))
    await publish_change(transaction, "photos", tablet_id, Action.VIEW_PHOTOS)
