import { analyzeWalk } from "@/lib/analysis/walkAnalysis";

import { buildDog, buildTrack, buildWalk, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { createStray } from "../../../dev/fixtures/routes";
import { buildComparison, isSameTrail } from "./comparison";

const STRAY_STEPS = [...createStray([0, 20], [-40, 60], [0, 100]), ...DEFAULT_STEPS];

function createItem(walkFields = {}, trackFields = {}) {
  const [track, dog] = [buildTrack(trackFields), buildDog()];
  const walk = buildWalk(track, dog, walkFields);
  return { walk, track, dogName: dog.name, analysis: analyzeWalk(track, walk) };
}

function findRow(label, pair, isRevealed = false) {
  const rows = buildComparison(pair, "km", isRevealed).flatMap((section) => section.rows);
  return rows.find((row) => row.label === label);
}

test.each(["Held", "Max off", "Excursions"])(
  "ranks the walk that kept to the trail by %s",
  (label) => {
    expect(findRow(label, [createItem({ steps: STRAY_STEPS }), createItem()]).betterIndex).toBe(1);
  },
);

test("ranks neither of two equal figures", () => {
  expect(findRow("Held", [createItem(), createItem()])).toMatchObject({
    values: ["100%", "100%"],
    betterIndex: null,
  });
});

test("with different corridors, ranks only the figures that do not depend on them", () => {
  const pair = [createItem({ corridorM: 30 }), createItem({ steps: STRAY_STEPS })];
  const betterIndices = ["Held", "Excursions", "Max off"].map(
    (label) => findRow(label, pair).betterIndex,
  );
  expect(betterIndices).toEqual([null, null, 0]);
});

test("does not rank a walk down for a GPS gap", () => {
  const steps = [{ to: [0, 10] }, { to: [0, 110], isGap: true }, ...DEFAULT_STEPS];
  expect(findRow("Held", [createItem({ steps }), createItem()]).betterIndex).toBeNull();
});

test("shows no figure for a walk without fixes", () => {
  expect(findRow("Held", [createItem({ path: [] }), createItem()]).values).toEqual([
    "No GPS",
    "100%",
  ]);
});

test("counts the handler's marker corrections", () => {
  const item = createItem();
  item.walk.markerOverrides = { [item.track.markers[0].id]: "worked" };
  expect(findRow("Markers worked", [item, createItem()]).values).toEqual(["1 of 1", "0 of 1"]);
});

test("omits a hidden track's length until it is revealed", () => {
  const pair = [createItem({}, { hidden: true }), createItem()];
  expect(findRow("Length", pair, false).values[0]).toBe("Hidden");
  expect(findRow("Length", pair, true).values[0]).toMatch(/^\d+\sm$/);
});

test("treats a copy as the same trail as its original", () => {
  const original = buildTrack();
  expect(isSameTrail(original, buildTrack({ originId: original.id }))).toBe(true);
  expect(isSameTrail(original, buildTrack())).toBe(false);
});
