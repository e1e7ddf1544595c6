import pytest


async def list_field(client, path, field):
    response = await client.get(path)
    return [item[field] for item in response.json()["items"]]


async def create_playlist(client, title, *video_ids):
    body = {"title": title, "videoIds": video_ids}
    return (await client.post("/curator/playlists", json=body)).json()["id"]


async def test_videos_are_listed_by_status(curator_client, create_video):
    await create_video()
    await create_video(id="draft000001", status="draft")

    assert await list_field(curator_client, "/curator/videos?status=draft", "id") == ["draft000001"]


async def test_empty_status_lists_every_video(curator_client, create_video):
    await create_video()
    await create_video(status="draft")

    statuses = await list_field(curator_client, "/curator/videos?status=&page=", "status")

    assert statuses == ["draft", "published"]


async def test_withdrawn_video_leaves_the_catalogue(curator_client, create_video):
    video_id = await create_video()

    await curator_client.post(f"/curator/videos/{video_id}/withdraw")

    assert await list_field(curator_client, "/catalogue", "id") == []


async def test_restored_video_returns_to_the_catalogue(curator_client, create_video):
    video_id = await create_video(status="withdrawn")

    await curator_client.post(f"/curator/videos/{video_id}/restore")

    assert await list_field(curator_client, "/catalogue", "id") == ["video000001"]


async def test_scheduling_without_a_time_publishes_now(curator_client, create_video):
    video_id = await create_video(status="scheduled")

    await curator_client.post(f"/curator/videos/{video_id}/schedule", json={"publishedAt": None})

    assert await list_field(curator_client, "/catalogue", "id") == ["video000001"]


async def test_scheduling_for_a_later_date_unlists_the_video(curator_client, create_video):
    path = f"/curator/videos/{await create_video()}/schedule"

    await curator_client.post(path, json={"publishedAt": "2099-01-01"})

    assert await list_field(curator_client, "/catalogue", "id") == []


async def test_shift_moves_the_lines_of_a_scheduled_video(curator_client, create_video):
    path = f"/curator/videos/{await create_video(status='scheduled')}/subtitles"

    await curator_client.post(f"{path}/shift", json={"offsetMs": -400})

    assert await list_field(curator_client, path, "startMs") == [600]


@pytest.mark.usefixtures("dictionary")
async def test_corrected_meaning_is_listed(curator_client, create_video):
    path = f"/curator/videos/{await create_video(lines=['The harbour is old.'])}/words"

    await curator_client.post(path, json={"word": "harbour", "meaningEn": "a place for boats"})

    assert await list_field(curator_client, path, "meaningEn") == ["a place for boats"]


@pytest.mark.usefixtures("dictionary")
async def test_removed_word_leaves_the_list(curator_client, create_video):
    path = f"/curator/videos/{await create_video(lines=['I commute to the harbour.'])}/words"
    await curator_client.post(path, json={"word": "commute"})
    await curator_client.post(path, json={"word": "harbour"})

    await curator_client.delete(f"{path}/harbour")

    assert await list_field(curator_client, path, "word") == ["commute"]


async def test_replacing_a_playlist_sets_its_title_and_order(curator_client, create_video):
    first_id, second_id = await create_video(), await create_video()
    playlist_id = await create_playlist(curator_client, "Speaking", first_id, second_id)

    response = await curator_client.put(
        f"/curator/playlists/{playlist_id}",
        json={"title": "Fluency", "videoIds": [f"https://youtu.be/{second_id}", first_id]},
    )

    assert response.json() == {
        "id": playlist_id,
        "title": "Fluency",
        "videoIds": ["video000002", "video000001"],
    }


async def test_ordered_playlist_comes_first_for_learners(curator_client, create_video):
    await create_playlist(curator_client, "Speaking", await create_video())
    playlist_id = await create_playlist(curator_client, "Writing", await create_video())

    await curator_client.post("/curator/playlists/order", json={"playlistIds": [playlist_id]})

    assert await list_field(curator_client, "/playlists", "title") == ["Writing", "Speaking"]


async def test_deleted_playlist_is_no_longer_listed(curator_client):
    playlist_id = await create_playlist(curator_client, "Speaking")

    await curator_client.delete(f"/curator/playlists/{playlist_id}")

    assert await list_field(curator_client, "/curator/playlists", "title") == []
