import { MS_PER_DAY, MS_PER_MINUTE } from "@/lib/domain/time";
import { clearActiveUserId, setActiveUserId } from "@/lib/storage/activeUser";
import { listDogs } from "@/lib/storage/dogs";
import { readRecording } from "@/lib/storage/recordingQueries";
import { updateTrack } from "@/lib/storage/tracks";

import { createRoute } from "../../../dev/fixtures/routes";
import {
  createRecorderFixture,
  getSession,
  LAY_SETTINGS,
  startWalkFixture,
} from "../../../dev/recording/recorderFixture";
import { getLiveIssue } from "./liveIssue";

type WalkFixture = Awaited<ReturnType<typeof startWalkFixture>>;

async function getIssue({ device, recorder }: WalkFixture) {
  await recorder.refresh();
  return getLiveIssue(recorder.store.getState(), device.getTime());
}

afterEach(() => jest.restoreAllMocks());

describe("a walk", () => {
  it("refuses a second recording", async () => {
    const { recorder } = await startWalkFixture();

    await expect(recorder.start(LAY_SETTINGS)).rejects.toThrow("Finish the current recording");
  });

  it("remembers the dog's line length", async () => {
    const walk = await startWalkFixture({ lineLengthM: 7 });

    expect(listDogs(await walk.getDatabase())).toMatchObject([{ lineLengthM: 7 }]);
  });

  it("becomes a walk in review at Stop, and leaves no recording or updates", async () => {
    const walk = await startWalkFixture();
    await walk.device.deliverFixes(walk.createFixes());

    await Promise.all([walk.recorder.stop(), walk.recorder.stop()]);

    expect(await walk.getWalk()).toMatchObject({ state: "review", metrics: { heldPct: 100 } });
    expect(readRecording(await walk.getDatabase())).toBeNull();
    expect(walk.device.getState().isBackgroundUpdating).toBe(false);
  });

  it("keeps the handler's events, except an undone one", async () => {
    const walk = await startWalkFixture();
    await walk.device.deliverFixes(walk.createFixes());
    getSession(walk).addEvent("put_back");
    getSession(walk).addEvent("indicated");
    getSession(walk).undoEvent();

    walk.device.restart();
    await walk.recorder.open();
    await walk.recorder.stop();

    expect((await walk.getWalk())?.events).toMatchObject([{ kind: "put_back" }]);
  });

  it("records when its hidden track was shown", async () => {
    const walk = await startWalkFixture({ wasHidden: true });
    walk.device.advanceClock(MS_PER_MINUTE);

    updateTrack(await walk.getDatabase(), walk.track.id, { hidden: false });
    await walk.recorder.stop();

    const revealedAt = walk.device.getTime();
    expect(await walk.getWalk()).toMatchObject({ wasHidden: true, revealedAt });
  });
});

describe("start-up", () => {
  it("stops background updates when nothing is recording", async () => {
    const { device, recorder } = await createRecorderFixture();
    await device.services.location.startBackgroundUpdates();

    await recorder.open();

    expect(device.getState().isBackgroundUpdating).toBe(false);
  });

  it("offers an interrupted walk without stopping its updates", async () => {
    const walk = await startWalkFixture();

    walk.device.restart();
    await walk.recorder.open();

    expect(walk.recorder.store.getState().isInterrupted).toBe(true);
    expect(walk.device.getState().isBackgroundUpdating).toBe(true);
  });

  it("restarts the updates that a reboot ended on Continue", async () => {
    const walk = await startWalkFixture();
    await walk.device.services.location.stopBackgroundUpdates();
    walk.device.restart();
    await walk.recorder.open();

    await walk.recorder.resume();

    expect(walk.device.getState().isBackgroundUpdating).toBe(true);
  });

  it("ends yesterday's walk at its last fix", async () => {
    const walk = await startWalkFixture();
    await walk.device.deliverFixes(walk.createFixes());
    walk.device.restart();
    walk.device.advanceClock(MS_PER_DAY);

    await walk.recorder.open();

    expect((await walk.getWalk())?.metrics.durationS).toBe(200);
  });
});

describe("sign-out", () => {
  it("stops location and keeps the recording for the next sign-in", async () => {
    const walk = await startWalkFixture();
    await walk.device.deliverFixes(walk.createFixes());

    await walk.recorder.suspend();
    expect(walk.device.getState().isBackgroundUpdating).toBe(false);
    await walk.recorder.open();

    expect(walk.recorder.store.getState().live?.distanceM).toBeCloseTo(200, -1);
  });

  it("shows the recording to no other account", async () => {
    const { device, recorder } = await startWalkFixture();
    await recorder.suspend();
    await clearActiveUserId(device.services.keyValue);

    await setActiveUserId(device.services.keyValue, "other-user");
    await recorder.open();

    expect(recorder.store.getState().live).toBeNull();
  });
});

describe("location access during a walk", () => {
  const ROUTE = createRoute([{ to: [0, 10] }]);

  it("runs with the screen on when background access is refused", async () => {
    const walk = await startWalkFixture({}, { backgroundAccess: "denied" });

    await walk.device.followRoute(ROUTE);

    expect(await getIssue(walk)).toBe("screen_on_only");
    expect(await walk.listStoredFixes()).toHaveLength(ROUTE.length);
    expect(walk.device.getState().isKeepingAwake).toBe(true);
  });

  it("moves to background updates once they are allowed", async () => {
    const walk = await startWalkFixture({}, { backgroundAccess: "denied" });

    walk.device.configure({ backgroundAccess: "granted" });
    await walk.recorder.refresh();

    expect(walk.device.getState()).toMatchObject({
      isBackgroundUpdating: true,
      positionWatcherCount: 0,
      isKeepingAwake: false,
    });
  });

  it.each([
    { foregroundAccess: "denied" },
    { isLocationEnabled: false },
    { isPrecise: false },
  ] as const)("reports %j", async (settings) => {
    const walk = await startWalkFixture();

    walk.device.configure(settings);

    expect(await getIssue(walk)).toBe("no_access");
  });

  it("reports fixes that are too inaccurate to record", async () => {
    const walk = await startWalkFixture({}, { gpsQuality: "poor" });

    await walk.device.followRoute(ROUTE);

    expect(await getIssue(walk)).toBe("gps_inaccurate");
  });

  it("tries again after the phone refuses to start updates", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const walk = await startWalkFixture({}, { backgroundAccess: "denied" });
    const { location } = walk.device.services;
    jest.spyOn(location, "startBackgroundUpdates").mockRejectedValueOnce(new Error("refused"));
    walk.device.configure({ backgroundAccess: "granted" });

    expect(await getIssue(walk)).toBe("location_error");
    await walk.recorder.refresh();

    expect(walk.device.getState().isBackgroundUpdating).toBe(true);
  });
});
