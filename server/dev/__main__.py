"""The development server, with demo data: `python -m dev --port 8000`."""

import argparse
from datetime import UTC, datetime
from pathlib import Path

import time_machine
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import select

from dev import onboarding
from dev.demo_practices import seed_practices
from dev.demo_reception import seed_reception
from dev.inbox import INBOX_PATH, Inbox, create_inbox_router
from dev.processes import HOST
from sprechzeit.logs import access_logger
from sprechzeit.main import create_app, run_server
from sprechzeit.migrations import upgrade_database
from sprechzeit.practices.models import Practice
from sprechzeit.settings import Settings

DEFAULT_DATA_DIRECTORY = Path(__file__).resolve().parents[1] / ".data"
LOCAL_ORIGINS = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default=HOST)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--data-directory", type=Path, default=DEFAULT_DATA_DIRECTORY)
    parser.add_argument(
        "--start-time", type=datetime.fromisoformat, help="ISO 8601 instant the clock starts from"
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    if arguments.start_time:
        time_machine.travel(arguments.start_time.astimezone(UTC).timestamp(), tick=True).start()

    inbox = Inbox()
    # The demo data must not reach a database or mail server that the environment names.
    settings = Settings(data_directory=arguments.data_directory, database_url=None, redis_url=None)
    inbox.redirect_mail(settings)
    upgrade_database(settings)
    app = create_app(settings)
    with app.state.database.create_session() as session:
        if session.scalar(select(Practice.key).limit(1)) is None:
            seed_practices(session)
            seed_reception(session, settings.uploads_directory)
            session.commit()

    app.include_router(create_inbox_router(inbox))
    app.include_router(onboarding.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    # The preview polls the inbox, and its log lines would outnumber the printed codes.
    access_logger.addFilter(lambda record: INBOX_PATH not in record.getMessage())
    with inbox:
        run_server(app, arguments.host, arguments.port)


if __name__ == "__main__":
    main()
