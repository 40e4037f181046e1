"""Frame composition."""

from functools import cache

import cairo

from lulltide_renderer import palette
from lulltide_renderer.animations.animation import Animation, Inset
from lulltide_renderer.drawing import (
    Context,
    fill_ellipse,
    stroke_circle,
    stroke_curve,
    trace_circle,
)
from lulltide_renderer.figure.body import draw_figure
from lulltide_renderer.geometry import Point
from lulltide_renderer.guides import draw_halo, draw_track, space_track_dots
from lulltide_renderer.scenes import draw_foreground, draw_furniture, draw_room

WIDTH, HEIGHT = 960, 720
TRACK_SAMPLE_COUNT = 400
# The free area of the bedroom wall, between the window and the raised feet.
INSET_CENTER = 25 + 117j
INSET_RADIUS = 25.5


@cache
def get_track_dots(animation: Animation) -> list[Point]:
    assert animation.build_guide is not None
    progresses = (index / TRACK_SAMPLE_COUNT for index in range(TRACK_SAMPLE_COUNT + 1))
    poses = (animation.build_pose(progress) for progress in progresses)
    markers = (animation.build_guide(pose).marker for pose in poses)
    return space_track_dots([marker for marker in markers if marker is not None])


def draw_layers(context: Context, animation: Animation, progress: float) -> None:
    pose = animation.build_pose(progress)
    guide = animation.build_guide(pose) if animation.build_guide else None
    draw_room(context, animation.scene)
    if guide:
        draw_halo(context, guide)
    draw_furniture(context, animation.scene)
    draw_figure(context, pose)
    draw_foreground(context, animation.scene)
    if guide and guide.marker is not None:
        draw_track(context, get_track_dots(animation), guide.marker)


def draw_inset(context: Context, animation: Animation, inset: Inset, progress: float) -> None:
    """Circle the inset's source, and draw the same layers again, magnified, on the wall."""
    offset = INSET_CENTER - inset.source_center
    source_edge = inset.source_center + offset / abs(offset) * inset.source_radius
    stroke_curve(context, [source_edge, INSET_CENTER], palette.LAVENDER_DARK, 0.6)
    stroke_circle(context, inset.source_center, inset.source_radius, palette.LAVENDER_DARK, 0.6)
    fill_ellipse(context, INSET_CENTER, INSET_RADIUS + 1.4, palette.WHITE)
    stroke_circle(context, INSET_CENTER, INSET_RADIUS + 1.4, palette.LAVENDER_DARK, 0.6)

    magnification = INSET_RADIUS / inset.source_radius
    context.save()
    trace_circle(context, INSET_CENTER, INSET_RADIUS)
    context.clip()
    context.translate(INSET_CENTER.real, INSET_CENTER.imag)
    context.scale(magnification, magnification)
    context.translate(-inset.source_center.real, -inset.source_center.imag)
    draw_layers(context, animation, progress)
    context.restore()


def render_frame(
    animation: Animation, progress: float, *, is_mirrored: bool = False
) -> cairo.ImageSurface:
    """Draw one frame. It shows the right side of the body, or the left if `is_mirrored`."""
    surface = cairo.ImageSurface(cairo.FORMAT_RGB24, WIDTH, HEIGHT)
    context = cairo.Context(surface)
    if is_mirrored:
        context.translate(WIDTH, 0)
        context.scale(-1, 1)
    scene = animation.scene
    context.translate(scene.origin_pixel.real, scene.origin_pixel.imag)
    context.scale(scene.pixels_per_centimeter, -scene.pixels_per_centimeter)
    draw_layers(context, animation, progress)
    if animation.inset:
        draw_inset(context, animation, animation.inset, progress)
    surface.flush()
    return surface
