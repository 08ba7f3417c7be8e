from tests.support.records import LAID_AT


async def test_log_names_routes_without_codes_tokens_or_coordinates(alice, bob, servers, sink):
    share_code = await alice.create_share_code(await alice.create_track())
    await bob.import_code(share_code)
    await bob.add_friend(alice)
    await alice.get_json("/weather", lat="59.91", lon="10.75", t=str(LAID_AT))

    log = servers[0].log_path.read_text()

    assert "POST /share-codes/{code}/import 200" in log
    sign_in_code = sink.list_codes(alice.email)[0].code
    secrets = [share_code, sign_in_code, alice.friend_code, alice.token, alice.email, "59.91"]
    assert [secret for secret in secrets if secret in log] == []
