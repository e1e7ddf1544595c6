from datetime import date, datetime
from typing import Annotated

from pydantic import AnyUrl, Field, UrlConstraints, ValidationInfo, field_validator

from clipband.schemas import ApiModel, StorableText

MAX_BANNER_ID = 2**31 - 1
MAX_TEXT_LENGTH = 80

HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], max_length=2000)]
CampaignDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]


class Banner(ApiModel):
    id: int
    text: str
    image_url: str | None
    link_url: str
    starts_at: datetime
    ends_at: datetime


class BannerList(ApiModel):
    items: list[Banner]


class BannerInput(ApiModel):
    """A banner is shown on both dates and between them, in the publication time zone."""

    text: StorableText = Field(min_length=1, max_length=MAX_TEXT_LENGTH)
    image_url: HttpsUrl | None = None
    link_url: HttpsUrl
    start_date: CampaignDate
    end_date: CampaignDate

    @field_validator("end_date")
    @classmethod
    def validate_date_order(cls, end_date: date, info: ValidationInfo) -> date:
        start_date = info.data.get("start_date")
        if start_date and end_date < start_date:
            raise ValueError(f"the end date {end_date} is before the start date {start_date}")
        return end_date
