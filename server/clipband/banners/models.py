from datetime import datetime

from sqlalchemy import Identity
from sqlalchemy.orm import Mapped, mapped_column

from clipband.database import Base


class BannerRecord(Base):
    __tablename__ = "banners"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    text: Mapped[str]
    image_url: Mapped[str | None]
    link_url: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
