import { MS_PER_HOUR } from "@/lib/domain/time";

import { createSimulatedDevice } from "../../../dev/device/simulatedDevice";
import { updateReminders } from "./reminders";

async function setUpTrack(targetAgeH: number | null) {
  const device = await createSimulatedDevice({ state: { notificationAccess: "granted" } });
  const track = { id: "a", name: "Ridge", laidStart: device.getTime() - MS_PER_HOUR, targetAgeH };
  const listScheduled = () => device.getState().scheduledNotifications;
  return { services: device.services, track, listScheduled };
}

test("schedules a reminder for the target age", async () => {
  const { services, track, listScheduled } = await setUpTrack(20);
  await updateReminders(services, [track]);
  expect(listScheduled()).toMatchObject([{ t: track.laidStart + 20 * MS_PER_HOUR }]);
});

test.each([null, 0.5])("schedules nothing for a target age of %s h", async (targetAgeH) => {
  const { services, track, listScheduled } = await setUpTrack(targetAgeH);
  await updateReminders(services, [track]);
  expect(listScheduled()).toEqual([]);
});

test("cancels the reminder of a track that is no longer unwalked", async () => {
  const { services, track, listScheduled } = await setUpTrack(20);
  await updateReminders(services, [track]);
  await updateReminders(services, []);
  expect(listScheduled()).toEqual([]);
});

test("asks for notification access before a new reminder", async () => {
  const device = await createSimulatedDevice({ state: { notificationAccess: "undetermined" } });
  const track = { id: "a", name: "Ridge", laidStart: device.getTime(), targetAgeH: 20 };
  await updateReminders(device.services, [track]);
  expect(device.getState().notificationAccess).toBe("granted");
});
