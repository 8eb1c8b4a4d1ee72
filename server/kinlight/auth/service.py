import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from kinlight.access.credentials import TokenKind, generate_token
from kinlight.accounts.models import Account
from kinlight.accounts.schemas import AccountRead
from kinlight.accounts.service import get_or_create_account
from kinlight.auth.models import AccountSession, SignInCode
from kinlight.auth.schemas import SessionRead
from kinlight.errors import ApiError, InvalidFieldsError
from kinlight.hashing import hash_token, hash_with_secret_key
from kinlight.mail.mailer import Mail, MailDeliveryError
from kinlight.rate_limits.service import RateLimit, enforce_rate_limit
from kinlight.realtime.emit import close_sockets
from kinlight.realtime.rooms import get_token_room
from kinlight.transaction import Transaction

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
CODES_PER_CLIENT = RateLimit("sign_in_codes_per_client", 60, timedelta(minutes=15))
CODES_PER_ADDRESS = RateLimit("sign_in_codes_per_address", 5, timedelta(minutes=15))
DAILY_CODES_PER_ADDRESS = RateLimit("daily_sign_in_codes_per_address", 30, timedelta(days=1))


def hash_code(transaction: Transaction, email: str, code: str) -> str:
    return hash_with_secret_key(transaction.config, f"sign-in:{email}:{code}")


def compose_code_mail(email: str, code: str) -> Mail:
    return Mail(
        to=email,
        subject="Your Kinlight sign-in code",
        body=(
            f"Your Kinlight sign-in code is {code}\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. Don't share it.\n\n"
            "If you didn't ask for it, you can ignore this e-mail.\n"
        ),
    )


async def send_sign_in_code(transaction: Transaction, email: str, client_address: str) -> None:
    await enforce_rate_limit(transaction, CODES_PER_CLIENT, client_address)
    await enforce_rate_limit(transaction, CODES_PER_ADDRESS, email)
    await enforce_rate_limit(transaction, DAILY_CODES_PER_ADDRESS, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(transaction, email, code),
        "attempt_count": 0,
        "expires_at": transaction.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await transaction.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await transaction.commit()
    # Not through the outbox, which would store the code in clear text and hide a failure.
    try:
        await transaction.services.mailer.send_mail(compose_code_mail(email, code))
    except MailDeliveryError as error:
        logger.warning("Sign-in code not sent: %s", error)
        if error.is_permanent:
            raise InvalidFieldsError({"email": "We can't send mail to this address."}) from None
        raise ApiError(503, "mail_unavailable", "The SMTP server is unavailable") from None


async def consume_sign_in_code(transaction: Transaction, email: str, code: str) -> None:
    row = await transaction.session.get(SignInCode, email, with_for_update=True)
    if row and row.expires_at > transaction.now and row.attempt_count < MAX_CODE_ATTEMPTS:
        if hmac.compare_digest(row.code_hash, hash_code(transaction, email, code)):
            await transaction.session.delete(row)
            return
        row.attempt_count += 1
        await transaction.commit()
    raise InvalidFieldsError(
        {"code": "That code is wrong or has expired. Try again."}, code="invalid_sign_in_code"
    )


async def sign_in(transaction: Transaction, email: str, code: str) -> SessionRead:
    await consume_sign_in_code(transaction, email, code)
    return create_session(transaction, await get_or_create_account(transaction, email))


def create_session(transaction: Transaction, account: Account) -> SessionRead:
    token = generate_token(TokenKind.SESSION)
    transaction.session.add(
        AccountSession(
            token_hash=hash_token(token), account_id=account.id, created_at=transaction.now
        )
    )
    return SessionRead(token=token, account=AccountRead.model_validate(account))


async def revoke_session(transaction: Transaction, token_hash: str) -> None:
    await transaction.session.execute(delete(AccountSession).filter_by(token_hash=token_hash))
    close_sockets(transaction, [get_token_room(token_hash)])


async def revoke_other_sessions(
    transaction: Transaction, account: Account, current_token_hash: str
) -> None:
    token_hashes = await transaction.session.scalars(
        delete(AccountSession)
        .where(
            AccountSession.account_id == account.id,
            AccountSession.token_hash != current_token_hash,
        )
        .returning(AccountSession.token_hash)
    )
    close_sockets(transaction, [get_token_room(token_hash) for token_hash in token_hashes])
