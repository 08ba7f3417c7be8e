import { createSimulatedDevice } from "../../../dev/device/simulatedDevice";
import { buildDog } from "../../../dev/fixtures/records";
import { openTestDatabase } from "../../../dev/storage/testDatabase";
import { openDatabase, removeDatabase, runInTransaction } from "./database";
import { createDog, listDogs } from "./dogs";
import { listChangeHeaders } from "./outbox";

test("opening an account twice gives one connection", async () => {
  const { services } = await createSimulatedDevice();
  expect(await openDatabase(services, "kari")).toBe(await openDatabase(services, "kari"));
});

test("another account on the same phone sees none of the first one's records", async () => {
  const { services } = await createSimulatedDevice();
  createDog(await openDatabase(services, "kari"), buildDog());
  expect(listDogs(await openDatabase(services, "ola"))).toEqual([]);
});

test("records survive a restart, which migrates again", async () => {
  const device = await createSimulatedDevice();
  const dog = buildDog();
  createDog(await openDatabase(device.services, "kari"), dog);
  device.restart();
  expect(listDogs(await openDatabase(device.services, "kari"))).toEqual([dog]);
});

test("a database that failed to open can be opened later", async () => {
  const device = await createSimulatedDevice({ state: { isDiskFull: true } });
  await expect(openDatabase(device.services, "kari")).rejects.toThrow();
  device.configure({ isDiskFull: false });
  expect(listDogs(await openDatabase(device.services, "kari"))).toEqual([]);
});

test("a removed database opens empty", async () => {
  const { services } = await createSimulatedDevice();
  createDog(await openDatabase(services, "kari"), buildDog());
  await removeDatabase(services, "kari");
  expect(listDogs(await openDatabase(services, "kari"))).toEqual([]);
});

test("a failure in the caller's transaction undoes a nested write and its change", async () => {
  const database = await openTestDatabase();
  const writeThenFail = () => {
    createDog(database, buildDog());
    throw new Error("later step failed");
  };
  expect(() => runInTransaction(database, writeThenFail)).toThrow("later step failed");
  expect(listDogs(database)).toEqual([]);
  expect(listChangeHeaders(database)).toEqual([]);
});

test("listeners hear of a write only after the outermost transaction", async () => {
  const database = await openTestDatabase();
  const seenDogCounts: number[] = [];
  database.writes.subscribe(() => seenDogCounts.push(listDogs(database).length));
  runInTransaction(database, () => {
    createDog(database, buildDog());
    createDog(database, buildDog());
  });
  await Promise.resolve();
  expect(new Set(seenDogCounts)).toEqual(new Set([2]));
});
