import { strFromU8, unzipSync } from "fflate";
import { parse } from "papaparse";

import { openDatabase } from "@/lib/storage/database";
import { createDog } from "@/lib/storage/dogs";
import { setDogPhotoUrl } from "@/lib/storage/photos";
import { users } from "@/lib/storage/schema";
import { createTrack, deleteTrack } from "@/lib/storage/tracks";
import { createWalk } from "@/lib/storage/walks";

import { createSimulatedDevice } from "../../../../dev/device/simulatedDevice";
import { readGpxText } from "../../../../dev/fixtures/gpx";
import { buildDog, buildTrack, buildWalk } from "../../../../dev/fixtures/records";
import { CancelledError } from "@/lib/files/errors";
import { writeArchive } from "./archive";
import { formatDogLogCsv } from "./dogLog";
import { createTrackFile, createWalkFile } from "./textFiles";

const USER = {
  id: "user",
  email: "kari@example.com",
  displayName: "Kari",
  friendCode: "23456789",
  units: "km",
  defaultCorridorM: 15,
  createdAt: 0,
};

let device, database, dog, track;

beforeEach(async () => {
  device = await createSimulatedDevice();
  database = await openDatabase(device.services, USER.id);
  database.insert(users).values(USER).run();
  dog = buildDog();
  track = buildTrack();
  createDog(database, dog);
  createTrack(database, track);
});

function addWalk(fields = {}, walkDog = dog) {
  const walk = buildWalk(track, walkDog, fields);
  createWalk(database, walk);
  return walk;
}

describe("a dog's log", () => {
  const readRows = (units = "km") =>
    parse(formatDogLogCsv(database, dog.id, units), { header: true }).data;

  test("has a row for each of that dog's walks only", () => {
    const otherDog = buildDog({ name: "Rex" });
    createDog(database, otherDog);
    addWalk({}, otherDog);
    addWalk();
    expect(readRows()).toMatchObject([
      { Dog: "Bella", Outcome: "Found", "Held (%)": "100", "Trail age (h)": "20" },
    ]);
  });

  test("leaves the held share empty for a walk with no GPS", () => {
    const walk = buildWalk(track, dog);
    createWalk(database, { ...walk, metrics: { ...walk.metrics, heldPct: 0, distanceM: 0 } });
    expect(readRows()[0]["Held (%)"]).toBe("");
  });

  test("uses the user's units", () => {
    addWalk({ corridorM: 18.288 });
    expect(readRows("mi")[0]["Corridor each side (yd)"]).toBe("20");
  });

  test("keeps quotes, commas and line breaks in notes", () => {
    const { notes } = addWalk({ notes: 'Said "søk",\nthen lost it' });
    expect(readRows()[0].Notes).toBe(notes);
  });

  test.each(["=1+1", "+47 123", "-2", "@SUM(A1)", " =1+1", "\t1", "=1+1\nsecond line"])(
    "neutralises the formula-like note %j",
    (notes) => {
      addWalk({ notes });
      expect(readRows()[0].Notes).toBe(`'${notes}`);
    },
  );
});

describe("single files", () => {
  test("a walk's GPX omits what was trimmed off", async () => {
    const start = track.laidStart + 3_600_000;
    const walk = addWalk({
      start,
      state: "review",
      trim: { start: start + 20_000, end: start + 60_000 },
    });
    const [{ points }] = (await readGpxText(createWalkFile(database, walk.id).text)).lines;
    expect([points[0].t, points.at(-1).t]).toEqual([walk.trim.start, walk.trim.end]);
  });

  test("a file's name has no path separators", () => {
    expect(createTrackFile({ ...track, name: "../Ås: nord/sør?" }).name).toMatch(
      /^2026-09-1\d-Ås-nord-sør\.gpx$/,
    );
  });
});

describe("the archive", () => {
  const write = (options = {}, loadPhoto = async () => null) =>
    writeArchive(
      { database, files: device.services.files, now: device.getTime(), loadPhoto },
      options,
    );
  const readEntries = ({ uri }) => Object.entries(unzipSync(device.readFile(uri)));
  const findEntries = (archive, pattern) =>
    readEntries(archive)
      .filter(([path]) => pattern.test(path))
      .map(([, bytes]) => bytes);

  test("holds the profile and the files of each record", async () => {
    addWalk();
    const paths = readEntries(await write()).map(([path]) => path.replace(/\/.*\./, "/*."));
    expect(paths).toEqual([
      "README.txt",
      "profile.json",
      "dogs/*.json",
      "dogs/*.csv",
      "trails/*.json",
      "trails/*.gpx",
      "walks/*.json",
      "walks/*.gpx",
    ]);
  });

  test("holds every walk of several pages, even with equal names", async () => {
    const expectedIds = Array.from({ length: 45 }, () => addWalk().id);
    const ids = findEntries(await write(), /^walks.*json$/).map(
      (bytes) => JSON.parse(strFromU8(bytes)).id,
    );
    expect(ids.sort()).toEqual(expectedIds.sort());
  });

  test("holds a dog's photo", async () => {
    const archive = await write({}, async () => "/9j/");
    expect(findEntries(archive, /\.jpg$/).map((bytes) => [...bytes])).toEqual([[0xff, 0xd8, 0xff]]);
  });

  test("counts a photo that could not be fetched", async () => {
    setDogPhotoUrl(database, dog.id, "/photos/1");
    expect((await write()).missingPhotoCount).toBe(1);
  });

  test("reports progress for each record", async () => {
    addWalk();
    const onProgress = jest.fn();
    await write({ onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  });

  test("skips a walk that is deleted during the export", async () => {
    addWalk();
    addWalk();
    const onProgress = (fraction) => fraction === 3 / 4 && deleteTrack(database, track.id);
    expect(findEntries(await write({ onProgress }), /^walks.*json$/)).toHaveLength(1);
  });

  test("stops when it is cancelled", async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(write(options)).rejects.toThrow(CancelledError);
  });

  test("names a full disk", async () => {
    device.configure({ isDiskFull: true });
    await expect(write()).rejects.toThrow("Free up space");
  });
});
