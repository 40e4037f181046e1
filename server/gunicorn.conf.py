"""Production settings. gunicorn reads this file from the working directory."""

import logging
import os

from lulltide_server.log_filters import remove_gunicorn_client_address

wsgi_app = "lulltide_server:create_app()"

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# A download holds a thread until its last byte is sent, so slow clients need threads to spare.
worker_class = "gthread"
threads = 32
control_socket_disable = True

# Time, request line, status, bytes and milliseconds: nothing that identifies a client.
accesslog = "-"
access_log_format = "%(t)s %(r)s %(s)s %(B)s %(M)sms"
logging.getLogger("gunicorn.error").addFilter(remove_gunicorn_client_address)
