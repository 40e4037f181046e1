"""Logging filters for the records in which the HTTP servers name a client's address."""

import re
from logging import LogRecord

WERKZEUG_ADDRESS_PREFIX = re.compile(r"^\S+ - - ")


def remove_werkzeug_client_address(record: LogRecord) -> bool:
    record.msg = WERKZEUG_ADDRESS_PREFIX.sub("", str(record.msg))
    return True


def remove_gunicorn_client_address(record: LogRecord) -> bool:
    # The rest of this message can quote a request header, such as X-Forwarded-For.
    if str(record.msg).startswith("Invalid request from ip="):
        record.msg = "Invalid request"
    return True
