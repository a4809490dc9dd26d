"""Tests run on SQLite, or on the PostgreSQL server at SPRECHZEIT_TEST_DATABASE_URL."""

import shutil

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import NullPool, create_engine
from typer.testing import CliRunner

from dev.processes import build_environment
from sprechzeit import cli
from sprechzeit.database import Base, Database
from sprechzeit.main import create_app
from sprechzeit.migrations import upgrade_database
from sprechzeit.settings import Settings
from tests.databases import create_database

pytest_plugins = ["tests.practices.factories", "tests.servers", "tests.factories"]


hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_database() as url:
        yield url


@pytest.fixture(scope="session")
def migrated_data_directory(tmp_path_factory, database_url):
    data_directory = tmp_path_factory.mktemp("migrated")
    upgrade_database(Settings(data_directory=data_directory, database_url=database_url))
    return data_directory


@pytest.fixture
def settings(tmp_path, migrated_data_directory, database_url):
    """Settings for an empty, migrated database."""
    data_directory = shutil.copytree(migrated_data_directory, tmp_path / "data")
    settings = Settings(data_directory=data_directory, database_url=database_url, redis_url=None)
    if database_url:
        with create_engine(database_url, poolclass=NullPool).begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                connection.execute(table.delete())
    return settings


@pytest.fixture
def session(settings):
    database = Database(settings)
    with database.create_session() as session:
        yield session
    database.engine.dispose()


@pytest.fixture
def app(settings):
    return create_app(settings)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def run_command(settings):
    """Run a `sprechzeit` subcommand on the test's database."""

    def _run_command(*arguments, **options):
        return CliRunner(env=build_environment(settings)).invoke(
            cli.app, [str(argument) for argument in arguments], catch_exceptions=False, **options
        )

    return _run_command
