from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed hash of the limit's name and its subject, so no address is stored.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
