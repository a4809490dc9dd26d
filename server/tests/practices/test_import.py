import pytest
from sqlalchemy import select

from sprechzeit.practices.models import Practice

HEADER = "reference,name,kind,specialty,postal_code,town,state,lat,lng,mon,thu,fri,sun,features"
ROW = (
    'a1,Dr. Müller,doctor,Hausarzt,01067,Dresden,SN,51.05,13.74,"08:00-12:00, 15:00-18:00",,,,forms'
)
CLEAN_FILE = f"{HEADER}\n{ROW}\n"
EXCEL_FILE = (
    "\ufeffPraxisliste, Stand Januar;;;\r\n;;;\r\n"
    "Reference;Name;Kind;Specialty;Postal Code;Town;State;LAT;LNG;Mon;Thu;Fri;Sun;Features\r\n"
    ";;;;;;;;;;;;;\r\n"
    "a1; Dr. Müller ;Doctor;Hausarzt;1067;Dresden;sn;51,05;13,74;8:00–12:00, 15:00 – 18:00;;;;forms"
    "\r\n\r\n"
)


def build_file(**cells):
    """Return a file with one row, whose cells default to the required ones."""
    required = {"name": "Dr. Adler", "kind": "doctor", "town": "Köln", "state": "NW"}
    cells = required | {"lat": "50.94", "lng": "6.96"} | cells
    return ";".join(cells) + "\n" + ";".join(cells.values()) + "\n"


@pytest.fixture
def import_text(run_command, tmp_path):
    def _import_text(text, encoding="utf-8"):
        path = tmp_path / "practices.csv"
        path.write_bytes(text.encode(encoding))
        return run_command("import-practices", path)

    return _import_text


@pytest.fixture
def load_practices(session):
    statement = select(Practice).execution_options(populate_existing=True)
    return lambda: session.scalars(statement).all()


def test_imported_practice_is_in_search(import_text, search_names):
    import_text(CLEAN_FILE)

    assert search_names("allgemeinmedizin dresden") == ["Dr. Müller"]


def test_imported_practice_is_in_the_open_list(import_text, list_open_names):
    import_text(CLEAN_FILE)

    assert list_open_names(town="01067") == ["Dr. Müller"]


def test_german_excel_file_equals_the_clean_file(import_text):
    import_text(CLEAN_FILE)

    assert "updated 0, unchanged 1" in import_text(EXCEL_FILE).stdout


def test_overnight_range_continues_on_the_next_day(import_text, load_practices):
    import_text(build_file(thu="19:00-02:00", fri="09:00-17:00", sun="20:00-00:30"))

    hours = load_practices()[0].hours

    assert hours == [[[0, 30]], [], [], [[1140, 1440]], [[0, 120], [540, 1020]], [], [[1200, 1440]]]


@pytest.mark.parametrize(("column", "expected"), [("sun", True), ("sat", False)])
def test_sunday_hours_open_a_practice_on_holidays(import_text, load_practices, column, expected):
    import_text(build_file(**{column: "20:00-02:00"}))

    assert load_practices()[0].open_on_public_holidays is expected


def test_known_reference_updates_the_practice(import_text, search_names):
    import_text(build_file(reference="a1", name="Dr. Adler"))

    import_text(build_file(reference="a1", name="Dr. Busch"))

    assert search_names("dr") == ["Dr. Busch"]


def test_update_keeps_what_the_file_has_no_column_for(import_text, load_practices):
    import_text(build_file(reference="a1", phone="0221 4710 100", mon="08:00-12:00"))

    import_text(build_file(reference="a1", name="Dr. Busch"))

    [practice] = load_practices()
    assert (practice.phone, practice.hours[0]) == ("0221 4710 100", [[480, 720]])


def test_practice_with_staff_is_not_updated(
    import_text, create_practice, create_user, search_names
):
    create_user(create_practice(reference="a1", name="Dr. Adler"))

    result = import_text(build_file(reference="a1", name="Dr. Busch"))

    assert "skipped 1 with staff" in result.stdout
    assert search_names("dr") == ["Dr. Adler"]


def test_invalid_row_imports_nothing(import_text, load_practices):
    result = import_text(f"Title\n{CLEAN_FILE}\n{ROW.replace('a1', 'a2').replace('SN', 'XX')}\n")

    assert result.exit_code == 1
    assert "line 5, column state" in result.stderr
    assert load_practices() == []


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"name": ""}, "column name: a value is required"),
        ({"kind": "vet"}, "column kind: Input should be 'doctor'"),
        ({"lat": "6.96", "lng": "50.94"}, "column lat: Input should be greater than or equal to"),
        ({"lat": "50.940.123"}, "column lat: Input should be a valid number"),
        ({"lat": "nan"}, "column lat"),
        ({"postal_code": "506"}, "column postal_code: expected five digits, got '506'"),
        ({"phone": "2,21471E+11"}, "column phone: expected digits"),
        ({"mon": "morgens"}, "column mon: expected a range such as 08:00-12:00, got 'morgens'"),
        ({"mon": "08:00-25:00"}, "column mon: expected a range"),
        ({"mon": "20:00-09:00", "tue": "8-12"}, "column tue: 08:00-12:00 overlaps 00:00-09:00"),
        ({"features": "chat"}, "column features: expected requests"),
        ({"name": "Dr. Adler;Dr. Busch"}, "line 2: expected 6 cells, got 7"),
        ({"name": '"Dr. Adler'}, "line 2: invalid CSV"),
    ],
)
def test_invalid_cell_is_named(import_text, cells, expected):
    assert expected in import_text(build_file(**cells)).stderr


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("", "no header with the columns name"),
        (HEADER, "no rows below its header"),
        (CLEAN_FILE.replace(",lng,", ",lon,"), "line 1: the header has no column lng"),
        (CLEAN_FILE.replace(",thu,", ",mon,"), "the column mon twice"),
        (CLEAN_FILE + ROW, "line 3, column reference: 'a1' is already used in line 2"),
    ],
)
def test_invalid_file_is_explained(import_text, text, expected):
    assert expected in import_text(text).stderr


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_told_to_use_utf_8(import_text, encoding):
    assert '"CSV UTF-8"' in import_text(CLEAN_FILE, encoding).stderr


def test_unknown_column_is_reported(import_text):
    assert "Ignoring unknown columns: fax" in import_text(build_file(fax="0221")).stderr


def test_long_import_shows_progress(import_text, monkeypatch):
    monkeypatch.setattr("sprechzeit.practices.importer.BATCH_SIZE", 1)
    monkeypatch.setattr("sprechzeit.practices.commands.PROGRESS_INTERVAL_ROWS", 1)

    result = import_text(CLEAN_FILE + ROW.replace("a1", "a2"))

    assert "Processed 1 of 2 rows" in result.stderr
