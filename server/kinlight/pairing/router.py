from fastapi import APIRouter

from kinlight.access.dependencies import BearerCredential, CurrentAccount
from kinlight.pairing import service
from kinlight.pairing.schemas import ClaimCreate, DeviceTokenCreate, DeviceTokenRead, PairingRead
from kinlight.rate_limits.service import ClientAddress
from kinlight.tablets.schemas import TabletRead
from kinlight.tablets.views import load_tablet_read
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["pairing"])


@router.post("/pairings", status_code=201)
async def create_pairing(
    transaction: RequestTransaction, client_address: ClientAddress
) -> PairingRead:
    return await service.create_pairing(transaction, client_address)


@router.post("/pairings/token")
async def create_device_token(
    transaction: RequestTransaction, body: DeviceTokenCreate
) -> DeviceTokenRead:
    """Once the code is claimed, each call replaces the previous token, until one is used."""
    return await service.exchange_pairing_secret(transaction, body.pairing_secret)


@router.post("/tablets/claim")
async def claim_tablet(
    transaction: RequestTransaction,
    credential: BearerCredential,
    account: CurrentAccount,
    body: ClaimCreate,
) -> TabletRead:
    access = await service.claim_tablet(transaction, credential, account, body)
    return await load_tablet_read(transaction, access)
