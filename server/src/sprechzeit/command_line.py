"""Helpers for the subcommands of `sprechzeit`."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from sprechzeit.database import Database
from sprechzeit.errors import ApiError
from sprechzeit.migrations import is_database_current
from sprechzeit.settings import Settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def to_printable(text: str) -> str:
    """Replace control characters, which would break a table or drive the terminal."""
    return "".join(character if character.isprintable() else " " for character in text)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        causes = (
            f"SPRECHZEIT_{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()
        )
        exit_with_error("; ".join(causes))


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        exit_with_error(error.message)
    except OperationalError as error:
        exit_with_error(f"database operation failed: {error.orig}")


def require_current_database(settings: Settings) -> None:
    with report_errors():
        if not is_database_current(settings):
            url = settings.resolved_database_url
            exit_with_error(f"the database {url} is not migrated; run `sprechzeit migrate`")


@contextmanager
def open_session() -> Iterator[Session]:
    """Open a session on the migrated database. An `ApiError` ends the command with status 1."""
    settings = load_settings()
    require_current_database(settings)
    database = Database(settings)
    try:
        with report_errors(), database.create_session() as session:
            yield session
    finally:
        database.engine.dispose()
