from collections.abc import Iterable
from datetime import datetime
from typing import Annotated
from uuid import UUID

import socketio
from fastapi import BackgroundTasks, Depends, Request

from sprechzeit.bookings.schemas import BookingResponse
from sprechzeit.news.schemas import NewsItemResponse
from sprechzeit.practices.enums import WaitingLevel
from sprechzeit.realtime.managers import SESSION_END_EVENT
from sprechzeit.realtime.rooms import get_practice_room, get_session_room, get_user_room
from sprechzeit.realtime.schemas import EmptyEvent, NewsEvent, PracticeEvent, WaitingEvent
from sprechzeit.requests.schemas import RequestResponse
from sprechzeit.schemas import Schema


class EventPublisher:
    """Emits Socket.IO events after the response. A route that raises emits none."""

    def __init__(self, server: socketio.AsyncServer, background_tasks: BackgroundTasks) -> None:
        self.server = server
        self.background_tasks = background_tasks

    def publish_practice_update(self, *practice_ids: UUID) -> None:
        for practice_id in practice_ids:
            self.queue_practice_event("practice:update", PracticeEvent(practice_id=practice_id))

    def publish_slots_update(self, practice_id: UUID) -> None:
        self.queue_practice_event("slots:update", PracticeEvent(practice_id=practice_id))

    def publish_news(self, item: NewsItemResponse) -> None:
        self.queue_practice_event("news:new", NewsEvent(practice_id=item.practice_id, item=item))

    def publish_waiting_update(
        self, practice_id: UUID, level: WaitingLevel, updated_at: datetime
    ) -> None:
        payload = WaitingEvent(practice_id=practice_id, level=level, updated_at=updated_at)
        self.queue_practice_event("waiting:update", payload)

    def publish_new_request(self, request: RequestResponse, user_ids: Iterable[UUID]) -> None:
        self.queue_event("request:new", request, map(get_user_room, user_ids))

    def publish_request_status(self, request: RequestResponse, user_ids: Iterable[UUID]) -> None:
        self.queue_event("request:status", request, map(get_user_room, user_ids))

    def publish_booking_update(self, booking: BookingResponse, user_ids: Iterable[UUID]) -> None:
        self.queue_event("booking:update", booking, map(get_user_room, user_ids))

    def publish_new_feedback(self, user_ids: Iterable[UUID]) -> None:
        self.queue_event("feedback:new", EmptyEvent(), map(get_user_room, user_ids))

    def publish_account_update(self, user_ids: Iterable[UUID]) -> None:
        self.queue_event("account:update", EmptyEvent(), map(get_user_room, user_ids))

    def publish_session_end(self, session_ids: Iterable[str]) -> None:
        self.queue_event(SESSION_END_EVENT, EmptyEvent(), map(get_session_room, session_ids))

    def queue_practice_event(self, event: str, payload: PracticeEvent) -> None:
        self.queue_event(event, payload, [get_practice_room(payload.practice_id)])

    def queue_event(self, event: str, payload: Schema, rooms: Iterable[str]) -> None:
        # Without a room, python-socketio would send the event to every socket.
        if room_names := list(rooms):
            data = payload.model_dump(mode="json")
            self.background_tasks.add_task(self.server.emit, event, data, to=room_names)


async def get_event_publisher(
    request: Request, background_tasks: BackgroundTasks
) -> EventPublisher:
    return EventPublisher(request.app.state.socket_server, background_tasks)


Events = Annotated[EventPublisher, Depends(get_event_publisher)]
