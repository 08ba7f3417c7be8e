import type { Fix } from "@/lib/domain/geometry";

import { createForestRoute } from "../../demo/demoRecords";
import { getLayingSteps, getMarkerPlans, planTrail } from "../../demo/trailPlan";
import { planWalk } from "../../demo/walkPlan";
import { createRandom } from "../../fixtures/random";
import { buildMarkers } from "../../fixtures/records";
import { parseCase } from "../../recording/recordingCase";
import type { Route } from "./routePlayer";

export interface RoutePair {
  name: string;
  seed: number;
  trail: Route;
  walk: Route;
}

const TRAIL_LENGTH_M = 450;
const DOG_SKILL = 0.55;

export function createSimulatedRoutes(seed = 1): RoutePair {
  const random = createRandom(seed);
  const vertices = planTrail(TRAIL_LENGTH_M, random);
  const trailFixes = createForestRoute(getLayingSteps(vertices), 0, seed);
  const { steps } = planWalk(vertices, DOG_SKILL, random);
  return {
    name: `Simulated trail ${seed}`,
    seed,
    trail: { fixes: trailFixes, markers: buildMarkers(trailFixes, getMarkerPlans(vertices)) },
    walk: { fixes: createForestRoute(steps, 0, -seed), markers: [] },
  };
}

function toRoute(fixes: Fix[], markers: Route["markers"]): Route {
  if (fixes.length < 2) throw new Error(`A route needs at least 2 fixes, got ${fixes.length}`);
  return { fixes: fixes.toSorted((a, b) => a.t - b.t), markers };
}

/** Reads a recording in the format of `npm run analyze`. */
export function parseRoutes(name: string, json: string): RoutePair {
  const { track, walk } = parseCase(json);
  return {
    name,
    seed: 0,
    trail: toRoute(track.fixes, track.markers),
    walk: toRoute(walk.fixes, []),
  };
}
