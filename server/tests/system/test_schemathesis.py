"""Set SCHEMATHESIS_SEED and SCHEMATHESIS_EXAMPLES for a different or longer run."""

import json
import os
import subprocess
import sys
from pathlib import Path

import pytest

from tests.servers import TIMEOUT_SECONDS
from tests.system.rules import Access, list_operation_ids

SEED = os.environ.get("SCHEMATHESIS_SEED", "1")
EXAMPLE_COUNT = os.environ.get("SCHEMATHESIS_EXAMPLES", "8")
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# These would end the session that the run uses.
EXCLUDED_OPERATION_IDS = {"sign_out", "delete_account"}


# The authorization tests cover the routes that refuse each role.
@pytest.mark.parametrize(
    ("role", "accesses"),
    [
        ("anonymous", [Access.PUBLIC]),
        ("patient", [Access.SIGNED_IN, Access.PATIENT]),
        ("staff", [Access.STAFF, Access.PATIENT]),
    ],
)
def test_generated_requests_give_no_server_error_or_schema_violation(
    app, tmp_path, path_values, server_url, patient, staff, create_token, role, accesses
):
    parameters = "".join(f'"path.{name}" = "{value}"\n' for name, value in path_values.items())
    (tmp_path / "schemathesis.toml").write_text(f"[parameters]\n{parameters}")
    (tmp_path / "openapi.json").write_text(json.dumps(app.openapi()))
    command = [
        sys.executable,
        Path(sys.executable).with_name("schemathesis"),
        "run",
        "openapi.json",
        f"--url={server_url}",
        f"--request-timeout={TIMEOUT_SECONDS}",
        f"--checks={','.join(CHECKS)}",
        f"--seed={SEED}",
        f"--max-examples={EXAMPLE_COUNT}",
        "--phases=fuzzing",
        "--suppress-health-check=all",
        *(
            f"--include-operation-id={operation_id}"
            for operation_id in list_operation_ids(*accesses)
            if operation_id not in EXCLUDED_OPERATION_IDS
        ),
    ]
    if user := {"patient": patient, "staff": staff}.get(role):
        command.append(f"--header=Authorization: Bearer {create_token(user)}")

    result = subprocess.run(command, cwd=tmp_path, capture_output=True, text=True, check=False)

    assert result.returncode == 0, result.stdout + result.stderr
