from datetime import UTC, datetime

import pytest
from sqlalchemy import text

from clipband.phrase_search.queries import RECENT_LINE_COUNT


async def search_lines(client, phrase, **parameters):
    response = await client.get("/lines", params={"q": phrase, **parameters})
    return [item["line"] for item in response.json()["items"]]


async def test_match_has_its_video_and_its_line(client, create_video):
    video_id = await create_video(title="Ports", lines=["Hello.", "The old harbour is busy."])

    body = (await client.get("/lines?q=old+harbour")).json()

    assert body["hasMore"] is False
    assert [(item["video"]["title"], item["line"]) for item in body["items"]] == [
        (
            "Ports",
            {
                "videoId": video_id,
                "index": 1,
                "startMs": 5000,
                "endMs": 8000,
                "text": "The old harbour is busy.",
            },
        )
    ]


@pytest.mark.parametrize(
    ("phrase", "line_text"),
    [
        ("HARBOUR", "The harbour."),
        ("of the", "One of the best."),
        ("well I think", "Well, I think so."),
        ("don’t know", "I don't know."),
        ("don't know", "I don’t know."),
        ("part time", "A part-time job."),
        ("a part-time job", "A part-time job."),
        ("a part-time job", "A part time job."),
        ("rock & roll:*!'\\", "Rock & roll."),
    ],
)
async def test_phrase_matches_line(client, create_video, phrase, line_text):
    await create_video(lines=["Unrelated.", line_text])

    assert [line["text"] for line in await search_lines(client, phrase)] == [line_text]


@pytest.mark.parametrize("phrase", ["harbour old", "the harbour", "harb", "the old man", "%", "?!"])
async def test_words_must_be_whole_adjacent_and_in_order(client, create_video, phrase):
    await create_video(lines=["The old harbour and an old man."])

    assert await search_lines(client, phrase) == []


@pytest.mark.parametrize(
    "overrides",
    [{"status": "scheduled"}, {"status": "withdrawn"}, {"unavailable_reason": "private"}],
)
async def test_unlisted_video_is_not_searched(client, create_video, overrides):
    await create_video(lines=["The harbour."], **overrides)

    assert await search_lines(client, "harbour") == []


async def test_excluded_video_is_not_searched(client, create_video):
    excluded_id = await create_video(lines=["The harbour."] * 150)
    other_id = await create_video(lines=["The harbour."])

    lines = await search_lines(client, "the harbour", excludeVideoId=excluded_id)

    assert [line["videoId"] for line in lines] == [other_id]


async def test_each_video_appears_before_any_appears_twice(client, create_video):
    older_id = await create_video(
        lines=["The harbour."], published_at=datetime(2026, 1, 1, tzinfo=UTC)
    )
    newer_id = await create_video(lines=["The harbour."] * 2)

    lines = await search_lines(client, "harbour")

    assert [line["videoId"] for line in lines] == [newer_id, older_id, newer_id]


@pytest.mark.parametrize("phrase", ["harbour", "the harbour"])
async def test_line_beyond_the_newest_videos_is_found(client, create_video, phrase):
    await create_video(lines=["The harbour."], published_at=datetime(2026, 1, 1, tzinfo=UTC))
    await create_video(lines=["Unrelated."] * RECENT_LINE_COUNT)

    assert [line["text"] for line in await search_lines(client, phrase)] == ["The harbour."]


@pytest.mark.parametrize(("line_count", "has_more"), [(20, False), (21, True)])
async def test_result_has_at_most_20_lines(client, create_video, line_count, has_more):
    await create_video(lines=["The harbour."] * line_count)

    body = (await client.get("/lines?q=the")).json()

    assert (len(body["items"]), body["hasMore"]) == (20, has_more)


@pytest.mark.parametrize("phrase", ["", "  ", "a\x00b", "a" * 201])
async def test_invalid_phrase_gets_an_error_that_names_the_parameter(client, phrase):
    response = await client.get("/lines", params={"q": phrase})

    assert response.status_code == 422
    assert "q: " in response.json()["message"]


async def test_timeout_is_an_error_and_not_an_empty_list(client, database):
    async with database.begin() as connection:
        await connection.execute(text("LOCK TABLE subtitle_lines"))
        response = await client.get("/lines?q=harbour")

    assert response.status_code == 503
    assert response.json()["message"] == "the search timed out; retry the request"
