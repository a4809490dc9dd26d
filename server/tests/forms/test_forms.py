from uuid import uuid4

import pytest

from sprechzeit.forms.files import MAX_FILE_BYTES
from sprechzeit.forms.service import MAX_FORMS_PER_PRACTICE
from tests.factories import PDF_CONTENT, get_error, list_items

REVISED_CONTENT = PDF_CONTENT + b"%revised"


@pytest.fixture
def forms_url(practice):
    return f"/practices/{practice.id}/forms"


@pytest.fixture
def upload_form(staff_client, forms_url):
    def _upload_form(content=PDF_CONTENT, file_name="form.pdf", **fields):
        files = {"file": (file_name, content)}
        return staff_client.post(forms_url, data={"title": "Form"} | fields, files=files)

    return _upload_form


@pytest.fixture
def edit_form(staff_client, forms_url):
    def _edit_form(form, content=None, **fields):
        data = {"title": form["title"], "version": form["version"]} | fields
        files = {"file": ("form.pdf", content)} if content else None
        return staff_client.put(f"{forms_url}/{form['id']}", data=data, files=files)

    return _edit_form


def list_stored_contents(settings):
    return [path.read_bytes() for path in settings.uploads_directory.iterdir()]


def test_anyone_can_download_an_uploaded_form(client, create_form):
    response = client.get(create_form()["fileUrl"])

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", PDF_CONTENT)


def test_stored_name_ignores_the_uploaded_name(upload_form, settings):
    upload_form(file_name="../../uploaded.pdf")

    [path] = settings.data_directory.parent.rglob("*.pdf")
    assert path.parent == settings.uploads_directory
    assert "uploaded" not in path.name


@pytest.mark.parametrize(
    ("title", "expected_parameter"),
    [
        ('../a"b\r\nX-Header: 1', 'filename="a_b_X-Header_1.pdf"'),
        ("Überweisung", "filename*=utf-8''%C3%9Cberweisung.pdf"),
        ("???", 'filename="form.pdf"'),
    ],
)
def test_title_stays_text_in_the_download_name(client, create_form, title, expected_parameter):
    response = client.get(create_form(title)["fileUrl"])

    assert response.headers["Content-Disposition"] == f"attachment; {expected_parameter}"


@pytest.mark.parametrize("content", [b"", b"\x89PNG\r\n", b"<html>%PDF-1.4</html>"])
def test_file_that_is_not_a_pdf_is_refused(upload_form, settings, content):
    assert get_error(upload_form(content)) == (422, "file_not_pdf")
    assert list_stored_contents(settings) == []


@pytest.mark.parametrize(
    ("extra_bytes", "expected_code"),
    [(0, None), (1, "file_too_large"), (MAX_FILE_BYTES, "body_too_large")],
)
def test_file_has_at_most_ten_megabytes(upload_form, extra_bytes, expected_code):
    response = upload_form(PDF_CONTENT.ljust(MAX_FILE_BYTES + extra_bytes))

    assert response.json().get("code") == expected_code


def test_form_beyond_the_limit_leaves_no_file(upload_form, settings):
    for _ in range(MAX_FORMS_PER_PRACTICE):
        upload_form()

    assert get_error(upload_form()) == (409, "form_limit_reached")
    assert len(list_stored_contents(settings)) == MAX_FORMS_PER_PRACTICE


def test_repeated_upload_returns_the_first_result(upload_form):
    form_id = str(uuid4())

    first, second = (upload_form(id=form_id) for _ in range(2))

    assert second.json() == first.json()


def test_repeated_upload_stores_one_file(upload_form, settings):
    upload_form(id=upload_form().json()["id"])

    assert list_stored_contents(settings) == [PDF_CONTENT]


@pytest.mark.parametrize("values", [{"title": "Another title"}, {"content": REVISED_CONTENT}])
def test_same_id_with_another_upload_is_refused(upload_form, values):
    response = upload_form(id=upload_form().json()["id"], **values)

    assert get_error(response) == (409, "id_conflict")


def test_file_that_is_lost_on_disk_is_not_found(client, create_form, settings):
    form = create_form()
    (settings.uploads_directory / form["fileName"]).unlink()

    assert get_error(client.get(form["fileUrl"])) == (404, "not_found")


def test_editing_changes_title_and_description(create_form, edit_form, staff_client, forms_url):
    values = {"title": "Consent", "description": "Please sign."}

    edit_form(create_form(), **values)

    [form] = list_items(staff_client, forms_url)
    assert {name: form[name] for name in values} == values


def test_editing_without_a_file_keeps_the_file(create_form, edit_form, settings):
    edit_form(create_form(), title="Consent").raise_for_status()

    assert list_stored_contents(settings) == [PDF_CONTENT]


def test_replacing_removes_the_previous_file(create_form, edit_form, settings):
    edit_form(create_form(), REVISED_CONTENT)

    assert list_stored_contents(settings) == [REVISED_CONTENT]


def test_refused_replacement_keeps_the_previous_file(create_form, edit_form, settings):
    edit_form(create_form(), b"text")

    assert list_stored_contents(settings) == [PDF_CONTENT]


def test_edit_of_an_outdated_version_is_refused(create_form, edit_form, settings):
    form = create_form()
    edit_form(form, REVISED_CONTENT)

    response = edit_form(form, PDF_CONTENT)

    assert get_error(response) == (409, "version_conflict")
    assert list_stored_contents(settings) == [REVISED_CONTENT]


def test_deleting_removes_the_file(create_form, staff_client, settings, forms_url):
    staff_client.delete(f"{forms_url}/{create_form()['id']}")

    assert list_stored_contents(settings) == []


def test_only_staff_download_while_forms_are_off(
    session, create_form, practice, patient_client, staff_client
):
    file_url = create_form()["fileUrl"]
    practice.forms_enabled = False
    session.commit()

    assert get_error(patient_client.get(file_url)) == (409, "feature_disabled")
    assert staff_client.get(file_url).content == PDF_CONTENT
