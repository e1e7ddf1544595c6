from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from clipband.catalogue.models import VideoRecord
from clipband.database import Base


class PlaylistRecord(Base):
    __tablename__ = "playlists"
    __table_args__ = (Index("ix_playlists_title", text("lower(title)"), unique=True),)

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    position: Mapped[int]


class PlaylistItemRecord(Base):
    __tablename__ = "playlist_items"

    playlist_id: Mapped[str] = mapped_column(
        ForeignKey(PlaylistRecord.id, ondelete="CASCADE"), primary_key=True
    )
    video_id: Mapped[str] = mapped_column(ForeignKey(VideoRecord.id), primary_key=True)
    position: Mapped[int]
