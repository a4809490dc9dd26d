import shutil
import sqlite3
from contextlib import closing

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select
from typer.testing import CliRunner

from dev.demo_practices import get_demo_practice_id, seed_practices
from dev.demo_reception import seed_reception
from dev.processes import build_environment
from sprechzeit import cli
from sprechzeit.auth.sessions import create_token
from sprechzeit.auth.users import find_user
from sprechzeit.backups import service
from sprechzeit.main import create_app
from sprechzeit.migrations import upgrade_database
from sprechzeit.practices.models import Practice
from sprechzeit.settings import Settings
from tests.factories import PDF_CONTENT, list_items
from tests.servers import build_headers

PRACTICE_PATH = f"/practices/{get_demo_practice_id(1)}"


@pytest.fixture(scope="module")
def demo_directory(tmp_path_factory):
    settings = Settings(data_directory=tmp_path_factory.mktemp("demo"), database_url=None)
    upgrade_database(settings)
    database = create_app(settings).state.database
    with database.create_session() as session:
        seed_practices(session)
        seed_reception(session, settings.uploads_directory)
        session.commit()
    database.engine.dispose()
    return settings.data_directory


@pytest.fixture
def source_settings(tmp_path, demo_directory):
    """A SQLite installation with data. The `settings` fixture is the empty one to restore into."""
    data_directory = shutil.copytree(demo_directory, tmp_path / "source")
    return Settings(data_directory=data_directory, database_url=None, redis_url=None)


@pytest.fixture
def source_client(source_settings):
    """Staff on the running source server. The session exists only in SQLite's write-ahead log."""
    app = create_app(source_settings)
    with app.state.database.create_session() as session:
        token = create_token(session, find_user(session, "empfang@stadtpark.example"))
        session.commit()
    with TestClient(app, headers=build_headers(token)) as client:
        yield client


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup 100% #1"


@pytest.fixture
def create_backup(source_settings, backup_directory):
    return lambda: CliRunner(env=build_environment(source_settings)).invoke(
        cli.app, ["backup", str(backup_directory)]
    )


def read_contents(client):
    form_paths = [form["fileUrl"] for form in list_items(client, f"{PRACTICE_PATH}/forms")]
    paths = [f"{PRACTICE_PATH}{suffix}" for suffix in ("", "/requests", "/bookings", "/summary")]
    paths += ["/practices?q=mueller", "/practices/open?lat=50.9&lng=6.9", *form_paths]
    return {path: client.get(path).raise_for_status().content for path in paths}


def test_restored_server_gives_the_same_responses(
    source_client, create_backup, backup_directory, run_command, client
):
    create_backup()

    run_command("restore", backup_directory)

    client.headers = source_client.headers
    assert read_contents(client) == read_contents(source_client)


def test_restored_database_continues_its_keys(
    create_backup, backup_directory, run_command, session, create_practice
):
    create_backup()
    run_command("restore", backup_directory)
    highest_key = session.scalar(select(func.max(Practice.key)))

    assert create_practice().key == highest_key + 1


def test_form_replaced_during_the_backup_keeps_a_file(
    monkeypatch, source_client, create_backup, backup_directory, run_command, client
):
    form = list_items(source_client, f"{PRACTICE_PATH}/forms")[0]
    copy_uploads = service.copy_uploads

    def replace_form_then_copy(*arguments):
        monkeypatch.setattr(service, "copy_uploads", copy_uploads)
        source_client.put(
            f"{PRACTICE_PATH}/forms/{form['id']}",
            data={"title": form["title"]},
            files={"file": ("form.pdf", PDF_CONTENT)},
        )
        return copy_uploads(*arguments)

    monkeypatch.setattr(service, "copy_uploads", replace_form_then_copy)

    create_backup()

    run_command("restore", backup_directory)
    assert client.get(form["fileUrl"]).content == PDF_CONTENT


def test_backup_completes_and_names_a_lost_upload(source_settings, create_backup):
    lost_path = next(source_settings.uploads_directory.iterdir())
    lost_path.unlink()

    result = create_backup()

    assert result.exit_code == 0
    assert lost_path.name in result.stderr


def test_backup_does_not_overwrite_an_earlier_one(create_backup):
    create_backup()

    assert "must be empty" in create_backup().stderr


def test_restore_refuses_a_database_with_data(
    create_backup, backup_directory, run_command, practice
):
    create_backup()

    assert "the database must be empty" in run_command("restore", backup_directory).stderr


def test_restore_refuses_a_directory_without_a_backup(backup_directory, run_command):
    assert "has no sprechzeit.db" in run_command("restore", backup_directory).stderr


def test_restore_refuses_another_revision(create_backup, backup_directory, run_command):
    create_backup()
    with closing(sqlite3.connect(backup_directory / "sprechzeit.db")) as connection, connection:
        connection.execute("UPDATE alembic_version SET version_num = '0001'")

    assert "the backup has revision 0001" in run_command("restore", backup_directory).stderr


def test_truncated_backup_restores_nothing(create_backup, backup_directory, run_command, client):
    create_backup()
    path = backup_directory / "sprechzeit.db"
    path.write_bytes(path.read_bytes()[: path.stat().st_size // 2])

    result = run_command("restore", backup_directory)

    assert "malformed" in result.stderr
    assert client.get(PRACTICE_PATH).status_code == 404
