import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from sprechzeit.clock import get_now, get_today
from sprechzeit.news.models import NewsItem
from sprechzeit.practices.csv_rows import parse_row
from sprechzeit.practices.csv_table import COLUMNS_BY_HEADING
from sprechzeit.practices.indexing import index_practices, index_towns
from sprechzeit.practices.models import Absence, ContactPerson, Practice

DATA_PATH = Path(__file__).with_suffix(".toml")
PLAIN_ATTRIBUTES = {"on_call_phone", "services", "notes", "feedback_enabled"}


def get_demo_practice_id(number: int) -> UUID:
    return UUID(f"00000000-0000-4000-8000-{number:012}")


def build_practice(entry: dict[str, Any]) -> Practice:
    cells = {column: str(entry.get(column, "")) for column in COLUMNS_BY_HEADING.values()}
    practice = Practice(id=get_demo_practice_id(entry["number"]), **parse_row(0, cells))
    practice.set_values({name: entry[name] for name in PLAIN_ATTRIBUTES & entry.keys()})
    if waiting := entry.get("waiting"):
        practice.waiting_level = waiting["level"]
        practice.waiting_updated_at = get_now() - timedelta(minutes=waiting["age_minutes"])
    return practice


def add_child_rows(session: Session, entry: dict[str, Any], practices: dict[int, Practice]) -> None:
    practice = practices[entry["number"]]
    for index, contact in enumerate(entry.get("contacts", [])):
        session.add(ContactPerson(practice_id=practice.id, sort_order=index, **contact))
    for item in entry.get("news", []):
        published_at = get_now() - timedelta(hours=item.pop("age_hours"))
        session.add(NewsItem(practice_id=practice.id, published_at=published_at, **item))
    if absence := entry.get("absence"):
        session.add(
            Absence(
                practice_key=practice.key,
                start_date=get_today() + timedelta(days=absence["first_day"]),
                end_date=get_today() + timedelta(days=absence["last_day"]),
                reason=absence["reason"],
                cover_practice=practices.get(absence.get("cover_number")),
                cover_text=absence.get("cover_text"),
            )
        )


def seed_practices(session: Session) -> None:
    entries = tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))["practices"]
    practices = {entry["number"]: build_practice(entry) for entry in entries}
    session.add_all(practices.values())
    index_practices(session, list(practices.values()))
    index_towns(session)
    for entry in entries:
        add_child_rows(session, entry, practices)
    session.flush()
