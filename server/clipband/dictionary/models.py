from sqlalchemy.orm import Mapped, mapped_column

from clipband.database import Base


class DictionaryEntryRecord(Base):
    """The stored form of `entries.Entry`, which describes the columns."""

    __tablename__ = "dictionary_entries"

    word: Mapped[str] = mapped_column(primary_key=True)
    part_of_speech: Mapped[str] = mapped_column(primary_key=True)
    pronunciation: Mapped[str | None]
    cefr_level: Mapped[str | None]
    difficulty: Mapped[float]
    weight: Mapped[float]
    senses_json: Mapped[str]


class DictionaryFormRecord(Base):
    """Maps a headword and each of its inflections to the entry."""

    __tablename__ = "dictionary_forms"

    form: Mapped[str] = mapped_column(primary_key=True)
    word: Mapped[str] = mapped_column(primary_key=True)
    part_of_speech: Mapped[str] = mapped_column(primary_key=True)
