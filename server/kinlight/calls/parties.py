"""Authorization of the events of an existing call."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select

from kinlight.access.rules import Action, Feature, Role, has_feature
from kinlight.access.service import Principal, TabletAccess, authorize
from kinlight.calls.models import Call, CallDirection, CallEndReason
from kinlight.calls.service import end_call
from kinlight.errors import NotFoundError
from kinlight.realtime.emit import emit_to_account, emit_to_device
from kinlight.tablets.models import TabletMember
from kinlight.transaction import Transaction


@dataclass(frozen=True)
class CallParty:
    """The sender of an event: the call's tablet, or the member on its phone."""

    call: Call
    access: TabletAccess

    @property
    def is_tablet(self) -> bool:
        return self.access.role is Role.DEVICE

    @property
    def is_callee(self) -> bool:
        return self.is_tablet == (self.call.direction is CallDirection.TO_TABLET)

    def emit_to_peer(self, transaction: Transaction, event: str, payload: BaseModel) -> None:
        if not self.is_tablet:
            emit_to_device(transaction, self.call.tablet_id, event, payload)
        elif self.call.caller_id is not None:
            emit_to_account(transaction, self.call.caller_id, event, payload)


async def is_approved_caller(
    transaction: Transaction, tablet_id: UUID, account_id: UUID | None
) -> bool:
    auto_answer = await transaction.session.scalar(
        select(TabletMember.auto_answer).where(
            TabletMember.tablet_id == tablet_id, TabletMember.account_id == account_id
        )
    )
    return bool(auto_answer)


async def load_party(transaction: Transaction, principal: Principal, call_id: UUID) -> CallParty:
    """Lock the sender's call, and end it if its member or its tier no longer allows it."""
    statement = select(Call).where(Call.id == call_id).with_for_update()
    if principal.account is not None:
        statement = statement.where(Call.caller_id == principal.account.id)
    call = await transaction.session.scalar(statement)
    if call is None:
        raise NotFoundError("Call")
    access = await authorize(transaction, principal.credential, call.tablet_id, Action.JOIN_CALL)
    # The end of Plus does not cut a call that has been answered.
    is_tier_allowed = call.answered_at or has_feature(access.tablet, Feature.CALLS, transaction.now)
    if not (
        is_tier_allowed and await is_approved_caller(transaction, call.tablet_id, call.caller_id)
    ):
        await end_call(transaction, call, CallEndReason.ACCESS_REVOKED)
    return CallParty(call, access)
