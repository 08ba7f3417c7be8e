import { createDog, getDog, listDogs, updateDog } from "@/lib/storage/dogs";

import { buildDog } from "../../../dev/fixtures/records";
import { TEST_USER } from "../../../dev/storage/testDatabase";
import {
  createErrorResponse,
  createPullPage,
  FakeSyncServer,
} from "../../../dev/sync/fakeSyncServer";
import { openTestPhone, type TestPhone } from "../../../dev/sync/testPhone";

const firstPage = createPullPage({
  cursor: "1",
  hasMore: true,
  remainingCount: 2,
  dogs: [buildDog()],
});
const lastPage = createPullPage({ cursor: "3", dogs: [buildDog(), buildDog()] });
let server: FakeSyncServer;
let phone: TestPhone;

beforeEach(async () => {
  server = new FakeSyncServer();
  phone = await openTestPhone({ token: "token", user: TEST_USER }, { fetch: server.fetch });
});

async function interruptAfterFirstPage() {
  server.answerPull = (cursor) => (cursor ? createErrorResponse(503) : Response.json(firstPage));
  await phone.runSync();
}

test("a pull stores every page", async () => {
  server.answerPull = (cursor) => Response.json(cursor ? lastPage : firstPage);
  await phone.sync();
  expect(listDogs(phone.database)).toHaveLength(3);
});

test("an incomplete pull reports its progress", async () => {
  await interruptAfterFirstPage();
  expect(phone.status.pullProgress).toEqual({ pulledCount: 1, totalCount: 3 });
});

test("an interrupted pull resumes after its last stored page", async () => {
  await interruptAfterFirstPage();
  await phone.restart();
  server.answerPull = () => Response.json(lastPage);
  await phone.sync();
  expect(server.pulledCursors).toEqual([null, "1", "1"]);
});

test("a page that cannot be stored does not move the cursor", async () => {
  server.answerPull = () => Response.json(lastPage);
  phone.device.configure({ isDiskFull: true });
  await phone.runSync();
  phone.device.configure({ isDiskFull: false });
  await phone.sync();
  expect(server.pulledCursors).toEqual([null, null]);
});

test("an unsent edit is reapplied over the pulled record", async () => {
  const dog = buildDog();
  createDog(phone.database, dog);
  await phone.sync();
  updateDog(phone.database, dog.id, { name: "Rex" });
  server.interceptPush = () => createErrorResponse(503);
  server.answerPull = () =>
    Response.json(createPullPage({ cursor: "2", dogs: [{ ...dog, breed: "Teckel" }] }));
  await phone.runSync();
  expect(getDog(phone.database, dog.id)).toMatchObject({ name: "Rex", breed: "Teckel" });
});
