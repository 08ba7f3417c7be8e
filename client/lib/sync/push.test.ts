import { createDog, updateDog } from "@/lib/storage/dogs";
import { listChangeHeaders } from "@/lib/storage/outbox";
import { getUnsentPhoto, setDogPhoto } from "@/lib/storage/photos";
import { putDogRow } from "@/lib/storage/rows";
import { createTrack } from "@/lib/storage/tracks";
import { createWalk } from "@/lib/storage/walks";

import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { TEST_USER } from "../../../dev/storage/testDatabase";
import { createErrorResponse, FakeSyncServer } from "../../../dev/sync/fakeSyncServer";
import { openTestPhone, type TestPhone } from "../../../dev/sync/testPhone";

const dog = buildDog();
const track = buildTrack();
let server: FakeSyncServer;
let phone: TestPhone;

beforeEach(async () => {
  server = new FakeSyncServer();
  phone = await openTestPhone({ token: "token", user: TEST_USER }, { fetch: server.fetch });
  createDog(phone.database, dog);
  createTrack(phone.database, track);
});

function listUnsentKinds() {
  return listChangeHeaders(phone.database).map((change) => change.kind);
}

function failRequestsWithDog(status: number) {
  server.interceptPush = (changes) =>
    changes.some((change) => change.recordId === dog.id) ? createErrorResponse(status) : null;
}

test("applied changes leave the outbox", async () => {
  await phone.sync();
  expect(listUnsentKinds()).toEqual([]);
});

test("a batch holds at most 200 changes", async () => {
  for (let index = 0; index < 200; index++) createDog(phone.database, buildDog());
  await phone.sync();
  expect(server.batches.map((batch) => batch.length)).toEqual([200, 2]);
});

test.each([408, 429, 500, 503])(
  "status %i keeps the changes for a later attempt",
  async (status) => {
    server.interceptPush = () => createErrorResponse(status);
    const { nextAttemptAt } = await phone.runSync();
    expect(listUnsentKinds()).toHaveLength(2);
    expect(phone.status.failures).toEqual({});
    expect(nextAttemptAt).toBeGreaterThan(phone.device.getTime());
  },
);

test("the next attempt respects Retry-After", async () => {
  server.interceptPush = () => createErrorResponse(429, "Slow down", { "Retry-After": "90" });
  expect((await phone.runSync()).nextAttemptAt).toBe(phone.device.getTime() + 90_000);
});

test("a postponed change is not sent before it is due, also after a restart", async () => {
  server.interceptPush = () => createErrorResponse(503);
  await phone.runSync();
  await phone.restart();
  await phone.runSync({ dueBy: phone.device.getTime() });
  expect(server.batches).toHaveLength(1);
});

test("a repeated change keeps its id", async () => {
  server.interceptPush = () => createErrorResponse(503);
  await phone.runSync();
  await phone.runSync();
  expect(server.batches[1]).toEqual(server.batches[0]);
});

test("401 reports an expired token and fails no change", async () => {
  server.interceptPush = () => createErrorResponse(401);
  await phone.runSync();
  expect(phone.status).toMatchObject({ isTokenExpired: true, failures: {} });
  expect(listUnsentKinds()).toHaveLength(2);
});

test("a request that is refused as a whole fails only the change that caused it", async () => {
  failRequestsWithDog(422);
  await phone.sync();
  expect(listUnsentKinds()).toEqual(["dog.create"]);
  expect(Object.values(phone.status.failures)).toEqual(["Refused"]);
});

test("a change that keeps causing server errors stops holding up the others", async () => {
  failRequestsWithDog(500);
  for (let runCount = 0; runCount < 3; runCount++) await phone.runSync();
  expect(listUnsentKinds()).toEqual(["dog.create"]);
});

test("a photo stays in the outbox when a proxy answers 404", async () => {
  const fetch = async () => new Response("404 page not found", { status: 404 });
  const proxiedPhone = await openTestPhone({ token: "token", user: TEST_USER }, { fetch });
  putDogRow(proxiedPhone.database, dog);
  setDogPhoto(proxiedPhone.database, dog.id, new Uint8Array([1, 2, 3]));
  await proxiedPhone.runSync();
  expect(getUnsentPhoto(proxiedPhone.database, dog.id)).not.toBeNull();
});

describe("a refused change", () => {
  beforeEach(async () => {
    server.getRefusal = (change) => (change.kind === "dog.create" ? "Not allowed" : null);
    await phone.sync();
    server.getRefusal = () => null;
  });

  test("blocks only the changes that depend on it", async () => {
    updateDog(phone.database, dog.id, { name: "Rex" });
    createWalk(phone.database, buildWalk(track, dog));
    createTrack(phone.database, buildTrack());
    await phone.sync();
    expect(listUnsentKinds()).toEqual(["dog.create", "dog.update", "walk.create"]);
  });

  test("still shows its reason after a restart without a connection", async () => {
    phone.device.configure({ isOffline: true });
    await phone.restart();
    await phone.runSync();
    expect(Object.values(phone.status.failures)).toEqual(["Not allowed"]);
  });

  test("is sent again when the user retries", async () => {
    await phone.runSync({ includesFailed: true });
    expect(listUnsentKinds()).toEqual([]);
    expect(phone.status.failures).toEqual({});
  });
});
