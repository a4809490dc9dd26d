import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

import socketio
import uvicorn
from fastapi import FastAPI

from sprechzeit import health
from sprechzeit.alerts.router import router as alerts_router
from sprechzeit.auth.router import router as auth_router
from sprechzeit.auth.sign_in import SignInService
from sprechzeit.bookings.router import router as bookings_router
from sprechzeit.bookings.staff_router import router as bookings_staff_router
from sprechzeit.caching import NoStoreMiddleware
from sprechzeit.console.router import router as console_router
from sprechzeit.database import Database
from sprechzeit.errors import ERROR_RESPONSES, register_error_handlers
from sprechzeit.feedback.router import router as feedback_router
from sprechzeit.forms.router import router as forms_router
from sprechzeit.jobs import create_scheduler
from sprechzeit.limits import MAX_BODY_BYTES, RequestLimitMiddleware
from sprechzeit.logs import AccessLogMiddleware, configure_logging
from sprechzeit.mail import Mailer
from sprechzeit.news.router import router as news_router
from sprechzeit.practices.router import router as practices_router
from sprechzeit.practices.staff_router import router as practices_staff_router
from sprechzeit.realtime.openapi import add_socket_schemas
from sprechzeit.realtime.server import create_socket_server
from sprechzeit.requests.router import router as requests_router
from sprechzeit.settings import Settings
from sprechzeit.staff.router import router as staff_router

logger = logging.getLogger(__name__)

ROUTERS = [
    health.router,
    practices_router,
    practices_staff_router,
    auth_router,
    alerts_router,
    staff_router,
    news_router,
    forms_router,
    requests_router,
    bookings_router,
    bookings_staff_router,
    feedback_router,
    console_router,
]


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    scheduler = create_scheduler(app.state.database, app.state.socket_server)
    scheduler.start()
    yield
    scheduler.shutdown()
    await app.state.socket_server.shutdown()
    app.state.database.engine.dispose()


class Application(FastAPI):
    def openapi(self) -> dict[str, Any]:
        return add_socket_schemas(super().openapi())


def create_app(settings: Settings) -> FastAPI:
    app = Application(
        title="Sprechzeit",
        version=version("sprechzeit"),
        lifespan=manage_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.database = Database(settings)
    app.state.mailer = Mailer(settings)
    app.state.sign_in_service = SignInService(settings, app.state.database, app.state.mailer)
    app.state.socket_server = create_socket_server(settings, app.state.database)
    register_error_handlers(app)
    app.add_middleware(RequestLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(AccessLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/socket.io", socketio.ASGIApp(app.state.socket_server, socketio_path=None))
    return app


def run_server(app: FastAPI, host: str, port: int) -> None:
    configure_logging()
    logger.info("Starting on http://%s:%d", host, port)
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        forwarded_allow_ips=app.state.settings.trusted_proxies,
        timeout_graceful_shutdown=5,
        # Without compression a socket takes about a quarter of the memory.
        ws="websockets-sansio",
        ws_per_message_deflate=False,
        ws_max_size=MAX_BODY_BYTES,
    )
