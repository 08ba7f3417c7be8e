import { MAX_RECORDING_MS } from "@/lib/domain/limits";

import { isUsableFix } from "./fixFilter";

const START = 1_000_000;
const FIX = { lat: 60, lon: 11, accM: 5, t: START };

test.each([
  ["an accuracy of exactly 30 m", { accM: 30 }],
  ["a position on the equator", { lat: 0 }],
  ["a time at the 6 h limit", { t: START + MAX_RECORDING_MS }],
])("accepts %s", (_, fields) => {
  expect(isUsableFix({ ...FIX, ...fields }, START)).toBe(true);
});

test.each([
  ["an accuracy over 30 m", { accM: 31 }],
  ["a negative accuracy", { accM: -1 }],
  ["the coordinate (0, 0)", { lat: 0, lon: 0 }],
  ["a latitude of 91°", { lat: 91 }],
  ["a NaN longitude", { lon: NaN }],
  ["a cached fix from before the start", { t: START - 1 }],
  ["a time past the 6 h limit", { t: START + MAX_RECORDING_MS + 1 }],
])("rejects %s", (_, fields) => {
  expect(isUsableFix({ ...FIX, ...fields }, START)).toBe(false);
});
