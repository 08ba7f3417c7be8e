import { MS_PER_HOUR } from "@/lib/domain/time";

import { getCountdown } from "./ageing";

const TRACK = { laidStart: 0, targetAgeH: 20 };

test("counts down to the target age", () => {
  expect(getCountdown(TRACK, 15 * MS_PER_HOUR)).toEqual({
    fraction: 0.75,
    isReady: false,
    label: "Ready in 5\u00A0h",
  });
});

test("is ready at the target age", () => {
  expect(getCountdown(TRACK, 20 * MS_PER_HOUR)?.isReady).toBe(true);
});

test("has no countdown without a target age", () => {
  expect(getCountdown({ ...TRACK, targetAgeH: null }, 0)).toBeNull();
});
