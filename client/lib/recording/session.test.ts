import { MS_PER_HOUR } from "@/lib/domain/time";

import { startWalkFixture } from "../../../dev/recording/recorderFixture";

it("drops a fix with a false future time", async () => {
  const walk = await startWalkFixture();
  const fixes = walk.createFixes([{ to: [0, 40] }]);
  const futureFix = { ...fixes[20], t: fixes[20].t + MS_PER_HOUR };

  await walk.recorder.handleFixes(fixes.toSpliced(20, 0, futureFix));

  expect(await walk.listStoredFixes()).toEqual(fixes);
});

it("loses only the first fix when the clock is an hour behind satellite time", async () => {
  const walk = await startWalkFixture();
  const start = walk.device.getTime() + MS_PER_HOUR;
  const fixes = walk.createFixes([{ to: [0, 40] }], { start });

  for (const fix of fixes) await walk.recorder.handleFixes([fix]);

  expect(await walk.listStoredFixes()).toEqual(fixes.slice(1));
});
