"""Expansion of a routine into fixed-length clips, and the progress at each frame of a clip."""

from dataclasses import dataclass

from lulltide_renderer.geometry import ease_range
from lulltide_server.content import CLIP_SECONDS, Routine, Side, Tempo

FRAME_RATE = 24
CLIP_FRAME_COUNT = CLIP_SECONDS * FRAME_RATE


@dataclass(frozen=True)
class Clip:
    movement_id: str
    side: Side
    tempo: Tempo | None  # None holds the starting pose.

    @property
    def filename(self) -> str:
        return f"{self.movement_id}-{self.side}-{'loop' if self.tempo else 'still'}.mp4"


def build_clips(routine: Routine) -> list[Clip]:
    """Return the clips of `routine` in playback order, with repeats."""
    clips = []
    for step in routine.steps:
        ready_clip = Clip(step.movement.id, step.side, tempo=None)
        move_clip = Clip(step.movement.id, step.side, step.movement.tempo)
        clips += [ready_clip] * (step.ready_seconds // CLIP_SECONDS)
        clips += [move_clip] * (step.move_seconds // CLIP_SECONDS)
    return clips


def get_progress(tempo: Tempo, seconds: float) -> float:
    """Return the eased progress, from 0 to 1 and back, `seconds` into a move period."""
    seconds %= tempo.cycle_seconds
    inward_start = tempo.outward + tempo.hold
    outward_progress = ease_range(seconds, 0, tempo.outward)
    return outward_progress - ease_range(seconds, inward_start, inward_start + tempo.inward)


def get_frame_progresses(clip: Clip) -> list[float]:
    if clip.tempo is None:
        return [0.0] * CLIP_FRAME_COUNT
    return [get_progress(clip.tempo, index / FRAME_RATE) for index in range(CLIP_FRAME_COUNT)]
