import { MAX_RECORDING_MS } from "@/lib/domain/limits";
import { createWalk, updateWalk } from "@/lib/storage/walks";

import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { createRandom } from "../../../dev/fixtures/random";
import { createRoute } from "../../../dev/fixtures/routes";
import { TEST_USER } from "../../../dev/storage/testDatabase";
import { FakeSyncServer } from "../../../dev/sync/fakeSyncServer";
import { openTestPhone, type TestPhone } from "../../../dev/sync/testPhone";

const track = buildTrack();
const random = createRandom(1);
const fixes = createRoute([{ to: [9000, 9000] }, { to: [0, 9000] }], {
  start: track.laidEnd,
  noiseM: 3,
  getAltitude: () => 300 + random.normal(2),
});
// A point every 2 s for 6 h, with the accuracy and the speed varying as a receiver's do.
const path = fixes
  .filter((fix, index) => index % 2 === 0 && fix.t - fixes[0].t < MAX_RECORDING_MS)
  .map((fix) => ({ ...fix, accM: random.between(4, 15), speedMps: random.between(0.5, 1.5) }));
const walk = buildWalk(track, buildDog(), { path });
const server = new FakeSyncServer();
let phone: TestPhone;

beforeAll(async () => {
  phone = await openTestPhone({ token: "token", user: TEST_USER }, { fetch: server.fetch });
  createWalk(phone.database, walk);
  await phone.sync();
});

function getRequestBytes(index: number) {
  return Buffer.byteLength(JSON.stringify({ changes: server.batches[index] }));
}

test("a 6 h walk takes at most 250 KB", () => {
  expect(walk.path).toHaveLength(10_800);
  expect(getRequestBytes(0)).toBeLessThanOrEqual(250_000);
});

test("an edit of its notes takes under 2 KB", async () => {
  updateWalk(phone.database, walk.id, { notes: "Lost the line at the second corner." });
  await phone.sync();
  expect(getRequestBytes(1)).toBeLessThan(2000);
});
