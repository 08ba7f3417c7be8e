// Row-level access to records in their encoded form. Nothing here touches the outbox: these
// functions serve both local edits and pulls, and run in their caller's transaction.
import { eq, getTableColumns } from "drizzle-orm";

import type { Dog, User, WalkSummary } from "@/lib/domain/records";
import type { Database } from "@/lib/services";

import type { EncodedTrack, EncodedWalk } from "./changes";
import { adjustDogTotals } from "./dogTotals";
import { dogs, trackPaths, tracks, users, walkPaths, walks } from "./schema";
import { selectPathJson } from "./storedPaths";

export function putUserRow(database: Database, user: User): void {
  database.insert(users).values(user).onConflictDoUpdate({ target: users.id, set: user }).run();
}

export function putDogRow(database: Database, dog: Dog): void {
  database.insert(dogs).values(dog).onConflictDoUpdate({ target: dogs.id, set: dog }).run();
}

export function removeDogRow(database: Database, dogId: string): void {
  database.delete(dogs).where(eq(dogs.id, dogId)).run();
}

/** A track with its path as JSON text. */
type TrackRow = Omit<EncodedTrack, "path"> & { path: string };

export function getTrackRow(database: Database, trackId: string): TrackRow | null {
  const path = selectPathJson(trackPaths.path);
  const row = database
    .select({ ...getTableColumns(tracks), path, markers: trackPaths.markers })
    .from(tracks)
    .innerJoin(trackPaths, eq(trackPaths.trackId, tracks.id))
    .where(eq(tracks.id, trackId))
    .get();
  return row ?? null;
}

export function getEncodedTrack(database: Database, trackId: string): EncodedTrack | null {
  const row = getTrackRow(database, trackId);
  return row && { ...row, path: JSON.parse(row.path) };
}

export function putTrackRow(database: Database, { path, markers, ...summary }: EncodedTrack): void {
  removeTrackRow(database, summary.id);
  database.insert(tracks).values(summary).run();
  database.insert(trackPaths).values({ trackId: summary.id, path, markers }).run();
}

export function removeTrackRow(database: Database, trackId: string): void {
  database.delete(tracks).where(eq(tracks.id, trackId)).run();
  database.delete(trackPaths).where(eq(trackPaths.trackId, trackId)).run();
}

export function getWalkRow(database: Database, walkId: string): WalkSummary | null {
  return database.select().from(walks).where(eq(walks.id, walkId)).get() ?? null;
}

export function putWalkRow(database: Database, { recording, ...fields }: EncodedWalk): void {
  const { path, ...scoring } = recording;
  const summary = { ...fields, ...scoring };
  removeWalkRow(database, summary.id);
  database.insert(walks).values(summary).run();
  database.insert(walkPaths).values({ walkId: summary.id, path }).run();
  adjustDogTotals(database, summary, 1);
}

export function updateWalkRow(
  database: Database,
  walk: WalkSummary,
  { recording, ...fields }: Partial<EncodedWalk>,
): void {
  const { path, ...scoring } = recording ?? {};
  const updatedWalk = { ...walk, ...fields, ...scoring };
  database.update(walks).set(updatedWalk).where(eq(walks.id, walk.id)).run();
  if (path) database.update(walkPaths).set({ path }).where(eq(walkPaths.walkId, walk.id)).run();
  adjustDogTotals(database, walk, -1);
  adjustDogTotals(database, updatedWalk, 1);
}

export function removeWalkRow(database: Database, walkId: string): void {
  const walk = getWalkRow(database, walkId);
  if (!walk) return;
  database.delete(walks).where(eq(walks.id, walkId)).run();
  database.delete(walkPaths).where(eq(walkPaths.walkId, walkId)).run();
  adjustDogTotals(database, walk, -1);
}
