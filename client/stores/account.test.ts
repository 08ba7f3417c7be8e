import { createDog, listDogs } from "@/lib/storage/dogs";

import { createSimulatedDevice, type SimulatedDevice } from "../../dev/device/simulatedDevice";
import { buildDog } from "../../dev/fixtures/records";
import { TEST_USER } from "../../dev/storage/testDatabase";
import { FakeSocket } from "../../dev/sync/fakeSocket";
import { FakeSyncServer } from "../../dev/sync/fakeSyncServer";
import { createAccountStore } from "./account";

let device: SimulatedDevice;
let store: ReturnType<typeof createAccountStore>;
let revokedTokens: (string | null)[];

beforeEach(async () => {
  const syncServer = new FakeSyncServer();
  revokedTokens = [];
  device = await createSimulatedDevice({
    state: { isOffline: true },
    openWebSocket: (url) => new FakeSocket(url) as unknown as WebSocket,
    async fetch(input) {
      const { url, headers } = input as Request;
      if (url.includes("/sync")) return syncServer.fetch(input);
      if (url.endsWith("/auth/sign-out")) revokedTokens.push(headers.get("Authorization"));
      return new Response(null, { status: 204 });
    },
  });
  store = createAccountStore(device.services);
  await store.getState().signIn({ token: "first", user: TEST_USER });
});

afterEach(() => store.getState().dispose());

function getDatabase() {
  const { phase } = store.getState();
  if (phase.name !== "signedIn") throw new Error(`The phase is ${phase.name}`);
  return phase.session.database;
}

async function restartApp() {
  await store.getState().dispose();
  device.restart();
  store = createAccountStore(device.services);
  await store.getState().restore();
}

test("the account is restored without a connection", async () => {
  await restartApp();
  expect(store.getState().phase.name).toBe("signedIn");
});

test("unsent records are there after signing out and in again", async () => {
  createDog(getDatabase(), buildDog());
  await store.getState().signOut();
  await store.getState().signIn({ token: "second", user: TEST_USER });
  expect(listDogs(getDatabase())).toHaveLength(1);
});

test("signing out stops background location", async () => {
  device.configure({ foregroundAccess: "granted", backgroundAccess: "granted" });
  await device.services.location.startBackgroundUpdates();
  await store.getState().signOut();
  expect(device.getState().isBackgroundUpdating).toBe(false);
});

test("signing out cancels reminders", async () => {
  const { notifications } = device.services;
  await notifications.schedule({ id: "ready", title: "", body: "", t: device.getTime() + 1000 });
  await store.getState().signOut();
  expect(await notifications.listScheduledIds()).toEqual([]);
});

test("a token from an offline sign-out is revoked at the next start", async () => {
  await store.getState().signOut();
  device.configure({ isOffline: false });
  await restartApp();
  expect(revokedTokens).toEqual(["Bearer first"]);
});

test("deleting the account leaves nothing on the phone", async () => {
  createDog(getDatabase(), buildDog());
  device.configure({ isOffline: false });
  await store.getState().deleteAccount();
  expect(device.createDiskSnapshot()).toEqual({ keyValues: {}, databases: {} });
});

test("a deletion that does not reach the server erases nothing", async () => {
  createDog(getDatabase(), buildDog());
  await expect(store.getState().deleteAccount()).rejects.toThrow("Can't reach");
  expect(listDogs(getDatabase())).toHaveLength(1);
});
