"""Poses on the chair. The hip is above x = 0 and the figure faces right."""

from dataclasses import replace

from lulltide_renderer.figure.pose import (
    ANKLE_HEIGHT,
    Arm,
    Leg,
    Pose,
    Trunk,
    locate_raised_ankle,
    solve_arm,
    solve_leg,
)
from lulltide_renderer.geometry import ease_range, get_polar_point, interpolate_value
from lulltide_renderer.props import SEAT_HEIGHT

HIP = complex(0, SEAT_HEIGHT + 12.5)
TRUNK = Trunk(HIP, tilt=1, spine_bend=-2, head_tilt=-1, hem_lift=1)
# The far foot is ahead and slightly higher, as perspective would show it.
FAR_ANKLE_OFFSET = 7 + 0.8j
NEAR_ANKLE = complex(38, ANKLE_HEIGHT)
NEAR_LEG = solve_leg(HIP, NEAR_ANKLE)
FAR_LEG = solve_leg(HIP, NEAR_ANKLE + FAR_ANKLE_OFFSET)
# Drawn back during one-sided movements, so that the moving leg is seen against the wall.
RETRACTED_FAR_LEG = solve_leg(HIP, NEAR_ANKLE + FAR_ANKLE_OFFSET - 14)
WRIST_ON_THIGH = 18 + 13.1j  # From the hip, with x along the thigh.


def solve_resting_arm(trunk: Trunk, leg: Leg) -> Arm:
    wrist = trunk.hip + WRIST_ON_THIGH * get_polar_point(leg.thigh_angle)
    return solve_arm(trunk, wrist, hand_angle=leg.thigh_angle - 5)


def build_pose(trunk: Trunk = TRUNK, near_leg: Leg = NEAR_LEG, far_leg: Leg = FAR_LEG) -> Pose:
    """Return a pose with each hand resting on its thigh."""
    near_arm, far_arm = solve_resting_arm(trunk, near_leg), solve_resting_arm(trunk, far_leg)
    return Pose(trunk, near_leg, far_leg, near_arm, far_arm)


def build_belly_breathing(progress: float) -> Pose:
    trunk = replace(TRUNK, breath=progress, head_tilt=interpolate_value(-3, 1, progress))
    upper_angle = interpolate_value(-109, -101, progress)
    arm = Arm(upper_angle, -4, 6, finger_curl=3, palm_rotation=1, forearm_scale=0.6)
    return replace(build_pose(trunk), near_arm=arm)


def build_shoulder_lift(progress: float) -> Pose:
    return build_pose(replace(TRUNK, shoulder_offset=(-0.5 + 4j) * progress))


def build_back_lengthen(progress: float) -> Pose:
    trunk = replace(
        TRUNK,
        tilt=interpolate_value(4, 0, progress),
        spine_bend=interpolate_value(-16, 1, progress),
        spine_stretch=interpolate_value(-2.5, 1.5, progress),
        lumbar_arch=interpolate_value(-1.5, 1, progress),
        head_tilt=interpolate_value(-5, 0, progress),
        breath=0.4 * progress,
        shoulder_offset=(2 - 0.5j) * (1 - progress),
    )
    return build_pose(trunk)


def build_arm_raise(progress: float) -> Pose:
    rest_pose = build_pose(replace(TRUNK, breath=0.5 * progress))

    def raise_arm(arm: Arm, end_angle: float) -> Arm:
        return Arm(
            upper_angle=interpolate_value(arm.upper_angle, end_angle - 6, progress),
            forearm_angle=interpolate_value(arm.forearm_angle, end_angle + 6, progress),
            hand_angle=interpolate_value(arm.hand_angle, end_angle - 4, progress),
        )

    near_arm, far_arm = raise_arm(rest_pose.near_arm, -2), raise_arm(rest_pose.far_arm, 2)
    return replace(rest_pose, near_arm=near_arm, far_arm=far_arm)


def build_knee_lift(progress: float) -> Pose:
    leg = Leg(
        thigh_angle=NEAR_LEG.thigh_angle + 17 * progress,
        shin_angle=NEAR_LEG.shin_angle + 12 * progress,
        foot_angle=-4 * progress,
    )
    return build_pose(replace(TRUNK, hem_lift=1 + 0.25 * progress), leg, RETRACTED_FAR_LEG)


def build_knee_extension(progress: float) -> Pose:
    leg = Leg(
        # The thigh rises first, so that the heel clears the floor.
        thigh_angle=NEAR_LEG.thigh_angle + 2 * ease_range(progress, 0, 0.3),
        shin_angle=interpolate_value(NEAR_LEG.shin_angle, -16, progress),
        foot_angle=72 * progress**0.9,
    )
    return replace(build_pose(far_leg=RETRACTED_FAR_LEG), near_leg=leg)


def build_heel_raise(progress: float) -> Pose:
    heel_angle = 32 * progress
    ankle = locate_raised_ankle(NEAR_ANKLE - 2, heel_angle)
    return build_pose(
        near_leg=solve_leg(HIP, ankle, -heel_angle, toe_angle=heel_angle),
        far_leg=solve_leg(HIP, ankle + FAR_ANKLE_OFFSET, -heel_angle, toe_angle=heel_angle),
    )


def build_ankle_pump(progress: float) -> Pose:
    ankle = complex(57, ANKLE_HEIGHT + 0.3)
    leg = solve_leg(HIP, ankle, foot_angle=interpolate_value(2, 48, progress))
    return build_pose(near_leg=leg, far_leg=RETRACTED_FAR_LEG)
