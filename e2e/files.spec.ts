import { unzipSync } from "fflate";

import { MS_PER_DAY, MS_PER_HOUR } from "@/lib/domain/time";
import { formatTrackGpx } from "@/lib/files/gpx/writeGpx";

import { formatThirdPartyGpx } from "../dev/fixtures/gpx";
import { buildLog, buildTrack, DEFAULT_STEPS, STRAY_STEPS } from "../dev/fixtures/records";
import { createRoute, toCoordinate } from "../dev/fixtures/routes";
import { callApi } from "./harness/accounts";
import { expect, test } from "./harness/fixtures";
import type { Phone } from "./harness/phone";
import { pressButton, readFigure } from "./steps/controls";
import { openDog } from "./steps/dogs";
import {
  chooseNewestWalkAction,
  importFile,
  openDataExport,
  waitForSharedFile,
} from "./steps/files";
import { closeWalk, expectResultScreen } from "./steps/result";
import { chooseTrackAction, openTrack } from "./steps/tracks";

const LAID_START = Math.floor((Date.now() - 2 * MS_PER_DAY) / 1000) * 1000;
const WALK_START = LAID_START + 20 * MS_PER_HOUR;

function formatCollarFile(options = {}) {
  return formatThirdPartyGpx({
    Bella: createRoute(STRAY_STEPS, { start: WALK_START, ...options }),
  });
}

async function importWalk({ page, device }: Phone, content: string) {
  await device.addFile("collar.gpx", content);
  await openTrack(page, "Spruce ridge");
  await chooseTrackAction(page, "Import a walk");
}

/** Picks a file of just under 20 MB, which is built in the page. */
async function importLargeFile({ page }: Phone) {
  const points = createRoute([{ to: [0, 5000] }, { to: [0, -2000] }], { start: LAID_START });
  const [head, track, tail] = formatThirdPartyGpx({ Day: points }).split(/(<trk>.*<\/trk>)/s);
  await page.evaluate(
    ({ head, track, tail }) => {
      const trackCount = Math.floor((20 * 2 ** 20 - head.length - tail.length) / track.length);
      window.spoorlinePhone!.device.addFile("season.gpx", head + track.repeat(trackCount) + tail);
    },
    { head, track, tail },
  );
  await pressButton(page, "Import");
  await page.getByRole("dialog").getByRole("button", { name: "Import file" }).click();
}

test("a trail is handed over blind by file with the network off", async ({ openPhone }) => {
  const track = buildTrack({
    laidStart: LAID_START,
    type: "hoof",
    startNote: "Orange tape, fled north",
    notes: "Turns east at the bog",
  });
  const layer = await openPhone({ records: { tracks: [track] }, device: { isOffline: true } });
  await openTrack(layer.page, track.name);
  await chooseTrackAction(layer.page, "Send as file");
  await layer.page.getByRole("button", { name: "Send blind" }).click();
  const file = await waitForSharedFile(layer);

  const { page, device, account } = await openPhone({ device: { isOffline: true } });
  await expect(page.getByText("No trails yet")).toBeVisible();
  await device.openLink(await device.addFile(file.name, await layer.device.readTextFile(file.uri)));
  async function expectOnlyTheStart() {
    await expect(page.getByRole("img", { name: /start only/ })).toBeVisible();
    await expect(page.getByText(track.startNote!)).toBeVisible();
    await expect(page.getByText(/Length|Markers|Wound bed|at the bog/)).toHaveCount(0);
  }
  await expectOnlyTheStart();
  await page.getByRole("button", { name: "Save trail" }).click();
  await expect(page.getByRole("button", { name: "Start walk" })).toBeVisible();
  await expectOnlyTheStart();

  await device.configure({ isOffline: false });
  await expect
    .poll(async () => (await callApi(account, "GET", "/sync")).tracks)
    .toMatchObject([
      {
        hidden: true,
        type: "hoof",
        laidStart: LAID_START,
        copiedFromId: track.id,
        markers: [{ kind: "blood" }, { kind: "corner" }, { kind: "wound" }],
      },
    ]);
});

