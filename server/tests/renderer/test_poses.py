from itertools import pairwise

import pytest

from lulltide_renderer.animations import ANIMATIONS
from lulltide_renderer.figure.arms import ARM_LENGTH, build_arm_limb
from lulltide_renderer.figure.body import build_top_outline
from lulltide_renderer.figure.legs import FOOT_OUTLINE, transform_foot_points
from lulltide_renderer.figure.pose import (
    TOE_PIVOT,
    locate_ankle,
    locate_foot_point,
    locate_knee,
    locate_wrist,
)
from lulltide_renderer.props import MATTRESS_HEIGHT
from lulltide_server.content import load_content

MOVEMENTS = load_content().movements
MOVING_IDS = [movement.id for movement in MOVEMENTS if movement.tempo]
UNILATERAL_IDS = [movement.id for movement in MOVEMENTS if movement.unilateral]
STANDING_IDS = [movement.id for movement in MOVEMENTS if movement.position == "standing"]
SAMPLE_COUNT = 40
CONTACT_TOLERANCE = 1  # Centimeters.


def sample_poses(movement_id):
    build_pose = ANIMATIONS[movement_id].build_pose
    return [build_pose(index / SAMPLE_COUNT) for index in range(SAMPLE_COUNT + 1)]


def get_max_displacement(values):
    return max(abs(value - values[0]) for value in values)


def build_foot_outline(pose, leg):
    return transform_foot_points(pose.trunk.hip, leg, FOOT_OUTLINE)


def get_sole_height(pose, leg):
    return min(point.imag for point in build_foot_outline(pose, leg))


def get_surface_height(movement_id):
    return MATTRESS_HEIGHT if ANIMATIONS[movement_id].scene.chair_origin is None else 0


def get_body_points(pose):
    return [
        *build_top_outline(pose.trunk),
        *build_foot_outline(pose, pose.near_leg),
        locate_knee(pose.trunk.hip, pose.near_leg),
        locate_wrist(pose.trunk.shoulder, pose.near_arm),
        pose.trunk.shoulder,
    ]


def get_max_point_distance(first_pose, second_pose):
    point_pairs = zip(get_body_points(first_pose), get_body_points(second_pose), strict=True)
    return max(abs(second - first) for first, second in point_pairs)


def test_animations_match_the_movements_and_positions_of_the_content_file():
    positions = {key: animation.scene.position for key, animation in ANIMATIONS.items()}

    assert positions == {movement.id: movement.position for movement in MOVEMENTS}


@pytest.mark.parametrize("movement_id", MOVING_IDS)
def test_drawn_arm_bones_keep_their_length(movement_id):
    limbs = [
        build_arm_limb(pose.trunk.shoulder, pose.near_arm) for pose in sample_poses(movement_id)
    ]

    upper_lengths = [abs(limb.locate_point(15) - limb.locate_point(0)) for limb in limbs]
    lower_lengths = [abs(limb.locate_point(ARM_LENGTH) - limb.locate_point(35)) for limb in limbs]

    assert get_max_displacement(upper_lengths) + get_max_displacement(lower_lengths) < 1e-6


@pytest.mark.parametrize("movement_id", ANIMATIONS)
def test_knees_are_never_locked_or_hyperextended(movement_id):
    legs = [leg for pose in sample_poses(movement_id) for leg in (pose.near_leg, pose.far_leg)]

    assert min(leg.thigh_angle - leg.shin_angle for leg in legs) > 1


@pytest.mark.parametrize("movement_id", ANIMATIONS)
def test_feet_stay_above_the_floor_or_mattress(movement_id):
    poses = sample_poses(movement_id)

    heights = [
        get_sole_height(pose, leg) for pose in poses for leg in (pose.near_leg, pose.far_leg)
    ]

    assert min(heights) > get_surface_height(movement_id) - CONTACT_TOLERANCE


@pytest.mark.parametrize(
    "movement_id", ["seated_ankle_pump", "supine_heel_slide", "supine_ankle_pump"]
)
def test_heel_stays_in_contact_with_the_surface(movement_id):
    heights = [get_sole_height(pose, pose.near_leg) for pose in sample_poses(movement_id)]

    assert max(heights) < get_surface_height(movement_id) + CONTACT_TOLERANCE


@pytest.mark.parametrize("movement_id", UNILATERAL_IDS)
def test_resting_foot_is_stationary_in_a_one_sided_movement(movement_id):
    ankles = [locate_ankle(pose.trunk.hip, pose.far_leg) for pose in sample_poses(movement_id)]

    assert get_max_displacement(ankles) < 1e-6


@pytest.mark.parametrize("movement_id", ["seated_heel_raise", "standing_heel_raise"])
def test_ball_of_the_foot_is_stationary_in_a_heel_raise(movement_id):
    poses = sample_poses(movement_id)

    pivots = [locate_foot_point(pose.trunk.hip, pose.near_leg, TOE_PIVOT) for pose in poses]

    assert get_max_displacement(pivots) < 1e-6


@pytest.mark.parametrize("movement_id", STANDING_IDS)
def test_hand_stays_on_the_chair_while_standing(movement_id):
    poses = sample_poses(movement_id)

    wrists = [locate_wrist(pose.trunk.shoulder, pose.near_arm) for pose in poses]

    assert get_max_displacement(wrists) < 1e-6


@pytest.mark.parametrize("movement_id", MOVING_IDS)
def test_body_moves_at_least_three_centimeters(movement_id):
    poses = sample_poses(movement_id)

    assert get_max_point_distance(poses[0], poses[-1]) >= 3


@pytest.mark.parametrize("movement_id", MOVING_IDS)
def test_motion_is_continuous(movement_id):
    poses = sample_poses(movement_id)

    max_step_distance = max(get_max_point_distance(*pair) for pair in pairwise(poses))

    assert max_step_distance < get_max_point_distance(poses[0], poses[-1]) / 10
