from datetime import UTC, datetime

import pytest


async def test_empty_catalogue_has_no_change_time(get_json):
    assert await get_json("/catalogue") == {
        "items": [],
        "page": 1,
        "hasMore": False,
        "latestUpdatedAt": None,
    }


async def test_lists_newest_publication_first(create_video, list_video_ids):
    await create_video(id="newer", published_at=datetime(2026, 3, 2, tzinfo=UTC))
    await create_video(id="older", published_at=datetime(2026, 3, 1, tzinfo=UTC))

    assert await list_video_ids() == ["newer", "older"]


@pytest.mark.parametrize(
    "values",
    [
        {"status": "draft"},
        {"status": "scheduled"},
        {"status": "withdrawn"},
        {"unavailable_reason": "not embeddable"},
    ],
)
async def test_excludes_unlisted_video(create_video, list_video_ids, values):
    await create_video(**values)

    assert await list_video_ids() == []


async def test_pages_do_not_overlap_when_publication_times_are_equal(create_video, list_video_ids):
    for video_id in "abc":
        await create_video(id=video_id, published_at=datetime(2026, 3, 1, tzinfo=UTC))

    pages = [await list_video_ids(page=page, size=2) for page in (1, 2, 3)]

    assert pages == [["c", "b"], ["a"], []]


@pytest.mark.parametrize(("size", "expected"), [(1, True), (2, False)])
async def test_has_more_only_when_another_page_exists(create_video, get_json, size, expected):
    await create_video()
    await create_video()

    assert (await get_json("/catalogue", size=size))["hasMore"] is expected


async def test_filters_combine_with_and(create_video, list_video_ids):
    values = {"category": "tests", "skills": ["reading", "writing"], "topics": ["film"]}
    await create_video(id="match", **values)
    await create_video(**values | {"category": "tips"})
    await create_video(**values | {"skills": ["reading"]})
    await create_video(**values | {"topics": []})
    await create_video(**values, band_min=7, band_max=8)
    await create_video(**values, title="Maps")

    video_ids = await list_video_ids(
        category="tests", skill="writing", topic="Film", band=5, q="town"
    )

    assert video_ids == ["match"]


@pytest.mark.parametrize(
    ("band", "expected"),
    [
        ("4", {"4-4.5", "4.5-5"}),
        ("5", {"4.5-5", "5.5-7"}),
        ("6", {"5.5-7", "6-8"}),
        ("8", {"6-8", "9-9"}),
        ("8+", {"6-8", "9-9"}),
        ("8 ", {"6-8", "9-9"}),
    ],
)
async def test_band_matches_overlapping_ranges(create_video, list_video_ids, band, expected):
    for band_min, band_max in [(4, 4.5), (4.5, 5), (5.5, 7), (6, 8), (9, 9)]:
        await create_video(id=f"{band_min}-{band_max}", band_min=band_min, band_max=band_max)

    assert set(await list_video_ids(band=band)) == expected


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Speaking Part 2", "SPEAK"),
        ("Speaking Part 2", "2  speaking"),
        ("Life in the UK", "uk"),
        ("At the café", "cafe"),
        ("At the cafe", "CAFÉ"),
        ("Don't panic", "don’t"),
        ("Score 100%", "%"),
        ("snake_case", "_"),
        ("either\\or", "\\"),
        ("雅思口语", "口语"),
        ("اختبار آيلتس", "آيلتس"),
        ("Tips 🎧", "🎧"),
        ('"</script>"', '"</script>"'),
    ],
)
async def test_search_finds_only_the_matching_title(create_video, list_video_ids, title, query):
    await create_video(id="match", title=title)
    await create_video(title="Writing letters")

    assert await list_video_ids(q=query) == ["match"]


async def test_empty_parameters_equal_absent_ones(create_video, get_json):
    await create_video()

    page = await get_json("/catalogue?since=&page=&size=&category=&skill=&band=&topic=&q=%20")

    assert page == await get_json("/catalogue")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("since", "yesterday"),
        ("since", "0001-01-01T00:00:00+14:00"),
        ("page", "0"),
        ("page", "9" * 30),
        ("size", "101"),
        ("category", "news"),
        ("skill", "singing"),
        ("band", "3"),
        ("topic", "a\x00b"),
        ("q", "a\x00b"),
        ("q", "a" * 201),
    ],
)
async def test_invalid_parameter_is_named_in_a_422(client, name, value):
    response = await client.get("/catalogue", params={name: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{name}: ")


async def test_topics_are_those_of_listed_videos_in_order(create_video, get_json):
    await create_video(topics=["travel", "film"])
    await create_video(topics=["film"])
    await create_video(topics=["music"], status="scheduled")

    assert await get_json("/topics") == {"items": ["film", "travel"]}
