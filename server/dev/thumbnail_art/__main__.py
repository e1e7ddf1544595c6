"""Redraws the committed demo thumbnails: `python -m dev.thumbnail_art Inter_900Black.ttf`."""

from pathlib import Path

import typer
from PIL import ImageColor

from dev.demo_catalogue import THUMBNAIL_DIRECTORY
from dev.thumbnail_art import study_scenes as study
from dev.thumbnail_art import topic_scenes as topic
from dev.thumbnail_art.canvas import INK, WHITE, YELLOW, Canvas

DARK_RED = "#C1272D"
MIN_LIGHT_CHANNEL_SUM = 480

# File name, background colour, scene, and the text: a caption and two headline rows.
THUMBNAILS = (
    ("demo0000001", "#1D5FB8", topic.draw_harbour, "SPEAKING PART 2|Your|hometown"),
    ("demo0000002", "#C62839", study.draw_rising_score, "MY 5 HABITS|Band 6|to band 8"),
    ("demo0000003", "#125B5C", topic.draw_cottage, "LISTENING PART 1|Booking|a cottage"),
    ("demo0000004", "#1A1B4B", topic.draw_night_sky, "THE SCIENCE OF|Why we|sleep"),
    ("demo0000005", "#FFD95A", study.draw_four_sections, "START HERE|The test|explained"),
    ("demo0000006", "#FCEBD0", study.draw_essay, "WRITING TASK 2|Plan it in|5 minutes"),
    ("demo0000007", "#8FD3FA", topic.draw_aeroplane, "TRAVEL ENGLISH|At the|airport"),
    ("demo0000008", "#22304F", study.draw_verdicts, "READING|False or|Not Given?"),
    ("demo0000009", "#53246E", study.draw_interview, "SPEAKING PART 3|Band 8|answers"),
    ("demo0000010", "#1F6146", study.draw_grammar_teacher, "EASY GRAMMAR|I lived or|I’ve lived?"),
    ("demo0000011", "#17141F", topic.draw_clapperboard, "FILM MUSIC|Hear the|fear"),
    ("demo0000012", "#B5EAD7", study.draw_checklist, "EXAM DAY|Don’t|panic!"),
    ("demo0000013", "#C4ECFF", topic.draw_farm, "ANIMAL WORDS|A day on|the farm"),
    ("demo0000014", "#0F6E8C", study.draw_line_graph, "WRITING TASK 1|Line|graphs"),
    ("demo0000015", "#7C2338", topic.draw_museum, "LISTENING PART 2|Museum|tour"),
    ("demo0000016", "#1E4468", topic.draw_market_stall, "BUSINESS STORY|From £800|to global"),
    ("demo0000017", "#0D4F47", topic.draw_wind_farm, "ENVIRONMENT|Band 8|words"),
    ("demo0000018", "#FFD3D0", study.draw_candidate, "SPEAKING PART 1|Mock|interview"),
    ("demo0000019", "#FFC15E", topic.draw_record, "MUSIC HISTORY|The birth|of jazz"),
    ("demo0000020", "#C2491D", study.draw_examiner, "THE 4 CRITERIA|Think like|examiners"),
    ("demo0000021", "#3846C4", study.draw_listener, "NUMBERS AND DATES|Is it|13 or 30?"),
    ("demo0000022", "#C93F2B", topic.draw_hot_city, "LISTENING PART 4|Why cities|overheat"),
    ("demo0000023", "#0E7C86", topic.draw_popcorn, "DESCRIBE YOUR|Favourite|film"),
    ("demo0000024", "#5B38B0", study.draw_signpost, "BAND 8 GRAMMAR|Had I|known…"),
    ("demo0000025", "#FFE699", study.draw_open_book, "READING TEST|Match|headings"),
    ("demo0000026", "#A8DCF5", topic.draw_rain_cloud, "THE WATER CYCLE|Why does|it rain?"),
    ("demoRemoved", "#DCD6FF", study.draw_calendar, "ONE HOUR A DAY|4-week|plan"),
    ("default", "#3B4A63", study.draw_listener, "CLIPBAND|Sample|lesson"),
)


def draw_headline(canvas: Canvas, background: str, text: str) -> None:
    """The text ends above the bottom 30%, where the app's cards overlay their badges."""
    is_light = sum(ImageColor.getrgb(background)) >= MIN_LIGHT_CHANNEL_SUM
    colour, accent_colour = (INK, DARK_RED) if is_light else (WHITE, YELLOW)
    caption, first_row, second_row = text.split("|")
    canvas.draw_text(colour, (32, 62), caption, 25, anchor="ls")
    canvas.draw_text(colour, (30, 130), first_row, 60, anchor="ls")
    canvas.draw_text(accent_colour, (30, 194), second_row, 60, anchor="ls")


def draw_thumbnails(font_path: Path) -> None:
    for name, background, draw_scene, text in THUMBNAILS:
        canvas = Canvas(font_path, background)
        draw_scene(canvas)
        draw_headline(canvas, background, text)
        canvas.save(THUMBNAIL_DIRECTORY / f"{name}.jpg")


typer.run(draw_thumbnails)
