"""Draws the demo venue's logo and activity pictures."""

from io import BytesIO
from math import sin
from random import Random

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 960, 540


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=90)
    return output.getvalue()


def draw_tree(draw: ImageDraw.ImageDraw, x: float, y: float, size: float, color: str) -> None:
    for tier in range(3):
        base_y, half_width = y - tier * size * 0.28, size * (0.3 - tier * 0.06)
        top = (x, base_y - size * 0.5)
        draw.polygon([(x - half_width, base_y), top, (x + half_width, base_y)], color)


def draw_landscape(seed: str, palette: list[str]) -> bytes:
    """`palette` holds the sky's top and bottom, then the ridges from far to near."""
    random = Random(seed)
    sky_top, sky_bottom, *ridge_colors = palette
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    image = ImageOps.colorize(gradient, sky_top, sky_bottom)
    draw = ImageDraw.Draw(image)
    draw.circle((random.randint(250, 750), 190), 62, "#FFF6DC")
    for index, color in enumerate(ridge_colors):
        phase = random.uniform(0, 6)
        ridge = [(x, 280 + index * 85 + 36 * sin(x / 170 + phase)) for x in range(0, WIDTH + 1, 8)]
        draw.polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], color)
        for x, y in random.sample(ridge, 7):
            draw_tree(draw, x, y + 12, random.randint(40, 60) * (index + 1), color)
    return encode_image(image, "jpeg")


def draw_logo() -> bytes:
    image = Image.new("RGBA", (512, 512))
    draw = ImageDraw.Draw(image)
    draw.circle((256, 256), 255, "#14532D")
    draw.circle((345, 175), 52, "#FFA500")
    draw_tree(draw, 220, 385, 270, "#FFFFFF")
    draw_tree(draw, 340, 385, 150, "#BBF7D0")
    return encode_image(image.resize((256, 256)), "png")
