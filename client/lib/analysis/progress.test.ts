import { MS_PER_DAY } from "@/lib/domain/time";

import { buildDogProgress } from "./progress";
import { buildProgressSeries } from "./progressSeries";

const MID_2026 = Date.UTC(2026, 5, 1);

function buildWalks(...overrides) {
  return overrides.map((fields, index) => ({
    id: `walk-${index}`,
    start: MID_2026 + index * MS_PER_DAY,
    outcome: "found",
    heldPct: 100,
    maxDevM: 5,
    ageH: 20,
    putBackCount: 0,
    isBlind: false,
    trackName: "Ridge",
    trackType: "blood",
    trackLengthM: 600,
    ...fields,
  }));
}

function buildHeldSeries(values) {
  return buildProgressSeries(buildWalks(...values.map((heldPct) => ({ heldPct }))), "heldPct");
}

describe("breakdowns", () => {
  test("broken-off walks count against the found rate, and help against the unaided one", () => {
    const walks = buildWalks(
      {},
      { putBackCount: 2 },
      { outcome: "broken_off" },
      { outcome: "not_found" },
    );
    expect(buildDogProgress(walks).known).toMatchObject({ foundPct: 50, foundUnaidedPct: 25 });
  });

  test("an age band includes its lower bound", () => {
    const { byAge } = buildDogProgress(buildWalks({ ageH: 5.9 }, { ageH: 6 }, { ageH: 40 }));
    expect(byAge.map((band) => band.statistics.walkCount)).toEqual([1, 1, 0, 0, 1]);
  });

  test("each type has its own mean, and null without walks", () => {
    const walks = buildWalks({ heldPct: 80 }, { heldPct: 60 }, { trackType: "hoof", heldPct: 50 });
    const { byType } = buildDogProgress(walks);
    expect(byType.map((group) => group.statistics.heldPct)).toEqual([70, null, 50]);
  });

  test("seasons are calendar years, newest first", () => {
    const { bySeason } = buildDogProgress(buildWalks({ start: Date.UTC(2025, 9) }, {}, {}));
    expect(bySeason).toMatchObject([
      { year: 2026, statistics: { walkCount: 2 } },
      { year: 2025, statistics: { walkCount: 1 } },
    ]);
  });

  test("blind and known trails are averaged apart", () => {
    const { blind, known } = buildDogProgress(buildWalks({ isBlind: true, maxDevM: 30 }, {}));
    expect([blind.maxDevM, known.maxDevM]).toEqual([30, 5]);
  });

  test("the oldest and longest trail count finds only", () => {
    const lost = { ageH: 48, trackLengthM: 2000, outcome: "not_found" };
    const progress = buildDogProgress(buildWalks({ ageH: 40 }, { trackLengthM: 1000 }, lost));
    expect([progress.oldestFound.id, progress.longestFound.id]).toEqual(["walk-0", "walk-1"]);
  });
});

describe("series", () => {
  test("four walks have no trend", () => {
    expect(buildHeldSeries([10, 20, 30, 40])).toMatchObject({ trend: [], change: null });
  });

  test("the trend is the running mean from the fifth walk", () => {
    const { trend } = buildHeldSeries([10, 20, 30, 40, 50, 60]);
    expect(trend.map((point) => point.value)).toEqual([30, 35]);
  });

  test("the change compares the newest walks with as many before them", () => {
    const { change } = buildHeldSeries([0, ...Array(5).fill(60), ...Array(5).fill(90)]);
    expect(change).toEqual({ walkCount: 5, previous: 60, recent: 90 });
  });

  test("2,000 walks are grouped into 100 points", () => {
    expect(buildHeldSeries(Array(2000).fill(80)).points).toHaveLength(100);
  });
});

test("a walk with no GPS is left out of the held series", () => {
  expect(buildHeldSeries([80, null, 60])).toMatchObject({ walkCount: 2, mean: 70 });
});
