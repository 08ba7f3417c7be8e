import { buildPath } from "@/lib/analysis/path";
import { scoreWalk } from "@/lib/analysis/walkAnalysis";
import type { EpochMs } from "@/lib/domain/geometry";
import { MAX_RECORDING_MS } from "@/lib/domain/limits";
import type { Track, Walk } from "@/lib/domain/records";
import { type AccountDatabase, runInTransaction } from "@/lib/storage/database";
import { requireRecord } from "@/lib/storage/errors";
import { clearRecording } from "@/lib/storage/recordingQueries";
import { getTrack } from "@/lib/storage/tracks";
import { createWalk } from "@/lib/storage/walks";

import type { RecordingData, WalkSettings } from "./types";

function buildWalk(data: RecordingData, settings: WalkSettings, track: Track, now: EpochMs): Walk {
  const { id, start, stop, revealedAt } = data.recording;
  const { kind, units, ...walkFields } = settings;
  const fixes = data.fixes.filter((fix) => !stop || fix.t <= stop.t);
  const path = buildPath(fixes, start);
  const lastFixTime = path.at(-1)?.t ?? start;
  // An end after the last fix tells the result that the signal was lost and never returned.
  const end = stop?.reason === "user" ? Math.min(stop.t, start + MAX_RECORDING_MS) : lastFixTime;
  const scoredFields = { ...walkFields, start, end, path, trim: null, walkWeather: null };
  return {
    ...scoredFields,
    ...scoreWalk(track, scoredFields),
    id,
    state: "review",
    autoEnded: stop?.reason === "auto_end",
    revealedAt,
    outcome: null,
    notes: null,
    shared: true,
    events: data.events.map((event) => ({ ...event, t: Math.min(event.t, lastFixTime) })),
    markerOverrides: {},
    ageingWeather: null,
    createdAt: now,
  };
}

/** Replaces the recording with a walk in review, atomically. */
export function finishWalk(
  database: AccountDatabase,
  data: RecordingData,
  settings: WalkSettings,
  now: EpochMs,
): void {
  const track = requireRecord(getTrack(database, settings.trackId), "trail");
  const walk = buildWalk(data, settings, track, now);
  runInTransaction(database, () => {
    createWalk(database, walk);
    clearRecording(database);
  });
}
