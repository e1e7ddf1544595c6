"""Scenes for lessons about places, science and culture."""

from dev.thumbnail_art.canvas import BLUE, CREAM, GREEN, GREY, INK, RED, WHITE, YELLOW, Canvas
from dev.thumbnail_art.figures import MAYA, draw_building, draw_cloud, draw_presenter


def draw_harbour(canvas: Canvas) -> None:
    draw_cloud(canvas, "#5B8FD6", 410, 46)
    for index, colour in enumerate((YELLOW, CREAM, "#FF9B85", "#8FE0C8", CREAM) * 2):
        left, top = index * 64, 244 + index % 3 * 9
        draw_building(canvas, colour, (left, top, 56, 80), "#1D5FB8")
        canvas.draw_polygon(INK, (left - 4, top), (left + 28, top - 24), (left + 60, top))
    canvas.draw_rectangle("#123E7C", (0, 318, 640, 42))
    canvas.draw_polygon(RED, (250, 322), (350, 322), (334, 344), (266, 344))
    canvas.draw_polygon(WHITE, (296, 244), (296, 317), (346, 317))
    draw_presenter(canvas, MAYA, 515)


def draw_night_sky(canvas: Canvas) -> None:
    canvas.draw_circle(YELLOW, 495, 160, 108)
    canvas.draw_circle("#1A1B4B", 545, 122, 88)
    for index in range(26):
        canvas.draw_circle(WHITE, 350 + index * 67 % 285, 14 + index**2 * 37 % 270, 1 + index % 2)
    canvas.draw_text(WHITE, (545, 116), "zZ", 64)
    for x, size in ((90, 44), (330, 52), (570, 60)):
        draw_cloud(canvas, "#4547A0", x, 322, size)


def draw_aeroplane(canvas: Canvas) -> None:
    canvas.draw_circle(YELLOW, 570, 66, 42)
    for x, y, size in ((90, 320, 42), (330, 330, 46), (570, 310, 48), (420, 56, 16)):
        draw_cloud(canvas, WHITE, x, y, size)
    canvas.draw_polygon(RED, (340, 104), (368, 104), (414, 164), (356, 176))
    canvas.draw_polygon("#B9332C", (452, 108), (476, 108), (530, 160), (476, 160))
    canvas.draw_rectangle(WHITE, (350, 152, 272, 58), 28)
    canvas.draw_polygon(RED, (474, 192), (536, 192), (456, 268), (426, 268))
    for x in range(410, 570, 25):
        canvas.draw_circle(BLUE, x, 174, 6)
    canvas.draw_rectangle(INK, (586, 165, 28, 14), 6)


def draw_house(canvas: Canvas, wall_colour: str, roof_colour: str) -> None:
    canvas.draw_circle(YELLOW, 585, 56, 34)
    canvas.draw_ellipse("#8CCB6E", (-160, 262, 620, 300))
    canvas.draw_ellipse("#56AE5B", (200, 232, 640, 300))
    canvas.draw_rectangle(roof_colour, (534, 92, 22, 56))
    canvas.draw_rectangle(wall_colour, (410, 160, 170, 112))
    canvas.draw_polygon(roof_colour, (388, 164), (495, 78), (602, 164))
    canvas.draw_rectangle(roof_colour, (475, 202, 40, 70), 4)
    for left in (426, 532):
        canvas.draw_rectangle(YELLOW, (left, 192, 32, 34), 4)


def draw_cottage(canvas: Canvas) -> None:
    canvas.draw_polygon("#2C7F78", (200, 330), (400, 110), (620, 330))
    draw_house(canvas, CREAM, "#8A4632")
    canvas.draw_ellipse("#74C7EC", (40, 304, 380, 110))


def draw_farm(canvas: Canvas) -> None:
    draw_house(canvas, RED, "#5B2E26")
    for x, y in ((120, 288), (320, 272), (540, 302)):
        for offset in (-22, 20):
            canvas.draw_line(INK, 7, (x + offset, y + 20), (x + offset, y + 42))
        draw_cloud(canvas, WHITE, x, y, 21)
        canvas.draw_ellipse(INK, (x - 62, y - 14, 32, 27))
        canvas.draw_circle(WHITE, x - 51, y - 4, 3)


def draw_clapperboard(canvas: Canvas) -> None:
    canvas.draw_polygon("#E8453C60", (560, -40), (260, 360), (700, 360))
    canvas.draw_rectangle(CREAM, (380, 146, 226, 160), 10)
    canvas.draw_polygon(CREAM, (370, 104), (590, 54), (599, 94), (379, 144))
    for index in range(4):
        x, y = 388 + index * 50, 100 - index * 11.4
        canvas.draw_polygon(RED, (x, y), (x + 24, y - 5.5), (x + 48, y + 31), (x + 24, y + 36.5))
    canvas.draw_line(INK, 10, (474, 264), (474, 188), (534, 176), (534, 252))
    canvas.draw_circle(INK, 460, 266, 19)
    canvas.draw_circle(INK, 520, 254, 19)


