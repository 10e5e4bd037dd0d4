"""Create the check-in and emergency tables."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "check_in",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_in_by_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["shift_assignment.id"],
            name=op.f("fk_check_in_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["checked_in_by_id"], ["membership.id"], name=op.f("fk_check_in_checked_in_by_id")
        ),
        sa.PrimaryKeyConstraint("assignment_id", name=op.f("pk_check_in")),
    )
