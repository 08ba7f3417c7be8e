import { analyzeRoute, getRouteTime } from "../../../dev/fixtures/analyzeRoute";
import { buildTrack, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { applyCorrections } from "./corrections";

const TRACK = buildTrack();
const BLOOD_ID = TRACK.markers[0].id;

function correctBloodMarker({ eventAtM, kind = "indicated", markerOverrides = {}, ...fields }) {
  const events = eventAtM ? [{ id: "event", kind, t: getRouteTime(eventAtM) }] : [];
  const analysis = analyzeRoute(TRACK, DEFAULT_STEPS, fields);
  return applyCorrections(analysis, { events, markerOverrides })[0];
}

test("an override changes the effective verdict and keeps the measured one", () => {
  expect(correctBloodMarker({ markerOverrides: { [BLOOD_ID]: "worked" } })).toMatchObject({
    verdict: "passed",
    effectiveVerdict: "worked",
    correction: "override",
  });
});

test("an indication beside a marker makes it worked", () => {
  expect(correctBloodMarker({ eventAtM: 55 })).toMatchObject({
    effectiveVerdict: "worked",
    correction: "indication",
  });
});

test("an indication 20 m before a marker does not count", () => {
  expect(correctBloodMarker({ eventAtM: 40 }).correction).toBeNull();
});

test("the line extends an indication's reach", () => {
  expect(correctBloodMarker({ eventAtM: 40, lineLengthM: 10 }).correction).toBe("indication");
});

test("putting the dog back on is no indication", () => {
  expect(correctBloodMarker({ eventAtM: 60, kind: "put_back" }).correction).toBeNull();
});

test("an override takes precedence over an indication", () => {
  const result = correctBloodMarker({ eventAtM: 60, markerOverrides: { [BLOOD_ID]: "passed" } });
  expect(result.effectiveVerdict).toBe("passed");
});

test("an indication in the trimmed-off part does not count", () => {
  const trim = { start: getRouteTime(0), end: getRouteTime(60) };
  expect(correctBloodMarker({ eventAtM: 150, trim }).correction).toBeNull();
});