def draw_museum(canvas: Canvas) -> None:
    canvas.draw_rectangle("#00000040", (0, 306, 640, 54))
    canvas.draw_rectangle("#C9A877", (378, 130, 222, 160))
    canvas.draw_polygon(CREAM, (356, 132), (489, 50), (622, 132))
    canvas.draw_circle("#C9A877", 489, 100, 17)
    for left in range(378, 600, 49):
        canvas.draw_rectangle(CREAM, (left, 142, 26, 140), 3)
    canvas.draw_rectangle(WHITE, (364, 278, 250, 16))
    canvas.draw_rectangle(CREAM, (348, 294, 282, 18))


def draw_market_stall(canvas: Canvas) -> None:
    draw_presenter(canvas, MAYA, 505, 170)
    for index, colour in enumerate((RED, WHITE) * 3):
        canvas.draw_rectangle(colour, (370 + index * 45, -30, 45, 92), 22)
    canvas.draw_rectangle("#B9793F", (0, 326, 640, 34))
    for index, colour in enumerate((RED, YELLOW, GREEN) * 2):
        canvas.draw_rectangle(colour, (44 + index * 56, 274, 42, 52), 9)
        canvas.draw_rectangle(CREAM, (49 + index * 56, 264, 32, 11), 3)


def draw_wind_farm(canvas: Canvas) -> None:
    canvas.draw_circle(YELLOW, 590, 230, 62)
    for x, y, length in ((520, 120, 96), (410, 226, 56)):
        canvas.draw_polygon(GREY, (x - 4, y), (x + 4, y), (x + 9, 340), (x - 9, 340))
        for x_ratio, y_ratio in ((0, -1), (0.87, 0.5), (-0.87, 0.5)):
            canvas.draw_line(WHITE, 11, (x, y), (x + x_ratio * length, y + y_ratio * length))
        canvas.draw_circle(YELLOW, x, y, 10)
    canvas.draw_ellipse(GREEN, (-140, 296, 620, 240))
    canvas.draw_ellipse("#6BCB77", (280, 280, 560, 240))


def draw_record(canvas: Canvas) -> None:
    canvas.draw_circle(INK, 500, 160, 132)
    for radius in (70, 90, 110):
        box = (500 - radius, 160 - radius, 2 * radius, 2 * radius)
        canvas.draw_arc("#FFFFFF50", box, (190, 320), 2)
    canvas.draw_circle(RED, 500, 160, 44)
    canvas.draw_circle(CREAM, 500, 160, 7)
    for index in range(16):
        canvas.draw_rectangle(WHITE, (index * 40 + 1, 270, 37, 100), 4)
        if index % 7 not in (0, 3):
            canvas.draw_rectangle(INK, (index * 40 - 12, 268, 24, 54), 3)


def draw_hot_city(canvas: Canvas) -> None:
    canvas.draw_circle("#FFD23F40", 510, 130, 135)
    canvas.draw_circle(YELLOW, 510, 130, 92)
    for index, top in enumerate((290, 266, 300, 274, 286, 250, 200, 150, 214, 120, 190)):
        colour = "#45202F" if index % 2 else "#632A35"
        draw_building(canvas, colour, (index * 58, top, 60, 380 - top), "#FFB85C")


def draw_popcorn(canvas: Canvas) -> None:
    canvas.draw_rectangle(INK, (0, 272, 640, 70))
    for left in range(10, 640, 78):
        canvas.draw_rectangle("#FFFFFF40", (left, 286, 64, 42), 5)
    for index in range(24):
        x = 422 + index * 47 % 158
        y = 66 + abs(x - 500) * 0.55 + index * 29 % 60
        canvas.draw_circle(CREAM if index % 3 else YELLOW, x, y, 23)
    for index in range(7):
        top_x, bottom_x = 402 + index * 28, 430 + index * 20
        corners = [(top_x, 140), (top_x + 28, 140), (bottom_x + 20, 330), (bottom_x, 330)]
        canvas.draw_polygon(WHITE if index % 2 else RED, *corners)


def draw_rain_cloud(canvas: Canvas) -> None:
    for index, colour in enumerate((RED, YELLOW, GREEN, BLUE)):
        inset = index * 16
        box = (40 + inset, 250 + inset, 300 - 2 * inset, 300 - 2 * inset)
        canvas.draw_arc(colour, box, (180, 360), 17)
    for index in range(14):
        x, y = 400 + index % 7 * 32, 208 + index // 7 * 66 + index % 2 * 24
        canvas.draw_line(BLUE, 9, (x, y), (x - 7, y + 22))
    draw_cloud(canvas, WHITE, 492, 108, 58)
    canvas.draw_circle(INK, 462, 118, 7)
    canvas.draw_circle(INK, 518, 118, 7)
    canvas.draw_chord(RED, (472, 120, 36, 36), (0, 180))
