"""Create the resource and acknowledgement tables."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "resource",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("folder", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column(
            "kind", sa.Enum("SOP", "PDF", "VIDEO", "LINK", name="resourcekind"), nullable=False
        ),
        sa.Column("body", sa.String(), nullable=True),
        sa.Column("url", sa.String(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("required_version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "(kind = 'LINK') = (url IS NOT NULL)", name=op.f("ck_resource_link_has_url")
        ),
        sa.CheckConstraint(
            "(kind = 'SOP') = (body IS NOT NULL)", name=op.f("ck_resource_sop_has_body")
        ),
        sa.CheckConstraint(
            "(kind IN ('PDF', 'VIDEO')) = (media_id IS NOT NULL)", name=op.f("ck_resource_has_file")
        ),
        sa.CheckConstraint(
            "required_version BETWEEN 1 AND version", name=op.f("ck_resource_version_range")
        ),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_resource_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_resource_created_by_id")
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_resource_media_id")),
        sa.ForeignKeyConstraint(
            ["updated_by_id"], ["membership.id"], name=op.f("fk_resource_updated_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resource")),
        sa.UniqueConstraint("media_id", name=op.f("uq_resource_media_id")),
    )
    op.create_index(
        op.f("ix_resource_church_id_folder"), "resource", ["church_id", "folder"], unique=False
    )
    op.create_table(
        "resource_acknowledgement",
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["membership.id"],
            name=op.f("fk_resource_acknowledgement_membership_id"),
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"],
            ["resource.id"],
            name=op.f("fk_resource_acknowledgement_resource_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "resource_id", "membership_id", "version", name=op.f("pk_resource_acknowledgement")
        ),
    )
    op.create_index(
        op.f("ix_resource_acknowledgement_membership_id"),
        "resource_acknowledgement",
        ["membership_id"],
        unique=False,
    )
