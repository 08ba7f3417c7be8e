import { fromByteArray, toByteArray } from "base64-js";
import { strToU8 } from "fflate";

import { readData } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import type { EpochMs } from "@/lib/domain/geometry";
import type { Change } from "@/lib/storage/changes";
import { runInTransaction } from "@/lib/storage/database";
import { removeChanges } from "@/lib/storage/outbox";
import { cachePhoto, getCachedPhoto, getUnsentPhoto, setDogPhotoUrl } from "@/lib/storage/photos";

import type { SyncContext } from "./context";

export interface DogPhotoSource {
  /** Given for the user's own dogs, whose photo may still be unsent. */
  dogId?: string;
  photoUrl: string | null;
}

type PhotoChange = Extract<Change, { kind: "dog.photo" }>;

// React Native's FormData takes only files on disk, and its Blob cannot be built from bytes.
function encodeMultipartJpeg(jpeg: Uint8Array, boundary: string): Uint8Array {
  const head = strToU8(
    `--${boundary}\r\n` +
      'Content-Disposition: form-data; name="file"; filename="photo.jpg"\r\n' +
      "Content-Type: image/jpeg\r\n\r\n",
  );
  const tail = strToU8(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + jpeg.length + tail.length);
  body.set(head);
  body.set(jpeg, head.length);
  body.set(tail, head.length + jpeg.length);
  return body;
}

async function sendPhoto(
  { api, signal }: SyncContext,
  change: PhotoChange,
): Promise<string | null> {
  const params = { path: { dogId: change.recordId } };
  const { jpegBase64 } = change.fields;
  if (jpegBase64 === null) {
    await api.DELETE("/dogs/{dogId}/photo", { params, signal });
    return null;
  }
  const { photoUrl } = await readData(
    api.PUT("/dogs/{dogId}/photo", {
      params,
      signal,
      headers: { "Content-Type": `multipart/form-data; boundary=${change.id}` },
      body: { file: jpegBase64 },
      bodySerializer: ({ file }) => encodeMultipartJpeg(toByteArray(file), change.id),
    }),
  );
  return photoUrl;
}

/** Sends a queued photo, then moves it from the outbox to the cache. */
export async function uploadPhoto(context: SyncContext, change: PhotoChange): Promise<void> {
  const { database, clock } = context;
  const photoUrl = await sendPhoto(context, change).catch((error: unknown) => {
    // The dog was deleted on another phone, and a delete wins. A proxy's 404 has no code.
    if (error instanceof ApiError && error.code === "not_found") return null;
    throw error;
  });
  const { jpegBase64 } = change.fields;
  const finishUpload = (): void => {
    setDogPhotoUrl(database, change.recordId, photoUrl);
    if (photoUrl && jpegBase64) cachePhoto(database, photoUrl, jpegBase64, clock.now());
    removeChanges(database, [change.id]);
  };
  runInTransaction(database, finishUpload, "remote");
}

/** Returns the JPEG at `photoUrl` as base64, from the cache or else from the server. */
export async function loadPhoto(
  { api, database }: Pick<SyncContext, "api" | "database">,
  photoUrl: string,
  now: EpochMs,
): Promise<string> {
  const cachedPhoto = getCachedPhoto(database, photoUrl);
  if (cachedPhoto) return cachedPhoto;
  const params = { path: { photoId: photoUrl.slice(photoUrl.lastIndexOf("/") + 1) } };
  const jpeg = await readData(api.GET("/photos/{photoId}", { params, parseAs: "arrayBuffer" }));
  const jpegBase64 = fromByteArray(new Uint8Array(jpeg));
  cachePhoto(database, photoUrl, jpegBase64, now);
  return jpegBase64;
}

/** Returns the dog's newest photo as base64, an unsent one included, or null if it has none. */
export async function loadDogPhoto(
  context: Pick<SyncContext, "api" | "database">,
  { dogId, photoUrl }: DogPhotoSource,
  now: EpochMs,
): Promise<string | null> {
  const unsentPhoto = dogId ? getUnsentPhoto(context.database, dogId) : null;
  if (unsentPhoto) return unsentPhoto.jpegBase64;
  return photoUrl ? loadPhoto(context, photoUrl, now) : null;
}
