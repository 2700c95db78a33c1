"""Create the initial schema"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "account_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="providername", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("refresh_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "pending_acknowledgements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="storename", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("product_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store", "purchase_id"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="providername", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("auth_subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("refresh_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("notify_on_ready", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("provider", "auth_subject"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "covers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_covers_user_id"), "covers", ["user_id"], unique=False)
    op.create_table(
        "credit_wallets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_credits", sa.Integer(), nullable=False),
        sa.Column("pack_credits", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("plan_credits >= 0 AND pack_credits >= 0", name="credits_not_negative"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "store_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="storename", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("transaction_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("product_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("credited_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("granted_credits", sa.Integer(), nullable=False),
        sa.Column("is_refunded", sa.Boolean(), nullable=False),
        sa.Column("refund_observed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("reclaimed_credits", sa.Integer(), nullable=False),
        sa.Column("waived_credits", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store", "transaction_id"),
    )
    op.create_index(
        op.f("ix_store_transactions_user_id"), "store_transactions", ["user_id"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="storename", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("observed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum(
                "creator", "creator_plus", "studio", name="planid", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "grace",
                "canceled",
                "expired",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("period_end", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "next_plan",
            sa.Enum(
                "creator", "creator_plus", "studio", name="planid", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("replaced_purchase_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store", "purchase_id"),
    )
    op.create_index(
        "ix_subscriptions_expiring",
        "subscriptions",
        ["period_end"],
        unique=False,
        postgresql_where=sa.text("status = 'expired' AND NOT is_closed"),
    )
    op.create_index(
        op.f("ix_subscriptions_replaced_purchase_id"),
        "subscriptions",
        ["replaced_purchase_id"],
        unique=False,
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("registered_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["auth_session_id"], ["auth_sessions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token"),
    )
    op.create_index(
        op.f("ix_devices_auth_session_id"), "devices", ["auth_session_id"], unique=False
    )
    op.create_table(
        "songs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "occasion",
            sa.Enum(
                "birthday",
                "graduation",
                "anniversary",
                "memorial",
                "just_because",
                "free_idea",
                name="occasion",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("recipient_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("relationship", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("event_date", sa.Date(), nullable=True),
        sa.Column("stories", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "lyrics_mode",
            sa.Enum("generated", "own", name="lyricsmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("own_lyrics", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "genre",
            sa.Enum(
                "pop",
                "rock",
                "country",
                "hip_hop",
                "rnb",
                "jazz",
                "folk",
                "electronic",
                "reggae",
                "blues",
                "gospel",
                "orchestral",
                name="genre",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "mood",
            sa.Enum(
                "joyful",
                "heartfelt",
                "playful",
                "romantic",
                "nostalgic",
                "uplifting",
                "calm",
                "bittersweet",
                name="mood",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "tempo",
            sa.Enum("slow", "medium", "fast", name="tempo", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "vocal",
            sa.Enum(
                "female",
                "male",
                "duet",
                "instrumental_light",
                name="vocal",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "era",
            sa.Enum(
                "modern",
                "1950s",
                "1960s",
                "1970s",
                "1980s",
                "1990s",
                name="era",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pronunciations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["cover_id"], ["covers.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_songs_cover_id"), "songs", ["cover_id"], unique=False)
    op.create_index(
        "ix_songs_deleted_at",
        "songs",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index("ix_songs_page", "songs", ["user_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_songs_search_title",
        "songs",
        ["search_title"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops"},
    )
    op.create_table(
        "content_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column("version_number", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "offensive",
                "wrong_lyrics",
                "poor_audio",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("comment", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(["song_id"], ["songs.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_content_reports_song_id"), "content_reports", ["song_id"], unique=False
    )
    op.create_index(
        op.f("ix_content_reports_user_id"), "content_reports", ["user_id"], unique=False
    )
    op.create_table(
        "share_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column("version_number", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["song_id"], ["songs.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_share_links_song_id"), "share_links", ["song_id"], unique=False)
    op.create_table(
        "song_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("seed", sa.Integer(), nullable=False),
        sa.Column("approved_lyrics", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("idempotency_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("request_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "writing_lyrics",
                "generating",
                "ready",
                "failed",
                name="versionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Float(), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("published_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("lease_expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("lyrics", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("error_code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("completed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["song_id"], ["songs.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("song_id", "number"),
        sa.UniqueConstraint("user_id", "idempotency_key"),
    )
    op.create_index(
        "ix_song_versions_in_flight",
        "song_versions",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.create_index("ix_song_versions_status", "song_versions", ["user_id", "status"], unique=False)
    op.create_table(
        "credit_ledger",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "bucket",
            sa.Enum("plan", "pack", name="bucket", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "plan_grant",
                "pack_purchase",
                "generation",
                "refund_failed",
                "rollover_trim",
                "plan_expiry",
                "store_refund",
                name="ledgerreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("song_version_id", sa.Uuid(), nullable=True),
        sa.Column("store_transaction_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(["song_version_id"], ["song_versions.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("song_version_id", "reason"),
    )
    op.create_index(
        "ix_credit_ledger_page", "credit_ledger", ["user_id", "created_at", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("credit_ledger")
    op.drop_table("song_versions")
    op.drop_table("share_links")
    op.drop_table("content_reports")
    op.drop_table("songs")
    op.drop_table("devices")
    op.drop_table("subscriptions")
    op.drop_table("store_transactions")
    op.drop_table("credit_wallets")
    op.drop_table("covers")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("pending_acknowledgements")
    op.drop_table("account_deletions")
