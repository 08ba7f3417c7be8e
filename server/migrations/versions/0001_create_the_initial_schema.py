"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_counters",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("subject", "scope", name=op.f("pk_rate_counters")),
    )
    op.create_index(
        op.f("ix_rate_counters_expires_at"), "rate_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("friend_code", sa.Text(), nullable=False),
        sa.Column("units", sa.Text(), nullable=False),
        sa.Column("default_corridor_m", sa.Double(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("last_revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("friend_code", name=op.f("uq_users_friend_code")),
    )
    op.create_table(
        "applied_changes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_changes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_applied_changes")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "dogs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("line_length_m", sa.Double(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_dogs_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dogs")),
    )
    op.create_index(op.f("ix_dogs_owner_id"), "dogs", ["owner_id"], unique=False)
    op.create_table(
        "friendships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("pair_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_id"], ["users.id"], name=op.f("fk_friendships_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_id"], ["users.id"], name=op.f("fk_friendships_to_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friendships")),
        sa.UniqueConstraint("pair_key", name=op.f("uq_friendships_pair_key")),
    )
    op.create_index(op.f("ix_friendships_from_id"), "friendships", ["from_id"], unique=False)
    op.create_index(op.f("ix_friendships_to_id"), "friendships", ["to_id"], unique=False)
    op.create_table(
        "sync_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_sync_entries_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_entries")),
    )
    op.create_index(
        op.f("ix_sync_entries_owner_id_revision"),
        "sync_entries",
        ["owner_id", "revision"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_photos_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("dog_id", name=op.f("uq_photos_dog_id")),
    )
    op.create_table(
        "tracks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("blood_ml", sa.BigInteger(), nullable=True),
        sa.Column("laid_start", sa.BigInteger(), nullable=False),
        sa.Column("laid_end", sa.BigInteger(), nullable=False),
        sa.Column("length_m", sa.Double(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("copied_from_id", sa.Uuid(), nullable=True),
        sa.Column("root_id", sa.Uuid(), nullable=False),
        sa.Column("imported_code", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("start_note", sa.Text(), nullable=True),
        sa.Column("dog_id", sa.Uuid(), nullable=True),
        sa.Column("target_age_h", sa.Double(), nullable=True),
        sa.Column("template_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("lay_weather", sa.JSON(), nullable=True),
        sa.Column("outline", sa.JSON(), nullable=False),
        sa.Column("path", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_tracks_dog_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_tracks_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracks")),
    )
    op.create_index(op.f("ix_tracks_dog_id"), "tracks", ["dog_id"], unique=False)
    op.create_index(op.f("ix_tracks_imported_code"), "tracks", ["imported_code"], unique=False)
    op.create_index(
        op.f("ix_tracks_owner_id_created_at_id"),
        "tracks",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tracks_owner_id_root_id"), "tracks", ["owner_id", "root_id"], unique=False
    )
    op.create_table(
        "markers",
        sa.Column("track_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("t", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["track_id"], ["tracks.id"], name=op.f("fk_markers_track_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("track_id", "id", name=op.f("pk_markers")),
    )
    op.create_table(
        "share_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("track_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("blind", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_share_codes_created_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["track_id"], ["tracks.id"], name=op.f("fk_share_codes_track_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_share_codes")),
    )
    op.create_index(op.f("ix_share_codes_created_by"), "share_codes", ["created_by"], unique=False)
    op.create_index(op.f("ix_share_codes_track_id"), "share_codes", ["track_id"], unique=False)
    op.create_table(
        "walks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("track_id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.BigInteger(), nullable=False),
        sa.Column("end", sa.BigInteger(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("corridor_m", sa.Double(), nullable=False),
        sa.Column("voice_every_m", sa.Double(), nullable=True),
        sa.Column("auto_end", sa.Boolean(), nullable=False),
        sa.Column("auto_ended", sa.Boolean(), nullable=False),
        sa.Column("line_length_m", sa.Double(), nullable=False),
        sa.Column("was_hidden", sa.Boolean(), nullable=False),
        sa.Column("revealed_at", sa.BigInteger(), nullable=True),
        sa.Column("relaid_at", sa.BigInteger(), nullable=True),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("shared", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("events", sa.JSON(), nullable=False),
        sa.Column("marker_overrides", sa.JSON(), nullable=False),
        sa.Column("walk_weather", sa.JSON(), nullable=True),
        sa.Column("ageing_weather", sa.JSON(), nullable=True),
        sa.Column("metrics", sa.JSON(), nullable=False),
        sa.Column("trim", sa.JSON(), nullable=True),
        sa.Column("outline", sa.JSON(), nullable=False),
        sa.Column("path", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_walks_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_walks_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["track_id"], ["tracks.id"], name=op.f("fk_walks_track_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_walks")),
    )
    op.create_index(op.f("ix_walks_dog_id"), "walks", ["dog_id"], unique=False)
    op.create_index(op.f("ix_walks_owner_id"), "walks", ["owner_id"], unique=False)
    op.create_index(op.f("ix_walks_track_id"), "walks", ["track_id"], unique=False)
    op.create_table(
        "feed_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("walk_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_feed_posts_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["walk_id"], ["walks.id"], name=op.f("fk_feed_posts_walk_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_posts")),
        sa.UniqueConstraint("walk_id", name=op.f("uq_feed_posts_walk_id")),
    )
    op.create_index(
        op.f("ix_feed_posts_author_id_created_at_id_walk_id"),
        "feed_posts",
        ["author_id", "created_at", "id", "walk_id"],
        unique=False,
    )
    op.create_table(
        "weather_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("track_id", sa.Uuid(), nullable=False),
        sa.Column("walk_id", sa.Uuid(), nullable=True),
        sa.Column("field", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("start", sa.BigInteger(), nullable=False),
        sa.Column("end", sa.BigInteger(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("due_at", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["track_id"], ["tracks.id"], name=op.f("fk_weather_jobs_track_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["walk_id"], ["walks.id"], name=op.f("fk_weather_jobs_walk_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weather_jobs")),
    )
    op.create_index(op.f("ix_weather_jobs_due_at"), "weather_jobs", ["due_at"], unique=False)
    op.create_index(op.f("ix_weather_jobs_track_id"), "weather_jobs", ["track_id"], unique=False)
    op.create_index(op.f("ix_weather_jobs_walk_id"), "weather_jobs", ["walk_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_weather_jobs_walk_id"), table_name="weather_jobs")
    op.drop_index(op.f("ix_weather_jobs_track_id"), table_name="weather_jobs")
    op.drop_index(op.f("ix_weather_jobs_due_at"), table_name="weather_jobs")
    op.drop_table("weather_jobs")
    op.drop_index(op.f("ix_feed_posts_author_id_created_at_id_walk_id"), table_name="feed_posts")
    op.drop_table("feed_posts")
    op.drop_index(op.f("ix_walks_track_id"), table_name="walks")
    op.drop_index(op.f("ix_walks_owner_id"), table_name="walks")
    op.drop_index(op.f("ix_walks_dog_id"), table_name="walks")
    op.drop_table("walks")
    op.drop_index(op.f("ix_share_codes_track_id"), table_name="share_codes")
    op.drop_index(op.f("ix_share_codes_created_by"), table_name="share_codes")
    op.drop_table("share_codes")
    op.drop_table("markers")
    op.drop_index(op.f("ix_tracks_owner_id_root_id"), table_name="tracks")
    op.drop_index(op.f("ix_tracks_owner_id_created_at_id"), table_name="tracks")
    op.drop_index(op.f("ix_tracks_imported_code"), table_name="tracks")
    op.drop_index(op.f("ix_tracks_dog_id"), table_name="tracks")
    op.drop_table("tracks")
    op.drop_table("photos")
    op.drop_index(op.f("ix_sync_entries_owner_id_revision"), table_name="sync_entries")
    op.drop_table("sync_entries")
    op.drop_index(op.f("ix_friendships_to_id"), table_name="friendships")
    op.drop_index(op.f("ix_friendships_from_id"), table_name="friendships")
    op.drop_table("friendships")
    op.drop_index(op.f("ix_dogs_owner_id"), table_name="dogs")
    op.drop_table("dogs")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("applied_changes")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_email"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_rate_counters_expires_at"), table_name="rate_counters")
    op.drop_table("rate_counters")
