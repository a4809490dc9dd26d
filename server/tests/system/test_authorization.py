import pytest
from fastapi.routing import iter_route_contexts

from tests.system.rules import ROUTES, RULES, Access, call_route, list_operation_ids

NESTED_STAFF_OPERATION_IDS = [
    operation_id
    for operation_id in list_operation_ids(Access.STAFF)
    if ROUTES[operation_id].path.count("{") > 1
]


@pytest.fixture
def other_practice(create_practice, create_user):
    practice = create_practice()
    create_user(practice)
    return practice


@pytest.fixture
def other_staff_client(create_client, create_user, other_practice):
    return create_client(create_user(other_practice))


@pytest.fixture
def get_outcomes(path_values, create_client, create_user, other_staff_client):
    """Call a route as each non-owner and then as `owner_client`. "ok" stands for any 2xx."""

    def _get_outcomes(operation_id, owner_client, **more_clients):
        clients = {
            "anonymous": create_client(),
            "other_patient": create_client(create_user()),
            "other_staff": other_staff_client,
            **more_clients,
            "owner": owner_client,
        }
        responses = {
            name: call_route(client, operation_id, path_values) for name, client in clients.items()
        }
        return {
            name: "ok" if response.is_success else response.status_code
            for name, response in responses.items()
        }

    return _get_outcomes


def test_every_route_has_a_rule(app):
    paths_by_name = {route.name: route.path for route in iter_route_contexts(app.routes)}

    paths_without_rule = {path for name, path in paths_by_name.items() if name not in RULES}

    assert paths_without_rule == {"/openapi.json", "/socket.io"}


@pytest.mark.parametrize("operation_id", list_operation_ids(Access.PUBLIC))
def test_public_route_needs_no_token(create_client, path_values, operation_id):
    response = call_route(create_client(), operation_id, path_values)

    assert response.is_success or response.json()["code"] == "code_expired"


@pytest.mark.parametrize("operation_id", list_operation_ids(Access.SIGNED_IN))
def test_signed_in_route_serves_any_account(get_outcomes, patient_client, operation_id):
    outcomes = get_outcomes(operation_id, patient_client)

    # The first caller takes the slot and the client-generated id.
    later_outcome = 409 if operation_id in ("book_slot", "create_request") else "ok"
    assert outcomes == {
        "anonymous": 401,
        "other_patient": "ok",
        "other_staff": later_outcome,
        "owner": later_outcome,
    }


@pytest.mark.parametrize("operation_id", list_operation_ids(Access.PATIENT))
def test_record_of_a_patient_is_hidden_from_others(get_outcomes, patient_client, operation_id):
    outcomes = get_outcomes(operation_id, patient_client)

    assert outcomes == {"anonymous": 401, "other_patient": 404, "other_staff": 404, "owner": "ok"}


@pytest.mark.parametrize("operation_id", list_operation_ids(Access.STAFF))
def test_staff_route_serves_only_that_staff(
    get_outcomes, patient_client, staff_client, operation_id
):
    outcomes = get_outcomes(operation_id, staff_client, patient=patient_client)

    assert outcomes == {
        "anonymous": 401,
        "other_patient": 403,
        "other_staff": 403,
        "patient": 403,
        "owner": "ok",
    }


@pytest.mark.parametrize("operation_id", NESTED_STAFF_OPERATION_IDS)
def test_foreign_record_is_not_found_below_the_own_practice(
    path_values, other_practice, other_staff_client, operation_id
):
    path_values["practice_id"] = other_practice.id

    assert call_route(other_staff_client, operation_id, path_values).status_code == 404


def test_other_staff_read_nothing_of_a_patient(path_values, other_practice, other_staff_client):
    path_values["practice_id"] = other_practice.id

    for operation_id, route in ROUTES.items():
        if route.method == "GET":
            text = call_route(other_staff_client, operation_id, path_values).text
            assert "anna" not in text.lower(), operation_id


def test_authenticated_responses_forbid_caching(path_values, patient_client, staff_client):
    for operation_id in list_operation_ids(Access.SIGNED_IN, Access.PATIENT, Access.STAFF):
        if ROUTES[operation_id].method == "GET":
            client = staff_client if RULES[operation_id].access is Access.STAFF else patient_client
            response = call_route(client, operation_id, path_values)
            assert response.headers["Cache-Control"] == "no-store", operation_id
