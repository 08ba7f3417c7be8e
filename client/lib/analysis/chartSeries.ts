import type { ChartPoint, ChartSeries, WalkCharts, WalkSample } from "./types";

/** Each bin yields its minimum and its maximum, so a series has at most twice as many points. */
const MAX_BIN_COUNT = 200;
const MIN_BIN_WIDTH_M = 4;

/** The line is interrupted where this much trail, and more than two bins, have no sample. */
const MIN_BREAK_M = 25;

interface Bin {
  min: ChartPoint;
  max: ChartPoint;
}

function buildSeries(
  samples: readonly WalkSample[],
  binWidthM: number,
  getValue: (sample: WalkSample) => number | null,
): ChartSeries {
  const bins = new Map<number, Bin>();
  for (const sample of samples) {
    const value = getValue(sample);
    if (value === null) continue;
    const binIndex = Math.min(Math.floor(sample.trailDistanceM / binWidthM), MAX_BIN_COUNT - 1);
    const point = { trailDistanceM: sample.trailDistanceM, value, t: sample.t };
    const bin = bins.get(binIndex);
    if (!bin) bins.set(binIndex, { min: point, max: point });
    else if (value < bin.min.value) bin.min = point;
    else if (value >= bin.max.value) bin.max = point;
  }

  const points = [...bins.values()]
    .flatMap(({ min, max }) => (min === max ? [min] : [min, max]))
    .sort((left, right) => left.trailDistanceM - right.trailDistanceM || left.t - right.t);
  const breakM = Math.max(MIN_BREAK_M, 2 * binWidthM);
  const runs: ChartSeries = [];
  points.forEach((point, index) => {
    const isBreak = index === 0 || point.trailDistanceM - points[index - 1].trailDistanceM > breakM;
    if (isBreak) runs.push([point]);
    else runs[runs.length - 1].push(point);
  });
  return runs;
}

/** Bins by trail distance, so that a walk that turns back or circles still plots as a function. */
export function buildCharts(samples: readonly WalkSample[], trailLengthM: number): WalkCharts {
  const binWidthM = Math.max(trailLengthM / MAX_BIN_COUNT, MIN_BIN_WIDTH_M);
  return {
    speedMps: buildSeries(samples, binWidthM, (sample) => sample.speedMps),
    driftM: buildSeries(samples, binWidthM, (sample) => sample.driftM),
    elevationM: buildSeries(samples, binWidthM, (sample) => sample.altM),
  };
}
