from tests.support.tables import dump_tables


async def fill_every_table(account, friend, client):
    dog_id, track_id = await account.create_dog(), await account.create_track()
    await account.create_walk(track_id, dog_id)
    await account.upload_photo(dog_id)
    await account.create_share_code(track_id)
    await account.apply("dog.delete", await account.create_dog())
    await account.befriend(friend)
    await client.post("/auth/request", json={"email": account.email})


async def test_no_row_of_the_user_remains_in_any_table(bob, sign_in, client, context):
    rows_before_sign_up = await dump_tables(context)
    alice = await sign_in("alice")
    await fill_every_table(alice, bob, client)
    filled_tables = await dump_tables(context)
    assert [name for name, rows in filled_tables.items() if rows == rows_before_sign_up[name]] == []

    await alice.request("DELETE", "/me")

    remaining_tables = await dump_tables(context)
    # This counter belongs to the client's network address, and names no user.
    [client_counter] = remaining_tables["rate_counters"]
    assert client_counter.startswith("(127.0.0.1,client,")
    assert remaining_tables | {"rate_counters": []} == rows_before_sign_up


async def test_every_token_is_revoked(alice, sign_in):
    second_device = await sign_in("alice")
    await alice.request("DELETE", "/me")
    assert (await second_device.request("GET", "/sync")).status_code == 401


async def test_signing_up_again_starts_empty(alice, sign_in):
    await alice.create_dog()
    await alice.request("DELETE", "/me")
    assert (await (await sign_in("alice")).pull())["dogs"] == []


async def test_other_devices_are_told_that_the_account_was_deleted(alice, sign_in):
    second_device = await sign_in("alice")
    await alice.request("DELETE", "/me")
    await sign_in("alice")
    assert (await second_device.request("GET", "/sync")).json()["code"] == "account_deleted"
