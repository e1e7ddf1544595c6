import re
from datetime import UTC, datetime

import pytest

from clipband.video_host.host import PlaybackRestriction

pytestmark = pytest.mark.usefixtures("dictionary")

VIDEO_ID = "lesson00001"


def build_subtitles(text):
    return f"1\r\n00:00:01,000 --> 00:00:04,000\r\n{text}\r\n".encode("cp1252")


SUBTITLES = build_subtitles("The harbour tour costs £25.")


@pytest.fixture
def upload_video(curator_client):
    async def upload_video(content=SUBTITLES, file_name="lesson.srt", **fields):
        return await curator_client.post(
            "/curator/videos",
            data={"video": f"https://youtu.be/{VIDEO_ID}", "category": "topics", **fields},
            files={"subtitles": (file_name, content)},
        )

    return upload_video


def list_stored_files(settings):
    return list(settings.upload_directory.glob("*"))


async def list_line_texts(client):
    response = await client.get(f"/videos/{VIDEO_ID}/subtitles")
    return [line["text"] for line in response.json()["items"]]


async def test_uploaded_subtitles_reach_learners(client, upload_video):
    await upload_video()

    assert await list_line_texts(client) == ["The harbour tour costs £25."]


async def test_form_fields_classify_the_video(client, upload_video):
    await upload_video(skills=["listening", "grammar"], topics="Travel", bandMin=5.5, bandMax=7)

    video = (await client.get(f"/videos/{VIDEO_ID}")).json()

    assert (video["skills"], video["topics"]) == (["listening", "grammar"], ["travel"])
    assert (video["bandMin"], video["bandMax"]) == (5.5, 7)


async def test_empty_form_fields_count_as_absent(upload_video):
    response = await upload_video(
        skills="", topics="", playlists="", bandMin="", bandMax="", publishedAt=""
    )

    assert response.json()["video"]["status"] == "published"


async def test_future_publication_time_schedules_the_video(upload_video):
    response = await upload_video(publishedAt="2099-01-01T08:00:00+07:00")

    assert response.json()["video"]["status"] == "scheduled"


async def test_publication_date_is_in_the_publication_time_zone(upload_video, settings):
    settings.publication_time_zone = "Asia/Tokyo"

    video = (await upload_video(publishedAt="2099-01-02")).json()["video"]

    assert datetime.fromisoformat(video["publishedAt"]) == datetime(2099, 1, 1, 15, tzinfo=UTC)


async def test_comma_separates_topics(client, upload_video):
    await upload_video(topics="Film, music")

    assert (await client.get("/topics")).json()["items"] == ["film", "music"]


async def test_misspelt_field_is_rejected_by_name(upload_video):
    response = await upload_video(publishAt="2099-01-01")

    assert response.status_code == 422
    assert "publishAt" in response.json()["message"]


async def test_repeated_upload_is_reported_as_unchanged(upload_video):
    await upload_video()

    response = await upload_video()

    assert response.json()["outcome"] == "unchanged"


async def test_original_file_is_kept_byte_for_byte(upload_video, settings):
    await upload_video()

    assert [path.read_bytes() for path in list_stored_files(settings)] == [SUBTITLES]


@pytest.mark.parametrize(
    ("file_name", "expected_suffix"), [("../My Lesson.SRT", "srt"), ("page.html", "txt")]
)
async def test_stored_file_has_a_generated_name(upload_video, settings, file_name, expected_suffix):
    await upload_video(file_name=file_name)

    [path] = list_stored_files(settings)

    assert re.fullmatch(rf"\d+T\d+Z_lesson00001_[0-9a-f]+\.{expected_suffix}", path.name)


async def test_unplayable_video_is_rejected_by_cause(upload_video, video_host):
    video_host.set_video(VIDEO_ID, restriction=PlaybackRestriction.NOT_EMBEDDABLE)

    response = await upload_video()

    assert response.json()["message"] == "video lesson00001 is not embeddable"


async def test_rejected_upload_leaves_no_file(upload_video, video_host, settings):
    video_host.remove_video(VIDEO_ID)

    await upload_video()

    assert list_stored_files(settings) == []


async def test_file_that_is_not_subtitles_is_rejected(upload_video):
    response = await upload_video(b"Shopping list: milk, eggs")

    assert response.status_code == 422


async def test_file_above_the_size_limit_is_rejected(upload_video):
    response = await upload_video(SUBTITLES.ljust(6_000_000))

    assert response.status_code == 413


async def test_replaced_subtitles_reach_learners(curator_client, upload_video):
    await upload_video()

    await curator_client.put(
        f"/curator/videos/{VIDEO_ID}/subtitles",
        files={"subtitles": ("corrected.srt", build_subtitles("The tour is free."))},
    )

    assert await list_line_texts(curator_client) == ["The tour is free."]
