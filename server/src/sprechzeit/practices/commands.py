from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from sprechzeit.command_line import load_settings, open_session, to_printable
from sprechzeit.practices import administration
from sprechzeit.practices.csv_table import CsvTable, read_text
from sprechzeit.practices.importer import import_table, validate_table

PROGRESS_INTERVAL_ROWS = 5000


def import_practices(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Create practices from a CSV file, and update those that have no staff. All or nothing."""
    with open_session() as session:
        table = CsvTable(read_text(file))
        if table.ignored_headings:
            typer.echo(f"Ignoring unknown columns: {', '.join(table.ignored_headings)}", err=True)
        typer.echo("Checking the rows", err=True)
        row_count = validate_table(table)

        def report_progress(processed_count: int) -> None:
            if processed_count % PROGRESS_INTERVAL_ROWS == 0:
                typer.echo(f"Processed {processed_count} of {row_count} rows", err=True)

        counts = import_table(session, table, report_progress)
    typer.echo(
        f"Created {counts.created}, updated {counts.updated}, unchanged {counts.unchanged}, "
        f"skipped {counts.owned_by_staff} with staff."
    )


def list_practices(query: Annotated[str, typer.Argument()] = "") -> None:
    """Print the id, staff count, reference, name and address of the practices that match QUERY."""
    with open_session() as session:
        typer.echo("id\tstaff\treference\tname\taddress")
        for practice, staff_count in administration.find_practices(session, query):
            address = f"{practice.street}, {practice.postal_code} {practice.town}".lstrip(", ")
            cells = (practice.id, staff_count, practice.reference or "", practice.name, address)
            typer.echo("\t".join(to_printable(str(cell)) for cell in cells))


def remove_practice(practice_id: UUID) -> None:
    """Delete a practice with its news, forms, slots, bookings, requests and feedback."""
    with open_session() as session:
        removed = administration.remove_practice(session, load_settings(), practice_id)
    typer.echo(
        f"Removed {to_printable(removed.name)}. Patients were alerted about "
        f"future bookings: {removed.upcoming_booking_count}, "
        f"open requests: {removed.open_request_count}."
    )
