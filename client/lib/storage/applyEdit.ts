import { eq } from "drizzle-orm";

import type { Database } from "@/lib/services";

import type { Edit, EncodedWalkUpdate } from "./changes";
import { hasDogWalks } from "./references";
import {
  getWalkRow,
  putTrackRow,
  putWalkRow,
  removeDogRow,
  removeTrackRow,
  removeWalkRow,
  updateWalkRow,
} from "./rows";
import { dogs, tracks, users } from "./schema";

function hasTrack(database: Database, trackId: string): boolean {
  return !!database.select({ id: tracks.id }).from(tracks).where(eq(tracks.id, trackId)).get();
}

function applyWalkUpdate(database: Database, walkId: string, fields: EncodedWalkUpdate): void {
  const walk = getWalkRow(database, walkId);
  if (!walk) return;
  const { dogId, lineLengthM, recording, ...alwaysEditableFields } = fields;
  updateWalkRow(database, walk, walk.state === "closed" ? alwaysEditableFields : fields);
}

/**
 * Applies `edit` to the phone's rows by the server's rules. It is idempotent, because a pending
 * edit is applied again over each pulled version of its record.
 */
export function applyEdit(database: Database, { kind, recordId: id, fields }: Edit): void {
  switch (kind) {
    case "user.update":
      database.update(users).set(fields).run();
      break;
    case "dog.create":
      database
        .insert(dogs)
        .values({ ...fields, id })
        .onConflictDoNothing()
        .run();
      break;
    case "dog.update":
      database.update(dogs).set(fields).where(eq(dogs.id, id)).run();
      break;
    case "dog.delete":
      if (hasDogWalks(database, id)) {
        database.update(dogs).set({ archived: true }).where(eq(dogs.id, id)).run();
      } else {
        removeDogRow(database, id);
      }
      break;
    case "dog.photo":
      // An unsent photo is read from the outbox itself.
      break;
    case "track.create":
      if (!hasTrack(database, id)) putTrackRow(database, { ...fields, id });
      break;
    case "track.update":
      database.update(tracks).set(fields).where(eq(tracks.id, id)).run();
      break;
    case "track.delete":
      for (const walkId of fields.walkIds) removeWalkRow(database, walkId);
      removeTrackRow(database, id);
      break;
    case "walk.create":
      if (getWalkRow(database, id)) break;
      putWalkRow(database, { ...fields, id, walkWeather: null, ageingWeather: null });
      break;
    case "walk.update":
      applyWalkUpdate(database, id, fields);
      break;
    case "walk.discard":
      if (getWalkRow(database, id)?.state === "review") removeWalkRow(database, id);
      break;
  }
}
