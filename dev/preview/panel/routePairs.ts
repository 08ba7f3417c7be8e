import { z } from "zod";

import { MARKER_KINDS } from "@/lib/domain/records";

import { createForestRoute } from "../../demo/demoRecords";
import { getLayingSteps, getMarkerPlans, planTrail } from "../../demo/trailPlan";
import { planWalk } from "../../demo/walkPlan";
import { createRandom } from "../../fixtures/random";
import { buildMarkers } from "../../fixtures/records";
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

const timeSchema = z.coerce.date().transform((date) => date.getTime());
const fixesSchema = z
  .array(z.looseObject({ lat: z.number(), lon: z.number(), accM: z.number(), t: timeSchema }))
  .min(2)
  .transform((fixes) => fixes.sort((a, b) => a.t - b.t));
const caseSchema = z.object({
  track: z.object({
    fixes: fixesSchema,
    markers: z.array(z.object({ kind: z.enum(MARKER_KINDS), t: timeSchema })),
  }),
  walk: z.object({ fixes: fixesSchema }),
});

/** Reads a recording in the format of `npm run analyze`. */
export function parseRoutes(name: string, json: string): RoutePair {
  const { track, walk } = caseSchema.parse(JSON.parse(json));
  return { name, seed: 0, trail: track, walk: { ...walk, markers: [] } };
}
