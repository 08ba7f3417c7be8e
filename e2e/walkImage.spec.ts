import { buildLog } from "../dev/fixtures/records";
import { expect, test } from "./harness/fixtures";
import { pressButton } from "./steps/controls";
import { chooseNewestWalkAction, waitForSharedFile } from "./steps/files";

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

test("a walk is shared as a 1080 × 1350 image with the network off", async ({ openPhone }) => {
  const records = buildLog();
  const phone = await openPhone({ records, device: { isOffline: true } });
  await chooseNewestWalkAction(phone.page, records.tracks[0].name, "Share image");
  await pressButton(phone.page, "Share");

  const { uri, mimeType } = await waitForSharedFile(phone);
  const png = Buffer.from(await phone.device.readFile(uri));
  expect(mimeType).toBe("image/png");
  expect([png.readUInt32BE(PNG_WIDTH_OFFSET), png.readUInt32BE(PNG_HEIGHT_OFFSET)]).toEqual([
    1080, 1350,
  ]);
});
