"""Camera placement and the static layers behind and in front of the figure."""

from dataclasses import dataclass

from lulltide_renderer import palette, props
from lulltide_renderer.drawing import Context, fill_ellipse, fill_rounded_box, set_color
from lulltide_renderer.geometry import Point
from lulltide_server.content import Position


@dataclass(frozen=True)
class Scene:
    position: Position
    pixels_per_centimeter: float
    origin_pixel: Point  # The world origin, measured from the top left corner of the frame.
    chair_origin: Point | None = None  # None selects the bed.


SEATED = Scene(Position.SEATED, 4.3, 385 + 660j, chair_origin=-2 + 0j)
STANDING = Scene(Position.STANDING, 3.6, 385 + 676j, chair_origin=62 + 0j)
SUPINE = Scene(Position.SUPINE, 4.55, 478 + 668j)
ELEVATED = Scene(Position.ELEVATED, 4.55, 478 + 668j)


def draw_room(context: Context, scene: Scene) -> None:
    set_color(context, palette.BACKGROUND)
    context.paint()
    fill_rounded_box(context, -200 - 50j, 200 + 11j, 0, palette.SAND_LIGHT)
    if scene.position is Position.SEATED:
        props.draw_window(context, 90 + 72j, scale=0.75)
        props.draw_plant(context, -59 + 6j, scale=0.78)
        draw_rug(context, 28 + 0j, radius=72)
        draw_floor_shadow(context, 18 + 0j, radius=50)
    elif scene.position is Position.STANDING:
        props.draw_window(context, 110 + 80j, scale=0.98)
        props.draw_plant(context, -72 + 6j, scale=0.98)
        draw_rug(context, 34 + 0j, radius=82)
        draw_floor_shadow(context, 38 + 0j, radius=58)
    else:
        props.draw_window(context, -26 + 99j, scale=0.44)
        props.draw_pendant_lamp(context, -72 + 114j)
        draw_floor_shadow(context, 0j, radius=102)


def draw_rug(context: Context, center: Point, radius: float) -> None:
    fill_ellipse(context, center, radius, palette.SAGE_MID, alpha=0.8, aspect=0.105)


def draw_floor_shadow(context: Context, center: Point, radius: float) -> None:
    fill_ellipse(context, center, radius, palette.INK, alpha=0.06, aspect=0.05)


def draw_furniture(context: Context, scene: Scene) -> None:
    if scene.chair_origin is not None:
        props.draw_chair(context, scene.chair_origin)
        return
    props.draw_bed(context)
    if scene.position is Position.ELEVATED:
        props.draw_wedge(context)


def draw_foreground(context: Context, scene: Scene) -> None:
    if scene.chair_origin is not None:
        props.draw_seat(context, scene.chair_origin)
    else:
        props.draw_mattress_side(context)
