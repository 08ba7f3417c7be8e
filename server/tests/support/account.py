"""A signed-in user of the HTTP API."""

from dataclasses import dataclass
from typing import Any

import httpx

from .images import build_image
from .records import Json, build_change, build_dog, build_track, build_walk, create_id
from .smtp_sink import SmtpSink


@dataclass
class Account:
    client: httpx.AsyncClient
    token: str
    id: str
    email: str
    friend_code: str

    async def request(self, method: str, url: str, **options: Any) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return await self.client.request(method, url, headers=headers, **options)

    async def get_json(self, url: str, **params: str) -> Any:
        return (await self.request("GET", url, params=params)).raise_for_status().json()

    async def post_json(self, url: str, body: Json) -> Any:
        return (await self.request("POST", url, json=body)).raise_for_status().json()

    async def push(self, *changes: Json) -> list[str]:
        """Returns "applied" or the refusal's code for each change."""
        reply = await self.post_json("/sync", {"changes": changes})
        return [result["code"] or result["status"] for result in reply["results"]]

    async def apply(self, kind: str, record_id: str, fields: Json | None = None) -> str:
        """Pushes one change that must be applied, and returns `record_id`."""
        assert await self.push(build_change(kind, record_id, fields)) == ["applied"]
        return record_id

    async def pull(self, since: str = "0") -> Any:
        return await self.get_json("/sync", since=since)

    async def get_cursor(self) -> str:
        page = await self.pull()
        while page["hasMore"]:
            page = await self.pull(page["cursor"])
        return str(page["cursor"])

    async def list_posts(self) -> Any:
        return (await self.get_json("/feed"))["posts"]

    async def create_dog(self, **overrides: Any) -> str:
        return await self.apply("dog.create", create_id(), build_dog(**overrides))

    async def create_track(self, **overrides: Any) -> str:
        return await self.apply("track.create", create_id(), build_track(**overrides))

    async def create_walk(
        self, track_id: str | None = None, dog_id: str | None = None, **overrides: Any
    ) -> str:
        track_id = track_id or await self.create_track()
        dog_id = dog_id or await self.create_dog()
        fields = build_walk(track_id, dog_id, **overrides)
        return await self.apply("walk.create", create_id(), fields)

    async def upload_photo(self, dog_id: str, data: bytes | None = None) -> httpx.Response:
        files = {"file": ("dog.jpg", build_image() if data is None else data, "image/jpeg")}
        return await self.request("PUT", f"/dogs/{dog_id}/photo", files=files)

    async def create_share_code(self, track_id: str, *, blind: bool = False) -> str:
        reply = await self.post_json("/share-codes", {"trackId": track_id, "blind": blind})
        return str(reply["code"])

    async def import_code(self, code: str) -> httpx.Response:
        body = {"copyId": create_id()}
        return await self.request("POST", f"/share-codes/{code}/import", json=body)

    async def add_friend(self, other: "Account") -> Any:
        return await self.post_json("/friends", {"code": other.friend_code})

    async def answer_request(self, friendship_id: str, state: str) -> httpx.Response:
        return await self.request("PATCH", f"/friends/{friendship_id}", json={"state": state})

    async def befriend(self, other: "Account") -> str:
        """Returns the id of the accepted friendship."""
        friendship_id = str((await self.add_friend(other))["id"])
        (await other.answer_request(friendship_id, "accepted")).raise_for_status()
        return friendship_id


async def sign_in_by_mail(client: httpx.AsyncClient, sink: SmtpSink) -> Account:
    """Signs up with a new address."""
    email = f"{create_id()}@example.com"
    (await client.post("/auth/request", json={"email": email})).raise_for_status()
    body = {"email": email, "code": sink.list_codes(email)[0].code}
    reply = (await client.post("/auth/verify", json=body)).raise_for_status().json()
    return Account(client, reply["token"], reply["user"]["id"], email, reply["user"]["friendCode"])
