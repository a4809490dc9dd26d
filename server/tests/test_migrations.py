from alembic import command

from sprechzeit.migrations import create_alembic_config


def test_models_match_the_latest_migration(settings, capsys):
    config = create_alembic_config(settings)
    config.print_stdout = print

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
