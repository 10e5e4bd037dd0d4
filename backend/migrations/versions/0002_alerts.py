"""Create the alerts tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "alert_record",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "INCIDENT",
                "SCHEDULE",
                "ANNOUNCEMENT",
                "TASK",
                "CHAT",
                "EMERGENCY",
                name="alertkind",
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column(
            "subject",
            sa.Enum(
                "ANNOUNCEMENT",
                "CHANNEL",
                "EMERGENCY",
                "EVENT",
                "INCIDENT",
                "MEMBER",
                "TASK",
                "OPERATIONS_SUMMARY",
                "OWN_ACCOLADES",
                "SCHEDULE",
                name="alertsubject",
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("is_drill", sa.Boolean(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_alert_record_membership_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_record")),
    )
    op.create_index(
        op.f("ix_alert_record_membership_id_created_at_id"),
        "alert_record",
        ["membership_id", "created_at", "id"],
        unique=False,
    )
