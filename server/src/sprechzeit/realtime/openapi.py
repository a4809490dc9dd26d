from typing import Any

from pydantic.json_schema import models_json_schema

from sprechzeit.realtime.schemas import RoomAcknowledgement, RoomRequest, ServerEvents


def add_socket_schemas(openapi: dict[str, Any]) -> dict[str, Any]:
    """Add the Socket.IO payloads to the OpenAPI document, so that clients can generate types."""
    _references, document = models_json_schema(
        [
            (ServerEvents, "serialization"),
            (RoomAcknowledgement, "serialization"),
            (RoomRequest, "validation"),
        ],
        ref_template="#/components/schemas/{model}",
    )
    for name, schema in document["$defs"].items():
        openapi["components"]["schemas"].setdefault(name, schema)
    return openapi
