"""What the renderer needs to draw one movement."""

from collections.abc import Callable
from dataclasses import dataclass

from lulltide_renderer.figure.pose import Pose
from lulltide_renderer.geometry import Point
from lulltide_renderer.guides import Guide
from lulltide_renderer.scenes import Scene


@dataclass(frozen=True)
class Inset:
    """A magnified circle on the bedroom wall, for a motion too small to follow at full view."""

    source_center: Point
    source_radius: float


@dataclass(frozen=True)
class Animation:
    scene: Scene
    # The argument is the progress: 0 is the starting pose and 1 the end of the outward phase.
    build_pose: Callable[[float], Pose]
    build_guide: Callable[[Pose], Guide] | None = None
    inset: Inset | None = None
