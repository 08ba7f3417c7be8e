import { isUsableFix } from "@/lib/analysis/fixFilter";

import { toFix } from "./toFix";

function buildLocation(coords = {}, timestamp = 1000) {
  const known = { accuracy: 4, altitude: 310, altitudeAccuracy: 3, heading: 0, speed: 1.2 };
  return { timestamp, coords: { latitude: 60.85, longitude: 11.62, ...known, ...coords } };
}

const bareFix = { lat: 60.85, lon: 11.62, t: 1000, accM: 4 };

test("known values are kept", () => {
  expect(toFix(buildLocation())).toEqual({ ...bareFix, alt: 310, speedMps: 1.2 });
});

test.each([
  ["iOS", { speed: -1, altitude: 12, altitudeAccuracy: -1 }],
  ["Android", { speed: 0, altitude: 0, altitudeAccuracy: 0 }],
])("the unknown speed and altitude of %s are left out", (_, coords) => {
  expect(toFix(buildLocation(coords))).toEqual(bareFix);
});

test("an altitude below sea level is kept", () => {
  expect(toFix(buildLocation({ altitude: -3 })).alt).toBe(-3);
});

test("a fractional timestamp is rounded to a millisecond", () => {
  expect(toFix(buildLocation({}, 1000.37)).t).toBe(1000);
});

test("a fix of unknown accuracy is not usable", () => {
  expect(isUsableFix(toFix(buildLocation({ accuracy: null })), 0)).toBe(false);
});
