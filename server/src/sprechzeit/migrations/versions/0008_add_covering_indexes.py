"""Add covering indexes"""

import sqlalchemy as sa
from alembic import op

from sprechzeit.practices.schedule import build_time_mask

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "practices", sa.Column("time_mask", sa.Integer(), nullable=False, server_default="0")
    )
    fill_time_masks()
    extend_index("practices", ["town_key", "name"], ["key", "time_mask"])
    extend_index("bookings", ["practice_id", "start"], ["status", "user_id"])
    extend_index("slots", ["practice_id", "start", "day", "booking_id"], ["label"])


def fill_time_masks() -> None:
    connection = op.get_bind()
    rows = connection.execute(sa.text("SELECT key, hours FROM practices").columns(hours=sa.JSON))
    if masks := [{"key": row.key, "mask": build_time_mask(row.hours)} for row in rows]:
        statement = sa.text("UPDATE practices SET time_mask = :mask WHERE key = :key")
        connection.execute(statement, masks)


def extend_index(table_name: str, old_columns: list[str], added_columns: list[str]) -> None:
    columns = [*old_columns, *added_columns]
    op.drop_index("_".join(["ix", table_name, *old_columns]), table_name)
    op.create_index("_".join(["ix", table_name, *columns]), table_name, columns)
