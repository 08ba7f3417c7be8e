import type { Outcome, WalkEventKind } from "@/lib/domain/records";

import type { SeededRandom } from "../fixtures/random";
import type { Offset, RouteStep } from "../fixtures/routes";
import { moveOffset, type TrailVertex } from "./trailPlan";

export interface WalkPlan {
  steps: RouteStep[];
  events: { kind: WalkEventKind; at: Offset }[];
  outcome: Outcome;
}

const RIGHT_ANGLE_RAD = Math.PI / 2;
/** A handler puts the dog back on the trail when it strays farther than this. */
const PUT_BACK_DISTANCE_M = 38;

/** The dog swings out to one side in an arc from `from`, and rejoins the trail at `to`. */
function planStray(from: TrailVertex, to: TrailVertex, sidewaysM: number): RouteStep[] {
  const fractions = [0.15, 0.3, 0.45, 0.6, 0.75, 0.9];
  return fractions.map((fraction) => {
    const onTrail: Offset = [
      from.at[0] + (to.at[0] - from.at[0]) * fraction,
      from.at[1] + (to.at[1] - from.at[1]) * fraction,
    ];
    const distanceM = sidewaysM * Math.sin(Math.PI * fraction);
    return { to: moveOffset(onTrail, from.headingRad + RIGHT_ANGLE_RAD, distanceM) };
  });
}

/** The dog runs on past a corner, stops to search and loops back. */
function planOvershoot(corner: TrailVertex, overshootM: number): RouteStep[] {
  return [
    { to: moveOffset(corner.at, corner.headingRad, overshootM) },
    { to: moveOffset(corner.at, corner.headingRad + 0.35, overshootM * 0.9), speedMps: 0.45 },
    { to: moveOffset(corner.at, corner.headingRad + 0.5, overshootM * 0.4) },
  ];
}

/** Plans how a dog works `vertices`. `skill` runs from 0, a beginner, to 1, a faultless dog. */
export function planWalk(vertices: TrailVertex[], skill: number, random: SeededRandom): WalkPlan {
  const errorRate = 1 - skill;
  const hasChance = (probability: number): boolean => random.between(0, 1) < probability;
  const isFound = !hasChance(errorRate ** 2 * 0.9);
  const endIndex = isFound
    ? vertices.length
    : Math.round(vertices.length * random.between(0.55, 0.8));
  const steps: RouteStep[] = [{ pauseS: 6 }];
  const events: WalkPlan["events"] = [];
  let driftM = 0;

  for (let index = 0; index < endIndex; index++) {
    const vertex = vertices[index];
    const { at, headingRad, markerKind } = vertex;
    const isWorked = markerKind === "stop" || (markerKind !== null && hasChance(skill));
    driftM = isWorked ? 0 : driftM * 0.6 + random.normal(1.5 + 4 * errorRate);
    steps.push({
      to: moveOffset(at, headingRad + RIGHT_ANGLE_RAD, driftM),
      speedMps: random.between(0.65, 1.05),
    });

    if (isWorked) {
      steps.push({ pauseS: Math.round(random.between(6, 16)) });
      if (markerKind === "wound") events.push({ kind: "indicated", at });
    } else if (markerKind === "corner") {
      steps.push(...planOvershoot(vertex, random.between(8, 14 + 30 * errorRate)));
    } else if (index + 6 < endIndex && hasChance(errorRate * 0.16)) {
      const distanceM = random.between(20, 26 + 36 * errorRate);
      index += 5;
      steps.push(...planStray(vertex, vertices[index], distanceM * random.pick([-1, 1])));
      if (distanceM > PUT_BACK_DISTANCE_M)
        events.push({ kind: "put_back", at: vertices[index].at });
    }
  }

  if (isFound) return { steps, events, outcome: "found" };
  const last = vertices[endIndex - 1];
  const lostHeadingRad = last.headingRad + random.pick([-1, 1]) * random.between(0.8, 1.3);
  steps.push(
    { to: moveOffset(last.at, lostHeadingRad, 28) },
    { to: moveOffset(last.at, lostHeadingRad + 0.4, 46), speedMps: 0.5 },
    { pauseS: 10 },
  );
  return { steps, events, outcome: random.pick(["not_found", "not_found", "broken_off"]) };
}
