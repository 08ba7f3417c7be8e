import { trimPath } from "@/lib/analysis/path";
import type { EpochMs } from "@/lib/domain/geometry";
import type { Dog, Track } from "@/lib/domain/records";
import type { Database } from "@/lib/services";
import { getDog } from "@/lib/storage/dogs";
import { requireRecord } from "@/lib/storage/errors";
import { getTrackSummary } from "@/lib/storage/tracks";
import { getUser } from "@/lib/storage/user";
import { getWalk } from "@/lib/storage/walks";

import { FileError } from "@/lib/files/errors";
import { createFileStem } from "@/lib/files/fileNames";
import { formatTrackGpx, formatWalkGpx } from "@/lib/files/gpx/writeGpx";
import { formatDogLogCsv } from "./dogLog";

const GPX_MIME_TYPE = "application/gpx+xml";

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export function createTrackFile(track: Track): TextFile {
  const name = `${createFileStem(track.laidStart, track.name)}.gpx`;
  return { name, mimeType: GPX_MIME_TYPE, text: formatTrackGpx(track) };
}

export function formatWalkTitle(dogName: string, trackName: string): string {
  return `${dogName} on ${trackName}`;
}

/** Holds only the scored part of the walk: what was trimmed off may lead to the handler's home. */
export function createWalkFile(database: Database, walkId: string): TextFile {
  const walk = requireRecord(getWalk(database, walkId), "walk");
  const dog = requireRecord(getDog(database, walk.dogId), "dog");
  const track = requireRecord(getTrackSummary(database, walk.trackId), "trail");
  const path = trimPath(walk.path, walk.trim);
  if (path.length === 0) throw new FileError("This walk has no GPS positions to export.");
  const title = formatWalkTitle(dog.name, track.name);
  return {
    name: `${createFileStem(walk.start, title)}.gpx`,
    mimeType: GPX_MIME_TYPE,
    text: formatWalkGpx({ ...walk, path }, title),
  };
}

export function createDogLogFile(database: Database, dog: Dog, now: EpochMs): TextFile {
  return {
    name: `${createFileStem(now, dog.name)}-log.csv`,
    mimeType: "text/csv",
    text: formatDogLogCsv(database, dog.id, getUser(database).units),
  };
}
