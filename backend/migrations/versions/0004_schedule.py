"""Create the schedule tables."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "event_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("campus_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column(
            "type", sa.Enum("SERVICE", "TRAINING", "OTHER", name="eventtype"), nullable=False
        ),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("duration", sa.Interval(), nullable=False),
        sa.Column(
            "frequency",
            sa.Enum(
                "WEEKLY",
                "MONTHLY_BY_DATE",
                "MONTHLY_BY_WEEKDAY",
                "MONTHLY_BY_LAST_WEEKDAY",
                name="repeatfrequency",
            ),
            nullable=False,
        ),
        sa.Column("anchor_date", sa.Date(), nullable=False),
        sa.Column("until", sa.Date(), nullable=True),
        sa.Column("expanded_through", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["campus_id"], ["campus.id"], name=op.f("fk_event_series_campus_id")
        ),
        sa.ForeignKeyConstraint(
            ["church_id"], ["church.id"], name=op.f("fk_event_series_church_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_event_series_created_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event_series")),
    )
    op.create_table(
        "event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("campus_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column(
            "type", sa.Enum("SERVICE", "TRAINING", "OTHER", name="eventtype"), nullable=False
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("overridden_fields", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_event_positive_duration")),
        sa.ForeignKeyConstraint(["campus_id"], ["campus.id"], name=op.f("fk_event_campus_id")),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_event_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_event_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["series_id"], ["event_series.id"], name=op.f("fk_event_series_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event")),
    )
    op.create_index(
        op.f("ix_event_church_id_starts_at_id"),
        "event",
        ["church_id", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_event_series_id_occurrence_date"),
        "event",
        ["series_id", "occurrence_date"],
        unique=False,
    )
    op.create_index(op.f("ix_event_starts_at"), "event", ["starts_at"], unique=False)
    op.create_table(
        "shift_template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("role_name", sa.String(), nullable=False),
        sa.Column("slot_count", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["series_id"],
            ["event_series.id"],
            name=op.f("fk_shift_template_series_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_template")),
    )
    op.create_index(
        op.f("ix_shift_template_series_id"), "shift_template", ["series_id"], unique=False
    )
    op.create_table(
        "rotation",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("people_per_turn", sa.Integer(), nullable=False),
        sa.Column("next_position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_rotation_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["shift_template.id"],
            name=op.f("fk_rotation_template_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("template_id", name=op.f("pk_rotation")),
    )
    op.create_table(
        "shift",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("role_name", sa.String(), nullable=False),
        sa.Column("slot_count", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column("overridden_fields", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.CheckConstraint("slot_count BETWEEN 1 AND 20", name=op.f("ck_shift_slot_count_range")),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_shift_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_shift_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_shift_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["shift_template.id"],
            name=op.f("fk_shift_template_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift")),
    )
    op.create_index(op.f("ix_shift_event_id"), "shift", ["event_id"], unique=False)
    op.create_index(op.f("ix_shift_template_id"), "shift", ["template_id"], unique=False)
    op.create_table(
        "shift_template_requirement",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("accolade_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["accolade_id"],
            ["accolade.id"],
            name=op.f("fk_shift_template_requirement_accolade_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["shift_template.id"],
            name=op.f("fk_shift_template_requirement_template_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "template_id", "accolade_id", name=op.f("pk_shift_template_requirement")
        ),
    )
    op.create_table(
        "rotation_member",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_rotation_member_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["rotation.template_id"],
            name=op.f("fk_rotation_member_template_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("template_id", "membership_id", name=op.f("pk_rotation_member")),
    )
    op.create_index(
        op.f("ix_rotation_member_membership_id"), "rotation_member", ["membership_id"], unique=False
    )
    op.create_table(
        "shift_assignment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("ASSIGNED", "ACCEPTED", "DECLINED", name="assignmentstate"),
            nullable=False,
        ),
        sa.Column("assigned_by_id", sa.Uuid(), nullable=True),
        sa.Column("is_from_rotation", sa.Boolean(), nullable=False),
        sa.Column("reminded_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["assigned_by_id"], ["membership.id"], name=op.f("fk_shift_assignment_assigned_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_shift_assignment_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"],
            ["shift.id"],
            name=op.f("fk_shift_assignment_shift_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_assignment")),
        sa.UniqueConstraint(
            "shift_id", "membership_id", name=op.f("uq_shift_assignment_shift_id_membership_id")
        ),
    )
    op.create_index(
        op.f("ix_shift_assignment_membership_id"),
        "shift_assignment",
        ["membership_id"],
        unique=False,
    )
    op.create_table(
        "shift_requirement",
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("accolade_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["accolade_id"],
            ["accolade.id"],
            name=op.f("fk_shift_requirement_accolade_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"],
            ["shift.id"],
            name=op.f("fk_shift_requirement_shift_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("shift_id", "accolade_id", name=op.f("pk_shift_requirement")),
    )
