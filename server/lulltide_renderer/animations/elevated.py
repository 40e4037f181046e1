"""Poses on the bed with the lower legs on a wedge."""

from dataclasses import replace

from lulltide_renderer.animations import supine
from lulltide_renderer.figure.pose import Leg, Pose
from lulltide_renderer.geometry import interpolate_value

TRUNK = replace(supine.TRUNK, hem_lift=0.4)
# The thigh and shin angles follow the outline of props.WEDGE.
NEAR_LEG = Leg(thigh_angle=33, shin_angle=8, foot_angle=72)
FAR_LEG = Leg(thigh_angle=35, shin_angle=9, foot_angle=79)
REST_POSE = Pose(TRUNK, NEAR_LEG, FAR_LEG, supine.RESTING_ARM, supine.RESTING_ARM)


def build_rest(_progress: float) -> Pose:
    return REST_POSE


def build_belly_breathing(progress: float) -> Pose:
    trunk = replace(TRUNK, breath=progress)
    arm = supine.build_arm_on_belly(progress)
    return Pose(trunk, NEAR_LEG, FAR_LEG, arm, arm)


def build_knee_bend(progress: float) -> Pose:
    leg = Leg(
        thigh_angle=NEAR_LEG.thigh_angle + 20 * progress,
        shin_angle=NEAR_LEG.shin_angle - 6 * progress,
        foot_angle=NEAR_LEG.foot_angle - 6 * progress,
    )
    trunk = replace(TRUNK, hem_lift=TRUNK.hem_lift + 0.3 * progress)
    return replace(REST_POSE, trunk=trunk, near_leg=leg)


def build_ankle_pump(progress: float) -> Pose:
    foot_rotation = interpolate_value(-12, 38, progress)
    return replace(
        REST_POSE,
        near_leg=replace(NEAR_LEG, foot_angle=NEAR_LEG.foot_angle + foot_rotation),
        far_leg=replace(FAR_LEG, foot_angle=FAR_LEG.foot_angle + foot_rotation),
    )


def build_toe_curl(progress: float) -> Pose:
    toe_angle = interpolate_value(18, -30, progress)  # From spread open to curled.
    return replace(
        REST_POSE,
        near_leg=replace(NEAR_LEG, toe_angle=toe_angle),
        far_leg=replace(FAR_LEG, toe_angle=toe_angle),
    )
