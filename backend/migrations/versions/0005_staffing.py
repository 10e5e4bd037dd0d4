"""Create the substitution request and calendar feed tables."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    create_tables()
    op.execute("""
        CREATE FUNCTION withdraw_substitution_request() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE substitution_request SET status = 'WITHDRAWN'
            WHERE assignment_id = NEW.id AND status = 'OPEN';
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER shift_assignment_declined AFTER UPDATE OF state ON shift_assignment
        FOR EACH ROW WHEN (NEW.state = 'DECLINED') EXECUTE FUNCTION withdraw_substitution_request()
    """)


def create_tables() -> None:
    op.create_table(
        "calendar_feed",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_calendar_feed_membership_id")
        ),
        sa.PrimaryKeyConstraint("membership_id", name=op.f("pk_calendar_feed")),
        sa.UniqueConstraint("token", name=op.f("uq_calendar_feed_token")),
    )
    op.create_table(
        "substitution_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("OPEN", "ACCEPTED", "WITHDRAWN", name="substitutionstatus"),
            nullable=False,
        ),
        sa.Column("alerted_count", sa.Integer(), nullable=False),
        sa.Column("substitute_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'ACCEPTED') = (substitute_id IS NOT NULL)",
            name=op.f("ck_substitution_request_accepted_has_substitute"),
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["shift_assignment.id"],
            name=op.f("fk_substitution_request_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["church_id"], ["church.id"], name=op.f("fk_substitution_request_church_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_substitution_request_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["substitute_id"], ["membership.id"], name=op.f("fk_substitution_request_substitute_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_substitution_request")),
    )
    op.create_index(
        op.f("ix_substitution_request_assignment_id"),
        "substitution_request",
        ["assignment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_substitution_request_church_id_assignment_id"),
        "substitution_request",
        ["church_id", "assignment_id"],
        unique=True,
        postgresql_where=sa.text("status = 'OPEN'"),
    )
