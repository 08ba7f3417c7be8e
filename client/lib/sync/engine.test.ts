import { createApiClient } from "@/lib/api/client";
import { type AccountDatabase, openDatabase } from "@/lib/storage/database";
import { createDog } from "@/lib/storage/dogs";

import { createSimulatedDevice, type SimulatedDevice } from "../../../dev/device/simulatedDevice";
import { buildDog } from "../../../dev/fixtures/records";
import { FakeSocket } from "../../../dev/sync/fakeSocket";
import {
  createErrorResponse,
  createPullPage,
  FakeSyncServer,
} from "../../../dev/sync/fakeSyncServer";
import { createSyncEngine, type SyncEngine } from "./engine";

const token = "secret-token";
let server: FakeSyncServer;
let sockets: FakeSocket[];
let device: SimulatedDevice;
let database: AccountDatabase;
let engine: SyncEngine;

beforeEach(async () => {
  server = new FakeSyncServer();
  sockets = [];
  device = await createSimulatedDevice({
    fetch: server.fetch,
    openWebSocket: (url) => sockets[sockets.push(new FakeSocket(url)) - 1] as unknown as WebSocket,
  });
  const { services } = device;
  const api = createApiClient(services.network, token);
  database = await openDatabase(services, "kari");
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  engine = createSyncEngine({
    services,
    userId: "kari",
    token,
    api,
    database,
    onStatusChange() {},
  });
  engine.start();
  await advanceTime(0);
});

afterEach(async () => {
  await engine.stop();
  jest.useRealTimers();
});

function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function addDog() {
  const dog = buildDog();
  createDog(database, dog);
  await advanceTime(0);
  return dog;
}

test("an edit is pushed without being asked", async () => {
  await addDog();
  expect(server.batches).toHaveLength(1);
});

test("a failed push is retried after a delay", async () => {
  server.interceptPush = () => (server.batches.length === 1 ? createErrorResponse(503) : null);
  await addDog();
  await advanceTime(900);
  expect(server.batches).toHaveLength(1);
  await advanceTime(60_000);
  expect(server.batches).toHaveLength(2);
});

test("a retry that falls due during a slow pull is not skipped by the next run", async () => {
  server.interceptPush = () => (server.batches.length === 1 ? createErrorResponse(503) : null);
  server.answerPull = () => {
    server.answerPull = () => Response.json(createPullPage());
    sockets[0].receive({ type: "sync" });
    device.advanceClock(5000);
    return Response.json(createPullPage());
  };
  await addDog();
  await advanceTime(600_000);
  expect(server.batches).toHaveLength(2);
});

test("regaining a connection pushes at once", async () => {
  device.configure({ isOffline: true });
  await addDog();
  device.configure({ isOffline: false });
  await advanceTime(0);
  expect(server.batches).toHaveLength(1);
});

test("returning to the foreground pulls", async () => {
  device.configure({ isForeground: false });
  device.configure({ isForeground: true });
  await advanceTime(0);
  expect(server.pulledCursors).toHaveLength(2);
});

test("nothing more is sent after a 401", async () => {
  server.interceptPush = () => createErrorResponse(401);
  await addDog();
  await addDog();
  await advanceTime(600_000);
  expect(server.batches).toHaveLength(1);
});

test("nothing is sent after stop", async () => {
  await engine.stop();
  await addDog();
  expect(server.batches).toEqual([]);
});

test("syncRecord rejects while the record cannot be sent", async () => {
  device.configure({ isOffline: true });
  const dog = await addDog();
  await expect(engine.syncRecord(dog.id)).rejects.toThrow("Can't reach");
});

test("the socket gets the token in its first message and not in its URL", () => {
  sockets[0].onopen?.();
  expect(sockets[0].url).toBe("ws://localhost:8000/events");
  expect(sockets[0].sentMessages).toEqual([{ token }]);
});

test("a sync event pulls", async () => {
  sockets[0].receive({ type: "sync" });
  await advanceTime(0);
  expect(server.pulledCursors).toHaveLength(2);
});

test("other events reach subscribers", () => {
  const listener = jest.fn();
  engine.events.subscribe(listener);
  sockets[0].receive({ type: "feed" });
  expect(listener).toHaveBeenCalledWith("feed");
});

test("a dropped socket reconnects", async () => {
  sockets[0].close(1006);
  await advanceTime(2000);
  expect(sockets).toHaveLength(2);
});

test("a socket whose token was refused does not reconnect", async () => {
  sockets[0].close(4401);
  await advanceTime(600_000);
  expect(sockets).toHaveLength(1);
});
