from importlib.util import find_spec

# The renderer's tests need the optional `renderer` dependency group.
collect_ignore = [] if find_spec("cairo") else ["renderer"]
