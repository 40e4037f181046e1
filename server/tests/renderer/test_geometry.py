import pytest

from lulltide_renderer.figure.pose import SHIN_LENGTH, THIGH_LENGTH, locate_ankle, solve_leg
from lulltide_renderer.geometry import sample_profile
from lulltide_renderer.guides import TRACK_DOT_SPACING, space_track_dots

HIP = 50j
REACHABLE_ANKLES = [38 + 7j, 70 + 50j, 5 - 25j]


@pytest.mark.parametrize("ankle", REACHABLE_ANKLES)
def test_solved_leg_reaches_the_ankle(ankle):
    assert locate_ankle(HIP, solve_leg(HIP, ankle)) == pytest.approx(ankle)


@pytest.mark.parametrize("ankle", REACHABLE_ANKLES)
def test_solved_knee_bends_forward(ankle):
    leg = solve_leg(HIP, ankle)

    assert leg.thigh_angle > leg.shin_angle


def test_unreachable_ankle_is_rejected():
    with pytest.raises(ValueError, match="out of reach"):
        solve_leg(HIP, HIP + THIGH_LENGTH + SHIN_LENGTH + 1)


def test_profile_passes_through_its_knots():
    profile = ((0, 5), (10, 8), (30, 2))

    assert [sample_profile(profile, position) for position, _ in profile] == [5, 8, 2]


def test_track_dots_are_evenly_spaced_when_the_samples_are_not():
    accelerating_track = [4 * TRACK_DOT_SPACING * (index / 400) ** 2 + 0j for index in range(401)]

    dots = space_track_dots(accelerating_track)

    assert dots == pytest.approx([index * TRACK_DOT_SPACING for index in range(5)], abs=0.1)
