"""Add the inviter to invitations"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    with op.batch_alter_table("invitations") as table:
        table.add_column(sa.Column("inviter_id", sa.Uuid(), nullable=True))
        table.create_foreign_key(
            "fk_invitations_inviter_id", "users", ["inviter_id"], ["id"], ondelete="CASCADE"
        )
        table.create_index("ix_invitations_inviter_id", ["inviter_id"])
