"""Flat product illustrations for the sample catalog, drawn on a 240 by 140 unit canvas."""

from collections.abc import Callable
from io import BytesIO

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 240, 140
OUTPUT_SCALE = 3
# Pillow does not antialias shapes, so they are drawn larger and scaled down.
DRAWING_SCALE = 6
WHITE, INK = "#ffffff", "#2b2f4a"


class Canvas:
    """Coordinates are units from the centre of the image."""

    def __init__(self, background: str) -> None:
        self._image = Image.new("RGB", (WIDTH * DRAWING_SCALE, HEIGHT * DRAWING_SCALE), background)
        self._draw = ImageDraw.Draw(self._image, "RGBA")
        self.draw_circle(0, 0, 58, "#ffffff70")
        self.draw_circle(-88, -38, 7, "#ffffff70")
        self.draw_circle(92, 34, 11, "#ffffff60")
        self.draw_circle(78, -46, 4, "#ffffff90")

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self._draw.circle(self._to_pixels((x, y))[0], radius * DRAWING_SCALE, color)

    def draw_box(self, corners: tuple[float, ...], radius: float, color: str) -> None:
        self._draw.rounded_rectangle(self._to_pixels(corners), radius * DRAWING_SCALE, color)

    def draw_polygon(self, coordinates: tuple[float, ...], color: str) -> None:
        self._draw.polygon(self._to_pixels(coordinates), color)

    def draw_line(self, coordinates: tuple[float, ...], width: float, color: str) -> None:
        self._draw.line(self._to_pixels(coordinates), color, round(width * DRAWING_SCALE))
        for x, y in zip(coordinates[::2], coordinates[1::2], strict=True):
            self.draw_circle(x, y, width / 2, color)

    def encode_png(self) -> BytesIO:
        file = BytesIO()
        self._image.reduce(DRAWING_SCALE // OUTPUT_SCALE).save(file, "PNG", compress_level=1)
        return file

    def _to_pixels(self, coordinates: tuple[float, ...]) -> list[tuple[float, float]]:
        return [
            ((x + WIDTH / 2) * DRAWING_SCALE, (y + HEIGHT / 2) * DRAWING_SCALE)
            for x, y in zip(coordinates[::2], coordinates[1::2], strict=True)
        ]


Illustration = Callable[[], Canvas]


def draw_iced_coffee() -> Canvas:
    canvas = Canvas("#f6dccb")
    canvas.draw_line((4, -20, 9, -44, 20, -49), 4, "#c2410c")
    canvas.draw_polygon((-25, -25, 25, -25, 18, 46, -18, 46), WHITE)
    canvas.draw_polygon((-21, -16, 21, -16, 15, 42, -15, 42), "#6b3a1e")
    for x, y in ((-15, -12), (2, -10), (-7, 1)):
        canvas.draw_box((x, y, x + 11, y + 10), 2.5, "#ffffff55")
    canvas.draw_polygon((-22.5, 14, 22.5, 14, 20.5, 33, -20.5, 33), "#e8833a")
    canvas.draw_circle(0, 23.5, 5.5, WHITE)
    canvas.draw_box((-29, -30, 29, -23), 3.5, INK)
    return canvas


def draw_doughnut() -> Canvas:
    canvas = Canvas("#fbd9e4")
    canvas.draw_circle(0, 2, 41, "#dd9a52")
    canvas.draw_circle(0, -1, 36, "#ec5f94")
    canvas.draw_circle(0, 0, 15, "#dd9a52")
    canvas.draw_circle(0, 1, 11, "#fdeaf0")
    for sprinkle in ((-24, -14, -19, -18), (6, -27, 12, -25), (22, 8, 26, 3), (-14, 22, -9, 25)):
        canvas.draw_line(sprinkle, 3, WHITE)
    for sprinkle in ((-10, -26, -6, -23), (21, -15, 24, -10), (9, 24, 14, 21), (-27, 4, -24, 9)):
        canvas.draw_line(sprinkle, 3, "#fde047")
    return canvas


def draw_ice_cream() -> Canvas:
    canvas = Canvas("#d3f0e3")
    canvas.draw_polygon((-21, 2, 21, 2, 0, 52), "#dd9a52")
    for stripe in ((-11, 11, 6, 30), (2, 10, 11, 20), (11, 11, -6, 30), (-2, 10, -11, 20)):
        canvas.draw_line(stripe, 1.5, "#b87333")
    canvas.draw_circle(0, -16, 23, "#34b88a")
    for x in (-17, 0, 17):
        canvas.draw_circle(x, -1, 9.5, "#34b88a")
    for x, y in ((-10, -22), (8, -13), (-5, -6), (10, -27), (17, -1)):
        canvas.draw_circle(x, y, 2, INK)
    canvas.draw_circle(1, -42, 6, "#e5484d")
    return canvas


def draw_parking_sign() -> Canvas:
    canvas = Canvas("#dcdefc")
    canvas.draw_box((-3, 10, 3, 50), 2, INK)
    canvas.draw_box((-32, -44, 32, 20), 13, "#5457e6")
    canvas.draw_box((-13, -31, 17, -3), 14, WHITE)
    canvas.draw_box((-13, -31, 2, -3), 2, WHITE)
    canvas.draw_box((-13, -20, -4, 8), 2, WHITE)
    canvas.draw_box((-4, -23, 8, -11), 5, "#5457e6")
    return canvas


def draw_car_wash() -> Canvas:
    canvas = Canvas("#cfe8f5")
    for x in (-35, 21):
        canvas.draw_box((x, 26, x + 14, 43), 4, INK)
    canvas.draw_box((-30, -17, 30, 20), 13, "#0b7fc2")
    canvas.draw_box((-23, -11, 23, 10), 7, "#dff3fd")
    canvas.draw_box((-41, 4, 41, 33), 10, "#0b7fc2")
    canvas.draw_line((-10, 22, 10, 22), 3.5, INK)
    for x in (-27, 27):
        canvas.draw_circle(x, 17, 5.5, "#fef3c7")
    for x, y, radius in ((-22, -30, 9), (3, -39, 6), (24, -29, 11), (42, -11, 5), (-42, -13, 5)):
        canvas.draw_circle(x, y, radius, "#7cc6ee")
        canvas.draw_circle(x - radius / 3, y - radius / 3, radius / 3.5, WHITE)
    return canvas


def draw_transit_card() -> Canvas:
    canvas = Canvas("#cdeeee")
    canvas.draw_box((-38, -36, 52, 20), 8, "#7fd1cf")
    canvas.draw_box((-50, -24, 42, 34), 8, "#0f8b8d")
    canvas.draw_box((-39, -12, -22, 1), 3, "#fcd34d")
    canvas.draw_line((-38, 22, -14, 22), 3.5, WHITE)
    canvas.draw_box((3, -14, 31, 17), 7, WHITE)
    canvas.draw_box((7, -9, 27, 3), 3, "#0f8b8d")
    for x, rail_x in ((10, 6), (24, 28)):
        canvas.draw_circle(x, 10, 2.3, "#0f8b8d")
        canvas.draw_line((x, 18, rail_x, 24), 2.5, WHITE)
    return canvas


def draw_fuel_pump() -> Canvas:
    canvas = Canvas("#faeabf")
    canvas.draw_line((16, 4, 27, 4, 27, 28, 38, 28, 38, -16, 29, -27), 4.5, INK)
    canvas.draw_box((33, -19, 43, -4), 3, "#d97706")
    canvas.draw_box((-32, -42, 18, 42), 9, "#f59e0b")
    canvas.draw_box((-24, -34, 10, -12), 4, WHITE)
    canvas.draw_line((-17, -23, 3, -23), 3.5, INK)
    canvas.draw_polygon((-7, -2, 1.4, 14, -15.4, 14), WHITE)
    canvas.draw_circle(-7, 18, 9.3, WHITE)
    canvas.draw_box((-38, 36, 24, 45), 4, INK)
    return canvas


def draw_phone_mount() -> Canvas:
    canvas = Canvas("#ead9f8")
    canvas.draw_box((-5, 24, 5, 46), 2, "#7e22ce")
    canvas.draw_box((-22, 42, 22, 50), 4, "#7e22ce")
    canvas.draw_box((-30, -16, 30, 6), 5, "#9d4edd")
    canvas.draw_box((-23, -48, 23, 32), 8, INK)
    canvas.draw_box((-19.5, -44, 19.5, 28), 5, "#f5f0ff")
    canvas.draw_line((-9, 17, -9, -4, 8, -10, 8, -28), 4, "#9d4edd")
    canvas.draw_circle(8, -30, 6, "#ec5f94")
    canvas.draw_circle(8, -30, 2.3, WHITE)
    return canvas


def draw_tumbler() -> Canvas:
    canvas = Canvas("#dcedcb")
    canvas.draw_box((-21, -32, 21, 48), 10, "#3f8f4f")
    canvas.draw_box((-12, -49, 12, -38), 4, INK)
    canvas.draw_box((-23, -42, 23, -26), 5, INK)
    canvas.draw_line((-14, -17, -14, 36), 3, "#6db57b")
    canvas.draw_circle(3, 8, 11, WHITE)
    canvas.draw_box((3, -3, 14, 8), 1, WHITE)
    canvas.draw_line((-5, 16, 7, 4), 2, "#3f8f4f")
    return canvas


def draw_popcorn() -> Canvas:
    canvas = Canvas("#fbd8d5")
    for x, y in ((-21, -19), (21, -19), (-12, -32), (12, -33), (0, -39), (-7, -19), (7, -20)):
        canvas.draw_circle(x, y, 11, "#f5c451")
        canvas.draw_circle(x - 1, y - 1.5, 9, "#fde9a9")
    canvas.draw_polygon((-31, -14, 31, -14, 22, 47, -22, 47), "#e5484d")
    canvas.draw_polygon((-19, -14, -7, -14, -5, 47, -13, 47), WHITE)
    canvas.draw_polygon((19, -14, 7, -14, 5, 47, 13, 47), WHITE)
    canvas.draw_box((-34, -17, 34, -9), 4, "#c2333a")
    return canvas
