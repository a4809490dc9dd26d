"""Finds the table in a practice file, as a spreadsheet saves it."""

import csv
import re
from collections.abc import Iterator
from itertools import islice
from pathlib import Path

from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import InvalidInputError

REQUIRED_COLUMNS = ("name", "kind", "town", "state", "lat", "lng")
WEEKDAY_COLUMNS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
OPTIONAL_COLUMNS = ("reference", "specialty", "phone", "email", "street", "postal_code", "features")
COLUMNS_BY_HEADING = {
    column.replace("_", ""): column
    for column in (*REQUIRED_COLUMNS, *OPTIONAL_COLUMNS, *WEEKDAY_COLUMNS)
}
LINE = re.compile(r".*\n|.+")
DELIMITERS = ",;\t"
MAX_HEADER_LINE = 30
MAX_FILE_BYTES = 200 * 1024 * 1024


class ImportFileError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_IMPORT_FILE, message)


def to_column(heading: str) -> str | None:
    return COLUMNS_BY_HEADING.get(re.sub(r"[\W_]", "", heading.lower()))


def read_text(path: Path) -> str:
    if (size := path.stat().st_size) > MAX_FILE_BYTES:
        raise ImportFileError(f"the file must be at most {MAX_FILE_BYTES} bytes, got {size}")
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise ImportFileError('the file is not UTF-8 text; save it as "CSV UTF-8"') from error


class CsvTable:
    def __init__(self, text: str) -> None:
        self.text = text
        self.header_line, self.delimiter, headings = self.find_header()
        self.columns = [to_column(heading) for heading in headings]
        self.ignored_headings = [
            heading.strip() for heading in headings if heading.strip() and not to_column(heading)
        ]

        location = f"line {self.header_line}"
        if missing := [column for column in REQUIRED_COLUMNS if column not in self.columns]:
            raise ImportFileError(f"{location}: the header has no column {', '.join(missing)}")
        for column in filter(None, self.columns):
            if self.columns.count(column) > 1:
                raise ImportFileError(f"{location}: the header has the column {column} twice")

    def find_header(self) -> tuple[int, str, list[str]]:
        """Return the line number, delimiter and cells of the first line that names two columns."""
        lines = self.text.split("\n", MAX_HEADER_LINE)[:MAX_HEADER_LINE]
        for line_number, line in enumerate(lines, start=1):
            for delimiter in DELIMITERS:
                headings = line.split(delimiter)
                if sum(to_column(heading) is not None for heading in headings) >= 2:
                    return line_number, delimiter, headings
        raise ImportFileError(
            f"no header with the columns {', '.join(REQUIRED_COLUMNS)} in the first "
            f'{MAX_HEADER_LINE} lines; save the file as "CSV UTF-8"'
        )

    def read_rows(self) -> Iterator[tuple[int, dict[str, str]]]:
        """Yield the line number and the trimmed cells of each row that is not blank."""
        # A StringIO would copy the text at four bytes a character.
        lines = islice((match[0] for match in LINE.finditer(self.text)), self.header_line, None)
        reader = csv.reader(lines, delimiter=self.delimiter, skipinitialspace=True, strict=True)
        next_line_number = self.header_line + 1
        try:
            for raw_cells in reader:
                line_number = next_line_number
                next_line_number = self.header_line + reader.line_num + 1
                cells = [cell.strip() for cell in raw_cells]
                if any(cells):
                    yield line_number, self.name_cells(line_number, cells)
        except csv.Error as error:
            raise ImportFileError(f"line {next_line_number}: invalid CSV: {error}") from error

    def name_cells(self, line_number: int, cells: list[str]) -> dict[str, str]:
        column_count = len(self.columns)
        if any(cells[column_count:]):
            raise ImportFileError(
                f"line {line_number}: expected {column_count} cells, got {len(cells)}; "
                f"put a cell that contains {self.delimiter!r} in double quotes"
            )
        cells += [""] * (column_count - len(cells))
        return {column: cell for column, cell in zip(self.columns, cells, strict=False) if column}
