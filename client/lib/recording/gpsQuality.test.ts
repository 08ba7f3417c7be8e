import { getGpsQuality } from "./gpsQuality";

it.each([
  ["waiting", null],
  ["good", { accM: 15, receivedAt: 10_000 }],
  ["poor", { accM: 16, receivedAt: 20_000 }],
  ["lost", { accM: 4, receivedAt: 9999 }],
  ["lost", { accM: -1, receivedAt: 20_000 }],
])("is %s at 20 s for the signal %j", (expected, signal) => {
  expect(getGpsQuality(signal, 20_000)).toBe(expected);
});
