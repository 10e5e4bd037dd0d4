"""Create the alert and announcement tables."""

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
                "RESOURCE",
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
        sa.Column("delivery_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_device_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_alert_record_membership_id")
        ),
        sa.PrimaryKeyConstraint("id", "membership_id", name=op.f("pk_alert_record")),
    )
    op.create_index(
        op.f("ix_alert_record_delivery_due_at"),
        "alert_record",
        ["delivery_due_at"],
        unique=False,
        postgresql_where=sa.text("delivery_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_alert_record_membership_id"),
        "alert_record",
        ["membership_id"],
        unique=False,
        postgresql_where=sa.text("kind <> 'CHAT' AND read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_alert_record_membership_id_created_at_id"),
        "alert_record",
        ["membership_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("kind <> 'CHAT'"),
    )
    op.create_index(
        op.f("ix_alert_record_subject_id"),
        "alert_record",
        ["subject_id"],
        unique=False,
        postgresql_where=sa.text("kind <> 'CHAT'"),
    )
    op.create_table(
        "announcement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("campus_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["campus_id"], ["campus.id"], name=op.f("fk_announcement_campus_id")
        ),
        sa.ForeignKeyConstraint(
            ["church_id"], ["church.id"], name=op.f("fk_announcement_church_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_announcement_created_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcement")),
    )
    op.create_index(
        op.f("ix_announcement_church_id_created_at_id"),
        "announcement",
        ["church_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "announcement_receipt",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["announcement.id"],
            name=op.f("fk_announcement_receipt_announcement_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_announcement_receipt_membership_id")
        ),
        sa.PrimaryKeyConstraint(
            "announcement_id", "membership_id", name=op.f("pk_announcement_receipt")
        ),
    )
