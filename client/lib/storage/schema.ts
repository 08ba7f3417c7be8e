import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Outline, TimeRange } from "@/lib/domain/geometry";
import type { EncodedPath } from "@/lib/domain/pathCodec";
import type {
  AgeingWeather,
  Marker,
  Metrics,
  Outcome,
  TrackType,
  Units,
  WalkSummary,
  Weather,
} from "@/lib/domain/records";

// There are no foreign keys: a pull can deliver a walk one page before its track or dog.

/** One row: the account that this database belongs to. */
export const users = sqliteTable("users", {
  id: text("id").primaryKey(),
  email: text("email").notNull(),
  displayName: text("display_name"),
  friendCode: text("friend_code").notNull(),
  units: text("units").$type<Units>().notNull(),
  defaultCorridorM: real("default_corridor_m").notNull(),
  createdAt: integer("created_at").notNull(),
});

export const dogs = sqliteTable("dogs", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  breed: text("breed"),
  birthDate: text("birth_date"),
  photoUrl: text("photo_url"),
  archived: integer("archived", { mode: "boolean" }).notNull(),
  lineLengthM: real("line_length_m"),
  createdAt: integer("created_at").notNull(),
});

/** Sums over each dog's closed walks, adjusted by every write to `walks`. */
export const dogTotals = sqliteTable("dog_totals", {
  dogId: text("dog_id").primaryKey(),
  walkCount: integer("walk_count").notNull(),
  foundCount: integer("found_count").notNull(),
  brokenOffCount: integer("broken_off_count").notNull(),
  /** The walks with GPS figures, which the two sums are over. */
  scoredCount: integer("scored_count").notNull(),
  heldPctSum: real("held_pct_sum").notNull(),
  maxDevMSum: real("max_dev_m_sum").notNull(),
});

export const tracks = sqliteTable(
  "tracks",
  {
    id: text("id").primaryKey(),
    name: text("name").notNull(),
    type: text("type").$type<TrackType>().notNull(),
    bloodMl: integer("blood_ml"),
    laidStart: integer("laid_start").notNull(),
    laidEnd: integer("laid_end").notNull(),
    lengthM: real("length_m").notNull(),
    outline: text("outline", { mode: "json" }).$type<Outline>().notNull(),
    hidden: integer("hidden", { mode: "boolean" }).notNull(),
    copiedFromId: text("copied_from_id"),
    originId: text("origin_id"),
    layWeather: text("lay_weather", { mode: "json" }).$type<Weather>(),
    notes: text("notes"),
    startNote: text("start_note"),
    dogId: text("dog_id"),
    targetAgeH: real("target_age_h"),
    templateId: text("template_id"),
    createdAt: integer("created_at").notNull(),
  },
  (table) => [
    index("tracks_by_laid_start").on(table.laidStart, table.id),
    index("tracks_by_type").on(table.type, table.laidStart, table.id),
    index("tracks_by_origin").on(table.originId),
  ],
);

export const trackPaths = sqliteTable("track_paths", {
  trackId: text("track_id").primaryKey(),
  path: text("path", { mode: "json" }).$type<EncodedPath>().notNull(),
  markers: text("markers", { mode: "json" }).$type<Marker[]>().notNull(),
});

export const walks = sqliteTable(
  "walks",
  {
    id: text("id").primaryKey(),
    trackId: text("track_id").notNull(),
    dogId: text("dog_id").notNull(),
    start: integer("start").notNull(),
    end: integer("end").notNull(),
    state: text("state").$type<WalkSummary["state"]>().notNull(),
    corridorM: real("corridor_m").notNull(),
    voiceEveryM: real("voice_every_m"),
    autoEnd: integer("auto_end", { mode: "boolean" }).notNull(),
    autoEnded: integer("auto_ended", { mode: "boolean" }).notNull(),
    lineLengthM: real("line_length_m").notNull(),
    wasHidden: integer("was_hidden", { mode: "boolean" }).notNull(),
    revealedAt: integer("revealed_at"),
    relaidAt: integer("relaid_at"),
    trim: text("trim", { mode: "json" }).$type<TimeRange>(),
    outline: text("outline", { mode: "json" }).$type<Outline>().notNull(),
    metrics: text("metrics", { mode: "json" }).$type<Metrics>().notNull(),
    outcome: text("outcome").$type<Outcome>(),
    notes: text("notes"),
    shared: integer("shared", { mode: "boolean" }).notNull(),
    events: text("events", { mode: "json" }).$type<WalkSummary["events"]>().notNull(),
    markerOverrides: text("marker_overrides", { mode: "json" })
      .$type<WalkSummary["markerOverrides"]>()
      .notNull(),
    walkWeather: text("walk_weather", { mode: "json" }).$type<Weather>(),
    ageingWeather: text("ageing_weather", { mode: "json" }).$type<AgeingWeather>(),
    createdAt: integer("created_at").notNull(),
  },
  (table) => [
    index("walks_by_start").on(table.start, table.id),
    index("walks_by_track").on(table.trackId, table.start, table.id),
    index("walks_by_dog").on(table.dogId, table.start, table.id),
    index("walks_by_state").on(table.state, table.start, table.id),
    index("walks_by_track_and_dog").on(table.trackId, table.dogId),
  ],
);

export const walkPaths = sqliteTable("walk_paths", {
  walkId: text("walk_id").primaryKey(),
  path: text("path", { mode: "json" }).$type<EncodedPath>().notNull(),
});
