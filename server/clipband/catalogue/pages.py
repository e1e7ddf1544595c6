"""The query behind `GET /catalogue`."""

import re
from functools import lru_cache

from sqlalchemy import Integer, Select, Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.changes import LATEST_UPDATED_AT
from clipband.catalogue.models import VideoRecord
from clipband.catalogue.options import MAX_BAND
from clipband.catalogue.parameters import CatalogueParameters
from clipband.catalogue.queries import VIDEO_COLUMNS
from clipband.json_queries import build_json_array, select_json_text

TOP_BAND_CHIP = 8
TRIGRAM_LENGTH = 3

CONDITIONS_BY_NAME = {
    "since": VideoRecord.updated_at > bindparam("since"),
    "category": VideoRecord.category == bindparam("category"),
    "skill": VideoRecord.skills.contains(array([cast(bindparam("skill"), Text)])),
    "topic": VideoRecord.topics.contains(array([cast(bindparam("topic"), Text)])),
    "lowest_band": VideoRecord.band_max >= bindparam("lowest_band"),
    "highest_band": VideoRecord.band_min <= bindparam("highest_band"),
    # Implied by the term's LIKE condition, but served by an index when the term has no trigram.
    "short_term": func.list_short_substrings(VideoRecord.search_title).bool_op("@>")(
        array([func.left(func.normalize_title(bindparam("short_term")), 2)])
    ),
}


# Building a statement takes longer than running it, so each combination is built once.
@lru_cache(maxsize=256)
def build_page_query(filter_names: tuple[str, ...], term_count: int) -> Select[str]:
    page, size = bindparam("page", type_=Integer), bindparam("size", type_=Integer)
    videos = select(*VIDEO_COLUMNS).where(*(CONDITIONS_BY_NAME[name] for name in filter_names))
    for term_index in range(term_count):
        pattern = func.normalize_title(bindparam(f"pattern_{term_index}"))
        videos = videos.where(VideoRecord.search_title.like(pattern))
    if "since" in filter_names:
        # A change during a sync moves a video to the first page. That repeats videos on later
        # pages but skips none, and the next sync reports the change.
        videos = videos.order_by(VideoRecord.updated_at.desc())
    else:
        videos = videos.where(VideoRecord.is_listed)
        videos = videos.order_by(VideoRecord.published_at.desc(), VideoRecord.id.desc())
    # One extra row shows whether another page exists, without a count.
    videos = videos.offset((page - 1) * size).limit(size + 1)
    fetched = select(build_json_array(videos).label("videos")).cte().prefix_with("MATERIALIZED")
    return select_json_text(
        select(
            fetched.c.videos[1:size].label("items"),
            page.label("page"),
            (func.cardinality(fetched.c.videos) > size).label("has_more"),
            # Read in the same statement, so it covers no change that `items` lacks.
            LATEST_UPDATED_AT.label("latest_updated_at"),
        )
    )


async def get_catalogue_page_json(
    connection: AsyncConnection, parameters: CatalogueParameters
) -> str:
    values = parameters.model_dump(exclude_none=True, exclude={"band", "q"})
    if parameters.band:
        band = int(parameters.band.removesuffix("+"))
        values["lowest_band"] = band
        values["highest_band"] = MAX_BAND if band == TOP_BAND_CHIP else band + 0.5
    terms = sorted((parameters.q or "").split(), key=len, reverse=True)
    for term_index, term in enumerate(terms):
        escaped_term = re.sub(r"[\\%_]", r"\\\g<0>", term)
        values[f"pattern_{term_index}"] = f"%{escaped_term}%"
    if terms and len(terms[0]) < TRIGRAM_LENGTH:
        values["short_term"] = terms[0]
    filter_names = tuple(name for name in CONDITIONS_BY_NAME if name in values)
    query = build_page_query(filter_names, len(terms))
    return (await connection.execute(query, values)).scalar_one()
