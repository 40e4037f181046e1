"""Commands of `flask --app lulltide_server`."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import cast

import click
from apiflask import APIBlueprint, APIFlask
from flask import current_app
from sqlalchemy.exc import DBAPIError, OperationalError

from lulltide_server.catalog import replace_catalog
from lulltide_server.content import load_content
from lulltide_server.database import create_database_if_missing, db, migrate_database
from lulltide_server.errors import summarize_database_error
from lulltide_server.openapi import OPENAPI_PATH, render_openapi

blueprint = APIBlueprint("commands", __name__, cli_group=None, enable_openapi=False)


@contextmanager
def report_database_errors() -> Iterator[None]:
    """Turn a database error into a one-line message and exit status 1."""
    try:
        yield
    except OperationalError as error:
        raise click.ClickException(
            "Cannot connect to PostgreSQL. Start it, or set DATABASE_URL. "
            f"({summarize_database_error(error)})"
        ) from error
    except DBAPIError as error:
        raise click.ClickException(
            f"PostgreSQL refused a statement: {summarize_database_error(error)}"
        ) from error


@blueprint.cli.command("prepare-database")
@click.pass_context
def prepare_database(context: click.Context) -> None:
    """Create the database if it is missing, migrate it and load the catalog."""
    with report_database_errors():
        create_database_if_missing(db.engine.url)
        migrate_database(db.engine.url)
    context.invoke(load_catalog)


@blueprint.cli.command("load-catalog")
def load_catalog() -> None:
    """Make the database match content/routines.toml."""
    content_path = current_app.config["CONTENT_PATH"]
    try:
        routines = load_content(content_path).routines
    except ValueError as error:
        raise click.ClickException(f"{content_path} is invalid: {error}") from error
    try:
        with report_database_errors():
            replace_catalog(routines, current_app.config["MEDIA_DIRECTORY"])
    except FileNotFoundError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Loaded {len(routines)} routines into database {db.engine.url.database}.")


@blueprint.cli.command("write-openapi")
@click.option(
    "--output",
    "output_path",
    type=click.Path(dir_okay=False, path_type=Path),
    default=OPENAPI_PATH,
    help="Defaults to server/openapi.json.",
)
def write_openapi(output_path: Path) -> None:
    """Generate the OpenAPI document from the routes."""
    document = render_openapi(cast(APIFlask, current_app))
    output_path.write_text(document, encoding="utf-8", newline="\n")
    click.echo(f"Wrote {output_path}.")
