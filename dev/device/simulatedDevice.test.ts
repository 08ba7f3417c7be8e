import { sql } from "drizzle-orm";

import { createRoute } from "../fixtures/routes";
import { ALL_ACCESS_GRANTED } from "./deviceState";
import { createSimulatedDevice } from "./simulatedDevice";

const fixes = createRoute([{ to: [0, 10] }]);

async function createLocatingDevice() {
  const runLocationTask = jest.fn(async () => {});
  const device = await createSimulatedDevice({ state: ALL_ACCESS_GRANTED, runLocationTask });
  return { device, runLocationTask };
}

test("a position watcher receives no fix with the screen off", async () => {
  const { device } = await createLocatingDevice();
  const onFix = jest.fn();
  await device.services.location.watchPosition(onFix);
  device.configure({ isForeground: false });
  await device.deliverFixes(fixes);
  expect(onFix).not.toHaveBeenCalled();
});

test("the location task receives fixes only while background updates run", async () => {
  const { device, runLocationTask } = await createLocatingDevice();
  await device.services.location.startBackgroundUpdates();
  await device.deliverFixes(fixes);
  await device.services.location.stopBackgroundUpdates();
  await device.deliverFixes(fixes);
  expect(runLocationTask.mock.calls).toEqual([[device.services, fixes]]);
});

test("the clock follows a route", async () => {
  const { device } = await createLocatingDevice();
  const start = device.getTime();
  await device.followRoute(fixes);
  expect(device.getTime() - start).toBe(fixes.length * 1000);
});

test("a restart keeps earlier writes and drops those of the killed process", async () => {
  const device = await createSimulatedDevice();
  const killedDatabase = await device.services.databases.open("test.db");
  killedDatabase.run(sql`create table numbers as select 1 as value`);
  device.restart();
  killedDatabase.run(sql`insert into numbers values (2)`);
  const database = await device.services.databases.open("test.db");
  expect(database.all(sql`select value from numbers`)).toEqual([{ value: 1 }]);
});

test("a full disk rejects database writes", async () => {
  const device = await createSimulatedDevice({ state: { isDiskFull: true } });
  const database = await device.services.databases.open("test.db");
  expect(() => database.run(sql`create table numbers (value)`)).toThrow();
});
