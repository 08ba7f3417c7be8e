import { buildChecklist } from "./checklist";

it("counts length, corners and wound beds against their targets", () => {
  const targets = { lengthM: 600, cornerCount: 2, woundBedCount: 1 };
  const markers = [{ kind: "corner" }, { kind: "blood" }, { kind: "wound" }] as const;

  expect(buildChecklist(targets, 599.6, markers)).toEqual([
    { target: "lengthM", actual: 599.6, expected: 600, isMet: true },
    { target: "cornerCount", actual: 1, expected: 2, isMet: false },
    { target: "woundBedCount", actual: 1, expected: 1, isMet: true },
  ]);
});

it("leaves out a target of 0", () => {
  const targets = { lengthM: 600, cornerCount: 0, woundBedCount: 0 };

  expect(buildChecklist(targets, 0, [])).toMatchObject([{ target: "lengthM" }]);
});
