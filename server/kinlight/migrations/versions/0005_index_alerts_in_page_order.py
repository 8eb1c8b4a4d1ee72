"""Index alerts in page order"""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(op.f("ix_alerts_raised_at_id"), "alerts", ["raised_at", "id"])
    op.drop_index(op.f("ix_alerts_raised_at"), table_name="alerts")


def downgrade() -> None:
    op.create_index(op.f("ix_alerts_raised_at"), "alerts", ["raised_at"])
    op.drop_index(op.f("ix_alerts_raised_at_id"), table_name="alerts")
