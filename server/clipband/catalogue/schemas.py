from enum import StrEnum

from clipband.schemas import ApiModel, Timestamp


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


class VideoStatus(StrEnum):
    """The curator's decision, which is independent of the video's availability on the host."""

    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"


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
    published_at: Timestamp
    updated_at: Timestamp
    embeddable: bool
    made_for_kids: bool
    thumbnail_url: str


class VideoSummary(ApiModel):
    """A video in any status, as curators see it."""

    id: str
    title: str
    channel_title: str
    duration_sec: int
    status: VideoStatus
    unavailable_reason: str | None
    category: Category | None
    band_min: float | None
    band_max: float | None
    published_at: Timestamp | None


class CataloguePage(ApiModel):
    items: list[Video]
    page: int
    has_more: bool
    latest_updated_at: Timestamp | None


class TopicList(ApiModel):
    items: list[str]
