import type { User } from "@/lib/domain/records";
import type { Database } from "@/lib/services";

import { pickChangedFields } from "./changedFields";
import type { UserUpdate } from "./changes";
import type { AccountDatabase } from "./database";
import { commitEdit } from "./outbox";
import { users } from "./schema";

/** Returns the account's user, which sign-in stores before anything else reads the database. */
export function getUser(database: Database): User {
  const user = database.select().from(users).get();
  if (!user) throw new Error("The users table is empty; sign-in has not stored a user.");
  return user;
}

export function hasUser(database: Database): boolean {
  return database.select({ id: users.id }).from(users).get() !== undefined;
}

export function updateUser(database: AccountDatabase, update: UserUpdate): void {
  const user = getUser(database);
  const fields = pickChangedFields(user, update);
  if (fields) commitEdit(database, { kind: "user.update", recordId: user.id, fields });
}
