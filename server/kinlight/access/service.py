from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from kinlight.access.credentials import Credential, TokenKind
from kinlight.access.rules import (
    APPROVAL_REQUIRED_ACTIONS,
    ROLES_BY_ACTION,
    Action,
    Feature,
    Role,
    has_feature,
)
from kinlight.accounts.models import Account
from kinlight.auth.models import AccountSession
from kinlight.errors import ForbiddenError, NotFoundError, UnauthorizedError
from kinlight.settings.models import TabletSettings
from kinlight.tablets.models import Tablet, TabletMember
from kinlight.transaction import Transaction

# These run on every request, so they are built once.
SELECT_DEVICE = select(Tablet).where(Tablet.device_token == bindparam("token_hash"))
SELECT_DEVICE_WITH_SETTINGS = SELECT_DEVICE.add_columns(TabletSettings).join(TabletSettings)
SELECT_ACCOUNT = (
    select(Account).join(AccountSession).where(AccountSession.token_hash == bindparam("token_hash"))
)
SELECT_ACCOUNT_WITH_MEMBERSHIP = (
    select(Account, TabletMember, Tablet)
    .select_from(Account)
    .join(AccountSession)
    .outerjoin(
        TabletMember,
        (TabletMember.account_id == Account.id)
        & (TabletMember.tablet_id == bindparam("tablet_id")),
    )
    .outerjoin(Tablet, Tablet.id == TabletMember.tablet_id)
    .where(AccountSession.token_hash == bindparam("token_hash"))
)
SELECT_MEMBERSHIP_WITH_SETTINGS = SELECT_ACCOUNT_WITH_MEMBERSHIP.add_columns(
    TabletSettings
).outerjoin(TabletSettings, TabletSettings.tablet_id == Tablet.id)


@dataclass(frozen=True)
class Principal:
    """An authenticated client. Exactly one of `account` and `tablet` is set."""

    credential: Credential
    account: Account | None = None
    tablet: Tablet | None = None


@dataclass(frozen=True)
class TabletAccess:
    """A client's relation to one tablet. `account` and `member` are None for its device."""

    tablet: Tablet
    role: Role
    now: datetime
    account: Account | None = None
    member: TabletMember | None = None
    # Loaded only with `preloads_settings`.
    settings: TabletSettings | None = None

    def is_allowed(self, action: Action) -> bool:
        return self.role in ROLES_BY_ACTION[action] and not self._lacks_approval(action)

    def require_action(self, action: Action) -> None:
        if self.role not in ROLES_BY_ACTION[action]:
            raise ForbiddenError(f"Role {self.role} is not allowed to {action}")
        if self._lacks_approval(action):
            raise ForbiddenError(f"A caregiver needs auto_answer to {action}", "approver_required")

    def require_feature(self, feature: Feature) -> None:
        if not has_feature(self.tablet, feature, self.now):
            raise ForbiddenError(f"Feature {feature} requires tier plus", "upgrade_required")

    def require_account(self) -> Account:
        if self.account is None:
            raise ForbiddenError("A session token is required, got a device token")
        return self.account

    def _lacks_approval(self, action: Action) -> bool:
        return (
            action in APPROVAL_REQUIRED_ACTIONS
            and self.role is Role.CAREGIVER
            and not (self.member and self.member.auto_answer)
        )


async def authenticate(transaction: Transaction, credential: Credential) -> Principal:
    parameters = {"token_hash": credential.token_hash}
    if credential.kind is TokenKind.SESSION:
        if account := await transaction.session.scalar(SELECT_ACCOUNT, parameters):
            return Principal(credential, account=account)
    elif tablet := await transaction.session.scalar(SELECT_DEVICE, parameters):
        await retire_pairing_secret(transaction, tablet)
        return Principal(credential, tablet=tablet)
    raise UnauthorizedError


async def retire_pairing_secret(transaction: Transaction, tablet: Tablet) -> None:
    """The device has proved that it holds its token, so no further token may be issued."""
    if tablet.pairing_secret is not None:
        tablet.pairing_secret = None
        await transaction.commit()


async def authorize(
    transaction: Transaction,
    credential: Credential,
    tablet_id: UUID,
    action: Action,
    feature: Feature | None = None,
    preloads_settings: bool = False,
) -> TabletAccess:
    """Authenticate and authorize in one query. Raises 401, 404, 403 by role, then 403 by tier."""
    if credential.kind is TokenKind.SESSION:
        access = await load_member_access(transaction, credential, tablet_id, preloads_settings)
    else:
        access = await load_device_access(transaction, credential, tablet_id, preloads_settings)
    access.require_action(action)
    if feature is not None:
        access.require_feature(feature)
    return access


async def load_device_access(
    transaction: Transaction, credential: Credential, tablet_id: UUID, preloads_settings: bool
) -> TabletAccess:
    parameters = {"token_hash": credential.token_hash}
    statement = SELECT_DEVICE_WITH_SETTINGS if preloads_settings else SELECT_DEVICE
    row = (await transaction.session.execute(statement, parameters)).first()
    if row is None:
        raise UnauthorizedError
    await retire_pairing_secret(transaction, row.Tablet)
    if row.Tablet.id != tablet_id:
        raise NotFoundError("Tablet")
    settings = row.TabletSettings if preloads_settings else None
    return TabletAccess(row.Tablet, Role.DEVICE, transaction.now, settings=settings)


async def load_member_access(
    transaction: Transaction, credential: Credential, tablet_id: UUID, preloads_settings: bool
) -> TabletAccess:
    parameters = {"token_hash": credential.token_hash, "tablet_id": tablet_id}
    statement = (
        SELECT_MEMBERSHIP_WITH_SETTINGS if preloads_settings else SELECT_ACCOUNT_WITH_MEMBERSHIP
    )
    row = (await transaction.session.execute(statement, parameters)).first()
    if row is None:
        raise UnauthorizedError
    account, member, tablet = row[:3]
    if member is None:
        raise NotFoundError("Tablet")
    settings = row.TabletSettings if preloads_settings else None
    return TabletAccess(tablet, Role(member.role), transaction.now, account, member, settings)
