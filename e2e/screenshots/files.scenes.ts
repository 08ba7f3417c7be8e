import { MS_PER_DAY, MS_PER_HOUR } from "@/lib/domain/time";
import { formatTrackGpx } from "@/lib/files/gpx/writeGpx";

import { formatThirdPartyGpx } from "../../dev/fixtures/gpx";
import { buildDog, buildTrack, buildWalk, STRAY_STEPS } from "../../dev/fixtures/records";
import { createRoute, toCoordinate } from "../../dev/fixtures/routes";
import { expect, test } from "../harness/fixtures";
import { importFile, openDataExport } from "../steps/files";
import { chooseTrackAction, openTrack } from "../steps/tracks";

const LAID_START = Date.now() - 2 * MS_PER_DAY;
const COLLAR_POINTS = createRoute(STRAY_STEPS, {
  start: LAID_START + 20 * MS_PER_HOUR,
  noiseM: 3,
});

test("import of a Spoorline file", async ({ phone, capture }) => {
  const { page } = phone;
  const track = buildTrack({ laidStart: LAID_START, startNote: "Orange tape, fled north-east" });
  await importFile(phone, formatTrackGpx({ ...track, hidden: true }));
  await expect(page.getByText("Hidden: start only")).toBeVisible();
  await capture(phone, "import-blind");

  await page.getByRole("button", { name: "Back" }).click();
  await phone.seed({ tracks: [track] });
  await importFile(phone, formatTrackGpx(track), "visible.gpx");
  await expect(page.getByText("You already have this trail")).toBeVisible();
  await capture(phone, "import-duplicate");

  await page.getByRole("button", { name: "Open it" }).click();
  await chooseTrackAction(page, "Send as file");
  await expect(page.getByRole("button", { name: "Send blind" })).toBeVisible();
  await capture(phone, "send");
});

test("import of another app's file", async ({ openPhone, capture }) => {
  const dogs = [buildDog(), buildDog({ name: "Rex" })];
  const phone = await openPhone({
    records: { dogs, tracks: [buildTrack({ laidStart: LAID_START })] },
  });
  const { page } = phone;
  const file = formatThirdPartyGpx({
    "Bella's collar": COLLAR_POINTS,
    "The long plan around the northern bog and back over the ridge": [
      toCoordinate([0, 0]),
      toCoordinate([60, 300]),
      toCoordinate([260, 280]),
      toCoordinate([300, 90]),
    ],
    "": createRoute([{ to: [-150, 40] }, { to: [-170, 200] }], { start: LAID_START, noiseM: 3 }),
  });
  await importFile(phone, file);
  await expect(page.getByText("This file holds 3 tracks")).toBeVisible();
  await capture(phone, "import-choice");

  await page.getByRole("button", { name: /The long plan/ }).click();
  await expect(page.getByRole("img", { name: /Map of the trail/ })).toBeVisible();
  await capture(phone, "import-untimed");

  await page.getByRole("radio", { name: "A dog's walk" }).click();
  await expect(page.getByText("This can't be a walk")).toBeVisible();
  await capture(phone, "import-walk-refused");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /Bella's collar/ }).click();
  await expect(page.getByRole("img", { name: /Map of the trail/ })).toBeVisible();
  await capture(phone, "import-trail");

  await page.getByRole("radio", { name: "A dog's walk" }).click();
  await expect(page.getByRole("button", { name: "Score walk" })).toBeVisible();
  await capture(phone, "import-walk");

  await page.getByRole("radio", { name: "Handler" }).click();
  await page.getByText("Within this distance").scrollIntoViewIfNeeded();
  await capture(phone, "import-walk-fields");
});

test("reading a file", async ({ openPhone, capture }) => {
  const phone = await openPhone({ records: { tracks: [buildTrack({ laidStart: LAID_START })] } });
  const { page, device } = phone;
  await device.addFile("cut.gpx", "<gpx><trk>");
  await openTrack(page, "Spruce ridge");
  await chooseTrackAction(page, "Import a walk");
  await expect(page.getByText("Nothing was imported")).toBeVisible();
  await capture(phone, "import-error");

  // A file that delivers 40% of its size at once and the rest a byte at a time.
  await page.evaluate(() => {
    const chunks = [new Uint8Array(4_000_000).fill(32)];
    window.spoorlinePhone!.device.services.files.openFile = async () => ({
      name: "slow.gpx",
      sizeBytes: 10_000_000,
      read: () => chunks.pop() ?? Uint8Array.of(32),
      close: () => {},
    });
  });
  await device.addFile("slow.gpx", "");
  await page.getByRole("button", { name: "Choose another file" }).click();
  await expect(page.getByText("40%")).toBeVisible();
  await capture(phone, "import-progress");
});

test("export of all data", async ({ openPhone, capture }) => {
  const dog = buildDog();
  const tracks = [buildTrack(), buildTrack({ hidden: true })];
  const phone = await openPhone({
    records: { dogs: [dog], tracks, walks: [buildWalk(tracks[0], dog)] },
  });
  const { page, device } = phone;
  await openDataExport(page);
  await expect(page.getByText("2 trails")).toBeVisible();
  await capture(phone, "export");

  await page.getByRole("button", { name: "Create archive" }).click();
  await expect(page.getByText("Export 1 hidden trail too?")).toBeVisible();
  await device.configure({ isDiskFull: true });
  await page.getByRole("button", { name: "Export everything" }).click();
  await expect(page.getByText("The archive wasn't made")).toBeVisible();
  await capture(phone, "export-failed");

  await device.configure({ isDiskFull: false });
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("Your archive is ready")).toBeVisible();
  await capture(phone, "export-ready");
});
