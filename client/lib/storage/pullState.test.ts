import { openTestDatabase } from "../../../dev/storage/testDatabase";
import { advancePullCursor, getPullState, setPullState } from "./pullState";

test.each([
  { storedCursor: "7", expectedCursor: "8" },
  { storedCursor: "5", expectedCursor: "5" },
])("an advance from 7 to 8 takes cursor $storedCursor to $expectedCursor", async (testCase) => {
  const database = await openTestDatabase();
  const cursor = testCase.storedCursor;
  setPullState(database, { cursor, isFirstSyncComplete: true, pulledCount: 0 });

  advancePullCursor(database, { since: "7", cursor: "8" });

  expect(getPullState(database)?.cursor).toBe(testCase.expectedCursor);
});
