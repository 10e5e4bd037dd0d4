"""Create the check-in and emergency tables."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "emergency",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("campus_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "MEDICAL", "MISSING_CHILD", "DISTURBANCE", "FIRE", "OTHER", name="emergencytype"
            ),
            nullable=False,
        ),
        sa.Column("location", sa.String(), nullable=False),
        sa.Column("is_drill", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("ACTIVE", "RESOLVED", "FALSE_ALARM", name="emergencystatus"),
            nullable=False,
        ),
        sa.Column("escalated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("published_seen_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'ACTIVE') = (ended_at IS NULL)", name=op.f("ck_emergency_ended_has_time")
        ),
        sa.ForeignKeyConstraint(["campus_id"], ["campus.id"], name=op.f("fk_emergency_campus_id")),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_emergency_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_emergency_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shift.id"], name=op.f("fk_emergency_shift_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emergency")),
    )
    op.create_index(
        op.f("ix_emergency_church_id"),
        "emergency",
        ["church_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(op.f("ix_emergency_shift_id"), "emergency", ["shift_id"], unique=False)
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
    op.create_table(
        "emergency_recipient",
        sa.Column("emergency_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("role_name", sa.String(), nullable=True),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "response",
            sa.Enum("RESPONDING", "ACKNOWLEDGED", name="emergencyresponse"),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["emergency_id"], ["emergency.id"], name=op.f("fk_emergency_recipient_emergency_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_emergency_recipient_membership_id")
        ),
        sa.PrimaryKeyConstraint(
            "emergency_id", "membership_id", name=op.f("pk_emergency_recipient")
        ),
    )
    op.create_table(
        "emergency_timeline_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("emergency_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "RAISED",
                "RESPONDING",
                "ACKNOWLEDGED",
                "UPDATE",
                "ESCALATED",
                "RESOLVED",
                "FALSE_ALARM",
                name="timelineentrykind",
            ),
            nullable=False,
        ),
        sa.Column("body", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["church_id"], ["church.id"], name=op.f("fk_emergency_timeline_entry_church_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"],
            ["membership.id"],
            name=op.f("fk_emergency_timeline_entry_created_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["emergency_id"],
            ["emergency.id"],
            name=op.f("fk_emergency_timeline_entry_emergency_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emergency_timeline_entry")),
    )
    op.create_index(
        op.f("ix_emergency_timeline_entry_emergency_id"),
        "emergency_timeline_entry",
        ["emergency_id"],
        unique=False,
    )
