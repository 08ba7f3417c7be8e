import { describeDog } from "./dog";

const NOW = new Date(2026, 8, 12, 12).getTime();

test.each([
  ["2026-07-04", "10\u00A0weeks"],
  ["2025-03-12", "18\u00A0months"],
  ["2022-09-13", "3\u00A0years"],
  ["2022-09-12", "4\u00A0years"],
])("a dog born on %s is %s old", (birthDate, expected) => {
  expect(describeDog({ breed: "Drever", birthDate }, NOW)).toBe(`Drever · ${expected}`);
});

test("a dog without breed and birth date has no description", () => {
  expect(describeDog({ breed: null, birthDate: null }, NOW)).toBe("");
});
