import type { EpochMs } from "@/lib/domain/geometry";
import type { Dog, Track } from "@/lib/domain/records";
import { MS_PER_DAY, MS_PER_HOUR } from "@/lib/domain/time";

import { createRandom } from "../fixtures/random";
import { buildDog } from "../fixtures/records";
import type { RecordSet } from "../fixtures/storeRecords";
import { createDemoTrail, createDemoWalk, type DemoTrail } from "./demoRecords";

interface TrainingPlan {
  dog: Dog;
  seed: number;
  walkCount: number;
  /** Each pair is the value at the first walk and at the latest. */
  daysAgo: [number, number];
  skill: [number, number];
  lengthM: [number, number];
  ageH: [number, number];
}

const PLACES = ["Spruce", "Heather", "Birch", "Raven", "Elk", "Juniper", "Aspen", "Badger", "Fox"];
const LANDFORMS = ["ridge", "hollow", "marsh", "hill", "brook", "clearing", "moor"];
/** Every so many walks, an earlier trail is laid again. */
const REPEAT_INTERVAL = 6;

function getTrailName(seed: number): string {
  return `${PLACES[seed % PLACES.length]} ${LANDFORMS[seed % LANDFORMS.length]}`;
}

function createTrainingHistory(plan: TrainingPlan, now: EpochMs): RecordSet {
  const { dog, walkCount } = plan;
  const trails: DemoTrail[] = [];
  const today = Math.floor(now / MS_PER_DAY) * MS_PER_DAY;

  const walks = Array.from({ length: walkCount }, (_, index) => {
    const seed = plan.seed + index;
    const random = createRandom(seed);
    const progress = index / (walkCount - 1);
    const interpolate = ([first, last]: [number, number]): number =>
      first + (last - first) * progress;
    const day = today - Math.round(interpolate(plan.daysAgo)) * MS_PER_DAY;
    const start = day + Math.round(random.between(8, 15) * MS_PER_HOUR);
    const ageH = Math.max(1, Math.round(interpolate(plan.ageH) * random.between(0.45, 1.5)));
    const laidStart = start - ageH * MS_PER_HOUR;
    const isRepeat = index % REPEAT_INTERVAL === REPEAT_INTERVAL - 1;
    if (!isRepeat) {
      const type = random.pick(["blood", "blood", "blood", "hoof", "drag"] as const);
      trails.push(
        createDemoTrail({
          seed,
          laidStart,
          type,
          plannedLengthM: interpolate(plan.lengthM) * random.between(0.8, 1.2),
          name: getTrailName(seed),
          bloodMl: type === "blood" ? random.pick([200, 250, 300]) : null,
          dogId: dog.id,
        }),
      );
    }
    const trail = trails[isRepeat ? Math.floor(trails.length / 3) : trails.length - 1];
    return createDemoWalk(trail, dog, {
      seed: seed + 5000,
      start,
      skill: Math.min(0.96, interpolate(plan.skill) + random.normal(0.05)),
      relaidAt: isRepeat ? laidStart : null,
      wasHidden: !isRepeat && random.between(0, 1) < progress * 0.7,
    });
  });
  return { dogs: [dog], tracks: trails.map(({ track }) => track), walks };
}

function createAgeingTracks([olderDog, youngerDog]: Dog[], now: EpochMs): Track[] {
  return [
    createDemoTrail({
      seed: 901,
      name: "Old sawmill",
      plannedLengthM: 1000,
      laidStart: now - 17 * MS_PER_HOUR,
      targetAgeH: 20,
      dogId: olderDog.id,
      notes: "Crosses the forest road after the second corner.",
      startNote: "Orange tape on the big spruce. Fled north-east.",
    }),
    createDemoTrail({
      seed: 902,
      name: "Lake path",
      plannedLengthM: 600,
      laidStart: now - 19 * MS_PER_HOUR,
      targetAgeH: 12,
      dogId: youngerDog.id,
      type: "hoof",
      bloodMl: null,
      hidden: true,
      startNote: "Behind the boathouse, by the blue ribbon.",
    }),
  ].map(({ track }) => track);
}

/**
 * Two dogs that improve over two years and 60 walks, and two trails that are ageing at `now`.
 * The development server adds the weather once they have synced.
 */
export function createDemoSeason(now: EpochMs): RecordSet {
  const createdAt = now - 730 * MS_PER_DAY;
  const dogs = [
    buildDog({
      name: "Bella",
      breed: "Bavarian mountain hound",
      birthDate: "2022-04-18",
      createdAt,
    }),
    buildDog({ name: "Falk", breed: "Wire-haired dachshund", birthDate: "2024-02-06", createdAt }),
  ];
  const plans: TrainingPlan[] = [
    {
      dog: dogs[0],
      seed: 0,
      walkCount: 38,
      daysAgo: [720, 1],
      skill: [0.25, 0.9],
      lengthM: [450, 1000],
      ageH: [4, 26],
    },
    {
      dog: dogs[1],
      seed: 38,
      walkCount: 22,
      daysAgo: [460, 3],
      skill: [0.1, 0.85],
      lengthM: [300, 650],
      ageH: [2, 12],
    },
  ];
  const histories = plans.map((plan) => createTrainingHistory(plan, now));
  return {
    dogs,
    tracks: [...histories.flatMap(({ tracks }) => tracks), ...createAgeingTracks(dogs, now)],
    walks: histories.flatMap(({ walks }) => walks).sort((a, b) => a.start - b.start),
  };
}

/** A training partner's dog, its recent walks and a hidden trail to copy. */
export function createFriendSeason(now: EpochMs): RecordSet {
  const dog = buildDog({ name: "Tyra", breed: "Hanoverian scent hound" });
  const history = createTrainingHistory(
    {
      dog,
      seed: 60,
      walkCount: 5,
      daysAgo: [30, 2],
      skill: [0.55, 0.85],
      lengthM: [600, 900],
      ageH: [8, 20],
    },
    now,
  );
  const { track } = createDemoTrail({
    seed: 903,
    name: "Club test trail",
    plannedLengthM: 700,
    laidStart: now - 9 * MS_PER_HOUR,
    hidden: true,
    startNote: "White post at the end of the gravel road.",
  });
  return { ...history, tracks: [...history.tracks, track] };
}
