from datetime import UTC, datetime

import pytest

BANNER = {
    "text": "Evening classes",
    "linkUrl": "https://example.com/classes",
    "startDate": "2020-01-01",
    "endDate": "2099-01-01",
}
ADD_COMMAND = ("banners", "add", "--link", "https://example.com/", "--end", "2099-01-01")


@pytest.fixture
def post_banner(curator_client):
    async def post_banner(**overrides):
        return await curator_client.post("/curator/banners", json=BANNER | overrides)

    return post_banner


async def list_active_texts(client):
    response = await client.get("/banners")
    return [banner["text"] for banner in response.json()["items"]]


async def test_learners_get_only_the_active_banners(client, post_banner):
    await post_banner(text="Ended", endDate="2020-01-31")
    await post_banner(text="Active")
    await post_banner(text="Scheduled", startDate="2098-01-01")

    assert await list_active_texts(client) == ["Active"]


async def test_banner_covers_whole_days_in_the_publication_time_zone(post_banner, settings):
    settings.publication_time_zone = "Asia/Ho_Chi_Minh"

    banner = (await post_banner(startDate="2030-03-01", endDate="2030-03-01")).json()

    assert datetime.fromisoformat(banner["startsAt"]) == datetime(2030, 2, 28, 17, tzinfo=UTC)
    assert datetime.fromisoformat(banner["endsAt"]) == datetime(2030, 3, 1, 17, tzinfo=UTC)


async def test_banner_keeps_its_image_url(post_banner):
    response = await post_banner(imageUrl="https://example.com/logo.png")

    assert response.json()["imageUrl"] == "https://example.com/logo.png"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("linkUrl", "http://example.com"),
        ("linkUrl", "javascript:void(0)"),
        ("linkUrl", "example.com"),
        ("imageUrl", "http://example.com/logo.png"),
        ("text", "  "),
        ("text", "a" * 81),
        ("text", "a\x00b"),
        ("endDate", "2019-12-31"),
        ("endDate", "9999-12-31"),
    ],
)
async def test_invalid_banner_is_rejected_by_field_name(post_banner, field, value):
    response = await post_banner(**{field: value})

    assert response.status_code == 422
    assert field in response.json()["message"]


async def test_deleted_banner_is_no_longer_served(curator_client, post_banner):
    banner = (await post_banner()).json()

    await curator_client.delete(f"/curator/banners/{banner['id']}")

    assert await list_active_texts(curator_client) == []


async def test_curators_also_see_ended_banners(curator_client, post_banner):
    await post_banner(text="Ended", endDate="2020-01-31")

    response = await curator_client.get("/curator/banners")

    assert [banner["text"] for banner in response.json()["items"]] == ["Ended"]


async def test_command_starts_a_banner_today_by_default(client, run_command):
    await run_command(*ADD_COMMAND, "--text", "Evening classes")

    assert await list_active_texts(client) == ["Evening classes"]


async def test_command_lists_the_dates_and_text_as_entered(run_command):
    await run_command(*ADD_COMMAND, "--start", "2098-01-01", "--text", "[bold]50% off")

    result = await run_command("banners", "list")

    assert result.stdout.endswith(
        "scheduled  2098-01-01 to 2099-01-01  https://example.com/  [bold]50% off\n"
    )


async def test_command_reports_an_unknown_banner_id(run_command):
    result = await run_command("banners", "remove", 999_999)

    assert result.stderr == "Error: no banner has the id 999999\n"
