from typing import Annotated
from uuid import UUID

import typer

from sprechzeit.auth.schemas import normalize_email
from sprechzeit.auth.users import get_or_create_user
from sprechzeit.command_line import exit_with_error, open_session
from sprechzeit.practices.service import lock_practice
from sprechzeit.staff.service import link_staff_member


def add_staff(
    email: str, practice_id: Annotated[UUID, typer.Option(help="As shown by list-practices")]
) -> None:
    """Link a staff account to a practice, creating the account if needed."""
    try:
        email = normalize_email(email)
    except ValueError as error:
        exit_with_error(f"EMAIL {email!r} is invalid: {error}")
    with open_session() as session:
        practice = lock_practice(session, practice_id)
        link_staff_member(session, get_or_create_user(session, email), practice_id)
        session.commit()
    typer.echo(f"{email} is staff of {practice.name}.")
