from importlib import import_module
from pathlib import Path
from typing import Literal

from alembic import context

from sprechzeit.database import Base, Database, UtcDateTime
from sprechzeit.settings import Settings


def include_name(name: str | None, _type: str, _parent_names: object) -> bool:
    """Hide the search index, which differs by database and has no model, from autogenerate."""
    return not (name or "").startswith("ngram_")


def render_item(_type: str, item: object, _context: object) -> str | Literal[False]:
    return "sa.DateTime()" if isinstance(item, UtcDateTime) else False


for models_path in Path(__file__).parents[1].glob("*/models.py"):
    import_module(f"sprechzeit.{models_path.parent.name}.models")

engine = Database(context.config.attributes.get("settings") or Settings()).engine
with engine.connect() as connection:
    if engine.dialect.name == "sqlite":
        # A batch migration drops and recreates a table, which would cascade to its children.
        connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
        connection.commit()
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=include_name,
        render_item=render_item,
        render_as_batch=True,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
