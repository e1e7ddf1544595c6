"""Videos, subtitle lines and playlists."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR

revision = "0001"
down_revision = None

# Title search ignores letter case, accents and the style of apostrophes.
NORMALIZE_TITLE = r"""
    CREATE FUNCTION normalize_title(title text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN lower(
        regexp_replace(normalize(replace(title, '’', ''''), NFD), '[\u0300-\u036f]', '', 'g')
    )
"""

LIST_SHORT_SUBSTRINGS = """
    CREATE FUNCTION list_short_substrings(title text) RETURNS text[] IMMUTABLE PARALLEL SAFE COST 5
    RETURN ARRAY(
        SELECT substr(title, start, size)
        FROM generate_series(1, length(title)) AS start, generate_series(1, 2) AS size
    )
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(NORMALIZE_TITLE)
    op.execute(LIST_SHORT_SUBSTRINGS)
    create_videos()
    create_subtitle_lines()
    create_playlists()


def downgrade() -> None:
    for table_name in ("playlist_items", "playlists", "subtitle_lines", "videos"):
        op.drop_table(table_name)
    op.execute("DROP FUNCTION list_short_substrings, normalize_title")


def create_videos() -> None:
    op.create_table(
        "videos",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("channel_title", sa.Text, nullable=False),
        sa.Column("duration_sec", sa.Integer, nullable=False),
        sa.Column("thumbnail_url", sa.Text, nullable=False),
        sa.Column("made_for_kids", sa.Boolean, nullable=False),
        sa.Column("unavailable_reason", sa.Text),
        sa.Column("metadata_refreshed_at", sa.DateTime(timezone=True), index=True),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("category", sa.Text),
        sa.Column("skills", ARRAY(sa.Text), server_default="{}", nullable=False),
        sa.Column("topics", ARRAY(sa.Text), server_default="{}", nullable=False),
        sa.Column("band_min", sa.Double),
        sa.Column("band_max", sa.Double),
        sa.Column("pace", sa.Text),
        sa.Column("published_at", sa.DateTime(timezone=True)),
        sa.Column("imported_subtitles_digest", sa.Text),
        sa.Column("imported_published_at", sa.DateTime(timezone=True)),
        sa.Column("updated_at", sa.DateTime(timezone=True), index=True),
        sa.Column(
            "is_listed",
            sa.Boolean,
            sa.Computed("status = 'published' AND unavailable_reason IS NULL", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_title",
            sa.Text,
            sa.Computed("normalize_title(title)", persisted=True),
            nullable=False,
        ),
        sa.Index(
            "ix_videos_listed",
            "published_at",
            "id",
            "category",
            "band_min",
            "band_max",
            postgresql_where="is_listed",
        ),
        sa.Index(
            "ix_videos_short_substrings",
            sa.text("list_short_substrings(search_title)"),
            postgresql_using="gin",
        ),
        sa.Index("ix_videos_status", "status", "published_at"),
        sa.Index("ix_videos_tags", "skills", "topics", postgresql_using="gin"),
        sa.Index(
            "ix_videos_search_title",
            "search_title",
            postgresql_using="gin",
            postgresql_ops={"search_title": "gin_trgm_ops"},
        ),
    )


def create_subtitle_lines() -> None:
    op.create_table(
        "subtitle_lines",
        sa.Column("video_id", sa.Text, sa.ForeignKey("videos.id"), primary_key=True),
        sa.Column("index", sa.Integer, primary_key=True),
        sa.Column("start_ms", sa.Integer, nullable=False),
        sa.Column("end_ms", sa.Integer, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column(
            "search_vector",
            TSVECTOR,
            sa.Computed("to_tsvector('simple', text)", persisted=True),
            nullable=False,
        ),
        sa.Index("ix_subtitle_lines_search_vector", "search_vector", postgresql_using="gin"),
    )


def create_playlists() -> None:
    op.create_table(
        "playlists",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("position", sa.Integer, nullable=False),
    )
    op.create_index("ix_playlists_title", "playlists", [sa.text("lower(title)")], unique=True)
    op.create_table(
        "playlist_items",
        sa.Column(
            "playlist_id",
            sa.Text,
            sa.ForeignKey("playlists.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("video_id", sa.Text, sa.ForeignKey("videos.id"), primary_key=True),
        sa.Column("position", sa.Integer, nullable=False),
    )
