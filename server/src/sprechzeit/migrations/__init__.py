from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from sprechzeit.database import Database
from sprechzeit.settings import Settings


def create_alembic_config(settings: Settings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "sprechzeit:migrations")
    return config


def upgrade_database(settings: Settings) -> None:
    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    settings.uploads_directory.mkdir(exist_ok=True)
    command.upgrade(create_alembic_config(settings), "head")


def is_database_current(settings: Settings) -> bool:
    url = settings.resolved_database_url
    if url.get_backend_name() == "sqlite" and not Path(url.database or "").is_file():
        return False
    engine = Database(settings).engine
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    engine.dispose()
    scripts = ScriptDirectory.from_config(create_alembic_config(settings))
    return revision == scripts.get_current_head()
