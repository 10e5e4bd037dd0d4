"""Create the accolade and availability tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "accolade",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("expires_months", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_accolade_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_accolade_created_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accolade")),
    )
    op.create_index(op.f("ix_accolade_church_id"), "accolade", ["church_id"], unique=False)
    op.create_table(
        "serving_preference",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("weeks", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("monthly_maximum", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "monthly_maximum > 0", name=op.f("ck_serving_preference_positive_monthly_maximum")
        ),
        sa.CheckConstraint(
            "weeks <@ ARRAY[1, 2, 3, 4, 5]", name=op.f("ck_serving_preference_weeks_range")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_serving_preference_membership_id")
        ),
        sa.PrimaryKeyConstraint("membership_id", name=op.f("pk_serving_preference")),
    )
    op.create_table(
        "unavailability",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.CheckConstraint("ends_on >= starts_on", name=op.f("ck_unavailability_ordered_dates")),
        sa.ForeignKeyConstraint(
            ["church_id"], ["church.id"], name=op.f("fk_unavailability_church_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_unavailability_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_unavailability_membership_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unavailability")),
    )
    op.create_index(
        op.f("ix_unavailability_membership_id_ends_on"),
        "unavailability",
        ["membership_id", "ends_on"],
        unique=False,
    )
    op.create_table(
        "member_accolade",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("accolade_id", sa.Uuid(), nullable=False),
        sa.Column("granted_on", sa.Date(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("expiry_alerted_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["accolade_id"],
            ["accolade.id"],
            name=op.f("fk_member_accolade_accolade_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_member_accolade_membership_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_accolade")),
        sa.UniqueConstraint(
            "membership_id",
            "accolade_id",
            name=op.f("uq_member_accolade_membership_id_accolade_id"),
        ),
    )
    op.create_index(
        op.f("ix_member_accolade_accolade_id"), "member_accolade", ["accolade_id"], unique=False
    )
