"""Draws and encodes the routine videos and thumbnails. See docs/videos.md."""
