"""Logging that holds no query strings, client addresses or submitted values."""

import logging
import time
import traceback
from types import TracebackType

from starlette.types import ASGIApp, Message, Receive, Scope, Send

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)

access_logger = logging.getLogger("sprechzeit.access")


class RedactingFormatter(logging.Formatter):
    """Prints the stack and type of an exception. Its message can quote personal data."""

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        sections: list[str] = []
        error = ei[1]
        while error is not None:
            stack = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{stack}{type(error).__module__}.{type(error).__qualname__}")
            error = error.__cause__
        return "\ncaused by\n".join(sections)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    # Libraries stay at WARNING: at INFO, uvicorn logs the address and query of each WebSocket.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("sprechzeit").setLevel(logging.INFO)


class AccessLogMiddleware:
    """Logs the route's template in place of the URL, which would name a user's practices."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            await send(message)
            if message["type"] == "http.response.start":
                access_logger.info(
                    "%s %s %d %.1f ms",
                    scope["method"],
                    getattr(scope.get("route"), "path", "-"),
                    message["status"],
                    (time.perf_counter() - start_time) * 1000,
                )

        await self.app(scope, receive, send_and_log)
