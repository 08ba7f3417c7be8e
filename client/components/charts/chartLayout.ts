import { extent, max, min, pairs } from "d3-array";
import { type ScaleLinear, scaleLinear, scaleTime } from "d3-scale";

import type { Size } from "@/hooks/useLayoutSize";

import type { ChartDomain, ChartMarker, ChartPoint } from "./types";

export interface ChartAxes {
  xScale?: "linear" | "time";
  /** The extent of the points by default. */
  xDomain?: ChartDomain;
  /** The least range shown. It is extended to the points, then to round numbers. */
  yDomain?: ChartDomain;
  formatXTick: (x: number) => string;
  formatYTick: (y: number) => string;
  markers?: readonly ChartMarker[];
}

export interface ChartTick {
  /** Along its axis, in points. */
  position: number;
  label: string;
}

export interface ChartLayout {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  plot: { left: number; right: number; top: number; bottom: number };
  xTicks: ChartTick[];
  yTicks: ChartTick[];
  /** The markers whose labels fit side by side. */
  markerTicks: ChartTick[];
}

export const TICK_FONT_SIZE = 11;
export const MARKER_RADIUS = 8;

/** An estimate for the axis font, since SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 6.8;
const LABEL_GAP = 8;
/** Fits most labels, so that stacked charts share their x positions. */
const MIN_LEFT_MARGIN = 42;
const TOP_MARGIN = 8;
const RIGHT_MARGIN = 10;
const BOTTOM_MARGIN = 20;
const X_TICK_SPACING = 64;
const Y_TICK_SPACING = 26;

function getDomain(values: (number | null)[]): ChartDomain {
  const [minimum = 0, maximum = 1] = extent(values, (value) => value);
  return minimum === maximum ? [minimum - 1, maximum + 1] : [minimum, maximum];
}

export function getLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH;
}

/** Keeps every nth tick, so that the widest label fits and the ticks stay evenly spaced. */
function thinTicks(ticks: ChartTick[]): ChartTick[] {
  const spacing = min(pairs(ticks, (left, right) => right.position - left.position)) ?? Infinity;
  const labelWidth = max(ticks, (tick) => getLabelWidth(tick.label)) ?? 0;
  const stride = Math.max(1, Math.ceil((labelWidth + LABEL_GAP) / spacing));
  return ticks.filter((_, index) => index % stride === 0);
}

function removeCoveredMarkers(ticks: ChartTick[]): ChartTick[] {
  const keptTicks: ChartTick[] = [];
  for (const tick of ticks) {
    const previous = keptTicks.at(-1);
    if (!previous || Math.abs(tick.position - previous.position) >= 2 * MARKER_RADIUS) {
      keptTicks.push(tick);
    }
  }
  return keptTicks;
}

export function layOutChart(
  points: readonly ChartPoint[],
  { xScale, xDomain, yDomain, formatXTick, formatYTick, markers = [] }: ChartAxes,
  size: Size,
): ChartLayout {
  const bottom = size.height - BOTTOM_MARGIN - (markers.length > 0 ? 2 * MARKER_RADIUS + 2 : 0);
  const yTickCount = Math.max(2, Math.floor((bottom - TOP_MARGIN) / Y_TICK_SPACING));
  const y = scaleLinear(getDomain([...points.map((point) => point.y), ...(yDomain ?? [])]), [
    bottom,
    TOP_MARGIN,
  ]).nice(yTickCount);
  const yTicks = y.ticks(yTickCount).map((value) => ({
    position: y(value),
    label: formatYTick(value),
  }));

  const labelWidth = max(yTicks, (tick) => getLabelWidth(tick.label)) ?? 0;
  const left = Math.max(MIN_LEFT_MARGIN, labelWidth + LABEL_GAP);
  const right = size.width - RIGHT_MARGIN;
  const domain = getDomain(xDomain ?? points.map((point) => point.x));
  const x = scaleLinear(domain, [left, right]).clamp(true);
  const xTickCount = Math.max(2, Math.floor((right - left) / X_TICK_SPACING));
  const xValues =
    xScale === "time"
      ? scaleTime().domain(domain).ticks(xTickCount).map(Number)
      : x.ticks(xTickCount);

  return {
    x,
    y,
    plot: { left, right, top: TOP_MARGIN, bottom },
    yTicks,
    xTicks: thinTicks(xValues.map((value) => ({ position: x(value), label: formatXTick(value) }))),
    markerTicks: removeCoveredMarkers(
      markers.map((marker) => ({ position: x(marker.x), label: marker.label })),
    ),
  };
}
