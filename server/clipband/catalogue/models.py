from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import ColumnElement, Computed, ForeignKey, Index, Text, any_, literal, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from clipband.database import Base


class VideoRecord(Base):
    """Rows are never deleted, because a `since` sync could not report the deletion."""

    __tablename__ = "videos"
    __table_args__ = (
        # The trailing columns let a scan apply those filters without reading the table.
        Index(
            "ix_videos_listed",
            "published_at",
            "id",
            "category",
            "band_min",
            "band_max",
            postgresql_where="is_listed",
        ),
        Index(
            "ix_videos_short_substrings",
            text("list_short_substrings(search_title)"),
            postgresql_using="gin",
        ),
        Index("ix_videos_status", "status", "published_at"),
        Index("ix_videos_tags", "skills", "topics", postgresql_using="gin"),
        Index(
            "ix_videos_search_title",
            "search_title",
            postgresql_using="gin",
            postgresql_ops={"search_title": "gin_trgm_ops"},
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)

    # The host's metadata. `metadata_refreshed_at` is NULL once it has expired and been erased.
    title: Mapped[str]
    channel_title: Mapped[str]
    duration_sec: Mapped[int]
    thumbnail_url: Mapped[str]
    made_for_kids: Mapped[bool]
    unavailable_reason: Mapped[str | None]
    metadata_refreshed_at: Mapped[datetime | None] = mapped_column(index=True)

    # The curator's values. The nullable ones are NULL until the first import.
    status: Mapped[str]
    category: Mapped[str | None]
    skills: Mapped[list[str]] = mapped_column(server_default="{}")
    topics: Mapped[list[str]] = mapped_column(server_default="{}")
    band_min: Mapped[float | None]
    band_max: Mapped[float | None]
    pace: Mapped[str | None]
    published_at: Mapped[datetime | None]

    # The last import's input. A re-import with equal input leaves later edits in place.
    imported_subtitles_digest: Mapped[str | None]
    imported_published_at: Mapped[datetime | None]

    # Written only by `mark_videos_changed`, and NULL until the first publication.
    updated_at: Mapped[datetime | None] = mapped_column(index=True)

    is_listed: Mapped[bool] = mapped_column(
        Computed("status = 'published' AND unavailable_reason IS NULL", persisted=True)
    )
    search_title: Mapped[str] = mapped_column(Computed("normalize_title(title)", persisted=True))


HAS_BEEN_PUBLISHED = VideoRecord.updated_at.is_not(None)


def has_id_in(video_ids: Iterable[str]) -> ColumnElement[bool]:
    """Bind the ids as one array, because a statement takes at most 65,535 parameters."""
    return VideoRecord.id == any_(literal(list(video_ids), ARRAY(Text)))


class SubtitleLineRecord(Base):
    __tablename__ = "subtitle_lines"
    __table_args__ = (
        Index("ix_subtitle_lines_search_vector", "search_vector", postgresql_using="gin"),
    )

    video_id: Mapped[str] = mapped_column(ForeignKey(VideoRecord.id), primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    start_ms: Mapped[int]
    end_ms: Mapped[int]
    text: Mapped[str]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("to_tsvector('simple', text)", persisted=True)
    )
