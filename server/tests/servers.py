"""Real servers on loopback: the SMTP inbox, the API in a thread, and the API in a process."""

import asyncio
import multiprocessing
import os
import ssl
import sys
import threading
import time
from contextlib import AsyncExitStack

import httpx2
import pytest
import socketio
import uvicorn

from dev.inbox import Inbox
from dev.processes import HOST, build_environment, find_free_port
from sprechzeit import cli

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02
# Creating a context for each client would dominate the tests that have hundreds of them.
SSL_CONTEXT = ssl.create_default_context()
# Forking from a process that has the modules loaded saves seconds on each server start.
FORK_SERVER = multiprocessing.get_context("forkserver")
FORK_SERVER.set_forkserver_preload([__name__])


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition was false for {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


def build_headers(token):
    return {"Authorization": f"Bearer {token}"} if token else {}


def run_serve_command(settings, port, log_path):
    os.environ.update(build_environment(settings))
    with log_path.open("a") as log:
        os.dup2(log.fileno(), sys.stdout.fileno())
        os.dup2(log.fileno(), sys.stderr.fileno())
    cli.app(["serve", "--port", str(port)])


class ServerProcess:
    """`sprechzeit serve` with the test's settings. Its output goes to `log_path`."""

    def __init__(self, settings):
        port = find_free_port()
        self.url = f"http://{HOST}:{port}"
        self.log_path = settings.data_directory.parent / f"server-{port}.log"
        self.process = FORK_SERVER.Process(
            target=run_serve_command, args=(settings, port, self.log_path)
        )
        self.process.start()

    def is_healthy(self):
        assert self.process.is_alive(), self.log_path.read_text()
        try:
            return httpx2.get(f"{self.url}/health", verify=SSL_CONTEXT, trust_env=False).is_success
        except httpx2.TransportError:
            return False

    def kill(self):
        self.process.kill()
        self.process.join()


class SocketClient(socketio.AsyncClient):
    """Records each event as (name, payload)."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.events = []
        self.on("*", lambda name, payload: self.events.append((name, payload)))
        self.on("connect_error", lambda data: self.events.append(("connect_error", data)))

    def list_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    async def wait_for_event(self, event_name):
        await asyncio.to_thread(wait_until, lambda: self.list_payloads(event_name))
        return self.list_payloads(event_name)[0]

    async def wait_for_disconnect(self):
        await asyncio.to_thread(wait_until, lambda: not self.connected)

    async def join_practices(self, *practice_ids):
        return await self.call("practice:join", {"practiceIds": list(map(str, practice_ids))})


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def inbox(settings):
    with Inbox() as inbox:
        inbox.redirect_mail(settings)
        yield inbox


@pytest.fixture
def server_url(app):
    """The address of `app`, which runs in a thread with its scheduled jobs."""
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, HOST, port, log_config=None))
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://{HOST}:{port}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def start_server(settings):
    servers = []

    def _start_server():
        server = ServerProcess(settings)
        servers.append(server)
        wait_until(server.is_healthy)
        return server

    yield _start_server
    for server in servers:
        server.kill()


@pytest.fixture
async def create_async_client(app):
    """Create a client for the server at `url`, or one that calls `app` in the test's loop."""
    async with AsyncExitStack() as stack:

        def _create_async_client(token=None, url=None):
            client = httpx2.AsyncClient(
                transport=None if url else httpx2.ASGITransport(app),
                base_url=url or "http://testserver",
                headers=build_headers(token),
                timeout=TIMEOUT_SECONDS,
                verify=SSL_CONTEXT,
                trust_env=False,
            )
            stack.push_async_callback(client.aclose)
            return client

        yield _create_async_client
    app.state.database.engine.dispose()


@pytest.fixture
async def connect_socket():
    async with AsyncExitStack() as stack:

        async def _connect_socket(url, token=None, client=None):
            client = client or SocketClient()
            stack.push_async_callback(client.disconnect)
            await client.connect(
                url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
            )
            return client

        yield _connect_socket
