"""Mark ambiguous towns"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column(
        "towns", sa.Column("is_ambiguous", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    op.execute(
        """UPDATE towns SET is_ambiguous = true WHERE (key, state) IN (
            SELECT town_key, state FROM practices GROUP BY town_key, state
            HAVING count(DISTINCT nullif(postal_code, '')) BETWEEN 2 AND 8
            AND (max(lat) - min(lat) > 0.36 OR max(lng) - min(lng) > 0.57)
        )"""
    )
