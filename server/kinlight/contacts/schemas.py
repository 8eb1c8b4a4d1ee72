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
    recipient_name: str
    email: str
    role: MemberRole
    inviter_name: str
    expires_at: datetime


class ContactListRead(ApiModel):
    members: list[ContactRead]
    invitations: list[InvitationRead]


class BulkInvitationCreate(InvitationCreate):
    tablet_ids: TabletIds


class BulkRemovalCreate(ApiModel):
    email: Email
    tablet_ids: TabletIds


class BulkResultRead(ApiModel):
    changed_count: int = Field(description="Tablets on which the person was invited or removed.")
    unchanged_count: int = Field(
        description="Tablets that they already belong to (invite), or own or are not on (remove)."
    )
