"""Keeps the derived tables in step with `practices`, inside the caller's transaction."""

from collections.abc import Collection, Sequence

from sqlalchemy import delete, insert
from sqlalchemy.orm import Session

from sprechzeit.practices.models import OpenBlock, Practice, SearchDocument, Town
from sprechzeit.practices.open_list import build_open_blocks
from sprechzeit.practices.search import build_search_document
from sprechzeit.practices.towns import SELECT_TOWN_AGGREGATES, TOWN_AGGREGATES


def index_practices(session: Session, practices: Sequence[Practice]) -> None:
    """Rewrite the search documents and open blocks of `practices`."""
    if not practices:
        return
    session.flush()
    connection = session.connection()
    keys = [practice.key for practice in practices]
    connection.execute(delete(SearchDocument).where(SearchDocument.practice_key.in_(keys)))
    connection.execute(delete(OpenBlock).where(OpenBlock.practice_key.in_(keys)))

    # RETURNING makes SQLAlchemy send many rows a statement. FTS5 writes a segment after each one.
    insert_documents = insert(SearchDocument).returning(SearchDocument.practice_key)
    connection.execute(insert_documents, list(map(build_search_document, practices)))
    if blocks := [block for practice in practices for block in build_open_blocks(practice)]:
        connection.execute(insert(OpenBlock), blocks)


def index_towns(session: Session, town_keys: Collection[str] | None = None) -> None:
    """Recompute the towns with `town_keys`, or all of them."""
    session.flush()
    delete_towns, select_towns = delete(Town), SELECT_TOWN_AGGREGATES
    if town_keys is not None:
        delete_towns = delete_towns.where(Town.key.in_(town_keys))
        select_towns = select_towns.where(Practice.town_key.in_(town_keys))
    column_names = [column.name for column in TOWN_AGGREGATES]
    session.execute(delete_towns)
    session.execute(insert(Town).from_select(column_names, select_towns))
