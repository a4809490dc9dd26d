from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from sqlalchemy import Select
from sqlalchemy.orm import Session

from sprechzeit.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
CURSOR_PATTERN = r"^[0-9]{1,6}$"

Item = TypeVar("Item")


class Page(Schema, Generic[Item]):
    """Subclass it per item type, which gives the schema a readable name in OpenAPI."""

    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    limit: int = DEFAULT_PAGE_SIZE
    offset: int = 0

    @property
    def fetch_count(self) -> int:
        """The number of leading rows that hold this page and show whether another follows."""
        return self.offset + self.limit + 1

    def split_rows(self, rows: Sequence[Item]) -> tuple[list[Item], str | None]:
        """Return the page and the next cursor, given the rows from `offset` onwards."""
        next_cursor = str(self.offset + self.limit) if len(rows) > self.limit else None
        return list(rows[: self.limit]), next_cursor


async def get_page_request(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> PageRequest:
    return PageRequest(limit, int(cursor or 0))


Pagination = Annotated[PageRequest, Depends(get_page_request)]


def fetch_page(
    session: Session, statement: Select[Item], page: PageRequest
) -> tuple[list[Item], str | None]:
    """Return one page of `statement`, which must have a total order, and the next cursor."""
    rows = session.scalars(statement.offset(page.offset).limit(page.limit + 1)).all()
    return page.split_rows(rows)


PageType = TypeVar("PageType", bound=Page[Any])


def load_page(
    session: Session, page_type: type[PageType], statement: Select[Item], page: PageRequest
) -> PageType:
    """Return one page of `statement`, with its rows converted to the items of `page_type`."""
    items, next_cursor = fetch_page(session, statement, page)
    return page_type(items=items, next_cursor=next_cursor)


def slice_page(page_type: type[PageType], all_items: Sequence[Item], page: PageRequest) -> PageType:
    items, next_cursor = page.split_rows(all_items[page.offset :])
    return page_type(items=items, next_cursor=next_cursor)
