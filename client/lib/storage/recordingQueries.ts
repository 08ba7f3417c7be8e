import { eq, sql } from "drizzle-orm";

import type { Fix } from "@/lib/domain/geometry";
import type { Marker, WalkEvent } from "@/lib/domain/records";
import type { Recording, RecordingData } from "@/lib/recording/types";
import type { Database } from "@/lib/services";

import {
  activeRecordings,
  recordingEvents,
  recordingFixes,
  recordingMarkers,
} from "./recordingSchema";

function toFix({ alt, speedMps, ...row }: typeof recordingFixes.$inferSelect): Fix {
  return { ...row, ...(alt !== null && { alt }), ...(speedMps !== null && { speedMps }) };
}

export function readRecording(database: Database): RecordingData | null {
  const row = database.select().from(activeRecordings).get();
  if (!row) return null;
  const { id, start, settings, stop, announcedM, revealedAt } = row;
  return {
    recording: { id, start, settings, stop, announcedM, revealedAt },
    fixes: database.select().from(recordingFixes).orderBy(recordingFixes.t).all().map(toFix),
    markers: database.select().from(recordingMarkers).orderBy(recordingMarkers.seq).all(),
    events: database.select().from(recordingEvents).orderBy(recordingEvents.t).all(),
  };
}

export function upsertRecording(database: Database, recording: Recording): void {
  const { settings } = recording;
  const trackId = settings.kind === "walk" ? settings.trackId : null;
  // A lay only names a dog; it does not keep that dog from being deleted.
  const dogId = settings.kind === "walk" ? settings.dogId : null;
  database
    .insert(activeRecordings)
    .values({ ...recording, trackId, dogId })
    .onConflictDoUpdate({ target: activeRecordings.id, set: recording })
    .run();
}

/** Returns a function that stores fixes. It runs every second, so its statement is built once. */
export function prepareFixInsert(database: Database): (fixes: readonly Fix[]) => void {
  const statement = database
    .insert(recordingFixes)
    .values({
      t: sql.placeholder("t"),
      lat: sql.placeholder("lat"),
      lon: sql.placeholder("lon"),
      accM: sql.placeholder("accM"),
      alt: sql.placeholder("alt"),
      speedMps: sql.placeholder("speedMps"),
    })
    .onConflictDoNothing()
    .prepare();
  const insertFix = ({ alt, speedMps, ...fix }: Fix): unknown =>
    statement.run({ ...fix, alt: alt ?? null, speedMps: speedMps ?? null });

  return (fixes) => {
    if (fixes.length === 1) insertFix(fixes[0]);
    else database.transaction(() => fixes.forEach(insertFix));
  };
}

export function upsertMarker(database: Database, marker: Marker): void {
  database
    .insert(recordingMarkers)
    .values(marker)
    .onConflictDoUpdate({ target: recordingMarkers.id, set: marker })
    .run();
}

export function deleteMarker(database: Database, markerId: string): void {
  database.delete(recordingMarkers).where(eq(recordingMarkers.id, markerId)).run();
}

export function insertEvent(database: Database, event: WalkEvent): void {
  database.insert(recordingEvents).values(event).run();
}

export function deleteEvent(database: Database, eventId: string): void {
  database.delete(recordingEvents).where(eq(recordingEvents.id, eventId)).run();
}

/** Call it inside a transaction. */
export function clearRecording(database: Database): void {
  for (const table of [recordingFixes, recordingMarkers, recordingEvents, activeRecordings]) {
    database.delete(table).run();
  }
}
