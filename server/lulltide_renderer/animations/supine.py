"""Poses on the bed. The hip is above x = 0 and the head is on the left."""

import math
from dataclasses import replace

from lulltide_renderer.figure.pose import (
    ANKLE_HEIGHT,
    HEEL_PIVOT,
    SHIN_LENGTH,
    THIGH_LENGTH,
    Arm,
    Leg,
    Pose,
    Trunk,
    solve_arm,
    solve_leg,
)
from lulltide_renderer.geometry import get_polar_point, interpolate_value
from lulltide_renderer.props import MATTRESS_HEIGHT

HIP = complex(0, MATTRESS_HEIGHT + 11)
TRUNK = Trunk(HIP, tilt=89, spine_bend=-7, head_tilt=-8, is_lying=True)
RESTING_ARM = solve_arm(TRUNK, complex(5.5, MATTRESS_HEIGHT + 3.2), hand_angle=0, finger_curl=2)
STRAIGHT_LEG = Leg(thigh_angle=-1.5, shin_angle=-3.2, foot_angle=74)
BENT_NEAR_LEG = solve_leg(HIP, complex(52, MATTRESS_HEIGHT + ANKLE_HEIGHT - 0.3))
BENT_FAR_LEG = solve_leg(HIP, complex(58, MATTRESS_HEIGHT + ANKLE_HEIGHT + 0.3))
BENT_KNEE_TRUNK = replace(TRUNK, hem_lift=0.6)  # The raised thighs push the hem up.
HEEL_PIVOT_HEIGHT = MATTRESS_HEIGHT + 2.7  # Where the heel touches the mattress.


def solve_leg_on_heel(thigh_angle: float, foot_angle: float) -> Leg:
    """Return the leg whose shin angle puts the heel on the mattress."""
    ankle_height = HEEL_PIVOT_HEIGHT - (HEEL_PIVOT * get_polar_point(foot_angle)).imag
    knee = HIP + get_polar_point(thigh_angle, THIGH_LENGTH)
    shin_angle = math.degrees(math.asin((ankle_height - knee.imag) / SHIN_LENGTH))
    return Leg(thigh_angle, shin_angle, foot_angle)


def build_arm_on_belly(breath: float) -> Arm:
    """Return an arm whose elbow points at the camera and whose hand rises with the belly."""
    return Arm(
        upper_angle=interpolate_value(-21, -12, breath),
        forearm_angle=interpolate_value(62, 68, breath),
        hand_angle=interpolate_value(22, 16, breath),
        finger_curl=5,
        palm_rotation=1,
        upper_scale=0.68,
        forearm_scale=0.8,
    )


def build_belly_breathing(progress: float) -> Pose:
    trunk = replace(BENT_KNEE_TRUNK, breath=progress)
    arm = build_arm_on_belly(progress)
    return Pose(trunk, BENT_NEAR_LEG, BENT_FAR_LEG, arm, arm)


def build_pelvic_tilt(progress: float) -> Pose:
    trunk = replace(
        BENT_KNEE_TRUNK,
        lumbar_arch=interpolate_value(5.4, 0, progress),
        pelvic_tilt=interpolate_value(-4, 4, progress),
    )
    # The hands lie on the lower belly with the elbows raised, so that the lower back is in view.
    arm = replace(
        build_arm_on_belly(breath=0),
        upper_angle=interpolate_value(15, 4, progress),
        forearm_angle=48,
        hand_angle=10,
        forearm_scale=0.6,
    )
    return Pose(trunk, BENT_NEAR_LEG, BENT_FAR_LEG, arm, arm)


def build_heel_slide(progress: float) -> Pose:
    leg = solve_leg_on_heel(
        thigh_angle=interpolate_value(-1, 46, progress),
        foot_angle=interpolate_value(62, 16, progress**1.5),
    )
    trunk = replace(TRUNK, hem_lift=BENT_KNEE_TRUNK.hem_lift * progress)
    return Pose(trunk, leg, STRAIGHT_LEG, RESTING_ARM, RESTING_ARM)


def build_ankle_pump(progress: float) -> Pose:
    foot_angle = interpolate_value(52, 97, progress)
    near_leg = solve_leg_on_heel(thigh_angle=-1.5, foot_angle=foot_angle)
    far_leg = solve_leg_on_heel(thigh_angle=0, foot_angle=foot_angle + 9)
    return Pose(TRUNK, near_leg, far_leg, RESTING_ARM, RESTING_ARM)
