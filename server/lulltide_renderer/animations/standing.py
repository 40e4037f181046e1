"""Poses behind the chair. The near ankle is at x = 0 and both hands hold the chair back."""

from lulltide_renderer.figure.pose import (
    ANKLE_HEIGHT,
    Leg,
    Pose,
    Trunk,
    locate_raised_ankle,
    solve_arm,
    solve_leg,
)
from lulltide_renderer.geometry import Point

NEAR_ANKLE = complex(0, ANKLE_HEIGHT)
FAR_ANKLE_OFFSET = 4 + 0.3j
# Just short of the leg's 79 cm, so that the knees stay unlocked.
ANKLE_TO_HIP = 2 + 78.8j
HIP = NEAR_ANKLE + ANKLE_TO_HIP
NEAR_LEG = solve_leg(HIP, NEAR_ANKLE)
FAR_LEG = solve_leg(HIP, NEAR_ANKLE + FAR_ANKLE_OFFSET)
NEAR_WRIST = 30.5 + 95.5j
FAR_WRIST = 31.5 + 96.2j


def build_pose(hip: Point, near_leg: Leg, far_leg: Leg, hem_lift: float = 0) -> Pose:
    trunk = Trunk(hip, tilt=-2, head_tilt=1, hem_lift=hem_lift, has_open_eyes=True)
    near_arm = solve_arm(trunk, NEAR_WRIST, hand_angle=-12, finger_curl=34)
    far_arm = solve_arm(trunk, FAR_WRIST, hand_angle=-12, finger_curl=34)
    return Pose(trunk, near_leg, far_leg, near_arm, far_arm)


def build_knee_lift(progress: float) -> Pose:
    leg = Leg(
        thigh_angle=NEAR_LEG.thigh_angle + 30 * progress,
        # The shin folds back, so that the toes stay clear of the chair.
        shin_angle=NEAR_LEG.shin_angle - 18 * progress,
        foot_angle=-14 * progress**2,
    )
    return build_pose(HIP, leg, FAR_LEG, hem_lift=0.25 * progress)


def build_knee_bend(progress: float) -> Pose:
    leg = Leg(
        thigh_angle=NEAR_LEG.thigh_angle - 4 * progress,
        shin_angle=NEAR_LEG.shin_angle - 54 * progress,
        # The foot turns later than the shin, so that the toes stay above the floor.
        foot_angle=-50 * progress**1.8,
    )
    return build_pose(HIP, leg, FAR_LEG)


def build_heel_raise(progress: float) -> Pose:
    heel_angle = 34 * progress
    ankle = locate_raised_ankle(NEAR_ANKLE, heel_angle)
    hip = ankle + ANKLE_TO_HIP - progress  # The hip trails the ankle by 1 cm, for balance.
    near_leg = solve_leg(hip, ankle, -heel_angle, toe_angle=heel_angle)
    far_leg = solve_leg(hip, ankle + FAR_ANKLE_OFFSET, -heel_angle, toe_angle=heel_angle)
    return build_pose(hip, near_leg, far_leg)
