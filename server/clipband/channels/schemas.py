from datetime import datetime

from clipband.schemas import ApiModel


class FollowedChannel(ApiModel):
    id: str
    title: str
    followed_at: datetime
    checked_at: datetime | None
