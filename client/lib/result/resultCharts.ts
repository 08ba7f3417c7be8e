import { extent, max } from "d3-array";

import type { ChartDomain, ChartPoint } from "@/components/charts/types";
import type { LineChartProps } from "@/components/charts/LineChart";
import type { ChartSeries, WalkAnalysis, WalkSample } from "@/lib/analysis/types";
import type { Units } from "@/lib/domain/records";
import {
  formatNumber,
  formatShortDistance,
  formatSpeed,
  getShortDistanceUnit,
  getSpeedFigure,
  toShortDistance,
  toSpeed,
} from "@/lib/format/units";

import { describeDrift } from "./descriptions";

/** One of the result's charts, in the user's units. */
export interface ResultChart {
  title: string;
  unit: string;
  color: "walk" | "action" | "trail";
  /** Shown while there is no cursor. */
  headline: string;
  /** Null where the sample has no value. */
  readSample: (sample: WalkSample) => { y: number; label: string } | null;
  plot: Omit<LineChartProps, "color">;
}

/** Keeps a few metres of altitude noise from filling the chart. */
const MIN_ELEVATION_SPAN_M = 10;

function toChartPoints(
  series: ChartSeries,
  units: Units,
  convertValue: (value: number, units: Units) => number,
): ChartPoint[] {
  return series.flatMap((run, runIndex) => {
    const points = run.map(({ trailDistanceM, value }) => ({
      x: toShortDistance(trailDistanceM, units),
      y: convertValue(value, units),
    }));
    return runIndex === 0 ? points : [{ x: points[0].x, y: null }, ...points];
  });
}

type TrailAxis = Pick<LineChartProps, "xDomain" | "formatXTick" | "markers">;

function createTrailAxis({ trailLengthM, markers }: WalkAnalysis, units: Units): TrailAxis {
  return {
    xDomain: [0, toShortDistance(trailLengthM, units)],
    formatXTick: (x) => `${formatNumber(x)} ${getShortDistanceUnit(units)}`,
    markers: markers.map(({ marker, trailDistanceM }) => ({
      x: toShortDistance(trailDistanceM, units),
      label: String(marker.seq),
    })),
  };
}

function createDriftChart(analysis: WalkAnalysis, units: Units): ResultChart {
  const corridor = toShortDistance(analysis.corridorM, units);
  const headline = `Up to ${formatShortDistance(analysis.metrics.maxDevM, units)}`;
  return {
    title: "Drift",
    unit: getShortDistanceUnit(units),
    color: "walk",
    headline,
    readSample: ({ driftM }) => ({
      y: toShortDistance(driftM, units),
      label: describeDrift(driftM, units),
    }),
    plot: {
      ...createTrailAxis(analysis, units),
      points: toChartPoints(analysis.charts.driftM, units, toShortDistance),
      band: { min: -corridor, max: corridor },
      yDomain: [-1.1 * corridor, 1.1 * corridor],
      formatYTick: (y) => (y === 0 ? "0" : `${formatNumber(Math.abs(y))} ${y > 0 ? "R" : "L"}`),
      summary: `Drift along the trail. ${headline} off.`,
    },
  };
}

function createSpeedChart(analysis: WalkAnalysis, units: Units): ResultChart {
  const { distanceM, durationS } = analysis.metrics;
  const headline = `Mean ${formatSpeed(durationS > 0 ? distanceM / durationS : 0, units)}`;
  const topSpeedMps = max(analysis.charts.speedMps.flat(), (point) => point.value) ?? 0;
  return {
    title: "Speed",
    unit: getSpeedFigure(0, units).unit,
    color: "action",
    headline,
    readSample: ({ speedMps }) => ({
      y: toSpeed(speedMps, units),
      label: formatSpeed(speedMps, units),
    }),
    plot: {
      ...createTrailAxis(analysis, units),
      points: toChartPoints(analysis.charts.speedMps, units, toSpeed),
      hasArea: true,
      yDomain: [0, 1],
      formatYTick: (y) => formatNumber(y, 1),
      summary: `Speed along the trail. ${headline}, at most ${formatSpeed(topSpeedMps, units)}.`,
    },
  };
}

function createElevationChart(analysis: WalkAnalysis, units: Units): ResultChart {
  const [lowM = 0, highM = 0] = extent(analysis.charts.elevationM.flat(), (point) => point.value);
  const middle = toShortDistance((lowM + highM) / 2, units);
  const yDomain: ChartDomain = [
    middle - MIN_ELEVATION_SPAN_M / 2,
    middle + MIN_ELEVATION_SPAN_M / 2,
  ];
  const headline = `${formatNumber(toShortDistance(lowM, units))}–${formatShortDistance(highM, units)}`;
  return {
    title: "Elevation",
    unit: getShortDistanceUnit(units),
    color: "trail",
    headline,
    readSample: ({ altM }) =>
      altM === null
        ? null
        : { y: toShortDistance(altM, units), label: formatShortDistance(altM, units) },
    plot: {
      ...createTrailAxis(analysis, units),
      points: toChartPoints(analysis.charts.elevationM, units, toShortDistance),
      hasArea: true,
      yDomain,
      formatYTick: (y) => formatNumber(y),
      summary: `Elevation along the trail: ${headline}.`,
    },
  };
}

export function createResultCharts(analysis: WalkAnalysis, units: Units): ResultChart[] {
  return [createDriftChart, createSpeedChart, createElevationChart].map((createChart) =>
    createChart(analysis, units),
  );
}
