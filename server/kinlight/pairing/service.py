import secrets
from datetime import timedelta

from sqlalchemy import select

from kinlight.access.credentials import Credential, TokenKind, generate_token
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess, authorize
from kinlight.accounts.models import Account
from kinlight.errors import ApiError, ConflictError, InvalidFieldsError
from kinlight.hashing import hash_token, hash_with_secret_key
from kinlight.pairing.lookup import is_pairing_secret_active
from kinlight.pairing.models import Pairing
from kinlight.pairing.schemas import ClaimCreate, DeviceTokenRead, PairingRead, TabletClaimed
from kinlight.rate_limits.service import RateLimit, enforce_rate_limit
from kinlight.realtime.emit import emit_to_rooms, publish_change
from kinlight.realtime.rooms import get_token_room
from kinlight.reminders import service as reminders_service
from kinlight.tablets import service as tablets_service
from kinlight.tablets.models import Tablet, TabletMember
from kinlight.tablets.schemas import TabletUpdate
from kinlight.transaction import Transaction

# Omits look-alikes: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, U V.
CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"
CODE_CHARACTER_COUNT = 8
CODE_LIFETIME = timedelta(minutes=15)
CLAIMED_EVENT = "tablet:claimed"
# Sized for a care home that sets up its tablets together, behind one address.
PAIRINGS_PER_CLIENT = RateLimit("pairings_per_client", 200, timedelta(minutes=15))
CLAIMS_PER_ACCOUNT = RateLimit("claims_per_account", 60, timedelta(minutes=15))


def hash_code(transaction: Transaction, code: str) -> str:
    return hash_with_secret_key(transaction.config, f"pairing:{code}")


async def create_pairing(transaction: Transaction, client_address: str) -> PairingRead:
    await enforce_rate_limit(transaction, PAIRINGS_PER_CLIENT, client_address)
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_CHARACTER_COUNT))
    secret = generate_token(TokenKind.PAIRING)
    pairing = Pairing(
        code_hash=hash_code(transaction, code),
        secret_hash=hash_token(secret),
        expires_at=transaction.now + CODE_LIFETIME,
    )
    transaction.session.add(pairing)
    return PairingRead(code=code, pairing_secret=secret, expires_at=pairing.expires_at)


async def claim_tablet(
    transaction: Transaction, credential: Credential, account: Account, claim: ClaimCreate
) -> TabletAccess:
    await enforce_rate_limit(transaction, CLAIMS_PER_ACCOUNT, account.id)
    access = None
    if claim.tablet_id is not None:
        access = await authorize(transaction, credential, claim.tablet_id, Action.REPLACE_DEVICE)

    code_hash = hash_code(transaction, claim.code)
    pairing = await transaction.session.get(Pairing, code_hash, with_for_update=True)
    if pairing is None or pairing.expires_at <= transaction.now:
        return await find_earlier_claim(transaction, credential, account, claim)

    if access is None:
        access = await tablets_service.create_tablet(transaction, account, claim)
        await link_device(transaction, access.tablet, pairing)
    else:
        await replace_device(transaction, access.tablet, pairing, claim)
    return access


async def find_earlier_claim(
    transaction: Transaction, credential: Credential, account: Account, claim: ClaimCreate
) -> TabletAccess:
    """Answer a retried claim with the tablet that the code is already linked to."""
    tablet_id = await transaction.session.scalar(
        select(Tablet.id)
        .join(TabletMember)
        .where(
            Tablet.pairing_code == hash_code(transaction, claim.code),
            TabletMember.account_id == account.id,
        )
    )
    if tablet_id is None or claim.tablet_id not in (None, tablet_id):
        raise InvalidFieldsError(
            {"code": "That code is wrong or has expired. Check the code on the tablet."},
            code="invalid_pairing_code",
        )
    return await authorize(transaction, credential, tablet_id, Action.MANAGE_TABLET)


async def link_device(transaction: Transaction, tablet: Tablet, pairing: Pairing) -> None:
    tablet.pairing_code = pairing.code_hash
    tablet.pairing_secret = pairing.secret_hash
    tablet.paired_at = tablet.last_seen_at = transaction.now
    await transaction.session.delete(pairing)
    room = get_token_room(pairing.secret_hash)
    emit_to_rooms(transaction, [room], CLAIMED_EVENT, TabletClaimed(tablet_id=tablet.id))
    await publish_change(transaction, "tablets", tablet.id, Action.VIEW_TABLET)


async def replace_device(
    transaction: Transaction, tablet: Tablet, pairing: Pairing, claim: ClaimCreate
) -> None:
    await tablets_service.unlink_device(transaction, tablet)
    await tablets_service.update_tablet(transaction, tablet, TabletUpdate.model_validate(claim))
    await link_device(transaction, tablet, pairing)
    await reminders_service.reschedule_tablet_reminders(transaction, tablet)


def issue_device_token(tablet: Tablet) -> DeviceTokenRead:
    """Replace the tablet's device token."""
    token = generate_token(TokenKind.DEVICE)
    tablet.device_token = hash_token(token)
    return DeviceTokenRead(token=token, tablet_id=tablet.id)


async def exchange_pairing_secret(transaction: Transaction, secret: str) -> DeviceTokenRead:
    secret_hash = hash_token(secret)
    tablet = await transaction.session.scalar(
        select(Tablet).filter_by(pairing_secret=secret_hash).with_for_update(key_share=True)
    )
    if tablet is not None:
        return issue_device_token(tablet)
    if await is_pairing_secret_active(transaction, secret_hash):
        raise ConflictError("pairing_pending", "The pairing code has not been claimed")
    raise ApiError(410, "pairing_expired", "The pairing secret is unknown, expired or used")
