import pathlib
from typing import Annotated

from fastapi import APIRouter, Path, Request
from fastapi.responses import FileResponse

from kinlight.access.dependencies import BearerCredential, CurrentPrincipal, require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess, authorize
from kinlight.errors import NotFoundError
from kinlight.media import service
from kinlight.media.limits import BYTES_PER_MB
from kinlight.media.schemas import UPLOAD_REQUEST_BODY, MediaRead, MediaUsageRead
from kinlight.media.storage import convert_disk_full_error
from kinlight.media.upload_form import MAX_UPLOAD_BODY_BYTES, read_upload_form
from kinlight.media.usage import get_used_bytes
from kinlight.media.visibility import get_visible_media
from kinlight.transaction import RequestTransaction

# A key's content never changes. Vary keeps a cached copy from being served to another token.
CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}

KeyParameter = Annotated[str, Path(pattern=r"^[\w-]+$")]

router = APIRouter(tags=["media"])


@router.post(
    "/media",
    status_code=201,
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_media(
    transaction: RequestTransaction, principal: CurrentPrincipal, request: Request
) -> MediaRead:
    # A slow upload must not hold a database connection.
    await transaction.commit()
    with convert_disk_full_error():
        async with read_upload_form(request) as form:
            access = await authorize(
                transaction, principal.credential, form.tablet_id, Action.UPLOAD_MEDIA
            )
            uploader_id = service.get_uploader_id(access)
            media = await service.import_media(
                transaction, form.tablet_id, uploader_id, form.file, form.declared_kind
            )
    return MediaRead.model_validate(media)


@router.get("/media/{key}", response_class=FileResponse)
async def download_media(
    transaction: RequestTransaction, credential: BearerCredential, key: KeyParameter
) -> FileResponse:
    """Supports Range requests."""
    media = await get_visible_media(transaction, credential, key)
    files = service.get_stored_files(transaction, media)
    return create_file_response(files.content_path, media.content_type)


@router.get("/media/{key}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    transaction: RequestTransaction, credential: BearerCredential, key: KeyParameter
) -> FileResponse:
    """A reduced image, or the first frame of a video. Audio has none."""
    media = await get_visible_media(transaction, credential, key)
    files = service.get_stored_files(transaction, media)
    return create_file_response(files.thumbnail_path, "image/jpeg")


@router.get("/tablets/{tablet_id}/media-usage")
async def get_media_usage(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.UPLOAD_MEDIA)],
) -> MediaUsageRead:
    return MediaUsageRead(
        used_bytes=await get_used_bytes(transaction, access.tablet.id),
        quota_bytes=transaction.config.media_quota_mb * BYTES_PER_MB,
    )


def create_file_response(path: pathlib.Path, content_type: str) -> FileResponse:
    if not path.is_file():
        raise NotFoundError("Media")
    return FileResponse(path, media_type=content_type, headers=CACHE_HEADERS)
