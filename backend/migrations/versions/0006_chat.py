"""Create the chat tables."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "channel",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("CHURCH", "CAMPUS", "CUSTOM", "DIRECT", name="channelkind"),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=True),
        sa.Column("campus_id", sa.Uuid(), nullable=True),
        sa.Column("first_member_id", sa.Uuid(), nullable=True),
        sa.Column("second_member_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_revision", sa.Integer(), nullable=False),
        sa.Column("alerted_sequence", sa.Integer(), nullable=False),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alert_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'CAMPUS') = (campus_id IS NOT NULL)", name=op.f("ck_channel_campus_has_id")
        ),
        sa.CheckConstraint(
            "(kind = 'CUSTOM') = (name IS NOT NULL)", name=op.f("ck_channel_custom_has_name")
        ),
        sa.CheckConstraint(
            "(kind = 'DIRECT') = coalesce(first_member_id < second_member_id, false)",
            name=op.f("ck_channel_direct_has_ordered_pair"),
        ),
        sa.ForeignKeyConstraint(["campus_id"], ["campus.id"], name=op.f("fk_channel_campus_id")),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_channel_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_channel_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["first_member_id"], ["membership.id"], name=op.f("fk_channel_first_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["second_member_id"], ["membership.id"], name=op.f("fk_channel_second_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channel")),
        sa.UniqueConstraint("campus_id", name=op.f("uq_channel_campus_id")),
        sa.UniqueConstraint(
            "first_member_id",
            "second_member_id",
            name=op.f("uq_channel_first_member_id_second_member_id"),
        ),
    )
    op.create_index(
        op.f("ix_channel_alert_due_at"),
        "channel",
        ["alert_due_at"],
        unique=False,
        postgresql_where=sa.text("alert_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_channel_church_id"),
        "channel",
        ["church_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'CHURCH'"),
    )
    op.create_index(
        op.f("ix_channel_church_id_kind"), "channel", ["church_id", "kind"], unique=False
    )
    op.create_table(
        "channel_member",
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channel.id"], name=op.f("fk_channel_member_channel_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_channel_member_membership_id")
        ),
        sa.PrimaryKeyConstraint("channel_id", "membership_id", name=op.f("pk_channel_member")),
    )
    op.create_index(
        op.f("ix_channel_member_membership_id"), "channel_member", ["membership_id"], unique=False
    )
    op.create_table(
        "channel_state",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=True),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channel.id"], name=op.f("fk_channel_state_channel_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_channel_state_membership_id")
        ),
        sa.PrimaryKeyConstraint("membership_id", "channel_id", name=op.f("pk_channel_state")),
    )
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "status", sa.Enum("VISIBLE", "DELETED", "REMOVED", name="messagestatus"), nullable=False
        ),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("photo_width", sa.Integer(), nullable=True),
        sa.Column("photo_height", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "(status = 'VISIBLE') = (body <> '' OR photo_id IS NOT NULL)",
            name=op.f("ck_message_only_visible_has_content"),
        ),
        sa.ForeignKeyConstraint(["channel_id"], ["channel.id"], name=op.f("fk_message_channel_id")),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_message_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_message_created_by_id")
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["media.id"], name=op.f("fk_message_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
        sa.UniqueConstraint("channel_id", "revision", name=op.f("uq_message_channel_id_revision")),
        sa.UniqueConstraint("channel_id", "sequence", name=op.f("uq_message_channel_id_sequence")),
        sa.UniqueConstraint("photo_id", name=op.f("uq_message_photo_id")),
    )
    op.create_index(
        op.f("ix_message_channel_id_created_at_sequence"),
        "message",
        ["channel_id", "created_at", "sequence"],
        unique=False,
    )
