from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import build_error_response

# A route that takes more declares its own `max_body_size`.
MAX_BODY_BYTES = 64 * 1024
MAX_QUERY_STRING_BYTES = 8192


class RequestLimitMiddleware:
    """Refuses an oversized query string or body, in the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and len(scope["query_string"]) > MAX_QUERY_STRING_BYTES:
            cause = f"query string must be at most {MAX_QUERY_STRING_BYTES} bytes"
            await build_error_response(414, ErrorCode.QUERY_TOO_LONG, cause)(scope, receive, send)
            return

        is_refused = False

        # Starlette answers 413 in plain text, bypassing the exception handlers.
        async def send_with_json_refusal(message: Message) -> None:
            nonlocal is_refused
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_refused = True
                limit = scope.get(MAX_BODY_SIZE_SCOPE_KEY, MAX_BODY_BYTES)
                cause = f"request body must be at most {limit} bytes"
                await build_error_response(413, ErrorCode.BODY_TOO_LARGE, cause)(
                    scope, receive, send
                )
            elif not is_refused:
                await send(message)

        await self.app(scope, receive, send_with_json_refusal)
