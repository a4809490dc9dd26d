from datetime import date, datetime
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import MetaData, NullPool, create_engine, select

from sprechzeit.database import Base
from sprechzeit.migrations import create_alembic_config, upgrade_database
from sprechzeit.practices.models import Practice, Town
from sprechzeit.practices.schedule import build_time_mask
from sprechzeit.settings import Settings
from tests.databases import create_database
from tests.practices.factories import WEEKDAY_MORNINGS

FILLED_REVISION = "0002"
# Some columns need a valid value; the others get one of their type.
VALUES_BY_COLUMN = {"state": "BY", "hours": WEEKDAY_MORNINGS, "town_key": "text"}
VALUES_BY_TYPE = {
    str: "text",
    int: 1,
    float: 1.0,
    bool: True,
    bytes: b"hash",
    date: date(2027, 1, 11),
    datetime: datetime.fromisoformat("2027-01-11T09:00"),
}
ROW_ID = uuid4()


def build_row(table):
    """Every key has the same value, so each foreign key refers to a row."""
    row = {}
    for column in table.columns:
        is_uuid = str(column.type) in ("UUID", "CHAR(32)")
        if column.name in VALUES_BY_COLUMN:
            row[column.name] = VALUES_BY_COLUMN[column.name]
        else:
            row[column.name] = ROW_ID.hex if is_uuid else VALUES_BY_TYPE[column.type.python_type]
    return row


def read_rows(engine, tables):
    with engine.connect() as connection:
        return {
            table.name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for table in tables
        }


@pytest.fixture
def old_settings(tmp_path):
    with create_database() as url:
        settings = Settings(data_directory=tmp_path, database_url=url)
        command.upgrade(create_alembic_config(settings), FILLED_REVISION)
        yield settings


@pytest.fixture
def old_engine(old_settings):
    return create_engine(old_settings.resolved_database_url, poolclass=NullPool)


@pytest.fixture
def old_tables(old_engine):
    """The tables of `FILLED_REVISION`, with a row in each and a second, distant practice."""
    metadata = MetaData()
    metadata.reflect(old_engine, only=lambda name, _metadata: name in Base.metadata.tables)
    practices = metadata.tables["practices"]
    values = {"key": 2, "id": uuid4().hex, "reference": None, "postal_code": "90518", "lat": 2.0}
    with old_engine.begin() as connection:
        for table in metadata.sorted_tables:
            connection.execute(table.insert(), build_row(table))
        connection.execute(practices.insert(), build_row(practices) | values)
    return metadata.sorted_tables


def test_models_match_the_latest_migration(settings, capsys):
    config = create_alembic_config(settings)
    config.print_stdout = print

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_upgrade_keeps_every_value(old_settings, old_engine, old_tables):
    expected_rows = read_rows(old_engine, old_tables)

    upgrade_database(old_settings)

    assert read_rows(old_engine, old_tables) == expected_rows


def test_upgrade_marks_an_ambiguous_town(old_settings, old_engine, old_tables):
    upgrade_database(old_settings)

    with old_engine.connect() as connection:
        assert connection.scalar(select(Town.is_ambiguous)) is True


def test_upgrade_derives_the_time_mask(old_settings, old_engine, old_tables):
    upgrade_database(old_settings)

    with old_engine.connect() as connection:
        assert connection.scalar(select(Practice.time_mask)) == build_time_mask(WEEKDAY_MORNINGS)
