import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Edit, Tombstone } from "./changes";

/** The changes that the server has not acknowledged, in the order in which they were made. */
export const outbox = sqliteTable(
  "outbox",
  {
    seq: integer("seq").primaryKey({ autoIncrement: true }),
    id: text("id").notNull().unique(),
    kind: text("kind").$type<Edit["kind"]>().notNull(),
    recordId: text("record_id").notNull(),
    /** The track and the dog that the change refers to: the server must have them first. */
    trackId: text("track_id"),
    dogId: text("dog_id"),
    sizeBytes: integer("size_bytes").notNull(),
    fields: text("fields", { mode: "json" }).$type<Edit["fields"]>().notNull(),
  },
  (table) => [index("outbox_by_record").on(table.recordId)],
);

/** One row, written in the same transaction as the page that it follows. */
export const pullState = sqliteTable("pull_state", {
  id: integer("id").primaryKey(),
  cursor: text("cursor").notNull(),
  /** Whether a pull has ever reached the last page. */
  isFirstSyncComplete: integer("is_first_sync_complete", { mode: "boolean" }).notNull(),
  pulledCount: integer("pulled_count").notNull(),
});

/** Deleted tracks and dogs that stay on the phone while a recording or unsent walk needs them. */
export const deferredTombstones = sqliteTable("deferred_tombstones", {
  id: text("id").primaryKey(),
  entity: text("entity").$type<Tombstone["entity"]>().notNull(),
});

export const cachedPhotos = sqliteTable("cached_photos", {
  url: text("url").primaryKey(),
  cachedAt: integer("cached_at").notNull(),
  jpegBase64: text("jpeg_base64").notNull(),
});

/** Server responses that stay readable offline. */
export const cachedResponses = sqliteTable("cached_responses", {
  key: text("key").primaryKey(),
  value: text("value", { mode: "json" }).notNull(),
});
