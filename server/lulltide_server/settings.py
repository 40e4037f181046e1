"""Reads the server's settings from environment variables."""

import os
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from sqlalchemy import URL, make_url

from lulltide_server.content import CONTENT_PATH, MEDIA_DIRECTORY

DEFAULT_DATABASE_URL = "postgresql:///lulltide"


def read_database_url() -> URL:
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    if url.get_backend_name() not in ("postgres", "postgresql") or not url.database:
        raise ValueError(f"DATABASE_URL={url} must name a PostgreSQL database")
    return url.set(drivername="postgresql+psycopg")


def read_media_base_url() -> str | None:
    base_url = os.environ.get("MEDIA_BASE_URL")
    if not base_url:
        return None
    parts = urlsplit(base_url)
    if parts.scheme not in ("http", "https") or not parts.netloc:
        raise ValueError(f"MEDIA_BASE_URL={base_url} must be an absolute http or https URL")
    return base_url.rstrip("/")


def read_settings() -> dict[str, Any]:
    return {
        "SQLALCHEMY_DATABASE_URI": read_database_url(),
        "MEDIA_BASE_URL": read_media_base_url(),
        "MEDIA_DIRECTORY": Path(os.environ.get("MEDIA_DIRECTORY") or MEDIA_DIRECTORY).resolve(),
        "CONTENT_PATH": CONTENT_PATH,
    }
