import pytest

from lulltide_server.settings import read_database_url, read_media_base_url


def test_database_defaults_to_lulltide_on_the_local_server(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    assert str(read_database_url()) == "postgresql+psycopg:///lulltide"


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_each_postgresql_scheme_selects_psycopg(monkeypatch, scheme):
    location = "user:p%40ss@db.example.com:5433/catalog?sslmode=require"
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://{location}")

    url = read_database_url()

    assert url.render_as_string(hide_password=False) == f"postgresql+psycopg://{location}"


@pytest.mark.parametrize("url", ["sqlite:///catalog.db", "postgresql://db.example.com"])
def test_url_without_a_postgresql_database_is_rejected(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(ValueError, match="must name a PostgreSQL database"):
        read_database_url()


def test_media_base_url_loses_its_trailing_slash(monkeypatch):
    monkeypatch.setenv("MEDIA_BASE_URL", "https://cdn.example.com/media/")

    assert read_media_base_url() == "https://cdn.example.com/media"


def test_relative_media_base_url_is_rejected(monkeypatch):
    monkeypatch.setenv("MEDIA_BASE_URL", "cdn.example.com/media")

    with pytest.raises(ValueError, match="must be an absolute"):
        read_media_base_url()
