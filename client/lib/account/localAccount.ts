import { getRecorder } from "@/lib/recording/recorder";
import type { Services } from "@/lib/services";
import { openDatabase, removeDatabase, runInTransaction } from "@/lib/storage/database";
import { putUserRow } from "@/lib/storage/rows";
import { hasUser } from "@/lib/storage/user";
import { saveQueue } from "@/lib/sync/queue";

import { clearCredentials, type Credentials, saveCredentials } from "./credentials";
import type { SignInResult } from "./signIn";

/** Makes `user` the phone's active account. Records from an earlier sign-in are still there. */
export async function activateAccount(
  services: Services,
  { token, user }: SignInResult,
): Promise<Credentials> {
  const database = await openDatabase(services, user.id);
  if (!hasUser(database)) runInTransaction(database, () => putUserRow(database, user), "remote");
  const credentials = { userId: user.id, token };
  await saveCredentials(services.keyValue, credentials);
  return credentials;
}

/** Stops location and reminders, and forgets the token. The account's database stays. */
export async function deactivateAccount(services: Services): Promise<void> {
  const { files, keyValue, notifications } = services;
  await getRecorder(services).suspend();
  for (const id of await notifications.listScheduledIds()) await notifications.cancel(id);
  files.clearCreatedFiles();
  await clearCredentials(keyValue);
}

/** Removes everything that the phone holds of the deactivated account `userId`. */
export async function eraseAccount(services: Services, userId: string): Promise<void> {
  await saveQueue(services.keyValue, userId, new Map());
  await removeDatabase(services, userId);
}
