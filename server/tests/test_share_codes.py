import asyncio

import pytest

from spoorline.jobs import remove_expired_rows
from tests.support.records import WEATHER


@pytest.fixture
async def track_id(alice):
    return await alice.create_track(layWeather=WEATHER, dogId=await alice.create_dog())


@pytest.fixture
async def code(alice, track_id):
    return await alice.create_share_code(track_id)


async def test_copy_keeps_the_laying_time_path_and_weather(alice, bob, code):
    [original] = (await alice.pull())["tracks"]
    copy = (await bob.import_code(code)).json()
    changed_fields = {name for name in original if copy[name] != original[name]}
    assert changed_fields == {"id", "copiedFromId", "originId", "dogId", "createdAt", "markers"}


async def test_copy_has_the_same_markers_under_new_ids(alice, bob, code):
    [original] = (await alice.pull())["tracks"][0]["markers"]
    [copy] = (await bob.import_code(code)).json()["markers"]
    assert {name for name in original if copy[name] != original[name]} == {"id"}


async def test_copy_of_a_copy_names_its_source_and_its_origin(bob, sign_in, track_id, code):
    first_id = (await bob.import_code(code)).json()["id"]
    carol = await sign_in("carol")
    second = (await carol.import_code(await bob.create_share_code(first_id))).json()
    assert (second["copiedFromId"], second["originId"]) == (first_id, track_id)


async def test_copy_outlives_the_account_of_its_source(alice, bob, code):
    copy = (await bob.import_code(code)).json()
    await alice.request("DELETE", "/me")
    assert (await bob.pull())["tracks"] == [copy]


async def test_code_ignores_case_and_separators(bob, code):
    assert (await bob.import_code(f"{code[:4].lower()}- {code[4:]}")).status_code == 200


async def test_parallel_imports_make_one_copy(bob, code):
    responses = await asyncio.gather(*[bob.import_code(code) for _ in range(3)])
    assert len({response.json()["id"] for response in responses}) == 1


async def test_code_can_be_imported_again_after_the_copy_is_deleted(bob, code):
    await bob.apply("track.delete", (await bob.import_code(code)).json()["id"], {"walkIds": []})
    await bob.import_code(code)
    assert len((await bob.pull())["tracks"]) == 1


async def test_blind_code_hides_the_original(alice, track_id):
    cursor = await alice.get_cursor()
    await alice.create_share_code(track_id, blind=True)
    assert (await alice.pull(cursor))["tracks"][0]["hidden"] is True


async def test_blind_copy_is_hidden_after_the_original_is_shown(alice, bob, track_id):
    code = await alice.create_share_code(track_id, blind=True)
    await alice.apply("track.update", track_id, {"hidden": False})
    assert (await bob.import_code(code)).json()["hidden"] is True


async def test_copy_of_a_hidden_track_is_hidden(alice, bob, track_id, code):
    await alice.apply("track.update", track_id, {"hidden": True})
    assert (await bob.import_code(code)).json()["hidden"] is True


async def test_sharing_again_renews_the_same_code(advance_clock, alice, bob, track_id, code):
    advance_clock(days=20)
    assert await alice.create_share_code(track_id) == code
    advance_clock(days=20)
    assert (await bob.import_code(code)).status_code == 200


@pytest.mark.parametrize(("hours", "expected_status"), [(30 * 24 - 1, 200), (30 * 24, 410)])
async def test_code_lasts_30_days(advance_clock, bob, code, hours, expected_status):
    advance_clock(hours=hours)
    assert (await bob.import_code(code)).status_code == expected_status


async def test_expired_code_answers_410_after_the_expiry_job(bob, code, context, advance_clock):
    advance_clock(days=31)
    await remove_expired_rows(context)
    assert (await bob.import_code(code)).status_code == 410


async def test_list_omits_expired_codes(alice, track_id, code, advance_clock):
    advance_clock(days=31)
    new_code = await alice.create_share_code(track_id)
    listed = await alice.get_json("/share-codes", trackId=track_id)
    assert [item["code"] for item in listed] == [new_code]


async def test_revoked_code_is_unknown(alice, bob, code):
    await alice.request("DELETE", f"/share-codes/{code}")
    assert (await bob.import_code(code)).json()["code"] == "unknown_code"


async def test_code_of_a_deleted_track_is_unknown(alice, bob, track_id, code):
    await alice.apply("track.delete", track_id, {"walkIds": []})
    assert (await bob.import_code(code)).json()["code"] == "unknown_code"
