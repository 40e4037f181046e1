import json
import subprocess
import sys

import pytest

from lulltide_renderer.palette import BACKGROUND
from lulltide_renderer.routines import render_routines
from lulltide_server.content import SERVER_DIRECTORY, Step, load_content


@pytest.fixture(scope="module")
def routine():
    content = load_content()
    movement = next(item for item in content.movements if item.id == "seated_knee_lift")
    step = Step(movement=movement, side="left", ready_seconds=10, move_seconds=20)
    return content.routines[0].model_copy(update={"steps": (step,)})


@pytest.fixture(scope="module")
def output_directory(routine, tmp_path_factory):
    directory = tmp_path_factory.mktemp("media")
    render_routines([routine], directory)
    return directory


@pytest.fixture
def video_path(routine, output_directory):
    return output_directory / routine.video_filename


def probe_stream(path):
    command = ["ffprobe", "-v", "error", "-show_streams", "-of", "json", path]
    (stream,) = json.loads(subprocess.check_output(command))["streams"]
    return stream


def decode_frame(path, seconds):
    command = ["ffmpeg", "-v", "error", "-ss", str(seconds), "-i", path, "-frames:v", "1"]
    scale_filter = "scale=96:72:flags=accurate_rnd+full_chroma_int,format=rgb24"
    return subprocess.check_output([*command, "-vf", scale_filter, "-f", "rawvideo", "-"])


def get_max_difference(first, second):
    return max(abs(a - b) for a, b in zip(first, second, strict=True))


def test_video_has_the_duration_of_the_routine(video_path):
    stream = probe_stream(video_path)

    assert (float(stream["duration"]), int(stream["nb_frames"])) == (30, 720)


def test_video_uses_a_format_that_phones_decode(video_path):
    stream = probe_stream(video_path)

    assert (stream["codec_name"], stream["pix_fmt"], stream["level"]) == ("h264", "yuv420p", 31)


def test_index_precedes_the_media_data_for_streaming(video_path):
    data = video_path.read_bytes()

    assert data.index(b"moov") < data.index(b"mdat")


def test_figure_is_still_during_the_ready_period(video_path):
    assert get_max_difference(decode_frame(video_path, 0), decode_frame(video_path, 2)) < 10


def test_figure_moves_during_the_move_period(video_path):
    assert get_max_difference(decode_frame(video_path, 10), decode_frame(video_path, 12)) > 100


def test_decoded_wall_keeps_the_background_color(video_path):
    top_left_pixel = decode_frame(video_path, 0)[:3]

    assert get_max_difference(top_left_pixel, bytes.fromhex(BACKGROUND.removeprefix("#"))) <= 2


def test_thumbnail_is_a_four_by_three_jpeg(routine, output_directory):
    stream = probe_stream(output_directory / routine.thumbnail_filename)

    assert (stream["codec_name"], stream["width"] * 3) == ("mjpeg", stream["height"] * 4)


def test_command_names_an_unknown_routine_id(tmp_path):
    command = [sys.executable, "-m", "lulltide_renderer", "zz-99", "--output-directory", tmp_path]

    result = subprocess.run(command, cwd=SERVER_DIRECTORY, capture_output=True, text=True)

    assert result.returncode == 2
    assert "unknown ROUTINE_ID ['zz-99']" in result.stderr
