"""Create incident reports and follow-ups, with the triggers that make them immutable."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    create_tables()
    # Comparing whole rows also covers any column that a later revision adds.
    op.execute("""
        CREATE TRIGGER incident_submitted_update BEFORE UPDATE ON incident FOR EACH ROW
        WHEN (
            OLD.snapshot IS NOT NULL
            AND to_jsonb(OLD) - '{state,closed_at,closed_by_id,shift_id}'::text[]
                <> to_jsonb(NEW) - '{state,closed_at,closed_by_id,shift_id}'::text[]
        )
        EXECUTE FUNCTION refuse_change()
    """)
    op.execute("""
        CREATE TRIGGER incident_submitted_delete BEFORE DELETE ON incident FOR EACH ROW
        WHEN (OLD.snapshot IS NOT NULL) EXECUTE FUNCTION refuse_change()
    """)
    op.execute("""
        CREATE TRIGGER incident_truncate BEFORE TRUNCATE ON incident
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()
    """)
    op.execute("""
        CREATE TRIGGER incident_follow_up_append_only
        BEFORE UPDATE OR DELETE OR TRUNCATE ON incident_follow_up
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()
    """)


def create_tables() -> None:
    op.create_table(
        "incident",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state", sa.Enum("DRAFT", "SUBMITTED", "CLOSED", name="incidentstate"), nullable=False
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("campus_id", sa.Uuid(), nullable=True),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "MEDICAL", "DISTURBANCE", "THEFT", "SUSPICIOUS", "OTHER", name="incidentcategory"
            ),
            nullable=True,
        ),
        sa.Column("severity", sa.Integer(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("location", sa.String(), nullable=False),
        sa.Column("narrative", sa.String(), nullable=False),
        sa.Column("people_involved", sa.String(), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("device_revisions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("number_year", sa.Integer(), nullable=True),
        sa.Column("number_sequence", sa.Integer(), nullable=True),
        sa.Column(
            "snapshot", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(state = 'CLOSED') = (closed_at IS NOT NULL)", name=op.f("ck_incident_closed_has_time")
        ),
        sa.CheckConstraint(
            "(state = 'DRAFT') = (snapshot IS NULL)",
            name=op.f("ck_incident_submitted_has_snapshot"),
        ),
        sa.CheckConstraint(
            "state = 'DRAFT' OR num_nulls(campus_id, category, severity, occurred_at) = 0",
            name=op.f("ck_incident_submitted_is_complete"),
        ),
        sa.CheckConstraint(
            "state = 'DRAFT' OR num_nulls(submitted_at, number_year, number_sequence) = 0",
            name=op.f("ck_incident_submitted_has_number"),
        ),
        sa.CheckConstraint(
            "cardinality(photo_ids) <= 10", name=op.f("ck_incident_photo_count_limit")
        ),
        sa.CheckConstraint("severity BETWEEN 1 AND 4", name=op.f("ck_incident_severity_range")),
        sa.ForeignKeyConstraint(["campus_id"], ["campus.id"], name=op.f("fk_incident_campus_id")),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_incident_church_id")),
        sa.ForeignKeyConstraint(
            ["closed_by_id"], ["membership.id"], name=op.f("fk_incident_closed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_incident_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shift.id"], name=op.f("fk_incident_shift_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incident")),
        sa.UniqueConstraint(
            "church_id",
            "number_year",
            "number_sequence",
            name=op.f("uq_incident_church_id_number_year_number_sequence"),
        ),
    )
    op.create_index(
        op.f("ix_incident_church_id_occurred_at_id"),
        "incident",
        ["church_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incident_church_id_state_created_by_id"),
        "incident",
        ["church_id", "state", "created_by_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incident_created_by_id_occurred_at_id"),
        "incident",
        ["created_by_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incident_search_vector"),
        "incident",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_incident_shift_id"), "incident", ["shift_id"], unique=False)
    op.create_table(
        "incident_follow_up",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["church_id"], ["church.id"], name=op.f("fk_incident_follow_up_church_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_incident_follow_up_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incident.id"], name=op.f("fk_incident_follow_up_incident_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incident_follow_up")),
    )
    op.create_index(
        op.f("ix_incident_follow_up_incident_id"),
        "incident_follow_up",
        ["incident_id"],
        unique=False,
    )
