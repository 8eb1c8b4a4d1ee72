from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base, PrimaryKey


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    # Empty until the first sign-in has been completed.
    display_name: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
