"""Illustrated scenes for the sample photos."""

from io import BytesIO

from PIL import Image

from dev.seed.canvas import HEIGHT, WIDTH, Canvas


def encode_jpeg(image: Image.Image) -> BytesIO:
    file = BytesIO()
    image.save(file, "JPEG", quality=95)
    return file


def draw_mountain_lake() -> Image.Image:
    canvas = Canvas("#4b4f9e", "#ffc58f", 560)
    canvas.draw_sun(1020, 370, 150, "#fff1c9")
    for y, color in ((450, "#b98bb0"), (530, "#8a6ba3"), (610, "#5a4f8a")):
        canvas.draw_ridge(y, 50, color, octave_count=5)
    canvas.draw_water(680, ("#e9a795", "#3b4279"), 1020)
    canvas.draw_sailboat(760, 790, 80, "#2c2a52")
    canvas.draw_ridge(985, 22, "#1d2140")
    for x, height in ((40, 560), (190, 440), (310, 300), (1440, 330), (1560, 480)):
        canvas.draw_pine(x, 1010, height, "#1d2140")
    return canvas.render_image()


def draw_lighthouse() -> Image.Image:
    canvas = Canvas("#3f9be0", "#dff3fb", 600)
    canvas.draw_clouds(4, "#ffffff")
    canvas.draw_water(600, ("#4db6cf", "#17639b"), 500)
    canvas.draw_sailboat(430, 730, 130, "#c8402f")
    canvas.draw_sailboat(740, 640, 55, "#1d3557")
    canvas.draw_ellipse(1380, 900, 1150, 520, "#ecd3a0")
    canvas.draw_ellipse(1420, 830, 950, 420, "#6fb562")
    for index in range(5):
        y, half_width = 300 + index * 76, 42 + index * 7
        left, right = 1220 - half_width, 1220 + half_width
        band = [(left, y), (right, y), (right + 7, y + 76), (left - 7, y + 76)]
        canvas.draw_polygon([*band], "#d6493a" if index % 2 else "#fffaf0")
    canvas.draw_rectangle(1190, 235, 60, 55, "#ffe27a")
    canvas.draw_rectangle(1162, 288, 116, 14, "#1d3557")
    canvas.draw_polygon([(1220, 185), (1268, 237), (1172, 237)], "#1d3557")
    canvas.draw_rectangle(1203, 620, 34, 60, "#1d3557")
    return canvas.render_image()


def draw_farm() -> Image.Image:
    canvas = Canvas("#62b3ec", "#fdf3d2", 520)
    canvas.draw_sun(300, 230, 130, "#fff4b8")
    canvas.draw_clouds(3, "#ffffff")
    canvas.draw_ridge(500, 40, "#a9d1a0")
    canvas.draw_ridge(590, 25, "#83bd70")
    for x, height in ((880, 170), (1330, 210), (1420, 150)):
        canvas.draw_pine(x, 660, height, "#35744a")
    canvas.draw_polygon([(980, 670), (980, 520), (1110, 430), (1240, 520), (1240, 670)], "#c2412f")
    roof = [(1110, 410), (1265, 520), (1250, 535), (1110, 440), (970, 535), (955, 520)]
    canvas.draw_polygon([*roof], "#4a3430")
    canvas.draw_rectangle(1070, 570, 80, 100, "#fff4e0")
    canvas.draw_ellipse(1110, 505, 40, 40, "#fff4e0")
    canvas.draw_ridge(665, 8, "#5ca353")
    canvas.draw_flowers(700, ["#ffc928", "#ffb400"], 330)
    return canvas.render_image()


def draw_winter_cabin() -> Image.Image:
    canvas = Canvas("#0d1740", "#4a6bb0", 640)
    canvas.draw_sun(1230, 210, 120, "#f4f1de")
    canvas.draw_ridge(540, 60, "#7388c2", octave_count=5)
    canvas.draw_ridge(720, 20, "#b9c8ec")
    for x in (90, 230, 380, 1130, 1290, 1480):
        canvas.draw_pine(x, 800, canvas.random.uniform(240, 400), "#16304d")
    canvas.draw_rectangle(850, 530, 36, 90, "#3d2a24")
    canvas.draw_rectangle(610, 660, 320, 160, "#6b4432")
    canvas.draw_polygon([(770, 520), (975, 675), (565, 675)], "#f2f6ff")
    for x in (650, 835):
        canvas.draw_sun(x + 27, 735, 40, "#ffd36b")
        canvas.draw_rectangle(x, 708, 54, 54, "#ffd36b")
    canvas.draw_rectangle(742, 715, 56, 105, "#3d2a24")
    canvas.draw_ridge(812, 8, "#e3ebfc")
    for _ in range(320):
        x, y = canvas.random.randrange(WIDTH), canvas.random.randrange(HEIGHT)
        size = canvas.random.uniform(2, 8)
        canvas.draw_ellipse(x, y, size, size, "#ffffffb0")
    return canvas.render_image()


def draw_balloon() -> Image.Image:
    """Return the one scene in portrait orientation."""
    canvas = Canvas("#7fb5e8", "#ffe3cf", 700)
    canvas.draw_clouds(6, "#fff7f2")
    for y, color in ((680, "#b5c9b8"), (760, "#86b784"), (820, "#5ca353")):
        canvas.draw_ridge(y, 22, color)
    canvas.draw_polygon([(680, 400), (920, 400), (828, 520), (772, 520)], "#e0523f")
    for width, color in ((300, "#e0523f"), (220, "#ffd45e"), (130, "#fff7ea"), (50, "#3a86c8")):
        canvas.draw_ellipse(800, 305, width, 330, color)
    for x in (779, 819):
        canvas.draw_rectangle(x, 520, 2, 32, "#5b3a22")
    canvas.draw_rectangle(776, 550, 48, 38, "#8a5a33")
    canvas.draw_flowers(850, ["#f76c82", "#fff7ea", "#c79bf2"], 150)
    return canvas.render_image().crop((425, 0, 1175, HEIGHT))
