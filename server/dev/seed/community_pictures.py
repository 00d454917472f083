"""Landscapes for the sample posts."""

import math
from dataclasses import dataclass
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageOps

# Drawing at twice the output size smooths the edges.
WIDTH, HEIGHT = 2000, 1500
HORIZON_Y = 1000


@dataclass(frozen=True)
class Palette:
    sky: tuple[str, str, str]
    sun: str
    ridges: tuple[str, str, str]
    foreground: str
    lights: str


SUNSET = Palette(
    ("#4b3fa7", "#f0798a", "#ffd08a"),
    "#fff2cf",
    ("#c9709a", "#8a519c", "#533a85"),
    "#251c4d",
    "#ffd98a",
)
NIGHT = Palette(
    ("#070b26", "#1b2a6b", "#5560b8"),
    "#f3f1ff",
    ("#343f8f", "#252e73", "#171d52"),
    "#0a0d2b",
    "#ffd166",
)
MORNING = Palette(
    ("#3f9be8", "#a5dcf7", "#fff3d6"),
    "#fffdf0",
    ("#9fd0cf", "#5fae9f", "#2f8574"),
    "#1c4a52",
    "#d9f4ff",
)


def draw_riverside(palette: Palette, *, has_train: bool = False) -> BytesIO:
    image = _draw_sky(palette)
    draw = ImageDraw.Draw(image)
    _draw_ridge(draw, palette.ridges[0], base_y=760, phase=0.4)
    _draw_tower(draw, palette.ridges[1], x=600, base_y=_get_ridge_y(600, base_y=820, phase=3.1))
    _draw_ridge(draw, palette.ridges[1], base_y=820, phase=3.1)
    _draw_buildings(draw, palette)
    reflection = ImageOps.flip(image.crop((0, 0, WIDTH, HORIZON_Y)))
    water = reflection.resize((WIDTH, HEIGHT - HORIZON_Y)).filter(ImageFilter.BoxBlur((26, 4)))
    image.paste(water, (0, HORIZON_Y))
    _draw_bridge(draw, palette, has_train=has_train)
    return _encode_picture(image)


def draw_mountain_road(palette: Palette) -> BytesIO:
    image = _draw_sky(palette)
    draw = ImageDraw.Draw(image)
    for index, color in enumerate(palette.ridges):
        _draw_ridge(draw, color, base_y=680 + index * 150, phase=index * 2.2)
    road_start_y = _get_ridge_y(WIDTH / 2, base_y=980, phase=4.4)
    for color, width_ratio in (("#f4f1e8", 1.07), (palette.foreground, 1), ("#ffd166", 0.03)):
        for y in range(round(road_start_y), HEIGHT):
            depth = (y - road_start_y) / (HEIGHT - road_start_y)
            center_x = WIDTH / 2 + 330 * depth * math.sin(6.4 * depth**0.6)
            half_width = (10 + 520 * depth**1.5) * width_ratio
            draw.line((center_x - half_width, y, center_x + half_width, y), color)
    trees = ((110, 1440, 520), (330, 1270, 340), (510, 1150, 200), (1690, 1220, 290))
    for x, base_y, height in (*trees, (1900, 1400, 480)):
        for tier in range(3):
            tier_y, half_width = base_y - tier * height / 4, height * (0.26 - tier * 0.06)
            corners = [(x - half_width, tier_y), (x + half_width, tier_y), (x, tier_y - height / 2)]
            draw.polygon(corners, palette.foreground)
    return _encode_picture(image)


def _draw_sky(palette: Palette) -> Image.Image:
    top, middle, bottom = palette.sky
    gradient = Image.linear_gradient("L").resize((WIDTH, HORIZON_Y - 150))
    image = Image.new("RGB", (WIDTH, HEIGHT), bottom)
    image.paste(ImageOps.colorize(gradient, top, bottom, middle))
    glow = Image.radial_gradient("L").point(lambda value: max(150 - value, 0)).resize((900, 900))
    image.paste(palette.sun, (930, 30), glow)
    ImageDraw.Draw(image).circle((1380, 480), 100, palette.sun)
    return image


def _get_ridge_y(x: float, *, base_y: int, phase: float) -> float:
    return base_y + 75 * math.sin(x / 330 + phase) + 24 * math.sin(x / 120 + 2 * phase)


def _draw_ridge(draw: ImageDraw.ImageDraw, color: str, *, base_y: int, phase: float) -> None:
    outline = [(x, _get_ridge_y(x, base_y=base_y, phase=phase)) for x in range(0, WIDTH + 1, 10)]
    draw.polygon([*outline, (WIDTH, HEIGHT), (0, HEIGHT)], color)


def _draw_tower(draw: ImageDraw.ImageDraw, color: str, *, x: int, base_y: float) -> None:
    draw.polygon([(x - 22, base_y + 20), (x + 22, base_y + 20), (x, base_y - 420)], color)
    draw.rounded_rectangle((x - 40, base_y - 260, x + 40, base_y - 205), 16, color)


def _draw_buildings(draw: ImageDraw.ImageDraw, palette: Palette) -> None:
    random = Random(7)
    left = 0
    while left < WIDTH:
        right, top = left + random.randrange(60, 130), HORIZON_Y - random.randrange(60, 250)
        draw.rectangle((left, top, right, HORIZON_Y), palette.ridges[2])
        for x in range(left + 12, right - 14, 20):
            for y in range(top + 16, HORIZON_Y - 16, 26):
                if random.random() < 0.3:
                    draw.rectangle((x, y, x + 8, y + 11), palette.lights)
        left = right + random.randrange(2, 16)


def _draw_bridge(draw: ImageDraw.ImageDraw, palette: Palette, *, has_train: bool) -> None:
    deck_y = 1130
    draw.rectangle((0, deck_y, WIDTH, deck_y + 36), palette.foreground)
    for x in range(-200, WIDTH, 400):
        draw.rectangle((x - 22, deck_y, x + 22, deck_y + 220), palette.foreground)
        draw.arc((x, deck_y + 20, x + 400, deck_y + 360), 180, 360, palette.foreground, 20)
    if not has_train:
        for x in range(100, WIDTH, 200):
            draw.line((x, deck_y, x, deck_y - 80), palette.foreground, 7)
            draw.circle((x, deck_y - 84), 11, palette.lights)
        return
    for x in range(-60, 1300, 370):
        draw.rounded_rectangle((x, deck_y - 112, x + 360, deck_y - 4), 24, "#f4f6fb")
        draw.rectangle((x, deck_y - 42, x + 360, deck_y - 26), "#00a84d")
        for window_x in range(x + 26, x + 320, 64):
            window = (window_x, deck_y - 92, window_x + 50, deck_y - 54)
            draw.rounded_rectangle(window, 8, palette.foreground)


def _encode_picture(image: Image.Image) -> BytesIO:
    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=95)
    return output
