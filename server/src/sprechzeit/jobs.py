"""Scheduled jobs. Every instance runs them, and simultaneous runs do not interfere."""

from datetime import UTC, timedelta

import socketio
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import BackgroundTasks

from sprechzeit.alerts.outbox import delete_expired_alerts, deliver_alerts
from sprechzeit.alerts.sender import SocketAlertSender
from sprechzeit.auth.codes import delete_expired_codes
from sprechzeit.auth.sessions import delete_expired_sessions
from sprechzeit.bookings.service import delete_expired_bookings
from sprechzeit.clock import get_now
from sprechzeit.database import Database
from sprechzeit.quotas.service import delete_expired_quota_uses
from sprechzeit.realtime.events import EventPublisher
from sprechzeit.requests.service import delete_expired_requests
from sprechzeit.staff.invitations import delete_expired_invitations

ALERT_INTERVAL_SECONDS = 1
EXPIRY_INTERVAL_MINUTES = 60
FIRST_EXPIRY_DELAY = timedelta(minutes=1)


async def delete_expired_data(database: Database, socket_server: socketio.AsyncServer) -> None:
    for delete_rows in (
        delete_expired_codes,
        delete_expired_invitations,
        delete_expired_alerts,
        delete_expired_requests,
        delete_expired_bookings,
        delete_expired_quota_uses,
    ):
        await database.run_write(delete_rows)
    session_ids = await database.run_write(delete_expired_sessions)
    background_tasks = BackgroundTasks()
    EventPublisher(socket_server, background_tasks).publish_session_end(session_ids)
    await background_tasks()


def create_scheduler(database: Database, socket_server: socketio.AsyncServer) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        deliver_alerts,
        "interval",
        args=(database, SocketAlertSender(socket_server)),
        seconds=ALERT_INTERVAL_SECONDS,
    )
    scheduler.add_job(
        delete_expired_data,
        "interval",
        args=(database, socket_server),
        minutes=EXPIRY_INTERVAL_MINUTES,
        start_date=get_now() + FIRST_EXPIRY_DELAY,
    )
    return scheduler
