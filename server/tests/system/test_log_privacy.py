import pytest
from sqlalchemy import text

from tests.system.rules import PRACTICE_ID, REQUEST, ROUTES, RULES, Access, call_route

SUBMITTED_VALUES = [
    "@example.org",
    "@praxis.example",
    "602214",
    "push-token-value",
    "50.937",
    "6.963",
    "Psychiatrie",
    "Wanne-Eickel",
    "Ramipril",
    "Anna Weber",
    PRACTICE_ID,
]


@pytest.mark.anyio
async def test_log_holds_no_personal_data_after_all_flows(
    session,
    inbox,
    path_values,
    patient,
    staff,
    create_token,
    start_server,
    create_async_client,
    connect_socket,
):
    server = start_server()
    client = create_async_client(url=server.url)
    await client.post("/auth/code", json={"email": patient.email})
    code = inbox.mails[0].code
    sign_in = await client.post("/auth/verify", json={"email": patient.email, "code": code})
    tokens = [sign_in.json()["token"]]
    await (await connect_socket(server.url, tokens[0])).join_practices(PRACTICE_ID)

    patient_async_client = create_async_client(tokens[0], server.url)
    await patient_async_client.post("/requests", json=REQUEST | {"text": "Ramipril" * 200})
    session.execute(text("ALTER TABLE feedback RENAME TO unavailable"))
    session.commit()
    failure = await patient_async_client.post("/feedback", json={"stars": 1, "text": "Ramipril"})
    session.execute(text("ALTER TABLE unavailable RENAME TO feedback"))
    session.commit()
    for operation_id in sorted(RULES, key=lambda name: name == "delete_account"):
        tokens.append(
            create_token(staff if RULES[operation_id].access is Access.STAFF else patient)
        )
        await call_route(create_async_client(tokens[-1], server.url), operation_id, path_values)

    log = server.log_path.read_text()
    assert failure.is_server_error
    assert len(log.splitlines()) > len(ROUTES)
    assert [value for value in [*SUBMITTED_VALUES, code, *tokens] if value in log] == []
