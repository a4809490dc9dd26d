"""What the tests, the benchmarks and the inbox need to start a server on loopback."""

import socket

from sprechzeit.settings import Settings

HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables that give another process the same settings."""
    return {
        f"SPRECHZEIT_{name.upper()}": "" if value is None else str(value)
        for name, value in settings
    }
