import json

import pytest

from tests.support.records import (
    build_change,
    build_dog,
    build_marker,
    build_path,
    build_recording,
    build_track,
    build_walk,
    create_id,
)

JSON_HEADERS = {"Content-Type": "application/json"}
MEGABYTE = b" " * 1024 * 1024


def build_orphan_walk(**overrides):
    return build_walk(create_id(), create_id(), **overrides)


INVALID_FIELDS = [
    ("lengthM", "track.create", build_track(lengthM=float("nan"))),
    ("lengthM", "track.create", build_track(lengthM=float("inf"))),
    ("lengthM", "track.create", build_track(lengthM=49.9)),
    ("markers", "track.create", build_track(markers=[])),
    ("markers", "track.create", build_track(markers=[build_marker()] * 2)),
    ("markers", "track.create", build_track(markers=[build_marker() for _ in range(501)])),
    ("markers.0.lat", "track.create", build_track(markers=[build_marker(lat=91)])),
    ("outline.0.1", "track.create", build_track(outline=[[0, 181]])),
    ("outline", "track.create", build_track(outline=[[0, 0]] * 65)),
    ("outline", "track.create", build_track(outline=[])),
    ("path", "track.create", build_track(path=build_path(1))),
    ("path", "track.create", build_track(path=build_path() | {"acc": [5]})),
    ("path", "track.create", build_track(path=build_path() | {"alt": [5]})),
    ("path.lat", "track.create", build_track(path=build_path(25_001))),
    (
        "path.lat",
        "track.create",
        build_track(path=build_path(2) | {"lat": [89 * 10**6, 2 * 10**6]}),
    ),
    ("path.t.0", "track.create", build_track(path=build_path(2) | {"t": [10**30, 0]})),
    ("laidStart", "track.create", build_track(laidStart=10**30)),
    ("bloodMl", "track.update", {"bloodMl": 1001}),
    ("notes", "track.update", {"notes": "x" * 4001}),
    ("notes", "track.update", {"notes": "a\x00b"}),
    ("notes", "track.update", {"notes": "\ud800"}),
    ("name", "track.update", {"name": None}),
    ("name", "dog.create", build_dog(name="   ")),
    ("name", "dog.create", build_dog(name="x" * 41)),
    ("birthDate", "dog.create", build_dog(birthDate="2023-02-30")),
    ("defaultCorridorM", "user.update", {"defaultCorridorM": 51}),
    ("corridorM", "walk.create", build_orphan_walk(corridorM=4)),
    ("state", "walk.create", build_orphan_walk(state="recording")),
    ("recording.metrics.heldPct", "walk.update", {"recording": build_recording(held_pct=101)}),
]


def post_text(account, url, body):
    """Unlike httpx, `json.dumps` accepts NaN and lone surrogates."""
    return account.request("POST", url, content=json.dumps(body), headers=JSON_HEADERS)


@pytest.mark.parametrize(("field", "kind", "fields"), INVALID_FIELDS)
async def test_invalid_field_is_named(alice, field, kind, fields):
    body = {"changes": [build_change(kind, create_id(), fields)]}
    response = await post_text(alice, "/sync", body)
    assert (response.status_code, response.json()["field"]) == (422, f"changes.0.fields.{field}")


async def test_text_limit_counts_code_points(alice):
    await alice.create_dog(name="🐕" * 40)
    assert (await alice.pull())["dogs"][0]["name"] == "🐕" * 40


async def test_batch_of_201_changes_is_refused_with_its_limit(alice):
    changes = [build_change("dog.delete", create_id()) for _ in range(201)]
    response = await post_text(alice, "/sync", {"changes": changes})
    assert (response.status_code, response.json()["field"]) == (422, "changes")
    assert "200" in response.json()["message"]


@pytest.mark.parametrize("kind", ["dog.rename", "\ud800", None])
async def test_unknown_change_kind_is_refused(alice, kind):
    response = await post_text(alice, "/sync", {"changes": [build_change(kind, create_id())]})
    assert (response.status_code, response.json()["field"]) == (422, "changes.0")


@pytest.mark.parametrize(
    "content", [b"", b'{"changes": [', b"\xff\xfe\xfd", b"[" * 100_000], ids=lambda body: body[:9]
)
async def test_body_that_is_not_json_is_refused(alice, content):
    response = await alice.request("POST", "/sync", content=content, headers=JSON_HEADERS)
    assert response.status_code in (400, 422)
    assert "body" in response.json()["message"]


async def test_body_over_4_mb_is_refused_with_its_limit(alice):
    response = await alice.request("POST", "/sync", content=MEGABYTE * 4 + b" ")
    assert response.status_code == 413
    assert "4 MB" in response.json()["message"]


async def test_endless_chunked_body_is_refused(alice):
    async def generate_chunks():
        while True:
            yield MEGABYTE

    assert (await alice.request("POST", "/sync", content=generate_chunks())).status_code == 413


@pytest.mark.parametrize(
    "email", ["kari", "kari@example.com\r\nBcc: x@example.com", "a\x00@example.com", "\ud800@a.no"]
)
async def test_invalid_address_is_named(alice, email):
    response = await post_text(alice, "/auth/request", {"email": email})
    assert (response.status_code, response.json()["field"]) == (422, "email")


@pytest.mark.parametrize(
    ("method", "url", "field"),
    [
        ("GET", "/sync?since=-1", "since"),
        ("GET", "/feed?before=yesterday", "before"),
        ("GET", "/feed/7", "postId"),
        ("GET", "/weather?lat=91&lon=0&t=0", "lat"),
        ("GET", "/weather?lat=0&lon=NaN&t=0", "lon"),
        ("GET", "/weather?lat=0&lon=0&t=99999999999999999", "t"),
        ("DELETE", "/share-codes/A%00B", "code"),
    ],
)
async def test_invalid_parameter_is_named(alice, method, url, field):
    response = await alice.request(method, url)
    assert (response.status_code, response.json()["field"]) == (422, field)
