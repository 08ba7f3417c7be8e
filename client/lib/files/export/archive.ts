import { toByteArray } from "base64-js";

import type { EpochMs } from "@/lib/domain/geometry";
import type { Dog } from "@/lib/domain/records";
import type { Database } from "@/lib/services";
import type { FileService } from "@/lib/services/files";
import { listDogs } from "@/lib/storage/dogs";
import { iteratePages } from "@/lib/storage/paging";
import { listTracks } from "@/lib/storage/trackLists";
import { getTrack } from "@/lib/storage/tracks";
import { getUser } from "@/lib/storage/user";
import { listWalks, type WalkListItem } from "@/lib/storage/walkLists";
import { getWalk } from "@/lib/storage/walks";

import { createFileStem } from "@/lib/files/fileNames";
import { formatTrackGpx, formatWalkGpx } from "@/lib/files/gpx/writeGpx";
import { reportProgressAndYield, type TaskOptions } from "@/lib/files/task";
import { countRecords } from "@/lib/storage/recordCounts";
import { ARCHIVE_README } from "./archiveReadme";
import { formatDogLogCsv } from "./dogLog";
import { formatWalkTitle } from "./textFiles";
import { writeFile } from "./writeFile";
import { ZipWriter } from "./ZipWriter";

export interface ArchiveSource {
  database: Database;
  files: FileService;
  now: EpochMs;
  /** Resolves to the dog's photo as base64, or to null if it has none or it cannot be fetched. */
  loadPhoto: (dog: Dog) => Promise<string | null>;
}

export interface Archive {
  uri: string;
  missingPhotoCount: number;
}

/** Enough of a UUID to tell apart records with the same date and name. */
const ID_SUFFIX_LENGTH = 8;

function createEntryStem(directory: string, t: EpochMs, title: string, id: string): string {
  return `${directory}/${createFileStem(t, title)}-${id.slice(-ID_SUFFIX_LENGTH)}`;
}

function formatJson(record: object): string {
  return `${JSON.stringify(record, null, 2)}\n`;
}

function addDog(zip: ZipWriter, database: Database, dog: Dog, photo: string | null): void {
  const stem = createEntryStem("dogs", dog.createdAt, dog.name, dog.id);
  zip.addText(`${stem}.json`, formatJson(dog));
  zip.addText(`${stem}.csv`, formatDogLogCsv(database, dog.id, getUser(database).units));
  if (photo) zip.addBytes(`${stem}.jpg`, toByteArray(photo));
}

// A sync can delete a listed record while the export yields, so each is read again.

function addTrack(zip: ZipWriter, database: Database, trackId: string): void {
  const track = getTrack(database, trackId);
  if (!track) return;
  const stem = createEntryStem("trails", track.laidStart, track.name, track.id);
  zip.addText(`${stem}.json`, formatJson({ ...track, path: undefined, outline: undefined }));
  zip.addText(`${stem}.gpx`, formatTrackGpx(track));
}

function addWalk(zip: ZipWriter, database: Database, item: WalkListItem): void {
  const walk = getWalk(database, item.id);
  if (!walk) return;
  const title = formatWalkTitle(item.dogName, item.trackName);
  const stem = createEntryStem("walks", walk.start, title, walk.id);
  zip.addText(`${stem}.json`, formatJson({ ...walk, path: undefined, outline: undefined }));
  zip.addText(`${stem}.gpx`, formatWalkGpx(walk, title));
}

/** Writes every record of the account to a zip file, holding one path in memory at a time. */
export async function writeArchive(
  { database, files, now, loadPhoto }: ArchiveSource,
  options: TaskOptions = {},
): Promise<Archive> {
  const dogs = listDogs(database);
  const { trackCount, walkCount } = countRecords(database);
  const recordCount = dogs.length + trackCount + walkCount;
  let writtenCount = 0;
  let missingPhotoCount = 0;
  const completeRecord = (): Promise<void> =>
    reportProgressAndYield(options, ++writtenCount / recordCount);

  const uri = await writeFile(files, `${createFileStem(now, "Spoorline")}.zip`, async (write) => {
    const zip = new ZipWriter(write);
    zip.addText("README.txt", ARCHIVE_README);
    zip.addText("profile.json", formatJson(getUser(database)));
    for (const dog of dogs) {
      const photo = await loadPhoto(dog);
      if (dog.photoUrl && !photo) missingPhotoCount += 1;
      addDog(zip, database, dog, photo);
      await completeRecord();
    }
    for (const track of iteratePages((cursor) => listTracks(database, {}, cursor))) {
      addTrack(zip, database, track.id);
      await completeRecord();
    }
    for (const walk of iteratePages((cursor) => listWalks(database, {}, cursor))) {
      addWalk(zip, database, walk);
      await completeRecord();
    }
    zip.finish();
  });
  return { uri, missingPhotoCount };
}
