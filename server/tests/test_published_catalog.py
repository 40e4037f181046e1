"""Checks the real content file and the committed media against each other."""

import re
from collections import Counter
from io import BytesIO
from itertools import accumulate

import pytest
from mutagen.mp4 import MP4

from lulltide_server.content import (
    CONTENT_PATH,
    MEDIA_DIRECTORY,
    Category,
    Side,
    load_content,
)

CONTENT = load_content()
ROUTINE_IDS = [routine.id for routine in CONTENT.routines]
MEDIA_BUDGET_BYTES = 35_000_000
JPEG_SIGNATURE = b"\xff\xd8\xff"
FORBIDDEN_TERMS = re.compile(
    r"\b(weigh|bmi|body shape|slim|fat\b|calorie|burn|tone|cause|cure|treat|heal|therap|reduc"
    r"|relie[fv]|improv|prevent|drain|detox)",
    re.IGNORECASE,
)


@pytest.fixture
def published_client(build_app):
    app = build_app(CONTENT_PATH=CONTENT_PATH, MEDIA_DIRECTORY=MEDIA_DIRECTORY)
    result = app.test_cli_runner().invoke(args="load-catalog")
    assert result.exit_code == 0, result.output
    return app.test_client()


@pytest.fixture(params=ROUTINE_IDS)
def published_routine(request, published_client):
    routines = published_client.get("/routines").json
    [routine] = [routine for routine in routines if routine["id"] == request.param]
    return routine


@pytest.fixture
def published_video(published_client, published_routine):
    return published_client.get(published_routine["videoUrl"], buffered=True).data


@pytest.fixture
def published_thumbnails(published_client):
    urls = [routine["thumbUrl"] for routine in published_client.get("/routines").json]
    return [published_client.get(url, buffered=True).data for url in urls]


def test_steps_are_contiguous_up_to_the_duration(published_routine):
    steps = published_routine["steps"]
    expected_boundaries = [*(step["startSec"] for step in steps), published_routine["durationSec"]]

    boundaries = accumulate((step["readySec"] + step["moveSec"] for step in steps), initial=0)

    assert list(boundaries) == expected_boundaries


def test_video_has_the_published_duration(published_routine, published_video):
    duration_seconds = MP4(BytesIO(published_video)).info.length

    assert duration_seconds == pytest.approx(published_routine["durationSec"], abs=0.05)


def test_video_has_the_published_size(published_routine, published_video):
    assert len(published_video) == published_routine["sizeBytes"]


def test_each_routine_has_its_own_thumbnail(published_thumbnails):
    assert len(set(published_thumbnails)) == len(ROUTINE_IDS)


def test_each_thumbnail_is_a_jpeg(published_thumbnails):
    assert {image[: len(JPEG_SIGNATURE)] for image in published_thumbnails} == {JPEG_SIGNATURE}


def test_media_fits_its_size_budget():
    assert sum(path.stat().st_size for path in MEDIA_DIRECTORY.iterdir()) <= MEDIA_BUDGET_BYTES


def test_each_category_has_a_free_routine():
    assert {routine.category for routine in CONTENT.routines if not routine.premium} == {*Category}


@pytest.mark.parametrize("routine", CONTENT.routines, ids=ROUTINE_IDS)
def test_both_legs_move_equally(routine):
    def count_steps(side):
        return Counter(
            (step.movement.id, step.move_seconds) for step in routine.steps if step.side is side
        )

    assert count_steps(Side.RIGHT) == count_steps(Side.LEFT)


def test_text_mentions_no_weight_shape_cause_treatment_or_result():
    texts = [f"{item.name} {item.cue} {item.easier_option}" for item in CONTENT.movements]
    texts += [f"{routine.title} {routine.description}" for routine in CONTENT.routines]

    assert [text for text in texts if FORBIDDEN_TERMS.search(text)] == []
