from sqlalchemy import ColumnElement, Connection, and_, func, or_, select, true, tuple_, union_all

from sprechzeit.pagination import PageRequest
from sprechzeit.practices.enums import FederalState
from sprechzeit.practices.models import Practice, Town
from sprechzeit.practices.schemas import TownPage
from sprechzeit.practices.text import build_match_key

POSTAL_CODE_LENGTH = 5
# About 40 km. A town that is wider, such as Berlin, has more postal codes than these.
MAX_TOWN_LAT_SPAN = 0.36
MAX_TOWN_LNG_SPAN = 0.57
MAX_AMBIGUOUS_POSTAL_CODES = 8

POSTAL_CODE = func.nullif(Practice.postal_code, "")
IS_AMBIGUOUS = and_(
    func.count(POSTAL_CODE.distinct()).between(2, MAX_AMBIGUOUS_POSTAL_CODES),
    or_(
        func.max(Practice.lat) - func.min(Practice.lat) > MAX_TOWN_LAT_SPAN,
        func.max(Practice.lng) - func.min(Practice.lng) > MAX_TOWN_LNG_SPAN,
    ),
)
SELECT_AGGREGATES = select(
    Practice.town_key.label("key"),
    Practice.state,
    func.max(Practice.town).label("name"),
    func.min(POSTAL_CODE).label("postal_code"),
    func.avg(Practice.lat).label("lat"),
    func.avg(Practice.lng).label("lng"),
    func.count().label("practice_count"),
).group_by(Practice.town_key, Practice.state)
SELECT_TOWN_AGGREGATES = SELECT_AGGREGATES.add_columns(IS_AMBIGUOUS.label("is_ambiguous"))
SELECT_POSTAL_CODE_AGGREGATES = SELECT_AGGREGATES.add_columns(
    true().label("is_ambiguous")
).group_by(Practice.postal_code)


def find_postal_code(town_key: str) -> str | None:
    """Return the leading digits of "50667" or "50667 koln"."""
    first_word = town_key.partition(" ")[0]
    return first_word if first_word.isdecimal() else None


def build_town_condition(
    connection: Connection, town: str, state: FederalState | None
) -> ColumnElement[bool]:
    """Match a postal code or a town. "Frankfurt" alone matches the towns that start with it."""
    key = build_match_key(town)
    if postal_code := find_postal_code(key):
        return Practice.postal_code == postal_code

    town_keys = [key]
    if connection.scalar(select(Town.key).where(Town.key == key).limit(1)) is None:
        town_keys += connection.scalars(select(Town.key).where(Town.key.startswith(f"{key} ")))
    condition = Practice.town_key.in_(town_keys)
    return and_(condition, Practice.state == state) if state else condition


def list_towns(connection: Connection, query: str, page: PageRequest) -> TownPage:
    """List the towns with a word or postal code that starts with `query`, largest first."""
    key = build_match_key(query)
    if prefix := find_postal_code(key):
        lowest, highest = (prefix.ljust(POSTAL_CODE_LENGTH, digit) for digit in "09")
        in_range = Practice.postal_code.between(lowest, highest)
        towns = SELECT_TOWN_AGGREGATES.where(in_range).subquery()
    else:
        is_match = (" " + Town.key).contains(f" {key}")
        ambiguous_towns = select(Town.key, Town.state).where(Town.is_ambiguous, is_match)
        towns = union_all(
            select(Town).where(~Town.is_ambiguous, is_match),
            SELECT_POSTAL_CODE_AGGREGATES.where(
                tuple_(Practice.town_key, Practice.state).in_(ambiguous_towns)
            ),
        ).subquery()

    statement = (
        select(towns)
        .order_by(
            towns.c.key != key,
            towns.c.practice_count.desc(),
            towns.c.key,
            towns.c.state,
            towns.c.postal_code,
        )
        .offset(page.offset)
        .limit(page.limit + 1)
    )
    items, next_cursor = page.split_rows(connection.execute(statement).all())
    return TownPage.model_validate({"items": items, "next_cursor": next_cursor})
