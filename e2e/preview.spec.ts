import { buildDog, buildTrack } from "../dev/fixtures/records";
import { expect, test } from "./harness/fixtures";

test("records survive a restart of the app while offline", async ({ openPhone }) => {
  const phone = await openPhone({ device: { isOffline: true } });
  await phone.seed({ dogs: [buildDog()], tracks: [buildTrack({ name: "Birch hollow" })] });
  await phone.restart();
  await expect(phone.page.getByText("Birch hollow")).toBeVisible();
});
