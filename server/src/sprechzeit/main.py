import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import uvicorn
from fastapi import FastAPI

from sprechzeit import health
from sprechzeit.database import Database
from sprechzeit.errors import ERROR_RESPONSES, register_error_handlers
from sprechzeit.limits import MAX_BODY_BYTES, RequestLimitMiddleware
from sprechzeit.logs import AccessLogMiddleware, configure_logging
from sprechzeit.practices.router import router as practices_router
from sprechzeit.settings import Settings

logger = logging.getLogger(__name__)

ROUTERS = [
    health.router,
    practices_router,
]


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.database.engine.dispose()


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(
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
    register_error_handlers(app)
    app.add_middleware(RequestLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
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
