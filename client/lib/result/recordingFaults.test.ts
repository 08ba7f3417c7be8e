import { analyzeWalk } from "@/lib/analysis/walkAnalysis";

import { buildDog, buildTrack, buildWalk, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { describeWalkGaps, hasGapOnLeg } from "./recordingFaults";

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
