import { analyzeWalk } from "@/lib/analysis/walkAnalysis";

import { buildDog, buildTrack, buildWalk, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { describeWalkGaps, getMissedStartS, hasGapOnLeg } from "./recordingFaults";

const track = buildTrack();
const walk = buildWalk(track, buildDog(), {
  steps: [{ to: [0, 40] }, { to: [0, 80], isGap: true }, ...DEFAULT_STEPS],
});
const analysis = analyzeWalk(track, walk);

test("a gap is named by its duration and its position on the trail", () => {
  expect(describeWalkGaps(analysis, "km")).toBe("40\u00A0s at 40\u00A0m");
});

test("only the leg with the gap is flagged", () => {
  expect(analysis.legs.map((leg) => hasGapOnLeg(leg, analysis))).toEqual([true, false]);
});

test("a first fix 40 m along the trail is a missed start", () => {
  const lateAnalysis = analyzeWalk(track, { ...walk, path: walk.path.slice(20) });
  expect(getMissedStartS(lateAnalysis, walk.start)).toBe(40);
});

test("a late first fix at the trail's start misses nothing", () => {
  expect(getMissedStartS(analysis, walk.start - 60_000)).toBeNull();
});
