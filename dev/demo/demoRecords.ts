import { buildPath } from "@/lib/analysis/path";
import type { EpochMs, Fix } from "@/lib/domain/geometry";
import type { Dog, Outcome, Track, Walk } from "@/lib/domain/records";

import { createRandom } from "../fixtures/random";
import { buildMarkers, buildTrack, buildWalk, findNearestPoint } from "../fixtures/records";
import { createRoute, toCoordinate, type Offset, type RouteStep } from "../fixtures/routes";
import { getLayingSteps, getMarkerPlans, planTrail, type TrailVertex } from "./trailPlan";
import { planWalk } from "./walkPlan";

export interface DemoTrail {
  track: Track;
  vertices: TrailVertex[];
}

interface TrailOptions extends Partial<Track> {
  seed: number;
  plannedLengthM: number;
  laidStart: EpochMs;
}

interface WalkOptions extends Partial<Walk> {
  seed: number;
  skill: number;
  start: EpochMs;
}

const GPS_NOISE_M = 1.3;

const WALK_NOTES: Record<Outcome, (string | null)[]> = {
  found: [
    "Calm at the start and nose down all the way.",
    "A little fast on the first leg, then settled.",
    "Crossed a fresh roe deer track and chose the right one.",
    "Checked the corners well. Longer ageing next time.",
    null,
    null,
  ],
  not_found: ["Lost it in the dry heather and never picked it up.", "Went off on a hare track."],
  broken_off: ["Forestry machines on the last leg, so we stopped.", "Tired. Ended on a good note."],
};

function getAltitude([eastM, northM]: Offset): number {
  return 310 + 14 * Math.sin(eastM / 160 + 1) + 10 * Math.sin(northM / 110) + northM / 40;
}

export function createForestRoute(steps: RouteStep[], start: EpochMs, seed: number): Fix[] {
  return createRoute(steps, { start, seed, noiseM: GPS_NOISE_M, getAltitude });
}

export function createDemoTrail({ seed, plannedLengthM, ...fields }: TrailOptions): DemoTrail {
  const random = createRandom(seed);
  const vertices = planTrail(plannedLengthM, random);
  const fixes = createForestRoute(getLayingSteps(vertices), fields.laidStart, seed);
  const path = buildPath(fixes, fields.laidStart);
  const track = buildTrack({
    path,
    markers: buildMarkers(path, getMarkerPlans(vertices)),
    ...fields,
  });
  return { track, vertices };
}

export function createDemoWalk(
  { track, vertices }: DemoTrail,
  dog: Dog,
  { seed, skill, ...fields }: WalkOptions,
): Walk {
  const random = createRandom(seed);
  const { steps, events, outcome } = planWalk(vertices, skill, random);
  const path = buildPath(createForestRoute(steps, fields.start, seed), fields.start);
  return buildWalk(track, dog, {
    path,
    outcome,
    notes: random.pick(WALK_NOTES[outcome]),
    events: events.map(({ kind, at }) => ({
      id: crypto.randomUUID(),
      kind,
      t: findNearestPoint(path, toCoordinate(at)).t,
    })),
    ...fields,
  });
}
