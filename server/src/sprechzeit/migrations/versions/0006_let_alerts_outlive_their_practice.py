"""Let alerts outlive their practice"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    with op.batch_alter_table("alerts") as table:
        table.drop_constraint("fk_alerts_practice_id", type_="foreignkey")
        table.add_column(sa.Column("removed_practice_name", sa.String(), nullable=True))
