import type { Edit } from "@/lib/storage/changes";
import type { AccountDatabase } from "@/lib/storage/database";
import { getDog, toDogCreateEdit } from "@/lib/storage/dogs";
import { type ChangeHeader, enqueueEdit, listChanges, removeChanges } from "@/lib/storage/outbox";
import { requeueCachedPhoto } from "@/lib/storage/photos";
import { cancelDeferredTombstones } from "@/lib/storage/pulledRecords";
import { getEncodedTrack, getWalkRow } from "@/lib/storage/rows";
import { toTrackCreateEdit } from "@/lib/storage/tracks";
import { getWalk, toWalkCreateEdit } from "@/lib/storage/walks";

export function isMissingParentCode(code: string | null): code is "missing_track" | "missing_dog" {
  return code === "missing_track" || code === "missing_dog";
}

/** The create of this phone's copy of a dog, track or walk, or null if it has none. */
function buildCreateEdit(database: AccountDatabase, recordId: string): Edit | null {
  const dog = getDog(database, recordId);
  if (dog) return toDogCreateEdit(dog);
  const track = getEncodedTrack(database, recordId);
  if (track) return toTrackCreateEdit(track);
  const walk = getWalk(database, recordId);
  return walk && toWalkCreateEdit(walk);
}

function enqueueCreate(database: AccountDatabase, edit: Edit, seq?: number): void {
  enqueueEdit(database, edit, seq);
  cancelDeferredTombstones(database, [edit.recordId]);
  if (edit.kind === "dog.create") requeueCachedPhoto(database, edit.recordId);
}

/** Replaces the change `header` with one that names `dogId`, at the same position. */
function reassignChange(database: AccountDatabase, header: ChangeHeader, dogId: string): void {
  const [change] = listChanges(database, [header.id]);
  removeChanges(database, [header.id]);
  if (change.kind === "walk.create" || change.kind === "walk.update") {
    enqueueEdit(database, { ...change, fields: { ...change.fields, dogId } } as Edit, header.seq);
  }
}

/**
 * Handles a walk change that the server refused because its track or dog was deleted elsewhere,
 * by queueing this phone's copy of that record ahead of it. Returns false if there is no copy.
 */
export function restoreParent(
  database: AccountDatabase,
  header: ChangeHeader,
  code: "missing_track" | "missing_dog",
): boolean {
  const walk = getWalkRow(database, header.recordId);
  if (!walk) {
    removeChanges(database, [header.id]);
    return true;
  }
  // The walk has since been moved to another dog, so the deleted one can stay deleted.
  if (code === "missing_dog" && header.dogId !== walk.dogId) {
    reassignChange(database, header, walk.dogId);
    return true;
  }
  const edit = buildCreateEdit(database, code === "missing_track" ? walk.trackId : walk.dogId);
  if (edit) enqueueCreate(database, edit);
  return edit !== null;
}

/**
 * Handles an update of a record that the server has lost, as after a restore from a backup, by
 * replacing it with this phone's whole copy. Returns false if there is no copy.
 */
export function restoreUnknownRecord(database: AccountDatabase, header: ChangeHeader): boolean {
  const edit = buildCreateEdit(database, header.recordId);
  if (!edit) return false;
  removeChanges(database, [header.id]);
  enqueueCreate(database, edit, header.seq);
  return true;
}
