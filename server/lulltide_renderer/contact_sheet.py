"""Command line: python -m lulltide_renderer.contact_sheet OUTPUT_PATH [MOVEMENT_ID ...]."""

import argparse
from collections.abc import Sequence
from pathlib import Path

import cairo

from lulltide_renderer.animations import ANIMATIONS
from lulltide_renderer.frames import HEIGHT, WIDTH, render_frame

COLUMN_PROGRESSES = (0, 0.5, 1)


def render_contact_sheet(movement_ids: Sequence[str]) -> cairo.ImageSurface:
    """Return one row for each movement: its start, middle and end pose."""
    width, height = WIDTH * len(COLUMN_PROGRESSES), HEIGHT * len(movement_ids)
    sheet = cairo.ImageSurface(cairo.FORMAT_RGB24, width, height)
    context = cairo.Context(sheet)
    for row_index, movement_id in enumerate(movement_ids):
        for column_index, progress in enumerate(COLUMN_PROGRESSES):
            frame = render_frame(ANIMATIONS[movement_id], progress)
            context.set_source_surface(frame, column_index * WIDTH, row_index * HEIGHT)
            context.paint()
    return sheet


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="python -m lulltide_renderer.contact_sheet",
        description="Write a PNG of the start, middle and end pose of each movement.",
    )
    parser.add_argument("output_path", type=Path, metavar="OUTPUT_PATH")
    parser.add_argument("movement_ids", nargs="*", metavar="MOVEMENT_ID", help="default: all")
    arguments = parser.parse_args()
    if unknown_ids := sorted(set(arguments.movement_ids) - set(ANIMATIONS)):
        parser.error(f"unknown MOVEMENT_ID {unknown_ids}; expected one of {list(ANIMATIONS)}")
    sheet = render_contact_sheet(arguments.movement_ids or list(ANIMATIONS))
    sheet.write_to_png(arguments.output_path)


if __name__ == "__main__":
    main()
