from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clipband.catalogue.models import VideoRecord
from clipband.database import Base


class VideoWordRecord(Base):
    """The list that learners see: the automatic selection with the corrections applied."""

    __tablename__ = "video_words"

    video_id: Mapped[str] = mapped_column(ForeignKey(VideoRecord.id), primary_key=True)
    word: Mapped[str] = mapped_column(primary_key=True)
    meaning_en: Mapped[str]
    example_line_index: Mapped[int]
    forms: Mapped[list[str]]
    part_of_speech: Mapped[str | None]
    pronunciation: Mapped[str | None]
    cefr_level: Mapped[str | None]


class WordCorrectionRecord(Base):
    """A curator's decision about one word, applied again whenever the list is rebuilt."""

    __tablename__ = "word_corrections"

    video_id: Mapped[str] = mapped_column(ForeignKey(VideoRecord.id), primary_key=True)
    word: Mapped[str] = mapped_column(primary_key=True)
    is_removed: Mapped[bool]
    # NULL selects the dictionary's meaning.
    meaning_en: Mapped[str | None]
