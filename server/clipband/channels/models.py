from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from clipband.database import Base


class FollowedChannelRecord(Base):
    __tablename__ = "followed_channels"

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    followed_at: Mapped[datetime]
    checked_at: Mapped[datetime | None]
