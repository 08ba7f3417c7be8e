import asyncio
import threading

import pytest

from spoorline.auth import hashing
from spoorline.auth.mailer import MailError, MailRefusedError
from spoorline.jobs import remove_expired_rows
from spoorline.models import SignInCode
from tests.support.tables import count_rows, dump_tables

EMAIL = "kari@example.com"
WRONG_CODE = "0000000"


@pytest.fixture
def request_code(client):
    return lambda email=EMAIL: client.post("/auth/request", json={"email": email})


@pytest.fixture
def receive_code(request_code, context):
    async def receive_code():
        (await request_code()).raise_for_status()
        return context.mailer.codes[-1]

    return receive_code


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def guess_wrong(verify_code):
    async def guess_wrong(guess_count):
        return [(await verify_code(WRONG_CODE)).status_code for _ in range(guess_count)]

    return guess_wrong


async def test_first_sign_in_creates_an_account_without_a_name(receive_code, verify_code, client):
    reply = (await verify_code(await receive_code())).json()

    page = await client.get("/sync", headers={"Authorization": f"Bearer {reply['token']}"})
    assert page.json()["user"] == reply["user"]
    assert (reply["user"]["email"], reply["user"]["displayName"]) == (EMAIL, None)


async def test_second_device_signs_in_to_the_same_account_at_once(receive_code, verify_code):
    first = (await verify_code(await receive_code())).json()
    second = (await verify_code(await receive_code())).json()
    assert second["user"] == first["user"]


async def test_case_and_spaces_do_not_matter(request_code, verify_code, context):
    await request_code("  Kari@Example.COM ")
    code = context.mailer.codes[0]

    response = await verify_code(f" {code[:3]} {code[3:]}\n", "KARI@example.com")
    assert response.json()["user"]["email"] == EMAIL


async def test_only_a_hash_of_the_code_is_stored(receive_code, context):
    code = await receive_code()
    [row] = (await dump_tables(context))["sign_in_codes"]
    assert "$argon2id$" in row
    assert f",{code}," not in row


async def test_hashing_runs_outside_the_event_loop_thread(monkeypatch):
    class FakeHasher:
        def hash(self, _code):
            return threading.get_ident()

    monkeypatch.setattr(hashing, "HASHER", FakeHasher())
    assert await hashing.hash_code("123456") != threading.get_ident()


async def test_wrong_code_is_refused_with_a_readable_message(receive_code, verify_code):
    await receive_code()
    response = await verify_code(WRONG_CODE)
    assert (response.status_code, response.json()["message"]) == (400, "Wrong or expired code")


async def test_code_works_only_for_its_address(receive_code, verify_code):
    assert (await verify_code(await receive_code(), "other@example.com")).status_code == 400


async def test_code_works_once_under_parallel_use(receive_code, verify_code):
    code = await receive_code()
    responses = await asyncio.gather(*[verify_code(code) for _ in range(4)])
    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_lasts_ten_minutes(
    receive_code, verify_code, advance_clock, seconds, expected_status
):
    code = await receive_code()
    advance_clock(seconds=seconds)
    assert (await verify_code(code)).status_code == expected_status


async def test_previous_code_works_after_a_resend(receive_code, verify_code, advance_clock):
    first_code = await receive_code()
    advance_clock(seconds=30)
    await receive_code()
    assert (await verify_code(first_code)).status_code == 200


async def test_resend_within_30_seconds_is_refused(request_code, advance_clock):
    await request_code()
    advance_clock(seconds=12)
    response = await request_code()
    assert (response.status_code, response.headers["Retry-After"]) == (429, "18")


async def test_eleventh_mail_in_an_hour_is_refused(request_code, advance_clock):
    statuses = []
    for _ in range(11):
        statuses.append((await request_code()).status_code)
        advance_clock(seconds=30)
    assert statuses == [204] * 10 + [429]


async def test_one_client_is_limited_across_addresses(request_code, verify_code, settings):
    for index in range(settings.sign_in_requests_per_client_per_hour):
        await verify_code(WRONG_CODE, f"user{index}@example.com")
    assert (await request_code()).status_code == 429


async def test_five_wrong_guesses_lock_out_the_right_code(receive_code, verify_code, guess_wrong):
    code = await receive_code()
    assert await guess_wrong(5) == [400] * 5
    assert (await verify_code(code)).json()["code"] == "locked"


async def test_fifth_guess_can_be_right(receive_code, verify_code, guess_wrong):
    code = await receive_code()
    await guess_wrong(4)
    assert (await verify_code(code)).status_code == 200


async def test_only_five_parallel_guesses_are_checked(receive_code, verify_code):
    await receive_code()
    responses = await asyncio.gather(*[verify_code(WRONG_CODE) for _ in range(25)])
    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 20


async def test_resend_does_not_reset_the_guess_count(receive_code, guess_wrong, advance_clock):
    await receive_code()
    await guess_wrong(3)
    advance_clock(seconds=30)
    await receive_code()
    assert await guess_wrong(3) == [400, 400, 429]


async def test_lock_lasts_15_minutes_from_the_fifth_guess(request_code, guess_wrong, advance_clock):
    await guess_wrong(4)
    advance_clock(minutes=10)
    await guess_wrong(1)

    advance_clock(minutes=14, seconds=59)
    assert (await request_code()).json()["code"] == "locked"
    advance_clock(seconds=1)
    assert (await request_code()).status_code == 204


async def test_replies_do_not_reveal_an_account(alice, request_code, verify_code):
    async def collect_replies(email):
        responses = [await request_code(email), await verify_code(WRONG_CODE, email)]
        return [(response.status_code, response.text) for response in responses]

    assert await collect_replies(alice.email) == await collect_replies("nobody@example.com")


async def test_failed_mail_can_be_retried_at_once(request_code, context):
    context.mailer.error = MailError("TimeoutError")
    assert (await request_code()).json()["code"] == "mail_failed"
    context.mailer.error = None
    assert (await request_code()).status_code == 204


async def test_refused_mails_do_not_count_towards_the_hourly_limit(request_code, context):
    context.mailer.error = MailRefusedError("SMTPConnectError")
    for _ in range(10):
        await request_code()
    context.mailer.error = None
    assert (await request_code()).status_code == 204


@pytest.mark.parametrize(("error_class", "code_count"), [(MailError, 1), (MailRefusedError, 0)])
async def test_code_stays_valid_only_if_its_mail_can_still_arrive(
    request_code, context, error_class, code_count
):
    context.mailer.error = error_class()
    await request_code()
    assert await count_rows(context, SignInCode) == code_count


async def test_expiry_job_removes_only_expired_codes(receive_code, context, advance_clock):
    await receive_code()
    advance_clock(minutes=10)
    await receive_code()
    await remove_expired_rows(context)
    assert await count_rows(context, SignInCode) == 1
