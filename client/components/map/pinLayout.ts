import { sort } from "d3-array";

import type { Size } from "@/hooks/useLayoutSize";
import type { Projection } from "@/lib/analysis/projection";
import { MARKER_KINDS } from "@/lib/domain/records";

import type { MapInsets, MapPin } from "./types";
import { type ScreenPoint, toScreenPoint, type Viewport } from "./viewport";

interface PositionedPin extends ScreenPoint {
  pin: MapPin;
  /** Drawn as a dot, because its label would cover something more important. */
  isCollapsed: boolean;
}

/** Every pin is drawn in a box of this size, with its coordinate at the centre. */
export const PIN_BOX: Size = { width: 64, height: 80 };

const LABEL_SIZE: Size = { width: 42, height: 26 };
const MIN_FULL_SCALE_HEIGHT = 200;
const COMPACT_SCALE = 0.78;

function getImportanceRank(pin: MapPin): number {
  if (pin.type === "start") return -1;
  return pin.type === "marker" ? MARKER_KINDS.indexOf(pin.kind) : MARKER_KINDS.length;
}

function isInView({ x, y }: ScreenPoint, size: Size): boolean {
  const margin = PIN_BOX.height / 2;
  return x > -margin && x < size.width + margin && y > -margin && y < size.height + margin;
}

function hasOverlap(first: ScreenPoint, second: ScreenPoint, scale: number): boolean {
  return (
    Math.abs(first.x - second.x) < LABEL_SIZE.width * scale &&
    Math.abs(first.y - second.y) < LABEL_SIZE.height * scale
  );
}

/** Shrinks the pins on a map with little uncovered height, where they would hide the lines. */
export function getPinScale(size: Size, { top, bottom }: MapInsets): number {
  return size.height - top - bottom < MIN_FULL_SCALE_HEIGHT ? COMPACT_SCALE : 1;
}

/** The pins that are in view, in drawing order. */
export function layOutPins(
  pins: readonly MapPin[],
  projection: Projection,
  viewport: Viewport,
  size: Size,
  scale: number,
): PositionedPin[] {
  const labelPoints: ScreenPoint[] = [];
  const positionedPins: PositionedPin[] = [];
  for (const pin of sort(pins, getImportanceRank)) {
    const point = toScreenPoint(projection.project(pin.coordinate), viewport);
    if (!isInView(point, size)) continue;
    const isMarker = pin.type === "marker";
    // A corner shows in the line itself, and its label would hide an overshoot on a small map.
    const isRedundant = isMarker && pin.kind === "corner" && scale < 1;
    const isCollapsed =
      isRedundant || (isMarker && labelPoints.some((other) => hasOverlap(point, other, scale)));
    if (isMarker && !isCollapsed) labelPoints.push(point);
    positionedPins.push({ ...point, pin, isCollapsed });
  }
  return sort(
    positionedPins,
    ({ isCollapsed }) => Number(!isCollapsed),
    ({ pin }) => -getImportanceRank(pin),
  );
}
