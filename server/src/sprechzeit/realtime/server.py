import logging
from uuid import UUID

import socketio
from pydantic import ValidationError

from sprechzeit.auth.sessions import authenticate_token, hash_token
from sprechzeit.database import Database
from sprechzeit.error_codes import ErrorCode
from sprechzeit.realtime.managers import create_manager
from sprechzeit.realtime.rooms import get_practice_room, get_session_room, get_user_room
from sprechzeit.realtime.schemas import RoomAcknowledgement, RoomRequest, SocketAuth
from sprechzeit.settings import Settings

MAX_MESSAGE_BYTES = 16 * 1024
MAX_PRACTICE_ROOMS = 200


def build_acknowledgement(code: ErrorCode | None = None) -> dict[str, object]:
    return RoomAcknowledgement(ok=code is None, code=code).model_dump(mode="json")


class SocketHandlers:
    def __init__(self, server: socketio.AsyncServer, database: Database) -> None:
        self.server = server
        self.database = database
        self.joined_practice_ids: dict[str, set[UUID]] = {}

    async def connect_socket(self, sid: str, _environ: object, auth: object) -> None:
        try:
            token = SocketAuth.model_validate(auth or {}).token
        except ValidationError as error:
            raise socketio.exceptions.ConnectionRefusedError(ErrorCode.UNAUTHORIZED) from error
        if not token:
            return
        # A sign-out during the lookup cannot disconnect this socket yet, but closes the room.
        session_room = get_session_room(hash_token(token))
        await self.server.enter_room(sid, session_room)
        user_session = await self.database.run_read(authenticate_token, token)
        if user_session is None or session_room not in self.server.rooms(sid):
            raise socketio.exceptions.ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
        await self.server.enter_room(sid, get_user_room(user_session.user_id))

    async def remove_socket(self, sid: str, _reason: str) -> None:
        self.joined_practice_ids.pop(sid, None)

    async def join_practices(self, sid: str, payload: object = None) -> dict[str, object]:
        try:
            practice_ids = RoomRequest.model_validate(payload).practice_ids
        except ValidationError:
            return build_acknowledgement(ErrorCode.VALIDATION_FAILED)
        joined_ids = self.joined_practice_ids.setdefault(sid, set())
        if len(joined_ids.union(practice_ids)) > MAX_PRACTICE_ROOMS:
            return build_acknowledgement(ErrorCode.ROOM_LIMIT_REACHED)
        joined_ids.update(practice_ids)
        for practice_id in practice_ids:
            await self.server.enter_room(sid, get_practice_room(practice_id))
        return build_acknowledgement()

    async def leave_practices(self, sid: str, payload: object = None) -> dict[str, object]:
        try:
            practice_ids = RoomRequest.model_validate(payload).practice_ids
        except ValidationError:
            return build_acknowledgement(ErrorCode.VALIDATION_FAILED)
        self.joined_practice_ids.get(sid, set()).difference_update(practice_ids)
        for practice_id in practice_ids:
            await self.server.leave_room(sid, get_practice_room(practice_id))
        return build_acknowledgement()


def create_socket_server(settings: Settings, database: Database) -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_manager(settings.redis_url),
        # Handling a socket's events in order keeps a flood of them from piling up as tasks.
        async_handlers=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Clients authenticate with a token and never with a cookie, so no origin gains anything.
        cors_allowed_origins=[],
        # The default loggers have their own handler, which prints the message of an exception.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    handlers = SocketHandlers(server, database)
    server.on("connect", handlers.connect_socket)
    server.on("disconnect", handlers.remove_socket)
    server.on("practice:join", handlers.join_practices)
    server.on("practice:leave", handlers.leave_practices)
    return server
