import { MAX_RECORDING_MS } from "@/lib/domain/limits";
import { METRES_PER_YARD } from "@/lib/format/units";

import { DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { createRoute } from "../../../dev/fixtures/routes";
import { startHeadlessWalk } from "../../../dev/recording/recorderFixture";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("voice", () => {
  it("speaks each interval once", async () => {
    const walk = await startHeadlessWalk({ voiceEveryM: 100 });

    await walk.device.followRoute(createRoute([{ to: [0, 250] }]));

    expect(walk.device.getState().spokenTexts).toEqual([
      "one hundred metres",
      "two hundred metres",
    ]);
  });

  it("speaks yards", async () => {
    const walk = await startHeadlessWalk({ voiceEveryM: 100 * METRES_PER_YARD, units: "mi" });

    await walk.device.followRoute(createRoute([{ to: [0, 95] }]));

    expect(walk.device.getState().spokenTexts).toEqual(["one hundred yards"]);
  });

  it("speaks only the newest distance after a late batch", async () => {
    const walk = await startHeadlessWalk({ voiceEveryM: 100 });

    await walk.device.deliverFixes(walk.createFixes([{ to: [0, 350] }]));

    expect(walk.device.getState().spokenTexts).toEqual(["three hundred metres"]);
  });

  it("does not repeat a distance after a restart", async () => {
    const walk = await startHeadlessWalk({ voiceEveryM: 100 });
    const fixes = walk.createFixes([{ to: [0, 150] }]);

    await walk.device.deliverFixes(fixes.slice(0, 120));
    walk.device.restart();
    await walk.device.deliverFixes(fixes.slice(120));

    expect(walk.device.getState().spokenTexts).toEqual(["one hundred metres"]);
  });

  it("keeps recording while the speech engine hangs", async () => {
    const walk = await startHeadlessWalk({ voiceEveryM: 100 });
    jest.spyOn(walk.device.services.feedback, "speak").mockReturnValue(new Promise(() => {}));
    const fixes = walk.createFixes([{ to: [0, 150] }]);

    void walk.recorder.handleFixes(fixes.slice(0, 120));
    void walk.recorder.handleFixes(fixes.slice(120));
    await walk.recorder.refresh();

    expect(await walk.listStoredFixes()).toHaveLength(fixes.length);
  });
});

describe("auto-end", () => {
  const PAST_THE_END = [...DEFAULT_STEPS, { to: [180, 120] as [number, number] }];

  it("cuts the walk 5 s after it comes within 10 m of the last marker", async () => {
    const walk = await startHeadlessWalk({ autoEnd: true });

    await walk.device.deliverFixes(walk.createFixes(PAST_THE_END));

    const { autoEnded, metrics } = (await walk.getWalk())!;
    expect(autoEnded).toBe(true);
    expect(Math.abs(metrics.durationS - 195)).toBeLessThanOrEqual(1);
  });

  it("stops location, and tells a handler whose screen is off", async () => {
    const walk = await startHeadlessWalk({ autoEnd: true });

    await walk.device.followRoute(createRoute(PAST_THE_END));

    expect(walk.device.getState()).toMatchObject({
      isBackgroundUpdating: false,
      spokenTexts: ["End of the trail"],
      vibrationCount: 1,
      shownNotifications: [{ title: "End of the trail" }],
    });
  });

  it("does not end a shortcut to the last marker", async () => {
    const walk = await startHeadlessWalk({ autoEnd: true });

    await walk.device.followRoute(createRoute([{ to: [80, 120] }, { pauseS: 30 }]));

    expect(await walk.getWalk()).toBeNull();
  });

  it("ends the walk when the fixes at the last marker arrive late", async () => {
    const walk = await startHeadlessWalk({ autoEnd: true });
    const fixes = walk.createFixes(PAST_THE_END);

    await walk.device.deliverFixes([...fixes.slice(0, 180), ...fixes.slice(220)]);
    await walk.device.deliverFixes(fixes.slice(180, 220));

    expect((await walk.getWalk())?.metrics.excursions).toBe(0);
  });

  it("leaves the result for the next start of the app", async () => {
    const walk = await startHeadlessWalk({ autoEnd: true });
    await walk.device.followRoute(createRoute(PAST_THE_END));

    walk.device.restart();
    await walk.recorder.open();

    expect(walk.recorder.store.getState().unseenWalkId).toBe(walk.walkId);
  });
});

describe("the time limit", () => {
  it("stops the walk after 6 h and keeps it", async () => {
    const walk = await startHeadlessWalk();
    const fixes = walk.createFixes();
    const lastMinute = fixes.map((fix) => ({ ...fix, t: fix.t + MAX_RECORDING_MS - 60_000 }));

    await walk.device.deliverFixes(fixes);
    await walk.device.deliverFixes(lastMinute);

    expect((await walk.getWalk())?.end).toBe(fixes[0].t + MAX_RECORDING_MS);
    expect(walk.device.getState().isBackgroundUpdating).toBe(false);
  });

  it("is not reached by one fix with a false time", async () => {
    const walk = await startHeadlessWalk();
    const [fix] = walk.createFixes();

    await walk.recorder.handleFixes([{ ...fix, t: fix.t + 2 * MAX_RECORDING_MS }]);

    expect(await walk.getWalk()).toBeNull();
  });
});
