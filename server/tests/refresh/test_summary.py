from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from clipband.refresh.summary import build_summary

NO_SCHEDULE_WARNING = "Warning: Nothing is scheduled for tomorrow."


async def test_summary_lists_each_group(run_command, video_host, create_video):
    await create_video()
    video_host.remove_video(await create_video(title="Old tips"))
    await create_video(status="draft")
    await create_video(status="scheduled", published_at=datetime.now(UTC) + timedelta(days=1))
    await create_video(published_at=datetime(2020, 1, 1, tzinfo=UTC))

    result = await run_command("refresh")

    assert result.stdout == (
        "Published in the last 24 hours: 1\n"
        "  https://youtu.be/video000001  Sample lesson video000001\n\n"
        "Hidden from learners: 1\n"
        "  https://youtu.be/video000002  Old tips (private or deleted)\n\n"
        "Waiting for subtitles: 1\n"
        "  https://youtu.be/video000003  Sample lesson video000003\n\n"
        "Scheduled for tomorrow: 1\n"
        "  https://youtu.be/video000004  Sample lesson video000004\n\n"
        "Videos checked with the host: 5\n"
    )


async def test_summary_warns_when_tomorrows_only_video_is_removed(
    run_command, video_host, create_video
):
    tomorrow = datetime.now(UTC) + timedelta(days=1)
    video_host.remove_video(await create_video(status="scheduled", published_at=tomorrow))

    result = await run_command("refresh")

    assert result.stdout.startswith(NO_SCHEDULE_WARNING)


@pytest.mark.parametrize(("time_zone", "expected_count"), [("UTC", 0), ("Asia/Tokyo", 1)])
async def test_tomorrow_depends_on_the_time_zone(database, create_video, time_zone, expected_count):
    await create_video(status="scheduled", published_at=datetime(2090, 5, 1, 20, tzinfo=UTC))
    now = datetime(2090, 5, 1, 8, tzinfo=ZoneInfo(time_zone))

    async with database.connect() as connection:
        summary = await build_summary(connection, now, checked_count=0, failures=[])

    assert summary.scheduled_tomorrow.total_count == expected_count


async def test_long_group_ends_with_the_remaining_count(run_command, create_video):
    for _ in range(52):
        await create_video(status="draft")

    result = await run_command("refresh")

    assert "  and 2 more;" in result.stdout


async def test_command_fails_with_the_hosts_error(run_command, video_host, create_video):
    await create_video()
    video_host.remaining_quota = 0

    result = await run_command("refresh")

    assert result.exit_code == 1
    assert "not checked: the video host's daily quota is exhausted" in result.stdout


@pytest.mark.usefixtures("curator_email")
async def test_subject_has_the_counts_and_flags_a_warning(run_command, inbox, create_video):
    await create_video()

    await run_command("refresh", "--mail")

    subject = inbox.get_nowait()["Subject"]
    assert subject.endswith(": 1 published, 0 hidden, 0 waiting (action needed)")


@pytest.mark.usefixtures("curator_email")
async def test_title_stays_one_line_of_plain_text(run_command, inbox, video_host, create_video):
    video_host.set_video(await create_video(), title="<b>{{ 50% }}</b> مرحبا 🎧\r\nCc: a@b.example")

    await run_command("refresh", "--mail")

    body = inbox.get_nowait().get_body()
    assert body.get_content_type() == "text/plain"
    assert "<b>{{ 50% }}</b> مرحبا 🎧 Cc: a@b.example" in body.get_content()


async def test_disabled_curator_gets_no_mail(run_command, inbox, curator_email):
    await run_command("curators", "disable", curator_email)

    result = await run_command("refresh", "--mail")

    assert inbox.empty()
    assert result.stdout.endswith("Mailed to: nobody; no curator is enabled\n")


@pytest.mark.usefixtures("curator_email", "inbox")
async def test_mail_is_not_sent_when_the_server_lacks_starttls(run_command, settings):
    settings.smtp_starttls = True

    result = await run_command("refresh", "--mail")

    assert result.stderr.startswith("Error: the summary was not mailed:")


async def test_mail_without_settings_names_them(run_command):
    result = await run_command("refresh", "--mail")

    assert result.stderr == "Error: mailing the summary requires SMTP_HOST and MAIL_FROM\n"
