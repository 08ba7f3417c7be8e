import { eq, inArray } from "drizzle-orm";

import type { Dog, User } from "@/lib/domain/records";
import type { Database } from "@/lib/services";

import { applyEdit } from "./applyEdit";
import type { EncodedTrack, EncodedWalk, Tombstone } from "./changes";
import { isUsedByUnsentWalk, listRecordChanges } from "./outbox";
import { isUsedByRecording } from "./references";
import {
  putDogRow,
  putTrackRow,
  putUserRow,
  putWalkRow,
  removeDogRow,
  removeTrackRow,
  removeWalkRow,
} from "./rows";
import { deferredTombstones } from "./syncSchema";

export interface PulledRecords {
  user?: User | null;
  dogs?: Dog[];
  tracks?: EncodedTrack[];
  walks?: EncodedWalk[];
  tombstones?: Tombstone[];
}

const ROW_REMOVERS = { dog: removeDogRow, track: removeTrackRow, walk: removeWalkRow };

function isStillNeeded(database: Database, recordId: string): boolean {
  return isUsedByRecording(database, recordId) || isUsedByUnsentWalk(database, recordId);
}

function applyTombstone(database: Database, tombstone: Tombstone): void {
  if (isStillNeeded(database, tombstone.id)) {
    database.insert(deferredTombstones).values(tombstone).onConflictDoNothing().run();
  } else {
    ROW_REMOVERS[tombstone.entity](database, tombstone.id);
  }
}

export function cancelDeferredTombstones(database: Database, recordIds: string[]): void {
  database.delete(deferredTombstones).where(inArray(deferredTombstones.id, recordIds)).run();
}

/** Stores the server's version of each record, then reapplies the unsent changes over it. */
export function storePulledRecords(
  database: Database,
  { user, dogs = [], tracks = [], walks = [], tombstones = [] }: PulledRecords,
): void {
  if (user) putUserRow(database, user);
  for (const dog of dogs) putDogRow(database, dog);
  for (const track of tracks) putTrackRow(database, track);
  for (const walk of walks) putWalkRow(database, walk);
  const parentIds = [...dogs, ...tracks].map((record) => record.id);
  cancelDeferredTombstones(database, parentIds);
  for (const tombstone of tombstones) applyTombstone(database, tombstone);

  const affectedIds = [
    ...(user ? [user.id] : []),
    ...parentIds,
    // A track's pending delete also removes its walks.
    ...walks.flatMap((walk) => [walk.id, walk.trackId]),
    ...tombstones.map((tombstone) => tombstone.id),
  ];
  for (const change of listRecordChanges(database, affectedIds)) applyEdit(database, change);
}

/** The deferred tombstones whose record no recording and no unsent walk needs any longer. */
export function listReleasedTombstones(database: Database): Tombstone[] {
  const tombstones = database.select().from(deferredTombstones).all();
  return tombstones.filter(({ id }) => !isStillNeeded(database, id));
}

export function applyReleasedTombstone(database: Database, tombstone: Tombstone): void {
  database.delete(deferredTombstones).where(eq(deferredTombstones.id, tombstone.id)).run();
  storePulledRecords(database, { tombstones: [tombstone] });
}
