"""Record who saved each meeting"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("meetings", sa.Column("saved_by", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_meetings_saved_by"),
        "meetings",
        "accounts",
        ["saved_by"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_index(op.f("ix_meetings_saved_by"), "meetings", ["saved_by"])
    # The authors of existing meetings are unknown. Attributed to the owner, none is suspended.
    op.execute(
        "UPDATE meetings SET saved_by = tablets.owner_id FROM tablets WHERE tablets.id = tablet_id"
    )


def downgrade() -> None:
    op.drop_column("meetings", "saved_by")
