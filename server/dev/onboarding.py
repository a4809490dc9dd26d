"""Onboards a practice for an end-to-end test, without the start-up time of the command line."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from sprechzeit.auth.users import get_or_create_user
from sprechzeit.database import DatabaseSession
from sprechzeit.practices.csv_table import CsvTable
from sprechzeit.practices.importer import import_table
from sprechzeit.practices.models import Practice
from sprechzeit.schemas import Schema
from sprechzeit.staff.service import link_staff_member

router = APIRouter(include_in_schema=False)


class Onboarding(Schema):
    csv: str
    reference: str
    staff_email: str | None = None


@router.post("/dev/practices")
def onboard_practice(body: Onboarding, session: DatabaseSession) -> UUID:
    import_table(session, CsvTable(body.csv), lambda _row_count: None)
    statement = select(Practice.id).where(Practice.reference == body.reference)
    practice_id = session.scalars(statement).one()
    if body.staff_email:
        link_staff_member(session, get_or_create_user(session, body.staff_email), practice_id)
    session.commit()
    return practice_id
