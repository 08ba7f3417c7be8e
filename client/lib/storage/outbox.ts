import { and, asc, eq, getTableColumns, inArray, or } from "drizzle-orm";
import { strToU8 } from "fflate";

import type { Database } from "@/lib/services";

import { applyEdit } from "./applyEdit";
import type { Change, Edit } from "./changes";
import { type AccountDatabase, runInTransaction } from "./database";
import { outbox } from "./syncSchema";

/** An outbox row without its payload. */
export type ChangeHeader = Omit<typeof outbox.$inferSelect, "fields">;

/** Appends `edit` to the outbox, or puts it at the position `seq` of a change that was removed. */
export function enqueueEdit(database: AccountDatabase, edit: Edit, seq?: number): void {
  const { fields } = edit;
  database
    .insert(outbox)
    .values({
      ...edit,
      seq,
      id: database.createId(),
      trackId: "trackId" in fields ? fields.trackId : null,
      dogId: "dogId" in fields ? fields.dogId : null,
      sizeBytes: strToU8(JSON.stringify(edit)).length,
    })
    .run();
}

/** Applies `edit` to the phone's rows and queues it for the server, atomically. */
export function commitEdit(database: AccountDatabase, edit: Edit): void {
  runInTransaction(database, () => {
    applyEdit(database, edit);
    enqueueEdit(database, edit);
  });
}

export function listChangeHeaders(database: Database): ChangeHeader[] {
  const { fields, ...headerColumns } = getTableColumns(outbox);
  return database.select(headerColumns).from(outbox).orderBy(asc(outbox.seq)).all();
}

/** The ids of the unsent changes of the record `recordId`, or of every record without one. */
export function listChangeIds(database: Database, recordId?: string): string[] {
  return database
    .select({ id: outbox.id })
    .from(outbox)
    .where(recordId ? eq(outbox.recordId, recordId) : undefined)
    .all()
    .map(({ id }) => id);
}

function listChangesBy(database: Database, key: "id" | "recordId", values: string[]): Change[] {
  const { id, kind, recordId, fields } = outbox;
  return database
    .select({ id, kind, recordId, fields })
    .from(outbox)
    .where(inArray(outbox[key], values))
    .orderBy(asc(outbox.seq))
    .all() as Change[];
}

export function listChanges(database: Database, changeIds: string[]): Change[] {
  return listChangesBy(database, "id", changeIds);
}

export function listRecordChanges(database: Database, recordIds: string[]): Change[] {
  return listChangesBy(database, "recordId", recordIds);
}

export function removeChanges(database: Database, changeIds: string[]): void {
  database.delete(outbox).where(inArray(outbox.id, changeIds)).run();
}

/** Removes the unsent changes of `recordIds`, or only those of one `kind`. */
export function removeRecordChanges(
  database: Database,
  recordIds: string[],
  kind?: Edit["kind"],
): void {
  database
    .delete(outbox)
    .where(and(inArray(outbox.recordId, recordIds), kind && eq(outbox.kind, kind)))
    .run();
}

/** Whether an unsent walk change refers to the track or dog `recordId`. */
export function isUsedByUnsentWalk(database: Database, recordId: string): boolean {
  const isWalkChange = inArray(outbox.kind, ["walk.create", "walk.update"]);
  const isReference = or(eq(outbox.trackId, recordId), eq(outbox.dogId, recordId));
  return !!database
    .select({ seq: outbox.seq })
    .from(outbox)
    .where(and(isWalkChange, isReference))
    .limit(1)
    .get();
}
