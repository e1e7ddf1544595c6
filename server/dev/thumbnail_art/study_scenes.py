"""Scenes for lessons about the exam and the language."""

from dev.thumbnail_art.canvas import BLUE, CREAM, GREEN, GREY, INK, RED, WHITE, YELLOW, Canvas
from dev.thumbnail_art.figures import (
    DANIEL,
    HELEN,
    MAYA,
    OKAFOR,
    draw_page,
    draw_presenter,
    draw_speech_bubble,
    draw_tick,
)


def draw_rising_score(canvas: Canvas) -> None:
    for index in range(5):
        canvas.draw_rectangle("#FFFFFF26", (200 + index * 90, 290 - index * 66, 78, 400), 10)
    draw_presenter(canvas, DANIEL, 505, 160)


def draw_four_sections(canvas: Canvas) -> None:
    for index, (letter, colour) in enumerate(zip("LRWS", (BLUE, GREEN, RED, INK), strict=True)):
        left, top = 378 + index % 2 * 120, 26 + index // 2 * 120
        canvas.draw_rectangle(colour, (left, top, 108, 108), 24)
        canvas.draw_text(WHITE, (left + 54, top + 54), letter, 60)
    canvas.draw_ellipse("#FFB703", (-120, 285, 900, 260))


def draw_essay(canvas: Canvas) -> None:
    canvas.draw_rectangle("#E2B07A", (0, 290, 640, 70))
    draw_page(canvas, (390, 36, 200, 284))
    canvas.draw_rectangle(RED, (410, 60, 160, 15), 6)
    canvas.draw_polygon(YELLOW, (500, 232), (598, 92), (622, 109), (524, 249))
    canvas.draw_polygon("#E2B07A", (500, 232), (524, 249), (490, 272))
    canvas.draw_polygon(INK, (494, 257), (503, 263), (490, 272))
    canvas.draw_circle(RED, 372, 276, 54)
    canvas.draw_circle(WHITE, 372, 276, 43)
    canvas.draw_line(INK, 6, (372, 246), (372, 276), (392, 264))


def draw_verdicts(canvas: Canvas) -> None:
    draw_page(canvas, (420, 34, 190, 350))
    draw_tick(canvas, 415, 66, 34)
    canvas.draw_circle(RED, 415, 142, 34)
    canvas.draw_text(WHITE, (415, 138), "×", 58)
    canvas.draw_circle(YELLOW, 415, 218, 34)
    canvas.draw_text(INK, (415, 218), "?", 44)


def draw_interview(canvas: Canvas) -> None:
    canvas.draw_circle("#FFFFFF18", 480, 220, 200)
    draw_presenter(canvas, HELEN, 560, 175)
    draw_presenter(canvas, DANIEL, 395, 215)
    draw_speech_bubble(canvas, WHITE, 470, 52, "?")


def draw_grammar_teacher(canvas: Canvas) -> None:
    canvas.draw_line(CREAM, 5, (36, 292), (400, 292))
    for x in (70, 190, 310):
        canvas.draw_circle(YELLOW, x, 292, 13)
    canvas.draw_circle(CREAM, 520, 190, 150)
    draw_presenter(canvas, HELEN, 520)


def draw_checklist(canvas: Canvas) -> None:
    canvas.draw_rectangle(WHITE, (322, 120, 140, 260), 14)
    canvas.draw_rectangle(INK, (362, 108, 60, 24), 8)
    for y in (168, 216, 264, 312):
        draw_tick(canvas, 352, y)
        canvas.draw_rectangle(GREY, (378, y - 5, 64, 10), 4)
    draw_presenter(canvas, OKAFOR, 535)


def draw_line_graph(canvas: Canvas) -> None:
    canvas.draw_rectangle(WHITE, (350, 40, 264, 280), 18)
    for y in range(84, 290, 50):
        canvas.draw_line(GREY, 2, (376, y), (590, y))
    for colour, heights in ((RED, (130, 128, 150, 236, 256)), (BLUE, (262, 214, 168, 182, 80))):
        points = list(zip(range(386, 590, 48), heights, strict=True))
        canvas.draw_line(colour, 7, *points)
        for x, y in points:
            canvas.draw_circle(colour, x, y, 9)


def draw_candidate(canvas: Canvas) -> None:
    canvas.draw_circle("#FFFFFF70", 520, 200, 165)
    draw_presenter(canvas, MAYA, 525, 160)
    draw_speech_bubble(canvas, WHITE, 400, 66, "Hi!")


def draw_examiner(canvas: Canvas) -> None:
    for radius in (240, 190, 140):
        canvas.draw_circle("#FFFFFF24", 525, 165, radius)
    draw_presenter(canvas, OKAFOR, 525)


def draw_listener(canvas: Canvas) -> None:
    for index, height in enumerate((14, 36, 62, 28, 48, 76, 40, 20, 54, 32, 66, 24, 42)):
        canvas.draw_rectangle("#FFFFFF60", (34 + index * 27, 295 - height / 2, 13, height), 6)
    draw_presenter(canvas, DANIEL, 505, 160)
    canvas.draw_arc(WHITE, (427, 60, 156, 190), (180, 360), 13)
    for left in (418, 560):
        canvas.draw_rectangle(WHITE, (left, 135, 32, 66), 15)


def draw_signpost(canvas: Canvas) -> None:
    canvas.draw_rectangle(CREAM, (486, 36, 16, 300), 6)
    canvas.draw_ellipse("#3B2378", (120, 290, 700, 220))
    canvas.draw_polygon(YELLOW, (410, 60), (580, 60), (616, 96), (580, 132), (410, 132))
    canvas.draw_polygon("#7FE3C4", (580, 152), (410, 152), (374, 188), (410, 224), (580, 224))
    canvas.draw_text(INK, (502, 96), "would", 42)
    canvas.draw_text(INK, (488, 188), "had", 42)


def draw_open_book(canvas: Canvas) -> None:
    canvas.draw_rectangle(INK, (338, 104, 290, 216), 14)
    draw_page(canvas, (348, 88, 134, 216))
    draw_page(canvas, (484, 88, 134, 216))
    canvas.draw_line(RED, 18, (556, 180), (606, 250))
    canvas.draw_circle(RED, 520, 126, 70)
    canvas.draw_circle("#EAF6FF", 520, 126, 58)
    canvas.draw_rectangle(YELLOW, (478, 102, 84, 20), 8)
    canvas.draw_rectangle(GREY, (478, 134, 60, 16), 7)


def draw_calendar(canvas: Canvas) -> None:
    canvas.draw_rectangle(RED, (360, 44, 250, 120), 18)
    canvas.draw_rectangle(WHITE, (360, 100, 250, 222), 12)
    for left in (410, 546):
        canvas.draw_rectangle(INK, (left, 26, 14, 44), 6)
    for index in range(20):
        x, y = 393 + index % 5 * 46, 138 + index // 5 * 49
        canvas.draw_circle(GREY, x, y, 15)
        if index < 13:
            draw_tick(canvas, x, y, 17)
