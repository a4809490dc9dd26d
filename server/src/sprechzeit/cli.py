import gc
from typing import Annotated

import typer

from sprechzeit.backups.commands import create_backup, restore_backup
from sprechzeit.command_line import load_settings, report_errors, require_current_database
from sprechzeit.feedback.commands import list_feedback
from sprechzeit.main import create_app, run_server
from sprechzeit.migrations import upgrade_database
from sprechzeit.practices import commands as practice_commands
from sprechzeit.staff.commands import add_staff

app = typer.Typer(
    help="Runs and administers the Sprechzeit server. Settings are SPRECHZEIT_* variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.callback()
def freeze_loaded_objects() -> None:
    # Otherwise each full garbage collection pauses to traverse the imported libraries.
    gc.freeze()


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database."""
    settings = load_settings()
    with report_errors():
        upgrade_database(settings)
    typer.echo(f"The database {settings.resolved_database_url} is up to date.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: Annotated[int, typer.Option(min=1, max=65535)] = 8000
) -> None:
    """Serve the HTTP API and Socket.IO."""
    settings = load_settings()
    require_current_database(settings)
    run_server(create_app(settings), host, port)


app.command("add-staff")(add_staff)
app.command("list-feedback")(list_feedback)
app.command()(practice_commands.import_practices)
app.command()(practice_commands.list_practices)
app.command()(practice_commands.remove_practice)
app.command("backup")(create_backup)
app.command("restore")(restore_backup)
