import pytest

VIDEO_ID = "lesson00001"


@pytest.fixture
def run_add(run_command, dictionary, tmp_path):
    async def run_add(*options, video=VIDEO_ID, text="We saw the harbour."):
        path = tmp_path / "lesson.srt"
        path.write_text(f"1\n00:00:01,000 --> 00:00:11,000\n{text}\n")
        return await run_command(
            "videos", "add", video, "--subtitles", path, "--category=Tips", *options
        )

    return run_add


async def test_add_stores_the_classification(run_add, get_json):
    await run_add("--skill=Speaking, grammar", "--topic=film", "--topic=kids", "--band=7+")

    video = await get_json(f"/videos/{VIDEO_ID}")
    assert [video[name] for name in ("category", "skills", "topics", "bandMin", "bandMax")] == [
        "tips",
        ["speaking", "grammar"],
        ["film", "kids"],
        7,
        9,
    ]


async def test_repeated_add_keeps_omitted_skills_and_topics(run_add, get_json):
    await run_add("--skill=speaking", "--topic=film")

    await run_add("--band=7")

    video = await get_json(f"/videos/{VIDEO_ID}")
    assert (video["skills"], video["topics"]) == (["speaking"], ["film"])


async def test_repeated_add_with_an_empty_topic_clears_the_topics(run_add, get_json):
    await run_add("--topic=film")

    await run_add("--topic=")

    assert (await get_json(f"/videos/{VIDEO_ID}"))["topics"] == []


async def test_add_prints_the_schedule_in_the_publication_time_zone(run_add, monkeypatch):
    monkeypatch.setenv("PUBLICATION_TIME_ZONE", "Asia/Tokyo")

    result = await run_add("--band=5-6.5", "--publish-at=2099-03-01")

    assert result.stdout.splitlines()[-1] == (
        "lesson00001  scheduled  2099-03-01 00:00 JST  tips    band 5.0-6.5  "
        "Sample lesson lesson00001 (Sample Channel)"
    )


async def test_add_appends_to_a_playlist(run_add, get_json):
    await run_add("--playlist=Week 1")
    await run_add("--playlist=week 1", video="https://youtu.be/another0001?t=3")

    [playlist] = (await get_json("/playlists"))["items"]
    assert playlist["videoIds"] == [VIDEO_ID, "another0001"]


@pytest.mark.parametrize("video_id", ["-abcDEF_123", "--bcDEF-123"])
async def test_add_accepts_an_id_that_starts_with_a_hyphen(run_add, list_video_ids, video_id):
    await run_add(video=video_id)

    assert await list_video_ids() == [video_id]


async def test_add_prints_the_warnings_of_the_importer(run_add):
    result = await run_add(text="and then we went on " * 20)

    assert "Warning: the subtitles have little or no punctuation" in result.stderr


@pytest.mark.parametrize(
    ("option", "expected"),
    [
        ("--band=high", "Error: 'high' is not a band range such as 6, 5.5-7 or 7+"),
        ("--band=7-5", "Error: the band range 7-5 is reversed"),
        ("--skill=singing", "Error: skills.0: Input should be 'speaking'"),
        ("--publish-at=soon", "Error: 'soon' is not a date such as 2027-03-01"),
    ],
)
async def test_add_reports_an_invalid_option(run_add, option, expected):
    result = await run_add(option)

    assert result.exit_code == 1
    assert result.stderr.startswith(expected)


async def test_list_prints_a_draft_title_as_plain_text(create_video, run_command):
    await create_video(id=VIDEO_ID, status="draft", title="[bold]Maps[/]")
    await create_video()

    result = await run_command("videos", "list", "--status=draft")

    assert result.stdout == "lesson00001  draft      [bold]Maps[/] (Exam Studio)\n"


async def test_list_says_when_it_is_truncated(create_video, run_command):
    await create_video()
    await create_video()

    result = await run_command("videos", "list", "--limit=1")

    assert "raise --limit" in result.stderr


@pytest.mark.parametrize(
    ("status", "arguments", "expected"),
    [
        ("published", ["withdraw", VIDEO_ID], "withdrawn"),
        ("withdrawn", ["restore", VIDEO_ID], "published"),
        ("published", ["schedule", VIDEO_ID, "2099-03-01"], "scheduled"),
        ("scheduled", ["schedule", VIDEO_ID, "now"], "published"),
    ],
)
async def test_edit_prints_the_new_status(create_video, run_command, status, arguments, expected):
    await create_video(id=VIDEO_ID, status=status)

    result = await run_command("videos", *arguments)

    assert result.stdout.split()[:2] == [VIDEO_ID, expected]
