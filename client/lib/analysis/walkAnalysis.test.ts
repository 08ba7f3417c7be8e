import CheapRuler from "cheap-ruler";
import * as fc from "fast-check";

import { MS_PER_HOUR } from "@/lib/domain/time";

import {
  analyzeFixes,
  analyzeRoute,
  getRouteTime,
  recordRoute,
} from "../../../dev/fixtures/analyzeRoute";
import { buildTrack, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { createRoute, DEFAULT_ORIGIN } from "../../../dev/fixtures/routes";
import { createCoverage } from "./coverage";
import { buildTrail, getTrailPoint } from "./trail";

const TRACK = buildTrack();

describe("metrics", () => {
  test("a walk exactly on the trail holds all of it", () => {
    expect(analyzeRoute(TRACK, DEFAULT_STEPS).metrics).toMatchObject({
      heldPct: 100,
      maxDevM: 0,
      excursions: 0,
      distanceM: expect.closeTo(200, 0),
      durationS: 200,
    });
  });

  test("a walk that stops after 85 m also holds the corridor's 15 m ahead", () => {
    expect(analyzeRoute(TRACK, [{ to: [0, 85] }]).metrics.heldPct).toBe(50);
  });

  test("a gap of 70 m leaves its middle 40 m unheld", () => {
    const steps = [{ to: [0, 20] }, { to: [0, 90], isGap: true }, ...DEFAULT_STEPS];
    expect(analyzeRoute(TRACK, steps).metrics).toMatchObject({ heldPct: 80, excursions: 0 });
  });

  test("a deviation at latitude 70° is in true metres", () => {
    const origin = { lat: 70, lon: 25 };
    const track = buildTrack({ path: recordRoute([{ to: [0, 100] }], { origin }) });
    const fixes = createRoute([{ to: [10, 100] }], { origin, from: [10, 0] });
    expect(analyzeFixes(track, fixes).metrics.maxDevM).toBeCloseTo(10, 0);
  });

  test("the age runs from the start of laying", () => {
    const track = buildTrack({ laidStart: getRouteTime(0) - 20 * MS_PER_HOUR });
    expect(analyzeRoute(track, DEFAULT_STEPS).metrics.ageH).toBe(20);
  });

  test("the age runs from relaidAt when the trail was laid again", () => {
    const relaidAt = getRouteTime(0) - 4.5 * MS_PER_HOUR;
    expect(analyzeRoute(TRACK, DEFAULT_STEPS, { relaidAt }).metrics.ageH).toBe(4.5);
  });

  test("only the trimmed part is scored", () => {
    const trim = { start: getRouteTime(0), end: getRouteTime(200) };
    const { metrics } = analyzeRoute(TRACK, [...DEFAULT_STEPS, { to: [300, 120] }], { trim });
    expect(metrics).toEqual(analyzeRoute(TRACK, DEFAULT_STEPS).metrics);
  });
});

describe("degenerate paths", () => {
  test("a walk without a usable fix scores zero and reaches no marker", () => {
    const { metrics, markers } = analyzeFixes(TRACK, []);
    expect(metrics).toMatchObject({ heldPct: 0, maxDevM: 0, distanceM: 0, workedMarkerIds: [] });
    expect(markers.map(({ evidence }) => evidence.kind)).toEqual(Array(3).fill("not_reached"));
  });

  test("a one-point walk holds the trail around that point", () => {
    const { metrics } = analyzeFixes(TRACK, createRoute([], { from: [0, 60] }));
    expect(metrics).toMatchObject({ heldPct: 15, distanceM: 0 });
  });

  test("the deviation from a one-point trail is the distance to that point", () => {
    const { metrics } = analyzeRoute(buildTrack({ steps: [] }), [{ to: [30, 40] }]);
    expect(metrics.maxDevM).toBeCloseTo(50, 0);
  });

  test("an untimed route of three vertices is a trail without gaps", () => {
    const path = [0, 60, 100].map((pointIndex, t) => ({ ...TRACK.path[pointIndex], t }));
    const { metrics, trailGaps } = analyzeRoute(buildTrack({ path }), DEFAULT_STEPS);
    expect(metrics).toMatchObject({ heldPct: 100, maxDevM: expect.closeTo(0, 0) });
    expect(trailGaps).toEqual([]);
  });
});

describe("against brute force", () => {
  const ruler = new CheapRuler(DEFAULT_ORIGIN.lat, "meters");
  const coordinateM = fc.integer({ min: -120, max: 120 });
  const route = fc.array(fc.record({ to: fc.tuple(coordinateM, coordinateM) }), {
    minLength: 1,
    maxLength: 4,
  });
  const options = { seed: 1, numRuns: 30 };

  test("each deviation is the shortest distance to the trail", () => {
    fc.assert(
      fc.property(route, route, (trailSteps, walkSteps) => {
        const track = buildTrack({ path: recordRoute(trailSteps, { noiseM: 2 }) });
        const line = buildTrail(track.path).vertices.map(({ lat, lon }) => [lon, lat]);
        const errorsM = analyzeRoute(track, walkSteps).samples.map(({ lat, lon, driftM }) => {
          const expectedM = ruler.distance([lon, lat], ruler.pointOnLine(line, [lon, lat]).point);
          return Math.abs(Math.abs(driftM) - expectedM);
        });
        expect(Math.max(...errorsM)).toBeLessThan(0.05);
      }),
      options,
    );
  });

  test("a metre of trail is held when a walk point is within the corridor", () => {
    const corridor = fc.integer({ min: 5, max: 50 });
    fc.assert(
      fc.property(route, route, corridor, (trailSteps, walkSteps, corridorM) => {
        const trail = buildTrail(recordRoute([{ to: [0, 50] }, ...trailSteps]));
        const points = recordRoute(walkSteps).map(trail.projection.project);
        const coverage = createCoverage(trail, corridorM);
        points.forEach(coverage.addPoint);

        const count = Math.round(trail.lengthM);
        const heldSamples = Array.from({ length: count }, (_, index) =>
          getTrailPoint(trail, ((index + 0.5) * trail.lengthM) / count),
        ).filter(({ x, y }) =>
          points.some((point) => Math.hypot(point.x - x, point.y - y) <= corridorM),
        );
        expect(coverage.getHeldPct()).toBeCloseTo((100 * heldSamples.length) / count);
      }),
      options,
    );
  });
});
