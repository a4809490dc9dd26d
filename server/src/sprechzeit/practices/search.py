from collections.abc import Iterator
from typing import Any

from sqlalchemy import Connection

from sprechzeit.practices.enums import PracticeKind
from sprechzeit.practices.models import Practice
from sprechzeit.practices.queries import SearchQuery
from sprechzeit.practices.search_index import SHORT_NGRAM_LENGTH, SearchColumn, find_matching_keys
from sprechzeit.practices.specialties import SPECIALTIES_BY_KEY, find_specialty_keys
from sprechzeit.practices.summaries import load_summaries
from sprechzeit.practices.text import (
    WORD_START,
    build_match_key,
    build_search_text,
    collapse_umlauts,
    split_words,
)

MAX_SEARCH_TERMS = 10
# Folded text has no punctuation, so a query cannot contain a marker.
KIND_MARKERS = {kind: f"#{kind[:2]}" for kind in PracticeKind}


def build_search_document(practice: Practice) -> dict[str, int | str]:
    name_text = build_search_text(practice.name) + WORD_START + KIND_MARKERS[practice.kind]
    if practice.specialty_key in SPECIALTIES_BY_KEY:
        specialty_text = WORD_START + practice.specialty_key
    else:
        specialty_text = build_search_text(practice.specialty)
    town_text = build_search_text(f"{practice.postal_code} {practice.town}")
    # Matching is case-sensitive, so only the last resort in `find_practice_keys` matches the
    # street. Otherwise a search for Köln would list every Kölner Straße in the country.
    street_text = build_search_text(practice.street).upper()
    return {
        "practice_key": practice.key,
        "name_text": name_text,
        "full_text": name_text + specialty_text + town_text + street_text,
    }


def to_pattern(term: str) -> str:
    """Return the substring to look for. A term shorter than a trigram matches word starts."""
    return term.rjust(SHORT_NGRAM_LENGTH)


def generate_tiers(terms: list[str]) -> Iterator[tuple[SearchColumn, list[list[str]]]]:
    """Yield the queries for `terms`, best matches first. Each includes the earlier ones."""
    patterns = [to_pattern(term) for term in terms]
    yield "name_text", [[to_pattern(f" {term}")] for term in terms]
    yield "name_text", [[pattern] for pattern in patterns]
    yield "full_text", [[pattern, *find_specialty_keys(pattern)] for pattern in patterns]


def find_practice_keys(
    connection: Connection, terms: list[str], kind: PracticeKind | None, row_count: int
) -> list[int]:
    """Return the first `row_count` matches. No query ranks, so each stops at that count."""
    kind_groups = [[KIND_MARKERS[kind]]] if kind else []
    if not terms:
        groups = kind_groups or [list(KIND_MARKERS.values())]
        return list(find_matching_keys(connection, "name_text", groups, row_count))

    keys: dict[int, None] = {}
    for column, groups in generate_tiers(terms):
        matches = find_matching_keys(connection, column, groups + kind_groups, row_count)
        keys |= dict.fromkeys(matches)
        if len(keys) >= row_count:
            break
    if keys:
        return list(keys)[:row_count]

    street_groups = [[*group, group[0].upper()] for group in groups]
    return list(find_matching_keys(connection, "full_text", street_groups + kind_groups, row_count))


def get_rank(name: str, term_keys: list[str]) -> tuple[int, int, str]:
    """Return a sort key: most terms in the name first, then whole words and word starts."""
    text = f" {build_match_key(name)} "
    match_count = boundary_count = 0
    for term in term_keys:
        if term in text:
            match_count += 1
            boundary_count += (f" {term}" in text) + (f" {term} " in text)
    return -match_count, -boundary_count, text


def search_practices(connection: Connection, query: SearchQuery) -> dict[str, Any]:
    """Return the body of a `PracticePage`."""
    terms = list(dict.fromkeys(split_words(query.q)))[:MAX_SEARCH_TERMS]
    if query.q.strip() and not terms:
        return {"items": [], "nextCursor": None}

    page = query.page
    keys = find_practice_keys(connection, terms, query.kind, page.fetch_count)
    page_keys, next_cursor = page.split_rows(keys[page.offset :])
    summaries = load_summaries(connection, page_keys, query.open_at).values()
    term_keys = list(map(collapse_umlauts, terms))
    items = sorted(summaries, key=lambda summary: get_rank(summary["name"], term_keys))
    return {"items": items, "nextCursor": next_cursor}
