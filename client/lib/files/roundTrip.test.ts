import { readFileSync } from "node:fs";
import { join } from "node:path";

import * as fc from "fast-check";

import { quantizePath } from "@/lib/domain/pathCodec";
import { MARKER_KINDS, TRACK_TYPES } from "@/lib/domain/records";
import { cleanText } from "@/lib/forms/fields";

import { readGpxText } from "../../../dev/fixtures/gpx";
import { buildDog, buildTrack, buildWalk, buildWeather } from "../../../dev/fixtures/records";
import { toCoordinate } from "../../../dev/fixtures/routes";
import { formatTrackGpx, formatWalkGpx } from "./gpx/writeGpx";
import { createTrackDraft } from "./import/trackImport";
import { createWalkDraft } from "./import/walkImport";

const START = Date.UTC(2026, 4, 31, 8);
const CONTEXT = { now: Date.UTC(2027, 0), units: "km", createId: () => crypto.randomUUID() };
const VERSION_1_FILE = readFileSync(join(__dirname, "gpx/fixtures/trail-version-1.gpx"), "utf8");

async function importTrack(text) {
  const { lines, waypoints } = await readGpxText(text);
  return createTrackDraft(lines[0], waypoints, CONTEXT).track;
}

function createTextArbitrary(...extraUnits) {
  const markup = fc.constantFrom(
    "<",
    ">",
    "&",
    '"',
    "'",
    "Ø",
    "]]>",
    "&amp;",
    " ",
    "🐕",
    ...extraUnits,
  );
  const unit = fc.oneof(markup, fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }));
  return fc
    .string({ unit, maxLength: 10 })
    .map(cleanText)
    .filter((text) => text !== "");
}

const noteArbitrary = fc.option(createTextArbitrary("\n", "\t"));

const stepArbitrary = fc.record({
  eastM: fc.integer({ min: -40, max: 40 }),
  intervalMs: fc.integer({ min: 1, max: 60_000 }),
  accM: fc.integer({ min: 0, max: 30 }),
  alt: fc.option(fc.double({ min: -400, max: 4000, noNaN: true }), { nil: undefined }),
  speedMps: fc.option(fc.double({ min: 0.5, max: 9, noNaN: true }), { nil: undefined }),
  marker: fc.record({ kind: fc.constantFrom(...MARKER_KINDS), note: noteArbitrary }),
});

const trackArbitrary = fc
  .record({
    origin: fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lon: fc.integer({ min: -179, max: 179 }),
    }),
    steps: fc.array(stepArbitrary, { minLength: 3, maxLength: 20 }),
    name: createTextArbitrary(),
    type: fc.constantFrom(...TRACK_TYPES),
    hidden: fc.boolean(),
    bloodMl: fc.option(fc.integer({ min: 0, max: 1000 })),
    targetAgeH: fc.option(fc.double({ min: 0.1, max: 168, noNaN: true })),
    notes: noteArbitrary,
    startNote: noteArbitrary,
    layWeather: fc.option(
      fc
        .double({ min: -40, max: 40, noNaN: true })
        .map((tempC) => buildWeather({ tempC: tempC + 0 })),
    ),
  })
  .map(({ origin, steps, ...fields }) => {
    let t = START;
    const path = quantizePath(
      steps.map(({ eastM, intervalMs, accM, alt, speedMps }, index) => {
        t += intervalMs;
        return { ...toCoordinate([eastM, 40 * (index + 1)], origin), t, accM, alt, speedMps };
      }),
    );
    const markers = path.map(({ lat, lon, t }, index) => ({
      ...steps[index].marker,
      id: "",
      seq: index + 1,
      lat,
      lon,
      t,
    }));
    return buildTrack({ ...fields, path, markers, laidStart: START });
  });

test("export then import keeps a track's points, markers and text", async () => {
  await fc.assert(
    fc.asyncProperty(trackArbitrary, async (track) => {
      expect(await importTrack(formatTrackGpx(track))).toEqual({
        ...track,
        id: expect.any(String),
        copiedFromId: track.id,
        originId: track.id,
        createdAt: CONTEXT.now,
        markers: track.markers.map((marker) => ({ ...marker, id: expect.any(String) })),
      });
    }),
    { seed: 7, numRuns: 150 },
  );
});

test("export then import keeps a walk's points", async () => {
  const walk = buildWalk(buildTrack(), buildDog());
  const { lines } = await readGpxText(formatWalkGpx(walk, "Bella"));
  expect(createWalkDraft(lines[0], CONTEXT).path).toEqual(walk.path);
});

test("a copy of a copy keeps the first track as its origin", async () => {
  const track = buildTrack({ originId: crypto.randomUUID() });
  expect(await importTrack(formatTrackGpx(track))).toMatchObject({
    copiedFromId: track.id,
    originId: track.originId,
  });
});

test("export drops characters that XML cannot hold", async () => {
  const track = buildTrack({ notes: "a\u0000b\uD800c\uFFFF" });
  expect((await importTrack(formatTrackGpx(track))).notes).toBe("abc");
});

describe("a file of extension version 1", () => {
  test("still opens with all its fields", async () => {
    expect(await importTrack(VERSION_1_FILE)).toMatchObject({
      name: "Østre ås & myr",
      type: "hoof",
      hidden: true,
      laidStart: START,
      laidEnd: START + 90_000,
      lengthM: expect.closeTo(80, 0),
      bloodMl: 100,
      targetAgeH: 20,
      templateId: "vswp-20",
      startNote: "Orange tape,\nfled north-east",
      notes: "Wet <moss>",
      copiedFromId: "5b1e7f0a-3c42-4d8e-9a61-0f2d7c9b4e15",
      originId: "c8a4d2f6-7e19-4b35-8d70-6a5e3f1b9c24",
      layWeather: { t: START, tempC: 9, windMs: 3, windDirDeg: 270, precipMm: 0, humidityPct: 78 },
      markers: [
        { seq: 1, kind: "corner", note: null },
        { seq: 2, kind: "wound", note: "Under the spruce" },
      ],
    });
  });

  test("stays hidden when a tool renames the namespace prefix", async () => {
    const text = VERSION_1_FILE.replaceAll("<spoorline:", "<ns1:").replace(
      "xmlns:spoorline",
      "xmlns:ns1",
    );
    expect((await importTrack(text)).hidden).toBe(true);
  });

  test("stays hidden when a tool strips its times", async () => {
    const text = VERSION_1_FILE.replace(/<time>.*?<\/time>/g, "");
    expect(await importTrack(text)).toMatchObject({ hidden: true, laidStart: START });
  });

  test("opens with attributes that a later release added", async () => {
    const text = VERSION_1_FILE.replace(' version="1" ', ' version="1" species="roe" ');
    expect((await importTrack(text)).type).toBe("hoof");
  });

  test("is refused when its hidden state is damaged", async () => {
    const text = VERSION_1_FILE.replace('hidden="true"', 'hidden="?"');
    await expect(importTrack(text)).rejects.toThrow("damaged Spoorline detail (hidden)");
  });
});

test("a file of a newer extension version asks for an update", async () => {
  const text = VERSION_1_FILE.replace(' version="1" ', ' version="2" ');
  await expect(importTrack(text)).rejects.toThrow("Update the app");
});
