"""Read-only HTTP service for the routine catalog and its media."""

from lulltide_server.application import create_app

__all__ = ["create_app"]
