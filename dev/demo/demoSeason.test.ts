import { mean } from "d3-array";

import { createDemoSeason } from "./demoSeason";

const NOW = Date.UTC(2026, 8, 12, 3);
const { dogs, tracks, walks } = createDemoSeason(NOW);

test.each(dogs)("$name holds more of the trail in the latest walks than in the first", (dog) => {
  const heldPcts = walks
    .filter((walk) => walk.dogId === dog.id)
    .map((walk) => walk.metrics.heldPct);
  expect(mean(heldPcts.slice(-8))).toBeGreaterThan(mean(heldPcts.slice(0, 8)) + 10);
});

test("every walk lies between the laying of its trail and now", () => {
  for (const walk of walks) {
    expect(walk.start).toBeGreaterThan(tracks.find(({ id }) => id === walk.trackId).laidEnd);
    expect(walk.end).toBeLessThan(NOW);
  }
});
