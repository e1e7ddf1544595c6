"""Unusual text in one field of an otherwise valid request, which generated requests rarely have."""

import json

import pytest

SUBTITLES = "1\n00:00:01,000 --> 00:00:04,000\nWe saw the harbour.\n"
BANNER = {"linkUrl": "https://example.com", "startDate": "2099-01-01", "endDate": "2099-01-31"}


@pytest.mark.parametrize("text", ['it\'s "quoted"', "</script>", "100%_\\", "{a}", "🎧", "مرحبا"])
@pytest.mark.usefixtures("dictionary")
async def test_title_topic_and_playlist_reach_learners_unchanged(
    curator_client, video_host, get_json, text
):
    video_host.set_video("lesson00001", title=text)
    form = {"video": "lesson00001", "category": "tips", "topics": [text], "playlists": [text]}

    await curator_client.post("/curator/videos", data=form, files={"subtitles": SUBTITLES})

    [video] = (await get_json("/catalogue", topic=text, q=text))["items"]
    [playlist] = (await get_json("/playlists"))["items"]
    assert (video["title"], video["topics"], playlist["title"]) == (text, [text], text)


@pytest.mark.parametrize("escape_sequence", [r"a\u0000b", r"a\ud800b"])
@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/translate", {"lang": "es", "text": "PLACEHOLDER"}),
        ("/curator/playlists", {"title": "PLACEHOLDER", "videoIds": []}),
        ("/curator/playlists", {"title": "Maps", "videoIds": ["PLACEHOLDER"]}),
        ("/curator/playlists/order", {"playlistIds": ["PLACEHOLDER"]}),
        ("/curator/videos/video000001/words", {"word": "PLACEHOLDER", "meaningEn": "a meaning"}),
        ("/curator/videos/video000001/words", {"word": "years", "meaningEn": "PLACEHOLDER"}),
        ("/curator/channels", {"channel": "@PLACEHOLDER"}),
        ("/curator/banners", BANNER | {"text": "PLACEHOLDER"}),
    ],
)
async def test_nul_or_lone_surrogate_gets_a_422(
    curator_client, create_video, path, body, escape_sequence
):
    await create_video()
    content = json.dumps(body).replace("PLACEHOLDER", escape_sequence)

    response = await curator_client.post(
        path, content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
