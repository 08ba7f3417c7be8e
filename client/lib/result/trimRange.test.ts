import * as fc from "fast-check";

import { createRoute } from "../../../dev/fixtures/routes";
import { getTrimmableRange, MIN_TRIMMED_MS, moveTrimEdge } from "./trimRange";

test("no sequence of moves crosses the edges or leaves the recording", () => {
  const range = { start: 0, end: 600_000 };
  const move = fc.tuple(
    fc.constantFrom("start" as const, "end" as const),
    fc.integer({ min: -100_000, max: 700_000 }),
  );
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const trim = moves.reduce(
        (current, [edge, t]) => moveTrimEdge(current, edge, t, range),
        range,
      );
      expect(trim.start).toBeGreaterThanOrEqual(range.start);
      expect(trim.end).toBeLessThanOrEqual(range.end);
      expect(trim.end - trim.start).toBeGreaterThanOrEqual(MIN_TRIMMED_MS);
    }),
    { seed: 1 },
  );
});

test.each([
  ["empty", []],
  ["5 s", createRoute([{ pauseS: 5 }])],
])("a path that is %s cannot be trimmed", (_, path) => {
  expect(getTrimmableRange(path)).toBeNull();
});
