from typing import Any

import socketio

SESSION_END_EVENT = "session:end"


class SessionManager(socketio.AsyncManager):
    """After sending `session:end` to a list of rooms, disconnects their sockets and closes them."""

    server: socketio.AsyncServer

    async def emit(
        self, event: str, data: object, namespace: str, room: Any = None, *args: Any, **kwargs: Any
    ) -> None:
        await super().emit(event, data, namespace, room, *args, **kwargs)
        if event == SESSION_END_EVENT:
            for sid, _engine_sid in list(self.get_participants(namespace, room)):
                await self.server.disconnect(sid, namespace, ignore_queue=True)
            for room_name in room:
                self.basic_close_room(room_name, namespace)


class RedisSessionManager(socketio.AsyncRedisManager, SessionManager):
    """On every instance, the Redis manager passes each event on to `SessionManager.emit`."""


def create_manager(redis_url: str | None) -> SessionManager:
    if redis_url is None:
        return SessionManager()
    return RedisSessionManager(redis_url, channel="sprechzeit")
