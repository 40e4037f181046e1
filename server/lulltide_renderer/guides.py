"""Motion guides: a halo at the moving joint and a marker on a dotted track."""

from bisect import bisect_left
from dataclasses import dataclass
from itertools import accumulate, pairwise

from lulltide_renderer import palette
from lulltide_renderer.drawing import Context, fill_ellipse
from lulltide_renderer.geometry import Point

TRACK_DOT_SPACING = 2.6
INNER_HALO_RATIO = 0.74


@dataclass(frozen=True)
class Guide:
    halo_center: Point
    halo_radius: float
    marker: Point | None = None  # The track is the path of this point over one repetition.


def draw_halo(context: Context, guide: Guide) -> None:
    center, radius = guide.halo_center, guide.halo_radius
    fill_ellipse(context, center, radius, palette.LAVENDER, alpha=0.6)
    fill_ellipse(context, center, radius * INNER_HALO_RATIO, palette.LAVENDER_MID, alpha=0.55)


def space_track_dots(track: list[Point]) -> list[Point]:
    """Return points of the dense polyline `track`, about TRACK_DOT_SPACING apart."""
    distances = [0.0, *accumulate(abs(end - start) for start, end in pairwise(track))]
    gap_count = max(2, round(distances[-1] / TRACK_DOT_SPACING))
    targets = (distances[-1] * index / gap_count for index in range(gap_count))
    return [*(track[bisect_left(distances, target)] for target in targets), track[-1]]


def draw_track(context: Context, dots: list[Point], marker: Point) -> None:
    for index, dot in enumerate(dots):
        radius = 0.8 if index in (0, len(dots) - 1) else 0.45
        fill_ellipse(context, dot, radius, palette.CLAY, alpha=0.55)
    fill_ellipse(context, marker, 2.1, palette.WHITE)
    fill_ellipse(context, marker, 1.45, palette.CLAY)
