import pytest

from clipband.playlists.editing import create_playlist

FIRST_ID = "video000001"
SECOND_ID = "video000002"
THIRD_ID = "video000003"


@pytest.fixture
async def playlist(create_video, run_operation):
    for video_id in (FIRST_ID, SECOND_ID, THIRD_ID):
        await create_video(id=video_id)
    return await run_operation(create_playlist, "Week 1", [SECOND_ID, FIRST_ID])


@pytest.fixture
def list_playlists(get_json):
    async def list_playlists():
        return [
            (item["title"], item["videoIds"]) for item in (await get_json("/playlists"))["items"]
        ]

    return list_playlists


async def test_detail_has_the_videos_in_order(playlist, get_json):
    assert await get_json(f"/playlists/{playlist.id}") == {
        "id": playlist.id,
        "title": "Week 1",
        "videoIds": [SECOND_ID, FIRST_ID],
        "videos": [await get_json(f"/videos/{SECOND_ID}"), await get_json(f"/videos/{FIRST_ID}")],
    }


async def test_detail_omits_a_withdrawn_video(playlist, run_command, get_json):
    await run_command("videos", "withdraw", SECOND_ID)

    detail = await get_json(f"/playlists/{playlist.id}")

    assert detail["videoIds"] == [video["id"] for video in detail["videos"]] == [FIRST_ID]


async def test_playlist_of_scheduled_videos_is_not_listed(
    create_video, run_operation, list_playlists
):
    await run_operation(create_playlist, "Next week", [await create_video(status="scheduled")])

    assert await list_playlists() == []


async def test_playlist_of_scheduled_videos_is_not_found(create_video, run_operation, client):
    video_id = await create_video(status="scheduled")
    playlist = await run_operation(create_playlist, "Next week", [video_id])

    assert (await client.get(f"/playlists/{playlist.id}")).status_code == 404


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        (["set-videos", "week 1", FIRST_ID, SECOND_ID], [("Week 1", [FIRST_ID, SECOND_ID])]),
        (["set-videos", "Week 1", FIRST_ID, FIRST_ID], [("Week 1", [FIRST_ID])]),
        (["add-videos", "Week 1", THIRD_ID], [("Week 1", [SECOND_ID, FIRST_ID, THIRD_ID])]),
        (["remove-videos", "Week 1", SECOND_ID], [("Week 1", [FIRST_ID])]),
        (["rename", "Week 1", "WEEK 1"], [("WEEK 1", [SECOND_ID, FIRST_ID])]),
        (["create", "Maps", FIRST_ID], [("Week 1", [SECOND_ID, FIRST_ID]), ("Maps", [FIRST_ID])]),
        (["delete", "Week 1"], []),
    ],
)
@pytest.mark.usefixtures("playlist")
async def test_command_changes_a_cached_listing(run_command, list_playlists, arguments, expected):
    await list_playlists()

    await run_command("playlists", *arguments)

    assert await list_playlists() == expected


@pytest.mark.usefixtures("playlist")
async def test_order_moves_the_named_playlists_first(run_command, run_operation, list_playlists):
    await run_operation(create_playlist, "Week 2", [FIRST_ID])
    await run_operation(create_playlist, "Week 3", [FIRST_ID])

    await run_command("playlists", "order", "Week 3", "Week 2")

    assert [title for title, _ in await list_playlists()] == ["Week 3", "Week 2", "Week 1"]


async def test_list_command_includes_an_empty_playlist(run_command, run_operation):
    await run_operation(create_playlist, "[bold]Maps")

    assert (await run_command("playlists", "list")).stdout == "[bold]Maps: no videos\n"


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        (["create", " week 1"], "a playlist titled 'Week 1' already exists"),
        (["create", " "], "title: String should have at least 1 character"),
        (["set-videos", "Week 1", "unknown0001"], "videos not in the catalogue: unknown0001"),
        (["delete", "Week 9"], "playlist 'Week 9' does not exist"),
    ],
)
@pytest.mark.usefixtures("playlist")
async def test_command_reports_invalid_input(run_command, arguments, expected):
    assert (await run_command("playlists", *arguments)).stderr == f"Error: {expected}\n"


async def test_removing_an_absent_video_is_an_error(run_command):
    await run_command("playlists", "create", "Week 9")

    result = await run_command("playlists", "remove-videos", "Week 9", "mistyped001")

    assert result.stderr == "Error: videos not in playlist 'Week 9': mistyped001\n"
