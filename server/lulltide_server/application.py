"""The application factory."""

import logging
from collections.abc import Mapping
from typing import Any

from apiflask import APIFlask
from flask_cors import CORS

from lulltide_server import commands, routes
from lulltide_server.database import ENGINE_OPTIONS, db
from lulltide_server.errors import register_error_handlers
from lulltide_server.log_filters import remove_werkzeug_client_address
from lulltide_server.settings import read_settings


def create_app(setting_overrides: Mapping[str, Any] | None = None) -> APIFlask:
    """Build the application from the environment. No database connection is opened here."""
    app = APIFlask(
        "lulltide_server", title="Lulltide routines", version="1.0.0", enable_openapi=False
    )
    app.config.update(read_settings(), SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS)
    app.config.update(setting_overrides or {})

    db.init_app(app)
    CORS(
        app,
        send_wildcard=True,
        methods=["GET", "HEAD"],
        expose_headers=["Accept-Ranges", "Content-Range", "ETag"],
    )
    register_error_handlers(app)
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(commands.blueprint)
    logging.getLogger("werkzeug").addFilter(remove_werkzeug_client_address)
    return app
