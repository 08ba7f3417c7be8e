from dataclasses import replace

import jwt
import pytest


async def test_sign_out_revokes_the_token(alice):
    await alice.request("POST", "/auth/sign-out")
    assert (await alice.request("GET", "/sync")).status_code == 401


async def test_revoked_token_is_not_reported_as_a_deleted_account(alice):
    await alice.request("POST", "/auth/sign-out")
    assert (await alice.request("GET", "/sync")).json()["code"] == "unauthorized"


async def test_sign_out_keeps_other_devices_signed_in(alice, sign_in):
    second_device = await sign_in("alice")
    await alice.request("POST", "/auth/sign-out")
    assert (await second_device.request("GET", "/sync")).status_code == 200


async def test_token_expires_after_180_days(alice, advance_clock):
    await alice.pull()
    advance_clock(days=180, seconds=1)
    assert (await alice.request("GET", "/sync")).status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("x" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_token_without_the_servers_signature_is_refused(alice, key, algorithm):
    claims = jwt.decode(alice.token, options={"verify_signature": False})
    impostor = replace(alice, token=jwt.encode(claims, key, algorithm))
    assert (await impostor.request("GET", "/sync")).status_code == 401
