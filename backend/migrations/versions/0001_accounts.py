"""Create the accounts tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    create_tables()
    op.create_foreign_key("fk_membership_photo_id", "membership", "media", ["photo_id"], ["id"])
    op.execute("""
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% on % is not allowed', TG_OP, TG_TABLE_NAME
                USING ERRCODE = 'integrity_constraint_violation';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER audit_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()
    """)


def create_tables() -> None:
    op.create_table(
        "login_code",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_code")),
    )
    op.create_index(op.f("ix_login_code_email"), "login_code", ["email"], unique=False)
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=True),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_user_account_lowercase_email")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint("email", name=op.f("uq_user_account_email")),
    )
    op.create_table(
        "church",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("allow_profile_photos", sa.Boolean(), nullable=False),
        sa.Column("share_reports_team_wide", sa.Boolean(), nullable=False),
        sa.Column("alert_kinds", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("emergency_number", sa.String(), nullable=False),
        sa.Column("created_by_user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_user_id"],
            ["user_account.id"],
            name=op.f("fk_church_created_by_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_church")),
    )
    op.create_table(
        "device_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.String(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.Column("push_platform", sa.Enum("IOS", "ANDROID", name="deviceplatform"), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_device_session_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_session")),
        sa.UniqueConstraint("push_token", name=op.f("uq_device_session_push_token")),
    )
    op.create_index(op.f("ix_device_session_user_id"), "device_session", ["user_id"], unique=False)
    op.create_table(
        "membership",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.Enum("MEMBER", "LEADER", "ADMIN", name="role"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("INVITED", "ACTIVE", "DEACTIVATED", name="membershipstatus"),
            nullable=False,
        ),
        sa.Column("muted_alert_kinds", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("invite_code", sa.String(), nullable=True),
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("invite_mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'INVITED') = (invite_code IS NOT NULL)",
            name=op.f("ck_membership_invited_has_code"),
        ),
        sa.CheckConstraint(
            "status <> 'ACTIVE' OR user_id IS NOT NULL", name=op.f("ck_membership_active_has_user")
        ),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_membership_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_membership_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_membership_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_membership")),
        sa.UniqueConstraint("church_id", "email", name=op.f("uq_membership_church_id_email")),
    )
    op.create_index(
        op.f("ix_membership_church_id_name_id"),
        "membership",
        ["church_id", "name", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_membership_email"), "membership", ["email"], unique=False)
    op.create_index(
        op.f("ix_membership_user_id"),
        "membership",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'ACTIVE'"),
    )
    op.create_table(
        "audit_log",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("actor_name", sa.String(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "CHURCH_CREATED",
                "CHURCH_UPDATED",
                "REPORT_SHARING_ENABLED",
                "REPORT_SHARING_DISABLED",
                "CAMPUS_CREATED",
                "CAMPUS_UPDATED",
                "CAMPUS_ARCHIVED",
                "CAMPUS_RESTORED",
                "INVITE_SENT",
                "INVITE_CANCELLED",
                "MEMBER_JOINED",
                "MEMBER_ROLE_CHANGED",
                "MEMBER_CAMPUSES_CHANGED",
                "MEMBER_DEACTIVATED",
                "MEMBER_REACTIVATED",
                "MEMBER_LEFT",
                "ACCOUNT_DELETED",
                "ROSTER_IMPORTED",
                "DATA_EXPORTED",
                "ACCOLADE_GRANTED",
                "ACCOLADE_REVOKED",
                "ASSIGNMENT_WARNING_OVERRIDDEN",
                "MESSAGE_REMOVED",
                "INCIDENT_CLOSED",
                "INCIDENT_REOPENED",
                "INCIDENT_EXPORTED",
                "WATCHLIST_LISTED",
                "WATCHLIST_SEARCHED",
                "SUBJECT_VIEWED",
                "SUBJECT_PHOTO_VIEWED",
                "SUBJECT_CREATED",
                "SUBJECT_UPDATED",
                "SUBJECT_ARCHIVED",
                "SUBJECT_RESTORED",
                "SUBJECT_NOTE_ADDED",
                "SUBJECT_LINKED",
                "SUBJECT_UNLINKED",
                name="auditaction",
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("target_label", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["membership.id"], name=op.f("fk_audit_log_actor_id")
        ),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_audit_log_church_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_log")),
    )
    op.create_index(
        op.f("ix_audit_log_actor_id_created_at_id"),
        "audit_log",
        ["actor_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_log_church_id_created_at_id"),
        "audit_log",
        ["church_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "campus",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_campus_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_campus_created_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campus")),
    )
    op.create_index(op.f("ix_campus_church_id"), "campus", ["church_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("church_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "PROFILE",
                "CHAT",
                "INCIDENT",
                "WATCHLIST",
                "RESOURCE_PDF",
                "RESOURCE_VIDEO",
                name="mediapurpose",
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.String(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("unattached_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["church_id"], ["church.id"], name=op.f("fk_media_church_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["membership.id"], name=op.f("fk_media_created_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_unattached_since"), "media", ["unattached_since"], unique=False)
    op.create_table(
        "membership_campus",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("campus_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["campus_id"], ["campus.id"], name=op.f("fk_membership_campus_campus_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["membership.id"], name=op.f("fk_membership_campus_membership_id")
        ),
        sa.PrimaryKeyConstraint("membership_id", "campus_id", name=op.f("pk_membership_campus")),
    )
    op.create_index(
        op.f("ix_membership_campus_campus_id"), "membership_campus", ["campus_id"], unique=False
    )
