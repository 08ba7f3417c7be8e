import { eq, or } from "drizzle-orm";

import { decodePath, encodePath } from "@/lib/domain/pathCodec";
import type { Track, TrackSummary } from "@/lib/domain/records";
import type { Database } from "@/lib/services";

import { pickChangedFields } from "./changedFields";
import type { Edit, EncodedTrack, TrackUpdate } from "./changes";
import { type AccountDatabase, runInTransaction } from "./database";
import { requireRecord, WriteRefusedError } from "./errors";
import { commitEdit, removeRecordChanges } from "./outbox";
import { isUsedByRecording } from "./references";
import { getTrackRow } from "./rows";
import { tracks, walks } from "./schema";
import { decodeStoredPath } from "./storedPaths";

export function decodeTrack(track: EncodedTrack): Track {
  return { ...track, path: decodePath(track.path) };
}

export function getTrackSummary(database: Database, trackId: string): TrackSummary | null {
  return database.select().from(tracks).where(eq(tracks.id, trackId)).get() ?? null;
}

export function getTrack(database: Database, trackId: string): Track | null {
  const row = getTrackRow(database, trackId);
  return row && { ...row, path: decodeStoredPath(row.path) };
}

/** The track `originId` itself, and every copy of it. */
export function listTracksByOrigin(database: Database, originId: string): TrackSummary[] {
  const hasOrigin = or(eq(tracks.id, originId), eq(tracks.originId, originId));
  return database.select().from(tracks).where(hasOrigin).all();
}

export function toTrackCreateEdit({ id, ...fields }: EncodedTrack): Edit {
  return { kind: "track.create", recordId: id, fields };
}

export function createTrack(database: AccountDatabase, track: Track): void {
  commitEdit(database, toTrackCreateEdit({ ...track, path: encodePath(track.path) }));
}

export function updateTrack(database: AccountDatabase, trackId: string, update: TrackUpdate): void {
  const track = requireRecord(getTrackSummary(database, trackId), "trail");
  const fields = pickChangedFields(track, update);
  if (fields) commitEdit(database, { kind: "track.update", recordId: trackId, fields });
}

/** Deletes the track with the walks that this phone has of it. Other walks keep it alive. */
export function deleteTrack(database: AccountDatabase, trackId: string): void {
  if (isUsedByRecording(database, trackId)) {
    throw new WriteRefusedError("Finish the walk on this trail before you delete it.");
  }
  runInTransaction(database, () => {
    const walkIds = database
      .select({ id: walks.id })
      .from(walks)
      .where(eq(walks.trackId, trackId))
      .all()
      .map((walk) => walk.id);
    removeRecordChanges(database, [trackId, ...walkIds]);
    commitEdit(database, { kind: "track.delete", recordId: trackId, fields: { walkIds } });
  });
}
