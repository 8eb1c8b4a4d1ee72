"""Test logins: sessions and paired tablets without a code."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from dev.rows import insert_tablet
from kinlight.access.rules import Action
from kinlight.accounts.models import Account
from kinlight.accounts.schemas import AccountRead
from kinlight.accounts.service import get_or_create_account
from kinlight.auth.schemas import SessionRead
from kinlight.auth.service import create_session
from kinlight.pairing.schemas import DeviceTokenRead
from kinlight.pairing.service import issue_device_token
from kinlight.realtime.emit import close_sockets, publish_change
from kinlight.realtime.rooms import get_device_room
from kinlight.schemas import ApiModel, Email, Instant, PersonName, TimezoneName
from kinlight.subscription.service import set_tier
from kinlight.tablets.locking import lock_tablet
from kinlight.tablets.models import Tablet, Tier
from kinlight.tablets.schemas import TabletProfileRead
from kinlight.tablets.views import build_profile
from kinlight.transaction import RequestTransaction, Transaction

router = APIRouter(prefix="/dev")

MAX_LISTED_LOGINS = 50


class LoginCreate(ApiModel):
    email: Email
    display_name: PersonName | None = None


class TierUpdate(ApiModel):
    tier: Tier = Tier.FREE
    plus_expires_at: Instant | None = None


class PairedTabletCreate(TierUpdate):
    owner_email: Email
    recipient_name: PersonName = "Ruth"
    timezone: TimezoneName = "America/New_York"


class LoginsRead(ApiModel):
    accounts: list[AccountRead]
    tablets: list[TabletProfileRead]


async def get_named_account(transaction: Transaction, email: str, name: str | None) -> Account:
    account = await get_or_create_account(transaction, email)
    account.display_name = name or account.display_name or email.partition("@")[0].title()
    return account


@router.get("/logins")
async def list_logins(transaction: RequestTransaction) -> LoginsRead:
    accounts = await transaction.session.scalars(
        select(Account).order_by(Account.created_at, Account.email).limit(MAX_LISTED_LOGINS)
    )
    tablets = await transaction.session.scalars(
        select(Tablet).order_by(Tablet.created_at, Tablet.recipient_name).limit(MAX_LISTED_LOGINS)
    )
    return LoginsRead(
        accounts=[AccountRead.model_validate(account) for account in accounts],
        tablets=[build_profile(tablet, transaction.now) for tablet in tablets],
    )


@router.post("/login")
async def create_account_login(transaction: RequestTransaction, body: LoginCreate) -> SessionRead:
    account = await get_named_account(transaction, body.email, body.display_name)
    return create_session(transaction, account)


@router.post("/tablets")
async def create_paired_tablet(
    transaction: RequestTransaction, body: PairedTabletCreate
) -> DeviceTokenRead:
    owner = await get_named_account(transaction, body.owner_email, None)
    tablet = await insert_tablet(transaction, owner, **body.model_dump(exclude={"owner_email"}))
    await publish_change(transaction, "tablets", tablet.id, Action.VIEW_TABLET)
    return issue_device_token(tablet)


@router.post("/tablets/{tablet_id}/login")
async def create_tablet_login(transaction: RequestTransaction, tablet_id: UUID) -> DeviceTokenRead:
    """Issue a new device token. A device that holds the previous one returns to pairing."""
    tablet = await lock_tablet(transaction, tablet_id)
    tablet.paired_at = tablet.paired_at or transaction.now
    close_sockets(transaction, [get_device_room(tablet_id)])
    return issue_device_token(tablet)


@router.post("/tablets/{tablet_id}/tier")
async def update_tier(
    transaction: RequestTransaction, tablet_id: UUID, body: TierUpdate
) -> TabletProfileRead:
    tablet = await lock_tablet(transaction, tablet_id)
    await set_tier(transaction, tablet, body.tier, body.plus_expires_at)
    return build_profile(tablet, transaction.now)
