import pytest

from sprechzeit.forms.files import MAX_FILE_BYTES
from sprechzeit.forms.service import MAX_FORMS_PER_PRACTICE
from tests.factories import PDF_CONTENT, get_error, list_items


@pytest.fixture
def path(practice):
    return f"/practices/{practice.id}/forms"


@pytest.fixture
def upload_form(staff_client, path):
    def upload(content=PDF_CONTENT, file_name="form.pdf"):
        return staff_client.post(path, data={"title": "Form"}, files={"file": (file_name, content)})

    return upload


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


def test_editing_changes_title_and_description(create_form, staff_client, path):
    values = {"title": "Consent", "description": "Please sign."}

    staff_client.put(f"{path}/{create_form()['id']}", json=values)

    [form] = list_items(staff_client, path)
    assert {name: form[name] for name in values} == values


def test_replacing_removes_the_previous_file(create_form, staff_client, settings):
    content = PDF_CONTENT + b"%revised"

    staff_client.put(create_form()["fileUrl"], files={"file": ("form.pdf", content)})

    assert list_stored_contents(settings) == [content]


def test_refused_replacement_keeps_the_previous_file(create_form, staff_client):
    file_url = create_form()["fileUrl"]

    staff_client.put(file_url, files={"file": ("form.pdf", b"text")})

    assert staff_client.get(file_url).content == PDF_CONTENT


def test_deleting_removes_the_file(create_form, staff_client, settings, path):
    staff_client.delete(f"{path}/{create_form()['id']}")

    assert list_stored_contents(settings) == []


def test_only_staff_download_while_forms_are_off(
    session, create_form, practice, patient_client, staff_client
):
    file_url = create_form()["fileUrl"]
    practice.forms_enabled = False
    session.commit()

    assert get_error(patient_client.get(file_url)) == (409, "feature_disabled")
    assert staff_client.get(file_url).content == PDF_CONTENT
