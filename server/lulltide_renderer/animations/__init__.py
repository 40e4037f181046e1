"""The animation of each movement, by the movement's id in content/routines.toml."""

from lulltide_renderer.animations import elevated, seated, standing, supine
from lulltide_renderer.animations import guide_builders as guides
from lulltide_renderer.animations.animation import Animation, Inset
from lulltide_renderer.scenes import ELEVATED, SEATED, STANDING, SUPINE

TOE_INSET = Inset(source_center=81 + 98j, source_radius=11.5)

ANIMATIONS = {
    "seated_belly_breathing": Animation(
        SEATED, seated.build_belly_breathing, guides.build_breath_guide
    ),
    "seated_shoulder_lift": Animation(
        SEATED, seated.build_shoulder_lift, guides.build_shoulder_guide
    ),
    "seated_back_lengthen": Animation(SEATED, seated.build_back_lengthen, guides.build_spine_guide),
    "seated_arm_raise": Animation(SEATED, seated.build_arm_raise, guides.build_arm_guide),
    "seated_knee_lift": Animation(SEATED, seated.build_knee_lift, guides.build_knee_lift_guide),
    "seated_knee_extension": Animation(
        SEATED, seated.build_knee_extension, guides.build_knee_extension_guide
    ),
    "seated_heel_raise": Animation(SEATED, seated.build_heel_raise, guides.build_heel_raise_guide),
    "seated_ankle_pump": Animation(SEATED, seated.build_ankle_pump, guides.build_ankle_guide),
    "supine_belly_breathing": Animation(
        SUPINE, supine.build_belly_breathing, guides.build_lying_breath_guide
    ),
    "supine_pelvic_tilt": Animation(
        SUPINE, supine.build_pelvic_tilt, guides.build_lower_back_guide
    ),
    "supine_heel_slide": Animation(SUPINE, supine.build_heel_slide, guides.build_heel_slide_guide),
    "supine_ankle_pump": Animation(SUPINE, supine.build_ankle_pump, guides.build_ankle_guide),
    "elevated_belly_breathing": Animation(
        ELEVATED, elevated.build_belly_breathing, guides.build_lying_breath_guide
    ),
    "elevated_knee_bend": Animation(
        ELEVATED, elevated.build_knee_bend, guides.build_elevated_knee_guide
    ),
    "elevated_ankle_pump": Animation(ELEVATED, elevated.build_ankle_pump, guides.build_ankle_guide),
    "elevated_toe_curl": Animation(
        ELEVATED, elevated.build_toe_curl, guides.build_toe_guide, TOE_INSET
    ),
    "elevated_rest": Animation(ELEVATED, elevated.build_rest),
    "standing_knee_lift": Animation(
        STANDING, standing.build_knee_lift, guides.build_standing_knee_guide
    ),
    "standing_knee_bend": Animation(
        STANDING, standing.build_knee_bend, guides.build_knee_bend_guide
    ),
    "standing_heel_raise": Animation(
        STANDING, standing.build_heel_raise, guides.build_heel_raise_guide
    ),
}
