import asyncio
import sqlite3
from collections.abc import AsyncIterator, Callable
from datetime import UTC, datetime
from enum import Enum
from typing import Annotated, Any, ClassVar, TypeVar, TypeVarTuple
from uuid import uuid4

import sqlalchemy
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from pydantic_core import from_json, to_json
from sqlalchemy import Connection, DateTime, Dialect, MetaData, TypeDecorator, create_engine, event
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from sprechzeit.settings import Settings

MAX_CONCURRENT_READS = 2
MAX_CONCURRENT_WRITES = 2
POOL_SIZE = 10
SQLITE_PRAGMAS = (
    "busy_timeout = 5000",
    "journal_mode = WAL",
    "synchronous = FULL",
    "foreign_keys = ON",
    "secure_delete = ON",
    "cache_size = -32768",
    "mmap_size = 268435456",
)

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


class UtcDateTime(TypeDecorator[datetime]):
    """Stores an aware datetime as UTC, because SQLite drops the offset."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: UtcDateTime,
        Enum: sqlalchemy.Enum(
            Enum,
            native_enum=False,
            length=20,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    for pragma in SQLITE_PRAGMAS:
        connection.execute(f"PRAGMA {pragma}")
    # PostgreSQL has this function built in.
    connection.create_function("gen_random_uuid", 0, lambda: uuid4().hex)


class Database:
    def __init__(self, settings: Settings) -> None:
        url = settings.resolved_database_url
        is_sqlite = url.get_backend_name() == "sqlite"
        self.engine = create_engine(
            url,
            pool_size=POOL_SIZE,
            pool_use_lifo=True,
            pool_pre_ping=not is_sqlite,
            hide_parameters=True,
            json_serializer=lambda value: to_json(value).decode(),
            json_deserializer=from_json,
        )
        if is_sqlite:
            event.listen(self.engine, "connect", configure_sqlite_connection)
        self.create_session = sessionmaker(self.engine, expire_on_commit=False)
        # Separate semaphores keep writers that wait for a lock from blocking readers.
        self.read_semaphore = asyncio.Semaphore(MAX_CONCURRENT_READS)
        self.write_semaphore = asyncio.Semaphore(MAX_CONCURRENT_WRITES)

    async def run_read(
        self, operation: Callable[[Session, *Arguments], Result], *arguments: *Arguments
    ) -> Result:
        """Run `operation` in a thread, for async code that has no `DatabaseSession`."""
        async with self.read_semaphore:
            return await run_in_threadpool(lambda: self.call_with_session(operation, *arguments))

    async def run_write(
        self, operation: Callable[[Session, *Arguments], Result], *arguments: *Arguments
    ) -> Result:
        async with self.write_semaphore:
            return await run_in_threadpool(lambda: self.call_with_session(operation, *arguments))

    async def run_query(
        self, query: Callable[[Connection, *Arguments], Result], *arguments: *Arguments
    ) -> Result:
        """Like `run_read`, but on a plain connection, which costs less than a session."""

        def call_with_connection() -> Result:
            with self.engine.connect() as connection:
                return query(connection, *arguments)

        async with self.read_semaphore:
            return await run_in_threadpool(call_with_connection)

    def call_with_session(
        self, operation: Callable[[Session, *Arguments], Result], *arguments: *Arguments
    ) -> Result:
        with self.create_session() as session:
            return operation(session, *arguments)


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


async def provide_session(request: Request) -> AsyncIterator[Session]:
    """Queue requests on the event loop, where waiting takes no worker thread or connection."""
    database = await get_database(request)
    is_read = request.method in ("GET", "HEAD")
    async with database.read_semaphore if is_read else database.write_semaphore:
        with database.create_session() as session:
            yield session


AppDatabase = Annotated[Database, Depends(get_database)]
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
