"""Torso and draw order of the complete figure."""

from lulltide_renderer import palette
from lulltide_renderer.drawing import Context, clip_shape, fill_shape, stroke_curve
from lulltide_renderer.figure.arms import draw_arm
from lulltide_renderer.figure.head import draw_head
from lulltide_renderer.figure.legs import draw_leg
from lulltide_renderer.figure.pose import Pose, Trunk
from lulltide_renderer.geometry import Point, ease_range, get_falloff

# The outline of the top, clockwise, in trunk coordinates. A repeated point is a corner.
NECKLINE = (-7.4 + 53j, -7.4 + 53j, -1.5 + 50.4j, 6.9 + 47j, 6.9 + 47j)
FRONT = (10.4 + 42.6j, 14.8 + 37.2j, 16.6 + 31.6j, 15.4 + 25j, 15.3 + 19j)
HANGING_HEM = (16.3 + 9j, 16.2 + 0.5j, 16.2 + 0.5j, 5 - 2j, -7 - 1.4j, -18.2 + 2j, -18.2 + 2j)
LIFTED_HEM = (16.2 + 14.5j, 16.8 + 10j, 16.8 + 10j, 7 + 7.6j, -5 + 2.6j, -18 + 1j, -18 + 1j)
BACK = (-16.4 + 9j, -13.4 + 17j, -12.2 + 24.5j, -12.7 + 34j, -12.3 + 42.5j, -10.3 + 49j)
FOLDS = ((-12.4 + 17.5j, -8 + 13.6j, -2.5 + 12j), (-13.6 + 12j, -10.6 + 9.6j, -7 + 8.6j))
BELLY_EXPANSION = 3.6  # Larger than in life, so that it is visible on a phone.
DRAPE_DEPTH = 2.8  # How far the front hem settles when the figure lies down.
SHRUG_RATIO = 0.6  # The share of a shoulder lift that the top follows.


def transform_garment_point(trunk: Trunk, point: Point) -> Point:
    """Apply breath, drape and shoulder lift to `point`; return world coordinates.

    Each effect is weighted by where `point` lies: breath at the belly, drape at the front hem,
    and shoulder lift at the upper back.
    """
    influence = get_falloff(point.imag, 0, 17, 35)
    expansion = BELLY_EXPANSION * trunk.breath * influence
    drape = DRAPE_DEPTH * ease_range(point.imag, 18, -3) if trunk.is_lying else 0
    shrug = SHRUG_RATIO * trunk.shoulder_offset * ease_range(point.imag, 30, 50)
    point += shrug * ease_range(point.real, 10, -4)
    return trunk.transform_point(point + (expansion - drape) * ease_range(point.real, 0, 14))


def build_top_outline(trunk: Trunk) -> list[Point]:
    hem = [
        low + (high - low) * trunk.hem_lift
        for low, high in zip(HANGING_HEM, LIFTED_HEM, strict=True)
    ]
    return [transform_garment_point(trunk, point) for point in (*NECKLINE, *FRONT, *hem, *BACK)]


def draw_figure(context: Context, pose: Pose) -> None:
    trunk = pose.trunk
    top = build_top_outline(trunk)
    draw_arm(context, trunk.shoulder, pose.far_arm, top, is_far=True)
    draw_leg(context, trunk, pose.far_leg, is_far=True)
    draw_leg(context, trunk, pose.near_leg, is_far=False)
    draw_head(context, trunk)
    fill_shape(context, top, palette.CLAY)
    with clip_shape(context, top):
        for fold in FOLDS:
            points = [transform_garment_point(trunk, point) for point in fold]
            stroke_curve(context, points, palette.CLAY_SHADOW, 0.45)
    draw_arm(context, trunk.shoulder, pose.near_arm, top, is_far=False)
