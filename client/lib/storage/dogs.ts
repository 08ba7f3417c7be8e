import { asc, eq } from "drizzle-orm";

import type { Dog } from "@/lib/domain/records";
import type { Database } from "@/lib/services";

import { pickChangedFields } from "./changedFields";
import type { DogUpdate, Edit } from "./changes";
import { type AccountDatabase, runInTransaction } from "./database";
import { requireRecord } from "./errors";
import { commitEdit, removeRecordChanges } from "./outbox";
import { hasDogWalks } from "./references";
import { dogs } from "./schema";

export function getDog(database: Database, dogId: string): Dog | null {
  return database.select().from(dogs).where(eq(dogs.id, dogId)).get() ?? null;
}

/** Every dog, archived ones included, in the order in which they were added. */
export function listDogs(database: Database): Dog[] {
  return database.select().from(dogs).orderBy(asc(dogs.createdAt), asc(dogs.id)).all();
}

export function toDogCreateEdit({ id, photoUrl, ...fields }: Dog): Edit {
  return { kind: "dog.create", recordId: id, fields };
}

export function createDog(database: AccountDatabase, dog: Omit<Dog, "photoUrl">): void {
  commitEdit(database, toDogCreateEdit({ ...dog, photoUrl: null }));
}

export function updateDog(database: AccountDatabase, dogId: string, update: DogUpdate): void {
  const fields = pickChangedFields(requireRecord(getDog(database, dogId), "dog"), update);
  if (fields) commitEdit(database, { kind: "dog.update", recordId: dogId, fields });
}

/** Deletes the dog, or archives it if it has walks. `updateDog` with `archived` restores it. */
export function deleteDog(database: AccountDatabase, dogId: string): "deleted" | "archived" {
  return runInTransaction(database, () => {
    const isArchived = hasDogWalks(database, dogId);
    if (!isArchived) removeRecordChanges(database, [dogId]);
    commitEdit(database, { kind: "dog.delete", recordId: dogId, fields: {} });
    return isArchived ? "archived" : "deleted";
  });
}
