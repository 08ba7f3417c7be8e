import { buildOutline } from "@/lib/analysis/display";
import type { EpochMs } from "@/lib/domain/geometry";
import type { Track, Weather } from "@/lib/domain/records";
import { type AccountDatabase, runInTransaction } from "@/lib/storage/database";
import { getDog } from "@/lib/storage/dogs";
import { clearRecording } from "@/lib/storage/recordingQueries";
import { createTrack } from "@/lib/storage/tracks";

import { getDraftProblem, type LayDraft } from "./layDraft";
import type { LaySettings } from "./types";

export interface FinishedLay {
  id: string;
  settings: LaySettings;
  draft: LayDraft;
  /** When null, the server adds it once the track has synced. */
  layWeather: Weather | null;
}

/** Replaces the recording with a track, atomically. */
export function finishLay(
  database: AccountDatabase,
  { id, settings, draft, layWeather }: FinishedLay,
  now: EpochMs,
): void {
  const problem = getDraftProblem(draft);
  if (problem) throw new Error(`The draft of track ${id} cannot be saved: ${problem}`);
  const { kind, targets, draftEdits, dogId, ...trackFields } = settings;
  const track: Track = {
    ...trackFields,
    ...draft,
    id,
    // The dog may have been deleted while the trail was laid.
    dogId: dogId !== null && getDog(database, dogId) ? dogId : null,
    laidEnd: draft.path[draft.path.length - 1].t,
    outline: buildOutline(draft.path),
    copiedFromId: null,
    originId: null,
    layWeather,
    createdAt: now,
  };
  runInTransaction(database, () => {
    createTrack(database, track);
    clearRecording(database);
  });
}
