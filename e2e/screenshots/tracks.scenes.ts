import { MS_PER_HOUR } from "@/lib/domain/time";
import { buildDog, buildTrack, buildWalk, buildWeather } from "../../dev/fixtures/records";
import { createRoute } from "../../dev/fixtures/routes";
import { expect, test } from "../harness/fixtures";
import { pressButton } from "../steps/controls";
import { chooseTrackAction, openStartFinder, openTrack } from "../steps/tracks";

const LONG_NAME = "Behind the old sawmill, over the brook and up the north side";

test("first use", async ({ phone, capture }) => {
  await expect(phone.page.getByText("No trails yet")).toBeVisible();
  await capture(phone, "empty");
  await pressButton(phone.page, "Import");
  await expect(phone.page.getByRole("button", { name: "Import file" })).toBeVisible();
  await capture(phone, "import-sheet");
});

test("a season", async ({ phone, capture }) => {
  await phone.loadDemoSeason();
  await expect(phone.page.getByText("Ageing now")).toBeVisible();
  await capture(phone, "season");
  await phone.page.getByRole("checkbox", { name: "Hoof track" }).click();
  await phone.page
    .getByRole("button", { name: /Hoof track .*walk/ })
    .nth(2)
    .scrollIntoViewIfNeeded();
  await capture(phone, "season-filtered");
});

test("a walked trail", async ({ openPhone, capture }) => {
  const dog = buildDog();
  const track = buildTrack({
    name: "Beech ridge",
    laidStart: Date.now() - 30 * MS_PER_HOUR,
    dogId: dog.id,
    layWeather: buildWeather(),
    startNote: "Orange tape, fled north-east",
    notes: "Wet moss on the second leg.",
  });
  const walks = [buildWalk(track, dog, { state: "review" })];
  const phone = await openPhone({ records: { dogs: [dog], tracks: [track], walks } });
  const { page } = phone;

  await page.getByRole("checkbox", { name: "Drag trail" }).click();
  await page.getByRole("button", { name: "Show all trails" }).scrollIntoViewIfNeeded();
  await capture(phone, "no-match");
  await page.getByRole("button", { name: "Show all trails" }).click();

  await openTrack(page, "Beech ridge Blood trail");
  await capture(phone, "detail");
  await page.getByRole("heading", { name: "Walks" }).scrollIntoViewIfNeeded();
  await capture(phone, "detail-end");
  await chooseTrackAction(page, "Edit");
  await page.getByLabel("Blood used").fill("1,000");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(phone, "edit-error");
});

test("a hidden trail with a long name", async ({ openPhone, capture }) => {
  const dog = buildDog({ name: "Brunhilde vom Alten Forsthaus am Teich" });
  const track = buildTrack({
    name: LONG_NAME,
    laidStart: Date.now() - 14 * MS_PER_HOUR,
    hidden: true,
    dogId: dog.id,
    targetAgeH: 20,
  });
  const phone = await openPhone({ records: { dogs: [dog], tracks: [track] } });
  await expect(phone.page.getByText("Ageing now")).toBeVisible();
  await capture(phone, "hidden-card");
  await openTrack(phone.page, LONG_NAME);
  await capture(phone, "hidden-detail");
  await chooseTrackAction(phone.page, "Delete");
  await expect(phone.page.getByText("Delete this trail?")).toBeVisible();
  await capture(phone, "delete-dialog");
});

test("finding the start", async ({ openPhone, capture }) => {
  const track = buildTrack({ name: "Beech ridge", startNote: "Orange tape, fled north-east" });
  const phone = await openPhone({ records: { tracks: [track] } });
  await openStartFinder(phone.page, "Beech ridge");
  await capture(phone, "find-start-waiting");
  await phone.device.configure({ headingDeg: 20 });
  await phone.device.followRoute(createRoute([{ pauseS: 2 }], { from: [-120, -90] }));
  await expect(phone.page.getByText("Head north-east")).toBeVisible();
  await capture(phone, "find-start");
  await phone.device.followRoute(createRoute([{ pauseS: 2 }], { from: [1, 1] }));
  await expect(phone.page.getByText("You are at the start")).toBeVisible();
  await capture(phone, "find-start-arrived");
});
