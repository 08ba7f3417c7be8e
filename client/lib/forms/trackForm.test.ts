import * as fc from "fast-check";

import { createTrackFormSchema, toTrackFormInput, type TrackFormValues } from "./trackForm";

const VALUES: TrackFormValues = {
  name: "Beech ridge",
  type: "blood",
  bloodMl: 250,
  dogId: null,
  targetAgeH: 20,
  startNote: null,
  notes: null,
};

test("stores fluid ounces as millilitres", () => {
  const input = { ...toTrackFormInput(VALUES, "mi"), bloodMl: "8" };
  expect(createTrackFormSchema("mi").parse(input).bloodMl).toBe(237);
});

test("accepts every stored blood amount as the form shows it", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1000 }),
      fc.constantFrom("km" as const, "mi" as const),
      (bloodMl, units) => {
        const input = toTrackFormInput({ ...VALUES, bloodMl }, units);
        const parsedMl = createTrackFormSchema(units).parse(input).bloodMl;
        expect(Math.abs(parsedMl! - bloodMl)).toBeLessThanOrEqual(2);
      },
    ),
    { seed: 1 },
  );
});
