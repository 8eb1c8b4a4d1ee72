from uuid import UUID

from sqlalchemy import func, select

from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.errors import ConflictError, NotFoundError
from kinlight.media.models import Media, MediaKind
from kinlight.media.service import delete_unused_media, get_attachable_media
from kinlight.music.models import Track
from kinlight.music.schemas import TrackCreate
from kinlight.realtime.emit import publish_change
from kinlight.tablets.locking import lock_tablet
from kinlight.transaction import Transaction

# The tablet stores the whole list, so it is bounded instead of paginated.
MAX_TRACK_COUNT = 500


async def list_tracks(transaction: Transaction, tablet_id: UUID) -> list[Track]:
    statement = select(Track).where(Track.tablet_id == tablet_id)
    return list(await transaction.session.scalars(statement.order_by(Track.created_at, Track.id)))


async def find_track(transaction: Transaction, tablet_id: UUID, track_id: UUID) -> Track | None:
    statement = select(Track).where(Track.tablet_id == tablet_id, Track.id == track_id)
    return await transaction.session.scalar(statement)


async def get_track(transaction: Transaction, tablet_id: UUID, track_id: UUID) -> Track:
    track = await find_track(transaction, tablet_id, track_id)
    if track is None:
        raise NotFoundError("Track")
    return track


async def create_track(transaction: Transaction, access: TabletAccess, body: TrackCreate) -> Track:
    """Repeating a request returns the track that it created."""
    tablet_id = access.tablet.id
    await lock_tablet(transaction, tablet_id)
    if existing_track := await find_track(transaction, tablet_id, body.id):
        return existing_track
    count_statement = select(func.count()).where(Track.tablet_id == tablet_id)
    if (await transaction.session.scalar(count_statement) or 0) >= MAX_TRACK_COUNT:
        raise ConflictError("too_many_tracks", f"A tablet has at most {MAX_TRACK_COUNT} tracks")
    media = await get_attachable_media(transaction, access, body.media_key, MediaKind.AUDIO)
    track = Track(
        **body.model_dump(),
        tablet_id=tablet_id,
        duration_s=media.duration_s,
        created_at=transaction.now,
    )
    transaction.session.add(track)
    await publish_change(transaction, "music", tablet_id, Action.VIEW_MUSIC)
    return track


async def rename_track(
    transaction: Transaction, tablet_id: UUID, track_id: UUID, title: str
) -> Track:
    track = await get_track(transaction, tablet_id, track_id)
    track.title = title
    await publish_change(transaction, "music", tablet_id, Action.VIEW_MUSIC)
    return track


async def delete_track(transaction: Transaction, tablet_id: UUID, track_id: UUID) -> None:
    track = await get_track(transaction, tablet_id, track_id)
    await transaction.session.delete(track)
    await delete_unused_media(transaction, Media.key == track.media_key)
    await publish_change(transaction, "music", tablet_id, Action.VIEW_MUSIC)
