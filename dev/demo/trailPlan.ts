import type { MarkerKind } from "@/lib/domain/records";

import type { SeededRandom } from "../fixtures/random";
import type { MarkerPlan } from "../fixtures/records";
import type { Offset, RouteStep } from "../fixtures/routes";

export interface TrailVertex {
  at: Offset;
  /** The direction in which the trail arrives here, clockwise from north. */
  headingRad: number;
  markerKind: MarkerKind | null;
}

const SEGMENT_LENGTH_M = 15;
const MEAN_LEG_LENGTH_M = 170;
const MEANDER_RAD = 0.09;
const MARKER_PAUSE_S = 8;

export function moveOffset([eastM, northM]: Offset, headingRad: number, distanceM: number): Offset {
  return [eastM + distanceM * Math.sin(headingRad), northM + distanceM * Math.cos(headingRad)];
}

/** Turns by about a right angle, back towards `mainHeadingRad`, so that the legs do not cross. */
function turnAtCorner(headingRad: number, mainHeadingRad: number, random: SeededRandom): number {
  const differenceRad = headingRad - mainHeadingRad;
  const side = Math.abs(differenceRad) > 0.9 ? -Math.sign(differenceRad) : random.pick([-1, 1]);
  return headingRad + side * random.between(1.15, 1.75);
}

/** Plans a trail of slightly winding legs that ends at a stopping point. */
export function planTrail(lengthM: number, random: SeededRandom): TrailVertex[] {
  const legCount = Math.max(2, Math.round(lengthM / MEAN_LEG_LENGTH_M));
  const mainHeadingRad = random.between(0, 2 * Math.PI);
  const vertices: TrailVertex[] = [];
  let headingRad = mainHeadingRad;
  let at: Offset = [0, 0];

  for (let legIndex = 0; legIndex < legCount; legIndex++) {
    const legLengthM = (lengthM / legCount) * random.between(0.7, 1.3);
    const segmentCount = Math.round(legLengthM / SEGMENT_LENGTH_M);
    const markerKinds: Record<number, MarkerKind> = {
      [Math.round(segmentCount * random.between(0.35, 0.65))]: legIndex % 2 ? "wound" : "blood",
      [segmentCount]: legIndex === legCount - 1 ? "stop" : "corner",
    };
    for (let segmentNumber = 1; segmentNumber <= segmentCount; segmentNumber++) {
      headingRad += random.normal(MEANDER_RAD);
      at = moveOffset(at, headingRad, SEGMENT_LENGTH_M);
      vertices.push({ at, headingRad, markerKind: markerKinds[segmentNumber] ?? null });
    }
    headingRad = turnAtCorner(headingRad, mainHeadingRad, random);
  }
  return vertices;
}

export function getLayingSteps(vertices: TrailVertex[]): RouteStep[] {
  return vertices.flatMap(({ at, markerKind }): RouteStep[] =>
    markerKind ? [{ to: at }, { pauseS: MARKER_PAUSE_S }] : [{ to: at }],
  );
}

export function getMarkerPlans(vertices: TrailVertex[]): MarkerPlan[] {
  return vertices.flatMap(({ at, markerKind }) => (markerKind ? { kind: markerKind, at } : []));
}
