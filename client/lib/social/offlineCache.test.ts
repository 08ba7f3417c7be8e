import { openDatabase, removeDatabase } from "@/lib/storage/database";
import { createSimulatedDevice } from "../../../dev/device/simulatedDevice";
import { buildFriendship, buildPost } from "../../../dev/fixtures/socialRecords";
import { openTestDatabase } from "../../../dev/storage/testDatabase";
import { purgeCachedPosts, readCachedResponse, writeCachedResponse } from "./offlineCache";

describe("cached responses", () => {
  it("returns the latest value written for a key", async () => {
    const database = await openTestDatabase();
    const latest = [buildFriendship()];

    writeCachedResponse(database, "friendships", [buildFriendship()]);
    writeCachedResponse(database, "friendships", latest);

    expect(readCachedResponse(database, "friendships")).toEqual(latest);
  });

  it("are invisible to another account on the same phone", async () => {
    const { services } = await createSimulatedDevice();
    writeCachedResponse(await openDatabase(services, "kari"), "friendships", [buildFriendship()]);

    expect(readCachedResponse(await openDatabase(services, "ola"), "friendships")).toBeUndefined();
  });

  it("are removed with the account's database", async () => {
    const { services } = await createSimulatedDevice();
    writeCachedResponse(await openDatabase(services, "kari"), "friendships", [buildFriendship()]);

    await removeDatabase(services, "kari");

    expect(readCachedResponse(await openDatabase(services, "kari"), "friendships")).toBeUndefined();
  });

  it("logs a failed write instead of throwing", async () => {
    const device = await createSimulatedDevice();
    const database = await openDatabase(device.services, "kari");
    const warn = jest.spyOn(console, "warn").mockImplementation();
    device.configure({ isDiskFull: true });

    writeCachedResponse(database, "friendships", []);

    expect(warn).toHaveBeenCalledTimes(1);
    warn.mockRestore();
  });
});

describe("purgeCachedPosts", () => {
  it("removes the posts of the given authors only", async () => {
    const database = await openTestDatabase();
    const [removed, kept] = [buildPost(), buildPost()];
    writeCachedResponse(database, "feedPage", { posts: [removed, kept], nextCursor: "next" });

    purgeCachedPosts(database, [removed.authorId]);

    expect(readCachedResponse(database, "feedPage")).toEqual({ posts: [kept], nextCursor: "next" });
  });
});
