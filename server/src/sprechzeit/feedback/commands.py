import typer

from sprechzeit.command_line import open_session
from sprechzeit.feedback.schemas import MAX_STARS
from sprechzeit.feedback.service import select_feedback


def list_feedback() -> None:
    """Print the feedback on the app, newest first."""
    with open_session() as session:
        for feedback in session.scalars(select_feedback(None)):
            # repr() escapes line breaks and terminal control sequences.
            typer.echo(
                f"{feedback.created_at:%Y-%m-%d}\t{feedback.stars}/{MAX_STARS}\t{feedback.text!r}"
            )
