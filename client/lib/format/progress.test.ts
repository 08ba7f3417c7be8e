import { describeProgress, formatAgeBand } from "./progress";

function describeChange(previous, recent, metric = "heldPct", units = "km") {
  return describeProgress({ change: { walkCount: 5, previous, recent } }, metric, units);
}

test("a change names both means and their walk counts", () => {
  expect(describeChange(80, 90)).toEqual({
    figure: "90%",
    context: "in the last 5 walks, up from 80% in the 5 before",
  });
});

test("means that round to the same figure are no change", () => {
  expect(describeChange(89.9, 90.1).context).toContain("the same as");
});

test("a deviation follows the user's units", () => {
  expect(describeChange(20, 9.144, "maxDevM", "mi").figure).toBe("10\u00A0yd");
});

test.each([
  [0, 6, "Under 6\u00A0h"],
  [6, 12, "6–12\u00A0h"],
  [36, null, "36\u00A0h or more"],
])("the age band from %d to %s reads %s", (minAgeH, maxAgeH, expected) => {
  expect(formatAgeBand(minAgeH, maxAgeH)).toBe(expected);
});
