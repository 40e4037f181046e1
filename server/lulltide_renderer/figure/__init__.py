"""The illustrated figure: a skeleton in `pose`, and the outlines that follow it."""
