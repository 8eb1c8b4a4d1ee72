from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kinlight.access.credentials import Credential, parse_token
from kinlight.access.rules import Action, Feature
from kinlight.access.service import Principal, TabletAccess, authenticate, authorize
from kinlight.accounts.models import Account
from kinlight.errors import ForbiddenError, UnauthorizedError
from kinlight.tablets.models import Tablet
from kinlight.transaction import RequestTransaction

bearer_scheme = HTTPBearer(auto_error=False)


async def get_credential(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Credential:
    if authorization is None:
        raise UnauthorizedError
    return parse_token(authorization.credentials)


# Parsed but not yet verified: pass it to `authorize`.
BearerCredential = Annotated[Credential, Depends(get_credential)]


async def get_principal(transaction: RequestTransaction, credential: BearerCredential) -> Principal:
    return await authenticate(transaction, credential)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_current_account(principal: CurrentPrincipal) -> Account:
    if principal.account is None:
        raise ForbiddenError("A session token is required, got a device token")
    return principal.account


async def get_current_device(principal: CurrentPrincipal) -> Tablet:
    if principal.tablet is None:
        raise ForbiddenError("A device token is required, got a session token")
    return principal.tablet


CurrentAccount = Annotated[Account, Depends(get_current_account)]
CurrentDevice = Annotated[Tablet, Depends(get_current_device)]


def require_access(
    action: Action, feature: Feature | None = None, preloads_settings: bool = False
) -> Any:
    """Build the dependency that yields a `TabletAccess` for the path's `tablet_id`."""

    async def get_access(
        transaction: RequestTransaction, credential: BearerCredential, tablet_id: UUID
    ) -> TabletAccess:
        return await authorize(
            transaction, credential, tablet_id, action, feature, preloads_settings
        )

    return Depends(get_access)
