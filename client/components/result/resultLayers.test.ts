import { max, range } from "d3-array";

import { buildPath } from "@/lib/analysis/path";
import { analyzeWalk } from "@/lib/analysis/walkAnalysis";
import { createResultCharts } from "@/lib/result/resultCharts";

import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { createRoute, type RouteStep } from "../../../dev/fixtures/routes";
import { createResultLayers } from "./resultLayers";

describe("a 6 h walk", () => {
  const steps = range(1, 217).map((index): RouteStep => ({ to: [80 * index, 60 * (index % 2)] }));
  function recordPath(seed: number, noiseM: number) {
    const fixes = createRoute(steps, { seed, noiseM, getAltitude: ([east]) => east / 100 });
    return buildPath(fixes, fixes[0].t);
  }
  const track = buildTrack({ path: recordPath(1, 2) });
  const walk = buildWalk(track, buildDog(), { path: recordPath(2, 6) });
  const analysis = analyzeWalk(track, walk);

  test("draws at most 2,000 vertices for the trail, the corridor and the walk", () => {
    const { lines, corridor } = createResultLayers(track, walk, analysis);
    const countVertices = (kinds: string[]) =>
      lines.filter((line) => kinds.includes(line.kind)).flatMap((line) => line.polylines.flat())
        .length;

    expect(walk.path.length).toBeGreaterThanOrEqual(10_800);
    expect(countVertices(["trail", "trailGap"])).toBeLessThanOrEqual(2000);
    expect(countVertices(["walk", "walkGap", "outside"])).toBeLessThanOrEqual(2000);
    expect(corridor?.centerline.length).toBeLessThanOrEqual(2000);
  });

  test("plots at most 400 points on each chart", () => {
    const pointCounts = createResultCharts(analysis, "km").map((chart) => chart.plot.points.length);
    expect(Math.min(...pointCounts)).toBeGreaterThan(100);
    expect(Math.max(...pointCounts)).toBeLessThanOrEqual(400);
  });

  test("keeps the largest deviation on the drift chart", () => {
    const [drift] = createResultCharts(analysis, "km");
    const peakM = max(drift.plot.points, (point) => Math.abs(point.y ?? 0));
    expect(peakM).toBeCloseTo(walk.metrics.maxDevM, 0);
  });
});

test("the result of a hidden track shows the trail and its markers", () => {
  const track = buildTrack({ hidden: true });
  const walk = buildWalk(track, buildDog());

  const { lines, pins } = createResultLayers(track, walk, analyzeWalk(track, walk));

  expect(lines.map((line) => line.kind)).toEqual(["trail", "walk"]);
  expect(pins.filter((pin) => pin.type === "marker")).toHaveLength(3);
});

test("a pin shows the handler's correction", () => {
  const track = buildTrack();
  const markerId = track.markers[0].id;
  const walk = buildWalk(track, buildDog(), { markerOverrides: { [markerId]: "worked" } });

  const { pins } = createResultLayers(track, walk, analyzeWalk(track, walk));

  expect(pins.find((pin) => pin.id === markerId)).toMatchObject({ verdict: "worked" });
});
