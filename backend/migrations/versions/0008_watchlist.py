"""Create watchlist subjects with their photos, notes and links to incidents."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "watch_subject",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("alias", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("risk_level", sa.Enum("LOW", "MEDIUM", "HIGH", name="risklevel"), nullable=False),
        sa.Column("status", sa.Enum("ACTIVE", "ARCHIVED", name="subjectstatus"), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["church_id"], ["church.id"], name=op.f("fk_watch_subject_church_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_watch_subject_created_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_watch_subject")),
    )
    op.create_index(
        op.f("ix_watch_subject_church_id_status_updated_at_id"),
        "watch_subject",
        ["church_id", "status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_watch_subject_search_vector"),
        "watch_subject",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "watch_note",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_watch_note_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_watch_note_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["watch_subject.id"], name=op.f("fk_watch_note_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_watch_note")),
    )
    op.create_index(
        op.f("ix_watch_note_search_vector"),
        "watch_note",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_watch_note_subject_id"), "watch_note", ["subject_id"], unique=False)
    op.create_table(
        "watch_photo",
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_watch_photo_media_id")),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["watch_subject.id"], name=op.f("fk_watch_photo_subject_id")
        ),
        sa.PrimaryKeyConstraint("media_id", name=op.f("pk_watch_photo")),
    )
    op.create_index(op.f("ix_watch_photo_subject_id"), "watch_photo", ["subject_id"], unique=False)
    op.create_table(
        "incident_subject_link",
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["incident_id"],
            ["incident.id"],
            name=op.f("fk_incident_subject_link_incident_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["watch_subject.id"], name=op.f("fk_incident_subject_link_subject_id")
        ),
        sa.PrimaryKeyConstraint("incident_id", name=op.f("pk_incident_subject_link")),
    )
    op.create_index(
        op.f("ix_incident_subject_link_subject_id"),
        "incident_subject_link",
        ["subject_id"],
        unique=False,
    )
