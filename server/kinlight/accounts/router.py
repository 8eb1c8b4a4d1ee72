from fastapi import APIRouter

from kinlight.access.dependencies import CurrentAccount
from kinlight.accounts import deletion, service
from kinlight.accounts.schemas import AccountRead, AccountUpdate, DeletionPreviewRead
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


@router.get("/deletion-preview")
async def get_deletion_preview(
    transaction: RequestTransaction, account: CurrentAccount
) -> DeletionPreviewRead:
    return await deletion.preview_deletion(transaction, account)


@router.delete("", status_code=204)
async def delete_account(transaction: RequestTransaction, account: CurrentAccount) -> None:
    await deletion.delete_account(transaction, account)
