"""The ffmpeg calls. docs/videos.md gives the reason for each encoder flag."""

import subprocess
from collections.abc import Sequence
from functools import lru_cache
from pathlib import Path

from lulltide_renderer.animations import ANIMATIONS
from lulltide_renderer.clips import CLIP_FRAME_COUNT, FRAME_RATE, Clip, get_frame_progresses
from lulltide_renderer.frames import HEIGHT, WIDTH, render_frame
from lulltide_server.content import Side, Thumbnail

FFMPEG = ["ffmpeg", "-v", "error", "-y"]
# bgr0 is the byte order of cairo's RGB24 format on little-endian machines.
RAW_INPUT_FLAGS = f"-f rawvideo -pix_fmt bgr0 -s {WIDTH}x{HEIGHT} -r {FRAME_RATE} -i -".split()
# Stream-copy concatenation requires identical flags for every clip.
CLIP_FLAGS = (
    "-vf scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p "
    "-c:v libx264 -preset medium -tune animation -crf 23 -profile:v high -level 3.1 "
    f"-g {CLIP_FRAME_COUNT} -sc_threshold 0 -x264-params stitchable=1 -threads 1 -an "
    "-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv"
).split()
THUMBNAIL_FLAGS = ["-vf", "scale=flags=accurate_rnd,format=yuvj444p", "-q:v", "4", "-update", "1"]


# Holds and rests repeat one frame, which is then drawn once.
@lru_cache(maxsize=1)
def render_pixels(movement_id: str, side: Side, progress: float) -> bytes:
    frame = render_frame(ANIMATIONS[movement_id], progress, is_mirrored=side is Side.LEFT)
    return bytes(frame.get_data())


def encode_clip(clip: Clip, clip_directory: Path) -> None:
    command = [*FFMPEG, *RAW_INPUT_FLAGS, *CLIP_FLAGS, str(clip_directory / clip.filename)]
    with subprocess.Popen(command, stdin=subprocess.PIPE) as process:
        assert process.stdin is not None
        for progress in get_frame_progresses(clip):
            process.stdin.write(render_pixels(clip.movement_id, clip.side, progress))
    if process.returncode:
        raise subprocess.CalledProcessError(process.returncode, command)


def concatenate_clips(clips: Sequence[Clip], clip_directory: Path, output_path: Path) -> None:
    list_path = clip_directory / "concat.txt"
    list_path.write_text("".join(f"file '{clip.filename}'\n" for clip in clips))
    command = [*FFMPEG, "-f", "concat", "-i", str(list_path), "-c", "copy"]
    subprocess.run([*command, "-movflags", "+faststart", str(output_path)], check=True)


def encode_thumbnail(thumbnail: Thumbnail, output_path: Path) -> None:
    pixels = render_pixels(thumbnail.movement.id, thumbnail.side, thumbnail.progress)
    command = [*FFMPEG, *RAW_INPUT_FLAGS, *THUMBNAIL_FLAGS, str(output_path)]
    subprocess.run(command, input=pixels, check=True)
