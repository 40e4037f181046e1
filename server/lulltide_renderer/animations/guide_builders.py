"""Halo and marker placement. Markers sit a few centimeters clear of the moving body part."""

from lulltide_renderer.figure.pose import (
    HEAD_PIVOT,
    TOE_PIVOT,
    Pose,
    locate_ankle,
    locate_foot_point,
    locate_knee,
    locate_wrist,
)
from lulltide_renderer.geometry import get_polar_point
from lulltide_renderer.guides import Guide
from lulltide_renderer.props import MATTRESS_HEIGHT

# In foot coordinates: origin at the ankle, x toward the toes.
TOE_MARKER = 24.5 - 6j
HEEL_MARKER = -11.5 - 6j
# In trunk coordinates.
BELLY = 6 + 22j
LOWER_BACK = -12 + 20j
# A marker below the figure is drawn on the side of the mattress.
MATTRESS_MARKER_HEIGHT = MATTRESS_HEIGHT - 6


def build_breath_guide(pose: Pose) -> Guide:
    trunk = pose.trunk
    return Guide(trunk.hip + BELLY * get_polar_point(trunk.tilt), 27 + 15 * trunk.breath)


def build_lying_breath_guide(pose: Pose) -> Guide:
    """Like build_breath_guide, with a halo small enough to end behind the bed frame."""
    return Guide(build_breath_guide(pose).halo_center + 2j, 19 + 14 * pose.trunk.breath)


def build_shoulder_guide(pose: Pose) -> Guide:
    shoulder, offset = pose.trunk.shoulder, pose.trunk.shoulder_offset
    # The marker travels twice as far as the shoulder; the halo stays still.
    return Guide(shoulder - offset, 21, shoulder - 17 + offset)


def build_spine_guide(pose: Pose) -> Guide:
    trunk = pose.trunk
    # The marker is in front of the face and travels three times the stretch.
    marker = trunk.hip + HEAD_PIVOT + 28 + 3j * trunk.spine_stretch
    return Guide(trunk.transform_point(-2 + 34j), 27 + 7 * trunk.breath, marker)


def build_arm_guide(pose: Pose) -> Guide:
    shoulder, arm = pose.trunk.shoulder, pose.near_arm
    return Guide(shoulder, 23, locate_wrist(shoulder, arm) + get_polar_point(arm.hand_angle, 24))


def build_lower_back_guide(pose: Pose) -> Guide:
    trunk = pose.trunk
    center = trunk.hip + LOWER_BACK * get_polar_point(trunk.tilt)
    # The marker is below the lower back and travels almost twice as far.
    marker_height = MATTRESS_HEIGHT - 14 + 1.8 * trunk.lumbar_arch
    return Guide(center + 16j, 22, complex(center.real, marker_height))


def build_knee_lift_guide(pose: Pose) -> Guide:
    leg = pose.near_leg
    knee = locate_knee(pose.trunk.hip, leg)
    return Guide(knee, 17, knee + get_polar_point(leg.thigh_angle, 19))


def build_standing_knee_guide(pose: Pose) -> Guide:
    knee = locate_knee(pose.trunk.hip, pose.near_leg)
    rise = knee.imag - locate_knee(pose.trunk.hip, pose.far_leg).imag
    # The marker is between the knee and the chair, and travels three times the rise.
    return Guide(knee, 18, 35 + 44j + 3j * rise)


def build_elevated_knee_guide(pose: Pose) -> Guide:
    leg = pose.near_leg
    knee = locate_knee(pose.trunk.hip, leg)
    return Guide(knee, 18, knee + get_polar_point(leg.thigh_angle + 55, 25))


def build_knee_extension_guide(pose: Pose) -> Guide:
    hip, leg = pose.trunk.hip, pose.near_leg
    # The marker moves toward the sole as the foot turns up, which keeps the track an even arc.
    marker = locate_foot_point(hip, leg, TOE_MARKER - 0.1j * leg.foot_angle)
    return Guide(locate_knee(hip, leg), 19, marker)


def build_knee_bend_guide(pose: Pose) -> Guide:
    hip, leg = pose.trunk.hip, pose.near_leg
    return Guide(locate_knee(hip, leg), 19, locate_foot_point(hip, leg, HEEL_MARKER))


def build_heel_slide_guide(pose: Pose) -> Guide:
    hip, leg = pose.trunk.hip, pose.near_leg
    marker = complex(locate_ankle(hip, leg).real + 1, MATTRESS_MARKER_HEIGHT)
    return Guide(locate_knee(hip, leg), 19, marker)


def build_heel_raise_guide(pose: Pose) -> Guide:
    hip, leg = pose.trunk.hip, pose.near_leg
    halo_center = locate_foot_point(hip, leg, TOE_PIVOT) - 8 + 8j
    return Guide(halo_center, 18, locate_foot_point(hip, leg, HEEL_MARKER))


def build_ankle_guide(pose: Pose) -> Guide:
    hip, leg = pose.trunk.hip, pose.near_leg
    return Guide(locate_ankle(hip, leg), 15, locate_foot_point(hip, leg, TOE_MARKER))


def build_toe_guide(pose: Pose) -> Guide:
    hip, leg = pose.trunk.hip, pose.near_leg
    ball = locate_foot_point(hip, leg, TOE_PIVOT)
    return Guide(ball, 9, ball + get_polar_point(leg.foot_angle + leg.toe_angle, 10))
