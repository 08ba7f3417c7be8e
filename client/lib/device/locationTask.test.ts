import { readRecording } from "@/lib/storage/recordingQueries";
import { createTrack } from "@/lib/storage/tracks";

import { buildTrack } from "../../../dev/fixtures/records";
import { createRoute } from "../../../dev/fixtures/routes";
import { createRecorderFixture, WALK_SETTINGS } from "../../../dev/recording/recorderFixture";
import { createLocationTask } from "./locationTask";

function toLocation({ lat, lon, accM, speedMps, t }) {
  const coords = { latitude: lat, longitude: lon, accuracy: accM, speed: speedMps };
  return { timestamp: t, coords: { ...coords, altitude: 0, altitudeAccuracy: 0, heading: 0 } };
}

/** Starts a walk, then leaves only what the system starts for the task: no view and no timers. */
async function startHeadlessWalk() {
  const fixture = await createRecorderFixture();
  const track = buildTrack();
  createTrack(await fixture.getDatabase(), track);
  await fixture.recorder.start({ ...WALK_SETTINGS, trackId: track.id });
  fixture.device.configure({ isForeground: false });
  fixture.device.restart();
  jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] });
  return { ...fixture, runTask: createLocationTask(fixture.device.services) };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("five minutes of locations are on disk when the task returns", async () => {
  const { device, getDatabase, runTask } = await startHeadlessWalk();
  const fixes = createRoute([{ to: [0, 299] }], { start: device.getTime() + 1000 });

  for (let index = 0; index < fixes.length; index += 10) {
    const batch = fixes.slice(index, index + 10);
    device.setTime(batch.at(-1).t);
    await runTask({ data: { locations: batch.map(toLocation) }, error: null });
  }

  device.restart();
  const storedTimes = readRecording(await getDatabase()).fixes.map(({ t }) => t);
  expect(storedTimes).toEqual(fixes.map(({ t }) => t));
});

test("an error without data leaves the walk recording", async () => {
  const { device, runTask } = await startHeadlessWalk();
  jest.spyOn(console, "warn").mockImplementation(() => {});

  await runTask({ data: null, error: { code: 0, message: "kCLErrorLocationUnknown" } });

  expect(device.getState().isBackgroundUpdating).toBe(true);
});
