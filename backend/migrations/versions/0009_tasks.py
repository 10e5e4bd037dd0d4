"""Create the task table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "task",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("details", sa.String(), nullable=False),
        sa.Column("checklist", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("campus_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status", sa.Enum("TODO", "IN_PROGRESS", "DONE", name="taskstatus"), nullable=False
        ),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_due_alert_sent", sa.Boolean(), nullable=False),
        sa.Column(
            "repeat_rule",
            sa.Enum("NONE", "DAILY", "WEEKLY", "MONTHLY", name="taskrepeatrule"),
            nullable=False,
        ),
        sa.Column("repeat_anchor_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("successor_id", sa.Uuid(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_by_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'DONE') = (completed_at IS NOT NULL)", name=op.f("ck_task_done_has_time")
        ),
        sa.CheckConstraint(
            "(due_at IS NULL) = (repeat_anchor_at IS NULL)", name=op.f("ck_task_due_has_anchor")
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["membership.id"], name=op.f("fk_task_assignee_id")
        ),
        sa.ForeignKeyConstraint(["campus_id"], ["campus.id"], name=op.f("fk_task_campus_id")),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_task_church_id")),
        sa.ForeignKeyConstraint(
            ["completed_by_id"], ["membership.id"], name=op.f("fk_task_completed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_task_created_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task")),
    )
    op.create_index(
        op.f("ix_task_assignee_id_status_position_id"),
        "task",
        ["assignee_id", "status", "position", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_task_church_id_status_position_id"),
        "task",
        ["church_id", "status", "position", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_task_due_at"),
        "task",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL"),
    )
