"""Neck, face and hair. Path data is relative to the head pivot, below the ear."""

from lulltide_renderer import palette
from lulltide_renderer.drawing import (
    Context,
    apply_transform,
    clip_shape,
    fill_ellipse,
    fill_shape,
    stroke_curve,
)
from lulltide_renderer.figure.pose import HEAD_PIVOT, Trunk
from lulltide_renderer.geometry import get_polar_point

HEAD_SCALE = 1.04
FACE = (
    "M 0 13 C 4 14.5 8.2 12.5 9 8.2 C 9.3 6.8 9.2 5.6 9.1 4.9 C 9.2 3.7 10.3 2.2 10.9 1.1 "
    "C 11.3 0.3 10.7 -0.4 9.7 -0.6 C 9.6 -1.2 9.9 -1.8 9.8 -2.3 C 9.7 -3 9.4 -3.8 9.1 -4.3 "
    "C 9 -5 9.1 -5.8 8.5 -6.6 C 7.7 -7.6 5.5 -7.6 3.5 -6.9 C 1 -5.9 -1.5 -3.5 -2.5 -1 "
    "L -6 2 L -6 10 Z"
)
HAIR = (
    "M 9.1 10.2 C 9.2 13.6 5.5 16.4 0 16.2 C -6.5 16 -10.6 11.5 -10.2 5.5 "
    "C -10 1.5 -7.8 -1.8 -5 -3 C -3.6 -2.2 -2.6 -0.8 -2 0.8 L 0.9 2.6 "
    "C 1.3 3.4 1.5 4.4 1.6 5.4 C 4.2 6.2 7 8 9.1 10.2 Z"
)
EYEBROW = "M 5.2 6 C 6.2 6.6 7.4 6.6 8.2 6.2"
OPEN_EYELID = "M 5.4 4 C 6 4.5 7 4.7 7.7 4.3"
CLOSED_EYELID = "M 5.1 4 C 5.8 3 7.1 2.9 7.9 3.6"
LIPS = "M 7.5 -2.3 C 8.4 -2.5 9.3 -2.1 10 -1.9 L 10 -3.5 C 8.9 -3.7 8 -3.1 7.5 -2.3 Z"
MOUTH_LINE = "M 7 -1.9 C 7.7 -2.6 8.8 -2.8 9.8 -2.7"
EAR_LINE = "M 0.1 2.9 C -0.9 3.5 -1.5 2.2 -0.5 1.2"
JAW_SHADOW = "M -1.4 -1 C -1 -5 1.4 -8.4 6 -9.4 L 8 -4 Z"
HAIR_BAND = "M -8.4 12.7 C -7.2 14.4 -5.2 15.6 -3.2 16"
CHEEK, PUPIL, EAR, EARRING, BUN = 5.2 + 0.2j, 7 + 3.7j, -0.5 + 2j, -0.2 - 0.3j, -7.2 + 17.2j
NECK_TOP = (-5.6 + 0j, 7 - 4j, 5 - 7.5j)
# In trunk coordinates, so that the neck stretches between the head and the shoulders.
NECK_BASE = (5.1 + 50.4j, 6.8 + 47.2j, 8 + 43j, -8 + 46j, -7.6 + 51.5j, -6.2 + 55j)
HAIR_LINES = (
    "M 6.4 11.2 C 3.5 13 -0.5 14 -3.6 13.8",
    "M 2.6 7.6 C -0.5 8 -3.8 9.8 -5.6 12.2",
    "M -5.2 1 C -7.4 3.6 -8.2 7.4 -7.4 10.6",
    "M -10.8 17 C -10.8 19.6 -8.4 21.2 -6 20.6",
)


def draw_face(context: Context, has_open_eyes: bool) -> None:
    fill_shape(context, FACE, palette.SKIN)
    fill_ellipse(context, CHEEK, 2, palette.BLUSH, alpha=0.34, aspect=0.85)
    stroke_curve(context, EYEBROW, palette.HAIR, 0.4)
    if has_open_eyes:
        fill_ellipse(context, PUPIL, 0.52, palette.INK, aspect=1.35)
        stroke_curve(context, OPEN_EYELID, palette.INK, 0.34)
    else:
        stroke_curve(context, CLOSED_EYELID, palette.INK, 0.4)
    with clip_shape(context, FACE):
        fill_shape(context, LIPS, palette.LIP, 0.7)
        stroke_curve(context, MOUTH_LINE, palette.LIP, 0.28)


def draw_hair(context: Context) -> None:
    fill_ellipse(context, BUN, 5.2, palette.HAIR)
    fill_shape(context, HAIR, palette.HAIR)
    stroke_curve(context, HAIR_BAND, palette.CLAY_LIGHT, 1.3)
    for line in HAIR_LINES:
        stroke_curve(context, line, palette.HAIR_LIGHT, 0.38)
    fill_ellipse(context, EAR, 1.7, palette.SKIN, aspect=1.35)
    stroke_curve(context, EAR_LINE, palette.SKIN_LINE, 0.3, 0.8)
    fill_ellipse(context, EARRING, 0.65, palette.GOLD)


def draw_head(context: Context, trunk: Trunk) -> None:
    pivot = trunk.transform_point(HEAD_PIVOT)
    angle = trunk.tilt + trunk.spine_bend + trunk.head_tilt
    axis = get_polar_point(angle, HEAD_SCALE)
    neck = [
        *(pivot + point * axis for point in NECK_TOP),
        *(trunk.transform_point(point) for point in NECK_BASE),
    ]
    fill_shape(context, neck, palette.SKIN)
    with clip_shape(context, neck), apply_transform(context, pivot, angle, HEAD_SCALE):
        fill_shape(context, JAW_SHADOW, palette.SKIN_DARK)
    with apply_transform(context, pivot, angle, HEAD_SCALE):
        draw_face(context, trunk.has_open_eyes)
        draw_hair(context)
