"""Figures that several scenes share."""

from dataclasses import dataclass

from dev.thumbnail_art.canvas import GREEN, GREY, INK, WHITE, Box, Canvas


@dataclass(frozen=True)
class Presenter:
    skin: str
    hair: str
    jacket: str
    has_long_hair: bool = False
    has_glasses: bool = False


MAYA = Presenter("#C98A5E", "#2A1A17", "#F2643B", has_long_hair=True)
DANIEL = Presenter("#F2C49B", "#23202B", "#F4B52C")
OKAFOR = Presenter("#8D5A3B", "#17141A", "#2B4C8C", has_glasses=True)
HELEN = Presenter("#F7CDB0", "#A8482A", "#178A7C", has_long_hair=True, has_glasses=True)


def draw_presenter(canvas: Canvas, presenter: Presenter, x: float, y: float = 150) -> None:
    """Draw a head and shoulders, with the centre of the face at (x, y)."""
    hair_height = 190 if presenter.has_long_hair else 112
    canvas.draw_rectangle(presenter.hair, (x - 66, y - 84, 132, hair_height), 54)
    canvas.draw_rectangle(presenter.jacket, (x - 112, y + 88, 224, 260), 78)
    canvas.draw_polygon(WHITE, (x - 40, y + 88), (x + 40, y + 88), (x, y + 190))
    canvas.draw_rectangle(presenter.skin, (x - 22, y + 40, 44, 72), 21)
    canvas.draw_chord("#00000026", (x - 22, y + 42, 44, 38), (0, 180))
    canvas.draw_ellipse(presenter.skin, (x - 56, y - 66, 112, 134))
    canvas.draw_chord(presenter.hair, (x - 60, y - 80, 120, 100), (170, 345))
    canvas.draw_chord(presenter.hair, (x - 20, y - 74, 80, 84), (250, 20))
    for side in (-1, 1):
        eye_x = x + side * 23
        canvas.draw_circle(presenter.skin, x + side * 56, y + 8, 11)
        canvas.draw_circle("#FF5A4A30", x + side * 35, y + 26, 10)
        canvas.draw_circle(INK, eye_x, y + 2, 5.5)
        canvas.draw_circle(WHITE, eye_x + 2, y, 1.6)
        canvas.draw_arc(presenter.hair, (eye_x - 14, y - 21, 28, 20), (215, 325), 4)
        if presenter.has_glasses:
            canvas.draw_arc(INK, (eye_x - 19, y - 14, 38, 34), (0, 360), 3)
            canvas.draw_line(INK, 3, (x, y), (x + side * 5, y))
    canvas.draw_arc("#00000050", (x - 7, y + 10, 14, 13), (20, 160), 2)
    canvas.draw_chord("#7A2430", (x - 21, y + 14, 42, 38), (0, 180))
    canvas.draw_chord(WHITE, (x - 18, y + 25, 36, 17), (0, 180))


def draw_speech_bubble(canvas: Canvas, colour: str, x: float, y: float, text: str) -> None:
    canvas.draw_rectangle(colour, (x - 44, y - 30, 88, 60), 20)
    canvas.draw_polygon(colour, (x - 4, y + 26), (x + 24, y + 26), (x + 30, y + 48))
    canvas.draw_text(INK, (x, y), text, 34)


def draw_cloud(canvas: Canvas, colour: str, x: float, y: float, size: float = 20) -> None:
    canvas.draw_rectangle(colour, (x - 2.2 * size, y, 4.4 * size, 1.3 * size), 0.62 * size)
    canvas.draw_circle(colour, x - 0.6 * size, y, size)
    canvas.draw_circle(colour, x + 0.7 * size, y + 0.1 * size, 0.75 * size)


def draw_tick(canvas: Canvas, x: float, y: float, radius: float = 16) -> None:
    canvas.draw_circle(GREEN, x, y, radius)
    unit = radius / 8
    points = [(x - 4 * unit, y), (x - unit, y + 3 * unit), (x + 4 * unit, y - 3 * unit)]
    canvas.draw_line(WHITE, round(2 * unit), *points)


def draw_page(canvas: Canvas, box: Box) -> None:
    left, top, width, height = box
    canvas.draw_rectangle("#00000028", (left + 7, top + 8, width, height), 10)
    canvas.draw_rectangle(WHITE, box, 10)
    for index, offset in enumerate(range(28, int(height) - 20, 24)):
        line_width = width - (76 if index % 3 == 2 else 40)
        canvas.draw_rectangle(GREY, (left + 20, top + offset, line_width, 9), 4)


def draw_building(canvas: Canvas, colour: str, box: Box, window_colour: str) -> None:
    left, top, width, height = box
    canvas.draw_rectangle(colour, box)
    for x_offset in range(10, int(width) - 14, 22):
        for y_offset in range(14, int(height) - 22, 30):
            canvas.draw_rectangle(window_colour, (left + x_offset, top + y_offset, 12, 17), 2)