test("sending a hidden trail asks first, and Cancel sends nothing", async ({ openPhone }) => {
  const { page, device } = await openPhone({ records: { tracks: [buildTrack({ hidden: true })] } });
  await openTrack(page, "Spruce ridge");
  await chooseTrackAction(page, "Send as file");
  await expect(page.getByText(/any other app .* shows the whole route/)).toBeVisible();
  await page.getByRole("button", { name: "Cancel" }).click();
  expect((await device.getState()).sharedFiles).toEqual([]);
});

test("a collar's file is scored as a walk of its trail", async ({ openPhone }) => {
  const phone = await openPhone({ records: { ...buildLog({ laidStart: LAID_START }), walks: [] } });
  const { page } = phone;
  await importWalk(phone, formatCollarFile());
  await page.getByRole("button", { name: "Score walk" }).click();
  await expectResultScreen(page);
  expect(await readFigure(page, "Excursions")).toBe(1);
  expect(await readFigure(page, "Max off")).toBeCloseTo(30, -0.5);

  await closeWalk(page);
  await expect
    .poll(async () => (await callApi(phone.account, "GET", "/sync")).walks)
    .toMatchObject([{ state: "closed", start: WALK_START }]);
});

test("a collar's file picked on the Tracks tab finds its trail", async ({ openPhone }) => {
  const phone = await openPhone({ records: { ...buildLog({ laidStart: LAID_START }), walks: [] } });
  await importFile(phone, formatCollarFile());
  await phone.page.getByRole("radio", { name: "A dog's walk" }).click();
  await expect(phone.page.getByRole("radio", { name: /Spruce ridge/ })).toBeChecked();
  await phone.page.getByRole("button", { name: "Score walk" }).click();
  await expectResultScreen(phone.page);
});

test("a recording from elsewhere is refused as a walk", async ({ openPhone }) => {
  const phone = await openPhone({ records: buildLog({ laidStart: LAID_START }) });
  await importWalk(phone, formatCollarFile({ origin: { lat: 61, lon: 11 } }));
  await expect(phone.page.getByText(/never comes within 50\sm of the trail/)).toBeVisible();
});

test("a walk that is in the log is noticed", async ({ openPhone }) => {
  const phone = await openPhone({ records: buildLog({ laidStart: LAID_START }) });
  await importWalk(phone, formatCollarFile());
  await expect(phone.page.getByText("You already have this walk")).toBeVisible();
});

test("an untimed track among several becomes a trail at the given time", async ({ phone }) => {
  const { page } = phone;
  const plan = [toCoordinate([0, 0]), toCoordinate([0, 300]), toCoordinate([200, 300])];
  await importFile(phone, formatThirdPartyGpx({ Morning: createRoute(DEFAULT_STEPS), Plan: plan }));
  await page.getByRole("button", { name: /Plan No times/ }).click();
  await page.getByRole("button", { name: "Set the time" }).click();
  await page.getByLabel("When was it laid?").fill("2021-04-03T08:30");
  await page.getByRole("button", { name: "Save trail" }).click();
  await expect(page.getByText("Laid 3 Apr 2021, 8:30")).toBeVisible();
  expect(await readFigure(page, "Length")).toBe(500);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: /Plan .* Imported/ })).toBeVisible();
});

test("an untimed track is not saved before its laying time is given", async ({ phone }) => {
  const { page } = phone;
  const plan = [toCoordinate([0, 0]), toCoordinate([0, 300])];
  await importFile(phone, formatThirdPartyGpx({ Plan: plan }));
  await page.getByRole("button", { name: "Save trail" }).click();
  await expect(page.getByText("Say when the trail was laid.").first()).toBeVisible();
});

