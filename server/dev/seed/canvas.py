"""Shapes for illustrated scenes, on a grid of WIDTH by HEIGHT."""

import math
from random import Random

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 1600, 1000
# ImageDraw does not antialias, so scenes are drawn at twice the size and then reduced.
SCALE = 2


class Canvas:
    def __init__(self, zenith_color: str, horizon_color: str, horizon_y: int) -> None:
        self.image = Image.new("RGB", (WIDTH * SCALE, HEIGHT * SCALE), horizon_color)
        self.random = Random(horizon_y)
        self._draw = ImageDraw.Draw(self.image, "RGBA")
        self.fill_gradient(0, horizon_y, zenith_color, horizon_color)

    def fill_gradient(self, top: int, bottom: int, top_color: str, bottom_color: str) -> None:
        size = (self.image.width, (bottom - top) * SCALE)
        mask = Image.linear_gradient("L").resize(size)
        self.image.paste(top_color, (0, top * SCALE, size[0], bottom * SCALE))
        self.image.paste(bottom_color, (0, top * SCALE), mask)

    def draw_ellipse(self, x: float, y: float, width: float, height: float, color: str) -> None:
        box = (x - width / 2, y - height / 2, x + width / 2, y + height / 2)
        self._draw.ellipse([value * SCALE for value in box], color)

    def draw_polygon(self, points: list[tuple[float, float]], color: str) -> None:
        self._draw.polygon([(x * SCALE, y * SCALE) for x, y in points], color)

    def draw_rectangle(self, x: float, y: float, width: float, height: float, color: str) -> None:
        self._draw.rectangle([value * SCALE for value in (x, y, x + width, y + height)], color)

    def draw_sun(self, x: float, y: float, diameter: float, color: str) -> None:
        for step in range(12):
            size = diameter * (1 + step / 6)
            self.draw_ellipse(x, y, size, size, f"{color}0e")
        self.draw_ellipse(x, y, diameter, diameter, color)

    def draw_clouds(self, cloud_count: int, color: str) -> None:
        for index in range(cloud_count):
            x = (index + self.random.random() * 0.7) * WIDTH / cloud_count
            y, size = self.random.uniform(90, 300), self.random.uniform(60, 100)
            self.draw_ellipse(x, y + size * 0.2, size * 3, size * 0.6, color)
            self.draw_ellipse(x - size * 0.5, y, size, size * 0.8, color)
            self.draw_ellipse(x + size * 0.3, y - size * 0.15, size * 1.3, size * 1.1, color)

    def draw_ridge(self, y: float, amplitude: float, color: str, octave_count: int = 2) -> None:
        phases = [self.random.uniform(0, math.tau) for _ in range(octave_count)]

        def compute_offset(x: float) -> float:
            return sum(
                math.sin(x / 260 * 2.1**n + phase) / 2.1**n for n, phase in enumerate(phases)
            )

        outline: list[tuple[float, float]] = [
            (x, y + amplitude * compute_offset(x)) for x in range(0, WIDTH + 1, 4)
        ]
        self.draw_polygon([*outline, (WIDTH, HEIGHT), (0, HEIGHT)], color)

    def draw_water(self, top: int, colors: tuple[str, str], reflection_x: float) -> None:
        self.fill_gradient(top, HEIGHT, *colors)
        for _ in range(130):
            y = self.random.uniform(top + 4, HEIGHT)
            x = self.random.gauss(reflection_x, 30 + (y - top) * 0.45)
            self.draw_ellipse(x, y, self.random.uniform(30, 150), 4, "#fff3d070")

    def draw_pine(self, x: float, y: float, height: float, color: str) -> None:
        for tier in range(5):
            top, half_width = y - height * (1 - tier * 0.16), height * (0.09 + tier * 0.035)
            bottom = top + height * 0.36
            self.draw_polygon([(x, top), (x + half_width, bottom), (x - half_width, bottom)], color)

    def draw_sailboat(self, x: float, y: float, size: float, hull_color: str) -> None:
        deck_y, mast_y = y - size * 0.1, y - size * 1.4
        self.draw_polygon([(x, mast_y), (x, deck_y), (x - size * 0.6, deck_y)], "#fffaf0")
        self.draw_polygon([(x + 5, y - size), (x + 5, deck_y), (x + size / 2, deck_y)], "#ffe1c4")
        hull = [(-0.7, 0), (0.7, 0), (0.45, 0.22), (-0.5, 0.22)]
        self.draw_polygon([(x + dx * size, y + dy * size) for dx, dy in hull], hull_color)

    def draw_flowers(self, top: int, petal_colors: list[str], flower_count: int) -> None:
        for y in sorted(self.random.uniform(top, HEIGHT) for _ in range(flower_count)):
            x, size = self.random.uniform(0, WIDTH), 4 + 26 * (y - top) / (HEIGHT - top)
            color = self.random.choice(petal_colors)
            self.draw_rectangle(x - size / 12, y, size / 6, size * 4, "#2f6b3a")
            for angle in (index * math.tau / 7 for index in range(7)):
                petal_x, petal_y = (
                    x + math.cos(angle) * size * 0.8,
                    y + math.sin(angle) * size * 0.8,
                )
                self.draw_ellipse(petal_x, petal_y, size * 0.9, size * 0.9, color)
            self.draw_ellipse(x, y, size, size, "#6b3f1d")

    def render_image(self) -> Image.Image:
        return self.image.reduce(SCALE)
