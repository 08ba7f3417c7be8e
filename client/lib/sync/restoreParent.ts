import type { Edit } from "@/lib/storage/changes";
import type { AccountDatabase } from "@/lib/storage/database";
import { getDog, toDogCreateEdit } from "@/lib/storage/dogs";
import { type ChangeHeader, enqueueEdit, listChanges, removeChanges } from "@/lib/storage/outbox";
import { cancelDeferredTombstones } from "@/lib/storage/pulledRecords";
import { getEncodedTrack, getWalkRow } from "@/lib/storage/rows";
import { toTrackCreateEdit } from "@/lib/storage/tracks";

export function isMissingParentCode(code: string | null): code is "missing_track" | "missing_dog" {
  return code === "missing_track" || code === "missing_dog";
}

function enqueueCreate(database: AccountDatabase, edit: Edit): void {
  enqueueEdit(database, edit);
  cancelDeferredTombstones(database, [edit.recordId]);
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
  if (code === "missing_track") {
    const track = getEncodedTrack(database, walk.trackId);
    if (track) enqueueCreate(database, toTrackCreateEdit(track));
    return track !== null;
  }
  // The walk has since been moved to another dog, so the deleted one can stay deleted.
  if (header.dogId !== walk.dogId) {
    reassignChange(database, header, walk.dogId);
    return true;
  }
  const dog = getDog(database, walk.dogId);
  if (dog) enqueueCreate(database, toDogCreateEdit(dog));
  return dog !== null;
}
