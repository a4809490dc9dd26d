"""A backup is laid out as a data directory: the SQLite file and the uploads."""

import shutil
from pathlib import Path

from alembic.runtime.migration import MigrationContext
from sqlalchemy import URL, Connection, Engine, NullPool, create_engine, func, select, text

from sprechzeit.database import Base
from sprechzeit.forms.models import Form
from sprechzeit.practices.models import SearchDocument
from sprechzeit.practices.search_index import add_documents, optimize_index
from sprechzeit.settings import Settings

COPY_BATCH_SIZE = 5000


class BackupError(Exception):
    pass


def create_read_only_engine(database_path: Path) -> Engine:
    url = URL.create(
        "sqlite", database=database_path.resolve().as_uri(), query={"mode": "ro", "uri": "true"}
    )
    return create_engine(url, poolclass=NullPool, hide_parameters=True)


def copy_uploads(connection: Connection, source: Settings, target: Settings) -> set[str]:
    """Copy the files that the database names, and return those that `source` lacks."""
    missing_names = set()
    for name in connection.scalars(select(Form.file_name)):
        try:
            shutil.copyfile(source.uploads_directory / name, target.uploads_directory / name)
        except FileNotFoundError:
            missing_names.add(name)
    return missing_names


def create_backup(connection: Connection, settings: Settings, directory: Path) -> set[str]:
    """Write a backup to `directory`, and return the names of uploads that are lost on disk."""
    if connection.dialect.name != "sqlite":
        raise BackupError("backup needs SQLite; use pg_dump and copy the uploads directory")
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    if any(directory.iterdir()):
        raise BackupError(f"DIRECTORY {directory} must be empty")
    backup = Settings(data_directory=directory)
    backup.uploads_directory.mkdir()
    snapshot_path = backup.sqlite_path.with_suffix(".partial")

    # A form that is replaced or deleted after the snapshot loses its file. A new snapshot no
    # longer names that file, whereas a file that is lost on disk is missing both times.
    previous_missing_names: set[str] = set()
    while True:
        snapshot_path.unlink(missing_ok=True)
        connection.execute(text("VACUUM INTO :path"), {"path": str(snapshot_path)})
        with create_read_only_engine(snapshot_path).connect() as snapshot:
            missing_names = copy_uploads(snapshot, settings, backup)
        if missing_names <= previous_missing_names:
            break
        previous_missing_names = missing_names
    snapshot_path.chmod(0o600)
    snapshot_path.rename(backup.sqlite_path)
    return missing_names


def get_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()


def copy_tables(source: Connection, target: Connection) -> None:
    for table in Base.metadata.sorted_tables:
        rows = source.execute(select(table)).mappings()
        for batch in rows.partitions(COPY_BATCH_SIZE):
            values = [dict(row) for row in batch]
            if table is SearchDocument.__table__:
                add_documents(target, values)
            else:
                target.execute(table.insert(), values)
        key = table.autoincrement_column
        if key is not None and target.dialect.supports_sequences:
            sequence_name = func.pg_get_serial_sequence(table.name, key.name)
            target.execute(select(func.setval(sequence_name, func.max(key))))
    optimize_index(target)


def restore_backup(connection: Connection, settings: Settings, directory: Path) -> set[str]:
    """Copy a backup into the empty database in the caller's transaction, and its uploads.

    Return the names of the uploads that the backup lacks.
    """
    backup = Settings(data_directory=directory)
    if not backup.sqlite_path.is_file():
        raise BackupError(f"DIRECTORY {directory} has no {backup.sqlite_path.name}")
    for table in Base.metadata.sorted_tables:
        if connection.execute(select(table).limit(1)).first():
            raise BackupError(f"the database must be empty, but the table {table.name} has rows")
    with create_read_only_engine(backup.sqlite_path).connect() as source:
        if get_revision(source) != get_revision(connection):
            raise BackupError(
                f"the backup has revision {get_revision(source)}, but the database has "
                f"{get_revision(connection)}; run `sprechzeit migrate` on a copy of the backup"
            )
        copy_tables(source, connection)
        return copy_uploads(source, backup, settings)
