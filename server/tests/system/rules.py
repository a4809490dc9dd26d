"""Who may call each route, with a valid call. Every route of the API needs an entry here."""

from enum import Enum, auto
from typing import NamedTuple

from sprechzeit.main import create_app
from sprechzeit.settings import Settings
from tests.factories import NEWS, PDF_CONTENT, build_booking_body


class Access(Enum):
    PUBLIC = auto()
    SIGNED_IN = auto()
    # The patient to whom the record in the path belongs.
    PATIENT = auto()
    # The staff of the practice in the path.
    STAFF = auto()


class Rule(NamedTuple):
    access: Access
    options: dict | None = None


class Route(NamedTuple):
    method: str
    path: str


ROUTES = {
    operation["operationId"]: Route(method.upper(), path)
    for path, operations in create_app(Settings()).openapi()["paths"].items()
    for method, operation in operations.items()
}

PRACTICE_ID = "00000000-0000-4000-8000-000000000001"
SLOTS = {"json": {"slots": [{"start": "2090-01-02T09:00:00Z", "minutes": 15}]}}
TIME_RANGE = {"json": {"from": "2090-01-02T09:00:00Z", "to": "2090-01-02T12:00:00Z"}}
DATES = {"from": "2090-02-01", "to": "2090-02-07"}
ABSENCE = {"json": DATES | {"reason": "illness"}}
FORM = {"data": {"title": "Title"}, "files": {"file": ("form.pdf", PDF_CONTENT)}}
REQUEST = build_booking_body(practiceId=PRACTICE_ID, type="prescription", text="Needs Ramipril")
PROFILE = {
    "version": 1,
    "name": "Praxis am Ring",
    "kind": "doctor",
    "town": "Köln",
    "state": "NW",
    "lat": 50.9,
    "lng": 6.9,
    "features": dict.fromkeys(["requests", "booking", "forms", "waitingRoom", "feedback"], True),
}

RULES = {
    "get_health": Rule(Access.PUBLIC),
    "list_specialties": Rule(Access.PUBLIC),
    "list_towns": Rule(Access.PUBLIC, {"params": {"q": "Wanne-Eickel"}}),
    "search_practices": Rule(Access.PUBLIC, {"params": {"q": "Psychiatrie"}}),
    "list_open_practices": Rule(Access.PUBLIC, {"params": {"lat": 50.937, "lng": 6.963}}),
    "get_practice": Rule(Access.PUBLIC),
    "list_news": Rule(Access.PUBLIC),
    "get_form_file": Rule(Access.PUBLIC),
    "list_slot_days": Rule(Access.PUBLIC),
    "list_free_slots": Rule(Access.PUBLIC),
    "request_code": Rule(Access.PUBLIC, {"json": {"email": "ben@example.org"}}),
    "verify_code": Rule(Access.PUBLIC, {"json": {"email": "eva@example.org", "code": "602214"}}),
    "get_me": Rule(Access.SIGNED_IN),
    "sign_out": Rule(Access.SIGNED_IN),
    "delete_account": Rule(Access.SIGNED_IN),
    "register_push_token": Rule(Access.SIGNED_IN, {"json": {"token": "push-token-value"}}),
    "unregister_push_token": Rule(Access.SIGNED_IN),
    "list_subscriptions": Rule(Access.SIGNED_IN),
    "add_subscription": Rule(Access.SIGNED_IN),
    "remove_subscription": Rule(Access.SIGNED_IN),
    "list_alerts": Rule(Access.SIGNED_IN),
    "acknowledge_alert": Rule(Access.SIGNED_IN),
    "list_my_invitations": Rule(Access.SIGNED_IN),
    "list_my_requests": Rule(Access.SIGNED_IN),
    "list_my_bookings": Rule(Access.SIGNED_IN),
    "create_request": Rule(Access.SIGNED_IN, {"json": REQUEST}),
    "book_slot": Rule(Access.SIGNED_IN, {"json": build_booking_body()}),
    "create_feedback": Rule(Access.SIGNED_IN, {"json": {"stars": 5}}),
    "get_request": Rule(Access.PATIENT),
    "update_request": Rule(Access.PATIENT, {"json": {"status": "withdrawn"}}),
    "cancel_booking": Rule(Access.PATIENT),
    "accept_invitation": Rule(Access.PATIENT),
    "decline_invitation": Rule(Access.PATIENT),
    "get_console_summary": Rule(Access.STAFF),
    "get_practice_profile": Rule(Access.STAFF),
    "update_practice": Rule(Access.STAFF, {"json": PROFILE}),
    "update_hours": Rule(
        Access.STAFF, {"json": {"version": 1, "hours": [], "openOnPublicHolidays": True}}
    ),
    "update_contacts": Rule(Access.STAFF, {"json": {"version": 1, "contacts": []}}),
    "update_waiting_status": Rule(Access.STAFF, {"json": {"level": "low"}}),
    "create_absence": Rule(Access.STAFF, ABSENCE),
    "update_absence": Rule(Access.STAFF, ABSENCE),
    "delete_absence": Rule(Access.STAFF),
    "create_news": Rule(Access.STAFF, {"json": NEWS}),
    "update_news": Rule(Access.STAFF, {"json": NEWS}),
    "delete_news": Rule(Access.STAFF),
    "list_forms": Rule(Access.STAFF),
    "create_form": Rule(Access.STAFF, FORM),
    "update_form": Rule(Access.STAFF, FORM),
    "delete_form": Rule(Access.STAFF),
    "list_practice_requests": Rule(Access.STAFF),
    "create_slots": Rule(Access.STAFF, SLOTS),
    "preview_slots": Rule(Access.STAFF, SLOTS),
    "delete_slot": Rule(Access.STAFF),
    "delete_free_slots": Rule(Access.STAFF, TIME_RANGE),
    "cancel_slots": Rule(Access.STAFF, TIME_RANGE),
    "list_schedule": Rule(Access.STAFF, {"params": {"date": "2090-01-02"}}),
    "list_schedule_days": Rule(Access.STAFF),
    "list_practice_bookings": Rule(Access.STAFF),
    "cancel_practice_bookings": Rule(Access.STAFF, {"json": DATES}),
    "list_feedback": Rule(Access.STAFF),
    "get_feedback_summary": Rule(Access.STAFF),
    "get_team": Rule(Access.STAFF),
    "invite_colleague": Rule(Access.STAFF, {"json": {"email": "ben@example.org"}}),
    "revoke_invitation": Rule(Access.STAFF),
    "remove_staff_member": Rule(Access.STAFF),
}


def list_operation_ids(*accesses):
    return [operation_id for operation_id, rule in RULES.items() if rule.access in accesses]


def call_route(client, operation_id, path_values):
    method, path = ROUTES[operation_id]
    return client.request(method, path.format(**path_values), **RULES[operation_id].options or {})
