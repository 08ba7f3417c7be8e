import type { EpochMs } from "@/lib/domain/geometry";
import {
  DEFAULT_VOICE_INTERVAL_M,
  MAX_VOICE_INTERVAL_M,
  MIN_VOICE_INTERVAL_M,
} from "@/lib/domain/limits";
import type { Dog, Track, TrackSummary, Units, User, WalkSummary } from "@/lib/domain/records";
import { MS_PER_DAY } from "@/lib/domain/time";
import { fromShortDistance, toShortDistance } from "@/lib/format/units";
import { clamp } from "@/lib/numbers";
import type { Database } from "@/lib/services";
import { listDogs } from "@/lib/storage/dogs";
import { getTrack } from "@/lib/storage/tracks";
import { listWalks } from "@/lib/storage/walkLists";

import type { WalkSettings } from "./types";

const MAX_UNQUESTIONED_AGE_MS = 7 * MS_PER_DAY;
/** In metres or yards. */
export const VOICE_INTERVAL_STEP = 25;

/** What Walk setup asks. Null means that the handler has not answered. */
export interface WalkChoices {
  dogId: string | null;
  lineLengthM: number | null;
  corridorM: number;
  isVoiceOn: boolean;
  voiceEveryM: number;
  autoEnd: boolean;
  isRelaid: boolean | null;
  relaidAt: EpochMs;
}

export interface WalkSetupRecords {
  track: Track;
  /** The dogs that are not archived. */
  dogs: readonly Dog[];
  lastWalk: Pick<WalkSummary, "voiceEveryM" | "autoEnd"> | null;
}

interface WalkSetupContext extends WalkSetupRecords {
  user: Pick<User, "units" | "defaultCorridorM">;
  now: EpochMs;
}

type WalkSetupErrors = Partial<Record<"dog" | "line" | "relaid", string>>;

export function loadWalkSetup(database: Database, trackId: string): WalkSetupRecords | null {
  const track = getTrack(database, trackId);
  if (!track) return null;
  const dogs = listDogs(database).filter((dog) => !dog.archived);
  return { track, dogs, lastWalk: listWalks(database, {}, null, 1).items.at(0) ?? null };
}

export function shouldAskIfRelaid(track: TrackSummary, now: EpochMs): boolean {
  return now - track.laidStart > MAX_UNQUESTIONED_AGE_MS;
}

/** Rounds to a step of `units`, so that 100 m does not become "109 yards" when the units change. */
function roundVoiceInterval(intervalM: number, units: Units): number {
  const stepCount = Math.round(toShortDistance(intervalM, units) / VOICE_INTERVAL_STEP);
  const roundedM = fromShortDistance(stepCount * VOICE_INTERVAL_STEP, units);
  return clamp(roundedM, MIN_VOICE_INTERVAL_M, MAX_VOICE_INTERVAL_M);
}

/** Fills in what the handler has not changed, from the track, the dog and the previous walk. */
export function resolveChoices(
  { track, dogs, user, lastWalk, now }: WalkSetupContext,
  changes: Partial<WalkChoices>,
): WalkChoices {
  const findDog = (dogId?: string | null): Dog | undefined => dogs.find(({ id }) => id === dogId);
  const onlyDog = dogs.length === 1 ? dogs[0] : undefined;
  const dog = findDog(changes.dogId) ?? findDog(track.dogId) ?? onlyDog;
  return {
    corridorM: user.defaultCorridorM,
    isVoiceOn: Boolean(lastWalk?.voiceEveryM),
    voiceEveryM: roundVoiceInterval(lastWalk?.voiceEveryM ?? DEFAULT_VOICE_INTERVAL_M, user.units),
    autoEnd: lastWalk?.autoEnd ?? false,
    isRelaid: shouldAskIfRelaid(track, now) ? null : false,
    relaidAt: now,
    ...changes,
    dogId: dog?.id ?? null,
    lineLengthM: changes.lineLengthM ?? dog?.lineLengthM ?? null,
  };
}

export function getWalkSetupErrors(choices: WalkChoices, track: TrackSummary): WalkSetupErrors {
  const errors: WalkSetupErrors = {};
  if (choices.dogId === null) errors.dog = "Choose the dog that will work the trail.";
  else if (choices.lineLengthM === null) errors.line = "Say where the phone is during the walk.";
  if (choices.isRelaid === null) errors.relaid = "Say whether the trail was laid again.";
  else if (choices.isRelaid && choices.relaidAt < track.laidStart) {
    errors.relaid = "Choose a time after the trail was first laid.";
  }
  return errors;
}

/** `choices` must have no errors. */
export function toWalkSettings(
  choices: WalkChoices,
  { track, user, now }: WalkSetupContext,
): WalkSettings {
  const { dogId, lineLengthM, corridorM, autoEnd } = choices;
  if (dogId === null || lineLengthM === null) {
    throw new Error(`dogId and lineLengthM are required, got ${dogId} and ${lineLengthM}`);
  }
  return {
    kind: "walk",
    trackId: track.id,
    dogId,
    corridorM,
    voiceEveryM: choices.isVoiceOn ? choices.voiceEveryM : null,
    autoEnd,
    lineLengthM,
    relaidAt: choices.isRelaid ? Math.min(choices.relaidAt, now) : null,
    units: user.units,
    wasHidden: track.hidden,
  };
}
