"""Keeps the derived tables consistent with `practices`, inside the caller's transaction."""

from collections.abc import Collection, Sequence

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from sprechzeit.practices.models import OpenBlock, Practice, Town
from sprechzeit.practices.open_list import build_open_blocks
from sprechzeit.practices.search import build_search_document
from sprechzeit.practices.search_index import add_documents, remove_documents
from sprechzeit.practices.towns import SELECT_TOWN_AGGREGATES


def index_hours(session: Session, practices: Sequence[Practice]) -> None:
    """Rewrite the open blocks of `practices`."""
    connection = session.connection()
    keys = [practice.key for practice in practices]
    connection.execute(delete(OpenBlock).where(OpenBlock.practice_key.in_(keys)))
    if blocks := [block for practice in practices for block in build_open_blocks(practice)]:
        connection.execute(insert(OpenBlock), blocks)


def index_practices(session: Session, practices: Sequence[Practice]) -> None:
    """Rewrite the search documents and open blocks of `practices`."""
    if not practices:
        return
    session.flush()
    remove_documents(session.connection(), [practice.key for practice in practices])
    add_documents(session.connection(), list(map(build_search_document, practices)))
    index_hours(session, practices)


def index_towns(session: Session, town_keys: Collection[str] | None = None) -> None:
    """Recompute the towns with `town_keys`, or all of them."""
    session.flush()
    select_towns, select_aggregates = select(Town), SELECT_TOWN_AGGREGATES
    if town_keys is not None:
        select_towns = select_towns.where(Town.key.in_(town_keys))
        select_aggregates = select_aggregates.where(Practice.town_key.in_(town_keys))

    stale_towns = {(town.key, town.state): town for town in session.scalars(select_towns)}
    for aggregates in session.execute(select_aggregates).all():
        town = Town(**aggregates._asdict())
        if stale_towns.pop((town.key, town.state), None):
            session.merge(town)
        else:
            session.add(town)
    for town in stale_towns.values():
        session.delete(town)
