from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import BinaryIO
from uuid import UUID

from fastapi import Request
from starlette.datastructures import FormData
from starlette.requests import ClientDisconnect

from kinlight.errors import ApiError, InvalidFieldsError
from kinlight.media.errors import FileTooLargeError
from kinlight.media.limits import BYTES_PER_MB, MAX_FILE_SIZE_MB
from kinlight.media.models import MediaKind

MAX_FIELD_COUNT = 8
MAX_FIELD_SIZE_BYTES = 1024
# One megabyte covers the multipart framing and the other fields.
MAX_UPLOAD_BODY_BYTES = (MAX_FILE_SIZE_MB + 1) * BYTES_PER_MB


@dataclass(frozen=True)
class UploadForm:
    tablet_id: UUID
    file: BinaryIO
    declared_kind: MediaKind | None


@asynccontextmanager
async def read_upload_form(request: Request) -> AsyncIterator[UploadForm]:
    """Stream the body into an unnamed temporary file, which even a crash cannot leave behind."""
    try:
        async with request.form(
            max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_SIZE_BYTES
        ) as form:
            yield validate_upload_form(form)
    except ClientDisconnect as error:
        raise ApiError(400, "upload_interrupted", "The request body ended early") from error


def validate_upload_form(form: FormData) -> UploadForm:
    try:
        tablet_id = UUID(str(form.get("tablet_id")))
    except ValueError as error:
        raise InvalidFieldsError({"tablet_id": "Choose a tablet."}) from error
    upload = form.get("file")
    if upload is None or isinstance(upload, str):
        raise InvalidFieldsError({"file": "Choose a file."})
    if (upload.size or 0) > MAX_FILE_SIZE_MB * BYTES_PER_MB:
        raise FileTooLargeError
    declared_type = (upload.content_type or "").partition("/")[0].lower()
    declared_kind = next((kind for kind in MediaKind if kind == declared_type), None)
    return UploadForm(tablet_id, upload.file, declared_kind)
