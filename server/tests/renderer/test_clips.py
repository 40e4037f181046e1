import pytest

from lulltide_renderer.clips import Clip, build_clips, get_frame_progresses, get_progress
from lulltide_server.content import CLIP_SECONDS, Side, Tempo, load_content

CONTENT = load_content()
MOVING_MOVEMENTS = [movement for movement in CONTENT.movements if movement.tempo]


@pytest.mark.parametrize(
    ("seconds", "expected_progress"),
    [(0, 0), (1.5, 0.5), (3, 1), (4, 1), (6, 0.5), (8, 0), (9, 0), (11.5, 0.5)],
)
def test_progress_follows_the_phases_of_the_tempo(seconds, expected_progress):
    tempo = Tempo(outward=3, hold=1, inward=4, rest=2)

    assert get_progress(tempo, seconds) == pytest.approx(expected_progress)


@pytest.mark.parametrize("movement", MOVING_MOVEMENTS, ids=lambda movement: movement.id)
def test_loop_starts_and_ends_in_the_starting_pose(movement):
    progresses = get_frame_progresses(Clip(movement.id, Side.BOTH, movement.tempo))

    assert (progresses[0], progresses[-1]) == pytest.approx((0, 0), abs=0.001)


def test_still_clip_holds_the_starting_pose():
    assert set(get_frame_progresses(Clip("seated_heel_raise", Side.BOTH, tempo=None))) == {0}


@pytest.mark.parametrize("routine", CONTENT.routines, ids=lambda routine: routine.id)
def test_clips_add_up_to_the_routine_duration(routine):
    assert len(build_clips(routine)) * CLIP_SECONDS == routine.duration_seconds


@pytest.mark.parametrize("routine", CONTENT.routines, ids=lambda routine: routine.id)
def test_each_step_turns_from_still_to_moving_when_its_ready_period_ends(routine):
    clips = build_clips(routine)

    for step, start_seconds in zip(routine.steps, routine.step_start_seconds, strict=True):
        move_index = (start_seconds + step.ready_seconds) // CLIP_SECONDS
        assert clips[move_index - 1 : move_index + 1] == [
            Clip(step.movement.id, step.side, tempo=None),
            Clip(step.movement.id, step.side, step.movement.tempo),
        ]
