import codecs
import os
import re
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from fastapi import UploadFile

from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import InvalidInputError

MAX_FILE_BYTES = 10 * 1024 * 1024
# A byte order mark and white space may precede the header within this many bytes.
PDF_HEADER_RANGE_BYTES = 1024


def validate_pdf(upload: UploadFile) -> None:
    if (upload.size or 0) > MAX_FILE_BYTES:
        raise InvalidInputError(
            ErrorCode.FILE_TOO_LARGE,
            f"file must be at most {MAX_FILE_BYTES} bytes, got {upload.size}",
            field="file",
        )
    header = upload.file.read(PDF_HEADER_RANGE_BYTES).removeprefix(codecs.BOM_UTF8).lstrip()
    upload.file.seek(0)
    if not header.startswith(b"%PDF-"):
        raise InvalidInputError(ErrorCode.FILE_NOT_PDF, "file must be a PDF", field="file")


@contextmanager
def store_pdf(uploads_directory: Path, upload: UploadFile) -> Iterator[Path]:
    """Write `upload` under a generated name, and remove the file again if the block raises."""
    validate_pdf(upload)
    path = uploads_directory / f"{uuid4()}.pdf"
    try:
        with path.open("wb") as file:
            shutil.copyfileobj(upload.file, file)
            file.flush()
            os.fsync(file.fileno())
        yield path
    except BaseException:
        path.unlink(missing_ok=True)
        raise


def get_download_name(title: str) -> str:
    """Return a file name for `title` without path separators, quotes or control characters."""
    stem = re.sub(r"[^\w-]+", "_", title).strip("_")
    return f"{stem or 'form'}.pdf"
