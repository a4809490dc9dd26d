"""Create the practice directory"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "practices",
        sa.Column("key", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("kind", sa.String(20), nullable=False),
        sa.Column("specialty", sa.String(), nullable=False),
        sa.Column("specialty_key", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("street", sa.String(), nullable=False),
        sa.Column("postal_code", sa.String(), nullable=False),
        sa.Column("town", sa.String(), nullable=False),
        sa.Column("town_key", sa.String(), nullable=False),
        sa.Column("state", sa.String(20), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("hours", sa.JSON(), nullable=False),
        sa.Column("open_on_public_holidays", sa.Boolean(), nullable=False),
        sa.Column("on_call_phone", sa.String(), nullable=True),
        sa.Column("requests_enabled", sa.Boolean(), nullable=False),
        sa.Column("booking_enabled", sa.Boolean(), nullable=False),
        sa.Column("forms_enabled", sa.Boolean(), nullable=False),
        sa.Column("waiting_room_enabled", sa.Boolean(), nullable=False),
        sa.Column("feedback_enabled", sa.Boolean(), nullable=False),
        sa.Column("waiting_level", sa.String(20), nullable=True),
        sa.Column("waiting_updated_at", sa.DateTime(), nullable=True),
        sa.Column("profile_version", sa.Integer(), nullable=False),
        sa.Column("hours_version", sa.Integer(), nullable=False),
        sa.Column("services", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("key", name="pk_practices"),
        sa.UniqueConstraint("id", name="uq_practices_id"),
        sa.UniqueConstraint("reference", name="uq_practices_reference"),
    )
    op.create_index("ix_practices_postal_code", "practices", ["postal_code"])
    op.create_index("ix_practices_town_key_name", "practices", ["town_key", "name"])

    op.create_table(
        "towns",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("state", sa.String(20), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("postal_code", sa.String(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("practice_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key", "state", name="pk_towns"),
    )
    op.create_table(
        "absences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practice_key", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("reason", sa.String(20), nullable=False),
        sa.Column("cover_practice_key", sa.Integer(), nullable=True),
        sa.Column("cover_text", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["cover_practice_key"],
            ["practices.key"],
            name="fk_absences_cover_practice_key",
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["practice_key"], ["practices.key"], name="fk_absences_practice_key", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_absences"),
    )
    op.create_index("ix_absences_cover_practice_key", "absences", ["cover_practice_key"])
    op.create_index(
        "ix_absences_practice_key_end_date_start_date",
        "absences",
        ["practice_key", "end_date", "start_date"],
    )

    op.create_table(
        "contact_persons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("role", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name="fk_contact_persons_practice_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name="pk_contact_persons"),
    )
    op.create_index("ix_contact_persons_practice_id", "contact_persons", ["practice_id"])

    op.create_table(
        "forms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("file_size", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practices.id"], name="fk_forms_practice_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_forms"),
    )
    op.create_index("ix_forms_practice_id", "forms", ["practice_id"])

    op.create_table(
        "news_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("published_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practices.id"], name="fk_news_items_practice_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_news_items"),
    )
    op.create_index(
        "ix_news_items_practice_id_published_at", "news_items", ["practice_id", "published_at"]
    )

    op.create_table(
        "open_blocks",
        sa.Column("time_block", sa.SmallInteger(), nullable=False),
        sa.Column("z_band", sa.SmallInteger(), nullable=False),
        sa.Column("y", sa.BigInteger(), nullable=False),
        sa.Column("practice_key", sa.Integer(), nullable=False),
        sa.Column("opens", sa.SmallInteger(), nullable=False),
        sa.Column("closes", sa.SmallInteger(), nullable=False),
        sa.Column("weekday_mask", sa.SmallInteger(), nullable=False),
        sa.Column("x", sa.BigInteger(), nullable=False),
        sa.Column("z", sa.BigInteger(), nullable=False),
        sa.Column("holiday_state", sa.String(), nullable=False),
        sa.Column("specialty_key", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_key"],
            ["practices.key"],
            name="fk_open_blocks_practice_key",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "time_block", "z_band", "y", "practice_key", "opens", "closes", name="pk_open_blocks"
        ),
        sqlite_with_rowid=False,
    )
    op.create_index(
        "ix_open_blocks_practice_key_time_block", "open_blocks", ["practice_key", "time_block"]
    )

    op.create_table(
        "search_documents",
        sa.Column("practice_key", sa.Integer(), nullable=False),
        sa.Column("name_text", sa.String(), nullable=False),
        sa.Column("full_text", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_key"],
            ["practices.key"],
            name="fk_search_documents_practice_key",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("practice_key", name="pk_search_documents"),
    )

    for column in ("name_text", "full_text"):
        create_ngram_index(column)


def create_ngram_index(column: str) -> None:
    if op.get_context().dialect.name == "sqlite":
        op.execute(
            f"""CREATE VIRTUAL TABLE ngram_{column} USING fts5(
                tokens, content='', detail=none, columnsize=0, tokenize="ascii tokenchars '_@#'"
            )"""
        )
    else:
        op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
        op.execute(
            f"CREATE INDEX ngram_{column} ON search_documents USING gin ({column} gin_trgm_ops)"
        )
