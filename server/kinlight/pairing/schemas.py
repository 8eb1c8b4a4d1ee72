from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kinlight.schemas import ApiModel, Line, remove_separators
from kinlight.tablets.schemas import TabletCreate


def normalize_pairing_code(code: str) -> str:
    return remove_separators(code).upper()


class PairingRead(ApiModel):
    code: str
    pairing_secret: str
    expires_at: datetime


class ClaimCreate(TabletCreate):
    code: Annotated[
        Line, Field(min_length=1, max_length=40), AfterValidator(normalize_pairing_code)
    ]
    tablet_id: UUID | None = Field(default=None, description="Replaces this tablet's device.")


class TabletClaimed(ApiModel):
    tablet_id: UUID


class DeviceTokenCreate(ApiModel):
    pairing_secret: Annotated[Line, Field(min_length=1, max_length=200)]


class DeviceTokenRead(ApiModel):
    token: str
    tablet_id: UUID
