from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kinlight.schemas import ApiModel, Email, UpdateModel, make_optional
from kinlight.tablets.models import MemberRole

MAX_BULK_TABLETS = 1000

AssignableRole = Literal[MemberRole.CAREGIVER, MemberRole.CALLER]
TabletIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_BULK_TABLETS)]


class ContactRead(ApiModel):
    account_id: UUID
    email: str
    display_name: str
    role: MemberRole
    auto_answer: bool


class ContactUpdate(UpdateModel):
    role: AssignableRole = make_optional()
    auto_answer: bool = make_optional()


class InvitationCreate(ApiModel):
    email: Email
    role: AssignableRole


class InvitationRead(ApiModel):
    id: UUID
    tablet_id: UUID
    email: str
    role: MemberRole
    expires_at: datetime


class ReceivedInvitationRead(ApiModel):
    id: UUID
    inviter_name: str
    role: MemberRole
    recipient_names: list[str] = Field(description="One for each tablet that an answer applies to.")


class ContactListRead(ApiModel):
    members: list[ContactRead]
    invitations: list[InvitationRead]


class BulkInvitationCreate(InvitationCreate):
    tablet_ids: TabletIds


class BulkContactCreate(ApiModel):
    email: Email
    tablet_ids: TabletIds


class BulkResultRead(ApiModel):
    changed_count: int = Field(description="Tablets on which the person's access changed.")
    unchanged_count: int = Field(description="Tablets to which the operation did not apply.")
