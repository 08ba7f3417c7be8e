import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { MarkerKind, WalkEventKind } from "@/lib/domain/records";
import type { RecordingSettings, RecordingStop } from "@/lib/recording/types";

/** Holds at most one row. The other tables in this file belong to that row. */
export const activeRecordings = sqliteTable("active_recordings", {
  id: text("id").primaryKey(),
  start: integer("start").notNull(),
  /** The track and dog that sync must keep, even if another phone deletes them. */
  trackId: text("track_id"),
  dogId: text("dog_id"),
  settings: text("settings", { mode: "json" }).$type<RecordingSettings>().notNull(),
  stop: text("stop", { mode: "json" }).$type<RecordingStop>(),
  announcedM: real("announced_m").notNull(),
  revealedAt: integer("revealed_at"),
});

/** Keyed by time, so that a repeated batch changes nothing and a late one sorts itself. */
export const recordingFixes = sqliteTable("recording_fixes", {
  t: integer("t").primaryKey(),
  lat: real("lat").notNull(),
  lon: real("lon").notNull(),
  accM: real("acc_m").notNull(),
  alt: real("alt"),
  speedMps: real("speed_mps"),
});

export const recordingMarkers = sqliteTable("recording_markers", {
  id: text("id").primaryKey(),
  seq: integer("seq").notNull(),
  kind: text("kind").$type<MarkerKind>().notNull(),
  lat: real("lat").notNull(),
  lon: real("lon").notNull(),
  t: integer("t").notNull(),
  note: text("note"),
});

export const recordingEvents = sqliteTable("recording_events", {
  id: text("id").primaryKey(),
  kind: text("kind").$type<WalkEventKind>().notNull(),
  t: integer("t").notNull(),
});
