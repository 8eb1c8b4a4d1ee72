from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from kinlight.database import Base, TabletForeignKey

# The revision of a tablet that has no row.
INITIAL_REVISION = UUID(int=0)


class SyncRevision(Base):
    """Replaced by each transaction that changes something that the tablet's device may see.

    It is random: a counter could repeat a value after a backup is restored.
    """

    __tablename__ = "sync_revisions"

    tablet_id: Mapped[TabletForeignKey] = mapped_column(primary_key=True)
    revision: Mapped[UUID]
    previous_revision: Mapped[UUID]
