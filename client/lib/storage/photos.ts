import { fromByteArray } from "base64-js";
import { and, desc, eq, isNotNull, notInArray } from "drizzle-orm";

import type { EpochMs } from "@/lib/domain/geometry";
import type { Database } from "@/lib/services";

import { type AccountDatabase, runInTransaction } from "./database";
import { getDog } from "./dogs";
import { requireRecord } from "./errors";
import { commitEdit, enqueueEdit, listRecordChanges, removeRecordChanges } from "./outbox";
import { dogs } from "./schema";
import { cachedPhotos } from "./syncSchema";

/** Photos of the user's own dogs are kept in addition to these. */
const MAX_CACHED_PHOTOS = 100;

export function toJpegDataUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

/** Queues `jpeg` as the dog's photo; null removes the photo. */
export function setDogPhoto(
  database: AccountDatabase,
  dogId: string,
  jpeg: Uint8Array | null,
): void {
  requireRecord(getDog(database, dogId), "dog");
  runInTransaction(database, () => {
    removeRecordChanges(database, [dogId], "dog.photo");
    const fields = { jpegBase64: jpeg && fromByteArray(jpeg) };
    commitEdit(database, { kind: "dog.photo", recordId: dogId, fields });
  });
}

/** The dog's photo change that waits in the outbox, if there is one. */
export function getUnsentPhoto(
  database: Database,
  dogId: string,
): { jpegBase64: string | null } | null {
  const changes = listRecordChanges(database, [dogId]);
  return changes.find((change) => change.kind === "dog.photo")?.fields ?? null;
}

export function getCachedPhoto(database: Database, url: string): string | null {
  const row = database.select().from(cachedPhotos).where(eq(cachedPhotos.url, url)).get();
  return row?.jpegBase64 ?? null;
}

/** Queues the dog's cached photo for a server that no longer has it, unless a newer one waits. */
export function requeueCachedPhoto(database: AccountDatabase, dogId: string): void {
  const photoUrl = getDog(database, dogId)?.photoUrl;
  const jpegBase64 = photoUrl && getCachedPhoto(database, photoUrl);
  if (!jpegBase64 || getUnsentPhoto(database, dogId)) return;
  enqueueEdit(database, { kind: "dog.photo", recordId: dogId, fields: { jpegBase64 } });
}

export function cachePhoto(
  database: Database,
  url: string,
  jpegBase64: string,
  now: EpochMs,
): void {
  database
    .insert(cachedPhotos)
    .values({ url, jpegBase64, cachedAt: now })
    .onConflictDoNothing()
    .run();
  const newestUrls = database
    .select({ url: cachedPhotos.url })
    .from(cachedPhotos)
    .orderBy(desc(cachedPhotos.cachedAt))
    .limit(MAX_CACHED_PHOTOS);
  const ownUrls = database
    .select({ url: dogs.photoUrl })
    .from(dogs)
    .where(isNotNull(dogs.photoUrl));
  database
    .delete(cachedPhotos)
    .where(and(notInArray(cachedPhotos.url, newestUrls), notInArray(cachedPhotos.url, ownUrls)))
    .run();
}

export function setDogPhotoUrl(database: Database, dogId: string, photoUrl: string | null): void {
  database.update(dogs).set({ photoUrl }).where(eq(dogs.id, dogId)).run();
}
