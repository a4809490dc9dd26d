from typing import NamedTuple, Protocol

import socketio

from sprechzeit.alerts.schemas import AlertResponse
from sprechzeit.realtime.rooms import get_session_room


class AlertRecipient(NamedTuple):
    session_id: str
    push_token: str


class AlertSender(Protocol):
    async def send_alert(self, recipient: AlertRecipient, alert: AlertResponse) -> None: ...


class SocketAlertSender:
    """Reaches a connected app. A disconnected one collects its alerts from `GET /me/alerts`."""

    def __init__(self, server: socketio.AsyncServer) -> None:
        self.server = server

    async def send_alert(self, recipient: AlertRecipient, alert: AlertResponse) -> None:
        room = get_session_room(recipient.session_id)
        await self.server.emit("alert:new", alert.model_dump(mode="json"), to=room)
