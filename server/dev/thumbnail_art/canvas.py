"""Flat shapes on a 640 x 360 grid. Pillow does not antialias, so drawing is supersampled."""

from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

WIDTH = 640
HEIGHT = 360
SCALE = 3

INK = "#1B2238"
WHITE = "#FFFFFF"
CREAM = "#FFF4DC"
GREY = "#C9D1DE"
YELLOW = "#FFD23F"
RED = "#E8453C"
GREEN = "#27A567"
BLUE = "#2F7DE1"

Point = tuple[float, float]
# Left, top, width and height.
Box = tuple[float, float, float, float]


def scale_points(*points: Point) -> list[Point]:
    return [(x * SCALE, y * SCALE) for x, y in points]


def scale_box(box: Box) -> list[Point]:
    left, top, width, height = box
    return scale_points((left, top), (left + width, top + height))


class Canvas:
    def __init__(self, font_path: Path, background: str) -> None:
        self._font_path = font_path
        self._image = Image.new("RGB", (WIDTH * SCALE, HEIGHT * SCALE), background)
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def draw_rectangle(self, colour: str, box: Box, radius: float = 0) -> None:
        self._draw.rounded_rectangle(scale_box(box), radius * SCALE, fill=colour)

    def draw_ellipse(self, colour: str, box: Box) -> None:
        self._draw.ellipse(scale_box(box), fill=colour)

    def draw_circle(self, colour: str, x: float, y: float, radius: float) -> None:
        self.draw_ellipse(colour, (x - radius, y - radius, 2 * radius, 2 * radius))

    def draw_arc(self, colour: str, box: Box, degrees: tuple[int, int], width: int) -> None:
        self._draw.arc(scale_box(box), *degrees, fill=colour, width=width * SCALE)

    def draw_chord(self, colour: str, box: Box, degrees: tuple[int, int]) -> None:
        self._draw.chord(scale_box(box), *degrees, fill=colour)

    def draw_polygon(self, colour: str, *points: Point) -> None:
        self._draw.polygon(scale_points(*points), fill=colour)

    def draw_line(self, colour: str, width: int, *points: Point) -> None:
        self._draw.line(scale_points(*points), fill=colour, width=width * SCALE)
        for x, y in points:
            self.draw_circle(colour, x, y, width / 2 - 0.2)

    def draw_text(
        self, colour: str, point: Point, text: str, size: int, anchor: str = "mm"
    ) -> None:
        font = ImageFont.truetype(self._font_path, size * SCALE)
        self._draw.text(scale_points(point)[0], text, fill=colour, font=font, anchor=anchor)

    def save(self, path: Path) -> None:
        self._image.reduce(SCALE).save(path, quality=86, subsampling=0, optimize=True)
