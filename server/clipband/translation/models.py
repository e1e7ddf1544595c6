from sqlalchemy.orm import Mapped, mapped_column

from clipband.database import Base


class TranslationRecord(Base):
    __tablename__ = "translations"

    lang: Mapped[str] = mapped_column(primary_key=True)
    # The English text itself can exceed the size limit of a B-tree index entry.
    source_sha256: Mapped[bytes] = mapped_column(primary_key=True)
    text: Mapped[str]
