from fastapi import APIRouter

from kinlight.access.dependencies import BearerCredential, CurrentAccount
from kinlight.auth import service
from kinlight.auth.schemas import SessionCreate, SessionRead, SignInCodeCreate
from kinlight.rate_limits.service import ClientAddress
from kinlight.transaction import RequestTransaction

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_sign_in_code(
    transaction: RequestTransaction, client_address: ClientAddress, body: SignInCodeCreate
) -> None:
    await service.send_sign_in_code(transaction, body.email, client_address)


@router.post("/verify")
async def verify_sign_in_code(transaction: RequestTransaction, body: SessionCreate) -> SessionRead:
    """Sign in, creating the account if it is new. A new account's `display_name` is empty."""
    return await service.sign_in(transaction, body.email, body.code)


@router.delete("/session", status_code=204)
async def revoke_session(
    transaction: RequestTransaction, account: CurrentAccount, credential: BearerCredential
) -> None:
    await service.revoke_session(transaction, credential.token_hash)


@router.delete("/other-sessions", status_code=204)
async def revoke_other_sessions(
    transaction: RequestTransaction, account: CurrentAccount, credential: BearerCredential
) -> None:
    await service.revoke_other_sessions(transaction, account, credential.token_hash)
