import { createDog } from "@/lib/storage/dogs";
import { createTrack } from "@/lib/storage/tracks";
import { createWalk } from "@/lib/storage/walks";
import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { openTestDatabase } from "../../../dev/storage/testDatabase";
import { getHiddenCopyState } from "./hiddenCopies";

const ORIGIN_ID = crypto.randomUUID();

async function openDatabaseWithCopies(...copies: { hidden: boolean; isWalked?: boolean }[]) {
  const database = await openTestDatabase();
  const dog = buildDog();
  createDog(database, dog);
  for (const { hidden, isWalked } of copies) {
    const track = buildTrack({ originId: ORIGIN_ID, hidden });
    createTrack(database, track);
    if (isWalked) createWalk(database, buildWalk(track, dog));
  }
  return database;
}

describe("getHiddenCopyState", () => {
  it("is none for a visible copy", async () => {
    const database = await openDatabaseWithCopies({ hidden: false });
    expect(getHiddenCopyState(database, ORIGIN_ID)).toBe("none");
  });

  it("is none for a hidden copy of another trail", async () => {
    const database = await openDatabaseWithCopies({ hidden: true });
    expect(getHiddenCopyState(database, crypto.randomUUID())).toBe("none");
  });

  it("is walked once the hidden copy has a walk", async () => {
    const database = await openDatabaseWithCopies({ hidden: true, isWalked: true });
    expect(getHiddenCopyState(database, ORIGIN_ID)).toBe("walked");
  });

  it("is unwalked while any hidden copy has no walk", async () => {
    const database = await openDatabaseWithCopies(
      { hidden: true, isWalked: true },
      { hidden: true },
    );
    expect(getHiddenCopyState(database, ORIGIN_ID)).toBe("unwalked");
  });
});
