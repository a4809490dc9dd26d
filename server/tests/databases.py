import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url

POSTGRESQL_URL = os.environ.get("SPRECHZEIT_TEST_DATABASE_URL")


@contextmanager
def create_database():
    """Yield the URL of a new PostgreSQL database, or None for SQLite."""
    if not POSTGRESQL_URL:
        yield None
        return
    name = f"sprechzeit_test_{uuid4().hex}"
    engine = create_engine(POSTGRESQL_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name}")
        yield make_url(POSTGRESQL_URL).set(database=name).render_as_string(hide_password=False)
        connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
