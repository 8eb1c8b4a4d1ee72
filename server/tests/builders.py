from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import select, update

from dev.rows import insert_account, insert_member, insert_tablet
from kinlight.access.credentials import TokenKind, generate_token
from kinlight.auth.models import AccountSession
from kinlight.hashing import hash_token
from kinlight.tablets.models import MemberRole, Tier
from kinlight.transaction import open_transaction


@dataclass
class Actor:
    """An account or a tablet's device: its row as inserted, and its token."""

    row: object
    token: str

    @property
    def id(self):
        return self.row.id

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@dataclass
class Family:
    tablet: Actor
    owner: Actor
    caregiver: Actor
    caller: Actor

    @property
    def url(self):
        return f"/tablets/{self.tablet.id}"


class Builder:
    """Arranges and inspects rows. Each call commits its own transaction."""

    def __init__(self, runtime):
        self._runtime = runtime

    async def create_account(self, display_name="Dana", email=None):
        email = email or f"{uuid4().hex[:12]}@example.com"
        async with open_transaction(self._runtime) as transaction:
            account = await insert_account(transaction, email, display_name)
        return await self.create_session(account)

    async def create_session(self, account):
        token = generate_token(TokenKind.SESSION)
        now = self._runtime.services.clock.now()
        await self.insert_rows(
            AccountSession(token_hash=hash_token(token), account_id=account.id, created_at=now)
        )
        return Actor(account, token)

    async def create_tablet(self, owner, **columns):
        """A paired Plus tablet in America/New_York, online at the clock's current time."""
        token = generate_token(TokenKind.DEVICE)
        defaults = {"tier": Tier.PLUS, "device_token": hash_token(token), "socket_id": "socket-id"}
        async with open_transaction(self._runtime) as transaction:
            return Actor(await insert_tablet(transaction, owner.row, **defaults | columns), token)

    async def add_member(self, tablet, account, role, auto_answer=True):
        async with open_transaction(self._runtime) as transaction:
            await insert_member(transaction, tablet.row, account.row, MemberRole(role), auto_answer)

    async def create_family(self, **tablet_columns):
        owner = await self.create_account("Dana")
        caregiver = await self.create_account("Marcus")
        caller = await self.create_account("Lily")
        tablet = await self.create_tablet(owner, **tablet_columns)
        await self.add_member(tablet, caregiver, MemberRole.CAREGIVER)
        await self.add_member(tablet, caller, MemberRole.CALLER)
        return Family(tablet, owner, caregiver, caller)

    async def insert_rows(self, *rows):
        async with open_transaction(self._runtime) as transaction:
            transaction.session.add_all(rows)

    async def update_rows(self, model, *conditions, **values):
        async with open_transaction(self._runtime) as transaction:
            await transaction.session.execute(update(model).where(*conditions).values(**values))

    async def list_rows(self, model, *conditions):
        async with open_transaction(self._runtime) as transaction:
            return list(await transaction.session.scalars(select(model).where(*conditions)))
