"""The summary as plain text, for the mail and the command. Titles never enter a header."""

from clipband.catalogue.schemas import VideoSummary
from clipband.refresh.summary import RefreshSummary, VideoGroup


def list_warnings(summary: RefreshSummary) -> list[str]:
    if summary.scheduled_tomorrow.total_count:
        return summary.failures
    return ["Nothing is scheduled for tomorrow.", *summary.failures]


def format_video(video: VideoSummary) -> str:
    reason = f" ({video.unavailable_reason})" if video.unavailable_reason else ""
    return f"  https://youtu.be/{video.id}  {' '.join(video.title.split())}{reason}"


def format_group(heading: str, group: VideoGroup) -> str:
    lines = [f"{heading}: {group.total_count}", *map(format_video, group.videos)]
    if unlisted_count := group.total_count - len(group.videos):
        lines.append(f"  and {unlisted_count} more; `clipband videos list` shows them")
    return "\n".join(lines)


def format_subject(summary: RefreshSummary) -> str:
    return (
        f"Clipband {summary.created_at:%Y-%m-%d}: {summary.published.total_count} published, "
        f"{summary.hidden.total_count} hidden, {summary.drafts.total_count} waiting"
        + (" (action needed)" if list_warnings(summary) else "")
    )


def format_body(summary: RefreshSummary) -> str:
    paragraphs = [
        *(f"Warning: {warning}" for warning in list_warnings(summary)),
        format_group("Published in the last 24 hours", summary.published),
        format_group("Hidden from learners", summary.hidden),
        format_group("Waiting for subtitles", summary.drafts),
        format_group("Scheduled for tomorrow", summary.scheduled_tomorrow),
        f"Videos checked with the host: {summary.checked_count}",
    ]
    return "\n\n".join(paragraphs)
