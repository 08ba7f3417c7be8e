import { createProjection, interpolateNumber } from "@/lib/analysis/projection";
import type { Coordinate, EpochMs, Fix } from "@/lib/domain/geometry";
import { MS_PER_SECOND } from "@/lib/domain/time";

/** Metres east and north of `ROUTE_ORIGIN`. */
export type Position = readonly [x: number, y: number];

/** A position, and how long the walker stands there. */
export type Waypoint = readonly [x: number, y: number, pauseS?: number];

export const ROUTE_ORIGIN: Coordinate = { lat: 60.4, lon: 11.2 };
export const ROUTE_START: EpochMs = Date.UTC(2026, 8, 12, 12);

const STATIONARY_FIX_SPEED_MPS = 0.02;
const projection = createProjection(ROUTE_ORIGIN);

export function toCoordinate([x, y]: Position): Coordinate {
  return projection.unproject({ x, y });
}

/** Returns noiseless fixes at 1 Hz along `waypoints`, with a fix on each waypoint. */
export function buildFixes(
  waypoints: readonly Waypoint[],
  { start = ROUTE_START, speedMps = 1 }: { start?: EpochMs; speedMps?: number } = {},
): Fix[] {
  const fixes: Fix[] = [];
  const addFix = (position: Position, fixSpeedMps: number): void => {
    const t = start + fixes.length * MS_PER_SECOND;
    fixes.push({ ...toCoordinate(position), t, accM: 4, speedMps: fixSpeedMps });
  };

  waypoints.forEach(([x, y, pauseS = 0], index) => {
    const [fromX, fromY] = waypoints[index - 1] ?? [x, y];
    const stepCount = Math.max(Math.round(Math.hypot(x - fromX, y - fromY) / speedMps), 1);
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      addFix(
        [interpolateNumber(fromX, x, fraction), interpolateNumber(fromY, y, fraction)],
        speedMps,
      );
    }
    for (let second = 0; second < pauseS; second++) addFix([x, y], STATIONARY_FIX_SPEED_MPS);
  });
  return fixes;
}
