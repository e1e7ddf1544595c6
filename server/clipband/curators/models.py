from sqlalchemy import Identity, text, true
from sqlalchemy.orm import Mapped, mapped_column

from clipband.database import Base


class CuratorRecord(Base):
    __tablename__ = "curators"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    is_enabled: Mapped[bool] = mapped_column(server_default=true())
    # A token carries the version at its issue, so an increment revokes every earlier token.
    token_version: Mapped[int] = mapped_column(server_default=text("0"))
