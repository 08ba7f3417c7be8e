import { eq, getTableColumns } from "drizzle-orm";
import { trimPath } from "@/lib/analysis/path";

import { decodePath, encodePath } from "@/lib/domain/pathCodec";
import type { Outcome, Walk } from "@/lib/domain/records";
import type { Database } from "@/lib/services";

import { pickChangedFields } from "./changedFields";
import type { Edit, EncodedWalk, EncodedWalkUpdate, WalkRecording } from "./changes";
import { type AccountDatabase, runInTransaction } from "./database";
import { requireRecord, WriteRefusedError } from "./errors";
import { commitEdit, removeRecordChanges } from "./outbox";
import { getWalkRow } from "./rows";
import { walkPaths, walks } from "./schema";
import { decodeStoredPath, selectPathJson } from "./storedPaths";

/** `dogId`, `lineLengthM`, `trim`, `outline` and `metrics` can change in review only. */
export type WalkUpdate = Omit<EncodedWalkUpdate, "state" | "recording"> &
  Partial<Omit<WalkRecording, "path">>;

export function decodeWalk({ recording, ...fields }: EncodedWalk): Walk {
  return { ...fields, ...recording, path: decodePath(recording.path) };
}

export function getWalk(database: Database, walkId: string): Walk | null {
  const row = database
    .select({ ...getTableColumns(walks), path: selectPathJson(walkPaths.path) })
    .from(walks)
    .innerJoin(walkPaths, eq(walkPaths.walkId, walks.id))
    .where(eq(walks.id, walkId))
    .get();
  return row ? { ...row, path: decodeStoredPath(row.path) } : null;
}

function encodeRecording({ path, trim, outline, metrics }: Walk): WalkRecording {
  return { path: encodePath(path), trim, outline, metrics };
}

export function toWalkCreateEdit(walk: Walk): Edit {
  const { id, path, trim, outline, metrics, walkWeather, ageingWeather, ...rest } = walk;
  const fields = { ...rest, recording: encodeRecording(walk) };
  return { kind: "walk.create", recordId: id, fields };
}

export function createWalk(database: AccountDatabase, walk: Walk): void {
  commitEdit(database, toWalkCreateEdit(walk));
}

export function updateWalk(database: AccountDatabase, walkId: string, update: WalkUpdate): void {
  const summary = requireRecord(getWalkRow(database, walkId), "walk");
  const changedFields = pickChangedFields(summary, update);
  if (!changedFields) return;
  const { trim, outline, metrics, ...otherFields } = changedFields;
  const isRescored = [trim, outline, metrics].some((value) => value !== undefined);
  const isReassigned = "dogId" in otherFields || "lineLengthM" in otherFields;
  if (summary.state === "closed" && (isRescored || isReassigned)) {
    throw new WriteRefusedError("This walk is closed, so its dog and figures can't change.");
  }
  const fields: EncodedWalkUpdate = otherFields;
  if (isRescored) {
    const walk = requireRecord(getWalk(database, walkId), "walk");
    fields.recording = encodeRecording({ ...walk, ...changedFields });
  }
  commitEdit(database, { kind: "walk.update", recordId: walkId, fields });
}

/** Closes the walk with `update`, and deletes the points outside its trim. */
export function closeWalk(
  database: AccountDatabase,
  walkId: string,
  update: { outcome: Outcome; notes?: string | null; shared?: boolean },
): void {
  if (!update.outcome) throw new WriteRefusedError("Choose an outcome to close the walk.");
  const walk = requireRecord(getWalk(database, walkId), "walk");
  if (walk.state === "closed") return updateWalk(database, walkId, update);
  const fields: EncodedWalkUpdate = {
    ...pickChangedFields(walk, update),
    outcome: update.outcome,
    state: "closed",
  };
  if (walk.trim) {
    fields.recording = encodeRecording({ ...walk, path: trimPath(walk.path, walk.trim) });
  }
  commitEdit(database, { kind: "walk.update", recordId: walkId, fields });
}

export function discardWalk(database: AccountDatabase, walkId: string): void {
  if (getWalkRow(database, walkId)?.state === "closed") {
    throw new WriteRefusedError("This walk is closed, so it can't be discarded.");
  }
  runInTransaction(database, () => {
    removeRecordChanges(database, [walkId]);
    commitEdit(database, { kind: "walk.discard", recordId: walkId, fields: {} });
  });
}
