"""Add the sync revisions, the report backlog and the media usage totals"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def create_tablet_table(name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        name,
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        *columns,
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f(f"fk_{name}_tablet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("tablet_id", name=op.f(f"pk_{name}")),
    )


def upgrade() -> None:
    create_tablet_table(
        "sync_revisions",
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.Column("previous_revision", sa.Uuid(), nullable=False),
    )
    op.create_table(
        "report_backlog",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_backlog")),
    )
    create_tablet_table("media_usage", sa.Column("used_bytes", sa.BigInteger(), nullable=False))
    op.execute(
        "INSERT INTO media_usage (tablet_id, used_bytes)"
        " SELECT tablet_id, sum(size_bytes) FROM media GROUP BY tablet_id"
    )


def downgrade() -> None:
    for name in ("media_usage", "report_backlog", "sync_revisions"):
        op.drop_table(name)
