from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kinlight.calls.models import Call, CallDirection, CallEndReason, CallState
from kinlight.pagination import Page
from kinlight.schemas import ApiModel

Revision = Annotated[int, Field(ge=0, le=100_000)]


class CallPartyRead(ApiModel):
    id: UUID
    display_name: str


class CallRead(ApiModel):
    id: UUID
    caller: CallPartyRead | None
    direction: CallDirection
    state: CallState
    end_reason: CallEndReason | None
    started_at: datetime
    connected_at: datetime | None
    ended_at: datetime | None


class CallPage(Page[CallRead]):
    pass


class DescriptionSignal(ApiModel):
    type: Literal["offer", "answer"]
    revision: Revision
    sdp: Annotated[str, Field(max_length=64_000)]


class CandidateSignal(ApiModel):
    type: Literal["candidate"]
    revision: Revision
    candidate: Annotated[str, Field(max_length=1_000)]
    sdp_mid: Annotated[str, Field(max_length=64)] | None
    sdp_m_line_index: Annotated[int, Field(ge=0, le=64)] | None


class MediaSignal(ApiModel):
    type: Literal["media"]
    is_microphone_on: bool
    is_camera_on: bool


class CallReference(ApiModel):
    call_id: UUID


class CallRing(CallReference):
    """A phone gives `tablet_id`; a tablet gives `account_id`."""

    tablet_id: UUID | None = None
    account_id: UUID | None = None


class CallSignal(CallReference):
    signal: Annotated[
        DescriptionSignal | CandidateSignal | MediaSignal, Field(discriminator="type")
    ]


class CallSync(CallReference):
    is_connected: bool


class CallEnd(CallReference):
    reason: CallEndReason


class IceServer(ApiModel):
    urls: list[str]
    username: str
    credential: str


class IncomingRing(CallReference):
    tablet_id: UUID
    caller_name: str
    ice_servers: list[IceServer]


class CallStatus(CallReference):
    is_answered: bool
    end_reason: CallEndReason | None
    is_call_request_sent: bool


class RingReply(CallStatus):
    ice_servers: list[IceServer]


def build_call_status(call: Call) -> CallStatus:
    return CallStatus(
        call_id=call.id,
        is_answered=call.answered_at is not None,
        end_reason=call.end_reason,
        is_call_request_sent=call.is_call_request,
    )
