"""Add versions to absences, news and forms"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    for table_name in ("absences", "news_items", "forms"):
        op.add_column(
            table_name, sa.Column("version", sa.Integer(), nullable=False, server_default="1")
        )
