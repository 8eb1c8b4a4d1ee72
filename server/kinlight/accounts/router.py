from fastapi import APIRouter

from kinlight.access.dependencies import CurrentAccount
from kinlight.accounts import service
from kinlight.accounts.schemas import AccountRead, AccountUpdate
from kinlight.transaction import RequestTransaction

router = APIRouter(prefix="/account", tags=["accounts"])


@router.get("")
async def get_account(account: CurrentAccount) -> AccountRead:
    return AccountRead.model_validate(account)


@router.patch("")
async def update_account(
    transaction: RequestTransaction, account: CurrentAccount, body: AccountUpdate
) -> AccountRead:
    await service.rename_account(transaction, account, body.display_name)
    return AccountRead.model_validate(account)
