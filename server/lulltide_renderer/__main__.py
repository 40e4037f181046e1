"""Command line: python -m lulltide_renderer [ROUTINE_ID ...]."""

import argparse
import shutil
from pathlib import Path

from lulltide_renderer.routines import render_routines
from lulltide_server.content import MEDIA_DIRECTORY, load_content


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="python -m lulltide_renderer", description="Render routine videos and thumbnails."
    )
    parser.add_argument("routine_ids", nargs="*", metavar="ROUTINE_ID", help="default: all")
    parser.add_argument(
        "--output-directory", type=Path, default=MEDIA_DIRECTORY, help="default: server/media"
    )
    arguments = parser.parse_args()

    routines_by_id = {routine.id: routine for routine in load_content().routines}
    if unknown_ids := sorted(set(arguments.routine_ids) - set(routines_by_id)):
        parser.error(f"unknown ROUTINE_ID {unknown_ids}; expected one of {list(routines_by_id)}")
    if shutil.which("ffmpeg") is None:
        parser.error("ffmpeg was not found on PATH")

    routines = [
        routines_by_id[routine_id] for routine_id in arguments.routine_ids or routines_by_id
    ]
    print(f"Rendering {', '.join(routine.id for routine in routines)}", flush=True)
    render_routines(routines, arguments.output_directory)
    for routine in routines:
        video_path = arguments.output_directory / routine.video_filename
        print(f"{video_path}: {routine.duration_seconds} s, {video_path.stat().st_size:,} bytes")


if __name__ == "__main__":
    main()
