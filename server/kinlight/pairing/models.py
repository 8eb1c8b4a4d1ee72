from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base


class Pairing(Base):
    """An unclaimed pairing code. A claim moves both hashes to the tablet's row."""

    __tablename__ = "pairings"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    secret_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
