import pytest


@pytest.mark.parametrize("command", ["serve", "list-practices"])
def test_command_refuses_an_unmigrated_database(run_command, tmp_path, command):
    environment = {"SPRECHZEIT_DATABASE_URL": f"sqlite:///{tmp_path}/new.db"}

    result = run_command(command, env=environment)

    assert result.exit_code == 1
    assert "run `sprechzeit migrate`" in result.stderr


def test_migrating_again_keeps_the_data(run_command, practice):
    run_command("migrate")

    assert practice.name in run_command("list-practices").stdout


def test_invalid_setting_is_named(run_command):
    result = run_command("migrate", env={"SPRECHZEIT_SMTP_PORT": "smtp"})

    assert "SPRECHZEIT_SMTP_PORT" in result.stderr
