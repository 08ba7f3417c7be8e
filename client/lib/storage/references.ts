import { eq, or } from "drizzle-orm";

import type { Database } from "@/lib/services";

import { activeRecordings } from "./recordingSchema";
import { walks } from "./schema";

/** Whether the recording in progress uses the track or dog `recordId`. */
export function isUsedByRecording(database: Database, recordId: string): boolean {
  const recording = database
    .select({ id: activeRecordings.id })
    .from(activeRecordings)
    .where(or(eq(activeRecordings.trackId, recordId), eq(activeRecordings.dogId, recordId)))
    .get();
  return recording !== undefined;
}

/** Whether a saved walk, or the recording in progress, belongs to the dog `dogId`. */
export function hasDogWalks(database: Database, dogId: string): boolean {
  const walk = database
    .select({ id: walks.id })
    .from(walks)
    .where(eq(walks.dogId, dogId))
    .limit(1)
    .get();
  return walk !== undefined || isUsedByRecording(database, dogId);
}

export function hasActiveRecording(database: Database): boolean {
  return database.select({ id: activeRecordings.id }).from(activeRecordings).get() !== undefined;
}
