from collections.abc import Callable
from pathlib import Path

import typer
from sqlalchemy import Connection
from sqlalchemy.exc import DatabaseError

from sprechzeit.backups import service
from sprechzeit.command_line import exit_with_error, load_settings, open_session
from sprechzeit.settings import Settings


def run_copy(copy: Callable[[Connection, Settings, Path], set[str]], directory: Path) -> None:
    with open_session() as session:
        try:
            missing_names = copy(session.connection(), load_settings(), directory)
        except (service.BackupError, OSError) as error:
            exit_with_error(str(error))
        except DatabaseError as error:
            exit_with_error(f"database operation failed: {error.orig}")
        session.commit()
    for name in sorted(missing_names):
        typer.echo(f"Warning: the upload {name} is missing; its form has no file.", err=True)


def create_backup(directory: Path) -> None:
    """Copy the SQLite database and the uploads to an empty DIRECTORY. The server may run."""
    run_copy(service.create_backup, directory)
    typer.echo(f"Wrote the backup to {directory}.")


def restore_backup(directory: Path) -> None:
    """Load the backup in DIRECTORY into the empty SQLite or PostgreSQL database."""
    run_copy(service.restore_backup, directory)
    typer.echo(f"Restored the backup from {directory}.")
