import { max, pairs } from "d3-array";

import { MS_PER_SECOND } from "@/lib/domain/time";

import { DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { createRoute } from "../../../dev/fixtures/routes";
import { createRecorderFixture, startHeadlessWalk } from "../../../dev/recording/recorderFixture";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("the location task, with no view and frozen timers", () => {
  it("acceptance 4: records five minutes with no gap over 10 s", async () => {
    const walk = await startHeadlessWalk();

    await walk.device.followRoute(createRoute(DEFAULT_STEPS, { speedMps: 2 / 3 }), 7);
    await walk.recorder.stop();

    const { path, metrics } = (await walk.getWalk())!;
    expect(metrics.durationS).toBeGreaterThanOrEqual(300);
    expect(max(pairs(path, (from, to) => to.t - from.t))).toBeLessThanOrEqual(10 * MS_PER_SECOND);
  });

  it("has stored each fix when it returns", async () => {
    const walk = await startHeadlessWalk();
    const fixes = walk.createFixes([{ to: [0, 3] }]);

    await walk.device.deliverFixes(fixes);

    expect(await walk.listStoredFixes()).toEqual(fixes);
  });

  it("stores every batch when calls overlap", async () => {
    const walk = await startHeadlessWalk();
    const fixes = walk.createFixes([{ to: [0, 20] }]);

    await Promise.all(fixes.map((fix) => walk.recorder.handleFixes([fix])));

    expect(await walk.listStoredFixes()).toEqual(fixes);
  });

  it("stores no fix that is inaccurate, stale or at (0, 0)", async () => {
    const walk = await startHeadlessWalk();
    const [first, second, third, fourth] = walk.createFixes();
    const stale = { ...first, t: first.t - MS_PER_SECOND };

    await walk.device.deliverFixes([
      stale,
      { ...second, accM: 31 },
      { ...third, lat: 0, lon: 0 },
      fourth,
    ]);

    expect(await walk.listStoredFixes()).toEqual([fourth]);
  });

  it("stops updates that arrive when nothing is recording", async () => {
    const { device } = await createRecorderFixture();
    await device.services.location.startBackgroundUpdates();

    await device.followRoute(createRoute([{ to: [0, 1] }]));

    expect(device.getState().isBackgroundUpdating).toBe(false);
  });
});

describe("a full disk", () => {
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));

  it("is announced at once, and only once", async () => {
    const walk = await startHeadlessWalk();
    walk.device.configure({ isDiskFull: true });

    await walk.device.followRoute(createRoute([{ to: [0, 20] }]));

    expect(walk.device.getState()).toMatchObject({
      spokenTexts: ["The recording can't be saved"],
      vibrationCount: 1,
      shownNotifications: [{ title: "The recording can't be saved" }],
    });
  });

  it("loses no fix once there is space again", async () => {
    const walk = await startHeadlessWalk();
    const fixes = walk.createFixes();

    walk.device.configure({ isDiskFull: true });
    await walk.device.deliverFixes(fixes.slice(0, 100));
    walk.device.configure({ isDiskFull: false });
    await walk.device.deliverFixes(fixes.slice(100));

    expect(await walk.listStoredFixes()).toEqual(fixes);
  });

  it("stops location at Stop, and saves the walk on a later try", async () => {
    const walk = await startHeadlessWalk();
    await walk.device.deliverFixes(walk.createFixes());
    walk.device.configure({ isDiskFull: true });

    await expect(walk.recorder.stop()).rejects.toThrow("free storage");
    expect(walk.device.getState().isBackgroundUpdating).toBe(false);
    walk.device.configure({ isDiskFull: false });
    await walk.recorder.refresh();

    expect((await walk.getWalk())?.metrics.heldPct).toBe(100);
  });

  it("keeps the fixes that arrive while the database cannot be opened", async () => {
    const walk = await startHeadlessWalk();
    jest.spyOn(walk.device.services.databases, "open").mockRejectedValueOnce(new Error("I/O"));
    const fixes = walk.createFixes();

    await walk.device.deliverFixes(fixes.slice(0, 100));
    await walk.device.deliverFixes(fixes.slice(100));

    expect(await walk.listStoredFixes()).toEqual(fixes);
  });
});
