from datetime import datetime
from uuid import UUID

from pydantic import Field

from kinlight.contacts.schemas import ContactRead
from kinlight.schemas import ApiModel, PersonName


class AccountRead(ApiModel):
    id: UUID
    email: str
    display_name: str
    created_at: datetime


class AccountUpdate(ApiModel):
    display_name: PersonName


class JoinedTabletRead(ApiModel):
    id: UUID
    recipient_name: str


class OwnedTabletRead(JoinedTabletRead):
    other_members: list[ContactRead]


class DeletionPreviewRead(ApiModel):
    owned_tablets: list[OwnedTabletRead] = Field(description="Deleted with all their data.")
    joined_tablets: list[JoinedTabletRead] = Field(
        description="These lose the account's messages and photos. Their reminders keep running."
    )
