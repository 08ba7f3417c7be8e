import { analyzeFixes, getRouteTime } from "../../../dev/fixtures/analyzeRoute";
import { buildTrack, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { createRoute } from "../../../dev/fixtures/routes";

const LOOP_STEPS = [{ to: [0, 80] }, { to: [80, 80] }, { to: [80, 0] }, { to: [8, 0] }];

function getSuggestedRangeS(steps, from = [0, 0], track = buildTrack()) {
  const trim = analyzeFixes(track, createRoute(steps, { from })).suggestedTrim;
  return trim && [trim.start, trim.end].map((t) => (t - getRouteTime(0)) / 1000);
}

test("a walk from start to end needs no trim", () => {
  expect(getSuggestedRangeS(DEFAULT_STEPS)).toBeNull();
});

test("the way to the start is cut", () => {
  expect(getSuggestedRangeS([{ to: [0, 0] }, ...DEFAULT_STEPS], [-100, 0])).toEqual([100, 300]);
});

test("the way back to the car is cut after the pause at the end", () => {
  const steps = [...DEFAULT_STEPS, { pauseS: 30 }, { to: [0, 0] }];
  expect(getSuggestedRangeS(steps)).toEqual([0, 230]);
});

test("a dog that lost the trail keeps its excursion", () => {
  expect(getSuggestedRangeS([{ to: [0, 250] }])).toBeNull();
});

test("the start of a loop is not taken for the arrival at its end", () => {
  const steps = [...LOOP_STEPS, { to: [8, -100] }];
  expect(getSuggestedRangeS(steps, [0, 0], buildTrack({ steps: LOOP_STEPS }))).toEqual([0, 312]);
});

test("a loop recorded from midway is not cut down to its end", () => {
  const track = buildTrack({ steps: LOOP_STEPS });
  expect(getSuggestedRangeS(LOOP_STEPS, [0, 50], track)).toBeNull();
});
