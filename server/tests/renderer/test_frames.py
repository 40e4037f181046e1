import pytest

from lulltide_renderer.animations import ANIMATIONS
from lulltide_renderer.contact_sheet import render_contact_sheet
from lulltide_renderer.encoding import render_pixels
from lulltide_renderer.frames import HEIGHT, WIDTH
from lulltide_renderer.palette import BACKGROUND
from lulltide_server.content import Side, load_content

CONTENT = load_content()


def parse_color(color):
    return int(color.removeprefix("#"), 16)


def render_colors(movement_id, side=Side.BOTH, progress=0):
    """Return the frame's pixels, row by row, as 0xRRGGBB."""
    pixels = memoryview(render_pixels(movement_id, side, progress)).cast("I")
    return [pixel & 0xFFFFFF for pixel in pixels]


def test_left_side_mirrors_the_right_side():
    right_colors = render_colors("supine_heel_slide", Side.RIGHT)
    left_colors = render_colors("supine_heel_slide", Side.LEFT)

    rows = (right_colors[start : start + WIDTH] for start in range(0, WIDTH * HEIGHT, WIDTH))
    expected_colors = [color for row in rows for color in reversed(row)]
    color_pairs = zip(left_colors, expected_colors, strict=True)

    # Antialiasing differs slightly along the edges of mirrored shapes.
    assert sum(color != expected for color, expected in color_pairs) < 0.02 * WIDTH * HEIGHT


@pytest.mark.parametrize("movement_id", ANIMATIONS)
def test_nothing_is_cut_off_at_the_sides_of_the_end_pose(movement_id):
    colors = render_colors(movement_id, progress=1)
    wall_colors = colors[: WIDTH * HEIGHT * 4 // 5]

    edge_colors = {*wall_colors[::WIDTH], *wall_colors[WIDTH - 1 :: WIDTH]}

    assert edge_colors == {parse_color(BACKGROUND)}


def test_each_routine_has_its_own_thumbnail():
    thumbnails = [routine.thumbnail for routine in CONTENT.routines]

    images = {render_pixels(item.movement.id, item.side, item.progress) for item in thumbnails}

    assert len(images) == len(CONTENT.routines)


def test_contact_sheet_is_three_frames_wide_with_a_row_for_each_movement():
    sheet = render_contact_sheet(["seated_arm_raise", "elevated_toe_curl"])

    assert (sheet.get_width(), sheet.get_height()) == (3 * WIDTH, 2 * HEIGHT)
