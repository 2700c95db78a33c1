"""Serves a mock of an external service on a loopback port, over HTTP/1.1 and HTTP/2."""

import asyncio
import socket
import threading
from contextlib import contextmanager

from hypercorn import Config
from hypercorn.asyncio import serve


@contextmanager
def serve_mock(asgi_app):
    """Yield the base URL of asgi_app."""
    server_socket = socket.create_server(("127.0.0.1", 0))
    port = server_socket.getsockname()[1]
    config = Config.from_mapping(
        bind=f"fd://{server_socket.detach()}", errorlog=None, graceful_timeout=0
    )
    stop_event = threading.Event()
    server = serve(asgi_app, config, shutdown_trigger=lambda: asyncio.to_thread(stop_event.wait))
    thread = threading.Thread(target=asyncio.run, args=[server])
    thread.start()
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        stop_event.set()
        thread.join()
