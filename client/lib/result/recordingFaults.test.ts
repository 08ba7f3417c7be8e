import { analyzeWalk } from "@/lib/analysis/walkAnalysis";

import { buildDog, buildTrack, buildWalk, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { describeWalkGaps, getMissedEndS, getMissedStartS, hasGapOnLeg } from "./recordingFaults";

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
  expect(getMissedStartS(lateAnalysis, walk)).toBe(40);
});

test("a late first fix at the trail's start misses nothing", () => {
  expect(getMissedStartS(analysis, { ...walk, start: walk.start - 60_000 })).toBeNull();
});

test("a last fix 60 s before the stop and short of the trail's end is a missed end", () => {
  const path = walk.path.slice(0, 15);
  const shortAnalysis = analyzeWalk(track, { ...walk, path });
  expect(
    getMissedEndS(shortAnalysis, { ...walk, end: path.at(-1)!.t + 60_000 }, track.lengthM),
  ).toBe(60);
});

test("a signal that is lost at the trail's end misses nothing", () => {
  expect(getMissedEndS(analysis, { ...walk, end: walk.end + 60_000 }, track.lengthM)).toBeNull();
});
