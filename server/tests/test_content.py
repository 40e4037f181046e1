import pytest

from lulltide_server.content import load_content


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ('{ movement = "seated_breathing"', '{ movement = "squat"', "undefined movement=squat"),
        ('side = "left"', 'side = "both"', "side=both is invalid"),
        ('side = "both"', 'side = "left"', "side=left is invalid"),
        ("move_seconds = 30", "move_seconds = 35", "multiple of 10"),
        ("ready_seconds = 10", "ready_seconds = 0", "greater than 0"),
        ("inward = 6", "inward = 3", "cycle_seconds=7.0 does not divide 10"),
        ("outward = 4, hold = 0", "outward = 0, hold = 4", "greater than 0"),
        ("inward = 6, rest = 0", "inward = 0, rest = 6", "greater than 0"),
        ("progress = 1 ", "progress = 1.5 ", "less than or equal to 1"),
        ('id = "br-01"', 'id = "mb-01"', "duplicate ids: mb-01"),
        ('id = "br-01"', 'id = "br/01"', "should match pattern"),
        ("version = 2", "version = 0", "greater than 0"),
        ("unilateral = true", "unilaterel = true", "Extra inputs are not permitted"),
        ('cue = "Lift your knee."', 'cue = ""', "at least 1 character"),
        ("premium = false", "premium = ", "Invalid value"),
    ],
)
def test_invalid_content_is_rejected(
    content_path, edit_content, old_text, new_text, expected_message
):
    edit_content(old_text, new_text)

    with pytest.raises(ValueError, match=expected_message):
        load_content(content_path)


def test_loaded_routine_is_immutable(content_path):
    routine = load_content(content_path).routines[0]

    with pytest.raises(ValueError, match="frozen"):
        routine.version = 3
