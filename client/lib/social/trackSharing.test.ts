import { createApiClient } from "@/lib/api/client";
import { encodePath } from "@/lib/domain/pathCodec";
import type { EncodedTrack } from "@/lib/storage/changes";
import { openDatabase } from "@/lib/storage/database";
import { storePulledRecords } from "@/lib/storage/pulledRecords";
import { createTrack, getTrackSummary } from "@/lib/storage/tracks";
import { createSimulatedDevice } from "../../../dev/device/simulatedDevice";
import { buildTrack } from "../../../dev/fixtures/records";
import { createShareCode, storeCopy } from "./trackSharing";

async function createContext({ hidden = false } = {}) {
  const fetch = jest.fn(async () => Response.json({ code: "K7M29XQP", expiresAt: 1, blind: true }));
  const { services } = await createSimulatedDevice({ apiUrl: "http://localhost", fetch });
  const database = await openDatabase(services, "kari");
  const track = buildTrack({ hidden });
  createTrack(database, track);
  const sync = {
    syncRecord: jest.fn(async () => {}),
    storeTrack: (copy: EncodedTrack) => storePulledRecords(database, { tracks: [copy] }),
  };
  return { api: createApiClient(services.network), database, sync, fetch, track };
}

describe("createShareCode", () => {
  it("sends no request when the track cannot be synced", async () => {
    const context = await createContext();
    context.sync.syncRecord.mockRejectedValue(new Error("unsent"));

    const result = createShareCode(context, { trackId: context.track.id, blind: false });

    await expect(result).rejects.toThrow("unsent");
    expect(context.fetch).not.toHaveBeenCalled();
  });

  it.each([true, false])("sets the original's hidden flag to blind = %s", async (blind) => {
    const context = await createContext();

    await createShareCode(context, { trackId: context.track.id, blind });

    expect(getTrackSummary(context.database, context.track.id)?.hidden).toBe(blind);
  });
});

describe("storeCopy", () => {
  it.each([true, false])(
    "follows a local track of the same origin with hidden = %s",
    async (hidden) => {
      const context = await createContext({ hidden });
      const copy = buildTrack({ originId: context.track.id });

      storeCopy(context, { ...copy, path: encodePath(copy.path) });

      expect(getTrackSummary(context.database, copy.id)?.hidden).toBe(hidden);
    },
  );
});
