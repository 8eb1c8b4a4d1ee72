from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import AccountForeignKey, Base


class AccountSession(Base):
    """One signed-in phone."""

    __tablename__ = "account_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[AccountForeignKey] = mapped_column(index=True)
    created_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
