from datetime import datetime
from uuid import UUID

from kinlight.schemas import ApiModel, PersonName


class AccountRead(ApiModel):
    id: UUID
    email: str
    display_name: str
    created_at: datetime


class AccountUpdate(ApiModel):
    display_name: PersonName
