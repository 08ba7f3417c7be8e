import { formatCompassPoint, formatOutcome } from "./labels";
import { formatAge, formatDuration, formatStopwatch } from "./time";
import { formatDistance, formatTemperature, formatVolume } from "./units";

function normalizeSpaces(text: string) {
  return text.replace(/\u00A0/g, " ");
}

test.each([
  [532.4, "km", "532 m"],
  [5000, "km", "5 km"],
  [457.2, "mi", "500 yd"],
  [8046.72, "mi", "5 mi"],
] as const)("formats %d m in %s as %s", (distanceM, units, expected) => {
  expect(normalizeSpaces(formatDistance(distanceM, units))).toBe(expected);
});

test("formats a temperature just below zero without a minus sign", () => {
  expect(normalizeSpaces(formatTemperature(-0.2, "km"))).toBe("0 °C");
});

test("formats temperatures in Fahrenheit for miles", () => {
  expect(normalizeSpaces(formatTemperature(10, "mi"))).toBe("50 °F");
});

test("formats blood in fluid ounces for miles", () => {
  expect(normalizeSpaces(formatVolume(237, "mi"))).toBe("8 fl oz");
});

test.each([
  [65, "1:05"],
  [3725, "1:02:05"],
])("shows %d s on the stopwatch as %s", (durationS, expected) => {
  expect(formatStopwatch(durationS)).toBe(expected);
});

test.each([
  [12, "12 s"],
  [59.7, "1 min"],
  [3590, "1 h"],
  [3900, "1 h 5 min"],
])("formats a duration of %d s as %s", (durationS, expected) => {
  expect(normalizeSpaces(formatDuration(durationS))).toBe(expected);
});

test.each([
  [0.5, "30 min"],
  [40.2, "40 h"],
  [290, "12 days"],
])("formats an age of %d h as %s", (ageH, expected) => {
  expect(normalizeSpaces(formatAge(ageH))).toBe(expected);
});

test.each([
  [0, "Found"],
  [2, "Found, put back twice"],
  [3, "Found, put back 3 times"],
])("names %d put-backs beside the outcome", (putBackCount, expected) => {
  expect(formatOutcome("found", putBackCount)).toBe(expected);
});

test.each([
  [270, "west"],
  [350, "north"],
])("names the bearing %d as %s", (bearingDeg, expected) => {
  expect(formatCompassPoint(bearingDeg)).toBe(expected);
});
