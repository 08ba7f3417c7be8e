import { MS_PER_HOUR, MS_PER_MINUTE } from "@/lib/domain/time";

import { startWalkFixture } from "../../../dev/recording/recorderFixture";

async function recordHundredSeconds() {
  const fixture = await startWalkFixture();
  const fixes = fixture.createFixes([{ to: [0, 100] }]);
  await fixture.device.deliverFixes(fixes);
  return { fixture, lastFixTime: fixes.at(-1)!.t };
}

test("a walk whose signal never returns ends at the stop", async () => {
  const { fixture, lastFixTime } = await recordHundredSeconds();
  fixture.device.advanceClock(5 * MS_PER_MINUTE);
  await fixture.recorder.stop();
  expect((await fixture.getWalk())?.end).toBe(lastFixTime + 5 * MS_PER_MINUTE);
});

test("a walk's duration ends at its last fix", async () => {
  const { fixture } = await recordHundredSeconds();
  fixture.device.advanceClock(5 * MS_PER_MINUTE);
  await fixture.recorder.stop();
  expect((await fixture.getWalk())?.metrics.durationS).toBe(100);
});

test("an interrupted walk that is finished later ends at its last fix", async () => {
  const { fixture, lastFixTime } = await recordHundredSeconds();
  fixture.device.restart();
  fixture.device.advanceClock(MS_PER_HOUR);
  await fixture.recorder.open();
  await fixture.recorder.stop();
  expect((await fixture.getWalk())?.end).toBe(lastFixTime);
});
