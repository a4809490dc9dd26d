from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Any

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from sprechzeit.practices.csv_rows import CellError, parse_row
from sprechzeit.practices.csv_table import CsvTable, ImportFileError
from sprechzeit.practices.indexing import index_practices, index_towns
from sprechzeit.practices.models import Practice
from sprechzeit.practices.schedule import build_time_mask
from sprechzeit.practices.search_index import optimize_index
from sprechzeit.practices.service import STAFF_COUNT
from sprechzeit.practices.specialties import get_specialty_key
from sprechzeit.practices.text import build_match_key

BATCH_SIZE = 1000
MAX_REPORTED_ERRORS = 20


@dataclass
class ImportCounts:
    created: int = 0
    updated: int = 0
    unchanged: int = 0
    owned_by_staff: int = 0


def validate_table(table: CsvTable) -> int:
    """Return the row count, or raise an error that lists the first invalid rows."""
    messages: list[str] = []
    lines_by_reference: dict[str, int] = {}
    row_count = 0
    for line_number, cells in table.read_rows():
        row_count += 1
        try:
            reference = parse_row(line_number, cells)["reference"]
            if reference and lines_by_reference.setdefault(reference, line_number) != line_number:
                cause = f"{reference!r} is already used in line {lines_by_reference[reference]}"
                raise CellError(line_number, "reference", cause)
        except CellError as error:
            messages.append(error.message)
            if len(messages) == MAX_REPORTED_ERRORS:
                break
    if messages:
        raise ImportFileError("\n".join(["nothing was imported", *messages]))
    if row_count == 0:
        raise ImportFileError(f"the file has no rows below its header in line {table.header_line}")
    return row_count


def insert_practices(session: Session, rows: list[dict[str, Any]]) -> Sequence[Practice]:
    """Insert in bulk, which is faster than `session.add` but skips the model's validators."""
    if not rows:
        return []
    for row in rows:
        row["town_key"] = build_match_key(row["town"])
        row["specialty_key"] = get_specialty_key(row.get("specialty", ""))
        row["time_mask"] = build_time_mask(row.get("hours", ()))
    statement = insert(Practice).returning(Practice).execution_options(render_nulls=True)
    return session.scalars(statement, rows).all()


def import_batch(session: Session, rows: list[dict[str, Any]], counts: ImportCounts) -> None:
    references = [row["reference"] for row in rows if row["reference"]]
    matches = session.execute(
        select(Practice, STAFF_COUNT).where(Practice.reference.in_(references))
    )
    existing = {practice.reference: (practice, staff_count) for practice, staff_count in matches}

    new_rows, changed_practices = [], []
    for row in rows:
        practice, staff_count = existing.get(row["reference"], (None, 0))
        if practice is None:
            new_rows.append(row)
            counts.created += 1
        elif staff_count:
            counts.owned_by_staff += 1
        elif all(getattr(practice, name) == value for name, value in row.items()):
            counts.unchanged += 1
        else:
            practice.set_values(row)
            changed_practices.append(practice)
            counts.updated += 1
    index_practices(session, [*changed_practices, *insert_practices(session, new_rows)])
    session.expunge_all()


def import_table(
    session: Session, table: CsvTable, report_progress: Callable[[int], None]
) -> ImportCounts:
    """Import all rows in one transaction, and report the number done after each batch."""
    counts = ImportCounts()
    rows = (parse_row(line_number, cells) for line_number, cells in table.read_rows())
    processed_count = 0
    while batch := list(islice(rows, BATCH_SIZE)):
        import_batch(session, batch, counts)
        processed_count += len(batch)
        report_progress(processed_count)
    index_towns(session)
    optimize_index(session.connection())
    session.commit()
    return counts
