"""Sends valid and invalid requests that Schemathesis generates from openapi.json."""

import pytest
import schemathesis
from hypothesis import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.support.databases import SERVER_DIRECTORY

# The coverage phase builds arrays at their limits, which takes a minute. test_malformed_input.py
# checks those limits.
CONFIG = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
# These two take no input, and would revoke the token of the remaining examples.
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=CONFIG).exclude(
    operation_id=["signOut", "deleteAccount"]
)


@pytest.fixture
def headers(anyio_backend, alice):
    return {"Authorization": f"Bearer {alice.token}"}


@SCHEMA.parametrize()
@settings(max_examples=20)
def test_generated_request_gets_a_documented_reply_and_no_5xx(case, servers, headers):
    case.call_and_validate(
        base_url=servers[0].url,
        headers=headers,
        checks=[not_a_server_error, response_schema_conformance],
    )
