from uuid import UUID


def get_practice_room(practice_id: UUID) -> str:
    return f"practice:{practice_id}"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: str) -> str:
    return f"session:{session_id}"
