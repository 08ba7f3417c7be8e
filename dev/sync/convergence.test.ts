import { getDogStatistics } from "@/lib/storage/dogTotals";
import { listChangeHeaders } from "@/lib/storage/outbox";
import { dogs, trackPaths, tracks, users, walkPaths, walks } from "@/lib/storage/schema";

import { DevServerClient } from "../fixtures/accounts";
import { createRandom } from "../fixtures/random";
import { createFaultyFetch, FAULTS } from "./faultyFetch";
import { EditLog, makeRandomEdit } from "./randomEdits";
import { openTestPhone, type TestPhone } from "./testPhone";
import { startTestServer, type TestServer } from "./testServer";

const SEED = Number(process.env.SYNC_SEED ?? 1);
const EDIT_COUNT = 1000;
const SYNC_RATE = 0.2;
const FAULT_RATE = 0.3;
const SETUP_TIMEOUT_MS = 600_000;

const random = createRandom(SEED);
const log = new EditLog();
const seenFaults = new Set();
const phones: TestPhone[] = [];
let faultRate = FAULT_RATE;
let server: TestServer;
let newPhone: TestPhone;

function editOnPhone(index: number) {
  const ownField = index === 0 ? "notes" : "startNote";
  return makeRandomEdit({ database: phones[index].database, ownField, random, log });
}

/** Weather is left out, because the server's job adds it at a time of its own. */
function readContents({ database }: TestPhone) {
  return {
    users: database.select().from(users).all(),
    dogs: database.select().from(dogs).orderBy(dogs.id).all(),
    tracks: database
      .select()
      .from(tracks)
      .orderBy(tracks.id)
      .all()
      .map(({ layWeather, ...track }) => track),
    trackPaths: database.select().from(trackPaths).orderBy(trackPaths.trackId).all(),
    walks: database
      .select()
      .from(walks)
      .orderBy(walks.id)
      .all()
      .map(({ walkWeather, ageingWeather, ...walk }) => walk),
    walkPaths: database.select().from(walkPaths).orderBy(walkPaths.walkId).all(),
  };
}

function listServerIds() {
  const { dogs, tracks, walks } = readContents(newPhone);
  return [...dogs, ...tracks, ...walks].map((record) => record.id);
}

beforeAll(async () => {
  server = await startTestServer();
  const { apiUrl } = server;
  const account = await new DevServerClient(apiUrl).createAccount("Kari");
  for (const index of [0, 1]) {
    const faultyFetch = createFaultyFetch({
      random,
      getFaultRate: () => faultRate,
      async onFault(fault) {
        seenFaults.add(fault);
        if (fault === "editDuringRequest") editOnPhone(index);
        if (fault === "restartDuringRequest") await phones[index].restart();
      },
    });
    phones.push(await openTestPhone(account, { apiUrl, fetch: faultyFetch }));
  }

  for (let editCount = 0; editCount < EDIT_COUNT;) {
    const index = random.pick([0, 1]);
    if (editOnPhone(index)) editCount += 1;
    // A run that leaves postponed changes alone pulls with those changes still pending.
    const dueBy = random.pick([0, Infinity, Infinity]);
    if (random.between(0, 1) < SYNC_RATE) await phones[index].runSync({ dueBy });
  }

  faultRate = 0;
  for (const index of [0, 1, 0]) await phones[index].sync();
  newPhone = await openTestPhone(account, { apiUrl, fetch });
  await newPhone.sync();
}, SETUP_TIMEOUT_MS);

afterAll(() => server.stop());

describe(`after ${EDIT_COUNT} random edits on two phones with seed ${SEED}`, () => {
  test("every kind of fault has occurred", () => {
    expect(seenFaults).toEqual(new Set(FAULTS));
  });

  test.each([0, 1])("phone %i has nothing left to send", (index) => {
    expect(listChangeHeaders(phones[index].database)).toEqual([]);
  });

  test.each([0, 1])("phone %i holds exactly what a new phone pulls", (index) => {
    expect(readContents(phones[index])).toEqual(readContents(newPhone));
  });

  test("every record that nobody removed exists", () => {
    const expectedIds = [...log.createdIds].filter((id) => !log.removedIds.has(id));
    expect(expectedIds.length).toBeGreaterThan(100);
    expect(listServerIds()).toEqual(expect.arrayContaining(expectedIds));
  });

  test("no record exists that nobody created", () => {
    expect(listServerIds().filter((id) => !log.createdIds.has(id))).toEqual([]);
  });

  test("no walk that was deleted with its track has returned", () => {
    expect(listServerIds().filter((id) => log.confirmedWalkIds.has(id))).toEqual([]);
  });

  test("every walk has its track and its dog", () => {
    const parentIds = readContents(newPhone).walks.flatMap((walk) => [walk.trackId, walk.dogId]);
    expect(listServerIds()).toEqual(expect.arrayContaining(parentIds));
  });

  test("exactly the walks that a user closed are closed", () => {
    const wrongWalks = readContents(newPhone).walks.filter(
      (walk) => (walk.state === "closed") !== log.closedWalkIds.has(walk.id),
    );
    expect(wrongWalks).toEqual([]);
  });

  test.each(["notes", "startNote"] as const)(
    "one phone's edits of %s survive the other's",
    (field) => {
      const keptTracks = readContents(newPhone).tracks.filter(({ id }) => !log.removedIds.has(id));
      expect(keptTracks.map((track) => track[field])).toEqual(
        keptTracks.map(({ id }) => log.lastTexts[field].get(id) ?? null),
      );
    },
  );

  test.each([0, 1])("phone %i counts each closed walk once in its dog's statistics", (index) => {
    const { dogs, walks } = readContents(newPhone);
    const countClosedWalks = (dogId: string) =>
      walks.filter((walk) => walk.dogId === dogId && walk.state === "closed").length;
    expect(dogs.map(({ id }) => getDogStatistics(phones[index].database, id).walkCount)).toEqual(
      dogs.map(({ id }) => countClosedWalks(id)),
    );
  });
});
