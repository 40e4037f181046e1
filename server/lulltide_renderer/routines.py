"""Renders the video and the thumbnail of each routine."""

from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from itertools import repeat
from pathlib import Path
from tempfile import TemporaryDirectory

from lulltide_renderer.clips import build_clips
from lulltide_renderer.encoding import concatenate_clips, encode_clip, encode_thumbnail
from lulltide_server.content import Routine

WORKER_COUNT = 2


def render_routines(routines: Sequence[Routine], output_directory: Path) -> None:
    """Encode each distinct clip once, then join the clips into the videos.

    Clips last for one call only, so none can be stale after a change to code or content.
    """
    output_directory.mkdir(parents=True, exist_ok=True)
    distinct_clips = {clip for routine in routines for clip in build_clips(routine)}
    with TemporaryDirectory(prefix="lulltide-clips-") as directory_name:
        clip_directory = Path(directory_name)
        with ProcessPoolExecutor(WORKER_COUNT) as executor:
            # Consuming the results re-raises a worker's exception.
            list(executor.map(encode_clip, distinct_clips, repeat(clip_directory)))
        for routine in routines:
            video_path = output_directory / routine.video_filename
            concatenate_clips(build_clips(routine), clip_directory, video_path)
            encode_thumbnail(routine.thumbnail, output_directory / routine.thumbnail_filename)
