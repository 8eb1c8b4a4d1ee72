"""A file is visible to its uploader, and to whoever may see a row that uses it."""

from sqlalchemy import exists, or_, select

from kinlight.access.credentials import Credential
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess, authenticate, authorize
from kinlight.errors import NotFoundError
from kinlight.media.models import Media
from kinlight.media.service import get_uploader_id
from kinlight.messages.models import Message
from kinlight.messages.visibility import build_message_filter
from kinlight.music.models import Track
from kinlight.photos.models import Photo
from kinlight.transaction import Transaction


async def get_visible_media(transaction: Transaction, credential: Credential, key: str) -> Media:
    media = await transaction.session.get(Media, key)
    if media is None:
        # A revoked token gets its 401 whether or not the key exists.
        await authenticate(transaction, credential)
        raise NotFoundError("Media")
    try:
        access = await authorize(transaction, credential, media.tablet_id, Action.VIEW_TABLET)
    except NotFoundError as error:
        raise NotFoundError("Media") from error
    is_uploader = media.uploaded_by == get_uploader_id(access)
    if not is_uploader and not await has_visible_reference(transaction, access, key):
        raise NotFoundError("Media")
    return media


async def has_visible_reference(transaction: Transaction, access: TabletAccess, key: str) -> bool:
    references = [exists().where(Message.media_key == key, build_message_filter(access))]
    if access.is_allowed(Action.VIEW_PHOTOS):
        references.append(exists().where(Photo.media_key == key))
    if access.is_allowed(Action.VIEW_MUSIC):
        references.append(exists().where(Track.media_key == key))
    return bool(await transaction.session.scalar(select(or_(*references))))
