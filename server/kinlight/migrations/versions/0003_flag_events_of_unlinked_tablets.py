"""Flag the reminder events of unlinked tablets"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "reminder_events",
        sa.Column("is_tablet_unlinked", sa.Boolean(), server_default=sa.false(), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("reminder_events", "is_tablet_unlinked")
