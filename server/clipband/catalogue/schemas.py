from datetime import datetime
from enum import StrEnum

from clipband.schemas import ApiModel


class Category(StrEnum):
    TIPS = "tips"
    SKILLS = "skills"
    TESTS = "tests"
    TOPICS = "topics"


class Skill(StrEnum):
    SPEAKING = "speaking"
    LISTENING = "listening"
    WRITING = "writing"
    READING = "reading"
    VOCABULARY = "vocabulary"
    GRAMMAR = "grammar"


class Pace(StrEnum):
    SLOW = "slow"
    STEADY = "steady"
    FAST = "fast"


class Video(ApiModel):
    id: str
    title: str
    channel_title: str
    duration_sec: int
    category: Category
    skills: list[Skill]
    band_min: float
    band_max: float
    topics: list[str]
    pace: Pace
    published_at: datetime
    updated_at: datetime
    embeddable: bool
    made_for_kids: bool
    thumbnail_url: str


class CataloguePage(ApiModel):
    items: list[Video]
    page: int
    has_more: bool
    latest_updated_at: datetime | None


class TopicList(ApiModel):
    items: list[str]