test("switching an edited trail to a walk asks first and keeps the text", async ({ phone }) => {
  const { page } = phone;
  await importFile(phone, formatCollarFile());
  await page.getByLabel("Trail name").fill("Bog edge");
  await page.getByRole("radio", { name: "A dog's walk" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page.getByLabel("Trail name")).toHaveValue("Bog edge");
});

test("importing a file twice is noticed", async ({ phone }) => {
  const { page } = phone;
  await importFile(phone, formatCollarFile());
  await page.getByRole("button", { name: "Save trail" }).click();
  await expect(page.getByRole("button", { name: "Start walk" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await importFile(phone, formatCollarFile());
  await expect(page.getByText("You already have this trail")).toBeVisible();
});

test("a visible file does not reveal a trail that is hidden here", async ({ openPhone }) => {
  const track = buildTrack({ hidden: true });
  const phone = await openPhone({ records: { tracks: [track] } });
  await importFile(phone, formatTrackGpx({ ...track, hidden: false }));
  await expect(phone.page.getByRole("img", { name: /start only/ })).toBeVisible();
});

test("a bad file names its fault and changes nothing", async ({ phone }) => {
  const { page, device } = phone;
  await importFile(phone, formatCollarFile().slice(0, -500));
  await expect(page.getByText(/cut off before its end/)).toBeVisible();
  for (const [name, content, expectedMessage] of [
    ["empty.gpx", "", /is empty/],
    ["notes.txt", "Bring blood", /isn't a GPX file/],
    ["spots.gpx", '<gpx><wpt lat="1" lon="2"/></gpx>', /1 waypoint but no track/],
  ] as const) {
    await device.addFile(name, content);
    await page.getByRole("button", { name: "Choose another file" }).click();
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("No trails yet")).toBeVisible();
});

test("a 20 MB file shows rising progress until it is read", async ({ phone }) => {
  const { page } = phone;
  // Collects the progress of each painted frame; a blocked screen would paint none.
  const paintedPercents = await page.evaluateHandle(() => {
    const percents = new Set<string>();
    function recordFrame() {
      const percent = document.querySelector("[role=progressbar]")?.getAttribute("aria-valuenow");
      if (percent) percents.add(percent);
      requestAnimationFrame(recordFrame);
    }
    recordFrame();
    return percents;
  });
  await importLargeFile(phone);
  await expect(page.getByText(/This file holds \d+ tracks/)).toBeVisible({ timeout: 90_000 });
  expect(await paintedPercents.evaluate((percents) => percents.size)).toBeGreaterThan(10);
});

test("reading a 20 MB file can be cancelled", async ({ phone }) => {
  await importLargeFile(phone);
  await phone.page.getByRole("button", { name: "Cancel" }).click();
  await expect(phone.page.getByText("No trails yet")).toBeVisible();
});

test("a walk is exported as GPX", async ({ openPhone }) => {
  const phone = await openPhone({ records: buildLog({ laidStart: LAID_START }) });
  await chooseNewestWalkAction(phone.page, "Spruce ridge", "Export as GPX");
  const { uri } = await waitForSharedFile(phone);
  expect(await phone.device.readTextFile(uri)).toContain("<name>Bella on Spruce ridge</name>");
});

test("a dog's log is exported as CSV", async ({ openPhone }) => {
  const phone = await openPhone({ records: buildLog({ laidStart: LAID_START }) });
  await openDog(phone.page, "Bella");
  await phone.page.getByRole("button", { name: "Export log as CSV" }).click();
  const { uri } = await waitForSharedFile(phone);
  expect(await phone.device.readTextFile(uri)).toContain("Bella,Spruce ridge,Blood trail");
});

test("all data is exported as one archive with the network off", async ({ openPhone }) => {
  const phone = await openPhone({
    records: buildLog({ laidStart: LAID_START }),
    device: { isOffline: true },
  });
  await openDataExport(phone.page);
  await phone.page.getByRole("button", { name: "Create archive" }).click();
  await phone.page.getByRole("button", { name: "Save or send" }).click();
  const { uri } = await waitForSharedFile(phone);
  const paths = Object.keys(unzipSync(await phone.device.readFile(uri)));
  expect(paths.filter((path) => path.endsWith(".gpx"))).toEqual([
    expect.stringMatching(/^trails\/.*Spruce-ridge/),
    expect.stringMatching(/^walks\/.*Bella-on-Spruce-ridge/),
  ]);
});
